import { z } from 'zod';

import { hasOversizedOrderLine } from './orderLines';
import { PURCHASING_ACCESS } from './supplierItems';
import type { ErrorCode } from '../core/errorCodes';
import { defineItemType } from '../definitions/itemType';
import { createDocument, deleteDocument, updateDocument } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import type { ItemHeader } from '../shapes/item';
import { orderDetailsSchema } from '../shapes/purchasing';

function getEditRejection(item: ItemHeader, documents: DocumentReader): ErrorCode | undefined {
  const order = documents.getDocument('purchaseOrders', item.entityId);
  if (!order) return 'not_found';
  return order.receipt ? 'order_not_editable' : undefined;
}

export const purchaseOrderCreate = defineItemType({
  payloadSchema: orderDetailsSchema,
  access: PURCHASING_ACCESS,
  getRejection(item, documents) {
    if (documents.getDocument('purchaseOrders', item.entityId)) return 'duplicate_id';
    return hasOversizedOrderLine(item.payload.lines) ? 'order_line_too_large' : undefined;
  },
  getChanges: ({ entityId, payload }) => [
    createDocument('purchaseOrders', entityId, {
      ...payload,
      status: 'draft',
      sentAtMs: null,
      receipt: null,
    }),
  ],
});

/** An edited order is a draft again, because the supplier has its earlier text. */
export const purchaseOrderUpdate = defineItemType({
  payloadSchema: orderDetailsSchema.partial(),
  access: PURCHASING_ACCESS,
  getRejection: (item, documents) =>
    hasOversizedOrderLine(item.payload.lines ?? [])
      ? 'order_line_too_large'
      : getEditRejection(item, documents),
  getChanges: ({ entityId, payload }) => [
    updateDocument('purchaseOrders', entityId, ({ receipt }) =>
      receipt ? undefined : { ...payload, status: 'draft' as const },
    ),
  ],
});

export const purchaseOrderDelete = defineItemType({
  payloadSchema: z.object({}),
  access: PURCHASING_ACCESS,
  getRejection: getEditRejection,
  getChanges: ({ entityId }) => [deleteDocument('purchaseOrders', entityId)],
});

/** `entityId` is the order id. It has no effect on an order that is already received. */
export const orderDispatchCreate = defineItemType({
  payloadSchema: z.object({}),
  access: PURCHASING_ACCESS,
  getRejection: (item, documents) =>
    documents.getDocument('purchaseOrders', item.entityId) ? undefined : 'not_found',
  getChanges: ({ entityId, createdAtMs }) => [
    updateDocument('purchaseOrders', entityId, ({ receipt }) =>
      receipt ? undefined : { status: 'sent' as const, sentAtMs: createdAtMs },
    ),
  ],
});
