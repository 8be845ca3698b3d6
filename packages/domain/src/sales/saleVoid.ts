import { buildReturnLines, getReturnableQuantity, getVoidRefunds } from './refunds';
import { getReversalChanges } from './saleReversal';
import { toCents, ZERO_CENTS } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { updateDocument } from '../documents/changes';
import { addCentsByMethod } from '../payment/paymentTotals';
import type { Sale } from '../shapes/sales';
import {
  getRetainedVoidCash,
  getVoidReviewReasons,
  getVoidShiftRejection,
  voidInputSchema,
  type VoidInput,
} from '../shifts/voidShift';

/** The cash that a void of `sale` owes. */
export const getVoidCash = (sale: Sale | undefined) =>
  (sale && getVoidRefunds(sale).cash) ?? ZERO_CENTS;

/** An item from format 1 does not say, so it is taken to have paid what the void owes. */
const getPaidCash = ({ cashCents }: VoidInput, sale: Sale | undefined) =>
  cashCents ?? getVoidCash(sale);

/** Reverses whatever has not been returned. `entityId` is the sale id. */
export const saleVoidCreate = defineItemType({
  payloadSchema: voidInputSchema,
  access: { permission: 'voidSales' },
  recordsMoney: () => true,

  getRejection(item, documents) {
    const sale = documents.getDocument('sales', item.entityId);
    if (!sale) return 'not_found';
    if (sale.status === 'voided') return 'sale_already_voided';
    const refundsCash = getVoidCash(sale) > 0 || getPaidCash(item.payload, sale) > 0;
    return getVoidShiftRejection(item, { target: sale, refundsCash }, documents);
  },

  getRetainedEffects(item, documents) {
    const sale = documents.getDocument('sales', item.entityId);
    const cashCents = getPaidCash(item.payload, sale);
    return getRetainedVoidCash(item, { target: sale, cashCents }, documents);
  },

  getReviewReasons(item, documents) {
    const sale = documents.getDocument('sales', item.entityId);
    const reasons = getVoidReviewReasons(item, documents);
    if (getPaidCash(item.payload, sale) !== getVoidCash(sale)) reasons.push('void_cash_mismatch');
    return reasons;
  },

  getChanges(item, documents) {
    const sale = documents.getDocument('sales', item.entityId);
    if (!sale) return [];
    const { shiftId } = item.payload;
    const refunds = getVoidRefunds(sale);
    const lines = buildReturnLines(sale, sale.lines.map(getReturnableQuantity));
    // Not 0 when the phone had missed another phone's return.
    const unmatchedCashCents = toCents(getVoidCash(sale) - getPaidCash(item.payload, sale));
    return [
      updateDocument('sales', sale.id, (current) =>
        current.status === 'voided'
          ? undefined
          : {
              status: 'voided' as const,
              voidRefunds: refunds,
              refunds: addCentsByMethod(current.refunds, refunds),
            },
      ),
      ...getReversalChanges(
        item,
        sale,
        { type: 'void', shiftId, lines, refunds, unmatchedCashCents },
        documents,
      ),
    ];
  },
});
