import { formatMoney, getPaidAmount, getPaymentCash, type StoreDocument } from '@marchante/domain';

import { Text } from '@/components/atoms/Text';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { ValueRow } from '@/components/molecules/ValueRow';
import { Sheet } from '@/components/organisms/Sheet';
import { getMovementLabel } from '@/hooks/customers/movementLabel';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { usePermission } from '@/hooks/useAccess';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useTranslation } from '@/i18n/useTranslation';

import { VoidButton } from '../shifts/VoidButton';

interface PaymentDetailSheetProps {
  payment: StoreDocument<'creditMovements'>;
  customerName: string;
  onClose(): void;
}

/** A saved customer payment, which the owner can void. */
export function PaymentDetailSheet({ payment, customerName, onClose }: PaymentDetailSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { formatDayAndTime } = useFormat();
  const getMemberName = useMemberNames();
  const { voidPayment } = useCustomerActions();
  const mayVoid = usePermission('voidSales');
  const amount = formatMoney(getPaidAmount(payment));

  async function handleVoid(shiftId: string | null): Promise<void> {
    await voidPayment(payment, shiftId);
    onClose();
    showToast({ message: t('customers.paymentVoid.done', { amount }) });
  }

  function renderVoidState() {
    if (payment.isVoided)
      return (
        <Notice tone="danger" icon="cancel" message={t('customers.paymentVoid.voidedMessage')} />
      );
    if (!mayVoid)
      return (
        <Text variant="caption" color="secondary">
          {t('customers.paymentVoid.ownerOnly')}
        </Text>
      );
    return (
      <VoidButton
        target={payment}
        cashCents={getPaymentCash(payment)}
        label={t('customers.paymentVoid.action')}
        confirmationTitle={t('customers.paymentVoid.title')}
        consequences={[t('customers.paymentVoid.message', { name: customerName, amount })]}
        onVoid={handleVoid}
      />
    );
  }

  return (
    <Sheet title={getMovementLabel(t, payment)} subtitle={customerName} onClose={onClose}>
      <MainFigure value={amount} color={payment.isVoided ? 'secondary' : 'default'} />
      <ValueRow label={t('customers.payment.date')} value={formatDayAndTime(payment.createdAtMs)} />
      <ValueRow label={t('customers.payment.takenBy')} value={getMemberName(payment.memberId)} />
      {renderVoidState()}
    </Sheet>
  );
}
