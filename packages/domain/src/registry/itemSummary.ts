import { parseItem, type ItemPayload, type ItemType } from './itemTypes';
import type { ProductChange } from '../catalog/productItems';
import { getDefaultPresentation } from '../catalog/productLists';
import type { DocumentReader } from '../documents/types';
import { sumAllMethods, sumPayments } from '../payment/paymentTotals';
import { priceCart } from '../pricing/priceCart';
import { getVoidRefunds } from '../sales/refunds';
import { getItemType, type Item, type ItemSummary } from '../shapes/item';

type Summarizer<Payload> = (item: Item<Payload>, documents: DocumentReader) => ItemSummary;

const getProductName = (productId: string, documents: DocumentReader) =>
  documents.getDocument('products', productId)?.name;

function summarizeNames(subjects: readonly { name: string }[]): ItemSummary {
  return { name: subjects[0]?.name, otherNameCount: Math.max(subjects.length - 1, 0) };
}

function summarizeProducts(productIds: readonly string[], documents: DocumentReader): ItemSummary {
  const [firstId, ...otherIds] = productIds;
  return { name: firstId && getProductName(firstId, documents), otherNameCount: otherIds.length };
}

/** The amount is the price that the change sets. */
function summarizeProductChange(change: ProductChange, documents: DocumentReader): ItemSummary {
  if (change.op === 'create')
    return {
      name: change.details.name,
      amountCents: getDefaultPresentation(change.details).priceCents,
    };
  return {
    name: change.details.name ?? getProductName(change.productId, documents),
    amountCents: Object.values(change.presentations).find((edit) => edit?.priceCents)?.priceCents,
  };
}

function summarizeSaleReference(saleId: string, documents: DocumentReader): ItemSummary {
  const sale = documents.getDocument('sales', saleId);
  return sale ? { saleId, receiptNumber: sale.receiptNumber } : {};
}

const summarizeSale: Summarizer<ItemPayload<'sale.create'>> = ({ entityId, payload }) => ({
  ...summarizeNames(payload.lines),
  receiptNumber: payload.receiptNumber,
  amountCents: priceCart(payload).totalCents,
  saleId: entityId,
  shiftId: payload.shiftId,
});

function summarizeLayawayReference(layawayId: string, documents: DocumentReader): ItemSummary {
  const layaway = documents.getDocument('layaways', layawayId);
  if (!layaway) return {};
  const { receiptNumber, customerId } = layaway;
  return { receiptNumber, name: documents.getDocument('customers', customerId)?.name };
}

const summarizeClose: Summarizer<ItemPayload<'shiftClose.create'>> = ({ entityId, payload }) => ({
  amountCents: payload.countedCashCents,
  shiftId: entityId,
});

