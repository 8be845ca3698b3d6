import { z } from 'zod';

import { moneyTextSchema, nameSchema } from '../core/fieldSchemas';
import { expenseCategorySchema } from '../shapes/expenses';

export const cashAmountTextSchema = moneyTextSchema.refine(
  (cents) => cents > 0,
  'cash_amount_required',
);

/** It becomes a cash movement's reason unless it is blank. */
export const cashNoteSchema = z.string().trim().max(120, 'too_long');

export const cashInFormSchema = z.object({ amountCents: cashAmountTextSchema, reason: nameSchema });

/** The kinds of cash out that are not subtracted from the shop's result. */
export const NON_EXPENSE_KINDS = ['supplierPayment', 'withdrawal'] as const;

export const cashOutFormSchema = z.object({
  amountCents: cashAmountTextSchema,
  purpose: z
    .string()
    .pipe(z.enum([...NON_EXPENSE_KINDS, ...expenseCategorySchema.options], 'reason_required')),
  note: cashNoteSchema,
});
