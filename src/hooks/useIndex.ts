import { useSyncExternalStore } from 'react';

import type { IndexFactory } from '@/store/derivedIndex';

import { useWorkspace } from './appContext';

const subscribeToNothing = () => () => undefined;

/** The value of a derived index. While `isFollowing` is false, a change causes no render. */
export function useIndex<Value>(create: IndexFactory<Value>, { isFollowing = true } = {}): Value {
  const { subscribe, getValue } = useWorkspace().getSingleton(create);
  return useSyncExternalStore(isFollowing ? subscribe : subscribeToNothing, getValue);
}
