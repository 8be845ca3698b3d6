import { Notice } from '@/components/molecules/Notice';
import { usePermission } from '@/hooks/useAccess';
import { useDocumentQuery } from '@/hooks/useDocumentQuery';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

import { UncreditedReturns } from './UncreditedReturns';

interface CreditNoteOfferProps {
  /** A sale or a layaway that had a return, a void or a cancellation. */
  sale: { id: string; invoiceId: string | null };
}

/** Offers the credit notes that the sale's invoice lacks. A member who cannot reach the invoice learns who can. */
export function CreditNoteOffer({ sale: { id, invoiceId } }: CreditNoteOfferProps) {
  const { t } = useTranslation();
  const mayIssueInvoices = usePermission('issueInvoices');
  const { documents, isLoading } = useDocumentQuery({
    collection: 'invoices',
    ids: invoiceId && mayIssueInvoices ? [invoiceId] : [],
  });
  const [invoice] = documents;
  if (!invoiceId || isLoading) return null;
  if (!invoice) return <Notice message={t('invoices.creditNote.leftToOwner')} />;
  return <UncreditedReturns invoice={invoice} saleId={id} />;
}

/** The offer for the sale whose goods an exchange took back. */
export function ExchangeCreditNoteOffer({ saleReturnId }: { saleReturnId: string }) {
  const sale = useDocument('sales', useDocument('saleReturns', saleReturnId)?.saleId);
  return sale ? <CreditNoteOffer sale={sale} /> : null;
}
