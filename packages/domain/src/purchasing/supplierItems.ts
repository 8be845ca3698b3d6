import { z } from 'zod';

import { defineItemType } from '../definitions/itemType';
import { createDocument, updateDocument } from '../documents/changes';
import { supplierDetailsSchema } from '../shapes/purchasing';

export const PURCHASING_ACCESS = { permission: 'managePurchasing', feature: 'suppliers' } as const;

export const supplierCreate = defineItemType({
  payloadSchema: supplierDetailsSchema,
  access: PURCHASING_ACCESS,
  getRejection: (item, documents) =>
    documents.getDocument('suppliers', item.entityId) ? 'duplicate_id' : undefined,
  getChanges: ({ entityId, payload }) => [
    createDocument('suppliers', entityId, { ...payload, isArchived: false }),
  ],
});

export const supplierUpdate = defineItemType({
  payloadSchema: supplierDetailsSchema.extend({ isArchived: z.boolean() }).partial(),
  access: PURCHASING_ACCESS,
  getRejection: (item, documents) =>
    documents.getDocument('suppliers', item.entityId) ? undefined : 'not_found',
  getChanges: ({ entityId, payload }) => [updateDocument('suppliers', entityId, () => payload)],
});
