import {
  formatMoney,
  isChargeUsable,
  isOrderOpen,
  toCents,
  type StoreDocument,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import type { CartPaymentController } from '@/hooks/payment/usePayment';
import { useChargePolling } from '@/hooks/terminals/useChargeRequests';
import { useFeedback } from '@/hooks/useFeedback';

import { PaymentLayout } from './PaymentLayout';
import { ChargeMessage } from '../terminals/ChargeMessage';
import { PendingCharge } from '../terminals/PendingCharge';
import { RefundButton } from '../terminals/RefundButton';

const POLL_INTERVAL_MS = 4000;

interface UnresolvedChargeProps {
  controller: CartPaymentController;
  charge: StoreDocument<'payments'>;
}

/** Takes the place of the payment form until the cart's own Point charge is used, cancelled or refunded. */
export function UnresolvedCharge({ controller, charge }: UnresolvedChargeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useFeedback();
  const { isUnreachable } = useChargePolling(isOrderOpen(charge) ? [charge] : [], POLL_INTERVAL_MS);
  const state = charge.status === 'approved' ? 'approved' : 'pending';
  const amountCents = toCents(charge.amountCents - charge.refundedCents);
  const values = { amount: formatMoney(amountCents) };

  async function payOtherwise(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('payment.charge.dismissTitle'),
      message: t(`payment.charge.dismiss.${state}`, values),
      confirmLabel: t('terminals.point.otherMethod'),
      isDestructive: true,
    });
    if (isConfirmed) controller.dismissCharge(charge.id);
  }

  return (
    <PaymentLayout
      controller={{ ...controller, errorMessage: undefined }}
      amountCents={amountCents}
      amountLabel={t(`payment.charge.${state}`)}
      footer={
        <>
          {isUnreachable && (
            <Button
              variant="secondary"
              label={t('terminals.point.otherMethod')}
              onPress={payOtherwise}
            />
          )}
          <Button label={t('payment.backToCart')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      {isUnreachable && (
        <Notice tone="warning" message={t(`payment.charge.unreachable.${state}`)} />
      )}
      {state === 'pending' ? (
        <PendingCharge charge={charge} />
      ) : (
        <>
          <ChargeMessage
            icon="credit-card-check-outline"
            tone="warning"
            title={t('payment.charge.approvedTitle')}
            message={t(
              isChargeUsable(charge) ? 'payment.charge.tooLarge' : 'payment.charge.partlyRefunded',
              values,
            )}
          />
          <RefundButton charge={charge} refundTotalCents={charge.amountCents} />
        </>
      )}
    </PaymentLayout>
  );
}
