import { z } from 'zod';

import { idSchema } from '../../core/fieldSchemas';
import { defineItemType } from '../../definitions/itemType';
import { updateDocument } from '../../documents/changes';
import { getMissingProductReasons } from '../../inventory/missingProducts';
import { barcodeSchema, MAX_BARCODE_COUNT } from '../../shapes/product';

export const LABEL_ACCESS = { permission: 'editCatalog', feature: 'labels' } as const;

/** Each writes one document, and a transaction about 450. */
export const MAX_BATCH_BARCODE_COUNT = 400;

/**
 * Adds a barcode to each product. Unlike an edit, it keeps the product's other codes, so the labels of two
 * phones that coded one product offline both scan.
 */
export const barcodeBatchCreate = defineItemType({
  payloadSchema: z.object({
    additions: z
      .array(z.object({ productId: idSchema, barcode: barcodeSchema }))
      .min(1)
      .max(MAX_BATCH_BARCODE_COUNT)
      .refine(
        (additions) =>
          new Set(additions.map(({ productId }) => productId)).size === additions.length,
      ),
  }),
  access: LABEL_ACCESS,
  getReviewReasons: ({ payload }, documents) =>
    getMissingProductReasons(
      payload.additions.map(({ productId }) => productId),
      documents,
    ),
  getChanges: ({ payload }) =>
    payload.additions.map(({ productId, barcode }) =>
      updateDocument('products', productId, ({ barcodes }) =>
        barcodes.includes(barcode) || barcodes.length >= MAX_BARCODE_COUNT
          ? undefined
          : { barcodes: [...barcodes, barcode] },
      ),
    ),
});
