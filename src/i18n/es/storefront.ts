export const storefront = {
  errors: {},
  itemTypes: {},
};
