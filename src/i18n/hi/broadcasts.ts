import type { broadcasts as english } from '../en/broadcasts';

export const broadcasts: typeof english = {
  texts: {},
  errors: {},
  fieldErrors: {},
};
