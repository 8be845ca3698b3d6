import { z } from 'zod';

import type { ErrorCode } from '../core/errorCodes';
import { defineItemType } from '../definitions/itemType';
import { updateDocument, upsertDocument, type DocumentChange } from '../documents/changes';
import { getItemType, getOriginalId, type Item } from '../shapes/item';
import type { RejectedItem } from '../shapes/rejectedItems';

/** These follow from the item itself or from something that cannot be undone, so no retry can succeed. */
const FINAL_REJECTIONS: ErrorCode[] = [
  'count_expired',
  'customer_required',
  'duplicate_id',
  'order_already_received',
  'order_already_received_payment_kept',
  'order_line_too_large',
  'order_not_editable',
  'payment_already_voided',
  'payments_mismatch',
  'receipt_already_reversed',
  'refund_mismatch',
  'return_over_quantity',
  'sale_already_voided',
  'shift_already_closed',
  'shift_of_other_member',
];

export const isFinalRejection = (rejection: ErrorCode) => FINAL_REJECTIONS.includes(rejection);

export const getRejectedItem = ({ itemJson }: RejectedItem) => JSON.parse(itemJson) as Item;

/** Replaces the record of the item's earlier attempt. */
export function recordRejection(item: Item, rejection: ErrorCode): DocumentChange {
  return upsertDocument('rejectedItems', getOriginalId(item), (current) =>
    current && current.memberId !== item.authorId
      ? undefined
      : {
          memberId: item.authorId,
          itemType: getItemType(item),
          itemJson: JSON.stringify(item),
          rejection,
          isSettled: false,
          settlement: null,
        },
  );
}

export function settleRejection(
  originalId: string,
  settlement: NonNullable<RejectedItem['settlement']>,
): DocumentChange {
  return updateDocument('rejectedItems', originalId, ({ isSettled }) =>
    isSettled ? undefined : { isSettled: true, settlement },
  );
}

/** Discards a rejected item. `entityId` is its original id. The effects that the server retained stay. */
export const rejectedItemDelete = defineItemType({
  payloadSchema: z.object({}),
  access: { permission: 'manageStore' },
  getChanges: ({ entityId, createdAtMs }) => [
    settleRejection(entityId, { type: 'discarded', settledAtMs: createdAtMs }),
  ],
});
