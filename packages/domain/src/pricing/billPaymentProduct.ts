import { z } from 'zod';

import { moneyTextSchema, nameSchema } from '../core/fieldSchemas';
import { ONE_UNIT, ZERO_MILLI } from '../core/units';
import { DEFAULT_PRODUCT_DETAILS, type ProductDetails } from '../shapes/product';

export const billPaymentFormSchema = z.object({
  name: nameSchema,
  commissionCents: moneyTextSchema,
});

interface BillPaymentFields extends z.output<typeof billPaymentFormSchema> {
  category: string;
  presentationId: string;
  presentationLabel: string;
}

/** The payload that creates a top-up or bill payment. A commission is a service, so it carries 16% IVA. */
export function buildBillPaymentProduct(fields: BillPaymentFields) {
  const details: ProductDetails = {
    ...DEFAULT_PRODUCT_DETAILS,
    name: fields.name,
    category: fields.category,
    taxRate: 'iva16',
    isBillPayment: true,
    isFavorite: true,
    tracksStock: false,
    presentations: {
      [fields.presentationId]: {
        kind: 'piece',
        label: fields.presentationLabel,
        factorMilli: ONE_UNIT,
        priceCents: fields.commissionCents,
        barcode: null,
        sortIndex: 0,
      },
    },
  };
  return { details, cost: null, startingStockMilli: ZERO_MILLI };
}
