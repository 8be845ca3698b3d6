import { idSchema, wasteLineSchema, wasteReasonSchema } from '@marchante/domain';
import { z } from 'zod';

import type { FormDraftType } from '@/hooks/useFormDraft';

const wasteDraftSchema = z.object({
  /** The id that the waste is saved under. */
  wasteId: idSchema,
  lines: z.array(wasteLineSchema),
  reason: wasteReasonSchema,
  note: z.string(),
});
export type WasteDraft = z.infer<typeof wasteDraftSchema>;

export const WASTE_DRAFT_TYPE: FormDraftType<WasteDraft> = {
  schema: wasteDraftSchema,
  isRecorded: ({ wasteId }, documents) =>
    documents.getDocuments('stockMovements').some(({ referenceId }) => referenceId === wasteId),
};
