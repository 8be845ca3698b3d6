import {
  formatMoney,
  isChargeUsable,
  isOrderOpen,
  toCents,
  type StoreDocument,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import type { PaymentController } from '@/hooks/payment/paymentController';
import { useChargePolling } from '@/hooks/terminals/useChargeRequests';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { PaymentLayout } from './PaymentLayout';
import { ChargeMessage } from '../terminals/ChargeMessage';
import { PendingCharge } from '../terminals/PendingCharge';
import { RefundButton } from '../terminals/RefundButton';

const POLL_INTERVAL_MS = 4000;

interface UnresolvedChargeProps {
  controller: PaymentController & { dismissCharge(chargeId: string): void };
  charge: StoreDocument<'payments'>;
  /** The defaults are a cart's. `usableMessage` explains an approved charge that has no refund. */
  texts?: { back: string; approvedTitle: string; usableMessage: string };
  /** Uses an approved charge. A cart counts the ones that fit by itself. */
  mainAction?: { label: string; onPress(): void };
}

/** Takes the place of the payment form until its own Point charge is used, cancelled or refunded. */
export function UnresolvedCharge({ controller, charge, texts, mainAction }: UnresolvedChargeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useFeedback();
  const { isUnreachable } = useChargePolling(isOrderOpen(charge) ? [charge] : [], POLL_INTERVAL_MS);
  const state = charge.status === 'approved' ? 'approved' : 'pending';
  const amountCents = toCents(charge.amountCents - charge.refundedCents);
  const values = { amount: formatMoney(amountCents) };
  const { back, approvedTitle, usableMessage } = texts ?? {
    back: t('payment.backToCart'),
    approvedTitle: t('payment.charge.approvedTitle'),
    usableMessage: t('payment.charge.tooLarge'),
  };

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
      controller={mainAction ? controller : { ...controller, errorMessage: undefined }}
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
          <Button {...(mainAction ?? { label: back, onPress: () => navigation.goBack() })} />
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
            title={approvedTitle}
            message={isChargeUsable(charge) ? usableMessage : t('payment.charge.partlyRefunded')}
          />
          <RefundButton charge={charge} refundTotalCents={charge.amountCents} />
        </>
      )}
    </PaymentLayout>
  );
}
