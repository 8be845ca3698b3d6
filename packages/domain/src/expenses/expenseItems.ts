import { z } from 'zod';

import { getItemBusinessDate } from '../account/storeTime';
import { noteSchema } from '../core/fieldSchemas';
import { positiveAmountSchema } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { createDocument, deleteDocument } from '../documents/changes';
import { expenseCategorySchema } from '../shapes/expenses';

/** An expense paid from elsewhere. One paid from a drawer is a `cashMovement.create` of kind `expense`. */
export const expenseCreate = defineItemType({
  payloadSchema: z.object({
    businessDate: z.iso.date(),
    category: expenseCategorySchema,
    amountCents: positiveAmountSchema,
    note: noteSchema,
  }),
  access: { permission: 'viewProfit' },
  getRejection: ({ entityId }, documents) =>
    documents.getDocument('expenses', entityId) ? 'duplicate_id' : undefined,
  getChanges(item, documents) {
    // A phone finds a day's expenses among those created since that day.
    const itemDate = getItemBusinessDate(item, documents);
    const { businessDate } = item.payload;
    return [
      createDocument('expenses', item.entityId, {
        ...item.payload,
        businessDate: businessDate > itemDate ? itemDate : businessDate,
        memberId: item.authorId,
        shiftId: null,
      }),
    ];
  },
});

/** It returns no cash to a drawer: `cashMovementVoid.create` does that, and deletes the expense too. */
export const expenseDelete = defineItemType({
  payloadSchema: z.object({}),
  access: { permission: 'viewProfit' },
  getChanges: ({ entityId }) => [deleteDocument('expenses', entityId)],
});
