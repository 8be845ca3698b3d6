import { z } from 'zod';

import { discountSchema, type AppliedDiscount } from './discount';
import {
  baseUnitSchema,
  iepsBasisPointsSchema,
  presentationKindSchema,
  taxRateSchema,
} from './product';
import { linePromotionSchema, type LinePromotion } from './promotion';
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
/** A stored sale has a line of its own for each deposit and principal. */
export const MAX_STORED_LINE_COUNT = 3 * MAX_SALE_LINE_COUNT;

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
  /** The cashier typed `unitPriceCents` over the catalog's price, which needs `applyDiscounts`. */
  isPriceTyped: z.literal(true).optional(),
  /** Set when the line is sold by amount ("20 pesos of ham"). It replaces price × quantity. */
  fixedAmountCents: positiveAmountSchema.nullable(),
  discount: discountSchema.nullable(),
  /** Null when the product had no rate yet, and for an item that is not in the catalog. */
  taxRate: taxRateSchema.nullable(),
  iepsBasisPoints: iepsBasisPointsSchema,
  costVersionId: idSchema.nullable(),
  tracksStock: z.boolean(),
  /** In a cart, all that cover the line. In a sale, the one that it got. */
  promotions: z.array(linePromotionSchema).optional(),
  /** For a returnable product: the deposit per container, and how many empty ones the customer brought. */
  deposit: z.object({ unitCents: priceSchema.min(1), broughtCount: z.int().min(0) }).optional(),
  /** For a top-up or bill payment: the amount collected for its provider. `unitPriceCents` is the commission. */
  principalCents: priceSchema.min(1).optional(),
});
export type SaleLineInput = z.infer<typeof saleLineInputSchema>;

/** What `priceCart` makes of a line. No amount here includes its deposit or principal. */
export interface LinePrice {
  /** Before discounts. */
  subtotalCents: Cents;
  /** In the order of their application. */
  discounts: AppliedDiscount[];
  /** After discounts, including tax. */
  totalCents: Cents;
  /** The promotion that counted the line. What it took off, if anything, is in `discounts`. */
  promotion?: LinePromotion;
}

export interface SaleLine
  extends Omit<SaleLineInput, 'discount' | 'promotions' | 'deposit' | 'principalCents'>, LinePrice {
  /** Absent for goods. Ask `isIncomeLine` whether the line is income. */
  kind?: 'deposit' | 'principal' | 'commission';
  baseQuantityMilli: Milli;
  /** How much of `quantityMilli` has been returned. */
  returnedMilli: Milli;
  /** How much of `totalCents` returns have paid back. */
  refundedCents: Cents;
}
