export const events = {
  texts: {},
  errors: {},
  fieldErrors: {},
};
