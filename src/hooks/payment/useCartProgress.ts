import { getCartProgress, type Cart, type CartProgress } from '@marchante/domain';

import { useWorkspace } from '../appContext';
import { useUnresolvedCharges } from '../terminals/useSaleCharges';
import { useDocument } from '../useDocuments';

/** What pays `cart`, the current or a held one, and what is still owed. */
export function useCartProgress(cart: Cart): CartProgress {
  const { documents } = useWorkspace();
  const charges = useUnresolvedCharges();
  // An exchange's settlement reads these two.
  useDocument('sales', cart.exchange?.saleId);
  useDocument('balances', cart.exchange?.customerId);
  return getCartProgress(cart, charges, documents);
}
