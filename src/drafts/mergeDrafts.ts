import type { PostFilter } from '../api/posts';
import type { PostSummary } from '../api/schema';
import type { Draft } from './draft';

/** Puts the unsynced drafts that match `filter` first, in place of the server's older rows. */
export function mergeDrafts(
  posts: PostSummary[] | undefined,
  drafts: Draft[],
  filter: PostFilter,
): (Draft | PostSummary)[] | undefined {
  const listedDrafts = drafts
    .filter(draft => draft.status !== 'synced' && matchesFilter(draft, filter))
    .sort((first, second) => second.editedAt.localeCompare(first.editedAt));
  if (listedDrafts.length === 0) {
    return posts;
  }
  const replacedIds = new Set(
    listedDrafts.flatMap(draft => [draft.id, draft.postId]),
  );
  return [
    ...listedDrafts,
    ...(posts ?? []).filter(post => !replacedIds.has(post.id)),
  ];
}

function matchesFilter(
  { content, isPublished }: Draft,
  { isNews, kind, category, status, search }: PostFilter,
): boolean {
  const containsSearch = (text: string) =>
    !search || text.toLowerCase().includes(search.toLowerCase());
  return (
    isNews === (content.kind === 'news') &&
    (!kind || kind === content.kind) &&
    (!category || category === content.category) &&
    (!status || isPublished === (status === 'published')) &&
    [content.title, content.body, ...content.tags].some(containsSearch)
  );
}
