import {
  getDocumentPath,
  idSchema,
  SCHEMA_VERSION,
  itemSchema,
  MAX_UPLOAD_ITEM_COUNT,
  parseWellFormedJson,
  type DocumentVersion,
  type ItemOutcome,
  type Upload,
  type UploadResult,
} from '@marchante/domain';
import { z } from 'zod';

import { applyItem } from './applyItem';
import type { ItemDatabase, StoredOutcome } from './itemDatabase';
import { correctItemTime } from './itemTime';

const INVALID_ITEM: StoredOutcome = { rejection: 'invalid_item', changedDocuments: [] };

const envelopesSchema = z
  .array(z.looseObject({ id: idSchema, schemaVersion: z.int().min(1) }))
  .max(MAX_UPLOAD_ITEM_COUNT);

function parseEnvelopes(itemsJson: string) {
  try {
    return envelopesSchema.parse(parseWellFormedJson(itemsJson));
  } catch {
    return [];
  }
}

/** Applies an upload's items in order, one transaction each, up to the first that fails. Throws in an outage. */
export async function applyUpload(
  database: ItemDatabase,
  upload: Upload,
  receivedAtMs: number,
): Promise<UploadResult> {
  const outcomes: ItemOutcome[] = [];
  const changedDocuments = new Map<string, DocumentVersion>();

  for (const [index, envelope] of parseEnvelopes(upload.itemsJson).entries()) {
    // Later items wait too, because `appliedSequences` relies on their order.
    if (envelope.schemaVersion > SCHEMA_VERSION) break;

    // Adding the index keeps the order of items whose times are corrected.
    const item = itemSchema.safeParse(envelope).data;
    const outcome =
      item?.authorId === upload.authorId
        ? await applyItem(database, correctItemTime(item, receivedAtMs + index), receivedAtMs)
        : INVALID_ITEM;
    if (!outcome)
      return {
        outcomes,
        changedDocuments: [...changedDocuments.values()],
        failedItemId: envelope.id,
      };

    outcomes.push({ itemId: envelope.id, rejection: outcome.rejection });
    for (const document of outcome.changedDocuments)
      changedDocuments.set(getDocumentPath(document), document);
  }
  return { outcomes, changedDocuments: [...changedDocuments.values()] };
}
