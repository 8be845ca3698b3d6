import type { payment as spanish } from '../es/payment';

export const payment: typeof spanish = {
  errors: {},
  itemTypes: {},
};
