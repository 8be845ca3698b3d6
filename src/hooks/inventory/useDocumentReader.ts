import type { CollectionName, DocumentReader } from '@marchante/domain';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';

import type { DocumentView } from '@/sync/DocumentView';

import { useWorkspace } from '../appContext';

function createReaderSource(documents: DocumentView, collections: readonly CollectionName[]) {
  const createReader = (): DocumentReader => ({
    getDocument: (collection, id) => documents.getDocument(collection, id),
    getDocumentsCreatedAfter: (collection, timestampMs) =>
      documents.getDocumentsCreatedAfter(collection, timestampMs),
  });
  let reader = createReader();
  return {
    getReader: () => reader,
    subscribe(onChange: () => void) {
      const subscriptions = collections.map((collection) =>
        documents.subscribe(collection, () => {
          reader = createReader();
          onChange();
        }),
      );
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/**
 * A reader for domain calculations, whose identity changes when one of `collections` does, so that it can
 * be a `useMemo` dependency. `collections` is a module constant. A screen in the background follows none.
 */
export function useDocumentReader(collections: readonly CollectionName[]): DocumentReader {
  const { documents } = useWorkspace();
  const isFocused = useIsFocused();
  const source = useMemo(
    () => createReaderSource(documents, isFocused ? collections : []),
    [documents, collections, isFocused],
  );
  return useSyncExternalStore(source.subscribe, source.getReader);
}
