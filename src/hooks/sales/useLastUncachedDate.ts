import type { CollectionName } from '@marchante/domain';

import { useWorkspace } from '../appContext';
import { useFormat } from '../useFormat';

/** The latest business date of which the phone can lack documents in `collection`. */
export function useLastUncachedDate(collection: CollectionName): string {
  return useFormat().getDate(useWorkspace().getHistoryStartMs(collection));
}
