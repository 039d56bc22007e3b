export const posts = {
  texts: {},
  errors: {},
  fieldErrors: {},
};
