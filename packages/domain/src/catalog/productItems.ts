import { z } from 'zod';

import { presentationSchema, productDetailsSchema, type ProductDetails } from './product';
import { idSchema } from '../core/fieldSchemas';
import { priceSchema, signedQuantitySchema } from '../core/units';
import { createDocument, updateDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { getStockChanges } from '../inventory/stockChanges';
import type { Item } from '../outbox/item';
import { defineItemType } from '../outbox/itemType';

export const newCostSchema = z.object({ versionId: idSchema, costCents: priceSchema });
export type NewCost = z.infer<typeof newCostSchema>;

/** Creates a cost version and makes it the product's current one. */
export function getCostChanges(
  productId: string,
  { versionId, costCents }: NewCost,
): DocumentChange[] {
  return [
    createDocument('costVersions', versionId, { productId, costCents }),
    updateDocument('products', productId, () => ({ costVersionId: versionId })),
  ];
}

function setsHiddenCost(item: Item<{ cost: NewCost | null }>, documents: DocumentReader): boolean {
  const author = documents.getDocument('members', item.authorId);
  return item.payload.cost !== null && !author?.permissions.includes('viewCost');
}

export const productCreate = defineItemType({
  payloadSchema: z.object({
    details: productDetailsSchema,
    cost: newCostSchema.nullable(),
    startingStockMilli: signedQuantitySchema,
  }),
  access: { permission: 'editCatalog' },
  getRejection(item, documents) {
    if (documents.getDocument('products', item.entityId)) return 'duplicate_id';
    return setsHiddenCost(item, documents) ? 'permission_denied' : undefined;
  },
  getChanges(item) {
    const { details, cost, startingStockMilli } = item.payload;
    const productId = item.entityId;
    return [
      createDocument('products', productId, { ...details, costVersionId: null, zoneIds: [] }),
      ...(cost ? getCostChanges(productId, cost) : []),
      ...getStockChanges(item, {
        reason: 'initial',
        lines: [{ productId, deltaMilli: startingStockMilli }],
      }),
    ];
  },
});

/** By presentation id: the changed fields, all fields of a new presentation, or null to remove it. */
const presentationEditsSchema = z.record(idSchema, presentationSchema.partial().nullable());

function editPresentations(
  current: ProductDetails['presentations'],
  edits: z.infer<typeof presentationEditsSchema>,
) {
  const presentations = { ...current };
  for (const [id, edit] of Object.entries(edits)) {
    // An edit of a presentation that another phone removed is incomplete, and is dropped.
    const edited = edit && presentationSchema.safeParse({ ...current[id], ...edit }).data;
    if (edited) presentations[id] = edited;
    else delete presentations[id];
  }
  return productDetailsSchema.shape.presentations.safeParse(presentations).data;
}

export const productUpdate = defineItemType({
  payloadSchema: z.object({
    /** Only the changed fields. The base unit is fixed because stock and costs are measured in it. */
    details: productDetailsSchema.omit({ presentations: true, baseUnit: true }).partial(),
    presentations: presentationEditsSchema,
    cost: newCostSchema.nullable(),
  }),
  access: { permission: 'editCatalog' },
  getRejection(item, documents) {
    const product = documents.getDocument('products', item.entityId);
    if (!product) return 'not_found';
    if (!editPresentations(product.presentations, item.payload.presentations))
      return 'invalid_presentation_count';
    return setsHiddenCost(item, documents) ? 'permission_denied' : undefined;
  },
  getChanges: ({ entityId, payload }) => [
    updateDocument('products', entityId, (product) => ({
      ...payload.details,
      presentations:
        editPresentations(product.presentations, payload.presentations) ?? product.presentations,
    })),
    ...(payload.cost ? getCostChanges(entityId, payload.cost) : []),
  ],
});
