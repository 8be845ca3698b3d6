import {
  MAX_UPLOAD_BYTE_COUNT,
  MAX_UPLOAD_ITEM_COUNT,
  type Item,
  type OutboxItem,
  type Upload,
} from '@marchante/domain';

export interface UploadBatch {
  itemIds: string[];
  upload: Upload;
}

/** A full upload can be too large to ever finish in time on a weak signal. */
const MAX_ITEM_COUNT_AFTER_TIMEOUT = 10;

const textEncoder = new TextEncoder();

function serializeItem(outboxItem: Item & Partial<OutboxItem>): string {
  const {
    attempts: _attempts,
    lastError: _lastError,
    isRejected: _isRejected,
    ...item
  } = outboxItem;
  return JSON.stringify(item);
}

/** Includes the comma or bracket that follows the item in the array. */
const getByteCount = (itemJson: string) => textEncoder.encode(itemJson).length + 1;

export function fitsInUpload(item: Item): boolean {
  return 1 + getByteCount(serializeItem(item)) <= MAX_UPLOAD_BYTE_COUNT;
}

/** Takes the oldest queued item and the consecutive items of the same author, up to the limits of an upload. */
export function buildUploadBatch(
  items: Iterable<OutboxItem>,
  skippedAuthorIds: ReadonlySet<string>,
): UploadBatch | undefined {
  const itemIds: string[] = [];
  const itemJsons: string[] = [];
  let authorId: string | undefined;
  let byteCount = 1;

  for (const item of items) {
    if (item.isRejected || skippedAuthorIds.has(item.authorId)) continue;
    authorId ??= item.authorId;
    const itemJson = serializeItem(item);
    byteCount += getByteCount(itemJson);
    const maxItemCount =
      item.lastError === 'timeout' ? MAX_ITEM_COUNT_AFTER_TIMEOUT : MAX_UPLOAD_ITEM_COUNT;
    const isFull =
      itemIds.length >= maxItemCount || (itemIds.length > 0 && byteCount > MAX_UPLOAD_BYTE_COUNT);
    if (isFull || item.authorId !== authorId) break;
    itemIds.push(item.id);
    itemJsons.push(itemJson);
  }
  return authorId
    ? { itemIds, upload: { authorId, itemsJson: `[${itemJsons.join(',')}]` } }
    : undefined;
}
