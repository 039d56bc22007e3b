import { api } from './client';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import type { CodeVerification, ProfileUpdate } from './schema';

const ACCOUNT_KEY = ['account', 'profile'] as const;

export const requestCode = (email: string) =>
  api.post('/auth/request', { body: { email } });

export const verifyCode = (body: CodeVerification) =>
  api.post('/auth/verify', { body });

export const endCurrentSession = () =>
  api.post('/auth/sign-out', { timeout: 5000 });

export const useAccountQuery = () =>
  useApiQuery(ACCOUNT_KEY, signal => api.get('/auth/me', { signal }));

export const useUpdateProfile = () =>
  useApiMutation(
    'account',
    (body: ProfileUpdate) => api.patch('/auth/me', { body }),
    () => ACCOUNT_KEY,
  );

export const useSessions = () =>
  usePagedQuery({
    key: ['account', 'sessions'],
    fetchPage: (query, signal) => api.get('/auth/sessions', { query, signal }),
  });

export const useRevokeSession = () =>
  useApiMutation('account', (id: string) =>
    api.delete('/auth/sessions/{id}', { path: { id } }),
  );

export const useRevokeOtherSessions = () =>
  useApiMutation('account', () => api.delete('/auth/sessions'));
