import {
  calculateCashDue,
  customerPaymentMethodSchema,
  formatMoney,
  formatMoneyInput,
  getCustomerPaymentAmounts,
  parseMoney,
  ZERO_CENTS,
  type Cents,
  type CustomerPaymentMethod,
  type StoreDocument,
} from '@marchante/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Keypad } from '@/components/molecules/Keypad';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Sheet } from '@/components/organisms/Sheet';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { useOpenShift } from '@/hooks/shifts/useOpenShift';
import { usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';

import { OpenShiftSheet } from '../shared/OpenShiftSheet';

interface CustomerPaymentFlowProps {
  customer: StoreDocument<'customers'>;
  balanceCents: Cents;
  onClose(): void;
}

/** Takes a payment. It counts in the member's shift, so a member without one opens it first. */
export function CustomerPaymentFlow(props: CustomerPaymentFlowProps) {
  const { t } = useTranslation();
  const openShift = useOpenShift();
  const canOpenShift = usePermission('sell');
  if (openShift) return <PaymentSheet {...props} shiftId={openShift.id} />;
  // The new shift reaches useOpenShift, which replaces this sheet.
  if (canOpenShift) return <OpenShiftSheet onOpened={() => undefined} onClose={props.onClose} />;
  return (
    <Sheet title={t('customers.payment.title')} onClose={props.onClose}>
      <Notice tone="warning" message={t('customers.payment.needsRegister')} />
    </Sheet>
  );
}

function PaymentSheet({
  customer,
  balanceCents,
  shiftId,
  onClose,
}: CustomerPaymentFlowProps & { shiftId: string }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { recordPayment } = useCustomerActions();
  const { cashRounding } = useStoreProfile();
  /** Null pays the whole debt, whose amount depends on the method. */
  const [typedText, setTypedText] = useState<string | null>('');
  const [method, setMethod] = useState<CustomerPaymentMethod>('cash');
  const wholeDebtCents =
    method === 'cash' ? calculateCashDue(balanceCents, cashRounding) : balanceCents;
  const amountText = typedText ?? formatMoneyInput(wholeDebtCents);
  const paidCents = parseMoney(amountText) ?? ZERO_CENTS;
  const amounts = getCustomerPaymentAmounts({ method, paidCents }, balanceCents, cashRounding);
  const { amountCents, roundingCents } = amounts;
  const remainingCents = balanceCents - amountCents;
  const balance = formatMoney(balanceCents);

  const save = useAction(async () => {
    await recordPayment(customer.id, { shiftId, method, ...amounts });
    onClose();
    showToast({ message: t('customers.payment.saved', { amount: formatMoney(paidCents) }) });
  }, 'inline');

  function describeOutcome(): string {
    if (amountCents === 0) return t('customers.payment.owes', { amount: balance });
    if (remainingCents < 0) return t('errors.payment_exceeds_balance', { balance });
    if (roundingCents) return t('pricing.rounding.settlesDebt', { balance });
    if (remainingCents === 0) return t('customers.payment.settles');
    return t('customers.payment.remaining', { amount: formatMoney(remainingCents) });
  }

  return (
    <Sheet
      title={t('customers.payment.title')}
      subtitle={customer.name}
      onClose={onClose}
      headerRight={
        <Badge
          tone="accent"
          label={t('customers.payment.payAll')}
          onPress={() => setTypedText(null)}
        />
      }
    >
      <Column gap="none">
        <MainFigure value={formatMoney(paidCents)} />
        <Text
          variant="captionStrong"
          color={remainingCents < 0 ? 'danger' : 'secondary'}
          align="center"
          aria-live="polite"
        >
          {describeOutcome()}
        </Text>
      </Column>
      <SegmentedControl
        value={method}
        onChange={setMethod}
        choices={customerPaymentMethodSchema.options.map((value) => ({
          value,
          label: t(`common.paymentMethods.${value}`),
        }))}
      />
      <Keypad value={amountText} onChange={setTypedText} decimalCount={2} />
      {save.errorMessage ? <Notice tone="danger" message={save.errorMessage} /> : null}
      <Button
        label={t('customers.payment.confirm')}
        isLoading={save.isRunning}
        disabled={amountCents === 0 || remainingCents < 0}
        onPress={save.run}
      />
    </Sheet>
  );
}
