import type { ReactElement } from 'react';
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
  SelectionButtons,
  useColumnCount,
  type TabScreenProps,
} from '../../components/ui';
import { useSelection } from '../../utils/useSelection';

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
  const comments = query.data ?? [];
  const selection = useSelection(comments, MAX_SELECTED_COUNT);
  const selectedComments = comments.filter(({ id }) =>
    selection.ids.includes(id),
  );
  const isThread = filter.postId !== undefined;
  const columnCount = useColumnCount(340);
  const emptyKey = filter.status ?? 'thread';
  const addAction = onAdd && { label: t('comments.add'), onPress: onAdd };

  const getBulkButtonProps = (status: CommentStatus) => ({
    grow: true,
    requiresOnline: true,
    disabled: selection.ids.length === 0,
    async onPress() {
      if (await moderate(selectedComments, status)) {
        selection.end();
      }
    },
  });

  const listActions = (
    <>
      {comments.length > 1 && (
        <IconButton
          icon={icons.ListChecks}
          label={t('comments.select')}
          requiresOnline
          onPress={selection.start}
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
        selection.isActive
          ? t('comments.selectedCount', { count: selection.ids.length })
          : screenProps.title
      }
      actions={
        selection.isActive ? (
          <SelectionButtons selection={selection} />
        ) : (
          listActions
        )
      }
    >
      <QueryList
        query={query}
        layout="cards"
        columnCount={isThread ? 1 : columnCount}
        header={header}
        getKey={comment => comment.id}
        renderItem={comment => (
          <CommentCard
            comment={comment}
            isInThread={isThread}
            isSelected={
              selection.isActive
                ? selection.ids.includes(comment.id)
                : undefined
            }
            onToggle={() => selection.toggle(comment.id)}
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
      {selection.isActive && (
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
