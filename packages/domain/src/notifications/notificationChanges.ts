import type { ErrorCode } from '../core/errorCodes';
import { createDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader, DocumentWrite, StoreDocument } from '../documents/types';
import { PROFILE_ID } from '../shapes/account';
import type { ItemHeader } from '../shapes/item';
import type { NotificationEvent } from '../shapes/notifications';

function getLowStockEvents(
  stock: StoreDocument<'stock'>,
  documents: DocumentReader,
): NotificationEvent[] {
  const previousMilli = documents.getDocument('stock', stock.id)?.quantityMilli ?? 0;
  const product = documents.getDocument('products', stock.id);
  if (!product || product.lowStockMilli === null) return [];
  if (previousMilli <= product.lowStockMilli || stock.quantityMilli > product.lowStockMilli)
    return [];
  return [
    {
      type: 'lowStock',
      productId: product.id,
      productName: product.name,
      baseUnit: product.baseUnit,
      quantityMilli: stock.quantityMilli,
    },
  ];
}

function getOrderEvents(
  order: StoreDocument<'purchaseOrders'>,
  documents: DocumentReader,
): NotificationEvent[] {
  if (
    order.status !== 'received' ||
    documents.getDocument('purchaseOrders', order.id)?.status === 'received'
  )
    return [];
  const supplier = order.supplierId
    ? documents.getDocument('suppliers', order.supplierId)
    : undefined;
  return [
    { type: 'orderReceived', purchaseOrderId: order.id, supplierName: supplier?.name ?? null },
  ];
}

function getWriteEvents(write: DocumentWrite, documents: DocumentReader): NotificationEvent[] {
  if (write.collection === 'stock') return getLowStockEvents(write.document, documents);
  if (write.collection === 'purchaseOrders') return getOrderEvents(write.document, documents);
  return [];
}

/**
 * A rejection notifies the item's author; low stock and received orders notify the owner.
 * `documents` holds the values from before `writes`.
 */
export function getNotificationChanges(
  item: ItemHeader,
  { rejection, writes }: { rejection: ErrorCode | null; writes: DocumentWrite[] },
  documents: DocumentReader,
): DocumentChange[] {
  if (rejection) {
    const event = {
      type: 'itemRejected',
      itemType: `${item.entity}.${item.op}`,
      rejection,
    } as const;
    return [createDocument('notifications', item.id, { memberId: item.authorId, event })];
  }
  const ownerId = documents.getDocument('profile', PROFILE_ID)?.ownerId;
  if (!ownerId) return [];
  return writes
    .flatMap((write) => getWriteEvents(write, documents))
    .map((event, index) =>
      createDocument('notifications', `${item.id}_${index}`, { memberId: ownerId, event }),
    );
}
