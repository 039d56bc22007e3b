import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useComments, type CommentFilter } from '../../api/comments';
import fieldLimits from '../../api/fieldLimits.json';
import type { CommentStatus } from '../../api/schema';
import { CommentCard } from '../../components/comments/CommentCard';
import { useModeration } from '../../components/comments/useModeration';
import {
  BottomBar,
  Button,
  IconButton,
  icons,
  QueryList,
  Screen,
  type TabScreenProps,
} from '../../components/ui';

const MAX_SELECTED_COUNT = fieldLimits.CommentModeration.ids.maxItems;

type Props = TabScreenProps & {
  filter: CommentFilter;
  header?: ReactElement;
  /** Undefined where no comment can be added. */
  onAdd?(): void;
};

/** A queue of one status, or the thread of one post, with moderation of one or several. */
export function CommentListTab({
  filter,
  header,
  onAdd,
  ...screenProps
}: Props) {
  const { t } = useTranslation();
  const query = useComments(filter);
  const moderate = useModeration();
  // Null unless the user is selecting.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const comments = query.data ?? [];
  const selection = comments.filter(({ id }) => selectedIds?.includes(id));
  const emptyKey = filter.status ?? 'thread';
  const addAction = onAdd && { label: t('comments.add'), onPress: onAdd };

  const selectIds = (ids: string[]) =>
    setSelectedIds(ids.slice(0, MAX_SELECTED_COUNT));

  function toggleComment(id: string) {
    const ids = selectedIds ?? [];
    selectIds(
      ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
    );
  }

  const getBulkButtonProps = (status: CommentStatus) => ({
    grow: true,
    requiresOnline: true,
    disabled: selection.length === 0,
    async onPress() {
      if (await moderate(selection, status)) {
        setSelectedIds(null);
      }
    },
  });

  const selectionActions = (
    <>
      <IconButton
        icon={icons.CheckCheck}
        label={t('comments.selectAll')}
        onPress={() => selectIds(comments.map(({ id }) => id))}
      />
      <IconButton
        icon={icons.X}
        label={t('comments.endSelection')}
        onPress={() => setSelectedIds(null)}
      />
    </>
  );
  const listActions = (
    <>
      {comments.length > 1 && (
        <IconButton
          icon={icons.ListChecks}
          label={t('comments.select')}
          requiresOnline
          onPress={() => setSelectedIds([])}
        />
      )}
      {addAction && (
        <IconButton
          icon={icons.Plus}
          variant="primary"
          requiresOnline
          {...addAction}
        />
      )}
    </>
  );

  return (
    <Screen
      {...screenProps}
      title={
        selectedIds
          ? t('comments.selectedCount', { count: selection.length })
          : screenProps.title
      }
      actions={selectedIds ? selectionActions : listActions}
    >
      <QueryList
        query={query}
        layout="cards"
        header={header}
        getKey={comment => comment.id}
        renderItem={comment => (
          <CommentCard
            comment={comment}
            isInThread={filter.postId !== undefined}
            isSelected={selectedIds?.includes(comment.id)}
            onToggle={() => toggleComment(comment.id)}
            onModerate={status => moderate([comment], status)}
          />
        )}
        empty={{
          icon: icons.MessageSquare,
          title: t(`comments.empty.${emptyKey}`),
          message: t(`comments.empty.${emptyKey}Hint`),
          action: addAction,
        }}
      />
      {selectedIds && (
        <BottomBar>
          {filter.status !== 'hidden' && (
            <Button
              variant="neutral"
              icon={icons.EyeOff}
              label={t('comments.hide')}
              {...getBulkButtonProps('hidden')}
            />
          )}
          {filter.status !== 'approved' && (
            <Button
              icon={icons.Check}
              label={t('comments.approve')}
              {...getBulkButtonProps('approved')}
            />
          )}
        </BottomBar>
      )}
    </Screen>
  );
}
