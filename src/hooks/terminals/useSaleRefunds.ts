import {
  calculateRefundTotal,
  countRefundablePayments,
  type StoreDocument,
} from '@marchante/domain';
import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '../appContext';
import { useDocuments } from '../useDocuments';
import { useSyncStatus } from '../useSyncStatus';

/**
 * The charges that paid `sale`, each with the total that belongs to the customer. It downloads those that the
 * phone no longer keeps. They are found by `saleId`, because a manual card payment does not name its charge.
 */
export function useSaleRefunds(sale: StoreDocument<'sales'>) {
  const workspace = useWorkspace();
  const isConnected = useSyncStatus((status) => status.isConnected);
  const charges = useDocuments('payments').filter(({ saleId }) => saleId === sale.id);
  useQuery({
    queryKey: ['saleCharges', sale.id],
    enabled: isConnected && charges.length < countRefundablePayments(sale),
    async queryFn() {
      const downloadedCharges = await workspace.queryDocuments({
        collection: 'payments',
        filters: [['saleId', '==', sale.id]],
      });
      await workspace.cacheDocuments('payments', downloadedCharges);
      return downloadedCharges;
    },
    gcTime: 0,
  });
  return charges.map((charge) => ({
    charge,
    refundTotalCents: calculateRefundTotal(charge, sale),
  }));
}
