import { randomUUID } from 'node:crypto';

import {
  BASE_PRESENTATION_KINDS,
  DEFAULT_PRODUCT_DETAILS,
  getPresentations,
  priceCart,
  toCents,
  toMilli,
  type Discount,
  type ItemPayload,
  type LinePromotion,
  type PaymentMethod,
  type PresentationKind,
  type ProductDetails,
  type SaleInput,
  type SaleLineInput,
  type SalePayment,
  type StoreDocument,
} from '@marchante/domain';

const PRESENTATION_LABELS: Record<PresentationKind, string> = {
  piece: 'Pieza',
  kilo: 'Kilo',
  halfKilo: 'Medio kilo',
  meter: 'Metro',
  liter: 'Litro',
  box: 'Caja',
  other: 'Paquete',
};

interface PresentationOptions {
  kind: PresentationKind;
  factorMilli: number;
  priceCents: number;
  label?: string;
  barcode?: string;
}

export interface ProductOptions extends Partial<
  Omit<ProductDetails, 'presentations' | 'lowStockMilli'>
> {
  /** The price of one base unit. */
  priceCents?: number;
  /** Of the base unit's presentation. */
  label?: string;
  costCents?: number;
  /** Null leaves the stock unknown. */
  stockMilli?: number | null;
  lowStockMilli?: number;
  /** Presentations after the base unit's. */
  otherPresentations?: PresentationOptions[];
}

export function buildProductPayload(options: ProductOptions = {}): ItemPayload<'product.create'> {
  const {
    name = 'Producto',
    priceCents = 1000,
    label,
    costCents,
    stockMilli = options.tracksStock === false ? null : 0,
    lowStockMilli,
    otherPresentations = [],
    ...details
  } = options;
  const basePresentation: PresentationOptions = {
    kind: BASE_PRESENTATION_KINDS[details.baseUnit ?? 'piece'],
    factorMilli: 1000,
    priceCents,
    ...(label && { label }),
  };
  const presentations = [basePresentation, ...otherPresentations].map((presentation, sortIndex) => [
    randomUUID(),
    { label: PRESENTATION_LABELS[presentation.kind], barcode: null, sortIndex, ...presentation },
  ]);
  return {
    details: {
      ...DEFAULT_PRODUCT_DETAILS,
      taxRate: 'iva0',
      ...details,
      name,
      lowStockMilli: lowStockMilli === undefined ? null : toMilli(lowStockMilli),
      presentations: Object.fromEntries(presentations),
    },
    cost:
      costCents === undefined ? null : { versionId: randomUUID(), costCents: toCents(costCents) },
    startingStockMilli: stockMilli === null ? null : toMilli(stockMilli),
  };
}

export interface LineOptions {
  product: StoreDocument<'products'>;
  quantityMilli?: number;
  presentationIndex?: number;
  unitPriceCents?: number;
  fixedAmountCents?: number;
  discountCents?: number;
  promotions?: LinePromotion[];
  /** The empty containers that the customer brings for a returnable product. */
  broughtCount?: number;
  principalCents?: number;
}

function buildLineInput({
  product,
  quantityMilli = 1000,
  presentationIndex = 0,
  unitPriceCents,
  fixedAmountCents,
  discountCents = 0,
  promotions,
  broughtCount = 0,
  principalCents,
}: LineOptions): SaleLineInput {
  const presentation = getPresentations(product)[presentationIndex];
  if (!presentation)
    throw new RangeError(`${product.name} has no presentation at index ${presentationIndex}`);
  const { name, baseUnit, taxRate, iepsBasisPoints, costVersionId, tracksStock } = product;
  return {
    name,
    baseUnit,
    taxRate,
    iepsBasisPoints,
    costVersionId,
    tracksStock,
    productId: product.id,
    presentationId: presentation.id,
    presentationLabel: presentation.label,
    presentationKind: presentation.kind,
    factorMilli: presentation.factorMilli,
    quantityMilli: toMilli(quantityMilli),
    unitPriceCents: toCents(unitPriceCents ?? presentation.priceCents),
    fixedAmountCents: fixedAmountCents === undefined ? null : toCents(fixedAmountCents),
    discount: discountCents ? { type: 'amount', amountCents: toCents(discountCents) } : null,
    ...(promotions && { promotions }),
    ...(product.depositCents && { deposit: { unitCents: product.depositCents, broughtCount } }),
    ...(principalCents && { principalCents: toCents(principalCents) }),
  };
}

export function buildPayment(
  method: PaymentMethod,
  amountCents: number,
  tenderedCents = amountCents,
): SalePayment {
  return {
    method,
    amountCents: toCents(amountCents),
    tenderedCents: toCents(tenderedCents),
    reference: null,
    chargeId: null,
  };
}

export interface SaleOptions {
  shiftId: string;
  lines: LineOptions[];
  /** Pays the exact total, unless `payments` is given. */
  method?: PaymentMethod;
  payments?: SalePayment[];
  customerId?: string | null;
  receiptNumber?: string;
  discount?: Discount | null;
}

export function buildSalePayload({
  shiftId,
  method = 'cash',
  payments,
  customerId = null,
  receiptNumber = 'Z-0001',
  discount = null,
  ...options
}: SaleOptions): SaleInput {
  const lines = options.lines.map(buildLineInput);
  const { totalCents } = priceCart({ lines, discount });
  return {
    receiptNumber,
    shiftId,
    customerId,
    lines,
    discount,
    payments: payments ?? [buildPayment(method, totalCents)],
  };
}
