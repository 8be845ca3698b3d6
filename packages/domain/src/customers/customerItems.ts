import { z } from 'zod';

import { getBalance, getCreditChanges } from './creditChanges';
import { allowBlank, idSchema, nameSchema, phoneNumberSchema } from '../core/fieldSchemas';
import { priceSchema, toCents, ZERO_CENTS } from '../core/units';
import { defineItemType } from '../definitions/itemType';
import { createDocument, updateDocument } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import type { ItemHeader } from '../shapes/item';
import { customerTaxDetailsSchema } from '../shapes/taxDetails';

/** The customer fields that a member with `editCustomers` edits. */
export const customerDetailsSchema = z.object({
  name: nameSchema,
  phoneNumber: allowBlank(phoneNumberSchema),
  taxDetails: customerTaxDetailsSchema.nullable(),
});
export type CustomerDetails = z.infer<typeof customerDetailsSchema>;

// In every item type of this file, `entityId` is the customer id.

const getMissingCustomerRejection = (item: ItemHeader, documents: DocumentReader) =>
  documents.getDocument('customers', item.entityId) ? undefined : 'not_found';

export const customerCreate = defineItemType({
  payloadSchema: customerDetailsSchema.strict(),
  access: { permission: 'editCustomers' },
  getRejection: (item, documents) =>
    documents.getDocument('customers', item.entityId) ? 'duplicate_id' : undefined,
  getChanges: ({ entityId, payload }) => [
    createDocument('customers', entityId, {
      ...payload,
      priceListId: null,
      creditLimitCents: ZERO_CENTS,
      isArchived: false,
    }),
  ],
});

export const customerUpdate = defineItemType({
  payloadSchema: customerDetailsSchema.extend({ isArchived: z.boolean() }).partial().strict(),
  access: { permission: 'editCustomers' },
  getRejection: (item, documents) =>
    item.payload.isArchived && getBalance(item.entityId, documents) !== 0
      ? 'customer_has_balance'
      : getMissingCustomerRejection(item, documents),
  getChanges: ({ entityId, payload }) => [updateDocument('customers', entityId, () => payload)],
});

export const creditLimitUpdate = defineItemType({
  payloadSchema: z.object({ creditLimitCents: priceSchema }),
  access: { permission: 'manageStore', feature: 'credit' },
  getRejection: getMissingCustomerRejection,
  getChanges: ({ entityId, payload }) => [updateDocument('customers', entityId, () => payload)],
});

export const customerPriceListUpdate = defineItemType({
  payloadSchema: z.object({ priceListId: idSchema.nullable() }),
  access: { permission: 'manageStore', feature: 'priceLists' },
  getRejection(item, documents) {
    const { priceListId } = item.payload;
    if (priceListId && !documents.getDocument('priceLists', priceListId)) return 'not_found';
    return getMissingCustomerRejection(item, documents);
  },
  getChanges: ({ entityId, payload }) => [updateDocument('customers', entityId, () => payload)],
});

/**
 * Sets or corrects the opening balance by posting the difference. `previousCents` is the value that the
 * author saw, so that two phones entering the same notebook page do not double the debt.
 */
export const openingBalanceUpdate = defineItemType({
  payloadSchema: z.object({ previousCents: priceSchema, amountCents: priceSchema }),
  access: { permission: 'manageStore', feature: 'credit' },
  getRejection({ entityId, payload }, documents) {
    const customer = documents.getDocument('customers', entityId);
    if (!customer) return 'not_found';
    return (customer.openingBalanceCents ?? 0) === payload.previousCents
      ? undefined
      : 'opening_balance_changed';
  },
  getChanges(item) {
    const { previousCents, amountCents } = item.payload;
    return [
      updateDocument('customers', item.entityId, () => ({ openingBalanceCents: amountCents })),
      ...getCreditChanges(item, {
        type: previousCents === 0 ? 'opening' : 'openingCorrection',
        customerId: item.entityId,
        deltaCents: toCents(amountCents - previousCents),
      }),
    ];
  },
});
