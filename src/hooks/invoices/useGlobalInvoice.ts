import type { InvoicePeriod } from '@marchante/domain';
import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '../appContext';
import { useIsOnline } from '../useSyncStatus';

/** The server's count of a period's uninvoiced sales, and the request to stamp them. */
export function useGlobalInvoice({ periodicity, startDate }: InvoicePeriod) {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const request = { periodicity, date: startDate };
  const preview = useQuery({
    enabled: isOnline,
    queryKey: ['globalInvoicePreview', workspace.storeId, request],
    queryFn: () => workspace.callFunction('previewGlobalInvoice', request),
    // The figures are stale once the screen closes.
    gcTime: 0,
  });

  /** Queues the request and returns the invoice's id. */
  async function submitGlobalInvoice(): Promise<string> {
    const invoiceId = workspace.services.device.createId();
    await workspace.submit('globalInvoice.create', invoiceId, request);
    return invoiceId;
  }

  return { preview, submitGlobalInvoice };
}
