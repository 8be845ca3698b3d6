import { groupBy } from '../core/arrays';
import { allocateCents, scaleInteger, sumCents, toCents, type Cents } from '../core/units';
import type { GrossAmount } from '../shapes/invoices';
import type { TaxRate } from '../shapes/product';

const BASIS_POINTS_PER_UNIT = 10_000;
const ISR_WITHHOLDING_BASIS_POINTS = 125;

const IVA_BASIS_POINTS: Record<TaxRate, number | null> = {
  iva16: 1600,
  iva8: 800,
  iva0: 0,
  exempt: null,
};

export interface TaxAmount {
  tax: 'iva' | 'ieps' | 'isr';
  /** Null when exempt. */
  rateBasisPoints: number | null;
  baseCents: Cents;
  amountCents: Cents;
}

export const sumTaxAmounts = (taxes: readonly TaxAmount[]) =>
  sumCents(taxes.map((tax) => tax.amountCents));

/** The tax is the remainder rather than base × rate, so that base and tax always add up to the gross. */
function extractTax(
  tax: TaxAmount['tax'],
  rateBasisPoints: number | null,
  amounts: readonly GrossAmount[],
): TaxAmount {
  const grossCents = sumCents(amounts.map((amount) => amount.grossCents));
  const baseCents = toCents(
    scaleInteger(grossCents, BASIS_POINTS_PER_UNIT, BASIS_POINTS_PER_UNIT + (rateBasisPoints ?? 0)),
  );
  return { tax, rateBasisPoints, baseCents, amountCents: toCents(grossCents - baseCents) };
}

/** Splits tax-inclusive amounts into their net value and one transfer per tax and rate. IVA's base includes IEPS. */
export function extractTaxes(amounts: readonly GrossAmount[]) {
  const taxes: TaxAmount[] = [];
  const amountsBeforeIva: GrossAmount[] = [];

  for (const [taxRate, group] of groupBy(amounts, (amount) => amount.taxRate)) {
    const iva = extractTax('iva', IVA_BASIS_POINTS[taxRate], group);
    const shares = allocateCents(
      iva.baseCents,
      group.map((amount) => amount.grossCents),
    );
    taxes.push(iva);
    amountsBeforeIva.push(
      ...group.map((amount, index) => ({ ...amount, grossCents: shares[index] as Cents })),
    );
  }
  for (const [rate, group] of groupBy(amountsBeforeIva, (amount) => amount.iepsBasisPoints)) {
    if (rate > 0) taxes.push(extractTax('ieps', rate, group));
  }

  // SAT refuses a zero base.
  const transfers = taxes.filter((tax) => tax.baseCents > 0);
  const grossCents = sumCents(amounts.map((amount) => amount.grossCents));
  return { netCents: toCents(grossCents - sumTaxAmounts(transfers)), transfers };
}

export function calculateIsrWithholding(baseCents: Cents): TaxAmount {
  return {
    tax: 'isr',
    rateBasisPoints: ISR_WITHHOLDING_BASIS_POINTS,
    baseCents,
    amountCents: toCents(
      scaleInteger(baseCents, ISR_WITHHOLDING_BASIS_POINTS, BASIS_POINTS_PER_UNIT),
    ),
  };
}

/** Returns one sum per tax and rate: IVA before IEPS, and the highest rate first. */
export function summarizeTaxes(taxes: readonly TaxAmount[]): TaxAmount[] {
  const groups = groupBy(taxes, ({ tax, rateBasisPoints }) => `${tax}/${rateBasisPoints}`);
  const sums = [...groups.values()].map((group) => ({
    ...(group[0] as TaxAmount),
    baseCents: sumCents(group.map((tax) => tax.baseCents)),
    amountCents: sumTaxAmounts(group),
  }));
  return sums.sort(
    (first, second) =>
      second.tax.localeCompare(first.tax) ||
      (second.rateBasisPoints ?? -1) - (first.rateBasisPoints ?? -1),
  );
}

/** `IVA 16%`, `IEPS 26.5%` or `IVA exento`. */
export function formatTaxName({ tax, rateBasisPoints }: TaxAmount): string {
  return `${tax.toUpperCase()} ${rateBasisPoints === null ? 'exento' : `${rateBasisPoints / 100}%`}`;
}
