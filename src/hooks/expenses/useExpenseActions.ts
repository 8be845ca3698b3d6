import type { ItemPayload, StoreDocument } from '@marchante/domain';

import { useTranslation } from '@/i18n/useTranslation';

import { useWorkspace } from '../appContext';
import { useShiftActions } from '../shifts/useShiftActions';

type NewExpense = ItemPayload<'expense.create'>;

export function useExpenseActions() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { addCashMovement, voidCashMovement } = useShiftActions();

  /** Whether deleting `expense` also voids its cash out. */
  function isInOpenDrawer({ id, shiftId }: StoreDocument<'expenses'>): boolean {
    const shift = shiftId ? workspace.documents.getDocument('shifts', shiftId) : undefined;
    return Boolean(shift && !shift.close && workspace.documents.getDocument('cashMovements', id));
  }

  return {
    isInOpenDrawer,
    addExpense: (expense: NewExpense) =>
      workspace.submit('expense.create', workspace.services.device.createId(), expense),
    addDrawerExpense: (
      shiftId: string,
      { amountCents, category, note }: Omit<NewExpense, 'businessDate'>,
    ) =>
      addCashMovement({
        shiftId,
        amountCents,
        direction: 'out',
        kind: 'expense',
        expenseCategory: category,
        reason: note || t(`expenses.categories.${category}`),
      }),
    /** `voidsCashOut` is `isInOpenDrawer` as the member confirmed it. */
    deleteExpense: (expenseId: string, voidsCashOut: boolean) =>
      voidsCashOut
        ? voidCashMovement(expenseId)
        : workspace.submit('expense.delete', expenseId, {}),
  };
}
