import type { invoices as spanish } from '../es/invoices';

export const invoices: typeof spanish = {
  errors: {},
  itemTypes: {},
};
