import { getVoidRefunds } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { useSaleVoid } from '@/hooks/sales/useSaleVoid';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { describeRefunds } from './refundText';
import type { SaleProps } from './SaleLoader';
import { VoidButton } from '../shifts/VoidButton';

export function VoidSaleButton({ sale }: SaleProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const voidSale = useSaleVoid(sale);
  const refunds = getVoidRefunds(sale);
  const refundLines = describeRefunds(t, refunds);

  const consequences: string[] = [t('sales.void.message')];
  if (sale.invoiceId) consequences.push(t('sales.void.invoice'));
  if (refundLines.length > 0)
    consequences.push([t('sales.void.refund'), ...refundLines].join('\n'));
  if (refunds.credit ?? refunds.store_credit) consequences.push(t('sales.return.creditHint'));

  async function handleVoid(shiftId: string | null): Promise<void> {
    await voidSale(shiftId);
    showToast({ message: t('sales.void.done') });
    if (sale.invoiceId) navigation.navigate('InvoiceDetail', { invoiceId: sale.invoiceId });
  }

  return (
    <VoidButton
      target={sale}
      cashCents={refunds.cash ?? 0}
      label={t('sales.void.action')}
      confirmationTitle={t('sales.void.title')}
      consequences={consequences}
      onVoid={handleVoid}
    />
  );
}
