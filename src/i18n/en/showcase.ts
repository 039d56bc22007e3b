export const showcase = {
  texts: {},
  errors: {},
  fieldErrors: {},
};
