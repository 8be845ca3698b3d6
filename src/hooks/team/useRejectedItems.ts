import { sortNewestFirst } from '@marchante/domain';
import { useMemo } from 'react';

import { useWorkspace } from '../appContext';
import { useCallable } from '../useCallable';
import { useDocuments } from '../useDocuments';

/** Unsettled items are listed oldest first, because a later one can depend on an earlier one. */
export function useRejectedItems(isSettled: boolean) {
  const documents = useDocuments('rejectedItems');
  return useMemo(() => {
    const items = sortNewestFirst(documents.filter((rejected) => rejected.isSettled === isSettled));
    return isSettled ? items : items.reverse();
  }, [documents, isSettled]);
}

export function useRejectedItemActions() {
  const workspace = useWorkspace();
  const applyRejectedItem = useCallable('applyRejectedItem');
  return {
    async applyItem(originalId: string): Promise<void> {
      await applyRejectedItem.mutateAsync({ originalId });
      // The item is applied either way, and the listener brings its document when this read fails.
      await workspace.fetchDocument('rejectedItems', originalId).catch(() => undefined);
    },
    discardItem: (originalId: string) => workspace.submit('rejectedItem.delete', originalId, {}),
  };
}
