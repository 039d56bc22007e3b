import { api } from './client';
import { useApiQuery } from './hooks';
import { ANY_RESOURCE } from './queryClient';

export const useDashboard = () =>
  useApiQuery(['dashboard'], signal => api.get('/dashboard', { signal }), {
    changesWith: [ANY_RESOURCE],
  });
