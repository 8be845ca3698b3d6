import { calculateNetTotal, listUnratedItems, type UnlistedTaxRate } from '@marchante/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import type { InvoiceFormSource } from '@/hooks/invoices/useInvoiceForm';
import { useSalesById } from '@/hooks/invoices/useInvoiceSales';
import { useMissingTaxRates } from '@/hooks/invoices/useTaxRates';
import { useDocument } from '@/hooks/useDocuments';
import { useScreenParams } from '@/hooks/useScreenParams';

import { InvoiceForm } from './InvoiceForm';
import { TaxRatesForm } from './TaxRatesForm';

const NO_RATES: UnlistedTaxRate[] = [];

/** Asks for the missing rates first, unless this member may not choose them. */
function InvoiceEditor({ sales, baseInvoice }: Omit<InvoiceFormSource, 'unlistedTaxRates'>) {
  const { missingItems, mayChooseRates } = useMissingTaxRates(
    listUnratedItems(sales, 'named'),
    NO_RATES,
  );
  const [unlistedTaxRates, setUnlistedTaxRates] = useState(
    missingItems.length > 0 && mayChooseRates ? undefined : NO_RATES,
  );
  return unlistedTaxRates ? (
    <InvoiceForm sales={sales} baseInvoice={baseInvoice} unlistedTaxRates={unlistedTaxRates} />
  ) : (
    <TaxRatesForm
      items={missingItems}
      earlierRates={
        baseInvoice?.content.kind === 'named' ? baseInvoice.content.unlistedTaxRates : NO_RATES
      }
      onConfirmed={setUnlistedTaxRates}
    />
  );
}

/** Loads the sales, so that the form can start from them. */
export function InvoiceEditorScreen() {
  const { t } = useTranslation();
  const { saleIds, baseInvoiceId } = useScreenParams<'InvoiceEditor'>();
  const baseInvoice = useDocument('invoices', baseInvoiceId);
  const { sales, isComplete, error, retry } = useSalesById(saleIds);
  // A sale that was voided or fully returned since the base invoice is left out.
  const chargedSales = useMemo(() => sales.filter((sale) => calculateNetTotal(sale) > 0), [sales]);

  if (isComplete) return <InvoiceEditor sales={chargedSales} baseInvoice={baseInvoice} />;
  return (
    <Screen title={t('invoices.invoice')}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonRows />}
    </Screen>
  );
}
