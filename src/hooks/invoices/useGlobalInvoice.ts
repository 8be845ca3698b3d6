import {
  findLastGlobalRates,
  findUnstampedGlobalInvoice,
  type InvoicePeriod,
  type UnlistedTaxRate,
} from '@marchante/domain';
import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '../appContext';
import { useDocuments } from '../useDocuments';
import { useIsOnline } from '../useSyncStatus';

/** The server's count of a period's uninvoiced sales, and the request to stamp them or to retry `failedInvoiceId`. */
export function useGlobalInvoice(period: InvoicePeriod, failedInvoiceId: string | null) {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  // The phone keeps every pending invoice.
  const invoices = useDocuments('invoices');
  const request = { periodicity: period.periodicity, date: period.startDate };
  const preview = useQuery({
    enabled: isOnline,
    queryKey: ['globalInvoicePreview', workspace.storeId, request, failedInvoiceId],
    queryFn: () => workspace.callFunction('previewGlobalInvoice', { ...request, failedInvoiceId }),
    // The figures are stale once the screen closes.
    gcTime: 0,
  });

  /** Queues the request and returns the invoice's id. */
  async function submitGlobalInvoice(unlistedTaxRates: UnlistedTaxRate[]): Promise<string> {
    if (failedInvoiceId) {
      await workspace.submit('globalInvoice.update', failedInvoiceId, { unlistedTaxRates });
      return failedInvoiceId;
    }
    const invoiceId = workspace.services.device.createId();
    await workspace.submit('globalInvoice.create', invoiceId, { ...request, unlistedTaxRates });
    return invoiceId;
  }

  return {
    preview,
    unstampedInvoice: failedInvoiceId ? undefined : findUnstampedGlobalInvoice(invoices, period),
    earlierRates: findLastGlobalRates(invoices),
    submitGlobalInvoice,
  };
}
