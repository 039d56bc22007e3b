export const treasury = {
  texts: {},
  errors: {},
  fieldErrors: {},
};
