import type { CollectionName } from '@marchante/domain';
import { useEffect, useLayoutEffect } from 'react';

import { useWorkspace } from '../appContext';
import { useOnlineDocuments } from '../useOnlineDocuments';

type OnlineQuery<Name extends CollectionName> = Parameters<typeof useOnlineDocuments<Name>>[0];

/**
 * Reads every page of `query` into the phone's cache while `enabled`. Screens then read older documents like
 * recent ones, with queued voids and returns applied.
 */
export function useOlderDocuments<Name extends CollectionName>(
  query: OnlineQuery<Name>,
  enabled: boolean,
) {
  const workspace = useWorkspace();
  const { collection } = query;
  const { documents, isLoading, error, hasNextPage, loadNextPage, refetch } = useOnlineDocuments(
    query,
    { enabled },
  );

  // A layout effect, so that no frame shows the finished query without its documents.
  useLayoutEffect(() => {
    if (documents.length > 0) workspace.cacheDocuments(collection, documents).catch(console.error);
  }, [workspace, collection, documents]);

  useEffect(() => {
    if (enabled && !error) loadNextPage();
  }, [enabled, error, loadNextPage]);

  return {
    isLoading: enabled && !error && (isLoading || hasNextPage),
    error: enabled ? error : null,
    refetch,
  };
}
