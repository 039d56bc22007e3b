export const gallery = {
  texts: {},
  errors: {},
  fieldErrors: {},
};
