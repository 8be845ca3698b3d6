import {
  getDocumentPath,
  getItemWrites,
  idSchema,
  SCHEMA_VERSION,
  itemSchema,
  MAX_UPLOAD_ITEM_COUNT,
  upgradeItem,
  type DocumentVersion,
  type Item,
  type ItemOutcome,
  type Upload,
  type UploadResult,
} from '@marchante/domain';
import { z } from 'zod';

import {
  PermanentItemError,
  type ItemDatabase,
  type ItemTransaction,
  type StoredOutcome,
} from './itemDatabase';
import { correctItemTime } from './itemTime';
import { TransactionReader } from './TransactionReader';

const INVALID_ITEM: StoredOutcome = { rejection: 'invalid_item', changedDocuments: [] };

const envelopesSchema = z
  .array(z.looseObject({ id: idSchema, schemaVersion: z.int().min(1) }))
  .max(MAX_UPLOAD_ITEM_COUNT);

function parseEnvelopes(itemsJson: string) {
  try {
    return envelopesSchema.parse(JSON.parse(itemsJson));
  } catch {
    return [];
  }
}

function computeWrites(item: Item, reader: TransactionReader) {
  try {
    return getItemWrites(upgradeItem(item), reader);
  } catch (cause) {
    if (reader.hasMissingReads()) return undefined;
    throw new PermanentItemError(`The rules of item ${item.id} threw`, { cause });
  }
}

async function loadAndComputeWrites(item: Item, transaction: ItemTransaction) {
  const reader = new TransactionReader(transaction);
  let result = computeWrites(item, reader);
  while (!result || reader.hasMissingReads()) {
    await reader.loadMissing();
    result = computeWrites(item, reader);
  }
  return result;
}

/** The outcome commits with the item's writes, so an item that has one is never applied again. */
async function applyItem(database: ItemDatabase, item: Item): Promise<StoredOutcome> {
  const outcomeId = `${item.authorId}_${item.id}`;
  const decideOnce = (
    decide: (transaction: ItemTransaction) => Promise<ReturnType<typeof getItemWrites>>,
  ) =>
    database.runTransaction(async (transaction) => {
      const existingOutcome = await transaction.getOutcome(outcomeId);
      if (existingOutcome) return existingOutcome;
      const { rejection, writes } = await decide(transaction);
      const changedDocuments = writes.map(({ collection, document }) => ({
        collection,
        id: document.id,
        version: document.version,
        ...('memberId' in document && { memberId: document.memberId }),
      }));
      transaction.write(outcomeId, { rejection, changedDocuments }, writes);
      return { rejection, changedDocuments };
    });

  try {
    return await decideOnce((transaction) => loadAndComputeWrites(item, transaction));
  } catch (error) {
    if (!(error instanceof PermanentItemError)) throw error;
    console.error(error);
    return decideOnce(async () => ({ rejection: 'invalid_item', writes: [] }));
  }
}

/** Applies an upload's items in order, one transaction each. Throws on a transient error, for a retry. */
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
        ? await applyItem(database, correctItemTime(item, receivedAtMs + index))
        : INVALID_ITEM;

    outcomes.push({ itemId: envelope.id, rejection: outcome.rejection });
    for (const document of outcome.changedDocuments)
      changedDocuments.set(getDocumentPath(document), document);
  }
  return { outcomes, changedDocuments: [...changedDocuments.values()] };
}
