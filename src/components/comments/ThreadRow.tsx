import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ThreadRead } from '../../api/schema';
import { spacing } from '../../constants/theme';
import { Badge, icons, IconTile, ListRow, Row } from '../ui';

type Props = { thread: ThreadRead; onPress?(): void };

export function ThreadRow({ thread, onPress }: Props) {
  const { t } = useTranslation();
  const details = [
    t(`posts.kinds.${thread.kind}`),
    t('comments.count', { count: thread.commentCount }),
    ...(thread.isPublic ? [] : [t('comments.notPublic')]),
  ];
  return (
    <ListRow
      title={thread.title || t('posts.untitled')}
      subtitle={details.join(' · ')}
      leading={
        <IconTile
          icon={thread.kind === 'news' ? icons.Newspaper : icons.BookOpen}
        />
      }
      onPress={onPress}
    >
      {thread.pendingCount > 0 && (
        <Row style={styles.badge}>
          <Badge
            label={t('comments.pendingCount', { count: thread.pendingCount })}
            tone="warning"
          />
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: spacing.xs } });
