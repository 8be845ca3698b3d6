import { z } from 'zod';

import { moneyTextSchema, nameSchema } from '../core/fieldSchemas';
import { ONE_UNIT } from '../core/units';
import { DEFAULT_PRODUCT_DETAILS, type ProductDetails } from '../shapes/product';

/** What the counter asks about something that the catalog lacks. */
export const newProductFormSchema = z.object({ name: nameSchema, price: moneyTextSchema });
export type NewProductForm = z.output<typeof newProductFormSchema>;

/** A product sold by the piece, with the catalog's defaults for everything else. */
export function buildNewProductDetails(
  { name, price }: NewProductForm,
  piece: { id: string; label: string },
  barcode: string | null,
): ProductDetails {
  return {
    ...DEFAULT_PRODUCT_DETAILS,
    name,
    barcodes: barcode ? [barcode] : [],
    presentations: {
      [piece.id]: {
        kind: 'piece',
        label: piece.label,
        factorMilli: ONE_UNIT,
        priceCents: price,
        barcode: null,
        sortIndex: 0,
      },
    },
  };
}
