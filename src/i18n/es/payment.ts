export const payment = {
  errors: {},
  itemTypes: {},
};
