import { hasChangedFields, idSchema, orderLineSchema, type OrderDetails } from '@marchante/domain';
import { z } from 'zod';

import type { FormDraftType } from '@/hooks/useFormDraft';

const orderDraftSchema = z.object({
  /** The id that the order is saved under. */
  purchaseOrderId: idSchema,
  isNew: z.boolean(),
  /** Only the edited fields, so that another phone's change to the others stays. */
  changes: z
    .object({ supplierId: idSchema.nullable(), lines: z.array(orderLineSchema), note: z.string() })
    .partial(),
});
export type OrderDraft = z.infer<typeof orderDraftSchema>;

export const ORDER_DRAFT_TYPE: FormDraftType<OrderDraft> = {
  schema: orderDraftSchema,
  isRecorded({ purchaseOrderId, isNew, changes }, documents) {
    const order = documents.getDocument('purchaseOrders', purchaseOrderId);
    return order !== undefined && (isNew || !hasChangedFields<OrderDetails>(order, changes));
  },
};
