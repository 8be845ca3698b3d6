export const invoices = {
  errors: {},
  itemTypes: {},
};
