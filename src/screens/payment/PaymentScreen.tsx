import { calculateAmountToCharge, type Cents, type SalePayment } from '@marchante/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { PausedRendering } from '@/components/PausedRendering';
import { Screen } from '@/components/templates/Screen';
import { useCart } from '@/hooks/checkout/useCart';
import { useFocusedKeepAwake } from '@/hooks/checkout/useFocusedKeepAwake';
import { useSaleCompletion } from '@/hooks/checkout/useSaleCompletion';
import { useLayawayCompletion } from '@/hooks/layaways/useLayawayCompletion';
import { usePayment } from '@/hooks/payment/usePayment';
import { usePaymentMethods } from '@/hooks/payment/usePaymentMethods';
import { useOpenShift } from '@/hooks/shifts/useOpenShift';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { BlockedExchange } from './BlockedExchange';
import { CoveredExchange } from './CoveredExchange';
import { CoveredSale } from './CoveredSale';
import { PaymentForm } from './PaymentForm';
import { UnresolvedCharge } from './UnresolvedCharge';
import { CartCustomerSheet } from '../checkout/CartCustomerSheet';
import { OpenShiftSheet } from '../shared/OpenShiftSheet';
import { OpenOrderNotice } from '../terminals/OpenOrderNotice';
import { TerminalPaymentSheet } from '../terminals/TerminalPaymentSheet';

export function PaymentScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const shift = useOpenShift();
  const layawayTerms = useScreenParams<'Payment'>()?.layawayTerms;
  const completeSale = useSaleCompletion();
  const completeLayaway = useLayawayCompletion();
  const controller = usePayment(layawayTerms ? completeLayaway : completeSale, layawayTerms);
  const { cart, progress, account, exchangedSale, blockingCharge } = controller;
  const { exchange } = cart;
  const methods = usePaymentMethods();
  // Held here, because an approved charge resets the form while the sheet is still open.
  const [terminalCents, setTerminalCents] = useState<Cents>();
  const [isChoosingCustomer, setIsChoosingCustomer] = useState(false);
  useFocusedKeepAwake();

  if (controller.hasNothingToCharge) return <NothingToCharge />;
  if (exchange && controller.exchangeError)
    return <BlockedExchange exchange={exchange} errorCode={controller.exchangeError} />;

  const isCustomerFixed = Boolean(exchange?.customerId ?? layawayTerms);
  const chooseCustomer = isCustomerFixed ? undefined : () => setIsChoosingCustomer(true);
  const finishLabel = t(layawayTerms ? 'layaways.new.finish' : 'payment.finish');

  function submitTerminalPayment(payment: SalePayment): void {
    setTerminalCents(undefined);
    void controller.submitPayment(payment);
  }

  function renderStep() {
    const { remainingCents, settlement } = progress;
    if (blockingCharge && terminalCents === undefined)
      return <UnresolvedCharge controller={controller} charge={blockingCharge} />;
    if (remainingCents > 0)
      return (
        <PaymentForm
          controller={controller}
          methods={methods}
          account={account}
          finishLabel={finishLabel}
          notices={terminalCents === undefined && <OpenOrderNotice saleId={cart.saleId} />}
          onChooseCustomer={chooseCustomer}
          onChargeTerminal={setTerminalCents}
        />
      );
    const isPaidByGoods = remainingCents === 0 && calculateAmountToCharge(cart) === 0;
    if (exchange && settlement && exchangedSale && isPaidByGoods)
      return (
        <CoveredExchange
          controller={controller}
          exchange={exchange}
          settlement={settlement}
          sale={exchangedSale}
          onChooseCustomer={chooseCustomer}
        />
      );
    return <CoveredSale controller={controller} finishLabel={finishLabel} />;
  }

  return (
    <>
      <PausedRendering isPaused={controller.isCommitting}>{renderStep()}</PausedRendering>
      {isFocused && !shift && (
        <OpenShiftSheet onOpened={() => undefined} onClose={() => navigation.goBack()} />
      )}
      {isChoosingCustomer && <CartCustomerSheet onClose={() => setIsChoosingCustomer(false)} />}
      {terminalCents !== undefined && (
        <TerminalPaymentSheet
          amountCents={terminalCents}
          saleId={cart.saleId}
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
