import { getUnusedCredit, toCents } from '@marchante/domain';

import { useWorkspace } from '../appContext';
import { useCart } from '../checkout/useCart';
import { useDocument } from '../useDocuments';

/** The credit account of the cart's customer, or undefined without a customer. */
export function useCartCredit() {
  const { documents } = useWorkspace();
  const cart = useCart((state) => state.cart);
  const customer = useDocument('customers', cart.customerId);
  const balance = useDocument('balances', cart.customerId);
  return (
    customer && {
      customer,
      balanceCents: balance?.balanceCents ?? 0,
      availableCents: toCents(Math.max(getUnusedCredit(cart, documents), 0)),
    }
  );
}
