import { useTranslation } from 'react-i18next';

import { useModerateComments } from '../../api/comments';
import {
  commentStatusValues,
  type CommentRead,
  type CommentStatus,
} from '../../api/schema';
import { runAction } from '../ui';

/** Returns the function that sets comments' status, with an Undo that restores each one's own. */
export function useModeration() {
  const { t } = useTranslation();
  const { mutateAsync } = useModerateComments();
  const setStatus = (comments: CommentRead[], status: CommentStatus) =>
    mutateAsync({ ids: comments.map(comment => comment.id), status });

  async function restoreStatuses(comments: CommentRead[]) {
    for (const status of commentStatusValues) {
      const group = comments.filter(comment => comment.status === status);
      if (group.length > 0) {
        await setStatus(group, status);
      }
    }
  }

  return (comments: CommentRead[], status: CommentStatus) =>
    runAction(
      setStatus(comments, status),
      t(status === 'hidden' ? 'comments.hidden' : 'comments.approved', {
        count: comments.length,
      }),
      () => restoreStatuses(comments),
    );
}
