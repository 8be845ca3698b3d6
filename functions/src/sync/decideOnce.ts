import type { ItemWrites, ServerDocumentReader } from '@marchante/domain';

import {
  PermanentItemError,
  type ItemDatabase,
  type ItemTransaction,
  type StoredOutcome,
} from './itemDatabase';
import { TransactionReader } from './TransactionReader';

type GetWrites = (documents: ServerDocumentReader) => ItemWrites;

function computeWrites(getWrites: GetWrites, reader: TransactionReader) {
  try {
    return getWrites(reader);
  } catch (cause) {
    if (reader.hasMissingReads()) return undefined;
    throw new PermanentItemError('The item rules threw with every document loaded', { cause });
  }
}

async function loadAndComputeWrites(getWrites: GetWrites, transaction: ItemTransaction) {
  const reader = new TransactionReader(transaction);
  let result = computeWrites(getWrites, reader);
  while (!result || reader.hasMissingReads()) {
    await reader.loadMissing();
    result = computeWrites(getWrites, reader);
  }
  return result;
}

/** The outcome commits with the writes, so an `outcomeId` that has one is never decided again. */
export function decideOnce(
  database: ItemDatabase,
  outcomeId: string,
  getWrites: GetWrites,
): Promise<StoredOutcome> {
  return database.runTransaction(async (transaction) => {
    const existingOutcome = await transaction.getOutcome(outcomeId);
    if (existingOutcome) return existingOutcome;
    const { rejection, writes } = await loadAndComputeWrites(getWrites, transaction);
    const changedDocuments = writes.map(({ collection, document }) => ({
      collection,
      id: document.id,
      version: document.version,
      ...('memberId' in document && { memberId: document.memberId }),
    }));
    transaction.write(outcomeId, { rejection, changedDocuments }, writes);
    return { rejection, changedDocuments };
  });
}
