import { z } from 'zod';

import { calculateLayawayBalance, getClosedLayawayRejection } from './layawayBalance';
import { buildLayawayClose, isClosableBy } from './layawayChanges';
import { idSchema } from '../core/fieldSchemas';
import { defineItemType } from '../definitions/itemType';
import { updateDocument } from '../documents/changes';
import { getCollectedAmount } from '../payment/paymentTotals';
import { buildSale, getSaleChanges } from '../sales/saleCreate';
import type { LayawayInstalment } from '../shapes/layaways';
import type { SalePayment } from '../shapes/payments';
import { getShiftRejection, getShiftReviewReasons } from '../shifts/shiftTotals';

/** Its change was handed over with the instalment, so the sale has none. */
function toSalePayment(instalment: LayawayInstalment): SalePayment {
  const { itemId, memberId, shiftId, paidAtMs, isLate, excessCents, isChangeGiven, ...payment } =
    instalment;
  return { ...payment, tenderedCents: getCollectedAmount(payment) };
}

/** Makes the sale of a paid layaway. It moves no money and no stock, so a second phone's is only rejected. */
export const layawayDeliveryCreate = defineItemType({
  payloadSchema: z.object({ shiftId: idSchema }),
  access: { permission: 'sell' },
  // The goods have left the shop.
  recordsMoney: () => true,

  getRejection(item, documents) {
    const layaway = documents.getDocument('layaways', item.entityId);
    if (layaway && calculateLayawayBalance(layaway) > 0) return 'layaway_unpaid';
    return (
      getClosedLayawayRejection(layaway) ??
      (documents.getDocument('sales', item.entityId) && 'duplicate_id') ??
      getShiftRejection(item, item.payload.shiftId, documents)
    );
  },

  getReviewReasons: ({ payload }, documents) => getShiftReviewReasons(payload.shiftId, documents),

  getChanges(item, documents) {
    const layaway = documents.getDocument('layaways', item.entityId);
    if (!layaway || !isClosableBy(item, layaway) || calculateLayawayBalance(layaway) > 0) return [];
    const { receiptNumber, customerId, lines, subtotalCents, totalCents, invoiceId } = layaway;
    const { shiftId } = item.payload;
    const payments = layaway.instalments
      .filter((instalment) => instalment.amountCents > 0)
      .map(toSalePayment);
    const sale = buildSale(
      item,
      { receiptNumber, shiftId, customerId, lines, payments, subtotalCents, totalCents },
      documents,
    );
    return [
      updateDocument('layaways', layaway.id, () => ({
        status: 'delivered' as const,
        close: buildLayawayClose(item, documents),
      })),
      ...getSaleChanges(item, { ...sale, invoiceId, isLayaway: true }, documents),
    ];
  },
});
