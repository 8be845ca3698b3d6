import { formatMoney } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import type { PaymentController } from '@/hooks/payment/paymentController';
import { useTranslation } from '@/i18n/useTranslation';

import { PaymentLayout } from './PaymentLayout';

interface CoveredSaleProps {
  controller: PaymentController;
  finishLabel: string;
}

/** Payment with nothing left to take: after a failed save, a late approval, a full discount or a smaller cart. */
export function CoveredSale({ controller, finishLabel }: CoveredSaleProps) {
  const { t } = useTranslation();
  const { progress, submitPayment, isSubmitting } = controller;
  const isOverpaid = progress.remainingCents < 0;
  return (
    <PaymentLayout
      controller={controller}
      amountCents={progress.totalCents}
      footer={
        <Button
          label={finishLabel}
          disabled={isOverpaid}
          isLoading={isSubmitting}
          onPress={() => submitPayment()}
        />
      }
    >
      {isOverpaid ? (
        <Notice
          tone="warning"
          message={t('payment.overpaid', { amount: formatMoney(-progress.remainingCents) })}
        />
      ) : (
        <Notice message={t('payment.fullyPaid')} />
      )}
    </PaymentLayout>
  );
}
