import {
  allocateExchangeRefund,
  formatMoney,
  getSurplusMethods,
  sumAllMethods,
  ZERO_CENTS,
  type CartExchange,
  type ExchangeSettlement,
  type PaymentMethod,
  type Sale,
} from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { ValueRow } from '@/components/molecules/ValueRow';
import type { CartPaymentController } from '@/hooks/payment/usePayment';
import { useTranslation } from '@/i18n/useTranslation';

import { PaymentLayout } from './PaymentLayout';
import { RefundMethodPicker } from '../sales/RefundMethodPicker';
import { usePayingShift } from '../shifts/usePayingShift';

interface CoveredExchangeProps {
  controller: CartPaymentController;
  exchange: CartExchange;
  settlement: ExchangeSettlement;
  /** The sale that the goods came from. */
  sale: Sale;
  onChooseCustomer?(): void;
}

/** An exchange whose returned goods pay all of the new ones. It settles whatever is left over. */
export function CoveredExchange({
  controller,
  exchange,
  settlement,
  sale,
  onChooseCustomer,
}: CoveredExchangeProps) {
  const { t } = useTranslation();
  const { choosePayingShift, payingShiftSheet } = usePayingShift();
  const { cart, progress } = controller;
  const methods = getSurplusMethods(sale);
  const [method, setMethod] = useState<PaymentMethod>(methods[0] ?? 'store_credit');
  const refunds = allocateExchangeRefund(sale, settlement, method);

  async function finishExchange(): Promise<void> {
    if (refunds.store_credit && !cart.customerId) return onChooseCustomer?.();
    const payer = await choosePayingShift(refunds.cash ?? 0);
    if (payer) await controller.finishExchange({ refunds, shiftId: payer.shiftId });
  }

  return (
    <PaymentLayout
      controller={controller}
      hasPaymentBadges={false}
      amountCents={refunds.cash ?? ZERO_CENTS}
      amountLabel={t(refunds.cash ? 'payment.exchange.giveCash' : 'payment.exchange.toPay')}
      footer={
        <Button
          label={t('payment.exchange.finish')}
          isLoading={controller.isSubmitting}
          onPress={finishExchange}
        />
      }
    >
      <Card>
        <ValueRow
          label={t('payment.exchange.returns', { receiptNumber: exchange.receiptNumber })}
          value={formatMoney(exchange.totalCents)}
        />
        <ValueRow label={t('payment.exchange.takes')} value={formatMoney(progress.totalCents)} />
        <ValueRow
          isTotal
          label={t('payment.exchange.difference')}
          value={formatMoney(sumAllMethods(refunds))}
        />
      </Card>
      {sumAllMethods(refunds) > 0 && (
        <RefundMethodPicker
          methods={methods}
          method={method}
          refunds={refunds}
          account={controller.account}
          onChangeMethod={setMethod}
          onChooseCustomer={onChooseCustomer}
        />
      )}
      {payingShiftSheet}
    </PaymentLayout>
  );
}
