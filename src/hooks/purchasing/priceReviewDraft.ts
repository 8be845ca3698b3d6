import { priceSchema } from '@marchante/domain';
import { z } from 'zod';

import type { FormDraftType } from '../useFormDraft';

export const getPriceRowKey = (productId: string, presentationId: string) =>
  `${productId}/${presentationId}`;

const priceChoicesSchema = z.object({
  stepCents: z.int().positive(),
  /** By row key. */
  typedPrices: z.record(z.string(), priceSchema),
  /** By row key. */
  excludedKeys: z.record(z.string(), z.boolean()),
});
/** What the member has changed in a price review. */
export type PriceChoices = z.infer<typeof priceChoicesSchema>;

export const PRICE_REVIEW_DRAFT_TYPE: FormDraftType<PriceChoices> = {
  schema: priceChoicesSchema,
  isRecorded: ({ typedPrices }, documents) =>
    Object.entries(typedPrices).every(([key, priceCents]) => {
      const [productId = '', presentationId = ''] = key.split('/');
      const product = documents.getDocument('products', productId);
      return product?.presentations[presentationId]?.priceCents === priceCents;
    }),
};
