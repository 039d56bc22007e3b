export const people = {
  texts: {},
  errors: {},
  fieldErrors: {},
};
