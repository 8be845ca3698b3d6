import {
  getUnusedCredit,
  sumAccountMethods,
  sumPaymentsByMethod,
  type SalePayment,
} from '@marchante/domain';

import { useWorkspace } from '../appContext';
import { useDocument } from '../useDocuments';

export type PaymentAccount = NonNullable<ReturnType<typeof usePaymentAccount>>;

/** What a customer's balance can still pay after `payments`, or undefined without a customer. */
export function usePaymentAccount(customerId: string | null, payments: readonly SalePayment[]) {
  const { documents } = useWorkspace();
  const customer = useDocument('customers', customerId);
  const balanceCents = useDocument('balances', customerId)?.balanceCents ?? 0;
  return (
    customer && {
      customer,
      /** It includes `payments`. */
      balanceCents: balanceCents + sumAccountMethods(sumPaymentsByMethod(payments)),
      ...getUnusedCredit(customer.id, payments, documents),
    }
  );
}
