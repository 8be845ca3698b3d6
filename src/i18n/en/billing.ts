import type { billing as spanish } from '../es/billing';

export const billing: typeof spanish = {
  errors: {},
  itemTypes: {},
};
