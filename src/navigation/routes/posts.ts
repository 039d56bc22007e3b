import { CommentFormScreen } from '../../screens/comments/CommentFormScreen';
import { CommentReplyScreen } from '../../screens/comments/CommentReplyScreen';
import { CommentsScreen } from '../../screens/comments/CommentsScreen';
import { CommentThreadScreen } from '../../screens/comments/CommentThreadScreen';
import { ArticlesScreen } from '../../screens/posts/ArticlesScreen';
import { NewsScreen } from '../../screens/posts/NewsScreen';
import { PostConflictScreen } from '../../screens/posts/PostConflictScreen';
import { PostEditorScreen } from '../../screens/posts/PostEditorScreen';

export { DraftsProvider as PostsProvider } from '../../drafts/DraftsProvider';

export const postModules = {
  Articles: ArticlesScreen,
  Comments: CommentsScreen,
  News: NewsScreen,
};

export const postScreens = {
  CommentForm: CommentFormScreen,
  CommentReply: CommentReplyScreen,
  CommentThread: CommentThreadScreen,
  PostConflict: PostConflictScreen,
  PostEditor: PostEditorScreen,
};
