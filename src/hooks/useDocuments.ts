import { PROFILE_ID, type CollectionName, type StoreDocument } from '@marchante/domain';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useWorkspace } from './appContext';

/** One document, with queued changes applied. Renders again only when that document changes. */
export function useDocument<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): StoreDocument<Name> | undefined {
  const { documents } = useWorkspace();
  const subscribe = useCallback(
    (onChange: () => void) => documents.subscribe(collection, onChange),
    [documents, collection],
  );
  return useSyncExternalStore(subscribe, () =>
    id ? documents.getDocument(collection, id) : undefined,
  );
}

/**
 * Every cached document of a collection, in no particular order. A screen in the background stops following
 * it, so that a sale never rebuilds a hidden list.
 */
export function useDocuments<Name extends CollectionName>(
  collection: Name,
): readonly StoreDocument<Name>[] {
  const { documents } = useWorkspace();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) =>
      isFocused ? documents.subscribe(collection, onChange) : () => undefined,
    [documents, collection, isFocused],
  );
  return useSyncExternalStore(subscribe, () => documents.getDocuments(collection));
}

export function useStoreProfile(): StoreDocument<'profile'> {
  const workspace = useWorkspace();
  return useDocument('profile', PROFILE_ID) ?? workspace.getProfile();
}
