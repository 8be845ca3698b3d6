import { z } from 'zod';

import { cartEntrySchema, repriceLine, setLineQuantity, type CartEntry } from './cartEntry';
import { cartExchangeSchema } from './cartExchange';
import { getPricedCart } from './pricedCart';
import { AppError } from '../core/errors';
import { idSchema } from '../core/fieldSchemas';
import { calculateBaseQuantity, ONE_UNIT, sumMilli, toCents, type Milli } from '../core/units';
import { isAccountMethod } from '../customers/creditChanges';
import type { DocumentReader } from '../documents/types';
import { discountSchema } from '../shapes/discount';
import { isMeasuredLine } from '../shapes/measuredUnits';
import { salePaymentSchema } from '../shapes/payments';
import { MAX_SALE_LINE_COUNT, type SaleLineInput } from '../shapes/saleLine';

export const cartSchema = z.object({
  /** Fixed before payment, so that a repeated commit of this cart is refused as a duplicate. */
  saleId: idSchema,
  customerId: idSchema.nullable(),
  /** The most recently added line is last. */
  lines: z.array(cartEntrySchema),
  discount: discountSchema.nullable(),
  /** The payments taken so far, except Point charges, which are documents of their own. */
  payments: z.array(salePaymentSchema),
  /** The returned goods, when the cart replaces them. Nothing is recorded until it is paid. */
  exchange: cartExchangeSchema.optional(),
});
export type Cart = z.infer<typeof cartSchema>;

export function createEmptyCart(saleId: string): Cart {
  return { saleId, customerId: null, lines: [], discount: null, payments: [] };
}

export const isCartEmpty = (cart: Cart) =>
  cart.lines.length === 0 && cart.payments.length === 0 && !cart.exchange;

const canMergeLines = (first: CartEntry, second: CartEntry) =>
  (first.presentationId !== null || first.unlistedBarcode !== undefined) &&
  first.unlistedBarcode === second.unlistedBarcode &&
  first.productId === second.productId &&
  first.presentationId === second.presentationId &&
  first.unitPriceCents === second.unitPriceCents &&
  !first.principalCents &&
  !second.discount &&
  !isMeasuredLine(first);

/** Counts a repeated presentation on its existing line, and moves that line to the end. */
export function addCartEntry(cart: Cart, line: CartEntry): Cart {
  const match = cart.lines.find((candidate) => canMergeLines(candidate, line));
  const mergedLine = match && setLineQuantity(match, match.quantityMilli + line.quantityMilli);
  if (mergedLine)
    return { ...cart, lines: [...cart.lines.filter((other) => other !== match), mergedLine] };
  if (cart.lines.length >= MAX_SALE_LINE_COUNT)
    throw new AppError('cart_full', { parameters: { limit: MAX_SALE_LINE_COUNT } });
  return { ...cart, lines: [...cart.lines, line] };
}

/** Replaces the line that has the same id, or adds `line` when there is none. */
export function saveCartEntry(cart: Cart, line: CartEntry): Cart {
  if (!cart.lines.some(({ id }) => id === line.id)) return addCartEntry(cart, line);
  return { ...cart, lines: cart.lines.map((other) => (other.id === line.id ? line : other)) };
}

/**
 * The customer and the sale's discount are removed with the last line, so that the next shopper inherits neither.
 * A customer who has paid a part or returned goods stays.
 */
export function removeCartEntry(cart: Cart, lineId: string): Cart {
  const lines = cart.lines.filter(({ id }) => id !== lineId);
  if (lines.length > 0) return { ...cart, lines };
  const customerId = cart.payments.length > 0 || cart.exchange ? cart.customerId : null;
  return { ...cart, lines, customerId, discount: null };
}

/** The customer is removed too when nothing else is in the cart. */
export function removeCartExchange({ exchange, ...cart }: Cart): Cart {
  return isCartEmpty(cart) ? createEmptyCart(cart.saleId) : cart;
}

/** Takes one unit off the last line, or removes that line when it is measured or its only unit. */
export function undoLastAddition(cart: Cart): Cart {
  const line = cart.lines.at(-1);
  if (!line) return cart;
  const reducedLine = !isMeasuredLine(line) && setLineQuantity(line, line.quantityMilli - ONE_UNIT);
  return reducedLine ? saveCartEntry(cart, reducedLine) : removeCartEntry(cart, line.id);
}

/** Returns `cart` itself when no line differs from the catalog. */
export function repriceCart(cart: Cart, documents: DocumentReader): Cart {
  const lines = cart.lines.map((line) => repriceLine(line, cart.customerId, documents));
  return lines.every((line, index) => line === cart.lines[index]) ? cart : { ...cart, lines };
}

/** Applies the customer's prices, and drops the payments from the previous customer's balance. An exchange keeps its sale's customer. */
export function assignCartCustomer(
  cart: Cart,
  customerId: string | null,
  documents: DocumentReader,
): Cart {
  if (customerId === cart.customerId || cart.exchange?.customerId) return cart;
  const payments = cart.payments.filter(({ method }) => !isAccountMethod(method));
  return repriceCart({ ...cart, customerId, payments }, documents);
}

export const calculateCartTotal = (cart: Cart) => getPricedCart(cart).totalCents;

/** The total less an exchange's returned goods. */
export const calculateAmountToCharge = (cart: Cart) =>
  toCents(Math.max(calculateCartTotal(cart) - (cart.exchange?.totalCents ?? 0), 0));

/** Each line keeps only the promotion that it got, so that the server has nothing to choose. */
export function getSaleLineInputs(cart: Cart): SaleLineInput[] {
  const pricedLines = getPricedCart(cart).lines;
  return cart.lines.map((entry, index) => {
    const { id, isOpenPrice, unlistedBarcode, storefrontOrderId, promotions, ...line } = entry;
    const promotion = pricedLines[index]?.promotion;
    return promotion ? { ...line, promotions: [promotion] } : line;
  });
}

/** Undefined once no line of a storefront order is left in the cart. */
export const getStorefrontOrderId = (cart: Cart) =>
  cart.lines.find((line) => line.storefrontOrderId)?.storefrontOrderId;

/** The base units of one product over all its lines. */
export function getCartBaseQuantity(cart: Cart, productId: string | null): Milli {
  return sumMilli(
    cart.lines.filter((line) => line.productId === productId).map(calculateBaseQuantity),
  );
}
