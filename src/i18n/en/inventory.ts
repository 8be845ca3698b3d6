import type { inventory as spanish } from '../es/inventory';

export const inventory: typeof spanish = {
  errors: {},
  itemTypes: {},
};
