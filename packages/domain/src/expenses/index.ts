import { expenseCreate, expenseDelete } from './expenseItems';

export * from './expenseForm';
export * from './expenseTotals';

export const expenseItemTypes = {
  'expense.create': expenseCreate,
  'expense.delete': expenseDelete,
};
