import { idSchema, orderLineSchema } from '@marchante/domain';
import { z } from 'zod';

import type { FormDraftType } from '@/hooks/useFormDraft';

import { paymentSourceSchema } from './PaymentSourceField';

const receiptDraftSchema = z.object({
  /** The id that the receipt is saved under. */
  purchaseOrderId: idSchema,
  supplierId: idSchema.nullable(),
  lines: z.array(orderLineSchema),
  source: paymentSourceSchema,
  keepsShortfall: z.boolean(),
});
export type ReceiptDraft = z.infer<typeof receiptDraftSchema>;

export const RECEIPT_DRAFT_TYPE: FormDraftType<ReceiptDraft> = {
  schema: receiptDraftSchema,
  isRecorded: ({ purchaseOrderId }, documents) =>
    Boolean(documents.getDocument('purchaseOrders', purchaseOrderId)?.receipt),
};
