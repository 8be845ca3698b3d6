import {
  formatMoney,
  parseMoney,
  payoutMethodSchema,
  type Cents,
  type StoreCreditPayout,
  type StoreDocument,
} from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Keypad } from '@/components/molecules/Keypad';
import { Notice } from '@/components/molecules/Notice';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Sheet } from '@/components/organisms/Sheet';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { AmountOutcome } from '../shared/AmountOutcome';
import { usePayingShift } from '../shifts/usePayingShift';

interface PayoutSheetProps {
  customer: StoreDocument<'customers'>;
  storeCreditCents: Cents;
  onClose(): void;
}

/** Pays out a customer's store credit: all of it, unless a smaller amount is typed. */
export function PayoutSheet({ customer, storeCreditCents, onClose }: PayoutSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { payOutStoreCredit } = useCustomerActions();
  const { choosePayingShift, payingShiftSheet } = usePayingShift();
  const [amountText, setAmountText] = useState('');
  const [method, setMethod] = useState<StoreCreditPayout['method']>('cash');
  // Fixed at the opening, so that another phone's return cannot change the amount being handed over.
  const [defaultCents] = useState(storeCreditCents);
  const amountCents = parseMoney(amountText) ?? defaultCents;
  const remainingCents = storeCreditCents - amountCents;
  const amount = formatMoney(amountCents);

  const saving = useAction(async () => {
    const payer = await choosePayingShift(method === 'cash' ? amountCents : 0);
    if (!payer) return;
    await payOutStoreCredit(customer.id, { shiftId: payer.shiftId, method, amountCents });
    onClose();
    showToast({ message: t('customers.payout.saved', { amount }) });
  }, 'inline');

  function describeOutcome(): string {
    if (remainingCents < 0)
      return t('errors.store_credit_exceeded', { amount: formatMoney(storeCreditCents) });
    if (remainingCents === 0) return t('customers.payment.settles');
    return t('customers.payout.remaining', { amount: formatMoney(remainingCents) });
  }

  if (payingShiftSheet) return payingShiftSheet;
  return (
    <Sheet title={t('customers.payout.action')} subtitle={customer.name} onClose={onClose}>
      <AmountOutcome
        amountCents={amountCents}
        outcome={describeOutcome()}
        isRefused={remainingCents < 0}
      />
      <SegmentedControl
        value={method}
        onChange={setMethod}
        choices={payoutMethodSchema.options.map((value) => ({
          value,
          label: t(`common.paymentMethods.${value}`),
        }))}
      />
      <Keypad value={amountText} onChange={setAmountText} decimalCount={2} />
      {saving.errorMessage ? <Notice tone="danger" message={saving.errorMessage} /> : null}
      <Button
        label={t('customers.payout.confirm')}
        detail={amount}
        isLoading={saving.isRunning}
        disabled={amountCents === 0 || remainingCents < 0}
        onPress={saving.run}
      />
    </Sheet>
  );
}
