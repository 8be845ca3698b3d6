export const checkout = {
  errors: {},
  itemTypes: {},
};
