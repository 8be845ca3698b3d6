export const settings = {
  errors: {},
  itemTypes: {},
};
