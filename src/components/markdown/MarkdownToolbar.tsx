import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { IconButton, icons } from '../ui';
import {
  insertLink,
  toggleLinePrefix,
  toggleMarker,
  type Edit,
} from './markdownEdits';
import type { MarkdownEditor } from './useMarkdownEditor';

const FORMATS = {
  bold: state => toggleMarker(state, '**'),
  italic: state => toggleMarker(state, '_'),
  heading: state => toggleLinePrefix(state, () => '## '),
  quote: state => toggleLinePrefix(state, () => '> '),
  bulletList: state => toggleLinePrefix(state, () => '- '),
  numberedList: state => toggleLinePrefix(state, index => `${index + 1}. `),
} satisfies Record<string, Edit>;

const FORMAT_BUTTONS = [
  { name: 'bold', icon: icons.Bold },
  { name: 'italic', icon: icons.Italic },
  { name: 'heading', icon: icons.Heading },
  { name: 'quote', icon: icons.Quote },
  { name: 'bulletList', icon: icons.List },
  { name: 'numberedList', icon: icons.ListOrdered },
] as const;

export function MarkdownToolbar({ editor }: { editor: MarkdownEditor }) {
  const { t } = useTranslation();
  return (
    <View>
      {editor.picture.status}
      <ScrollView
        horizontal
        role="toolbar"
        aria-label={t('markdown.toolbar')}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.buttons}
      >
        <IconButton
          icon={icons.ImagePlus}
          label={t('markdown.picture')}
          variant="tinted"
          requiresOnline
          onPress={editor.picture.chooseFile}
        />
        {FORMAT_BUTTONS.map(({ name, icon }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`markdown.${name}`)}
            variant="plain"
            onPress={() => editor.applyEdit(FORMATS[name])}
          />
        ))}
        <IconButton
          icon={icons.Link}
          label={t('markdown.link')}
          variant="plain"
          onPress={() =>
            editor.applyEdit(state =>
              insertLink(state, t('markdown.linkLabel')),
            )
          }
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches into the gutters, so that all eight buttons fit a 360 dp screen.
  scroll: { marginHorizontal: -spacing.md },
  buttons: { flexGrow: 1, justifyContent: 'space-between' },
});
