import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules/Notice';
import { usePermission } from '@/hooks/useAccess';

import type { SaleProps } from './SaleLoader';

export function VoidedNotices({ sale: { invoiceId } }: SaleProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayIssueInvoices = usePermission('issueInvoices');
  return (
    <>
      <Notice
        tone="danger"
        icon="cancel"
        title={t('sales.detail.voidedTitle')}
        message={t('sales.detail.voidedMessage')}
      />
      {invoiceId && mayIssueInvoices && (
        <Notice
          tone="warning"
          message={t('sales.detail.invoiceToCancel')}
          action={{
            label: t('sales.detail.openInvoice'),
            onPress: () => navigation.navigate('InvoiceDetail', { invoiceId }),
          }}
        />
      )}
    </>
  );
}
