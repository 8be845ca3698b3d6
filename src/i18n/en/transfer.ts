import type { transfer as spanish } from '../es/transfer';

export const transfer: typeof spanish = {
  errors: {},
  itemTypes: {},
};
