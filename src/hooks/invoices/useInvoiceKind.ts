import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '../appContext';

/** Asks the server for the kind of an invoice that this member cannot read. */
export function useInvoiceKind(invoiceId: string) {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ['invoiceKind', workspace.storeId, invoiceId],
    queryFn: () => workspace.callFunction('getInvoiceKind', { invoiceId }),
    gcTime: 0,
  });
}
