import { z } from 'zod';

import { idSchema } from '../core/fieldSchemas';
import { sumCents, type Cents } from '../core/units';
import { buildSaleLine, saleLineInputSchema, type SaleLineInput } from '../sales/saleLines';

export const cartSchema = z.object({
  /** Fixed before payment, so that a repeated commit of this cart is refused as a duplicate. */
  saleId: idSchema,
  customerId: idSchema.nullable(),
  lines: z.array(saleLineInputSchema),
});
export type Cart = z.infer<typeof cartSchema>;

export function createEmptyCart(saleId: string): Cart {
  return { saleId, customerId: null, lines: [] };
}

export function getSaleLineInputs(cart: Cart): SaleLineInput[] {
  return cart.lines;
}

export function calculateCartTotal(cart: Cart): Cents {
  return sumCents(getSaleLineInputs(cart).map((line) => buildSaleLine(line).totalCents));
}
