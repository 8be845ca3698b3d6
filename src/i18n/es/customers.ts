export const customers = {
  errors: {},
  itemTypes: {},
};
