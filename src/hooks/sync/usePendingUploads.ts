import { getOriginalId, type OutboxItem } from '@marchante/domain';
import { useEffect, useMemo, useState } from 'react';

import {
  buildPendingRows,
  createQueuedRowCountIndex,
  type PendingRow,
} from '@/store/sync/pendingRows';

import { usePhoneRegistration } from './usePhoneRegistration';
import { useWorkspace } from '../appContext';
import { usePermission } from '../useAccess';
import { useIndex } from '../useIndex';

export type { PendingRow };

export function useQueuedRowCount(): number {
  return useIndex(createQueuedRowCountIndex);
}

export function usePendingUploads() {
  const workspace = useWorkspace();
  const { member } = workspace;
  const isOwner = usePermission('manageStore');
  const registerPhone = usePhoneRegistration();
  const [items, setItems] = useState(() => workspace.getPendingItems());

  useEffect(
    () => workspace.subscribeToPendingItems(() => setItems(workspace.getPendingItems())),
    [workspace],
  );

  const allRows = useMemo(() => buildPendingRows(items), [items]);
  const rows = isOwner ? allRows : allRows.filter(({ item }) => item.authorId === member.id);
  const unregisteredAuthorIds = new Set(
    items
      .filter((item) => item.isRejected && item.lastError === 'phone_not_registered')
      .map((item) => item.authorId),
  );
  const needsRegistration = unregisteredAuthorIds.size > 0;

  return {
    rows,
    /** Whether the server has refused items from this phone. `retryAll` then registers it first. */
    needsRegistration,
    /** The rows of other members on a shared phone, whose content the active member may not see. */
    hiddenRowCount: allRows.length - rows.length,
    canDiscard: isOwner,
    async discardItem(item: OutboxItem): Promise<void> {
      // The discard is an item too, which the server would reject from an unregistered phone.
      if (needsRegistration) await registerPhone(new Set([member.id]));
      await workspace.submit('rejectedItem.delete', getOriginalId(item), {});
      await workspace.discardItem(item.id);
    },
    async retryAll(): Promise<void> {
      try {
        if (needsRegistration) await registerPhone(unregisteredAuthorIds);
      } finally {
        // One author's expired token must not block the items of the others.
        await workspace.requeueRejectedItems();
        await workspace.syncNow();
      }
    },
  };
}
