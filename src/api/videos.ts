import { api } from './client';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import type {
  MoveBody,
  VideoCategory,
  VideoCreate,
  VideoUpdate,
} from './schema';

// A video can move only among loaded videos, so the list loads in large pages.
const VIDEO_PAGE_SIZE = 200;

export const getVideoUrl = (videoId: string) => `https://youtu.be/${videoId}`;

export const useVideos = (category: VideoCategory | undefined) =>
  usePagedQuery({
    key: ['video', 'list', { category }],
    fetchPage: (page, signal) =>
      api.get('/videos', {
        query: { ...page, category, limit: VIDEO_PAGE_SIZE },
        signal,
      }),
  });

/** Asks the server, which alone knows the accepted forms, for the video id in `link`. */
export const useVideoLink = (link: string) =>
  useApiQuery(
    ['video', 'link', link],
    signal => api.get('/videos/link', { query: { link }, signal }),
    { enabled: link !== '' },
  );

export const useCreateVideo = () =>
  useApiMutation('video', (body: VideoCreate) => api.post('/videos', { body }));

export const useUpdateVideo = () =>
  useApiMutation('video', ({ id, ...body }: VideoUpdate & { id: string }) =>
    api.patch('/videos/{id}', { path: { id }, body }),
  );

export const useMoveVideo = () =>
  useApiMutation('video', ({ id, ...body }: MoveBody & { id: string }) =>
    api.post('/videos/{id}/move', { path: { id }, body }),
  );

export const useDeleteVideo = () =>
  useApiMutation('video', (id: string) =>
    api.delete('/videos/{id}', { path: { id } }),
  );
