import type { Migration } from '../migration';

interface SummaryV1 {
  /** Its only key is the summary's hour. */
  hours: Record<string, unknown>;
}

interface LineInputV1 {
  /** The line's own discount plus its share of the sale's. */
  discountCents: number;
}

interface LineV1 extends LineInputV1 {
  totalCents: number;
}

const upgradeLineInput = ({ discountCents, ...line }: LineInputV1) => ({
  ...line,
  discount: discountCents === 0 ? null : { type: 'amount', amountCents: discountCents },
});

const upgradeLine = ({ discountCents, ...line }: LineV1) => ({
  ...line,
  subtotalCents: line.totalCents + discountCents,
  discounts: discountCents === 0 ? [] : [{ source: 'line', amountCents: discountCents }],
});

/** Format 1 did not record the cash that a void handed over. */
const upgradeVoid = (payload: object) => ({ ...payload, cashCents: null });

export const salesMigration: Migration = {
  items: {
    'sale.create': (sale: { lines: LineInputV1[] }) => ({
      ...sale,
      lines: sale.lines.map(upgradeLineInput),
      discount: null,
    }),
    'saleVoid.create': upgradeVoid,
    'customerPaymentVoid.create': upgradeVoid,
  },
  documents: {
    // Only new sales are rounded: a released payment has no `roundingCents`, and keeps its amount.
    profile: (profile: object) => ({
      cashRounding: { stepCents: 50, direction: 'down' },
      acceptsVouchers: false,
      ...profile,
    }),
    sales: (sale: { lines: LineV1[] }) => ({
      ...sale,
      lines: sale.lines.map(upgradeLine),
      hour: null,
    }),
    salesSummaries: ({ hours, ...summary }: SummaryV1) => ({
      ...summary,
      hour: Object.keys(hours)[0],
    }),
  },
};
