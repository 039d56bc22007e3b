import type { treasury as english } from '../en/treasury';

export const treasury: typeof english = {
  texts: {},
  errors: {},
  fieldErrors: {},
};
