import { z } from 'zod';

import { customerDetailsSchema, type CustomerDetails } from './customerItems';
import { allowBlank, moneyTextSchema } from '../core/fieldSchemas';
import { formatMoneyInput } from '../core/numberText';
import { ZERO_CENTS } from '../core/units';
import type { StoreDocument } from '../documents/types';

const optionalMoneySchema = allowBlank(moneyTextSchema).transform((cents) => cents ?? ZERO_CENTS);

/** Everything on the customer editor. */
export const customerFormSchema = customerDetailsSchema.extend({
  creditLimitCents: optionalMoneySchema,
  openingBalanceCents: optionalMoneySchema,
  priceListId: z.string().nullable(),
});
export type CustomerFormValues = z.input<typeof customerFormSchema>;
export type CustomerDraft = z.output<typeof customerFormSchema>;

/** `customer` is undefined for a new one. */
export function buildCustomerDraft(
  customer: StoreDocument<'customers'> | undefined,
): CustomerDraft {
  return {
    name: customer?.name ?? '',
    phoneNumber: customer?.phoneNumber ?? null,
    taxDetails: customer?.taxDetails ?? null,
    creditLimitCents: customer?.creditLimitCents ?? ZERO_CENTS,
    openingBalanceCents: customer?.openingBalanceCents ?? ZERO_CENTS,
    priceListId: customer?.priceListId ?? null,
  };
}

export function toCustomerFormValues(draft: CustomerDraft): CustomerFormValues {
  const formatOptionalMoney = (cents: number) => (cents === 0 ? '' : formatMoneyInput(cents));
  return {
    ...draft,
    phoneNumber: draft.phoneNumber ?? '',
    creditLimitCents: formatOptionalMoney(draft.creditLimitCents),
    openingBalanceCents: formatOptionalMoney(draft.openingBalanceCents),
  };
}

/** Only the fields that differ, so that another phone's edit of the others survives. */
export function getChangedCustomerDetails(
  initial: CustomerDetails,
  edited: CustomerDetails,
): Partial<CustomerDetails> {
  // Firestore does not keep the order of a map's keys.
  const serializeTaxDetails = ({ taxDetails }: CustomerDetails) =>
    JSON.stringify(Object.entries(taxDetails ?? {}).sort());
  return {
    ...(edited.name !== initial.name && { name: edited.name }),
    ...(edited.phoneNumber !== initial.phoneNumber && { phoneNumber: edited.phoneNumber }),
    ...(serializeTaxDetails(edited) !== serializeTaxDetails(initial) && {
      taxDetails: edited.taxDetails,
    }),
  };
}
