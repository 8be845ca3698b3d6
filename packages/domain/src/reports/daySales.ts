import { sumCents } from '../core/units';
import { calculateSummaryIncome } from '../sales/salesReport';
import type { SalesSummary } from '../shapes/summaries';

/** The signed steps from the net sales of a day's shifts to the sales in that day's report. */
export interface DaySalesDifference {
  /** This day's sales that were voided or returned later. A close keeps them, and the report does not. */
  laterReversalCents: number;
  /** Earlier days' sales that were refunded on this day. Its shifts subtract them, and its report does not. */
  earlierSaleReversalCents: number;
  /** Shifts that span midnight, money that arrived after a close, and refunds without a shift. */
  otherCents: number;
  reportSalesCents: number;
}

export const sumLaterReversals = (summaries: readonly SalesSummary[]) =>
  sumCents(summaries.map((summary) => summary.laterReversalCents ?? 0));

/** `summaries` are those of the day. Undefined when the two figures are equal. */
export function explainDaySalesDifference(
  shiftSalesCents: number,
  summaries: readonly SalesSummary[],
): DaySalesDifference | undefined {
  const reportSalesCents = sumCents(summaries.map(calculateSummaryIncome));
  if (reportSalesCents === shiftSalesCents) return undefined;
  const laterReversalCents = 0 - sumLaterReversals(summaries);
  const earlierSaleReversalCents = sumCents(
    summaries.map((summary) => summary.earlierSaleReversalCents ?? 0),
  );
  return {
    laterReversalCents,
    earlierSaleReversalCents,
    otherCents: reportSalesCents - shiftSalesCents - laterReversalCents - earlierSaleReversalCents,
    reportSalesCents,
  };
}
