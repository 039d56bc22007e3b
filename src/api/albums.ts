import { useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import type {
  AlbumCreate,
  AlbumUpdate,
  MoveBody,
  PhotoCreate,
  PhotoRead,
} from './schema';
import type { UploadHandler } from './UploadQueue';

// An item can move only among loaded items, so these lists load in large pages.
const ALBUM_PAGE_SIZE = 200;
const MAX_PHOTO_COUNT = 2000;

const getAlbumKey = (id: string) => ['album', 'detail', id] as const;
const getPhotosKey = (id: string) => ['album', 'photos', id] as const;

export const useAlbums = () =>
  usePagedQuery({
    key: ['album', 'list'],
    fetchPage: (page, signal) =>
      api.get('/albums', {
        query: { ...page, limit: ALBUM_PAGE_SIZE },
        signal,
      }),
  });

export const useAlbum = (id: string) =>
  useApiQuery(getAlbumKey(id), signal =>
    api.get('/albums/{id}', { path: { id }, signal }),
  );

export const usePhotos = (id: string) =>
  useApiQuery(getPhotosKey(id), async signal => {
    const page = await api.get('/albums/{id}/photos', {
      path: { id },
      query: { limit: MAX_PHOTO_COUNT },
      signal,
    });
    return page.items;
  });

export const useCreateAlbum = () =>
  useApiMutation(
    'album',
    (body: AlbumCreate) => api.post('/albums', { body }),
    album => getAlbumKey(album.id),
  );

export const useUpdateAlbum = () =>
  useApiMutation(
    'album',
    ({ id, ...body }: AlbumUpdate & { id: string }) =>
      api.patch('/albums/{id}', { path: { id }, body }),
    album => getAlbumKey(album.id),
  );

export const useMoveAlbum = () =>
  useApiMutation('album', ({ id, ...body }: MoveBody & { id: string }) =>
    api.post('/albums/{id}/move', { path: { id }, body }),
  );

export const useDeleteAlbum = () =>
  useApiMutation('album', (id: string) =>
    api.delete('/albums/{id}', { path: { id } }),
  );

/** Returns the upload handler that adds a photo. It works after its screen has closed. */
export function useAddPhoto(albumId: string): UploadHandler {
  const queryClient = useQueryClient();
  const addPhoto = useApiMutation('album', (body: PhotoCreate) =>
    api.post('/albums/{id}/photos', { path: { id: albumId }, body }),
  );
  return async ({ fileKey }, id) => {
    const photo = await addPhoto.mutateAsync({ id, fileKey });
    // The photo replaces its upload's tile without waiting for the refetch.
    queryClient.setQueryData<PhotoRead[]>(getPhotosKey(albumId), photos =>
      !photos || photos.some(other => other.id === id)
        ? photos
        : [...photos, photo],
    );
  };
}

export const useMovePhoto = (albumId: string) =>
  useApiMutation('album', ({ id, ...body }: MoveBody & { id: string }) =>
    api.post('/albums/{id}/photos/{photoId}/move', {
      path: { id: albumId, photoId: id },
      body,
    }),
  );

export const useDeletePhoto = (albumId: string) =>
  useApiMutation('album', (photoId: string) =>
    api.delete('/albums/{id}/photos/{photoId}', {
      path: { id: albumId, photoId },
    }),
  );
