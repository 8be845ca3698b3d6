import { sumCents, toCents, ZERO_CENTS, type Cents } from '../core/units';
import { couldAuthorHold } from '../definitions/authorRole';
import {
  includesItem,
  updateDocument,
  upsertDocument,
  type DocumentChange,
} from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { addNonIncome } from '../payment/nonIncome';
import { addCentsByMethod } from '../payment/paymentTotals';
import type { ReviewReason } from '../shapes/account';
import { getOriginalId, type ItemHeader } from '../shapes/item';
import type { CashMovement, Shift, ShiftActivity, ShiftTotals } from '../shapes/shifts';
import { addToSummaryField, getItemSummaryKey } from '../summaries/summaryChanges';
import { addUncostedSales, sumKnownCosts, type CostedLine } from '../summaries/uncostedSales';

export const EMPTY_SHIFT_TOTALS: ShiftTotals = {
  saleCount: 0,
  sales: {},
  customerPayments: {},
  refunds: {},
  cashInCents: ZERO_CENTS,
  cashOutCents: ZERO_CENTS,
};

/** An entry of `delta.unmatchedCash` replaces the one with its key, so that a retry never adds its cash twice. */
export function addShiftTotals(totals: ShiftTotals, delta: Partial<ShiftTotals>): ShiftTotals {
  const unmatchedEntries = Object.entries({
    ...totals.unmatchedCash,
    ...delta.unmatchedCash,
  }).filter(([, cashCents]) => cashCents !== 0);
  const addOptionalCents = (field: 'debtRoundingCents' | 'depositRefundCents') =>
    (totals[field] ?? delta[field]) !== undefined && {
      [field]: sumCents([totals[field] ?? 0, delta[field] ?? 0]),
    };
  const addOptionalMethods = (field: 'payouts' | 'layawayPayments' | 'layawayRefunds') =>
    (totals[field] ?? delta[field]) && {
      [field]: addCentsByMethod(totals[field] ?? {}, delta[field] ?? {}),
    };
  const nonIncome = addNonIncome(totals.nonIncome, delta.nonIncome);
  return {
    saleCount: totals.saleCount + (delta.saleCount ?? 0),
    sales: addCentsByMethod(totals.sales, delta.sales ?? {}),
    customerPayments: addCentsByMethod(totals.customerPayments, delta.customerPayments ?? {}),
    refunds: addCentsByMethod(totals.refunds, delta.refunds ?? {}),
    ...addOptionalMethods('payouts'),
    ...addOptionalMethods('layawayPayments'),
    ...addOptionalMethods('layawayRefunds'),
    ...(nonIncome && { nonIncome }),
    ...addOptionalCents('debtRoundingCents'),
    ...addOptionalCents('depositRefundCents'),
    cashInCents: sumCents([totals.cashInCents, delta.cashInCents ?? 0]),
    cashOutCents: sumCents([totals.cashOutCents, delta.cashOutCents ?? 0]),
    ...(unmatchedEntries.length > 0 && { unmatchedCash: Object.fromEntries(unmatchedEntries) }),
  };
}

/** What a cash movement adds to its shift's totals. `sign` is -1 for its void. */
export function getCashMovementDelta(
  movement: Pick<CashMovement, 'direction' | 'amountCents'> & Partial<Pick<CashMovement, 'kind'>>,
  sign: 1 | -1,
): Partial<ShiftTotals> {
  const cents = toCents(sign * movement.amountCents);
  if (movement.direction === 'in') return { cashInCents: cents };
  return movement.kind === 'depositRefund'
    ? { depositRefundCents: cents }
    : { cashOutCents: cents };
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
    layawayPayments: totals.layawayPayments?.cash ?? 0,
    cashIn: totals.cashInCents,
    cashOut: 0 - totals.cashOutCents,
    refunds: 0 - (totals.refunds.cash ?? 0),
    layawayRefunds: 0 - (totals.layawayRefunds?.cash ?? 0),
    depositRefunds: 0 - (totals.depositRefundCents ?? 0),
    payouts: 0 - (totals.payouts?.cash ?? 0),
    unmatched: sumCents(Object.values(totals.unmatchedCash ?? {})),
  };
}

export function calculateExpectedCash(shift: Pick<Shift, 'openingCashCents' | 'totals'>): Cents {
  return sumCents(Object.values(getExpectedCashParts(shift)));
}

function isClosedWithoutItem(item: ItemHeader, shiftId: string, documents: DocumentReader) {
  const shift = documents.getDocument('shifts', shiftId);
  return Boolean(shift?.close) && !includesItem(shift, item);
}

/** Whether the shift closed without the money of `item` or of its rejected attempt. */
export function isLateForShift(
  item: ItemHeader,
  shiftId: string,
  documents: DocumentReader,
): boolean {
  const unmatchedCash = documents.getDocument('shifts', shiftId)?.totals.unmatchedCash;
  return isClosedWithoutItem(item, shiftId, documents) && !unmatchedCash?.[getOriginalId(item)];
}

