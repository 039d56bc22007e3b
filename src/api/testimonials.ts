import { api } from './client';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import type { TestimonialCreate, TestimonialStatus } from './schema';

const ACTIONS_BY_STATUS = {
  pending: 'reopen',
  approved: 'approve',
  rejected: 'reject',
} as const;

export const useTestimonials = (status: TestimonialStatus) =>
  usePagedQuery({
    key: ['testimonial', 'list', status],
    fetchPage: (page, signal) =>
      api.get('/impact/testimonials', { query: { ...page, status }, signal }),
  });

export const useTestimonialCounts = () =>
  useApiQuery(['testimonial', 'counts'], signal =>
    api.get('/impact/testimonials/counts', { signal }),
  );

export const useCreateTestimonial = () =>
  useApiMutation('testimonial', (body: TestimonialCreate) =>
    api.post('/impact/testimonials', { body }),
  );

export const useSetTestimonialStatus = () =>
  useApiMutation(
    'testimonial',
    ({ id, status }: { id: string; status: TestimonialStatus }) =>
      api.post(`/impact/testimonials/{id}/${ACTIONS_BY_STATUS[status]}`, {
        path: { id },
      }),
  );
