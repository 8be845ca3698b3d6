import { z } from 'zod';

import { baseUnitSchema, presentationKindSchema } from './product';
import {
  allowBlank,
  emailSchema,
  idSchema,
  nameSchema,
  noteSchema,
  phoneNumberSchema,
} from '../core/fieldSchemas';
import { positiveQuantitySchema, priceSchema, type Cents } from '../core/units';

/** Receiving writes up to three documents a line: stock, a cost version and the product. */
export const MAX_ORDER_LINE_COUNT = 140;

export const orderLineSchema = z.object({
  productId: idSchema,
  name: nameSchema,
  baseUnit: baseUnitSchema,
  presentationId: idSchema,
  presentationLabel: nameSchema,
  presentationKind: presentationKindSchema,
  factorMilli: positiveQuantitySchema,
  /** In units of the presentation. */
  quantityMilli: positiveQuantitySchema,
  /** The cost of one unit of the presentation, or null when it is unknown. */
  unitCostCents: priceSchema.nullable(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderLinesSchema = z.array(orderLineSchema).min(1).max(MAX_ORDER_LINE_COUNT);

export const orderDetailsSchema = z.object({
  supplierId: idSchema.nullable(),
  lines: orderLinesSchema,
  note: noteSchema,
});
export type OrderDetails = z.infer<typeof orderDetailsSchema>;

export const supplierDetailsSchema = z.object({
  name: nameSchema,
  phoneNumber: allowBlank(phoneNumberSchema),
  email: allowBlank(emailSchema),
  note: noteSchema,
});
export type SupplierDetails = z.infer<typeof supplierDetailsSchema>;

export interface Supplier extends SupplierDetails {
  isArchived: boolean;
}

/** What really arrived. */
export interface GoodsReceipt {
  memberId: string;
  receivedAtMs: number;
  lines: OrderLine[];
  /** What was paid from a drawer. */
  paidCents: Cents | null;
}

export type PurchaseOrderStatus = 'draft' | 'sent' | 'received';

/** Goods that arrive with no order are stored as a received order with no `lines`. */
export interface PurchaseOrder extends OrderDetails {
  status: PurchaseOrderStatus;
  sentAtMs: number | null;
  receipt: GoodsReceipt | null;
}

export interface PurchasingDocuments {
  suppliers: Supplier;
  purchaseOrders: PurchaseOrder;
}
