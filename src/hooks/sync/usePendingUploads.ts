import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import {
  buildPendingRows,
  createQueuedRowCounter,
  type PendingRow,
} from '@/store/sync/pendingRows';

import { useWorkspace } from '../appContext';
import { usePermission } from '../useAccess';

export type { PendingRow };

export function useQueuedRowCount(): number {
  const counter = useWorkspace().getSingleton(createQueuedRowCounter);
  return useSyncExternalStore(counter.subscribe, counter.getCount);
}

export function usePendingUploads() {
  const { outbox, engine, member } = useWorkspace();
  const isOwner = usePermission('manageStore');
  const [items, setItems] = useState(() => [...outbox.getItems()]);

  useEffect(() => outbox.subscribe(() => setItems([...outbox.getItems()])), [outbox]);

  const allRows = useMemo(() => buildPendingRows(items), [items]);
  const rows = isOwner ? allRows : allRows.filter(({ item }) => item.authorId === member.id);

  return {
    rows,
    /** The rows of other members on a shared phone, whose content the active member may not see. */
    hiddenRowCount: allRows.length - rows.length,
    canDiscard: isOwner,
    discardItem: (itemId: string) => outbox.remove([itemId]),
    async retryAll(): Promise<void> {
      await outbox.requeueRejected();
      await engine.syncNow();
    },
  };
}
