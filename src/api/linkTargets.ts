/** What a broadcast can open in the devotee app: `/events/<id>` or `/posts/<id>`. */
import { splitInstant } from '../utils/dates';
import { api } from './client';
import { useApiQuery } from './hooks';

export type LinkTargetKind = 'event' | 'post';
export type LinkTarget = { link: string; title: string; date: string | null };

const SUGGESTION_COUNT = 20;
const TARGET_LINK = /^\/(event|post)s\/([0-9a-f-]{36})$/;

async function findEvents(search: string | undefined, signal: AbortSignal) {
  const query = { search, upcoming: true, limit: SUGGESTION_COUNT };
  const { items } = await api.get('/events', { query, signal });
  items.sort((first, second) =>
    first.currentOccurrenceDate.localeCompare(second.currentOccurrenceDate),
  );
  return items.map<LinkTarget>(event => ({
    link: `/events/${event.id}`,
    title: event.title,
    date: event.currentOccurrenceDate,
  }));
}

async function findPosts(search: string | undefined, signal: AbortSignal) {
  const query = { search, limit: SUGGESTION_COUNT };
  const { items } = await api.get('/public/posts', { query, signal });
  return items.map<LinkTarget>(post => ({
    link: `/posts/${post.id}`,
    title: post.title,
    date: post.publishedAt && splitInstant(post.publishedAt).date,
  }));
}

export const useLinkTargets = (kind: LinkTargetKind, search?: string) =>
  useApiQuery([kind, 'linkTargets', search], signal =>
    (kind === 'event' ? findEvents : findPosts)(search, signal),
  );

/** Returns what `link` points at, or null for a typed link. */
export function getLinkTargetKind(link: string): LinkTargetKind | null {
  const resource = TARGET_LINK.exec(link)?.[1];
  return resource === 'event' || resource === 'post' ? resource : null;
}

/** Fetches the title of the event or post that `link` points at, as devotees can read it. */
export function useLinkTargetTitle(link: string) {
  const kind = getLinkTargetKind(link);
  const path = { id: TARGET_LINK.exec(link)?.[2] ?? '' };
  return useApiQuery(
    [kind ?? 'link', 'linkTitle', link],
    async signal => {
      const target =
        kind === 'event'
          ? await api.get('/events/{id}', { path, signal })
          : await api.get('/public/posts/{id}', { path, signal });
      return target.title;
    },
    { enabled: kind !== null },
  );
}
