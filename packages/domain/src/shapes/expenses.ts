import { z } from 'zod';

import type { Cents } from '../core/units';

export const expenseCategorySchema = z.enum([
  'rent',
  'utilities',
  'wages',
  'transport',
  'supplies',
  'maintenance',
  'fees',
  'other',
]);
export type ExpenseCategory = z.infer<typeof expenseCategorySchema>;

/** A cost of running the shop. Goods are never one: they count when they are sold or lost. */
export interface Expense {
  businessDate: string;
  category: ExpenseCategory;
  amountCents: Cents;
  note: string;
  memberId: string;
  /** The drawer that paid it, whose cash movement has the same id. Null when it was paid from elsewhere. */
  shiftId: string | null;
}

export interface ExpenseDocuments {
  expenses: Expense;
}
