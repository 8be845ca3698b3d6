import {
  buildChargePayment,
  formatMoney,
  isChargeUsable,
  type Cents,
  type SalePayment,
} from '@marchante/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Notice } from '@/components/molecules/Notice';
import { useLayawayPayment } from '@/hooks/layaways/useLayawayPayment';
import { usePaymentAccount } from '@/hooks/payment/usePaymentAccount';
import { usePaymentMethods } from '@/hooks/payment/usePaymentMethods';
import { useOpenShift } from '@/hooks/shifts/useOpenShift';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { LayawayLoader, type LayawayProps } from './LayawayLoader';
import { LayawayUnavailable } from './LayawayUnavailable';
import { PaymentForm } from '../payment/PaymentForm';
import { UnresolvedCharge } from '../payment/UnresolvedCharge';
import { OpenShiftSheet } from '../shared/OpenShiftSheet';
import { OpenOrderNotice } from '../terminals/OpenOrderNotice';
import { TerminalPaymentSheet } from '../terminals/TerminalPaymentSheet';

function LayawayPayment({ layaway }: LayawayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { replaceScreen } = useScreenExit();
  const isFocused = useIsFocused();
  const shift = useOpenShift();
  const { layawayId, amountCents, isDelivery } = useScreenParams<'LayawayPayment'>();
  const methods = usePaymentMethods();
  // The customer's balance already includes the parts that were taken.
  const account = usePaymentAccount(layaway.customerId, []);
  const [terminalCents, setTerminalCents] = useState<Cents>();
  const controller = useLayawayPayment(layaway, {
    amountCents,
    isDelivery,
    onCompleted: (changeCents) => replaceScreen('LayawayReceipt', { layawayId, changeCents }),
  });
  const { blockingCharge, balanceCents } = controller;
  if (balanceCents === 0) return <LayawayUnavailable layaway={layaway} />;

  function submitTerminalPayment(payment: SalePayment): void {
    setTerminalCents(undefined);
    void controller.submitPayment(payment);
  }

  function renderStep() {
    if (!blockingCharge || terminalCents !== undefined || controller.isSubmitting)
      return (
        <PaymentForm
          controller={controller}
          methods={methods}
          account={account}
          finishLabel={t(isDelivery ? 'layaways.payment.payOffTitle' : 'layaways.payment.finish')}
          notices={
            <>
              {controller.isAmountLowered && (
                <Notice
                  tone="warning"
                  message={t('layaways.payment.amountLowered', {
                    amount: formatMoney(balanceCents),
                  })}
                />
              )}
              {terminalCents === undefined && <OpenOrderNotice saleId={layawayId} />}
            </>
          }
          onChargeTerminal={setTerminalCents}
        />
      );
    const fitsBalance =
      isChargeUsable(blockingCharge) && blockingCharge.amountCents <= balanceCents;
    const saveCharge = () => controller.submitPayment(buildChargePayment(blockingCharge));
    return (
      <UnresolvedCharge
        controller={controller}
        charge={blockingCharge}
        texts={{
          back: t('layaways.back'),
          approvedTitle: t('layaways.payment.chargeApproved'),
          usableMessage: t(
            fitsBalance ? 'layaways.payment.chargeUsable' : 'layaways.payment.chargeTooLarge',
          ),
        }}
        mainAction={
          fitsBalance ? { label: t('layaways.payment.finish'), onPress: saveCharge } : undefined
        }
      />
    );
  }

  return (
    <>
      {renderStep()}
      {isFocused && !shift && (
        <OpenShiftSheet onOpened={() => undefined} onClose={() => navigation.goBack()} />
      )}
      {terminalCents !== undefined && (
        <TerminalPaymentSheet
          amountCents={terminalCents}
          saleId={layawayId}
          onPaid={submitTerminalPayment}
          onClose={() => setTerminalCents(undefined)}
        />
      )}
    </>
  );
}

export function LayawayPaymentScreen() {
  const { layawayId } = useScreenParams<'LayawayPayment'>();
  return <LayawayLoader layawayId={layawayId} component={LayawayPayment} />;
}
