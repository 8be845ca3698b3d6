import { z } from 'zod';

import { idSchema } from '../core/fieldSchemas';
import { defineItemType } from '../definitions/itemType';
import { updateDocument } from '../documents/changes';
import { getMissingProductReasons } from '../inventory/missingProducts';

export const MAX_PUBLICATION_PRODUCT_COUNT = 400;

/** Shows or hides products on the storefront. `entityId` is the store id. */
export const publicationUpdate = defineItemType({
  payloadSchema: z.object({
    productIds: z.array(idSchema).min(1).max(MAX_PUBLICATION_PRODUCT_COUNT),
    isPublished: z.boolean(),
  }),
  access: { permission: 'editCatalog' },
  getReviewReasons: ({ payload }, documents) =>
    getMissingProductReasons(payload.productIds, documents),
  getChanges: ({ payload: { productIds, isPublished } }) =>
    productIds.map((productId) => updateDocument('products', productId, () => ({ isPublished }))),
});
