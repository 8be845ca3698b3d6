import {
  calculateExpectedCash,
  canHaveLabel,
  getDocumentChanges,
  getItemType,
  LABEL_ACCESS,
  type OutboxItem,
  type Shift,
  type Ticket,
} from '@marchante/domain';

import { findLabelBarcode } from '../labels/labelBarcodes';
import { buildLabelTicket } from '../labels/labelTickets';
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

/** The new label of a product whose price `item` changes. A batch has none, since it could exhaust the paper roll. */
export async function buildRepricedLabel(
  item: OutboxItem,
  workspace: Workspace,
): Promise<Ticket | undefined> {
  if (getItemType(item) !== 'product.update' || workspace.getAccessDenial(LABEL_ACCESS))
    return undefined;
  const product = workspace.documents.getDocument('products', item.entityId);
  if (product?.priceChangedAtMs !== item.createdAtMs || !canHaveLabel(product)) return undefined;
  return buildLabelTicket(product, findLabelBarcode(workspace, product));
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
