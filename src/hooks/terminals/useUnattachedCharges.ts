import {
  getCartProgress,
  isChargeUnattached,
  isChargeUsable,
  isOrderOpen,
  isRecordedAsCard,
  MINUTE_MS,
  type StoreDocument,
} from '@marchante/domain';

import { useWorkspace } from '../appContext';
import { useCart } from '../checkout/useCart';
import { useDocument } from '../useDocuments';
import { useChargePolling } from './useChargeRequests';
import { useUnresolvedCharges } from './useSaleCharges';

const POLL_INTERVAL_MS = 20_000;

/** The owner sees another member's charge only after that member has had time to finish the sale. */
const OTHER_MEMBER_DELAY_MS = 15 * MINUTE_MS;

/** The charges that need someone's decision. Meanwhile it follows the member's own open orders. */
export function useUnattachedCharges() {
  const { member, clock } = useWorkspace();
  const charges = useUnresolvedCharges();
  useChargePolling(
    charges.filter((charge) => charge.memberId === member.id && isOrderOpen(charge)),
    POLL_INTERVAL_MS,
  );
  return charges.filter(
    (charge) =>
      (charge.status === 'pending' || isChargeUnattached(charge)) &&
      (charge.memberId === member.id ||
        clock.getTimeMs() > charge.deadlineMs + OTHER_MEMBER_DELAY_MS),
  );
}

/** Where an unattached charge can go. */
export function useChargeAttachment(charge: StoreDocument<'payments'>) {
  const workspace = useWorkspace();
  const cart = useCart((state) => state.cart);
  const sale = useDocument('sales', charge.cartSaleId);
  const otherCharges = useUnresolvedCharges().filter(({ id }) => id !== charge.id);
  const { remainingCents } = getCartProgress(cart, otherCharges, workspace.documents);
  const isUsable = isChargeUsable(charge);
  return {
    /** The sale that its cart became, paid in some other way. */
    sale,
    isInCart: charge.cartSaleId === cart.saleId,
    fitsCart: isUsable && charge.amountCents <= remainingCents,
    canAttachToSale: isUsable && sale !== undefined && isRecordedAsCard(charge, sale),
    moveToCart: () => workspace.submit('charge.update', charge.id, { cartSaleId: cart.saleId }),
    attachToSale: () => workspace.submit('charge.update', charge.id, { saleId: charge.cartSaleId }),
  };
}
