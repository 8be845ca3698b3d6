import {
  AppError,
  COLLECTIONS,
  DAY_MS,
  getLastUseMs,
  isPrunedCollection,
  sortNewestFirst,
  type CollectionName,
  type StoreDocument,
} from '@marchante/domain';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { PageRequest } from '@/store/queries/QueryRunner';
import {
  filterDocuments,
  getCandidates,
  type QueryFilter,
  type StoreQuery,
} from '@/store/queries/storeQuery';

import { useWorkspace } from './appContext';
import { useIsLoadingDocuments, useSyncStatus } from './useSyncStatus';

export type { QueryFilter };

const OFFLINE_ERROR = new AppError('offline');

/** The usual `pageSize` of a list. */
export const LIST_PAGE_SIZE = 50;

interface QueryOptions {
  /** False when the caller knows that the phone's matches suffice. They then count as complete. */
  enabled?: boolean;
  /**
   * Makes the query a list that grows by `loadMore`. It starts with the phone's history or, for a collection
   * that phones do not cache, with the first page. Without it, every match is downloaded at once.
   */
  pageSize?: number;
}

export interface QueryProgress {
  /** Whether `documents` holds every match. A figure is right only when it does. */
  isComplete: boolean;
  isLoading: boolean;
  error: Error | null;
  retry(): void;
  loadMore(): void;
}

/** The phone's matches of `query`. As in `useDocuments`, a screen in the background follows no whole collection. */
function usePhoneMatches<Name extends CollectionName>(query: StoreQuery<Name>) {
  const { documents } = useWorkspace();
  const { collection, ids } = query;
  const isFollowing = useIsFocused() || ids !== undefined;
  const subscribe = useCallback(
    (onChange: () => void) =>
      isFollowing ? documents.subscribe(collection, onChange) : () => undefined,
    [documents, collection, isFollowing],
  );
  const getSnapshot = () => getCandidates(query, documents);
  const getStableSnapshot = useShallow<void, ReturnType<typeof getSnapshot>>(getSnapshot);
  const candidates = useSyncExternalStore(subscribe, ids ? getStableSnapshot : getSnapshot);
  // Callers write their filters inline, so only the JSON is the same between renders.
  const filtersJson = JSON.stringify(query.filters ?? []);
  return useMemo(
    () => sortNewestFirst(filterDocuments(candidates, JSON.parse(filtersJson))),
    [candidates, filtersJson],
  );
}

/** Downloads `query` by pages of `pageSize`, or whole without one. */
function useDownload<Name extends CollectionName>(
  query: StoreQuery<Name>,
  { enabled, pageSize }: QueryOptions,
) {
  const { queries } = useWorkspace();
  const isConnected = useSyncStatus((status) => status.isConnected);
  const { data, error, isLoading, isFetchingNextPage, ...result } = useInfiniteQuery({
    enabled: enabled && isConnected,
    queryKey: ['documents', query.collection, queries.id, query, pageSize],
    initialPageParam: undefined as PageRequest['startAfter'],
    queryFn: ({ pageParam: startAfter }) =>
      queries.download(query, pageSize ? { limit: pageSize, startAfter } : undefined),
    getNextPageParam: (page) => page.nextCursor,
    // The sync engine keeps a cached document current. The next screen asks again, for matches that are new.
    staleTime: COLLECTIONS[query.collection].cache === 'none' ? 0 : Infinity,
    gcTime: 0,
  });
  const loadNextPage = () => void result.fetchNextPage({ cancelRefetch: false });
  return {
    pages: data?.pages,
    isLoading: isLoading || isFetchingNextPage,
    error: enabled && !isConnected && !data ? OFFLINE_ERROR : error,
    retry: () => (result.isFetchNextPageError ? loadNextPage() : void result.refetch()),
    loadNextPage,
  };
}

/**
 * The documents of `query`, from the phone and, past its history, from the server. They are newest first and
 * show the queued changes. A collection that phones do not cache comes in the order of `query.orderBy`.
 */
export function useDocumentQuery<Name extends CollectionName>(
  query: StoreQuery<Name>,
  { enabled = true, pageSize }: QueryOptions = {},
): QueryProgress & { documents: readonly StoreDocument<Name>[] } {
  const workspace = useWorkspace();
  const { collection, filters = [] } = query;
  const phoneMatches = usePhoneMatches(query);
  const isCacheLoaded = useSyncStatus((status) => status.isCacheLoaded);
  const hasDownloaded = useSyncStatus((status) => status.hasDownloaded);
  const isLoadingDocuments = useIsLoadingDocuments();
  const [isOlderRequested, setIsOlderRequested] = useState(false);

  const isOnlineOnly = COLLECTIONS[collection].cache === 'none';
  const isHistoryList = pageSize !== undefined && !isOnlineOnly && isPrunedCollection(collection);
  // Rounded up to a day, so that the query does not change with each tick of the clock.
  const boundaryMs = Math.ceil(workspace.getHistoryStartMs(collection) / DAY_MS) * DAY_MS;
  const olderFilters: QueryFilter[] =
    isHistoryList && hasDownloaded ? [['createdAtMs', '<', boundaryMs]] : [];

  const needsServer = enabled && !workspace.queries.isCached(query);
  const isWaitingForPhone = isHistoryList ? isLoadingDocuments : !isOnlineOnly && !isCacheLoaded;
  const download = useDownload(
    { ...query, filters: [...filters, ...olderFilters] },
    {
      pageSize,
      enabled: needsServer && !isWaitingForPhone && (isOlderRequested || !isHistoryList),
    },
  );
  const { pages } = download;
  const nextCursor = pages?.at(-1)?.nextCursor;
  const isComplete = !needsServer || (pages !== undefined && !nextCursor);

  // Other screens cache single old documents, which would leave gaps in a list.
  const listStartMs =
    isHistoryList && !isComplete ? Math.min(boundaryMs, Number(nextCursor?.[0] ?? Infinity)) : null;
  const documents = useMemo(() => {
    if (isOnlineOnly)
      return pages?.flatMap((page) => page.documents).filter(({ isDeleted }) => !isDeleted) ?? [];
    if (listStartMs === null) return phoneMatches;
    return phoneMatches.filter(
      (document) => getLastUseMs(collection, document, workspace.documents) >= listStartMs,
    );
  }, [isOnlineOnly, pages, listStartMs, phoneMatches, collection, workspace]);

  return {
    documents,
    isComplete,
    isLoading: needsServer && (isWaitingForPhone || download.isLoading),
    error: needsServer ? download.error : null,
    retry: download.retry,
    loadMore: () => (nextCursor ? download.loadNextPage() : setIsOlderRequested(true)),
  };
}

/** The progress of a result that is built from several queries. */
export function combineProgress(queries: readonly QueryProgress[]): QueryProgress {
  const failedQueries = queries.filter(({ error }) => error);
  return {
    isComplete: queries.every(({ isComplete }) => isComplete),
    isLoading: queries.some(({ isLoading }) => isLoading),
    error: failedQueries[0]?.error ?? null,
    retry: () => failedQueries.forEach((query) => query.retry()),
    loadMore: () => queries.forEach((query) => query.loadMore()),
  };
}
