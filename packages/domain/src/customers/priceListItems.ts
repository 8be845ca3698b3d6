import { z } from 'zod';

import { getListPriceId } from './unitPrice';
import { idSchema, nameSchema } from '../core/fieldSchemas';
import { priceSchema, type Cents } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import {
  createDocument,
  deleteDocument,
  updateDocument,
  upsertDocument,
  type DocumentChange,
} from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import type { ItemHeader } from '../shapes/item';
import { MAX_PRESENTATION_COUNT } from '../shapes/product';

/** With 12 presentations each, this many products stay under the 200 KB limit of an item. */
export const MAX_LIST_PRICE_EDIT_COUNT = 250;

export const priceListDetailsSchema = z.object({ name: nameSchema.max(40, 'too_long') });

const listPriceEditSchema = z.object({
  productId: idSchema,
  /** By presentation id. Null removes the list price, and an omitted presentation keeps its own. */
  pricesCents: z
    .record(idSchema, priceSchema.nullable())
    .refine((prices) => Object.keys(prices).length <= MAX_PRESENTATION_COUNT),
});
export type ListPriceEdit = z.infer<typeof listPriceEditSchema>;

// In every item type of this file, `entityId` is the price list id.

const access = { permission: 'manageStore', feature: 'priceLists' } as const;

const getMissingListRejection = (item: ItemHeader, documents: DocumentReader) =>
  documents.getDocument('priceLists', item.entityId) ? undefined : 'not_found';

export const priceListCreate = defineItemType({
  payloadSchema: priceListDetailsSchema,
  access,
  getRejection: (item, documents) =>
    documents.getDocument('priceLists', item.entityId) ? 'duplicate_id' : undefined,
  getChanges: ({ entityId, payload }) => [createDocument('priceLists', entityId, payload)],
});

export const priceListUpdate = defineItemType({
  payloadSchema: priceListDetailsSchema,
  access,
  getRejection: getMissingListRejection,
  getChanges: ({ entityId, payload }) => [updateDocument('priceLists', entityId, () => payload)],
});

/** Customers keep the id of a deleted list, which every reader treats as no list. */
export const priceListDelete = defineItemType({
  payloadSchema: z.object({}),
  access,
  getChanges: ({ entityId }) => [deleteDocument('priceLists', entityId)],
});

function editListPrice(priceListId: string, edit: ListPriceEdit): DocumentChange {
  const { productId } = edit;
  return upsertDocument('listPrices', getListPriceId(priceListId, productId), (current) => {
    const prices = Object.entries({ ...current?.pricesCents, ...edit.pricesCents }).filter(
      (entry): entry is [string, Cents] => entry[1] !== null,
    );
    if (prices.length === 0) return current && { ...current, isDeleted: true };
    return { priceListId, productId, pricesCents: Object.fromEntries(prices) };
  });
}

export const listPricesUpdate = defineItemType({
  payloadSchema: z.object({
    edits: z.array(listPriceEditSchema).min(1).max(MAX_LIST_PRICE_EDIT_COUNT),
  }),
  access,
  getRejection: getMissingListRejection,
  getChanges: ({ entityId, payload }) => payload.edits.map((edit) => editListPrice(entityId, edit)),
});
