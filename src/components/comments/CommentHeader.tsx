import { useTranslation } from 'react-i18next';

import type { CommentRead } from '../../api/schema';
import { formatTimeAgo } from '../../utils/dateFormats';
import { Avatar, Badge, Column, icons, IconTile, Row, Text } from '../ui';

const STATUS_TONES = { pending: 'warning', hidden: 'neutral' } as const;

type Props = { comment: CommentRead; showsStatus?: boolean };

/** Who wrote a comment, and when. */
export function CommentHeader({ comment, showsStatus }: Props) {
  const { t } = useTranslation();
  const { authorName, parentAuthorName, status } = comment;
  const time = formatTimeAgo(comment.createdAt);
  return (
    <Row gap="md" align="flex-start" grow>
      {comment.isOfficial ? (
        <IconTile icon={icons.BadgeCheck} isRound />
      ) : (
        <Avatar name={authorName} />
      )}
      <Column grow>
        <Row wrap gap="xs" justify="space-between">
          <Text weight="semibold" numberOfLines={2}>
            {authorName}
          </Text>
          {comment.isOfficial && (
            <Badge label={t('comments.official')} tone="primary" />
          )}
          {showsStatus && status !== 'approved' && (
            <Badge
              label={t(`comments.statuses.${status}`)}
              tone={STATUS_TONES[status]}
            />
          )}
        </Row>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {parentAuthorName
            ? t('comments.replyTo', { name: parentAuthorName, time })
            : time}
        </Text>
      </Column>
    </Row>
  );
}
