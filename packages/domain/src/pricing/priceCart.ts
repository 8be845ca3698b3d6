import { applyPromotions } from './applyPromotions';
import { calculateDeposit } from './deposits';
import {
  allocateCents,
  calculateLineTotal,
  scaleInteger,
  sumCents,
  toCents,
  ZERO_CENTS,
  type Cents,
} from '../core/units';
import {
  FULL_DISCOUNT_BASIS_POINTS,
  type AppliedDiscount,
  type Discount,
} from '../shapes/discount';
import type { LinePrice, SaleLineInput } from '../shapes/saleLine';

export interface PricedCart<Line> {
  lines: (Line & LinePrice)[];
  /** Before discounts. Like `totalCents`, it includes the lines' deposits and principals. */
  subtotalCents: Cents;
  totalCents: Cents;
}

/** The result never exceeds `subtotalCents`, which can shrink after the discount was given. */
export function calculateDiscount(discount: Discount | null, subtotalCents: Cents): Cents {
  if (!discount) return ZERO_CENTS;
  return toCents(
    discount.type === 'percent'
      ? scaleInteger(subtotalCents, discount.basisPoints, FULL_DISCOUNT_BASIS_POINTS)
      : Math.min(discount.amountCents, subtotalCents),
  );
}

/** Adds up the discounts of `lines`, or only those from `source`. */
export function sumDiscounts(
  lines: readonly LinePrice[],
  source?: AppliedDiscount['source'],
): Cents {
  return sumCents(
    lines
      .flatMap((line) => line.discounts)
      .filter((discount) => !source || discount.source === source)
      .map((discount) => discount.amountCents),
  );
}

/** The discounts that a member gave, which need `applyDiscounts`. */
export const sumManualDiscounts = (lines: readonly LinePrice[]) =>
  toCents(sumDiscounts(lines) - sumDiscounts(lines, 'promotion'));

export const calculatePrincipal = ({ principalCents, quantityMilli }: SaleLineInput): Cents =>
  principalCents
    ? calculateLineTotal({ unitPriceCents: principalCents, quantityMilli })
    : ZERO_CENTS;

const sumTotals = (lines: readonly LinePrice[]) => sumCents(lines.map((line) => line.totalCents));

function addDiscount<Line extends LinePrice>(line: Line, discount: AppliedDiscount): Line {
  if (discount.amountCents === 0) return line;
  return {
    ...line,
    discounts: [...line.discounts, discount],
    totalCents: toCents(line.totalCents - discount.amountCents),
  };
}

function priceWithPromotions<Line extends SaleLineInput>(lines: readonly Line[]) {
  return applyPromotions(lines).map(({ subtotalCents, promotion, savingCents }, index) =>
    addDiscount<Line & LinePrice>(
      {
        ...(lines[index] as Line),
        subtotalCents,
        promotion,
        discounts: [],
        totalCents: subtotalCents,
      },
      { source: 'promotion', amountCents: savingCents ?? ZERO_CENTS },
    ),
  );
}

function addLineDiscount<Line extends SaleLineInput & LinePrice>(line: Line): Line {
  const amountCents = calculateDiscount(line.discount, line.totalCents);
  return addDiscount(line, { source: 'line', amountCents });
}

/** Spreads the discount over the lines, so that profit, returns and tax stay exact. */
function addSaleDiscount<Line extends LinePrice>(lines: Line[], discount: Discount): Line[] {
  const shares = allocateCents(
    calculateDiscount(discount, sumTotals(lines)),
    lines.map((line) => line.totalCents),
  );
  return lines.map((line, index) =>
    addDiscount(line, { source: 'sale', amountCents: shares[index] ?? ZERO_CENTS }),
  );
}

/**
 * Prices a cart on the phone, and its sale on the server. It reads nothing but `cart`, so that both get the
 * same total however late the sale arrives. Each step takes the priced lines of the step before.
 */
export function priceCart<Line extends SaleLineInput>(cart: {
  lines: readonly Line[];
  discount: Discount | null;
}): PricedCart<Line> {
  const pricedLines = priceWithPromotions(cart.lines).map(addLineDiscount);
  const lines = cart.discount ? addSaleDiscount(pricedLines, cart.discount) : pricedLines;
  // No discount reaches these, because the shop only holds that money.
  const heldCents = sumCents(
    lines.map((line) => calculateDeposit(line) + calculatePrincipal(line)),
  );
  return {
    lines,
    subtotalCents: sumCents([...lines.map((line) => line.subtotalCents), heldCents]),
    totalCents: sumCents([sumTotals(lines), heldCents]),
  };
}

/** The price that `line` would have alone in a cart. */
export const priceLine = <Line extends SaleLineInput>(line: Line) =>
  priceCart({ lines: [line], discount: null }).lines[0] as Line & LinePrice;
