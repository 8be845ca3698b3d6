import { findCostBeforeRise, getCostHistory } from './costHistory';
import {
  calculateUnitLoss,
  hasFixedPrice,
  isPricedInProportion,
  repricePresentations,
} from '../catalog/pricing';
import { buildProductUpdates } from '../catalog/productChanges';
import type { ProductChange } from '../catalog/productItems';
import { groupBy } from '../core/arrays';
import {
  calculateLineTotal,
  MAX_PRICE_CENTS,
  ONE_UNIT,
  scaleInteger,
  toCents,
  type Cents,
} from '../core/units';
import { applyPercentage } from '../customers/listPricing';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { getCostVersion, getPricingCost, getPurchaseCost } from '../inventory/averageCost';
import type { CostVersion } from '../shapes/catalog';
import { getPresentations, type IdentifiedPresentation } from '../shapes/product';

type Product = StoreDocument<'products'>;

/** For a price that has no earlier margin to keep. */
export const FALLBACK_MARGIN_PERCENT = 20;

export const PRICE_ROUNDING_STEPS_CENTS = [50, 100, 500] as const;

export interface PriceProposal {
  product: Product;
  presentation: IdentifiedPresentation;
  /** Before rounding. */
  targetCents: Cents;
  /** What the price must cover, per base unit. Undefined when it is unknown or hidden. */
  costCents: Cents | undefined;
  /** The purchase costs per base unit, when the cost rose and the price did not follow. */
  rise?: { fromCents: Cents; toCents: Cents };
  /** The target gives FALLBACK_MARGIN_PERCENT. */
  isFallback?: boolean;
}

/** The default presentation, and those that `repricePresentations` does not keep in proportion to it. */
function listPricedPresentations(product: Product): IdentifiedPresentation[] {
  const [base, ...others] = getPresentations(product);
  return [base, ...others.filter((presentation) => !isPricedInProportion(presentation, base))];
}

function findCostRise(product: Product, cost: CostVersion): PriceProposal['rise'] {
  const [{ priceCents }] = getPresentations(product);
  const fromCents = findCostBeforeRise(getCostHistory(cost), priceCents);
  const { costCents } = getPurchaseCost(cost);
  return fromCents && fromCents < costCents ? { fromCents, toCents: costCents } : undefined;
}

function proposeProductPrices(product: Product, cost: CostVersion): PriceProposal[] {
  const costCents = getPricingCost(cost);
  const rise = findCostRise(product, cost);
  return listPricedPresentations(product).flatMap((presentation) => {
    const { priceCents, factorMilli } = presentation;
    const proposal = { product, presentation, costCents, rise };
    const targetCents = rise
      ? toCents(scaleInteger(priceCents, rise.toCents, rise.fromCents))
      : priceCents;
    if (calculateUnitLoss({ priceCents: targetCents, factorMilli }, costCents) === 0)
      return rise ? [{ ...proposal, targetCents }] : [];

    const unitCents = calculateLineTotal({ unitPriceCents: costCents, quantityMilli: factorMilli });
    const fallbackCents = toCents(scaleInteger(unitCents, 100, 100 - FALLBACK_MARGIN_PERCENT));
    return [{ ...proposal, targetCents: fallbackCents, isFallback: true }];
  });
}

/** New prices for the `products` whose cost rose since their price was set, or is above it. */
export function proposeMarginPrices(
  products: readonly Product[],
  documents: DocumentReader,
): PriceProposal[] {
  return products.filter(hasFixedPrice).flatMap((product) => {
    const cost = getCostVersion(product, documents);
    return cost ? proposeProductPrices(product, cost) : [];
  });
}

/** The products with a regular price below cost. Empty for a member who may not read costs. */
export function listProductsSoldAtLoss(
  products: readonly Product[],
  documents: DocumentReader,
): Product[] {
  return products.filter((product) => {
    const cost = hasFixedPrice(product) && getCostVersion(product, documents);
    if (!cost) return false;
    const costCents = getPricingCost(cost);
    // Most products end here, without the rounding of costs and the sorting of presentations.
    const isEveryCostCovered = Object.values(product.presentations).every(
      ({ priceCents, factorMilli }) => priceCents * ONE_UNIT >= costCents * factorMilli,
    );
    if (isEveryCostCovered) return false;
    return listPricedPresentations(product).some(
      (price) => calculateUnitLoss(price, costCents) > 0,
    );
  });
}

/** `basisPoints` is negative for a decrease. */
export function proposePercentagePrices(
  products: readonly Product[],
  basisPoints: number,
  documents: DocumentReader,
): PriceProposal[] {
  return products.filter(hasFixedPrice).flatMap((product) => {
    const cost = getCostVersion(product, documents);
    return listPricedPresentations(product).map((presentation) => ({
      product,
      presentation,
      targetCents: applyPercentage(presentation.priceCents, basisPoints),
      costCents: cost && getPricingCost(cost),
    }));
  });
}

/** Rounds up, so that no margin is lost. A decrease never becomes an increase. */
export function roundProposedPrice(
  { targetCents, presentation }: PriceProposal,
  stepCents: number,
): Cents {
  const limitCents =
    targetCents <= presentation.priceCents ? presentation.priceCents : MAX_PRICE_CENTS;
  return toCents(Math.min(Math.ceil(targetCents / stepCents) * stepCents, limitCents));
}

export interface PriceChange {
  productId: string;
  presentationId: string;
  priceCents: Cents;
}

/** A presentation that is priced in proportion to the default one follows it. */
export function buildPriceUpdates(
  priceChanges: readonly PriceChange[],
  documents: DocumentReader,
): ProductChange[] {
  return [...groupBy(priceChanges, (change) => change.productId)].flatMap(([productId, group]) => {
    const product = documents.getDocument('products', productId);
    if (!product) return [];
    const [base] = getPresentations(product);
    const baseChange = group.find((change) => change.presentationId === base.id);
    const presentations = repricePresentations(product, (baseChange ?? base).priceCents);
    for (const { presentationId, priceCents } of group) {
      const presentation = presentations[presentationId];
      if (presentation) presentations[presentationId] = { ...presentation, priceCents };
    }
    return buildProductUpdates(product, { presentations });
  });
}
