import type { posts as english } from '../en/posts';

export const posts: typeof english = {
  texts: {},
  errors: {},
  fieldErrors: {},
};
