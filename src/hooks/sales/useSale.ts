import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '../appContext';
import { useDocument } from '../useDocuments';
import { useSyncStatus } from '../useSyncStatus';

/** A sale from the phone, or from the server when the phone does not hold it. */
export function useSale(saleId: string) {
  const workspace = useWorkspace();
  const sale = useDocument('sales', saleId);
  const isCacheLoaded = useSyncStatus((status) => status.isCacheLoaded);
  const isConnected = useSyncStatus((status) => status.isConnected);

  const { isLoading, error, refetch } = useQuery({
    enabled: isCacheLoaded && !sale,
    queryKey: ['sale', workspace.member.id, saleId, isConnected],
    async queryFn() {
      await workspace.fetchDocument('sales', saleId);
      return null;
    },
  });
  return { sale, isLoading: !isCacheLoaded || isLoading, error, refetch: () => void refetch() };
}
