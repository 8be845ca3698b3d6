export const notifications = {
  errors: {},
  itemTypes: {},
};
