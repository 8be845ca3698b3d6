import { getItemWrites, MINUTE_MS, type Item, type ItemFailure } from '@marchante/domain';

import { decideOnce } from './decideOnce';
import { PermanentItemError, type ItemDatabase, type StoredOutcome } from './itemDatabase';

// An item is rejected once it reaches both limits.
const MAX_FAILURE_COUNT = 5;
const MAX_FAILURE_DURATION_MS = 2 * MINUTE_MS;

const getOutcomeId = (item: Item) => `${item.authorId}_${item.id}`;

const decideItem = (database: ItemDatabase, item: Item, failure?: ItemFailure) =>
  decideOnce(database, getOutcomeId(item), (documents) => getItemWrites(item, documents, failure));

/** In an outage this transaction fails too, so only the failures of the item itself are counted. */
function countFailure(database: ItemDatabase, item: Item, failedAtMs: number) {
  return database.runTransaction(async (transaction) => {
    const previous = await transaction.getFailures(getOutcomeId(item));
    const failures = {
      failureCount: (previous?.failureCount ?? 0) + 1,
      firstFailureAtMs: previous?.firstFailureAtMs ?? failedAtMs,
    };
    transaction.writeFailures(getOutcomeId(item), failures);
    return failures;
  });
}

async function rejectItem(database: ItemDatabase, item: Item, rejection: ItemFailure['rejection']) {
  try {
    return await decideItem(database, item, { rejection, retainsEffects: true });
  } catch (error) {
    console.error(`Storing the retained effects of item ${item.id} failed`, error);
    return decideItem(database, item, { rejection, retainsEffects: false });
  }
}

/** Returns undefined when the item failed and may be sent again. Throws when the database is unavailable. */
export async function applyItem(
  database: ItemDatabase,
  item: Item,
  receivedAtMs: number,
): Promise<StoredOutcome | undefined> {
  try {
    return await decideItem(database, item);
  } catch (error) {
    console.error(`Applying item ${item.id} failed`, error);
    if (error instanceof PermanentItemError) return rejectItem(database, item, 'invalid_item');
  }
  const { failureCount, firstFailureAtMs } = await countFailure(database, item, receivedAtMs);
  const keepsFailing =
    failureCount >= MAX_FAILURE_COUNT && receivedAtMs - firstFailureAtMs >= MAX_FAILURE_DURATION_MS;
  return keepsFailing ? rejectItem(database, item, 'item_failed') : undefined;
}
