import type { Migration } from '../migration';

interface TaxedV1 {
  /** Absent from a product edit that left the rate unchanged. */
  taxRate?: string;
}

interface ProductChangeV1 {
  details: TaxedV1;
}

interface TaxedLinesV1 {
  lines: TaxedV1[];
}

interface CartHolderV1 {
  cart: TaxedLinesV1;
}

/** Format 1 defaulted to 0%, so that rate does not show that anyone chose it. */
const unsetDefaultRate = (taxed: TaxedV1) =>
  taxed.taxRate === 'iva0' ? { ...taxed, taxRate: null } : taxed;

const upgradeProductChange = (change: ProductChangeV1) => ({
  ...change,
  details: unsetDefaultRate(change.details),
});

const upgradeLines = (owner: TaxedLinesV1) => ({
  ...owner,
  lines: owner.lines.map(unsetDefaultRate),
});

const upgradeCart = (holder: CartHolderV1) => ({ ...holder, cart: upgradeLines(holder.cart) });

export const taxRatesMigration: Migration = {
  items: {
    'product.create': upgradeProductChange,
    'product.update': upgradeProductChange,
    'productBatch.create': (batch: { changes: ProductChangeV1[] }) => ({
      ...batch,
      changes: batch.changes.map(upgradeProductChange),
    }),
    'sale.create': upgradeLines,
  },
  drafts: {
    carts: (draft: CartHolderV1 & { heldCarts: CartHolderV1[] }) => ({
      ...upgradeCart(draft),
      heldCarts: draft.heldCarts.map(upgradeCart),
    }),
  },
  documents: { products: unsetDefaultRate, sales: upgradeLines },
};
