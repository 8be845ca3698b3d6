import { summarizeItem } from './itemSummary';
import { getItemTypeDefinition, parseItem } from './itemTypes';
import { getAccessDenial } from '../access/accessRule';
import type { ErrorCode } from '../core/errorCodes';
import { couldAuthorHold } from '../definitions/authorRole';
import type { ItemTypeDefinition } from '../definitions/itemType';
import { createDocument, updateDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { PROFILE_ID, type ReviewReason } from '../shapes/account';
import { getItemType, getOriginalId, type Item } from '../shapes/item';
import { recordRejection, settleRejection } from '../team/rejectedItems';

export interface ItemResolution {
  rejection: ErrorCode | null;
  changes: DocumentChange[];
}

/** An item that the server could not process. */
export interface ItemFailure {
  rejection: 'invalid_item' | 'item_failed';
  /** False when storing the item's retained effects failed too. */
  retainsEffects: boolean;
}

function getFlagChanges(
  item: Item,
  { flagId, reasons }: { flagId: string; reasons: ReviewReason[] },
  documents: DocumentReader,
): DocumentChange[] {
  if (reasons.length === 0) return [];
  return [
    createDocument('reviewFlags', flagId, {
      itemType: getItemType(item),
      entityId: item.entityId,
      memberId: item.authorId,
      reasons: [...new Set(reasons)],
      summary: summarizeItem(item, documents),
      isResolved: false,
    }),
  ];
}

/** All attempts of one item share one flag. */
function getRetainedChanges(storedItem: Item, documents: DocumentReader): DocumentChange[] {
  const item = parseItem(storedItem);
  const effects = item && getItemTypeDefinition(item)?.getRetainedEffects?.(item, documents);
  if (!effects) return [];
  const flag = { flagId: getOriginalId(item), reasons: effects.reviewReasons };
  return [...effects.changes, ...getFlagChanges(item, flag, documents)];
}

/** The record of the rejection that `item` retries. */
function getEarlierRejection({ originalId, authorId }: Item, documents: DocumentReader) {
  const rejected = originalId ? documents.getDocument('rejectedItems', originalId) : undefined;
  return rejected?.memberId === authorId ? rejected : undefined;
}

function getSettlementChanges(item: Item, documents: DocumentReader): DocumentChange[] {
  const rejected = getEarlierRejection(item, documents);
  if (!rejected) return [];
  const settledAtMs = item.approvedAtMs ?? item.createdAtMs;
  return [
    settleRejection(rejected.id, { type: 'applied', settledAtMs }),
    updateDocument('reviewFlags', rejected.id, () => ({ isResolved: true })),
  ];
}

/** Money that has changed hands is recorded even when its author has lost access since. */
function toleratesDenial(item: Item, definition: ItemTypeDefinition, documents: DocumentReader) {
  const { permission } = definition.access;
  const couldHaveAccess = !permission || couldAuthorHold(item, permission, documents);
  return couldHaveAccess && Boolean(definition.recordsMoney?.(item.payload));
}

function evaluateItem(storedItem: Item, documents: DocumentReader): ItemResolution {
  const definition = getItemTypeDefinition(storedItem);
  const profile = documents.getDocument('profile', PROFILE_ID);
  const author = documents.getDocument('members', storedItem.authorId);
  const denial =
    definition && profile && author && getAccessDenial(definition.access, author, profile.plan);
  const item = parseItem(storedItem);
  if (!definition || !item) return { rejection: denial ?? 'invalid_item', changes: [] };

  const ruleRejection = definition.getRejection?.(item, documents) ?? null;
  const reasons: ReviewReason[] = denial ? [denial] : [];
  reasons.push(...(definition.getReviewReasons?.(item, documents) ?? []));
  if (item.isTimeCorrected) reasons.push('time_corrected');
  return {
    rejection: denial && !toleratesDenial(item, definition, documents) ? denial : ruleRejection,
    changes: [
      ...definition.getChanges(item, documents),
      ...getFlagChanges(item, { flagId: item.id, reasons }, documents),
      ...getSettlementChanges(item, documents),
    ],
  };
}

/** The server's decision on an item as it arrived. With `failure`, the item's own rules do not run. */
export function resolveItem(
  item: Item,
  documents: DocumentReader,
  failure?: ItemFailure,
): ItemResolution {
  // Everything is evaluated before the first rejection is returned, so that the server loads these reads in one batch.
  const profile = documents.getDocument('profile', PROFILE_ID);
  const author = documents.getDocument('members', item.authorId);
  const phone = documents.getDocument('phones', item.phoneId);
  const isSettled = getEarlierRejection(item, documents)?.isSettled;
  const { rejection, changes } = failure
    ? { ...failure, changes: [] }
    : evaluateItem(item, documents);

  if (!profile || !author) return { rejection: 'permission_denied', changes: [] };
  if (isSettled) return { rejection: null, changes: [] };
  if (!item.approvedAtMs && !phone?.memberIds.includes(item.authorId))
    return {
      rejection: 'phone_not_registered',
      changes: [recordRejection(item, 'phone_not_registered')],
    };
  if (!rejection) return { rejection, changes };

  const retainedChanges =
    failure?.retainsEffects === false ? [] : getRetainedChanges(item, documents);
  return { rejection, changes: [...retainedChanges, recordRejection(item, rejection)] };
}
