import { z } from 'zod';

import { PROFILE_ID, type StoreProfile } from './documents';
import { allowBlank, nameSchema, noteSchema, rfcSchema } from '../core/fieldSchemas';
import { isValidTimezone } from '../core/time';
import { updateDocument } from '../documents/changes';
import { defineItemType } from '../outbox/itemType';

/** The digit counts of a scale's EAN-13 label. The item code fills the digits between prefix and value. */
const scaleLabelLayoutSchema = z.object({
  prefixLength: z.int().min(1).max(4),
  valueLength: z.int().min(4).max(6),
  valueType: z.enum(['weight', 'price']),
});
export type ScaleLabelLayout = z.infer<typeof scaleLabelLayoutSchema>;

/** The profile fields that the owner edits. */
export const storeProfileDetailsSchema = z.object({
  name: nameSchema,
  rfc: allowBlank(rfcSchema),
  timezone: z.string().max(64).refine(isValidTimezone, 'invalid_timezone'),
  receiptFooter: noteSchema,
  paperWidthMm: z.literal([58, 80]),
  scaleLabelLayout: scaleLabelLayoutSchema,
});
export type StoreProfileDetails = z.infer<typeof storeProfileDetailsSchema>;

export function buildStoreProfile(
  store: Pick<StoreProfile, 'name' | 'rfc' | 'timezone' | 'ownerId'>,
): StoreProfile {
  return {
    ...store,
    plan: 'free',
    receiptFooter: '',
    paperWidthMm: 58,
    scaleLabelLayout: { prefixLength: 2, valueLength: 5, valueType: 'weight' },
    storefront: null,
    terminal: null,
    issuer: null,
  };
}

/** `entityId` is the store id. */
export const profileUpdate = defineItemType({
  payloadSchema: storeProfileDetailsSchema.partial().strict(),
  access: { permission: 'manageStore' },
  getChanges: ({ payload }) => [updateDocument('profile', PROFILE_ID, () => payload)],
});
