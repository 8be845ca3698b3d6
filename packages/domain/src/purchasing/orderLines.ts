import { z } from 'zod';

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
import { getCostVersion } from '../inventory/averageCost';
import { createQuantityFieldSchema } from '../inventory/stockAdjustment';
import type { Product, PurchaseCost } from '../shapes/catalog';
import { getSaleUnit } from '../shapes/measuredUnits';
import type { BaseUnit, IdentifiedPresentation } from '../shapes/product';
import type { OrderLine } from '../shapes/purchasing';

/** A measured line takes decimals, and every other line takes whole units. */
export const getOrderLineUnit = (line: OrderLine): BaseUnit => getSaleUnit(line.presentationKind);

/** `totalCents` for `quantityMilli`, as the cost of one unit. */
const divideCost = (totalCents: Cents, quantityMilli: Milli): Cents =>
  toCents(Math.min(scaleInteger(totalCents, ONE_UNIT, quantityMilli), MAX_PRICE_CENTS));

/** A line that was entered by its total keeps that total. */
export function setOrderLineQuantity(line: OrderLine, quantityMilli: Milli): OrderLine {
  return line.totalCostCents === undefined
    ? { ...line, quantityMilli }
    : { ...line, quantityMilli, unitCostCents: divideCost(line.totalCostCents, quantityMilli) };
}

/** Gives `line` with the typed fields. `cost` is for one unit, or with `isCostTotal` for the whole line. */
export const createOrderLineFormSchema = (line: OrderLine) =>
  z
    .object({
      quantity: createQuantityFieldSchema(getOrderLineUnit(line)),
      cost: allowBlank(moneyTextSchema),
      isCostTotal: z.boolean(),
      expiryDate: z.iso.date().nullable(),
    })
    .transform(({ quantity, cost, isCostTotal, expiryDate }) => {
      const { totalCostCents: _totalCostCents, expiryDate: _expiryDate, ...fields } = line;
      const editedLine = {
        ...fields,
        unitCostCents: cost,
        ...(isCostTotal && cost !== null && { totalCostCents: cost }),
        ...(expiryDate && { expiryDate }),
      };
      return setOrderLineQuantity(editedLine, quantity);
    });

export const hasOversizedOrderLine = (lines: readonly OrderLine[]) =>
  lines.some((line) => calculateBaseQuantity(line) > MAX_QUANTITY_MILLI);

/** Goods with different expiry dates stay on separate lines. */
export const getOrderLineKey = (line: OrderLine) =>
  `${line.productId}/${line.presentationId}/${line.expiryDate ?? ''}`;

export const calculateOrderLineTotal = ({
  totalCostCents,
  unitCostCents,
  quantityMilli,
}: OrderLine): Cents =>
  totalCostCents ??
  calculateLineTotal({ unitPriceCents: unitCostCents ?? ZERO_CENTS, quantityMilli });

export const calculateOrderTotal = (lines: readonly OrderLine[]): Cents =>
  sumCents(lines.map(calculateOrderLineTotal));

/** The cost of a base unit over `lines`, which all have a cost. */
export const calculateBaseUnitCost = (lines: readonly OrderLine[]): Cents =>
  divideCost(calculateOrderTotal(lines), sumMilli(lines.map(calculateBaseQuantity)));

/** A box of 24 bought at 100.00 costs 4.17 a piece, which multiplies back to 100.08. */
function calculatePackageCost({ costCents, packageCost }: PurchaseCost, factorMilli: Milli): Cents {
  if (packageCost?.factorMilli === factorMilli) return packageCost.unitCostCents;
  return toCents(Math.min(scaleInteger(costCents, factorMilli, ONE_UNIT), MAX_PRICE_CENTS));
}

/** `costCents`, with what it needs to give the exact cost of `line` when that was bought at it. */
export function buildPurchaseCost(costCents: Cents, line: OrderLine | undefined): PurchaseCost {
  if (!line?.unitCostCents) return { costCents };
  const { factorMilli, unitCostCents } = line;
  const isBoughtAtCost = divideCost(unitCostCents, factorMilli) === costCents;
  return isBoughtAtCost && calculatePackageCost({ costCents }, factorMilli) !== unitCostCents
    ? { costCents, packageCost: { factorMilli, unitCostCents } }
    : { costCents };
}

/** What `factorMilli` base units cost when they were last bought. Null when it is unknown or hidden. */
export function getLastUnitCost(
  {
    product,
    factorMilli,
    lastLine,
  }: { product: Product; factorMilli: Milli; lastLine?: OrderLine },
  documents: DocumentReader,
): Cents | null {
  const version = getCostVersion(product, documents);
  if (!version) return null;
  // A receipt of format 1 left its package cost only in its own line.
  const purchase = version.purchase ?? buildPurchaseCost(version.costCents, lastLine);
  return calculatePackageCost(purchase, factorMilli);
}

interface OrderLineSource {
  product: StoreDocument<'products'>;
  presentation: IdentifiedPresentation;
  quantityMilli: Milli;
  /** The product's line in the latest receipt that the phone holds. */
  lastLine?: OrderLine;
}

/** Builds a line at the product's last purchase cost. */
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
    unitCostCents: getLastUnitCost({ ...source, factorMilli: presentation.factorMilli }, documents),
  };
}

export const findMatchingOrderLine = (lines: readonly OrderLine[], line: OrderLine) =>
  lines.find((other) => getOrderLineKey(other) === getOrderLineKey(line));

/**
 * Quantities add, and the cost of `line` takes precedence. When either was entered by its total, the totals add
 * instead.
 */
function mergeOrderLines(existing: OrderLine, line: OrderLine): OrderLine {
  const pair = [existing, line];
  const addsTotals =
    pair.some(({ totalCostCents }) => totalCostCents !== undefined) &&
    pair.every(({ unitCostCents }) => unitCostCents !== null);
  const { totalCostCents: _totalCostCents, ...fields } = line;
  return setOrderLineQuantity(
    addsTotals ? { ...fields, totalCostCents: calculateOrderTotal(pair) } : fields,
    sumMilli(pair.map(({ quantityMilli }) => quantityMilli)),
  );
}

/** Appends `line`, or merges it with the line of the same presentation. */
export function addOrderLine(lines: readonly OrderLine[], line: OrderLine): OrderLine[] {
  const existing = findMatchingOrderLine(lines, line);
  if (!existing) return [...lines, line];
  return lines.map((other) => (other === existing ? mergeOrderLines(existing, line) : other));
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
