import type { storefront as spanish } from '../es/storefront';

export const storefront: typeof spanish = {
  errors: {},
  itemTypes: {},
};
