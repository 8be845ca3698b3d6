import { getItemTypeDefinition } from './itemTypes';
import { getAccessDenial } from '../access/accessRule';
import type { ErrorCode } from '../core/errorCodes';
import type { ItemTypeDefinition } from '../definitions/itemType';
import { createDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { PROFILE_ID, type ReviewReason } from '../shapes/account';
import { getItemType, type Item } from '../shapes/item';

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

function evaluateItem(
  uncheckedItem: Item,
  definition: ItemTypeDefinition,
  documents: DocumentReader,
) {
  const payload = definition.payloadSchema.safeParse(uncheckedItem.payload);
  if (!payload.success)
    return { rejection: 'invalid_item' as const, reviewReasons: [], changes: [] };
  const item = { ...uncheckedItem, payload: payload.data };
  return {
    rejection: definition.getRejection?.(item, documents),
    reviewReasons: definition.getReviewReasons?.(item, documents) ?? [],
    changes: definition.getChanges(item, documents),
    moneyItem: definition.getMoneyItem?.(item),
  };
}

/** The server's decision on an item whose payload is not yet validated. */
export function resolveItem(item: Item, documents: DocumentReader): ItemResolution {
  const reject = (rejection: ErrorCode) => ({ rejection, changes: [] });

  const definition = getItemTypeDefinition(item);
  if (!definition) return reject('invalid_item');

  // Everything is evaluated before the first verdict, so that the server loads these reads in one batch.
  const profile = documents.getDocument('profile', PROFILE_ID);
  const author = documents.getDocument('members', item.authorId);
  const phone = documents.getDocument('phones', item.phoneId);
  const evaluation = evaluateItem(item, definition, documents);
  const { reviewReasons, changes, moneyItem } = evaluation;

  if (!profile || !author) return reject('permission_denied');
  if (!phone?.memberIds.includes(item.authorId)) return reject('phone_not_registered');
  const denial = getAccessDenial(definition.access, author, profile.plan);
  const rejection = denial && !definition.recordsMoney ? denial : evaluation.rejection;
  if (rejection)
    return { rejection, changes: moneyItem ? resolveItem(moneyItem, documents).changes : [] };

  const reasons: ReviewReason[] = denial ? [denial, ...reviewReasons] : [...reviewReasons];
  if (item.isTimeCorrected) reasons.push('time_corrected');
  return {
    rejection: null,
    changes: reasons.length > 0 ? [...changes, createReviewFlag(item, reasons)] : changes,
  };
}
