import {
  formatLineQuantity,
  formatMoney,
  getReturnableQuantity,
  getSaleUnit,
  getUnrefundedLineTotal,
  isMeasuredLine,
  ONE_UNIT,
  toMilli,
  type SaleLine,
} from '@marchante/domain';
import { useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { ListRow } from '@/components/molecules/ListRow';
import { Stepper } from '@/components/molecules/Stepper';
import { QuantitySheet } from '@/components/organisms/KeypadSheet';
import { useFeedback } from '@/hooks/useFeedback';
import { getSaleLineName } from '@/i18n/saleLineName';
import { useTranslation } from '@/i18n/useTranslation';

interface ReturnLineRowProps {
  line: SaleLine;
  /** The quantity chosen for this return. */
  quantityMilli: number;
  onChange(quantityMilli: number): void;
}

export function ReturnLineRow({ line, quantityMilli, onChange }: ReturnLineRowProps) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const [isTyping, setIsTyping] = useState(false);
  const returnableMilli = getReturnableQuantity(line);
  const isMeasured = isMeasuredLine(line);
  const name =
    isMeasured || line.presentationKind === 'piece'
      ? getSaleLineName(t, line)
      : `${getSaleLineName(t, line)} (${line.presentationLabel})`;
  const formatMilli = (milli: number) =>
    formatLineQuantity({ ...line, quantityMilli: toMilli(milli) });
  // A measured line usually comes back whole.
  const stepMilli = isMeasured ? returnableMilli : ONE_UNIT;
  const limitText = t('sales.return.returnable', {
    quantity: formatMilli(returnableMilli),
    amount: formatMoney(getUnrefundedLineTotal(line)),
  });

  function confirmQuantity(typedMilli: number): void {
    setIsTyping(false);
    if (typedMilli > returnableMilli) showToast({ message: t('errors.return_over_quantity') });
    else onChange(typedMilli);
  }

  if (returnableMilli === 0)
    return <ListRow title={name} trailing={<Badge label={t('sales.return.allReturned')} />} />;
  return (
    <>
      <ListRow
        title={name}
        subtitle={limitText}
        trailing={
          <Stepper
            label={name}
            value={formatMilli(quantityMilli)}
            onStep={(step) => onChange(quantityMilli + step * stepMilli)}
            onPressValue={() => setIsTyping(true)}
          />
        }
      />
      {isTyping && (
        <QuantitySheet
          allowsZero
          unit={getSaleUnit(line.presentationKind)}
          title={name}
          subtitle={limitText}
          confirmLabel={t('common.done')}
          onConfirm={confirmQuantity}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