/** A type without an entry is described by the name of the document that its `entityId` refers to. */
const SUMMARIZERS: { [Type in ItemType]?: Summarizer<ItemPayload<Type>> } = {
  'sale.create': summarizeSale,
  'exchange.create': summarizeSale,
  'saleReturn.create': ({ payload: { saleId, shiftId, lines, refunds } }, documents) => {
    const saleLines = documents.getDocument('sales', saleId)?.lines ?? [];
    return {
      ...summarizeSaleReference(saleId, documents),
      ...summarizeNames(lines.flatMap(({ lineIndex }) => saleLines[lineIndex] ?? [])),
      amountCents: sumAllMethods(refunds),
      shiftId: shiftId ?? undefined,
    };
  },
  'saleVoid.create': ({ entityId, payload }, documents) => {
    const sale = documents.getDocument('sales', entityId);
    return {
      ...summarizeSaleReference(entityId, documents),
      amountCents: payload.cashCents || (sale && sumAllMethods(getVoidRefunds(sale))),
      shiftId: payload.shiftId ?? undefined,
    };
  },
  'layaway.create': ({ payload: { receiptNumber, customerId, payments, shiftId } }, documents) => ({
    receiptNumber,
    name: documents.getDocument('customers', customerId)?.name,
    amountCents: sumPayments(payments),
    shiftId,
  }),
  'layaway.update': ({ entityId }, documents) => summarizeLayawayReference(entityId, documents),
  'layawayPayment.create': ({ entityId, payload }, documents) => ({
    ...summarizeLayawayReference(entityId, documents),
    amountCents: payload.payment.amountCents,
    shiftId: payload.shiftId,
  }),
  'layawayDelivery.create': ({ entityId, payload }, documents) => ({
    ...summarizeLayawayReference(entityId, documents),
    shiftId: payload.shiftId,
  }),
  'layawayCancellation.create': ({ entityId, payload }, documents) => ({
    ...summarizeLayawayReference(entityId, documents),
    amountCents: sumAllMethods(payload.refunds),
    shiftId: payload.shiftId ?? undefined,
  }),
  'customerPayment.create': ({ entityId, payload }, documents) => ({
    name: documents.getDocument('customers', entityId)?.name,
    amountCents: payload.amountCents,
    shiftId: payload.shiftId,
  }),
  'customerPaymentVoid.create': ({ entityId, payload }, documents) => {
    const payment = documents.getDocument('creditMovements', entityId);
    return {
      name: payment && documents.getDocument('customers', payment.customerId)?.name,
      amountCents: payment ? Math.abs(payment.deltaCents) : (payload.cashCents ?? undefined),
      shiftId: payload.shiftId ?? undefined,
    };
  },
  'storeCreditPayout.create': ({ entityId, payload }, documents) => ({
    name: documents.getDocument('customers', entityId)?.name,
    amountCents: payload.amountCents,
    shiftId: payload.shiftId ?? undefined,
  }),
  'creditLimit.update': ({ entityId, payload }, documents) => ({
    name: documents.getDocument('customers', entityId)?.name,
    amountCents: payload.creditLimitCents,
  }),
  'openingBalance.update': ({ entityId, payload }, documents) => ({
    name: documents.getDocument('customers', entityId)?.name,
    amountCents: payload.amountCents,
  }),
  'shift.create': ({ entityId, payload }) => ({
    amountCents: payload.openingCashCents,
    shiftId: entityId,
  }),
  'shiftClose.create': summarizeClose,
  'forcedClose.create': summarizeClose,
  'cashMovement.create': ({ payload: { reason, amountCents, shiftId } }) => ({
    name: reason,
    amountCents,
    shiftId,
  }),
  'cashMovementVoid.create': ({ entityId }, documents) => {
    const movement = documents.getDocument('cashMovements', entityId);
    return {
      name: movement?.reason,
      amountCents: movement?.amountCents,
      shiftId: movement?.shiftId,
    };
  },
  'expense.create': ({ payload }) => ({
    name: payload.note || undefined,
    amountCents: payload.amountCents,
  }),
  'expense.delete': ({ entityId }, documents) => {
    const expense = documents.getDocument('expenses', entityId);
    return { name: expense?.note || undefined, amountCents: expense?.amountCents };
  },
  'product.create': ({ entityId, payload }, documents) =>
    summarizeProductChange({ ...payload, op: 'create', productId: entityId }, documents),
  'product.update': ({ entityId, payload }, documents) =>
    summarizeProductChange({ ...payload, op: 'update', productId: entityId }, documents),
  'productBatch.create': ({ payload: { changes } }, documents) => {
    const [firstChange, ...otherChanges] = changes;
    const summary = firstChange ? summarizeProductChange(firstChange, documents) : {};
    return otherChanges.length > 0
      ? { name: summary.name, otherNameCount: otherChanges.length }
      : summary;
  },
  'barcodeBatch.create': ({ payload }, documents) =>
    summarizeProducts(
      payload.additions.map(({ productId }) => productId),
      documents,
    ),
  'publication.update': ({ payload }, documents) =>
    summarizeProducts(payload.productIds, documents),
  'zoneAssignment.update': ({ payload }, documents) =>
    summarizeProducts(payload.productIds, documents),
  'promotionBatch.create': (
    {
      payload: {
        additions,
        removedIds: [removedId],
      },
    },
    documents,
  ) => {
    const [first, ...otherAdditions] = additions;
    const terms =
      first?.terms ?? (removedId ? documents.getDocument('promotions', removedId) : undefined);
    if (terms?.target.type === 'category') return { name: terms.target.category };
    return terms?.target.type === 'product'
      ? {
          name: getProductName(terms.target.productId, documents),
          otherNameCount: otherAdditions.length,
        }
      : {};
  },
  'stockAdjustment.create': ({ payload: { productId, deltaMilli } }, documents) => {
    const product = documents.getDocument('products', productId);
    return product
      ? { name: product.name, stockDelta: { deltaMilli, baseUnit: product.baseUnit } }
      : {};
  },
  'waste.create': ({ payload }, documents) =>
    summarizeProducts(
      payload.lines.map((line) => line.productId),
      documents,
    ),
  'count.create': ({ payload }, documents) =>
    summarizeProducts(
      payload.lines.map((line) => line.productId),
      documents,
    ),
  'productCount.create': ({ payload }, documents) =>
    summarizeProducts(
      payload.lines.map((line) => line.productId),
      documents,
    ),
  'goodsReceipt.create': ({ payload: { lines, payment } }) => ({
    ...summarizeNames(lines),
    amountCents: payment?.amountCents,
    shiftId: payment?.shiftId,
  }),
  'receiptReversal.create': ({ entityId, payload: { refund } }, documents) => ({
    ...summarizeNames(documents.getDocument('purchaseOrders', entityId)?.receipt?.lines ?? []),
    amountCents: refund?.amountCents,
    shiftId: refund?.shiftId,
  }),
  'supplierPayment.create': ({ payload: { reason, amountCents, shiftId } }) => ({
    name: reason,
    amountCents,
    shiftId: shiftId ?? undefined,
  }),
  'purchaseOrder.create': ({ payload }) => summarizeNames(payload.lines),
  'purchaseOrder.update': ({ payload }) => summarizeNames(payload.lines ?? []),
  'customer.create': ({ payload }) => ({ name: payload.name }),
  'supplier.create': ({ payload }) => ({ name: payload.name }),
  'priceList.create': ({ payload }) => ({ name: payload.name }),
  'invoice.create': ({ payload }) => ({ name: payload.details.receiver.legalName }),
  'invoice.update': ({ payload }) => ({ name: payload.receiver.legalName }),
};

const NAMED_COLLECTIONS = ['customers', 'suppliers', 'priceLists'] as const;

const summarizeEntity: Summarizer<unknown> = ({ entityId }, documents) => ({
  name: NAMED_COLLECTIONS.map((collection) => documents.getDocument(collection, entityId)).find(
    Boolean,
  )?.name,
});

/** Takes an item in any format. The summary of a malformed one is empty. */
export function summarizeItem(storedItem: Item, documents: DocumentReader): ItemSummary {
  const item = parseItem(storedItem);
  if (!item) return {};
  const summarize = SUMMARIZERS[getItemType(item) as ItemType] ?? summarizeEntity;
  return summarize(item as Item<never>, documents);
}
