import { getAccessDenial } from '../access/accessRule';
import { PROFILE_ID, type ReviewReason } from '../account/documents';
import { createDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import type { ErrorCode } from '../errors';
import type { Item } from './item';
import { getItemType, getItemTypeDefinition } from './itemTypes';

export interface ItemResolution {
  rejection: ErrorCode | null;
  changes: DocumentChange[];
}

function createReviewFlag(item: Item, reasons: ReviewReason[]): DocumentChange {
  return createDocument('reviewFlags', item.id, {
    itemType: getItemType(item),
    entityId: item.entityId,
    memberId: item.authorId,
    reasons: [...new Set(reasons)],
    isResolved: false,
  });
}

/** The server's decision on an item whose payload is not yet validated. */
export function resolveItem(uncheckedItem: Item, documents: DocumentReader): ItemResolution {
  const reject = (rejection: ErrorCode) => ({ rejection, changes: [] });

  const definition = getItemTypeDefinition(uncheckedItem);
  const payload = definition?.payloadSchema.safeParse(uncheckedItem.payload);
  if (!definition || !payload?.success) return reject('invalid_item');
  const item = { ...uncheckedItem, payload: payload.data };

  // Everything is evaluated before the first verdict, so that the server loads these reads in one batch.
  const profile = documents.getDocument('profile', PROFILE_ID);
  const author = documents.getDocument('members', item.authorId);
  const phone = documents.getDocument('phones', item.phoneId);
  const rejection = definition.getRejection?.(item, documents);
  const reviewReasons = definition.getReviewReasons?.(item, documents) ?? [];
  const changes = definition.getChanges(item, documents);

  if (!profile || !author) return reject('permission_denied');
  if (!phone?.memberIds.includes(item.authorId)) return reject('phone_not_registered');
  const denial = getAccessDenial(definition.access, author, profile.plan);
  if (denial && !definition.recordsMoney) return reject(denial);
  if (rejection) return reject(rejection);

  const reasons = denial ? [denial, ...reviewReasons] : reviewReasons;
  return {
    rejection: null,
    changes: reasons.length > 0 ? [...changes, createReviewFlag(item, reasons)] : changes,
  };
}
