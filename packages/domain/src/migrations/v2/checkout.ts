import type { Migration } from '../migration';

export const checkoutMigration: Migration = {
  drafts: {
    // Format 1 recorded an exchange's return before its cart was paid, and only that return names the cart. The
    // draft's reader has the returns, and completes the upgrade.
    carts: (draft: object) => ({ ...draft, lacksExchangeRefunds: true }),
  },
};
