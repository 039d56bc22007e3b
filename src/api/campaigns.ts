import { api } from './client';
import { useApiMutation, usePagedQuery } from './hooks';
import type { CampaignCreate, CampaignUpdate } from './schema';

// Forms and filters offer every campaign, so one page holds them all.
const CAMPAIGN_PAGE_SIZE = 500;

export const useCampaigns = () =>
  usePagedQuery({
    key: ['campaign', 'list'],
    changesWith: ['donation'],
    fetchPage: (page, signal) =>
      api.get('/campaigns', {
        query: { ...page, limit: CAMPAIGN_PAGE_SIZE },
        signal,
      }),
  });

export const useCreateCampaign = () =>
  useApiMutation('campaign', (body: CampaignCreate) =>
    api.post('/campaigns', { body }),
  );

export const useUpdateCampaign = () =>
  useApiMutation(
    'campaign',
    ({ id, ...body }: CampaignUpdate & { id: string }) =>
      api.patch('/campaigns/{id}', { path: { id }, body }),
  );
