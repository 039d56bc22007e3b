import { t } from 'i18next';

import type { PostKind, PostStatus } from '../../api/schema';
import type { Tone } from '../../constants/theme';
import type { PostContent, SyncState } from '../../drafts/draft';
import { getCurrentInstant } from '../../utils/dates';
import { icons, type IconComponent } from '../ui';

export const ARTICLE_KINDS: PostKind[] = ['article', 'discourse', 'teaching'];

export const SYNC_APPEARANCE: Record<
  SyncState,
  { icon: IconComponent; tone: Tone }
> = {
  synced: { icon: icons.CloudCheck, tone: 'success' },
  savedOnPhone: { icon: icons.Smartphone, tone: 'primary' },
  unpublishedChanges: { icon: icons.Pencil, tone: 'warning' },
  conflict: { icon: icons.TriangleAlert, tone: 'warning' },
  refused: { icon: icons.CircleAlert, tone: 'error' },
  storageFailure: { icon: icons.CircleAlert, tone: 'error' },
};

export function isInFuture(publishedAt: string | null): boolean {
  return publishedAt !== null && new Date(publishedAt) > getCurrentInstant();
}

/** The category of a news item, or the kind of any other post. */
export function getKindLabel({
  kind,
  category,
}: Pick<PostContent, 'kind' | 'category'>): string {
  return category
    ? t(`posts.categories.${category}`)
    : t(`posts.kinds.${kind}`);
}

export function getStatusBadge(
  status: PostStatus,
  publishedAt: string | null,
): { label: string; tone: Tone } {
  if (status === 'draft') {
    return { label: t('posts.statuses.draft'), tone: 'neutral' };
  }
  return isInFuture(publishedAt)
    ? { label: t('posts.statuses.scheduled'), tone: 'violet' }
    : { label: t('posts.statuses.published'), tone: 'success' };
}
