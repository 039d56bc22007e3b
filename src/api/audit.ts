import { api, type QueryOf } from './client';
import type { Page, PagedSource } from './hooks';
import { ANY_RESOURCE } from './queryClient';
import type { AuditEntryRead } from './schema';

export const getAuditSource = (
  filter: QueryOf<'/audit'>,
): PagedSource<Page<AuditEntryRead>> => ({
  key: ['audit', 'list', filter],
  changesWith: [ANY_RESOURCE],
  fetchPage: (page, signal) =>
    api.get('/audit', { query: { ...filter, ...page }, signal }),
});
