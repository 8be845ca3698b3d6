import { addShiftTotals, EMPTY_SHIFT_TOTALS } from './shiftTotals';
import { sumCents, toCents, type Cents } from '../core/units';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { sumNonIncome } from '../payment/nonIncome';
import { sumAllMethods } from '../payment/paymentTotals';
import type { ShiftClose, ShiftTotals } from '../shapes/shifts';
import { calculateGrossProfit } from '../summaries/uncostedSales';

export type CashCount = Pick<
  ShiftClose,
  'countedCashCents' | 'expectedCashCents' | 'differenceCents'
>;

export interface ShiftSummary {
  totals: ShiftTotals;
  /** Sales less refunds, without deposits, principals and cash rounding. */
  netSalesCents: Cents;
  /** Of the sales whose cost is known. */
  profitCents: number;
  /** The part of `netSalesCents` whose cost is unknown. */
  uncostedCents: number;
  /** From `sumCountsBySign`. Empty when no shift has closed. */
  counts: CashCount[];
}

export const calculateNetSales = (totals: ShiftTotals): Cents =>
  toCents(
    sumAllMethods(totals.sales) - sumAllMethods(totals.refunds) - sumNonIncome(totals.nonIncome),
  );

function sumCounts(counts: readonly CashCount[]): CashCount {
  const sumField = (field: keyof CashCount) => sumCents(counts.map((count) => count[field]));
  return {
    countedCashCents: sumField('countedCashCents'),
    expectedCashCents: sumField('expectedCashCents'),
    differenceCents: sumField('differenceCents'),
  };
}

/** One sum, or two when some closes are short and others over, so that neither hides the other. */
function sumCountsBySign(counts: readonly CashCount[]): CashCount[] {
  const shortCounts = counts.filter((count) => count.differenceCents < 0);
  const overCounts = counts.filter((count) => count.differenceCents > 0);
  if (shortCounts.length > 0 && overCounts.length > 0)
    return [shortCounts, overCounts].map(sumCounts);
  return counts.length > 0 ? [sumCounts(counts)] : [];
}

/** Adds up one shift or several. `shiftCosts` can include those of other shifts. */
export function summarizeShifts(
  shifts: readonly StoreDocument<'shifts'>[],
  shiftCosts: readonly StoreDocument<'shiftCosts'>[],
  documents: DocumentReader,
): ShiftSummary {
  const shiftIds = new Set(shifts.map((shift) => shift.id));
  const totals = shifts.map((shift) => shift.totals).reduce(addShiftTotals, EMPTY_SHIFT_TOTALS);
  const netSalesCents = calculateNetSales(totals);
  const costs = shiftCosts.filter((cost) => shiftIds.has(cost.id));
  const { profitCents, uncostedCents } = calculateGrossProfit(netSalesCents, costs, documents);
  const counts = shifts.flatMap((shift) => shift.close ?? []);
  return {
    totals,
    netSalesCents,
    profitCents,
    uncostedCents,
    counts: sumCountsBySign(counts),
  };
}
