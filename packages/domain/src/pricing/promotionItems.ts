import { z } from 'zod';

import { idSchema } from '../core/fieldSchemas';
import { defineItemType } from '../definitions/itemType';
import { updateDocument, upsertDocument } from '../documents/changes';
import { promotionTermsSchema } from '../shapes/promotion';

/** Of additions, and of removals. Each writes one document, and a transaction about 450. */
export const MAX_BATCH_PROMOTION_COUNT = 200;

/**
 * Adds and removes promotions. An edit removes one and adds another under a new id. Adding an id that exists
 * restores that promotion with the terms that it has.
 */
const promotionBatchCreate = defineItemType({
  payloadSchema: z.object({
    additions: z
      .array(z.object({ id: idSchema, terms: promotionTermsSchema }))
      .max(MAX_BATCH_PROMOTION_COUNT),
    removedIds: z.array(idSchema).max(MAX_BATCH_PROMOTION_COUNT),
  }),
  access: { permission: 'manageStore' },
  getChanges: ({ createdAtMs, payload: { additions, removedIds } }) => [
    ...removedIds.map((id) =>
      updateDocument('promotions', id, () => ({ removedAtMs: createdAtMs })),
    ),
    ...additions.map(({ id, terms }) =>
      upsertDocument('promotions', id, (current) => ({ ...(current ?? terms), removedAtMs: null })),
    ),
  ],
});

export const pricingItemTypes = { 'promotionBatch.create': promotionBatchCreate };
