import type { notifications as spanish } from '../es/notifications';

export const notifications: typeof spanish = {
  errors: {},
  itemTypes: {},
};
