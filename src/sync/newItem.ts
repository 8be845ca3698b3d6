import {
  AppError,
  ITEM_TYPES,
  parseWellFormedJson,
  SCHEMA_VERSION,
  splitItemType,
  type DocumentReader,
  type Item,
  type ItemType,
  type ItemTypeDefinition,
} from '@marchante/domain';

import type { ItemDraft } from './Outbox';
import type { SyncContext } from './types';
import { fitsInUpload } from './uploadBatch';

/** Dates an action of the active member. Throws `invalid_item` when `payload` fails its schema. */
export function buildItemDraft(
  { active, clock }: SyncContext,
  { type, entityId, payload }: { type: ItemType; entityId: string; payload: unknown },
): ItemDraft {
  // The JSON round trip drops undefined fields, so the phone applies exactly what the server will receive.
  const parsed = ITEM_TYPES[type].payloadSchema.safeParse(
    parseWellFormedJson(JSON.stringify(payload)),
  );
  if (!parsed.success) throw new AppError('invalid_item', { cause: parsed.error });
  return {
    ...splitItemType(type),
    ...clock.createTimestamp(),
    entityId,
    payload: parsed.data,
    authorId: active.member.id,
    schemaVersion: SCHEMA_VERSION,
  };
}

/** The server accepts money for a closed shift, since an offline phone cannot know. A phone that does know refuses it. */
function namesClosedShift({ payload }: Item, documents: DocumentReader): boolean {
  const { shiftId } = payload as { shiftId?: string | null };
  return Boolean(shiftId && documents.getDocument('shifts', shiftId)?.close);
}

/** Throws the phone's refusal of `item`, or the rejection that the server would give it. */
export function assertItemAccepted(
  item: Item,
  definition: ItemTypeDefinition,
  documents: DocumentReader,
): void {
  if (!fitsInUpload(item)) throw new AppError('item_too_large');
  const phoneRejection = definition.getPhoneRejection?.(item, documents);
  if (phoneRejection) throw phoneRejection;
  const rejection = definition.getRejection?.(item, documents);
  if (rejection) throw new AppError(rejection);
  if (namesClosedShift(item, documents)) throw new AppError('shift_already_closed');
}
