import type { checkout as spanish } from '../es/checkout';

export const checkout: typeof spanish = {
  errors: {},
  itemTypes: {},
};
