import { randomUUID } from 'node:crypto';

import { getOrOpenShiftId } from '../phoneActions';

const pickAmount = ({ random }) => 100 * (1 + random.getInteger(30));

async function payExpenseFromDrawer(simulation, phone) {
  const shiftId = await getOrOpenShiftId(phone);
  const amountCents = pickAmount(simulation);
  await phone.workspace.submit('cashMovement.create', randomUUID(), {
    shiftId,
    amountCents,
    direction: 'out',
    kind: 'expense',
    expenseCategory: 'supplies',
    reason: 'Bolsas',
  });
  simulation.recordCash(shiftId, -amountCents);
}

async function addExpense(simulation, { workspace }) {
  await workspace.submit('expense.create', randomUUID(), {
    businessDate: '2025-01-01',
    category: 'rent',
    amountCents: pickAmount(simulation),
    note: '',
  });
}

async function deleteExpense({ random }, { workspace }) {
  const expenses = [...workspace.documents.getDocuments('expenses')];
  const expense = random.pickValue(
    expenses.sort((first, second) => first.createdAtMs - second.createdAtMs),
  );
  if (expense) await workspace.submit('expense.delete', expense.id, {});
}

export const EXPENSE_ACTIONS = [payExpenseFromDrawer, addExpense, deleteExpense];

/** By id, the amounts of the expenses that `appliedItems` leave. */
export function calculateExpectedExpenses(appliedItems) {
  const amountsCents = {};
  for (const { entity, op, entityId, payload } of appliedItems) {
    const isDrawerExpense = entity === 'cashMovement' && payload.kind === 'expense';
    if (entity === 'cashMovementVoid' || (entity === 'expense' && op === 'delete'))
      delete amountsCents[entityId];
    else if (entity === 'expense' || isDrawerExpense) amountsCents[entityId] = payload.amountCents;
  }
  return amountsCents;
}
