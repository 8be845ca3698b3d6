import type { Period } from '@marchante/domain';

import { ExpenseEditorScreen } from '@/screens/expenses/ExpenseEditorScreen';
import { ExpensesScreen } from '@/screens/expenses/ExpensesScreen';

import type { RouteTable } from '../routeTable';

export interface ExpensesParams {
  Expenses: { period: Period } | undefined;
  ExpenseEditor: { businessDate: string };
}

export const expensesRoutes: RouteTable<ExpensesParams> = {
  Expenses: { component: ExpensesScreen, permission: 'viewProfit' },
  ExpenseEditor: { component: ExpenseEditorScreen, permission: 'viewProfit' },
};
