import type { Cart } from './cart';
import type { CartEntry } from './cartEntry';
import { findPricedLine, getPricedCart } from './pricedCart';
import { sumCents, type Cents } from '../core/units';
import { sumDiscounts } from '../pricing/priceCart';
import type { Discount } from '../shapes/discount';

/** The price that a line's discount applies to: after its promotion. */
export function getLineDiscountBase(cart: Cart, lineId: string): Cents {
  const line = findPricedLine(cart, lineId);
  return sumCents(line ? [line.subtotalCents, -sumDiscounts([line], 'promotion')] : []);
}

/** The price that the sale's discount applies to: the lines after their own, without deposits and principals. */
export function getSaleDiscountBase(cart: Cart): Cents {
  const { lines } = getPricedCart(cart);
  return sumCents([...lines.map((line) => line.totalCents), sumDiscounts(lines, 'sale')]);
}

/** The amount of a discount that an edit left as it was. A percentage follows its price, so it has none. */
function getKeptAmount(previous: Discount | null | undefined, next: Discount | null): number {
  return next?.type === 'amount' && next === previous ? next.amountCents : 0;
}

const isOutgrown = (amountCents: number, previousBaseCents: Cents, baseCents: Cents) =>
  baseCents < previousBaseCents && amountCents >= baseCents;

/**
 * Removes each amount discount that an edit has left without what it was given for: its line changed
 * presentation, or its price shrank to the discount or below. Returns `edited` itself when there is none.
 */
export function dropOutgrownDiscounts(
  previous: Cart,
  edited: Cart,
): { cart: Cart; droppedCents: Cents } {
  const droppedAmountsCents: number[] = [];

  function checkLine(line: CartEntry): CartEntry {
    const previousLine = line.discount && previous.lines.find(({ id }) => id === line.id);
    const amountCents = getKeptAmount(previousLine?.discount, line.discount);
    if (amountCents === 0) return line;
    const isDropped =
      line.presentationId !== previousLine?.presentationId ||
      isOutgrown(
        amountCents,
        getLineDiscountBase(previous, line.id),
        getLineDiscountBase(edited, line.id),
      );
    if (isDropped) droppedAmountsCents.push(amountCents);
    return isDropped ? { ...line, discount: null } : line;
  }

  const lines = edited.lines.map(checkLine);
  let cart = droppedAmountsCents.length > 0 ? { ...edited, lines } : edited;
  const saleCents = getKeptAmount(previous.discount, cart.discount);
  if (
    saleCents > 0 &&
    isOutgrown(saleCents, getSaleDiscountBase(previous), getSaleDiscountBase(cart))
  ) {
    droppedAmountsCents.push(saleCents);
    cart = { ...cart, discount: null };
  }
  return { cart, droppedCents: sumCents(droppedAmountsCents) };
}

export interface CartEdit {
  before: Cart;
  after: Cart;
}

/** Undoes an edit in `cart`, and keeps whatever else has changed since. */
export function revertCartEdit(cart: Cart, { before, after }: CartEdit): Cart {
  if (cart.saleId !== before.saleId) return cart;
  const editedLines = before.lines.filter((line) => !after.lines.includes(line));
  const lines = cart.lines.map((line) => editedLines.find(({ id }) => id === line.id) ?? line);
  const removedLines = editedLines.filter((line) => !lines.includes(line));
  return {
    ...cart,
    lines: [...lines, ...removedLines],
    discount: before.discount === after.discount ? cart.discount : before.discount,
  };
}
