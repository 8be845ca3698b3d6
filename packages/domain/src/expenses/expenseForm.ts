import { z } from 'zod';

import { expenseCategorySchema } from '../shapes/expenses';
import { cashAmountTextSchema, cashNoteSchema } from '../shifts/cashMovementForm';

export const expenseFormSchema = z.object({
  amountCents: cashAmountTextSchema,
  category: z.string().pipe(z.enum(expenseCategorySchema.options, 'reason_required')),
  note: cashNoteSchema,
});
