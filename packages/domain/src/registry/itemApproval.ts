import { getItemWrites, type ItemWrites, type ServerDocumentReader } from './itemWrites';
import { DEFAULT_PERMISSIONS } from '../access/permissions';
import type { CollectionName } from '../documents/types';
import { getRejectedItem } from '../team/rejectedItems';

export interface ItemApproval {
  originalId: string;
  /** A new id, for the documents that an item names after itself. */
  itemId: string;
  approvedAtMs: number;
}

/** Reads as if the member `memberId` were an active owner. */
function grantOwnerAuthority(
  documents: ServerDocumentReader,
  memberId: string,
): ServerDocumentReader {
  const authority = { role: 'owner', permissions: DEFAULT_PERMISSIONS.owner, active: true };
  return {
    getStoredDocument: (collection, id) => documents.getStoredDocument(collection, id),
    getDocumentsCreatedAfter: (collection, timestampMs) =>
      documents.getDocumentsCreatedAfter(collection, timestampMs),
    getDocument<Name extends CollectionName>(collection: Name, id: string) {
      const document = documents.getDocument(collection, id);
      const isAuthor = collection === 'members' && id === memberId;
      return document && isAuthor ? { ...document, ...authority } : document;
    },
  };
}

/**
 * Applies a rejected item in its author's name with the owner's permissions. The plan and the business rules
 * still hold, and an item that they reject stays as it is.
 */
export function getApprovalWrites(
  { originalId, itemId, approvedAtMs }: ItemApproval,
  documents: ServerDocumentReader,
): ItemWrites {
  const rejected = documents.getDocument('rejectedItems', originalId);
  if (!rejected) return { rejection: 'not_found', writes: [] };
  if (rejected.settlement?.type === 'discarded') return { rejection: 'item_discarded', writes: [] };

  const item = { ...getRejectedItem(rejected), id: itemId, originalId, approvedAtMs };
  const result = getItemWrites(item, grantOwnerAuthority(documents, rejected.memberId));
  return result.rejection ? { ...result, writes: [] } : result;
}
