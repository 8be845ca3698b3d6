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
  /** In a receipt, what the whole line cost, as with a crate. `unitCostCents` is then rounded from it. */
  totalCostCents: priceSchema.optional(),
  /** Only in a receipt. */
  expiryDate: z.iso.date().optional(),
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
  /** Weekday indexes, where Monday is 0. */
  visitDays: z.array(z.int().min(0).max(6)).max(7).optional(),
  /** Its orders are sent without amounts. */
  omitsCosts: z.boolean().optional(),
  note: noteSchema,
});
export type SupplierDetails = z.infer<typeof supplierDetailsSchema>;

export interface Supplier extends SupplierDetails {
  isArchived: boolean;
}

export interface SupplierPayment {
  id: string;
  memberId: string;
  paidAtMs: number;
  amountCents: Cents;
  source: 'drawer' | 'other';
  /** The drawer's shift. Null for another source, and in a payment from format 1. */
  shiftId: string | null;
}

export interface ReceiptReversal {
  memberId: string;
  reversedAtMs: number;
  /** The cash that went back into a drawer. */
  refundCents: Cents;
}

/** What really arrived. */
export interface GoodsReceipt {
  memberId: string;
  receivedAtMs: number;
  lines: OrderLine[];
  /** The shop owes the total less `payments`. Otherwise it was settled on delivery. */
  isOnCredit: boolean;
  /** The drawer's payment on delivery, or the payments of the debt. */
  payments: SupplierPayment[];
  reversal: ReceiptReversal | null;
}

export type PurchaseOrderStatus = 'draft' | 'sent' | 'received' | 'reversed';

/** Goods that arrive with no order are stored as a received order with no `lines`. */
export interface PurchaseOrder extends OrderDetails {
  status: PurchaseOrderStatus;
  /** A draft that has it was edited after it was sent. */
  sentAtMs: number | null;
  receipt: GoodsReceipt | null;
  /** It holds what another order's delivery lacked. */
  isBackorder?: true;
}

export interface PurchasingDocuments {
  suppliers: Supplier;
  purchaseOrders: PurchaseOrder;
}
