import type { customers as spanish } from '../es/customers';

export const customers: typeof spanish = {
  errors: {},
  itemTypes: {},
};