export const buildShift = (item: ItemHeader, openingCashCents: Cents): Shift => ({
  memberId: item.authorId,
  phoneId: item.phoneId,
  openingCashCents,
  totals: EMPTY_SHIFT_TOTALS,
  close: null,
});

interface ShiftDelta extends Partial<Omit<ShiftTotals, 'unmatchedCash'>> {
  /** The sold or returned lines, for the shift's cost. */
  lines?: readonly CostedLine[];
  /** Replaces the item's entry in `unmatchedCash`. The default removes it. */
  unmatchedCashCents?: Cents;
  /** Describes an item that another member or phone can add to the shift. */
  activity?: Omit<ShiftActivity, 'memberId' | 'createdAtMs' | 'cashCents' | 'isLate'>;
}

function calculateCashDelta({ unmatchedCashCents = ZERO_CENTS, ...delta }: ShiftDelta): number {
  const totals = addShiftTotals(EMPTY_SHIFT_TOTALS, delta);
  return calculateExpectedCash({ openingCashCents: ZERO_CENTS, totals }) + unmatchedCashCents;
}

/** A retry adds nothing, because the cash of its first attempt was retained. */
function getLateCashChanges(
  item: ItemHeader,
  shiftId: string,
  delta: ShiftDelta,
  documents: DocumentReader,
): DocumentChange[] {
  const closedAtMs = documents.getDocument('shifts', shiftId)?.close?.closedAtMs ?? 0;
  const cashCents = calculateCashDelta(delta);
  if (item.originalId || item.createdAtMs >= closedAtMs || cashCents === 0) return [];
  return [addToSummaryField(getItemSummaryKey(item, documents), 'lateCashCents', cashCents)];
}

/** The item's row in `externalActivity`, which replaces that of its rejected attempt. */
function getExternalActivityChanges(
  item: ItemHeader,
  shiftId: string,
  { activity, ...delta }: ShiftDelta,
  documents: DocumentReader,
): DocumentChange[] {
  const shift = documents.getDocument('shifts', shiftId);
  const isExternal = shift && (shift.memberId !== item.authorId || shift.phoneId !== item.phoneId);
  if (!activity || !isExternal) return [];

  const row: ShiftActivity = {
    ...activity,
    memberId: item.authorId,
    createdAtMs: item.createdAtMs,
    cashCents: calculateCashDelta(delta),
    isLate: isLateForShift(item, shiftId, documents),
  };
  return [
    updateDocument('shifts', shiftId, ({ externalActivity }) => ({
      externalActivity: { ...externalActivity, [getOriginalId(item)]: row },
    })),
  ];
}

function getTotalsChanges(
  item: ItemHeader,
  shiftId: string,
  { lines = [], unmatchedCashCents = ZERO_CENTS, ...delta }: ShiftDelta,
): DocumentChange[] {
  const totalsChange = upsertDocument('shifts', shiftId, (current) => {
    const shift: Shift = current ?? { ...buildShift(item, ZERO_CENTS), isOpeningMissing: true };
    if (shift.close) return undefined;
    const unmatchedCash = { [getOriginalId(item)]: unmatchedCashCents };
    return { ...shift, totals: addShiftTotals(shift.totals, { ...delta, unmatchedCash }) };
  });
  if (lines.every((line) => line.costCents === 0)) return [totalsChange];
  return [
    totalsChange,
    upsertDocument('shiftCosts', shiftId, (cost) => ({
      costCents: sumCents([cost?.costCents ?? 0, sumKnownCosts(lines)]),
      uncostedSales: addUncostedSales(cost?.uncostedSales, lines),
    })),
  ];
}

/** Adds `delta` to an open shift, or starts one whose opening has not been applied. A closed shift keeps its figures. */
export function getShiftChanges(
  item: ItemHeader,
  shiftId: string,
  delta: ShiftDelta,
  documents: DocumentReader,
): DocumentChange[] {
  return [
    ...(isClosedWithoutItem(item, shiftId, documents)
      ? getLateCashChanges(item, shiftId, delta, documents)
      : getTotalsChanges(item, shiftId, delta)),
    ...getExternalActivityChanges(item, shiftId, delta, documents),
  ];
}

export function getShiftRejection(item: ItemHeader, shiftId: string, documents: DocumentReader) {
  const shift = documents.getDocument('shifts', shiftId);
  return shift && shift.memberId !== item.authorId ? 'shift_of_other_member' : undefined;
}

export function getShiftReviewReasons(shiftId: string, documents: DocumentReader): ReviewReason[] {
  const shift = documents.getDocument('shifts', shiftId);
  if (shift?.close) return ['shift_closed'];
  return !shift || shift.isOpeningMissing ? ['missing_shift'] : [];
}

/** For a refund or a payout, which the owner can take from any member's drawer. */
export function getPayingShiftRejection(
  item: ItemHeader,
  shiftId: string,
  documents: DocumentReader,
) {
  return couldAuthorHold(item, 'viewAllShifts', documents)
    ? undefined
    : getShiftRejection(item, shiftId, documents);
}
