import {
  getFlagSourceKey,
  MAX_FLAG_UPDATE_COUNT,
  splitIntoChunks,
  summarizeFlag,
  type FlagSummary,
  type StoreDocument,
} from '@marchante/domain';

import { createReviewCountIndex } from '@/store/team/reviewCountIndex';

import { useWorkspace } from '../appContext';
import { LIST_PAGE_SIZE, useDocumentQuery } from '../useDocumentQuery';
import { useIndex } from '../useIndex';

export const useReviewCounts = () => useIndex(createReviewCountIndex);

/** The phone keeps every open flag. Older resolved ones load online. */
export function useReviewFlags(isResolved: boolean) {
  return useDocumentQuery(
    { collection: 'reviewFlags', filters: [['isResolved', '==', isResolved]] },
    { enabled: isResolved, pageSize: LIST_PAGE_SIZE },
  );
}

/** Downloads the flagged document when the phone has dropped it, and renders again once it arrives. */
export function useFlagSummary(flag: StoreDocument<'reviewFlags'>): FlagSummary {
  const source = getFlagSourceKey(flag);
  useDocumentQuery({
    collection: source?.collection ?? 'reviewFlags',
    ids: source ? [source.id] : [],
  });
  return summarizeFlag(flag, useWorkspace().documents);
}

export function useReviewFlagUpdate() {
  const workspace = useWorkspace();
  return async function updateFlags(flagIds: readonly string[], isResolved: boolean) {
    for (const ids of splitIntoChunks(flagIds, MAX_FLAG_UPDATE_COUNT)) {
      await workspace.callFunction('updateReviewFlag', { flagId: ids, isResolved });
      // The flags are updated either way, and the listener brings them when this read fails.
      await workspace.queries.download({ collection: 'reviewFlags', ids }).catch(() => undefined);
    }
  };
}
