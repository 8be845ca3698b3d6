import { getHeldMoney } from '@marchante/domain';

import { useCart } from './useCart';

/** The cash taken for the current and the held carts, which no shift counts until their sales are saved. */
export function useUnfinishedCash(): number {
  return useCart(({ cart, heldCarts }) => {
    const carts = [cart, ...heldCarts.map((held) => held.cart)];
    return getHeldMoney(carts.flatMap(({ payments }) => payments)).cash ?? 0;
  });
}
