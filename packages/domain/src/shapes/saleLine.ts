import { z } from 'zod';

import {
  baseUnitSchema,
  iepsBasisPointsSchema,
  presentationKindSchema,
  taxRateSchema,
} from './product';
import { idSchema, nameSchema } from '../core/fieldSchemas';
import {
  amountSchema,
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
  /** The line's own discount plus its share of the sale's. */
  discountCents: amountSchema,
  taxRate: taxRateSchema,
  iepsBasisPoints: iepsBasisPointsSchema,
  costVersionId: idSchema.nullable(),
  tracksStock: z.boolean(),
});
export type SaleLineInput = z.infer<typeof saleLineInputSchema>;

export interface SaleLine extends SaleLineInput {
  baseQuantityMilli: Milli;
  /** After the discount, including tax. */
  totalCents: Cents;
  /** How much of `quantityMilli` has been returned. */
  returnedMilli: Milli;
  /** How much of `totalCents` returns have paid back. */
  refundedCents: Cents;
}
