import type { CollectionName, StoreDocument } from '@marchante/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { DocumentQuery } from '@/services/backend/types';

import { useWorkspace } from './appContext';
import { useSyncStatus } from './useSyncStatus';

const DEFAULT_PAGE_SIZE = 100;

type Cursor = DocumentQuery['startAfter'];

/**
 * Pages through documents that the phone does not keep, within the member's read scope. `orderBy` names a
 * top-level field, and each combination of filters needs its index in firestore.indexes.json.
 */
export function useOnlineDocuments<Name extends CollectionName>(
  query: DocumentQuery<Name> & Required<Pick<DocumentQuery, 'orderBy'>>,
  { enabled = true } = {},
) {
  const workspace = useWorkspace();
  const isConnected = useSyncStatus((status) => status.isConnected);
  const limit = query.limit ?? DEFAULT_PAGE_SIZE;

  const result = useInfiniteQuery({
    enabled,
    queryKey: ['documents', query.collection, workspace.member.id, query, isConnected],
    initialPageParam: undefined as Cursor,
    queryFn: ({ pageParam }) =>
      workspace.queryDocuments({ ...query, limit, startAfter: pageParam }),
    getNextPageParam(page): Cursor {
      const lastDocument = page.at(-1);
      if (!lastDocument || page.length < limit) return undefined;
      return [
        lastDocument[query.orderBy[0] as keyof StoreDocument<Name>] as string | number,
        lastDocument.id,
      ];
    },
  });

  const documents = useMemo(
    () => result.data?.pages.flat().filter((document) => !document.isDeleted) ?? [],
    [result.data],
  );
  const { isLoading, error, hasNextPage, isFetching, fetchNextPage, refetch } = result;
  return {
    documents,
    isLoading,
    error,
    hasNextPage,
    refetch: () => void refetch(),
    loadNextPage: () => void (hasNextPage && !isFetching && fetchNextPage()),
  };
}
