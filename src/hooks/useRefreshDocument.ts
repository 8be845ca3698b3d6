import type { CollectionName } from '@marchante/domain';
import { useCallback } from 'react';

import { useWorkspace } from './appContext';

/** Returns a function that downloads one document into the cache, without waiting for the listener. */
export function useRefreshDocument() {
  const { backend, engine } = useWorkspace();
  return useCallback(
    async <Name extends CollectionName>(collection: Name, id: string) => {
      const document = await backend.getDocument(collection, id);
      if (document) await engine.cacheDocuments(collection, [document]);
      return document;
    },
    [backend, engine],
  );
}
