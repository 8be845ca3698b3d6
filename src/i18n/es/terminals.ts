export const terminals = {
  errors: {},
  itemTypes: {},
};
