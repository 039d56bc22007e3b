import type { showcase as english } from '../en/showcase';

export const showcase: typeof english = {
  texts: {},
  errors: {},
  fieldErrors: {},
};
