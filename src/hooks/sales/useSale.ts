import { AppError } from '@marchante/domain';
import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '../appContext';
import { useDocument } from '../useDocuments';
import { useSyncStatus } from '../useSyncStatus';

/** A sale from the phone, or from the server when the phone does not hold it. */
export function useSale(saleId: string) {
  const { backend, engine, member } = useWorkspace();
  const sale = useDocument('sales', saleId);
  const isCacheLoaded = useSyncStatus((status) => status.isCacheLoaded);
  const isConnected = useSyncStatus((status) => status.isConnected);

  const { isLoading, error, refetch } = useQuery({
    enabled: isCacheLoaded && !sale,
    queryKey: ['sale', member.id, saleId, isConnected],
    async queryFn() {
      if (!isConnected) throw new AppError('offline');
      const document = await backend.getDocument('sales', saleId);
      if (document) await engine.cacheDocuments('sales', [document]);
      return null;
    },
  });
  return { sale, isLoading: !isCacheLoaded || isLoading, error, refetch: () => void refetch() };
}
