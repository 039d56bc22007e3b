import { api, type QueryOf } from './client';
import { useApiMutation, usePagedQuery } from './hooks';
import { useRecordMutation, useRecordQuery } from './listedRecords';
import type { InquiryCreate, InquiryRead, InquiryState } from './schema';

const ACTION_BY_STATE = {
  open: 'reopen',
  resolved: 'resolve',
  archived: 'archive',
} as const;

export const useInquiries = (filter: QueryOf<'/inquiries'>) =>
  usePagedQuery({
    key: ['inquiry', 'list', filter],
    fetchPage: (page, signal) =>
      api.get('/inquiries', { query: { ...filter, ...page }, signal }),
  });

export const useInquiry = (inquiry: InquiryRead) =>
  useRecordQuery(
    'inquiry',
    inquiry.id,
    signal => api.get('/inquiries/{id}', { path: { id: inquiry.id }, signal }),
    inquiry,
  );

export const useCreateInquiry = () =>
  useApiMutation('inquiry', (body: InquiryCreate) =>
    api.post('/inquiries', { body }),
  );

export const useMarkInquiry = () =>
  useRecordMutation(
    'inquiry',
    ({ id, mark }: { id: string; mark: 'read' | 'unread' }) =>
      api.post(`/inquiries/{id}/${mark}`, { path: { id } }),
  );

export const useMoveInquiries = () =>
  useApiMutation(
    'inquiry',
    ({ ids, state }: { ids: string[]; state: InquiryState }) =>
      api.post(`/inquiries/${ACTION_BY_STATE[state]}`, { body: { ids } }),
  );
