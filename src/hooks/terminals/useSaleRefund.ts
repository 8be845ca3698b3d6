import { calculateRefundTotal, type StoreDocument } from '@marchante/domain';
import { useQuery } from '@tanstack/react-query';

import { useDocument } from '../useDocuments';
import { useRefreshDocument } from '../useRefreshDocument';
import { useSyncStatus } from '../useSyncStatus';

/** A charge of `sale` with the total that belongs to the customer. It downloads a charge that the phone no longer keeps. */
export function useSaleRefund(sale: StoreDocument<'sales'>, chargeId: string) {
  const charge = useDocument('payments', chargeId);
  const refreshDocument = useRefreshDocument();
  const isConnected = useSyncStatus((status) => status.isConnected);
  useQuery({
    queryKey: ['charge', chargeId],
    enabled: isConnected && !charge,
    queryFn: async () => (await refreshDocument('payments', chargeId)) ?? null,
  });
  return charge?.saleId === sale.id
    ? { charge, refundTotalCents: calculateRefundTotal(charge, sale) }
    : undefined;
}
