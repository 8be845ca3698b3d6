import {
  buildCashPayment,
  buildExactPayment,
  formatMoney,
  MAX_PAYMENT_COUNT,
  parseMoney,
  toCents,
  ZERO_CENTS,
  type Cents,
  type SalePayment,
} from '@marchante/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Notice } from '@/components/molecules/Notice';
import { TextField } from '@/components/molecules/TextField';
import { AmountSheet } from '@/components/organisms/KeypadSheet';
import { useCartCredit } from '@/hooks/payment/useCartCredit';
import type { PaymentController } from '@/hooks/payment/usePayment';

import { CashPanel } from './CashPanel';
import { CreditPanel } from './CreditPanel';
import { MethodPicker, type MethodChoice } from './MethodPicker';
import { PaymentLayout } from './PaymentLayout';
import { CartCustomerSheet } from '../checkout/CartCustomerSheet';

const MAX_REFERENCE_LENGTH = 60;

interface PaymentFormProps {
  controller: PaymentController;
  onChargeTerminal(amountCents: Cents): void;
}

/** Takes one payment: all that remains, or one part of a split. */
export function PaymentForm({ controller, onChargeTerminal }: PaymentFormProps) {
  const { t } = useTranslation();
  const { progress, submitPayment, isSubmitting } = controller;
  const { payments, remainingCents } = progress;
  const credit = useCartCredit();
  // After a part is paid no method is selected, so that a double tap cannot pay the rest.
  const [method, setMethod] = useState<MethodChoice | undefined>(
    payments.length === 0 ? 'cash' : undefined,
  );
  const [partCents, setPartCents] = useState<Cents>();
  const [tenderedText, setTenderedText] = useState('');
  const [reference, setReference] = useState('');
  const [sheet, setSheet] = useState<'split' | 'customer'>();
  const closeSheet = () => setSheet(undefined);

  const dueCents = toCents(Math.min(partCents ?? remainingCents, remainingCents));
  const isSplit = dueCents < remainingCents;
  const canSplit = payments.length < MAX_PAYMENT_COUNT - 1;
  const hasReference = method === 'card' || method === 'transfer';
  const tenderedCents = parseMoney(tenderedText) ?? ZERO_CENTS;

  function buildPayment(): SalePayment | undefined {
    if (hasReference) return buildExactPayment(method, dueCents, reference);
    if (method === 'credit' && credit && dueCents <= credit.availableCents)
      return buildExactPayment(method, dueCents);
    if (method === 'cash' && tenderedCents > 0 && (canSplit || tenderedCents >= dueCents))
      return buildCashPayment(dueCents, tenderedCents);
    return undefined;
  }

  function getAmountLabel(): string | undefined {
    if (isSplit) return t('payment.partOf', { amount: formatMoney(remainingCents) });
    return payments.length > 0 ? t('payment.remaining') : undefined;
  }

  function splitAt(amountCents: Cents): void {
    setPartCents(amountCents);
    setTenderedText('');
    closeSheet();
  }

  const payment = buildPayment();
  const isPartial = (payment?.amountCents ?? dueCents) < remainingCents;

  return (
    <>
      <PaymentLayout
        controller={controller}
        amountCents={dueCents}
        amountLabel={getAmountLabel()}
        headerRight={
          canSplit && (
            <Badge
              tone="accent"
              label={t(isSplit ? 'payment.split.cancel' : 'payment.split.action')}
              onPress={() => (isSplit ? setPartCents(undefined) : setSheet('split'))}
            />
          )
        }
        footer={
          method === 'terminal' ? (
            <Button
              label={t('payment.chargeOnTerminal')}
              isLoading={isSubmitting}
              onPress={() => onChargeTerminal(dueCents)}
            />
          ) : (
            <Button
              label={t(isPartial ? 'payment.addPayment' : 'payment.finish')}
              detail={payment && isPartial ? formatMoney(payment.amountCents) : undefined}
              disabled={!payment}
              isLoading={isSubmitting}
              onPress={() => submitPayment(payment)}
            />
          )
        }
      >
        <MethodPicker value={method} onChange={setMethod} />
        {method === undefined && (
          <Text color="secondary" align="center">
            {t('payment.chooseMethod')}
          </Text>
        )}
        {method === 'cash' && (
          <CashPanel
            dueCents={dueCents}
            tenderedText={tenderedText}
            onChangeText={setTenderedText}
            onTender={(cents) => submitPayment(buildCashPayment(dueCents, cents))}
          />
        )}
        {method === 'terminal' && (
          <EmptyState
            icon="contactless-payment"
            title={t('payment.terminalBrands')}
            message={t('payment.hints.terminal')}
          />
        )}
        {hasReference && <Notice message={t(`payment.hints.${method}`)} />}
        {hasReference && (
          <TextField
            label={t('payment.reference')}
            value={reference}
            maxLength={MAX_REFERENCE_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
            onChangeText={setReference}
          />
        )}
        {method === 'credit' && (
          <CreditPanel
            dueCents={dueCents}
            onChooseCustomer={() => setSheet('customer')}
            onSplit={
              canSplit ? (cents) => submitPayment(buildExactPayment('credit', cents)) : undefined
            }
          />
        )}
      </PaymentLayout>
      {sheet === 'customer' && <CartCustomerSheet onClose={closeSheet} />}
      {sheet === 'split' && (
        <AmountSheet
          title={t('payment.split.action')}
          subtitle={t('payment.split.hint', { amount: formatMoney(remainingCents) })}
          confirmLabel={t('payment.split.confirm')}
          onConfirm={splitAt}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
