import { defineItemType } from '../definitions/itemType';
import { updateDocument } from '../documents/changes';
import { PROFILE_ID, storeProfileDetailsSchema, type StoreProfile } from '../shapes/account';
import { DEFAULT_CASH_ROUNDING } from '../shapes/payments';

export function buildStoreProfile(
  store: Pick<StoreProfile, 'name' | 'rfc' | 'timezone' | 'ownerId'>,
): StoreProfile {
  return {
    ...store,
    plan: 'free',
    receiptFooter: '',
    paperWidthMm: 58,
    scaleLabelLayout: { prefixLength: 2, valueLength: 5, valueType: 'weight' },
    cashRounding: DEFAULT_CASH_ROUNDING,
    acceptsVouchers: false,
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
