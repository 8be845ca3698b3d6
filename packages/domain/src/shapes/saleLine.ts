import { z } from 'zod';

import { discountSchema, type AppliedDiscount } from './discount';
import {
  baseUnitSchema,
  iepsBasisPointsSchema,
  presentationKindSchema,
  taxRateSchema,
} from './product';
import { idSchema, nameSchema } from '../core/fieldSchemas';
import {
  positiveAmountSchema,
  positiveQuantitySchema,
  priceSchema,
  type Cents,
  type Milli,
} from '../core/units';

/** Keeps the largest sale inside one upload. */
export const MAX_SALE_LINE_COUNT = 200;

/** A line as the phone sends it: a copy of the catalog at the time of the sale, without totals. */
export const saleLineInputSchema = z.object({
  /** Null, like `presentationId`, for an item that is not in the catalog. */
  productId: idSchema.nullable(),
  presentationId: idSchema.nullable(),
  name: nameSchema,
  presentationLabel: z.string().max(120),
  presentationKind: presentationKindSchema,
  baseUnit: baseUnitSchema,
  factorMilli: positiveQuantitySchema,
  quantityMilli: positiveQuantitySchema,
  unitPriceCents: priceSchema,
  /** Set when the line is sold by amount ("20 pesos of ham"). It replaces price × quantity. */
  fixedAmountCents: positiveAmountSchema.nullable(),
  discount: discountSchema.nullable(),
  /** Null when the product had no rate yet, and for an item that is not in the catalog. */
  taxRate: taxRateSchema.nullable(),
  iepsBasisPoints: iepsBasisPointsSchema,
  costVersionId: idSchema.nullable(),
  tracksStock: z.boolean(),
});
export type SaleLineInput = z.infer<typeof saleLineInputSchema>;

/** What `priceCart` makes of a line. */
export interface LinePrice {
  /** Before discounts. */
  subtotalCents: Cents;
  /** In the order of their application. */
  discounts: AppliedDiscount[];
  /** After discounts, including tax. */
  totalCents: Cents;
}

export interface SaleLine extends Omit<SaleLineInput, 'discount'>, LinePrice {
  baseQuantityMilli: Milli;
  /** How much of `quantityMilli` has been returned. */
  returnedMilli: Milli;
  /** How much of `totalCents` returns have paid back. */
  refundedCents: Cents;
}
