import type { z } from 'zod';

import { getAccountRefusal, getAccountReviewReasons } from './saleAccount';
import { getSaleRejection, saleCreate, saleInputSchema, type SaleInput } from './saleCreate';
import {
  getReturnRejection,
  returnInputSchema,
  saleReturnCreate,
  type ReturnInput,
} from './saleReturn';
import { getSaleReviewReasons } from './saleReview';
import { idSchema } from '../core/fieldSchemas';
import { defineItemType } from '../definitions/itemType';
import { updateDocument } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import type { Item } from '../shapes/item';

const exchangeInputSchema = saleInputSchema.extend({
  saleReturn: returnInputSchema.omit({ exchangeSaleId: true }).extend({ id: idSchema }),
});
export type ExchangeInput = z.infer<typeof exchangeInputSchema>;
type ExchangeItem = Item<ExchangeInput>;

function getSaleItem(item: ExchangeItem): Item<SaleInput> {
  const { saleReturn, ...payload } = item.payload;
  return { ...item, payload };
}

/** It has an id of its own, because stock movements, credit movements and retained cash are keyed by item id. */
function getReturnItem(item: ExchangeItem): Item<ReturnInput> {
  const { id, ...saleReturn } = item.payload.saleReturn;
  return {
    ...item,
    id,
    entityId: id,
    originalId: item.originalId && id,
    payload: { ...saleReturn, exchangeSaleId: item.entityId },
  };
}

function getAccountSale({ payload }: ExchangeItem, documents: DocumentReader) {
  const { saleId, refunds } = payload.saleReturn;
  const isSameCustomer = documents.getDocument('sales', saleId)?.customerId === payload.customerId;
  return { ...payload, cancelledDebtCents: isSameCustomer ? refunds.credit : 0 };
}

/** A return and the sale that replaces its goods, applied together or not at all. `entityId` is the new sale's id. */
export const exchangeCreate = defineItemType({
  payloadSchema: exchangeInputSchema,
  access: { permission: 'processReturns' },
  recordsMoney: () => true,
  takesReceiptNumber: true,

  getPhoneRejection: (item, documents) =>
    getAccountRefusal(getAccountSale(item, documents), documents),

  getRejection(item, documents) {
    const { id, refunds } = item.payload.saleReturn;
    if (id === item.entityId) return 'duplicate_id';
    return (
      getSaleRejection(getSaleItem(item), documents, refunds.exchange) ??
      getReturnRejection(getReturnItem(item), documents, refunds.exchange)
    );
  },

  getRetainedEffects(item, documents) {
    const effects = [
      saleReturnCreate.getRetainedEffects?.(getReturnItem(item), documents),
      saleCreate.getRetainedEffects?.(getSaleItem(item), documents),
    ].filter((part) => part !== undefined);
    return {
      changes: effects.flatMap((part) => part.changes),
      reviewReasons: effects.flatMap((part) => part.reviewReasons),
    };
  },

  getReviewReasons(item, documents) {
    const maySell = documents.getDocument('members', item.authorId)?.permissions.includes('sell');
    return [
      ...(maySell ? [] : ['permission_denied' as const]),
      ...(saleReturnCreate.getReviewReasons?.(getReturnItem(item), documents) ?? []),
      ...getSaleReviewReasons(getSaleItem(item), documents),
      ...getAccountReviewReasons(getAccountSale(item, documents), documents),
    ];
  },

  getChanges(item, documents) {
    const returnItem = getReturnItem(item);
    // A phone can have dropped the returned sale from its cache, but the refund has still left the drawer.
    const returnChanges = documents.getDocument('sales', returnItem.payload.saleId)
      ? saleReturnCreate.getChanges(returnItem, documents)
      : (saleReturnCreate.getRetainedEffects?.(returnItem, documents)?.changes ?? []);
    return [
      ...returnChanges,
      ...saleCreate.getChanges(getSaleItem(item), documents),
      updateDocument('sales', item.entityId, () => ({ exchangeReturnId: returnItem.entityId })),
    ];
  },
});
