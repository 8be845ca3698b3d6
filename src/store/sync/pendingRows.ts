import { isItemOfType, type OutboxItem } from '@marchante/domain';

import { createDerivedIndex } from '../derivedIndex';
import type { Workspace } from '../Workspace';

/** One row of Pending uploads. A register's opening is shown within the row of its first sale. */
export interface PendingRow {
  item: OutboxItem;
  includesOpening: boolean;
}

/** Returns the rejected items, then the queued ones, each oldest first. */
export function buildPendingRows(items: OutboxItem[]): PendingRow[] {
  const openingsByShiftId = new Map<string, OutboxItem>();
  const rows = new Map<string, PendingRow>();
  for (const item of items.filter(({ isRejected }) => !isRejected)) {
    if (isItemOfType(item, 'shift.create')) openingsByShiftId.set(item.entityId, item);
    const opening = isItemOfType(item, 'sale.create')
      ? openingsByShiftId.get(item.payload.shiftId)
      : undefined;
    rows.set(item.id, { item, includesOpening: opening ? rows.delete(opening.id) : false });
  }
  const rejectedRows = items
    .filter(({ isRejected }) => isRejected)
    .map((item) => ({ item, includesOpening: false }));
  return [...rejectedRows, ...rows.values()];
}

/** Counts the queued rows of `buildPendingRows` without walking the outbox on each sale. */
export function createQueuedRowCountIndex(workspace: Workspace) {
  const hasSaleByOpeningId = new Map<string, boolean>();

  function addItem(item: OutboxItem): void {
    if (item.isRejected) return;
    if (isItemOfType(item, 'shift.create')) hasSaleByOpeningId.set(item.entityId, false);
    if (isItemOfType(item, 'sale.create') && hasSaleByOpeningId.has(item.payload.shiftId))
      hasSaleByOpeningId.set(item.payload.shiftId, true);
  }

  const index = createDerivedIndex(workspace, {
    computeValue: () =>
      workspace.syncStatus.getState().queuedCount -
      [...hasSaleByOpeningId.values()].filter(Boolean).length,
  });

  for (const item of workspace.getPendingItems()) addItem(item);
  workspace.addCleanup(
    workspace.subscribeToPendingItems(({ queued, settled }) => {
      for (const item of settled)
        if (isItemOfType(item, 'shift.create')) hasSaleByOpeningId.delete(item.entityId);
      queued.forEach(addItem);
      index.invalidate();
    }),
  );
  return index;
}
