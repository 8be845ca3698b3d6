import {
  buildInvoicePage,
  buildVerificationUrl,
  formatInvoiceNumber,
  getReceiverRfc,
  type CancellationReason,
  isRelatedContent,
  type InvoiceContent,
  type StoreDocument,
} from '@marchante/domain';
import { renderSVG } from 'uqr';

import { useServices, useWorkspace } from '../appContext';
import { useCallable } from '../useCallable';
import { useStoreProfile } from '../useDocuments';

const FILE_NAMES: Record<InvoiceContent['kind'], string> = {
  named: 'Factura',
  global: 'Factura',
  creditNote: 'Nota-de-credito',
  complement: 'Complemento-de-pago',
};

/** What can be done with one invoice. Each action rejects with an AppError. */
export function useInvoiceActions(invoice: StoreDocument<'invoices'>) {
  const workspace = useWorkspace();
  const { sharing } = useServices();
  const storeName = useStoreProfile().name;
  const getStampedCfdi = useCallable('getStampedCfdi').mutateAsync;
  const getInvoiceXml = useCallable('getInvoiceXml').mutateAsync;
  const refreshInvoice = useCallable('refreshInvoice').mutateAsync;
  const cancelInvoice = useCallable('cancelInvoice').mutateAsync;
  const keepInvoice = useCallable('keepInvoice').mutateAsync;
  const getCancellationReceipt = useCallable('getCancellationReceipt').mutateAsync;

  const invoiceId = invoice.id;
  const numberText = invoice.number ? formatInvoiceNumber(invoice.number) : '';
  const fileName = `${FILE_NAMES[invoice.content.kind]}-${numberText}-${getReceiverRfc(invoice.content)}`;

  return {
    async sharePdf() {
      const cfdi = await getStampedCfdi({ invoiceId });
      const qrSvg = renderSVG(buildVerificationUrl(cfdi), { ecc: 'M', border: 2 });
      const isCancelled = invoice.status === 'cancelled';
      const html = buildInvoicePage(cfdi, { storeName, qrSvg, isCancelled });
      await sharing.sharePdf({ html, fileName: `${fileName}.pdf` });
    },
    async shareXml() {
      const { xml } = await getInvoiceXml({ invoiceId });
      await sharing.shareFile({ content: xml, fileName: `${fileName}.xml`, mimeType: 'text/xml' });
    },
    async shareCancellationReceipt() {
      const { xml } = await getCancellationReceipt({ invoiceId });
      await sharing.shareFile({
        content: xml,
        fileName: `Acuse-${fileName}.xml`,
        mimeType: 'text/xml',
      });
    },
    /** Resolves with the status after the server's attempt. */
    async refreshStatus() {
      await refreshInvoice({ invoiceId });
      return (await workspace.fetchDocument('invoices', invoiceId))?.status;
    },
    async requestCancellation(reason: CancellationReason) {
      await cancelInvoice({ invoiceId, reason });
      await workspace.fetchDocument('invoices', invoiceId);
    },
    async keepInvoice() {
      await keepInvoice({ invoiceId });
      await workspace.fetchDocument('invoices', invoiceId);
    },
    /** A named invoice is corrected instead. */
    retryInvoice: () =>
      isRelatedContent(invoice.content)
        ? workspace.submit('relatedInvoice.update', invoiceId, {})
        : workspace.submit('globalInvoice.update', invoiceId, {}),
    resumeComplements: () => workspace.submit('invoiceDeferral.update', invoiceId, {}),
    discardInvoice: () => workspace.submit('invoice.delete', invoiceId, {}),
  };
}
