import { calculateNetTotal, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/atoms/Button';
import { useFeature, usePermission } from '@/hooks/useAccess';
import { useTranslation } from '@/i18n/useTranslation';

interface InvoiceButtonProps {
  sale: StoreDocument<'sales'>;
  /** Takes the remaining width of a Row. */
  fill?: boolean;
  variant?: 'secondary' | 'plain';
}

/** Opens the sale's invoice, or starts one. It is absent without the permission or anything to invoice. */
export function InvoiceButton({ sale, fill, variant = 'secondary' }: InvoiceButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canIssueInvoices = usePermission('issueInvoices');
  const { isIncluded, runOrOpenPlan } = useFeature('invoicing');
  const { invoiceId } = sale;

  if (!canIssueInvoices || (!invoiceId && calculateNetTotal(sale) <= 0)) return null;
  return (
    <Button
      variant={variant}
      size="compact"
      fill={fill}
      icon={invoiceId || isIncluded ? 'file-document-outline' : 'lock-outline'}
      label={t(invoiceId ? 'invoices.open' : 'invoices.create')}
      onPress={() =>
        invoiceId
          ? navigation.navigate('InvoiceDetail', { invoiceId })
          : runOrOpenPlan(() => navigation.navigate('InvoiceEditor', { saleIds: [sale.id] }))
      }
    />
  );
}
