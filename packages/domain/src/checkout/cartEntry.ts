import { z } from 'zod';

import { idSchema } from '../core/fieldSchemas';
import {
  calculateBaseQuantity,
  ONE_UNIT,
  positiveQuantitySchema,
  scaleInteger,
  toMilli,
  type Cents,
  type Milli,
} from '../core/units';
import { getUnitPrice } from '../customers/unitPrice';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { calculateBestQuantity } from '../pricing/saleByAmount';
import { isMeasuredKind, isMeasuredLine } from '../shapes/measuredUnits';
import { DEFAULT_PRODUCT_DETAILS, type IdentifiedPresentation } from '../shapes/product';
import { saleLineInputSchema } from '../shapes/saleLine';

export const cartEntrySchema = saleLineInputSchema.extend({
  id: idSchema,
  /** The cashier typed the price, so neither the catalog nor a price list changes it. */
  isOpenPrice: z.boolean(),
  /** The scanned code of something that is not in the catalog, so that its next scan adds to this line. */
  unlistedBarcode: z.string().optional(),
  /** The storefront order that asked for this line. */
  storefrontOrderId: idSchema.optional(),
});
export type CartEntry = z.infer<typeof cartEntrySchema>;

const copyPresentation = (presentation: IdentifiedPresentation) => ({
  presentationId: presentation.id,
  presentationLabel: presentation.label,
  presentationKind: presentation.kind,
  factorMilli: presentation.factorMilli,
});

const copyProduct = (product: StoreDocument<'products'>) => ({
  productId: product.id,
  name: product.name,
  baseUnit: product.baseUnit,
  taxRate: product.taxRate,
  iepsBasisPoints: product.iepsBasisPoints,
  costVersionId: product.costVersionId,
  tracksStock: product.tracksStock,
});

/** Keeps the containers that the customer brought. Returns `line` itself when its deposit is the product's. */
function setLineDeposit(line: CartEntry, { depositCents }: StoreDocument<'products'>): CartEntry {
  if ((depositCents ?? undefined) === line.deposit?.unitCents) return line;
  const broughtCount = line.deposit?.broughtCount ?? 0;
  return { ...line, deposit: depositCents ? { unitCents: depositCents, broughtCount } : undefined };
}

/** One unit of the presentation, at its shelf price. */
export function buildProductLine(
  id: string,
  product: StoreDocument<'products'>,
  presentation: IdentifiedPresentation,
): CartEntry {
  const line = {
    ...copyProduct(product),
    ...copyPresentation(presentation),
    id,
    quantityMilli: ONE_UNIT,
    unitPriceCents: presentation.priceCents,
    fixedAmountCents: null,
    discount: null,
    isOpenPrice: product.isOpenPrice && !product.isBillPayment,
  };
  return setLineDeposit(line, product);
}

/** One piece of something that is not in the catalog. */
export function buildUnlistedLine(
  line: Pick<CartEntry, 'id' | 'name' | 'presentationLabel' | 'unitPriceCents' | 'unlistedBarcode'>,
): CartEntry {
  return {
    ...line,
    productId: null,
    presentationId: null,
    presentationKind: 'piece',
    baseUnit: 'piece',
    factorMilli: ONE_UNIT,
    quantityMilli: ONE_UNIT,
    fixedAmountCents: null,
    taxRate: DEFAULT_PRODUCT_DETAILS.taxRate,
    iepsBasisPoints: 0,
    costVersionId: null,
    tracksStock: false,
    discount: null,
    isOpenPrice: true,
  };
}

/** Returns undefined when `quantityMilli` is not positive or is over the limit. */
export function setLineQuantity(line: CartEntry, quantityMilli: number): CartEntry | undefined {
  const quantity = positiveQuantitySchema.safeParse(quantityMilli);
  return quantity.success
    ? { ...line, quantityMilli: quantity.data, fixedAmountCents: null }
    : undefined;
}

/** Sells the line by amount. Returns undefined when `amountCents` buys no valid quantity. */
export function setLineAmount(line: CartEntry, amountCents: Cents): CartEntry | undefined {
  if (line.unitPriceCents === 0) return undefined;
  const sizedLine = setLineQuantity(line, calculateBestQuantity(line, amountCents));
  return sizedLine && { ...sizedLine, fixedAmountCents: amountCents };
}

/** A line sold by amount keeps its quantity at a new price, because the goods are already measured. */
export function setLinePrice(line: CartEntry, unitPriceCents: Cents): CartEntry {
  return unitPriceCents === line.unitPriceCents
    ? line
    : { ...line, unitPriceCents, fixedAmountCents: null };
}

function convertQuantity(line: CartEntry, presentation: IdentifiedPresentation): Milli {
  const baseMilli = calculateBaseQuantity(line);
  if (isMeasuredKind(presentation.kind))
    return toMilli(Math.max(scaleInteger(baseMilli, ONE_UNIT, presentation.factorMilli), 1));
  if (!isMeasuredLine(line)) return line.quantityMilli;
  return toMilli(Math.max(scaleInteger(baseMilli, 1, presentation.factorMilli), 1) * ONE_UNIT);
}

/** Keeps the count between counted presentations, and the nearest quantity to or from a measured one. */
export function setLinePresentation(
  line: CartEntry,
  presentation: IdentifiedPresentation,
): CartEntry {
  if (presentation.id === line.presentationId) return line;
  return {
    ...line,
    ...copyPresentation(presentation),
    quantityMilli: convertQuantity(line, presentation),
    unitPriceCents: line.isOpenPrice ? line.unitPriceCents : presentation.priceCents,
    fixedAmountCents: null,
  };
}

/** Copies the current catalog and the customer's price into the line. Returns `line` itself when nothing differs. */
export function repriceLine(
  line: CartEntry,
  customerId: string | null,
  documents: DocumentReader,
): CartEntry {
  if (!line.productId || !line.presentationId) return line;
  const product = documents.getDocument('products', line.productId);
  const fields = product?.presentations[line.presentationId];
  if (!product || !fields) return line;

  const presentation = { ...fields, id: line.presentationId };
  const copy = { ...copyProduct(product), ...copyPresentation(presentation) };
  const isCurrent = Object.entries(copy).every(
    ([key, value]) => line[key as keyof typeof copy] === value,
  );
  const currentLine = setLineDeposit(isCurrent ? line : { ...line, ...copy }, product);
  return line.isOpenPrice
    ? currentLine
    : setLinePrice(
        currentLine,
        getUnitPrice({ productId: product.id, presentation, customerId }, documents),
      );
}
