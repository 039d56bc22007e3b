import type { PostRead } from '../api/schema';

export type PostContent = Pick<
  PostRead,
  'kind' | 'category' | 'title' | 'body' | 'coverKey' | 'tags' | 'publishedAt'
>;

/** The phone's working copy of a post, as it is stored until the server has it. */
export type StoredDraft = {
  /** Never changes. */
  id: string;
  /** Equals `id`, unless that post was deleted and the draft became a new one. */
  postId: string;
  /** The server's version that `content` derives from. Null until the post is created. */
  baseVersion: number | null;
  /** Whether that version is published. Its changes are then sent only on the user's command. */
  isPublished: boolean;
  content: PostContent;
  /** The content of a request that has no answer yet, and may or may not have been saved. */
  sentContent: PostContent | null;
  status: 'synced' | 'pending' | 'conflict';
  editedAt: string;
};

export type Draft = StoredDraft & {
  /** Increases when `content` is replaced by the server's, so that an open form reloads. */
  loadCount: number;
  /** Why the server refused the last save. */
  refusal: Error | null;
  /** Whether the last write to the phone's storage failed. */
  hasStorageFailure: boolean;
};

export type SyncState =
  | 'synced'
  | 'savedOnPhone'
  | 'unpublishedChanges'
  | 'conflict'
  | 'refused'
  | 'storageFailure';

export function getSyncState(draft: Draft): SyncState {
  if (draft.status === 'synced') {
    return 'synced';
  }
  if (draft.hasStorageFailure) {
    return 'storageFailure';
  }
  if (draft.status === 'conflict') {
    return 'conflict';
  }
  if (draft.refusal) {
    return 'refused';
  }
  return draft.isPublished ? 'unpublishedChanges' : 'savedOnPhone';
}

/** Whether the server has never been asked to create the draft's post. */
export function isLocalOnly(draft: Draft): boolean {
  return draft.baseVersion === null && draft.sentContent === null;
}

export function getContent(source: PostContent): PostContent {
  const { kind, category, title, body, coverKey, tags, publishedAt } = source;
  return { kind, category, title, body, coverKey, tags, publishedAt };
}

export function isSameContent(first: PostContent, second: PostContent) {
  return (
    JSON.stringify(getContent(first)) === JSON.stringify(getContent(second))
  );
}

export function createBlankContent(isNews: boolean): PostContent {
  return {
    kind: isNews ? 'news' : 'article',
    category: isNews ? 'announcement' : null,
    title: '',
    body: '',
    coverKey: null,
    tags: [],
    publishedAt: null,
  };
}

/** Returns the fields that make `post` the version that a draft derives from. */
export function getBase(post: PostRead) {
  return {
    postId: post.id,
    baseVersion: post.version,
    isPublished: post.status === 'published',
    sentContent: null,
    refusal: null,
  };
}
