import { calculateNetTotal } from '@marchante/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useSalesById } from '@/hooks/invoices/useInvoiceSales';
import { useDocument } from '@/hooks/useDocuments';
import { useScreenParams } from '@/hooks/useScreenParams';

import { InvoiceForm } from './InvoiceForm';

/** Loads the sales, so that the form can start from them. */
export function InvoiceEditorScreen() {
  const { t } = useTranslation();
  const { saleIds, baseInvoiceId } = useScreenParams<'InvoiceEditor'>();
  const baseInvoice = useDocument('invoices', baseInvoiceId);
  const { sales, isComplete, error, retry } = useSalesById(saleIds);
  // A sale that was voided or fully returned since the base invoice is left out.
  const chargedSales = useMemo(() => sales.filter((sale) => calculateNetTotal(sale) > 0), [sales]);

  if (isComplete) return <InvoiceForm sales={chargedSales} baseInvoice={baseInvoice} />;
  return (
    <Screen title={t('invoices.invoice')}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonRows />}
    </Screen>
  );
}
