import { sumCents, ZERO_CENTS, type Cents } from '../core/units';
import {
  includesItem,
  updateDocument,
  upsertDocument,
  type DocumentChange,
} from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { addCentsByMethod } from '../payment/paymentTotals';
import type { ReviewReason } from '../shapes/account';
import type { ItemHeader } from '../shapes/item';
import type { Shift, ShiftTotals } from '../shapes/shifts';

export const EMPTY_SHIFT_TOTALS: ShiftTotals = {
  saleCount: 0,
  sales: {},
  customerPayments: {},
  refunds: {},
  cashInCents: ZERO_CENTS,
  cashOutCents: ZERO_CENTS,
};

export function addShiftTotals(totals: ShiftTotals, delta: Partial<ShiftTotals>): ShiftTotals {
  return {
    saleCount: totals.saleCount + (delta.saleCount ?? 0),
    sales: addCentsByMethod(totals.sales, delta.sales ?? {}),
    customerPayments: addCentsByMethod(totals.customerPayments, delta.customerPayments ?? {}),
    refunds: addCentsByMethod(totals.refunds, delta.refunds ?? {}),
    cashInCents: sumCents([totals.cashInCents, delta.cashInCents ?? 0]),
    cashOutCents: sumCents([totals.cashOutCents, delta.cashOutCents ?? 0]),
  };
}

/** The signed parts that add up to the expected cash. */
export function getExpectedCashParts({
  openingCashCents,
  totals,
}: Pick<Shift, 'openingCashCents' | 'totals'>) {
  return {
    opening: openingCashCents,
    sales: totals.sales.cash ?? 0,
    customerPayments: totals.customerPayments.cash ?? 0,
    cashIn: totals.cashInCents,
    cashOut: 0 - totals.cashOutCents,
    refunds: 0 - (totals.refunds.cash ?? 0),
  };
}

export function calculateExpectedCash(shift: Pick<Shift, 'openingCashCents' | 'totals'>): Cents {
  return sumCents(Object.values(getExpectedCashParts(shift)));
}

/** Whether the shift closed before `item` reached it. */
export function isLateForShift(
  item: ItemHeader,
  shiftId: string,
  documents: DocumentReader,
): boolean {
  const shift = documents.getDocument('shifts', shiftId);
  return Boolean(shift?.close) && !includesItem(shift, item);
}

/** Adds `delta` to an open shift. A closed shift stays as it is. */
export function getShiftChanges(
  item: ItemHeader,
  shiftId: string,
  delta: Partial<ShiftTotals> & { costCents?: Cents },
  documents: DocumentReader,
): DocumentChange[] {
  if (isLateForShift(item, shiftId, documents)) return [];
  const totalsChange = updateDocument('shifts', shiftId, (shift) =>
    shift.close ? undefined : { totals: addShiftTotals(shift.totals, delta) },
  );
  const { costCents } = delta;
  if (!costCents) return [totalsChange];
  return [
    totalsChange,
    upsertDocument('shiftCosts', shiftId, (cost) => ({
      costCents: sumCents([cost?.costCents ?? 0, costCents]),
    })),
  ];
}

export function getShiftRejection(item: ItemHeader, shiftId: string, documents: DocumentReader) {
  const shift = documents.getDocument('shifts', shiftId);
  return shift && shift.memberId !== item.authorId ? 'shift_of_other_member' : undefined;
}

export function getShiftReviewReasons(shiftId: string, documents: DocumentReader): ReviewReason[] {
  const shift = documents.getDocument('shifts', shiftId);
  if (!shift) return ['missing_shift'];
  return shift.close ? ['shift_closed'] : [];
}
