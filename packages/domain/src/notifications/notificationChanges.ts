import type { ErrorCode } from '../core/errorCodes';
import { createDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader, DocumentWrite, StoreDocument } from '../documents/types';
import { PROFILE_ID } from '../shapes/account';
import { getItemType, getOriginalId, type ItemHeader } from '../shapes/item';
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

/** The author is notified of every attempt, and the owner of the first. */
function getRejectionNotifications(
  item: ItemHeader,
  { rejection, ownerId }: { rejection: ErrorCode; ownerId: string },
  documents: DocumentReader,
): DocumentChange[] {
  const itemType = getItemType(item);
  const memberName = documents.getDocument('members', item.authorId)?.displayName;
  const authorNotification = createDocument('notifications', item.id, {
    memberId: item.authorId,
    event: { type: 'itemRejected', itemType, rejection },
  });
  if (!memberName || item.authorId === ownerId) return [authorNotification];
  return [
    authorNotification,
    createDocument('notifications', `${getOriginalId(item)}_owner`, {
      memberId: ownerId,
      event: { type: 'memberItemRejected', itemType, memberName },
    }),
  ];
}

/**
 * A rejection notifies the item's author and the owner; low stock and received orders notify the owner.
 * `documents` holds the values from before `writes`.
 */
export function getNotificationChanges(
  item: ItemHeader,
  { rejection, writes }: { rejection: ErrorCode | null; writes: DocumentWrite[] },
  documents: DocumentReader,
): DocumentChange[] {
  const ownerId = documents.getDocument('profile', PROFILE_ID)?.ownerId;
  if (!ownerId) return [];
  if (rejection) return getRejectionNotifications(item, { rejection, ownerId }, documents);
  // The owner makes the reversal, and usually enters the goods again at once.
  if (getItemType(item) === 'receiptReversal.create') return [];
  return writes
    .flatMap((write) => getWriteEvents(write, documents))
    .map((event, index) =>
      createDocument('notifications', `${item.id}_${index}`, { memberId: ownerId, event }),
    );
}
