export const transfer = {
  errors: {},
  itemTypes: {},
};
