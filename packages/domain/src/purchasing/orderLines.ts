import { z } from 'zod';

import type { NewCost } from '../catalog/productItems';
import { groupBy } from '../core/arrays';
import { allowBlank, moneyTextSchema } from '../core/fieldSchemas';
import {
  calculateBaseQuantity,
  calculateLineTotal,
  MAX_PRICE_CENTS,
  MAX_QUANTITY_MILLI,
  ONE_UNIT,
  scaleInteger,
  sumCents,
  sumMilli,
  toCents,
  ZERO_CENTS,
  type Cents,
  type Milli,
} from '../core/units';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { createQuantityFieldSchema } from '../inventory/stockAdjustment';
import { getBaseUnitCost } from '../inventory/stockFigures';
import type { CostVersion } from '../shapes/catalog';
import { getSaleUnit } from '../shapes/measuredUnits';
import type { BaseUnit, IdentifiedPresentation } from '../shapes/product';
import type { OrderLine } from '../shapes/purchasing';

/** A measured line takes decimals, and every other line takes whole units. */
export const getOrderLineUnit = (line: OrderLine): BaseUnit => getSaleUnit(line.presentationKind);

export const createOrderLineFormSchema = (line: OrderLine) =>
  z.object({
    quantityMilli: createQuantityFieldSchema(getOrderLineUnit(line)),
    unitCostCents: allowBlank(moneyTextSchema),
  });

export const hasOversizedOrderLine = (lines: readonly OrderLine[]) =>
  lines.some((line) => calculateBaseQuantity(line) > MAX_QUANTITY_MILLI);

export const getOrderLineKey = (line: OrderLine) => `${line.productId}/${line.presentationId}`;

export const calculateOrderLineTotal = ({ unitCostCents, quantityMilli }: OrderLine): Cents =>
  calculateLineTotal({ unitPriceCents: unitCostCents ?? ZERO_CENTS, quantityMilli });

export const calculateOrderTotal = (lines: readonly OrderLine[]): Cents =>
  sumCents(lines.map(calculateOrderLineTotal));

/** The average cost of a base unit over the lines with a known cost. Undefined when nothing was charged. */
function calculateAverageCost(lines: readonly OrderLine[]): Cents | undefined {
  const costedLines = lines.filter((line) => line.unitCostCents !== null);
  const totalCents = calculateOrderTotal(costedLines);
  const baseQuantityMilli = sumMilli(costedLines.map(calculateBaseQuantity));
  if (totalCents === 0 || baseQuantityMilli === 0) return undefined;
  return toCents(Math.min(scaleInteger(totalCents, ONE_UNIT, baseQuantityMilli), MAX_PRICE_CENTS));
}

/** A box of 24 bought at 100.00 costs 4.17 a piece, which multiplies back to 100.08. */
function calculatePackageCost({ costCents, packageCost }: CostVersion, factorMilli: Milli): Cents {
  if (packageCost?.factorMilli === factorMilli) return packageCost.unitCostCents;
  return toCents(Math.min(scaleInteger(costCents, factorMilli, ONE_UNIT), MAX_PRICE_CENTS));
}

/** The fields with which `version` gives the exact cost of `line`. Undefined when it needs none, or is another cost. */
export function getPackageCostFields(version: CostVersion, line: OrderLine) {
  const { factorMilli, unitCostCents } = line;
  if (unitCostCents === null || calculateAverageCost([line]) !== version.costCents)
    return undefined;
  return calculatePackageCost(version, factorMilli) === unitCostCents
    ? undefined
    : { packageCost: { factorMilli, unitCostCents } };
}

function estimateUnitCost(
  { product, presentation, lastLine }: OrderLineSource,
  documents: DocumentReader,
): Cents | null {
  const { costVersionId } = product;
  const version = costVersionId ? documents.getDocument('costVersions', costVersionId) : undefined;
  if (!version) return null;
  // A receipt of format 1 left its package cost only in its own line.
  const lastLineFields = lastLine && getPackageCostFields(version, lastLine);
  return calculatePackageCost({ ...lastLineFields, ...version }, presentation.factorMilli);
}

interface OrderLineSource {
  product: StoreDocument<'products'>;
  presentation: IdentifiedPresentation;
  quantityMilli: Milli;
  /** The product's line in the latest receipt that the phone holds. */
  lastLine?: OrderLine;
}

/** Builds a line at the product's current cost. */
export function buildOrderLine(source: OrderLineSource, documents: DocumentReader): OrderLine {
  const { product, presentation, quantityMilli } = source;
  return {
    productId: product.id,
    name: product.name,
    baseUnit: product.baseUnit,
    presentationId: presentation.id,
    presentationLabel: presentation.label,
    presentationKind: presentation.kind,
    factorMilli: presentation.factorMilli,
    quantityMilli,
    unitCostCents: estimateUnitCost(source, documents),
  };
}

export const findMatchingOrderLine = (lines: readonly OrderLine[], line: OrderLine) =>
  lines.find((other) => getOrderLineKey(other) === getOrderLineKey(line));

/** Appends `line`, or merges it with the line of the same presentation: quantities add, and its cost wins. */
export function addOrderLine(lines: readonly OrderLine[], line: OrderLine): OrderLine[] {
  const existing = findMatchingOrderLine(lines, line);
  if (!existing) return [...lines, line];
  const quantityMilli = sumMilli([existing.quantityMilli, line.quantityMilli]);
  return lines.map((other) => (other === existing ? { ...line, quantityMilli } : other));
}

/** Replaces a line in its position. When another line has the new presentation, the two become one. */
export function replaceOrderLine(
  lines: readonly OrderLine[],
  previous: OrderLine,
  replacement: OrderLine,
): OrderLine[] {
  return lines
    .map((line) => (getOrderLineKey(line) === getOrderLineKey(previous) ? replacement : line))
    .reduce<OrderLine[]>(addOrderLine, []);
}

/** Returns, by product id, the costs that the received `lines` change. */
export function buildReceiptCosts(
  lines: readonly OrderLine[],
  documents: DocumentReader,
  createId: () => string,
): Record<string, NewCost> {
  const costs: Record<string, NewCost> = {};
  for (const [productId, productLines] of groupBy(lines, (line) => line.productId)) {
    const product = documents.getDocument('products', productId);
    const costCents = calculateAverageCost(productLines);
    if (product && costCents !== undefined && costCents !== getBaseUnitCost(product, documents))
      costs[productId] = { versionId: createId(), costCents };
  }
  return costs;
}
