import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePrefetchDraft } from '../../api/posts';
import type { PostStatus, PostSummary } from '../../api/schema';
import { radius, spacing } from '../../constants/theme';
import {
  getSyncState,
  type Draft,
  type PostContent,
  type SyncState,
} from '../../drafts/draft';
import { formatDayTime, formatTimeAgo } from '../../utils/dateFormats';
import { MediaImage } from '../media/MediaImage';
import { Badge, Column, icons, IconTile, Row, Text, Touchable } from '../ui';
import { getKindLabel, getStatusBadge, isInFuture } from './postLabels';
import { SyncStatus } from './SyncStatus';

const COVER_SIZE = 72;

export function ServerPostRow({ post }: { post: PostSummary }) {
  usePrefetchDraft(post);
  return <PostRow {...post} />;
}

export function UnsyncedDraftRow({ draft }: { draft: Draft }) {
  return (
    <PostRow
      {...draft.content}
      id={draft.postId}
      status={draft.isPublished ? 'published' : 'draft'}
      updatedAt={draft.editedAt}
      syncState={getSyncState(draft)}
    />
  );
}

type Props = Omit<PostContent, 'body'> & {
  id: string;
  status: PostStatus;
  updatedAt: string;
  excerpt?: string;
  syncState?: SyncState;
};

function PostRow(post: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publishedAt = post.status === 'published' ? post.publishedAt : null;
  const formatTime = isInFuture(publishedAt) ? formatDayTime : formatTimeAgo;
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('PostEditor', { id: post.id })}
    >
      {post.coverKey ? (
        <MediaImage fileKey={post.coverKey} style={styles.cover} />
      ) : (
        <IconTile
          icon={post.kind === 'news' ? icons.Newspaper : icons.BookOpen}
          size={COVER_SIZE}
        />
      )}
      <Column grow gap="xs">
        <Text
          weight="semibold"
          color={post.title ? 'textPrimary' : 'textSecondary'}
          numberOfLines={2}
        >
          {post.title || t('posts.untitled')}
        </Text>
        {post.excerpt ? (
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {post.excerpt}
          </Text>
        ) : null}
        {post.syncState && <SyncStatus state={post.syncState} />}
        <Row wrap style={styles.details}>
          <Badge {...getStatusBadge(post.status, post.publishedAt)} />
          <Text variant="caption" color="textSecondary">
            {`${getKindLabel(post)} · ${formatTime(publishedAt ?? post.updatedAt)}`}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: radius.card },
  details: { rowGap: 2 },
});
