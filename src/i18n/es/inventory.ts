export const inventory = {
  errors: {},
  itemTypes: {},
};
