import { getCartBaseQuantity, ZERO_MILLI, type CartEntry, type Milli } from '@marchante/domain';

import { useCart } from './useCart';
import { useDocument } from '../useDocuments';

/** Returns the product's stock when the cart holds more than that, and undefined otherwise. */
export function useStockShortage({ productId, tracksStock }: CartEntry): Milli | undefined {
  const stockMilli = useDocument('stock', productId)?.quantityMilli ?? ZERO_MILLI;
  const isShort = useCart(
    ({ cart }) => tracksStock && getCartBaseQuantity(cart, productId) > stockMilli,
  );
  return isShort ? stockMilli : undefined;
}
