import {
  buildCashPayment,
  buildExactPayment,
  calculateCashDue,
  formatMoney,
  MAX_PAYMENT_COUNT,
  parseMoney,
  toCents,
  ZERO_CENTS,
  type Cents,
  type SalePayment,
} from '@marchante/domain';
import { useState, type ReactNode } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Notice } from '@/components/molecules/Notice';
import { TextField } from '@/components/molecules/TextField';
import { AmountSheet } from '@/components/organisms/KeypadSheet';
import type { PaymentController } from '@/hooks/payment/paymentController';
import type { PaymentAccount } from '@/hooks/payment/usePaymentAccount';
import type { MethodChoice } from '@/hooks/payment/usePaymentMethods';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { CashPanel } from './CashPanel';
import { CreditPanel } from './CreditPanel';
import { MethodPicker } from './MethodPicker';
import { PaymentLayout } from './PaymentLayout';
import { StoreCreditNotice, StoreCreditPanel } from './StoreCreditPanel';

const MAX_REFERENCE_LENGTH = 60;

export interface PaymentFormProps {
  controller: PaymentController;
  /** From `usePaymentMethods`, less those that do not apply. */
  methods: readonly MethodChoice[];
  /** The label of the payment that covers the total. */
  finishLabel: string;
  /** The customer that `credit` and `store_credit` charge. */
  account?: PaymentAccount;
  /** Shown above the methods. */
  notices?: ReactNode;
  /** Absent when the customer is fixed. */
  onChooseCustomer?(): void;
  /** Required with the `terminal` method. */
  onChargeTerminal?(amountCents: Cents): void;
}

interface PaymentEntryProps extends PaymentFormProps {
  method: MethodChoice | undefined;
  onSelectMethod(method: MethodChoice): void;
  /** Selects the method of the payment after this one. */
  onSelectNextMethod(method: MethodChoice): void;
}

/** Takes one payment: all that remains, or one part of a split. */
export function PaymentEntry({
  controller,
  methods,
  finishLabel,
  account,
  notices,
  method,
  onChooseCustomer,
  onChargeTerminal,
  onSelectMethod,
  onSelectNextMethod,
}: PaymentEntryProps) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { cashRounding } = useStoreProfile();
  const { payments, remainingCents } = controller.progress;
  const [partCents, setPartCents] = useState<Cents>();
  const [tenderedText, setTenderedText] = useState('');
  const [reference, setReference] = useState('');
  const [isSplitSheetOpen, setIsSplitSheetOpen] = useState(false);
  const tenderedCents = parseMoney(tenderedText) ?? ZERO_CENTS;
  const { allowLeaving } = useDiscardGuard(tenderedCents > 0);

  const dueCents = toCents(Math.min(partCents ?? remainingCents, remainingCents));
  const isSplit = dueCents < remainingCents;
  const canSplit = payments.length < MAX_PAYMENT_COUNT - 1;
  const hasReference = method === 'card' || method === 'transfer' || method === 'voucher';
  // Only the cash that ends the payment is rounded.
  const rounding = isSplit || controller.leavesBalance ? undefined : cashRounding;
  const askedCents =
    method === 'cash' && rounding ? calculateCashDue(dueCents, rounding) : dueCents;
  const buildCash = (cents: Cents) => buildCashPayment(dueCents, cents, rounding);

  function buildPayment(): SalePayment | undefined {
    if (hasReference) return buildExactPayment(method, dueCents, reference);
    if (method === 'credit' && account && dueCents <= account.availableCents)
      return buildExactPayment(method, dueCents);
    if (method === 'store_credit' && account?.storeCreditCents)
      return buildExactPayment(method, toCents(Math.min(dueCents, account.storeCreditCents)));
    return method === 'cash' && tenderedCents > 0 ? buildCash(tenderedCents) : undefined;
  }

  const payment = buildPayment();
  const isPartial = (payment?.amountCents ?? dueCents) < remainingCents;

  function submitPayment(submitted: SalePayment | undefined): void {
    allowLeaving();
    void controller.submitPayment(submitted);
  }

  /** Typed cash that covers a part is taken, and `nextMethod` pays the rest. Cash for everything is not. */
  function selectMethod(nextMethod: MethodChoice): void {
    if (method !== 'cash' || nextMethod === 'cash' || !payment) return onSelectMethod(nextMethod);
    if (isPartial && canSplit) {
      onSelectNextMethod(nextMethod);
      return submitPayment(payment);
    }
    showToast({ message: t('payment.cashNotTaken', { amount: formatMoney(tenderedCents) }) });
    setTenderedText('');
    onSelectMethod(nextMethod);
  }

  function splitAt(amountCents: Cents): void {
    setPartCents(amountCents);
    setIsSplitSheetOpen(false);
  }

  function getAmountLabel(): string | undefined {
    if (askedCents !== dueCents) return t('payment.rounded', { amount: formatMoney(dueCents) });
    if (isSplit) return t('payment.partOf', { amount: formatMoney(remainingCents) });
    return payments.length > 0 ? t('payment.remaining') : undefined;
  }

  return (
    <>
      <PaymentLayout
        controller={controller}
        amountCents={askedCents}
        amountLabel={getAmountLabel()}
        headerRight={
          canSplit && (
            <Badge
              tone="accent"
              label={t(isSplit ? 'payment.split.cancel' : 'payment.split.action')}
              onPress={() => (isSplit ? setPartCents(undefined) : setIsSplitSheetOpen(true))}
            />
          )
        }
        footer={
          method === 'terminal' ? (
            <Button
              label={t('payment.chargeOnTerminal')}
              isLoading={controller.isSubmitting}
              onPress={() => onChargeTerminal?.(dueCents)}
            />
          ) : (
            <Button
              label={isPartial ? t('payment.addPayment') : finishLabel}
              detail={payment && isPartial ? formatMoney(payment.amountCents) : undefined}
              disabled={!payment || (isPartial && !canSplit)}
              isLoading={controller.isSubmitting}
              onPress={() => submitPayment(payment)}
            />
          )
        }
      >
        {notices}
        {account && account.storeCreditCents > 0 && method !== 'store_credit' && (
          <StoreCreditNotice account={account} onUse={() => selectMethod('store_credit')} />
        )}
        <MethodPicker methods={methods} value={method} onChange={selectMethod} />
        {method === undefined && (
          <Text color="secondary" align="center">
            {t('payment.chooseMethod')}
          </Text>
        )}
        {method === 'cash' && (
          <CashPanel
            dueCents={askedCents}
            tenderedText={tenderedText}
            onChangeText={setTenderedText}
            onTender={(cents) => submitPayment(buildCash(cents))}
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
            account={account}
            dueCents={dueCents}
            onChooseCustomer={onChooseCustomer}
            onSplit={
              canSplit ? (cents) => submitPayment(buildExactPayment('credit', cents)) : undefined
            }
          />
        )}
        {method === 'store_credit' && (
          <StoreCreditPanel
            account={account}
            dueCents={dueCents}
            onChooseCustomer={onChooseCustomer}
          />
        )}
      </PaymentLayout>
      {isSplitSheetOpen && (
        <AmountSheet
          title={t('payment.split.action')}
          subtitle={t('payment.split.hint', { amount: formatMoney(remainingCents) })}
          confirmLabel={t('payment.split.confirm')}
          onConfirm={splitAt}
          onClose={() => setIsSplitSheetOpen(false)}
        />
      )}
    </>
  );
}
