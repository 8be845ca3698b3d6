import type {
  CollectionName,
  DocumentKey,
  DocumentReader,
  StoreDocument,
} from '../documents/types';
import { sumAllMethods } from '../payment/paymentTotals';
import type { ItemSummary } from '../shapes/item';

type Flag = StoreDocument<'reviewFlags'>;

export interface FlagSummary extends ItemSummary {
  customerId?: string;
  purchaseOrderId?: string;
}

interface FlagSource {
  collection: CollectionName;
  getId(flag: Flag): string;
  summarize(id: string, documents: DocumentReader): FlagSummary;
}

function defineSource<Name extends CollectionName>(
  collection: Name,
  summarize: (document: StoreDocument<Name>, documents: DocumentReader) => FlagSummary,
): FlagSource {
  return {
    collection,
    getId: (flag) => flag.entityId,
    summarize(id, documents) {
      const document = documents.getDocument(collection, id);
      return document ? summarize(document, documents) : {};
    },
  };
}

const saleSource = defineSource('sales', (sale) => ({
  saleId: sale.id,
  receiptNumber: sale.receiptNumber,
  amountCents: sale.totalCents,
  customerId: sale.customerId ?? undefined,
}));

const reversalSource = defineSource('saleReturns', (reversal, documents) => ({
  saleId: reversal.saleId,
  receiptNumber: reversal.receiptNumber,
  amountCents: sumAllMethods(reversal.refunds),
  customerId: documents.getDocument('sales', reversal.saleId)?.customerId ?? reversal.customerId,
}));

const paymentSource = defineSource('creditMovements', ({ deltaCents, customerId, shiftId }) => ({
  amountCents: Math.abs(deltaCents),
  customerId,
  shiftId,
}));

const layawaySource = defineSource('layaways', ({ customerId }) => ({ customerId }));

/** By item type, the document that the item wrote. */
const FLAG_SOURCES: Partial<Record<string, FlagSource>> = {
  'sale.create': saleSource,
  'exchange.create': saleSource,
  'saleReturn.create': reversalSource,
  'saleVoid.create': reversalSource,
  // A payment's `entityId` is its customer. Its movement has the item's id, as the flag does.
  'customerPayment.create': { ...paymentSource, getId: (flag) => flag.id },
  'customerPaymentVoid.create': paymentSource,
  'layaway.create': layawaySource,
  'layawayPayment.create': layawaySource,
  'layawayDelivery.create': layawaySource,
  'layawayCancellation.create': layawaySource,
  'cashMovement.create': defineSource('cashMovements', ({ reason, amountCents, shiftId }) => ({
    name: reason,
    amountCents,
    shiftId,
  })),
  'shift.create': defineSource('shifts', ({ id, openingCashCents }) => ({
    amountCents: openingCashCents,
    shiftId: id,
  })),
  'shiftClose.create': defineSource('shifts', ({ close }) => ({
    amountCents: close?.countedCashCents,
  })),
  'goodsReceipt.create': defineSource('purchaseOrders', ({ id, receipt }) => ({
    amountCents: receipt?.isOnCredit ? undefined : receipt?.payments[0]?.amountCents,
    purchaseOrderId: id,
  })),
};

/** The document that `summarizeFlag` reads, which a phone can have dropped. */
export function getFlagSourceKey(flag: Flag): DocumentKey | undefined {
  const source = FLAG_SOURCES[flag.itemType];
  return source && { collection: source.collection, id: source.getId(flag) };
}

/** Completes the stored summary, which names no customer and in format 1 holds at most an id. */
export function summarizeFlag(flag: Flag, documents: DocumentReader): FlagSummary {
  const source = FLAG_SOURCES[flag.itemType];
  return {
    customerId: documents.getDocument('customers', flag.entityId)?.id,
    ...source?.summarize(source.getId(flag), documents),
    ...flag.summary,
  };
}
