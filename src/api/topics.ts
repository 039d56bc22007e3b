import { api } from './client';
import { useApiMutation, usePagedQuery } from './hooks';
import type { TopicCreate, TopicUpdate } from './schema';

// The compose form offers every topic, so one page holds them all.
const TOPIC_PAGE_SIZE = 500;

export const useTopics = () =>
  usePagedQuery({
    key: ['topic', 'list'],
    changesWith: ['broadcast'],
    fetchPage: (page, signal) =>
      api.get('/topics', {
        query: { ...page, limit: TOPIC_PAGE_SIZE },
        signal,
      }),
  });

export const useCreateTopic = () =>
  useApiMutation('topic', (body: TopicCreate) => api.post('/topics', { body }));

export const useUpdateTopic = () =>
  useApiMutation('topic', ({ id, ...body }: TopicUpdate & { id: string }) =>
    api.patch('/topics/{id}', { path: { id }, body }),
  );

export const useDeleteTopic = () =>
  useApiMutation('topic', (id: string) =>
    api.delete('/topics/{id}', { path: { id } }),
  );
