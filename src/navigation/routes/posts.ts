import { CommentFormScreen } from '../../screens/comments/CommentFormScreen';
import { CommentReplyScreen } from '../../screens/comments/CommentReplyScreen';
import { CommentThreadScreen } from '../../screens/comments/CommentThreadScreen';
import { PostConflictScreen } from '../../screens/posts/PostConflictScreen';
import { PostEditorScreen } from '../../screens/posts/PostEditorScreen';

export const postScreens = {
  CommentForm: CommentFormScreen,
  CommentReply: CommentReplyScreen,
  CommentThread: CommentThreadScreen,
  PostConflict: PostConflictScreen,
  PostEditor: PostEditorScreen,
};
