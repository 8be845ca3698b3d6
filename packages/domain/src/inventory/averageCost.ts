import { scaleInteger, toCents, type Cents, type Milli } from '../core/units';
import type { DocumentReader } from '../documents/types';
import type { Product, ProductCost, PurchaseCost } from '../shapes/catalog';

interface AverageCostInput {
  /** The stock before the delivery. */
  stockMilli: Milli;
  /** Per base unit, or null when it is unknown. */
  costCents: Cents | null;
  receivedMilli: Milli;
  /** Per base unit. */
  receivedCostCents: Cents;
}

/** The weighted average cost of a base unit after a delivery. With no cost or no stock, it is the delivery's. */
export function calculateAverageCost({
  stockMilli,
  costCents,
  receivedMilli,
  receivedCostCents,
}: AverageCostInput): Cents {
  if (costCents === null || stockMilli <= 0) return receivedCostCents;
  const totalValue =
    BigInt(stockMilli) * BigInt(costCents) + BigInt(receivedMilli) * BigInt(receivedCostCents);
  return toCents(scaleInteger(totalValue, 1, stockMilli + receivedMilli));
}

/** Undefined when the product has no cost or the member may not read it. */
export const getCostVersion = ({ costVersionId }: Product, documents: DocumentReader) =>
  costVersionId ? documents.getDocument('costVersions', costVersionId) : undefined;

/** The fields that make `costVersionId` the current cost of an existing `product`. */
export const buildCostVersionFields = (product: Product, costVersionId: string | null) => ({
  costVersionId,
  ...(!product.costVersionId && costVersionId && { backfillCostVersionId: costVersionId }),
});

export const getPurchaseCost = ({ costCents, purchase }: ProductCost): PurchaseCost =>
  purchase ?? { costCents };

/** What a price must cover, per base unit: the goods in stock and their replacement, whichever costs more. */
export const getPricingCost = ({ costCents, purchase }: ProductCost): Cents =>
  purchase && purchase.costCents > costCents ? purchase.costCents : costCents;
