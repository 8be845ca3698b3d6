import type { Migration } from '../migration';

export const billingMigration: Migration = {
  documents: {
    subscriptions: (subscription: object) => ({ startsAtMs: null, ...subscription }),
  },
};
