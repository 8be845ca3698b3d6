import {
  buildOrderEntries,
  createEmptyCart,
  getOrderId,
  getStorefrontOrderId,
  isCartEmpty,
  needsTypedAmount,
  priceCart,
  setTypedAmount,
  sortNewestFirst,
  type Cart,
  type CartEntry,
  type Cents,
  type OfferLine,
} from '@marchante/domain';
import { useMemo, useState } from 'react';

import { refreshLine } from '@/store/checkout/cartPrices';
import { createPromotionIndex } from '@/store/pricing/promotionIndex';

import { useWorkspace } from '../appContext';
import { useCart } from '../checkout/useCart';
import { useCheckout } from '../checkout/useCheckout';
import { useDocuments } from '../useDocuments';
import { useIndex } from '../useIndex';

/** The latest sale or layaway of the order that this phone holds, unless it was voided or cancelled. */
function useEarlierCharge(orderId: string) {
  const sales = useDocuments('sales');
  const layaways = useDocuments('layaways');

  return useMemo(() => {
    const charges = [...sales, ...layaways].filter(
      ({ storefrontOrderId, status }) =>
        storefrontOrderId === orderId && status !== 'voided' && status !== 'cancelled',
    );
    return sortNewestFirst(charges).at(0);
  }, [sales, layaways, orderId]);
}

/** A storefront order at this phone's current prices, and the ways to make it a cart. */
export function useStorefrontOrder(orderLines: readonly OfferLine[]) {
  const workspace = useWorkspace();
  const { cart, heldCarts, resumeCart, addHeldCart } = useCart((state) => state);
  const hasOpenSheet = useCheckout((state) => state.sheet !== null);
  const products = useDocuments('products');
  // `refreshLine` reads the promotions, so a change of them must render again.
  useIndex(createPromotionIndex);
  const [typedAmounts, setTypedAmounts] = useState<Record<string, Cents>>({});
  const { entries, missingLines } = useMemo(
    () => buildOrderEntries(orderLines, products),
    [orderLines, products],
  );
  const orderId = getOrderId(orderLines);
  const earlierCharge = useEarlierCharge(orderId);

  const rows = entries.map((entry) => {
    const product = workspace.documents.getDocument('products', entry.productId ?? '');
    const asksAmount = needsTypedAmount(entry, product);
    const amountCents = typedAmounts[entry.id];
    const line = refreshLine(
      workspace,
      amountCents ? setTypedAmount(entry, amountCents) : entry,
      null,
    );
    return { line, product, asksAmount, lacksAmount: asksAmount && !amountCents };
  });
  const lines = rows.filter((row) => !row.lacksAmount).map((row) => row.line);
  const holdsOrder = (candidate: Cart) => getStorefrontOrderId(candidate) === orderId;
  const buildCart = () => ({ ...createEmptyCart(workspace.services.device.createId()), lines });

  return {
    rows,
    missingLines,
    earlierCharge,
    priced: priceCart({ lines, discount: null }),
    isCurrent: holdsOrder(cart),
    isHeld: heldCarts.some((held) => holdsOrder(held.cart)),
    hasSaleInProgress: !isCartEmpty(cart) || cart.customerId !== null || hasOpenSheet,
    setAmount: (line: CartEntry, amountCents: Cents) =>
      setTypedAmounts({ ...typedAmounts, [line.id]: amountCents }),
    startSale: () => resumeCart(buildCart()),
    holdOrder: () => addHeldCart(buildCart()),
  };
}

export type StorefrontOrder = ReturnType<typeof useStorefrontOrder>;
