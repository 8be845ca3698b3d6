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

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Keypad } from '@/components/molecules/Keypad';
import { Notice } from '@/components/molecules/Notice';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Sheet } from '@/components/organisms/Sheet';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { useOpenShift } from '@/hooks/shifts/useOpenShift';
import { usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { AmountOutcome } from '../shared/AmountOutcome';
import { OpenShiftSheet } from '../shared/OpenShiftSheet';

interface CustomerPaymentFlowProps {
  customer: StoreDocument<'customers'>;
  balanceCents: Cents;
  onClose(): void;
}

/** Takes a payment. It counts in the member's shift, so a member without one opens it first. */
export function CustomerPaymentFlow({ customer, balanceCents, onClose }: CustomerPaymentFlowProps) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { recordPayment } = useCustomerActions();
  const { cashRounding } = useStoreProfile();
  const shift = useOpenShift();
  /** The typed text, or the whole debt as it was when chosen, whose amount depends on the method. */
  const [entry, setEntry] = useState<string | Cents>('');
  const [method, setMethod] = useState<CustomerPaymentMethod>('cash');
  const amountText =
    typeof entry === 'string'
      ? entry
      : formatMoneyInput(method === 'cash' ? calculateCashDue(entry, cashRounding) : entry);
  const paidCents = parseMoney(amountText) ?? ZERO_CENTS;
  const amounts = getCustomerPaymentAmounts({ method, paidCents }, balanceCents, cashRounding);
  const { amountCents, roundingCents } = amounts;
  const remainingCents = balanceCents - amountCents;
  const balance = formatMoney(balanceCents);

  const save = useAction(async (shiftId: string) => {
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

  if (!shift) return <MissingShiftSheet onClose={onClose} />;

  return (
    <Sheet
      title={t('customers.payment.title')}
      subtitle={customer.name}
      onClose={onClose}
      headerRight={
        <Badge
          tone="accent"
          label={t('customers.payment.payAll')}
          onPress={() => setEntry(balanceCents)}
        />
      }
    >
      <AmountOutcome
        amountCents={paidCents}
        outcome={describeOutcome()}
        isRefused={remainingCents < 0}
      />
      <SegmentedControl
        value={method}
        onChange={setMethod}
        choices={customerPaymentMethodSchema.options.map((value) => ({
          value,
          label: t(`common.paymentMethods.${value}`),
        }))}
      />
      <Keypad value={amountText} onChange={setEntry} decimalCount={2} />
      {save.errorMessage ? <Notice tone="danger" message={save.errorMessage} /> : null}
      <Button
        label={t('customers.payment.confirm')}
        isLoading={save.isRunning}
        disabled={amountCents === 0 || remainingCents < 0}
        onPress={() => save.run(shift.id)}
      />
    </Sheet>
  );
}

function MissingShiftSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const canOpenShift = usePermission('sell');

  // The new shift reaches useOpenShift, which replaces this sheet.
  if (canOpenShift) return <OpenShiftSheet onOpened={() => undefined} onClose={onClose} />;
  return (
    <Sheet title={t('customers.payment.title')} onClose={onClose}>
      <Notice tone="warning" message={t('customers.payment.needsRegister')} />
    </Sheet>
  );
}
