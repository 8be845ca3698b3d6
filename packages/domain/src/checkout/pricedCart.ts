import type { Cart } from './cart';
import type { CartEntry } from './cartEntry';
import { priceCart, type PricedCart } from '../pricing/priceCart';

type PricedFields = Pick<Cart, 'lines' | 'discount'>;

const pricedCarts = new WeakMap<PricedFields, PricedCart<CartEntry>>();

/** `priceCart`, run once for each state of a cart however many rows and totals ask. */
export function getPricedCart(cart: PricedFields): PricedCart<CartEntry> {
  const pricedCart = pricedCarts.get(cart) ?? priceCart(cart);
  pricedCarts.set(cart, pricedCart);
  return pricedCart;
}

export const findPricedLine = (cart: PricedFields, lineId: string) =>
  getPricedCart(cart).lines.find(({ id }) => id === lineId);
