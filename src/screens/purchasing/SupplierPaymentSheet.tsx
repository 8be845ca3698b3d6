import { calculateOrderDebt, formatMoney, parseMoney, type StoreDocument } from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Keypad } from '@/components/molecules/Keypad';
import { Notice } from '@/components/molecules/Notice';
import { Sheet } from '@/components/organisms/Sheet';
import { useOrderActions } from '@/hooks/purchasing/useOrderActions';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import {
  PaymentSourceField,
  usePayingDrawerId,
  usePaymentSourceCheck,
  type PaymentSource,
} from './PaymentSourceField';
import { AmountOutcome } from '../shared/AmountOutcome';

interface SupplierPaymentSheetProps {
  order: StoreDocument<'purchaseOrders'>;
  onClose(): void;
}

/** Pays a delivery's whole debt, or the part that is typed. */
export function SupplierPaymentSheet({ order, onClose }: SupplierPaymentSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { payDebt } = useOrderActions();
  const checkSource = usePaymentSourceCheck();
  const drawerId = usePayingDrawerId();
  const supplier = useDocument('suppliers', order.supplierId);
  const [text, setText] = useState('');
  const [source, setSource] = useState<PaymentSource>(drawerId ? 'drawer' : 'other');
  const debtCents = calculateOrderDebt(order);
  const amountCents = parseMoney(text) ?? debtCents;
  const remainingCents = debtCents - amountCents;

  const pay = useAction(async () => {
    const payer = await checkSource(source, amountCents);
    if (!payer) return;
    await payDebt(order, { amountCents, shiftId: payer.shiftId });
    onClose();
    showToast({ message: t('purchasing.payment.saved', { amount: formatMoney(amountCents) }) });
  }, 'inline');

  function describeOutcome(): string {
    if (remainingCents < 0)
      return t('errors.payment_exceeds_debt', { debt: formatMoney(debtCents) });
    if (remainingCents > 0)
      return t('purchasing.payment.remaining', { amount: formatMoney(remainingCents) });
    return t(text ? 'purchasing.payment.settles' : 'purchasing.payment.wholeDebt');
  }

  return (
    <Sheet title={t('purchasing.payment.title')} subtitle={supplier?.name} onClose={onClose}>
      <AmountOutcome
        amountCents={amountCents}
        outcome={describeOutcome()}
        isRefused={remainingCents < 0}
      />
      <PaymentSourceField value={source} onChange={setSource} />
      <Keypad value={text} onChange={setText} decimalCount={2} />
      {pay.errorMessage ? <Notice tone="danger" message={pay.errorMessage} /> : null}
      <Button
        label={t('purchasing.payment.confirm')}
        isLoading={pay.isRunning}
        disabled={amountCents === 0 || remainingCents < 0}
        onPress={pay.run}
      />
    </Sheet>
  );
}
