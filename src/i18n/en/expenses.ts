import type { expenses as spanish } from '../es/expenses';

export const expenses: typeof spanish = {
  categories: {
    rent: 'Rent',
    utilities: 'Utilities',
    wages: 'Wages',
    transport: 'Transport',
    supplies: 'Bags and cleaning',
    maintenance: 'Repairs',
    fees: 'Taxes and fees',
    other: 'Other expense',
  },
  add: 'Add expense',
  total: 'You spent',
  byCategory: 'On what',
  all: 'All expenses',
  emptyTitle: 'No expenses in this period',
  emptyMessage: 'Add the rent, power or wages to see what you really keep.',
  sources: { drawer: 'From the drawer', other: 'With other money' },
  editor: {
    category: 'What was it for?',
    categoryHint: 'Goods are not an expense: they are subtracted when you sell them.',
    note: 'Note (optional)',
    source: 'Where did the money come from?',
    drawerHint: "It is taken from your drawer's cash.",
    otherHint: "It changes no drawer's cash.",
    date: 'Date',
    save: 'Save expense',
    saved: 'Expense of {{amount}} saved',
  },
  removal: {
    action: 'Delete expense',
    title: 'Delete the expense of {{amount}}?',
    other: 'It will no longer be subtracted from what you kept.',
    openDrawer: 'Its cash out is voided too, and the drawer expects that money again.',
    closedDrawer:
      'It will no longer be subtracted from what you kept. The close keeps its cash out.',
    done: 'Expense deleted',
  },
  cashOut: {
    purpose: 'What is it for?',
    supplierPayment: 'Supplier payment',
    withdrawal: "Owner's withdrawal",
    expense: 'Or a shop expense',
  },
  itemTypes: { 'expense.create': 'Expense', 'expense.delete': 'Deleted expense' },
};
