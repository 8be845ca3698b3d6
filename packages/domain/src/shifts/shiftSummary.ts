import { addShiftTotals, EMPTY_SHIFT_TOTALS } from './shiftTotals';
import { sumCents, toCents, type Cents } from '../core/units';
import type { StoreDocument } from '../documents/types';
import { sumAllMethods } from '../payment/paymentTotals';
import type { ShiftClose, ShiftTotals } from '../shapes/shifts';

export type CashCount = Pick<
  ShiftClose,
  'countedCashCents' | 'expectedCashCents' | 'differenceCents'
>;

export interface ShiftSummary {
  totals: ShiftTotals;
  /** Sales less refunds. */
  netSalesCents: Cents;
  profitCents: Cents;
  /** The sum of the closed shifts' counts. Null when none has closed. */
  count: CashCount | null;
}

export const calculateNetSales = (totals: ShiftTotals): Cents =>
  toCents(sumAllMethods(totals.sales) - sumAllMethods(totals.refunds));

function sumCounts(counts: readonly CashCount[]): CashCount {
  const sumField = (field: keyof CashCount) => sumCents(counts.map((count) => count[field]));
  return {
    countedCashCents: sumField('countedCashCents'),
    expectedCashCents: sumField('expectedCashCents'),
    differenceCents: sumField('differenceCents'),
  };
}

/** Adds up one shift or several. `shiftCosts` can include those of other shifts. */
export function summarizeShifts(
  shifts: readonly StoreDocument<'shifts'>[],
  shiftCosts: readonly StoreDocument<'shiftCosts'>[],
): ShiftSummary {
  const shiftIds = new Set(shifts.map((shift) => shift.id));
  const totals = shifts.map((shift) => shift.totals).reduce(addShiftTotals, EMPTY_SHIFT_TOTALS);
  const netSalesCents = calculateNetSales(totals);
  const costCents = sumCents(
    shiftCosts.filter((cost) => shiftIds.has(cost.id)).map((cost) => cost.costCents),
  );
  const counts = shifts.flatMap((shift) => shift.close ?? []);
  return {
    totals,
    netSalesCents,
    profitCents: toCents(netSalesCents - costCents),
    count: counts.length > 0 ? sumCounts(counts) : null,
  };
}
