export const team = {
  errors: {},
  itemTypes: {},
};
