import type { settings as spanish } from '../es/settings';

export const settings: typeof spanish = {
  errors: {},
  itemTypes: {},
};
