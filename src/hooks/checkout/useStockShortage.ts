import { getCartBaseQuantity, type CartEntry, type Milli } from '@marchante/domain';

import { useCart } from './useCart';
import { useStockQuantity } from '../inventory/useStockQuantity';

/** Returns the product's stock when the cart holds more than that, and undefined otherwise. */
export function useStockShortage({ productId, tracksStock }: CartEntry): Milli | undefined {
  const stockMilli = useStockQuantity(productId);
  const isShort = useCart(
    ({ cart }) =>
      tracksStock && stockMilli !== undefined && getCartBaseQuantity(cart, productId) > stockMilli,
  );
  return isShort ? stockMilli : undefined;
}
