import type { PaymentMethod } from '@marchante/domain';

import { createStoreCreditIndex } from '@/store/customers/storeCreditIndex';

import { useStoreProfile } from '../useDocuments';
import { useIndex } from '../useIndex';

/** `terminal` leaves the choice of Point or Clip to the terminal sheet. */
export type MethodChoice =
  Exclude<PaymentMethod, 'terminal_point' | 'terminal_clip' | 'exchange' | 'layaway'> | 'terminal';

/** The methods that the store takes. Store credit is among them only while some customer has it. */
export function usePaymentMethods(): MethodChoice[] {
  const methods: MethodChoice[] = ['cash', 'card', 'transfer', 'terminal', 'credit'];
  if (useStoreProfile().acceptsVouchers) methods.push('voucher');
  if (useIndex(createStoreCreditIndex)) methods.push('store_credit');
  return methods;
}
