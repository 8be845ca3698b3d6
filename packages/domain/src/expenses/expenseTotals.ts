import { groupBy } from '../core/arrays';
import { sumCents } from '../core/units';
import type { Expense } from '../shapes/expenses';

export const sumExpenses = (expenses: readonly Expense[]) =>
  sumCents(expenses.map((expense) => expense.amountCents));

/** Largest first. */
export function sumExpensesByCategory(expenses: readonly Expense[]) {
  return [...groupBy(expenses, (expense) => expense.category)]
    .map(([category, group]) => ({ category, amountCents: sumExpenses(group) }))
    .sort((first, second) => second.amountCents - first.amountCents);
}
