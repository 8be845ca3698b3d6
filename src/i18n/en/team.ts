import type { team as spanish } from '../es/team';

export const team: typeof spanish = {
  errors: {},
  itemTypes: {},
};
