import type { Migration } from '../migration';

interface ProductChangeV1 {
  /** Absent from an update. */
  startingStockMilli?: number;
}

/** Format 1 wrote a blank starting stock as 0. */
const upgradeChange = (change: ProductChangeV1) =>
  change.startingStockMilli === 0 ? { ...change, startingStockMilli: null } : change;

export const startingStockMigration: Migration = {
  items: {
    'product.create': upgradeChange,
    'productBatch.create': (batch: { changes: ProductChangeV1[] }) => ({
      ...batch,
      changes: batch.changes.map(upgradeChange),
    }),
  },
};
