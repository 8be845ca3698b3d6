import type { Migration } from '../migration';

export const reportsMigration: Migration = {
  items: {
    'sale.create': (sale: object) => ({ ...sale, takesMissingCostAsZero: true }),
  },
  documents: {
    salesSummaries: (summary: object) => ({ ...summary, lacksProductCosts: true }),
    // Format 1 did not record the time of a product's last sale.
    stock: (stock: object) => ({ unsoldSinceMs: null, ...stock }),
  },
};
