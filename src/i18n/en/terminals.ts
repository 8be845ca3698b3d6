import type { terminals as spanish } from '../es/terminals';

export const terminals: typeof spanish = {
  errors: {},
  itemTypes: {},
};
