import { formatMoney, type Cents, type StoreDocument } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { useChargeRequests } from '@/hooks/terminals/useChargeRequests';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

export interface RefundButtonProps {
  charge: StoreDocument<'payments'>;
  /** The charge's refunded total after the refund. */
  refundTotalCents: Cents;
}

export function RefundButton({ charge, refundTotalCents }: RefundButtonProps) {
  const { t } = useTranslation();
  const { askConfirmation, showToast } = useFeedback();
  const { refundCharge } = useChargeRequests();
  const values = { amount: formatMoney(refundTotalCents - charge.refundedCents) };
  const refund = useAction(async () => {
    const mode = charge.isApprovedByCashier ? 'manual' : 'automatic';
    const isConfirmed = await askConfirmation({
      title: t('terminals.refund.title', values),
      message: t(`terminals.refund.${mode}.message`),
      confirmLabel: t(`terminals.refund.${mode}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await refundCharge(charge.id, refundTotalCents);
    showToast({ message: t('terminals.refund.done', values) });
  });
  return (
    <Button
      variant="secondary"
      icon="credit-card-refund-outline"
      label={t('terminals.refund.action', values)}
      isLoading={refund.isRunning}
      onPress={refund.run}
    />
  );
}
