import {
  calculateExpectedCash,
  getDocumentChanges,
  getItemType,
  type OutboxItem,
  type Shift,
} from '@marchante/domain';

import type { PairedPrinter } from '../preferencesStore';
import { createOpenShiftIndex } from '../shifts/openShiftIndex';
import type { Workspace } from '../Workspace';

/** The document whose ticket prints by itself. */
export interface AutomaticTicket {
  collection: 'sales' | 'layaways' | 'shifts';
  id: string;
}

export function getAutomaticTicket(
  item: OutboxItem,
  { printsReceipts, printsCloses }: PairedPrinter,
): AutomaticTicket | undefined {
  switch (getItemType(item)) {
    case 'sale.create':
    case 'exchange.create':
      return printsReceipts ? { collection: 'sales', id: item.entityId } : undefined;
    case 'layaway.create':
    case 'layawayPayment.create':
      return printsReceipts ? { collection: 'layaways', id: item.entityId } : undefined;
    case 'shiftClose.create':
      return printsCloses ? { collection: 'shifts', id: item.entityId } : undefined;
    default:
      return undefined;
  }
}

/** Whether `item` changes the expected cash of this phone's open shift, as a cash sale, refund or payment does. */
export function movesDrawerCash(item: OutboxItem, workspace: Workspace): boolean {
  const shift = workspace.readIndex(createOpenShiftIndex);
  if (!shift) return false;
  return getDocumentChanges(item, workspace.documents)
    .filter(({ collection, id }) => collection === 'shifts' && id === shift.id)
    .some(({ reduce }) => {
      const changedShift = (reduce(shift) as Shift | undefined) ?? shift;
      return calculateExpectedCash(changedShift) !== calculateExpectedCash(shift);
    });
}
