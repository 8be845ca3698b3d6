import { z } from 'zod';

import { getClosedLayawayRejection, sumLayawayPayments } from './layawayBalance';
import { buildLayawayClose, getAccountChanges, isClosableBy } from './layawayChanges';
import { buildLayawayReturn } from './layawayReturn';
import { AppError } from '../core/errors';
import { idSchema } from '../core/fieldSchemas';
import { amountSchema, positiveAmountSchema, toCents, type Cents } from '../core/units';
import { getBalance, sumAccountMethods } from '../customers/creditChanges';
import { couldAuthorHold } from '../definitions/authorRole';
import { defineItemType } from '../definitions/itemType';
import { updateDocument } from '../documents/changes';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { getStockChanges } from '../inventory/stockChanges';
import { listCentsByMethod, sumAllMethods, sumPaymentsByMethod } from '../payment/paymentTotals';
import { getInvoiceMarks } from '../sales/invoiceMark';
import { listStockLines } from '../sales/saleLines';
import { addKeptLayawayMoney } from '../sales/salesSummary';
import type { Item } from '../shapes/item';
import type { Layaway, LayawayCancellation } from '../shapes/layaways';
import { paymentMethodSchema, type CentsByMethod } from '../shapes/payments';
import { getRetainedCash } from '../shifts/retainedCash';
import { describeLayawayRefund } from '../shifts/shiftActivity';
import { getShiftChanges, getShiftReviewReasons, isLateForShift } from '../shifts/shiftTotals';

export const LAYAWAY_REFUND_METHODS = ['cash', 'transfer', 'store_credit'] as const;
export type LayawayRefundMethod = (typeof LAYAWAY_REFUND_METHODS)[number];

const cancellationInputSchema = z.object({
  /** Any member's open shift. A refund in cash requires one. */
  shiftId: idSchema.nullable(),
  refunds: z.partialRecord(
    paymentMethodSchema.extract([...LAYAWAY_REFUND_METHODS, 'credit']),
    positiveAmountSchema,
  ),
  keptCents: amountSchema,
});
export type LayawayCancellationInput = z.infer<typeof cancellationInputSchema>;
type CancellationItem = Item<LayawayCancellationInput>;

/**
 * Refunds what was paid, less `keptCents`. It first cancels the instalments on credit that the customer still owes.
 * `method` takes the rest, except that vouchers become store credit, never money.
 */
export function allocateLayawayRefund(
  layaway: Layaway,
  { keptCents, method }: { keptCents: Cents; method: LayawayRefundMethod },
  documents: DocumentReader,
): CentsByMethod {
  const { credit = 0, voucher = 0 } = sumPaymentsByMethod(layaway.instalments);
  const paidCents = sumLayawayPayments(layaway);
  const refundCents = paidCents - keptCents;
  const debtCents = Math.max(getBalance(layaway.customerId, documents), 0);
  const creditCents = Math.min(credit, debtCents, refundCents);
  const moneyCents =
    method === 'store_credit' ? 0 : Math.min(refundCents, paidCents - voucher) - creditCents;
  const refunds = {
    [method]: toCents(moneyCents),
    credit: toCents(creditCents),
    store_credit: toCents(refundCents - creditCents - moneyCents),
  };
  return Object.fromEntries(
    listCentsByMethod(refunds).map((refund) => [refund.method, refund.amountCents]),
  );
}

/** Positive when the phone had missed an instalment, and negative when it counted one that the server lacks. */
const calculateExcess = (layaway: Layaway, { refunds, keptCents }: LayawayCancellationInput) =>
  toCents(sumLayawayPayments(layaway) - sumAllMethods(refunds) - keptCents);

function buildCancellation(
  item: CancellationItem,
  layaway: Layaway,
  documents: DocumentReader,
): LayawayCancellation {
  const { shiftId } = item.payload;
  return {
    ...item.payload,
    excessCents: toCents(Math.max(calculateExcess(layaway, item.payload), 0)),
    isLate: shiftId !== null && isLateForShift(item, shiftId, documents),
  };
}

function getRefundShiftChanges(
  item: CancellationItem,
  layaway: StoreDocument<'layaways'>,
  documents: DocumentReader,
) {
  const { shiftId, refunds } = item.payload;
  if (!shiftId || sumAllMethods(refunds) === 0) return [];
  const activity = describeLayawayRefund(layaway, refunds);
  return getShiftChanges(item, shiftId, { layawayRefunds: refunds, activity }, documents);
}

/** Returns the goods to stock. Build `refunds` with `allocateLayawayRefund`. */
export const layawayCancellationCreate = defineItemType({
  payloadSchema: cancellationInputSchema,
  access: { permission: 'voidSales' },
  recordsMoney: () => true,

  getPhoneRejection({ entityId, payload }, documents) {
    const layaway = documents.getDocument('layaways', entityId);
    const omitsInstalment = layaway?.status === 'open' && calculateExcess(layaway, payload) > 0;
    return omitsInstalment ? new AppError('refund_changed') : undefined;
  },

  getRejection({ entityId, payload }, documents) {
    const layaway = documents.getDocument('layaways', entityId);
    if (layaway?.status !== 'open') return getClosedLayawayRejection(layaway);
    if (payload.refunds.cash && !payload.shiftId) return 'shift_required';
    return calculateExcess(layaway, payload) < 0 ? 'refund_mismatch' : undefined;
  },

  getRetainedEffects(item, documents) {
    const { shiftId, refunds } = item.payload;
    if (!couldAuthorHold(item, 'voidSales', documents)) return undefined;
    return getRetainedCash(item, { shiftId, cashCents: -(refunds.cash ?? 0) }, documents);
  },

  getReviewReasons({ entityId, payload }, documents) {
    const layaway = documents.getDocument('layaways', entityId);
    const reasons = payload.shiftId ? getShiftReviewReasons(payload.shiftId, documents) : [];
    if (layaway && calculateExcess(layaway, payload) > 0) reasons.push('layaway_overpaid');
    return reasons;
  },

  getChanges(item, documents) {
    const layaway = documents.getDocument('layaways', item.entityId);
    if (!layaway || !isClosableBy(item, layaway)) return [];
    const cancellation = buildCancellation(item, layaway, documents);
    const { shiftId, refunds, keptCents, excessCents } = cancellation;
    const lines = listStockLines(layaway.lines, 1);
    return [
      updateDocument('layaways', layaway.id, ({ shiftIds }) => ({
        status: 'cancelled' as const,
        close: buildLayawayClose(item, documents),
        cancellation,
        shiftIds: shiftId ? [...new Set([...shiftIds, shiftId])] : shiftIds,
      })),
      ...getStockChanges(
        item,
        {
          reason: 'layawayCancellation',
          lines,
          note: layaway.receiptNumber,
        },
        documents,
      ),
      ...getInvoiceMarks(
        layaway,
        layaway.id,
        buildLayawayReturn(layaway, cancellation).lines,
        documents,
      ),
      ...getRefundShiftChanges(item, layaway, documents),
      ...getAccountChanges(item, layaway, 0 - sumAccountMethods(refunds) - excessCents),
      ...(keptCents > 0 ? [addKeptLayawayMoney(item, keptCents, documents)] : []),
    ];
  },
});
