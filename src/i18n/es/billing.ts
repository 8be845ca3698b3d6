export const billing = {
  errors: {},
  itemTypes: {},
};
