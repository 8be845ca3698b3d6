import { calculateNetTotal, listUnratedItems, type UnlistedTaxRate } from '@marchante/domain';
import { useMemo, useState } from 'react';

import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { INVOICE_FORM_DRAFT_TYPE } from '@/hooks/invoices/invoiceFormDraft';
import type { InvoiceFormSource } from '@/hooks/invoices/useInvoiceForm';
import { useSalesById } from '@/hooks/invoices/useInvoiceSales';
import { useMissingTaxRates } from '@/hooks/invoices/useTaxRates';
import { useDocument } from '@/hooks/useDocuments';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { InvoiceForm } from './InvoiceForm';
import { TaxRatesForm } from './TaxRatesForm';
import { FormDraftLoader } from '../shared/FormDraftLoader';

const NO_RATES: UnlistedTaxRate[] = [];

/** Asks for the missing rates first, unless this member may not choose them. */
function InvoiceEditor({ sales, baseInvoice }: Pick<InvoiceFormSource, 'sales' | 'baseInvoice'>) {
  const { t } = useTranslation();
  // Fixed at the start, because another phone's void removes a sale from `sales`.
  const [draftName] = useState(`invoice.${baseInvoice?.id ?? sales[0]?.id}.${sales.length}`);
  const { missingItems, mayChooseRates } = useMissingTaxRates(
    listUnratedItems(sales, 'named'),
    NO_RATES,
  );
  const [unlistedTaxRates, setUnlistedTaxRates] = useState(
    missingItems.length > 0 && mayChooseRates ? undefined : NO_RATES,
  );
  return unlistedTaxRates ? (
    <FormDraftLoader name={draftName} type={INVOICE_FORM_DRAFT_TYPE} title={t('invoices.invoice')}>
      {(draft) => (
        <InvoiceForm
          sales={sales}
          baseInvoice={baseInvoice}
          unlistedTaxRates={unlistedTaxRates}
          draftName={draftName}
          draft={draft}
        />
      )}
    </FormDraftLoader>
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
