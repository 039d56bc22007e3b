export const broadcasts = {
  texts: {},
  errors: {},
  fieldErrors: {},
};
