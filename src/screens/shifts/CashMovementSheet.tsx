import { formatMoney, type StoreDocument } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { ValueRow } from '@/components/molecules/ValueRow';
import { Sheet } from '@/components/organisms/Sheet';
import { useShiftActions } from '@/hooks/shifts/useShiftActions';
import { usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useTranslation } from '@/i18n/useTranslation';

interface CashMovementSheetProps {
  movement: StoreDocument<'cashMovements'>;
  onClose(): void;
}

/** A saved cash in or cash out, which can be voided while its shift is open. */
export function CashMovementSheet({ movement, onClose }: CashMovementSheetProps) {
  const { t } = useTranslation();
  const { askConfirmation, showToast } = useFeedback();
  const { formatDayAndTime } = useFormat();
  const getMemberName = useMemberNames();
  const { voidCashMovement } = useShiftActions();
  const mayMoveCash = usePermission('moveCash');
  const isShiftClosed = Boolean(useDocument('shifts', movement.shiftId)?.close);
  const { direction, voided } = movement;
  const amount = formatMoney(movement.amountCents);

  const voiding = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('shifts.movementVoid.title'),
      message: t(`shifts.movementVoid.${direction}`, { amount }),
      confirmLabel: t('sales.void.confirm'),
      cancelLabel: t('sales.void.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await voidCashMovement(movement.id);
    onClose();
    showToast({ message: t('shifts.activity.cashMovementVoid') });
  });

  function renderVoidState() {
    if (voided) {
      const values = {
        name: getMemberName(voided.memberId),
        time: formatDayAndTime(voided.voidedAtMs),
      };
      return (
        <Notice tone="danger" icon="cancel" message={t('shifts.movementVoid.voidedBy', values)} />
      );
    }
    if (isShiftClosed || !mayMoveCash)
      return (
        <Text variant="caption" color="secondary">
          {t(isShiftClosed ? 'shifts.movementVoid.shiftClosed' : 'customers.paymentVoid.ownerOnly')}
        </Text>
      );
    return (
      <Button
        variant="danger"
        icon="cancel"
        label={t('shifts.movementVoid.action')}
        onPress={voiding.run}
      />
    );
  }

  return (
    <Sheet
      title={t(`shifts.movement.${direction}.title`)}
      subtitle={movement.reason}
      onClose={onClose}
    >
      <MainFigure value={amount} color={voided ? 'secondary' : 'default'} />
      <ValueRow
        label={t('customers.payment.date')}
        value={formatDayAndTime(movement.createdAtMs)}
      />
      <ValueRow label={t('shifts.movement.recordedBy')} value={getMemberName(movement.memberId)} />
      {renderVoidState()}
    </Sheet>
  );
}
