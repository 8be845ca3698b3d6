import type { purchasing as spanish } from '../es/purchasing';

export const purchasing: typeof spanish = {
  errors: {},
  itemTypes: {},
};
