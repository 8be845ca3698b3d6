import type { Cents, SalePayment } from '@marchante/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useCart } from '@/hooks/checkout/useCart';
import { useFocusedKeepAwake } from '@/hooks/checkout/useFocusedKeepAwake';
import { useSaleCompletion } from '@/hooks/checkout/useSaleCompletion';
import { usePayment } from '@/hooks/payment/usePayment';
import { useOpenShift } from '@/hooks/shifts/useOpenShift';

import { CoveredSale } from './CoveredSale';
import { PaymentForm } from './PaymentForm';
import { OpenShiftSheet } from '../shared/OpenShiftSheet';
import { TerminalPaymentSheet } from '../terminals/TerminalPaymentSheet';

export function PaymentScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const shift = useOpenShift();
  const controller = usePayment(useSaleCompletion());
  // Held here, because an approved charge resets the form while the sheet is still open.
  const [terminalCents, setTerminalCents] = useState<Cents>();
  useFocusedKeepAwake();

  const { progress, hasNothingToCharge, submitPayment } = controller;
  if (hasNothingToCharge) return <NothingToCharge />;

  function submitTerminalPayment(payment: SalePayment): void {
    setTerminalCents(undefined);
    void submitPayment(payment);
  }

  return (
    <>
      {progress.remainingCents > 0 ? (
        <PaymentForm
          key={progress.payments.length}
          controller={controller}
          onChargeTerminal={setTerminalCents}
        />
      ) : (
        <CoveredSale controller={controller} />
      )}
      {isFocused && !shift && (
        <OpenShiftSheet onOpened={() => undefined} onClose={() => navigation.goBack()} />
      )}
      {isFocused && terminalCents !== undefined && (
        <TerminalPaymentSheet
          amountCents={terminalCents}
          saleId={progress.saleId}
          onPaid={submitTerminalPayment}
          onClose={() => setTerminalCents(undefined)}
        />
      )}
    </>
  );
}

function NothingToCharge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLoaded = useCart((state) => state.isLoaded);
  return (
    <Screen
      title={t('payment.title')}
      footer={<Button label={t('payment.backToCart')} onPress={() => navigation.goBack()} />}
    >
      {isLoaded ? (
        <EmptyState icon="cart-outline" title={t('payment.emptyCart')} />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
