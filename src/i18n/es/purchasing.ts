export const purchasing = {
  errors: {},
  itemTypes: {},
};
