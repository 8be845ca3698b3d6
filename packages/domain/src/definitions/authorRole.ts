import { canRoleHold, type Permission } from '../access/permissions';
import type { DocumentReader } from '../documents/types';
import type { ItemHeader } from '../shapes/item';

/** Whether the author can have held `permission` when they acted, although they may lack it now. */
export function couldAuthorHold(
  item: ItemHeader,
  permission: Permission,
  documents: DocumentReader,
): boolean {
  const author = documents.getDocument('members', item.authorId);
  return author !== undefined && canRoleHold(author.role, permission);
}
