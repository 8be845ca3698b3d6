import { listGrossAmounts } from './concepts';
import { calculateIsrWithholding, extractTaxes, summarizeTaxes } from './taxes';
import { groupBy } from '../core/arrays';
import { scaleInteger, sumCents, toCents, type Cents } from '../core/units';
import type { GrossAmount } from '../shapes/invoices';
import type { Sale } from '../shapes/sales';

const getRateKey = ({ taxRate, iepsBasisPoints }: GrossAmount) => `${taxRate}/${iepsBasisPoints}`;

export const sumGrossAmounts = (amounts: readonly GrossAmount[]) =>
  sumCents(amounts.map((amount) => amount.grossCents));

/** Returns the income of `sales`, once per combination of rates. */
export function sumIncomeByRate(sales: readonly Sale[], itemizesIeps: boolean): GrossAmount[] {
  const amounts = sales.flatMap((sale) => listGrossAmounts(sale, itemizesIeps));
  return [...groupBy(amounts, getRateKey).values()].map((group) => ({
    ...(group[0] as GrossAmount),
    grossCents: sumGrossAmounts(group),
  }));
}

/** Splits `grossCents` in proportion to each rate's part of `income` that `paidShares` leave unpaid. */
export function proratePayment(
  grossCents: Cents,
  income: readonly GrossAmount[],
  paidShares: readonly GrossAmount[],
): GrossAmount[] {
  const paidByRate = groupBy(paidShares, getRateKey);
  const unpaid = income.map((amount) => {
    const paidCents = sumGrossAmounts(paidByRate.get(getRateKey(amount)) ?? []);
    return { ...amount, grossCents: toCents(Math.max(amount.grossCents - paidCents, 0)) };
  });
  // After a paid sale is refunded in cash, the earlier shares can cover all the income that remains.
  const weights = sumGrossAmounts(unpaid) > 0 ? unpaid : income;

  let unallocatedCents: number = grossCents;
  return weights.flatMap((amount, index) => {
    if (amount.grossCents === 0) return [];
    const remainingWeight = sumGrossAmounts(weights.slice(index));
    const shareCents = scaleInteger(unallocatedCents, amount.grossCents, remainingWeight);
    unallocatedCents -= shareCents;
    return shareCents > 0 ? { ...amount, grossCents: toCents(shareCents) } : [];
  });
}

export function calculatePaymentTaxes(taxShares: readonly GrossAmount[], withholdsIsr: boolean) {
  const { netCents, transfers } = extractTaxes(taxShares);
  return {
    transfers: summarizeTaxes(transfers),
    withholdings: withholdsIsr ? [calculateIsrWithholding(netCents)] : [],
  };
}
