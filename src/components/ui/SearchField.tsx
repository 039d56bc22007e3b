import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import {
  createStyles,
  radius,
  spacing,
  TOUCH_TARGET,
  useColors,
} from '../../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import * as icons from './icons';

const DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 120;

type Props = {
  placeholder: string;
  /** Receives the trimmed text after a pause in typing, or undefined when it is empty. */
  onSearch(search: string | undefined): void;
  autoFocus?: boolean;
};

/** Holds its own text, so that a keystroke renders nothing else. */
export function SearchField({ placeholder, onSearch, autoFocus }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [text, setText] = useState('');
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function changeText(newText: string) {
    setText(newText);
    clearTimeout(timer.current);
    timer.current = setTimeout(
      () => onSearch(newText.trim() || undefined),
      DEBOUNCE_MS,
    );
  }

  return (
    <View style={styles.field}>
      <Icon icon={icons.Search} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textBody}
        value={text}
        onChangeText={changeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={icons.X}
          label={t('common.clearSearch')}
          variant="plain"
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontSize: 14,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
