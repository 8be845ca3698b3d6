import { z } from 'zod';

import { buildUnlistedLine, type CartEntry } from './cartEntry';
import { normalizeBarcode } from '../core/barcode';
import { allowBlank, moneyTextSchema, nameSchema } from '../core/fieldSchemas';
import { ONE_UNIT } from '../core/units';
import {
  BASE_PRESENTATION_KINDS,
  baseUnitSchema,
  DEFAULT_PRODUCT_DETAILS,
  type ProductDetails,
} from '../shapes/product';

/** What the counter asks about something that the catalog lacks. */
export const newProductFormSchema = z.object({
  name: nameSchema,
  baseUnit: baseUnitSchema,
  price: moneyTextSchema,
  cost: allowBlank(moneyTextSchema),
});
export type NewProductForm = z.output<typeof newProductFormSchema>;

/** A product sold by its base unit, with the catalog's defaults for everything else. */
export function buildNewProductDetails(
  { name, baseUnit, price }: NewProductForm,
  presentation: { id: string; label: string },
  barcode: string | null,
): ProductDetails {
  return {
    ...DEFAULT_PRODUCT_DETAILS,
    name,
    baseUnit,
    barcodes: barcode ? [barcode] : [],
    presentations: {
      [presentation.id]: {
        kind: BASE_PRESENTATION_KINDS[baseUnit],
        label: presentation.label,
        factorMilli: ONE_UNIT,
        priceCents: price,
        barcode: null,
        sortIndex: 0,
      },
    },
  };
}

/** One base unit of the same thing, for this sale only. */
export function buildNewProductLine(
  { name, baseUnit, price }: NewProductForm,
  { id, label }: { id: string; label: string },
  barcode: string | null,
): CartEntry {
  return {
    ...buildUnlistedLine({ id, name, presentationLabel: label, unitPriceCents: price }),
    baseUnit,
    presentationKind: BASE_PRESENTATION_KINDS[baseUnit],
    ...(barcode && { unlistedBarcode: normalizeBarcode(barcode) }),
  };
}
