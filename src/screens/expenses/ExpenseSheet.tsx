import { formatMoney, type StoreDocument } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { MainFigure } from '@/components/molecules/MainFigure';
import { ValueRow } from '@/components/molecules/ValueRow';
import { Sheet } from '@/components/organisms/Sheet';
import { useExpenseActions } from '@/hooks/expenses/useExpenseActions';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useTranslation } from '@/i18n/useTranslation';

interface ExpenseSheetProps {
  expense: StoreDocument<'expenses'>;
  onClose(): void;
}

export function ExpenseSheet({ expense, onClose }: ExpenseSheetProps) {
  const { t } = useTranslation();
  const { askConfirmation, showToast } = useFeedback();
  const { formatDay } = useFormat();
  const getMemberName = useMemberNames();
  const { deleteExpense, isInOpenDrawer } = useExpenseActions();
  const amount = formatMoney(expense.amountCents);
  const category = t(`expenses.categories.${expense.category}`);

  const deletion = useAction(async () => {
    const voidsCashOut = isInOpenDrawer(expense);
    const drawerState = voidsCashOut ? 'openDrawer' : 'closedDrawer';
    const isConfirmed = await askConfirmation({
      title: t('expenses.removal.title', { amount }),
      message: t(`expenses.removal.${expense.shiftId ? drawerState : 'other'}`),
      confirmLabel: t('expenses.removal.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteExpense(expense.id, voidsCashOut);
    onClose();
    showToast({ message: t('expenses.removal.done') });
  });

  return (
    <Sheet
      title={category}
      subtitle={expense.note === category ? undefined : expense.note}
      onClose={onClose}
    >
      <MainFigure
        label={t(`expenses.sources.${expense.shiftId ? 'drawer' : 'other'}`)}
        value={amount}
      />
      <ValueRow label={t('expenses.editor.date')} value={formatDay(expense.businessDate)} />
      <ValueRow label={t('shifts.movement.recordedBy')} value={getMemberName(expense.memberId)} />
      <Button
        variant="danger"
        icon="delete-outline"
        label={t('expenses.removal.action')}
        onPress={deletion.run}
      />
    </Sheet>
  );
}
