import {
  customerPaymentMethodSchema,
  formatMoney,
  formatMoneyInput,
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
  const [amountText, setAmountText] = useState('');
  const [method, setMethod] = useState<CustomerPaymentMethod>('cash');
  const amountCents = parseMoney(amountText) ?? ZERO_CENTS;
  const remainingCents = balanceCents - amountCents;
  const balance = formatMoney(balanceCents);

  const save = useAction(async () => {
    await recordPayment(customer.id, { shiftId, method, amountCents });
    onClose();
    showToast({ message: t('customers.payment.saved', { amount: formatMoney(amountCents) }) });
  }, 'inline');

  function describeOutcome(): string {
    if (amountCents === 0) return t('customers.payment.owes', { amount: balance });
    if (remainingCents < 0) return t('errors.payment_exceeds_balance', { balance });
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
          onPress={() => setAmountText(formatMoneyInput(balanceCents))}
        />
      }
    >
      <Column gap="none">
        <MainFigure value={formatMoney(amountCents)} />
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
      <Keypad value={amountText} onChange={setAmountText} decimalCount={2} />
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
