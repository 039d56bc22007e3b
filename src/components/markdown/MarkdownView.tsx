import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { createStyles, radius, spacing } from '../../constants/theme';
import { MediaImage } from '../media/MediaImage';
import { icons, Note, useContactActions } from '../ui';
import { parseFileKey } from './markdownEdits';

const OPENABLE_URL = /^(https?|mailto|tel):/i;

const RULES: RenderRules = {
  image: node => (
    <MarkdownImage
      key={node.key}
      url={String(node.attributes.src)}
      description={String(node.attributes.alt)}
    />
  ),
  link: (node, children, _parents, styles, onLinkPress) => (
    <NativeText
      key={node.key}
      role="link"
      style={styles.link}
      onPress={() => onLinkPress?.(String(node.attributes.href))}
    >
      {children}
    </NativeText>
  ),
};

/** Shows Markdown as devotees read it. It loads only uploaded pictures, never another host's. */
export const MarkdownView = memo(({ markdown }: { markdown: string }) => {
  const { t } = useTranslation();
  const { openUrl } = useContactActions();
  const markdownStyles = useMarkdownStyles();

  function openLink(url: string) {
    if (OPENABLE_URL.test(url)) {
      openUrl(url);
    }
    // True would make the library open the address as well.
    return false;
  }

  if (markdown.trim() === '') {
    return <Note message={t('markdown.empty')} />;
  }
  return (
    <Markdown rules={RULES} style={markdownStyles} onLinkPress={openLink}>
      {markdown}
    </Markdown>
  );
});

function MarkdownImage({
  url,
  description,
}: {
  url: string;
  description: string;
}) {
  const { t } = useTranslation();
  const fileKey = parseFileKey(url);
  return (
    <View style={imageStyles.figure}>
      {fileKey ? (
        <MediaImage
          fileKey={fileKey}
          label={description || t('markdown.pictureDescription')}
          size="full"
          hasNaturalRatio
          style={imageStyles.image}
        />
      ) : (
        <Note icon={icons.Image} message={t('markdown.externalPicture')} />
      )}
    </View>
  );
}

const imageStyles = StyleSheet.create({
  figure: { width: '100%' },
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card },
});

const useMarkdownStyles = createStyles(colors => {
  const createHeading = (fontSize: number) =>
    ({
      fontSize,
      lineHeight: fontSize * 1.5,
      fontWeight: '700',
      color: colors.textPrimary,
      marginTop: spacing.md,
      marginBottom: spacing.xs,
    }) as const;
  const code = {
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.border,
  };
  return {
    body: { fontSize: 16, lineHeight: 26, color: colors.textBody },
    paragraph: { marginTop: spacing.sm, marginBottom: spacing.sm },
    heading1: createHeading(24),
    heading2: createHeading(20),
    heading3: createHeading(18),
    heading4: createHeading(16),
    heading5: createHeading(16),
    heading6: createHeading(16),
    strong: { color: colors.textPrimary },
    link: { color: colors.primaryText },
    hr: { backgroundColor: colors.border, marginVertical: spacing.md },
    list_item: { marginVertical: 2 },
    blockquote: {
      backgroundColor: colors.primarySurface,
      borderColor: colors.primaryText,
      marginLeft: 0,
      marginVertical: spacing.sm,
      paddingHorizontal: spacing.md,
    },
    code_inline: code,
    code_block: code,
    fence: code,
    table: {
      borderColor: colors.border,
      borderBottomWidth: 0,
      marginVertical: spacing.sm,
    },
    tr: { borderColor: colors.border },
    th: {
      padding: spacing.sm,
      fontWeight: '600',
      backgroundColor: colors.surfaceMuted,
    },
    td: { padding: spacing.sm },
  };
});
