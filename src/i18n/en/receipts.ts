export const receipts = {
  texts: {},
  errors: {},
  fieldErrors: {},
};
