import {
  attachPromotions,
  calculateCartTotal,
  findPricedLine,
  repriceLine,
  type Cart,
  type CartEdit,
  type CartEntry,
  type Cents,
} from '@marchante/domain';

import { createPromotionIndex } from '../pricing/promotionIndex';
import type { Workspace } from '../Workspace';

/** A change of the cart's prices that the cashier did not ask for. */
export type PriceNotice =
  | { type: 'priceChanged'; name: string }
  | { type: 'discountDropped'; amountCents: Cents; edit: CartEdit };

/** The line at today's price and promotions for the customer. Returns `line` itself when it has them. */
export function refreshLine(workspace: Workspace, line: CartEntry, customerId: string | null) {
  const { documents } = workspace;
  const findPromotions = workspace.readIndex(createPromotionIndex);
  const repricedLine = repriceLine(line, customerId, documents);
  return attachPromotions(repricedLine, { customerId, documents, findPromotions });
}

/** Refreshes the lines of `productId`, or all lines without it. Returns `cart` itself when none changes. */
export function refreshLines(workspace: Workspace, cart: Cart, productId?: string | null): Cart {
  const lines = cart.lines.map((line) =>
    productId === undefined || line.productId === productId
      ? refreshLine(workspace, line, cart.customerId)
      : line,
  );
  return lines.every((line, index) => line === cart.lines[index]) ? cart : { ...cart, lines };
}

/** The name of a line whose price a refresh changed. Undefined when the total is the same. */
export function findRepricedName(cart: Cart, refreshed: Cart): string | undefined {
  if (refreshed === cart || calculateCartTotal(refreshed) === calculateCartTotal(cart))
    return undefined;
  return cart.lines.find(
    (line, index) =>
      findPricedLine(cart, line.id)?.totalCents !==
        findPricedLine(refreshed, line.id)?.totalCents ||
      line.deposit !== refreshed.lines[index]?.deposit,
  )?.name;
}
