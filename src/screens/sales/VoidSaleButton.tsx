import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { useSaleVoid } from '@/hooks/sales/useSaleVoid';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';

import { describeRefunds } from './refundText';
import type { SaleProps } from './SaleLoader';
import { OpenShiftSheet } from '../shared/OpenShiftSheet';

export function VoidSaleButton({ sale }: SaleProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation, showToast } = useFeedback();
  const { refunds, getPayingShiftId, voidSale } = useSaleVoid(sale);
  const [isOpeningShift, setIsOpeningShift] = useState(false);

  const voiding = useAction(async (shiftId: string | null) => {
    setIsOpeningShift(false);
    await voidSale(shiftId);
    showToast({ message: t('sales.void.done') });
    if (sale.invoiceId) navigation.navigate('InvoiceDetail', { invoiceId: sale.invoiceId });
  });

  function describeCashSource(shiftId: string | null): string {
    if (!shiftId) return t('sales.void.needsShift');
    return t(shiftId === sale.shiftId ? 'sales.void.fromSaleShift' : 'sales.void.fromOwnShift');
  }

  async function confirmVoid(): Promise<void> {
    const shiftId = getPayingShiftId();
    const refundLines = describeRefunds(t, refunds);
    const paragraphs = [
      t('sales.void.message'),
      refundLines.length > 0 && [t('sales.void.refund'), ...refundLines].join('\n'),
      refunds.credit && t('sales.return.creditHint'),
      refunds.cash && describeCashSource(shiftId),
      sale.invoiceId && t('sales.void.invoice'),
    ];
    const isConfirmed = await askConfirmation({
      title: t('sales.void.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('sales.void.confirm'),
      cancelLabel: t('sales.void.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (refunds.cash && !shiftId) setIsOpeningShift(true);
    else await voiding.run(shiftId);
  }

  return (
    <>
      <Button
        variant="danger"
        icon="cancel"
        label={t('sales.void.action')}
        isLoading={voiding.isRunning}
        onPress={confirmVoid}
      />
      {isOpeningShift && (
        <OpenShiftSheet onOpened={voiding.run} onClose={() => setIsOpeningShift(false)} />
      )}
    </>
  );
}
