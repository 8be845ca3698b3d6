import { summarizeItem, type Item, type ItemSummary } from '@marchante/domain';

import { useWorkspace } from '../appContext';
import { useIsLoadingDocuments } from '../useSyncStatus';

/** Names what `item` refers to from the phone's documents, and renders again once those have loaded. */
export function useItemSummary(item: Item): ItemSummary {
  useIsLoadingDocuments();
  return summarizeItem(item, useWorkspace().documents);
}
