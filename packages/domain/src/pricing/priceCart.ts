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

type UnpricedLine = Pick<
  SaleLineInput,
  'unitPriceCents' | 'quantityMilli' | 'fixedAmountCents' | 'discount'
>;

export interface PricedCart<Line> {
  lines: (Line & LinePrice)[];
  /** Before discounts. */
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

const sumTotals = (lines: readonly LinePrice[]) => sumCents(lines.map((line) => line.totalCents));

function addDiscount<Line extends LinePrice>(line: Line, discount: AppliedDiscount): Line {
  if (discount.amountCents === 0) return line;
  return {
    ...line,
    discounts: [...line.discounts, discount],
    totalCents: toCents(line.totalCents - discount.amountCents),
  };
}

/** The price of a line by itself, without its share of the sale's discount. */
export function priceLine<Line extends UnpricedLine>(line: Line): Line & LinePrice {
  const subtotalCents = line.fixedAmountCents ?? calculateLineTotal(line);
  return addDiscount<Line & LinePrice>(
    { ...line, subtotalCents, discounts: [], totalCents: subtotalCents },
    { source: 'line', amountCents: calculateDiscount(line.discount, subtotalCents) },
  );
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
export function priceCart<Line extends UnpricedLine>(cart: {
  lines: readonly Line[];
  discount: Discount | null;
}): PricedCart<Line> {
  const pricedLines = cart.lines.map(priceLine);
  const lines = cart.discount ? addSaleDiscount(pricedLines, cart.discount) : pricedLines;
  return {
    lines,
    subtotalCents: sumCents(lines.map((line) => line.subtotalCents)),
    totalCents: sumTotals(lines),
  };
}
