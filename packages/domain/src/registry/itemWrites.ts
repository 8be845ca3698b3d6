import { resolveItem, type ItemFailure } from './resolveItem';
import type { ErrorCode } from '../core/errorCodes';
import { applyChange, getSequenceKey, type DocumentChange } from '../documents/changes';
import { getDocumentPath, type DocumentReader, type DocumentWrite } from '../documents/types';
import { SCHEMA_VERSION } from '../migrations/upgrade';
import { getNotificationChanges } from '../notifications/notificationChanges';
import type { Item } from '../shapes/item';

export type { ItemFailure };

export interface ItemWrites {
  rejection: ErrorCode | null;
  writes: DocumentWrite[];
}

/** A DocumentReader that can also return tombstones, whose version a new write must exceed. */
export interface ServerDocumentReader extends DocumentReader {
  getStoredDocument: DocumentReader['getDocument'];
}

function buildWrites(
  item: Item,
  changes: DocumentChange[],
  documents: ServerDocumentReader,
): DocumentWrite[] {
  const sequenceKey = getSequenceKey(item);
  const writes = new Map<string, DocumentWrite>();
  for (const change of changes) {
    const path = getDocumentPath(change);
    const stored = documents.getStoredDocument(change.collection, change.id);
    const current = writes.get(path)?.document ?? stored;
    const changed = applyChange(current, change, item);
    if (!changed || changed === current) continue;
    const document = {
      ...changed,
      schemaVersion: SCHEMA_VERSION,
      version: (stored?.version ?? 0) + 1,
      appliedSequences: {
        ...stored?.appliedSequences,
        [sequenceKey]: Math.max(stored?.appliedSequences?.[sequenceKey] ?? 0, item.sequence),
      },
    };
    writes.set(path, { collection: change.collection, document } as DocumentWrite);
  }
  return [...writes.values()];
}

/** Decides an item and returns the documents that the server writes for it. */
export function getItemWrites(
  item: Item,
  documents: ServerDocumentReader,
  failure?: ItemFailure,
): ItemWrites {
  const { rejection, changes } = resolveItem(item, documents, failure);
  const writes = buildWrites(item, changes, documents);
  const notifications = getNotificationChanges(item, { rejection, writes }, documents);
  return { rejection, writes: [...writes, ...buildWrites(item, notifications, documents)] };
}
