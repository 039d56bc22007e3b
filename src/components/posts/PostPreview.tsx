import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius } from '../../constants/theme';
import type { PostContent } from '../../drafts/draft';
import { formatDateTime } from '../../utils/dateFormats';
import { MarkdownView } from '../markdown/MarkdownView';
import { MediaImage } from '../media/MediaImage';
import { Badge, Column, Row, Text } from '../ui';
import { getKindLabel } from './postLabels';

/** A post as devotees read it. */
export function PostPreview({ content }: { content: PostContent }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {content.coverKey && (
        <MediaImage
          fileKey={content.coverKey}
          size="full"
          label={t('posts.cover')}
          style={styles.cover}
        />
      )}
      <Row wrap>
        <Badge label={getKindLabel(content)} tone="primary" />
        {content.publishedAt && (
          <Text variant="caption" color="textSecondary">
            {formatDateTime(content.publishedAt)}
          </Text>
        )}
      </Row>
      <Text role="heading" variant="title">
        {content.title || t('posts.untitled')}
      </Text>
      <MarkdownView markdown={content.body} />
      <Row wrap>
        {content.tags.map(tag => (
          <Badge key={tag} label={tag} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.card },
});
