import { getDefaultPresentation } from './productLists';
import { calculateLineTotal, scaleInteger, toCents, type Cents, type Milli } from '../core/units';
import type { DocumentReader } from '../documents/types';
import { getCostVersion, getPricingCost } from '../inventory/averageCost';
import { calculateStockValue } from '../inventory/stockFigures';
import type { Product } from '../shapes/catalog';
import type { ProductDetails } from '../shapes/product';

export interface Margin {
  profitCents: Cents;
  /** The profit as a whole percentage of the price. */
  percent: number;
}

/** The margin on one sale unit. `costCents` is per base unit, and `priceCents` is positive. */
export function calculateMargin(unit: {
  priceCents: Cents;
  factorMilli: Milli;
  costCents: Cents;
}): Margin {
  const profitCents = toCents(
    unit.priceCents -
      calculateLineTotal({ unitPriceCents: unit.costCents, quantityMilli: unit.factorMilli }),
  );
  return { profitCents, percent: scaleInteger(profitCents, 100, unit.priceCents) };
}

/** The price of one sale unit, which holds `factorMilli` base units. */
export interface UnitPrice {
  priceCents: Cents;
  factorMilli: Milli;
}

/** What one sale unit loses, or 0 when its price covers `costCents`, which is per base unit. */
export function calculateUnitLoss({ priceCents, factorMilli }: UnitPrice, costCents: Cents): Cents {
  return toCents(Math.max(calculateStockValue(factorMilli, costCents) - priceCents, 0));
}

/** False when the cost is unknown or hidden from the member. */
export function isBelowCost(
  product: Product,
  price: UnitPrice,
  documents: DocumentReader,
): boolean {
  const cost = getCostVersion(product, documents);
  return cost !== undefined && calculateUnitLoss(price, getPricingCost(cost)) > 0;
}

/** The price of `factorMilli` base units in proportion to `base`. */
export const scalePrice = (base: UnitPrice, factorMilli: Milli) =>
  toCents(scaleInteger(base.priceCents, factorMilli, base.factorMilli));

/** True for a half kilo at half the price of `base`, a kilo. */
export const isPricedInProportion = (price: UnitPrice, base: UnitPrice) =>
  price.priceCents === scalePrice(base, price.factorMilli);

/**
 * Sets the default presentation's price. A presentation that was priced in proportion to it stays in
 * proportion; one with a price of its own keeps it.
 */
export function repricePresentations(
  product: Pick<ProductDetails, 'presentations'>,
  priceCents: Cents,
): ProductDetails['presentations'] {
  const base = getDefaultPresentation(product);
  return Object.fromEntries(
    Object.entries(product.presentations).map(([id, presentation]) => [
      id,
      isPricedInProportion(presentation, base)
        ? {
            ...presentation,
            priceCents: scalePrice({ ...base, priceCents }, presentation.factorMilli),
          }
        : presentation,
    ]),
  );
}

/** False for an archived product, and for one whose price the cashier types. */
export const hasFixedPrice = (product: { isArchived: boolean; isOpenPrice: boolean }) =>
  !product.isArchived && !product.isOpenPrice;
