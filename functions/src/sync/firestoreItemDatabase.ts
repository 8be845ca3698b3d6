import { DAY_MS } from '@marchante/domain';
import { FieldValue, GrpcStatus, Timestamp, type Transaction } from 'firebase-admin/firestore';

import {
  PermanentItemError,
  type FailureRecord,
  type ItemDatabase,
  type ItemTransaction,
  type StoredOutcome,
} from './itemDatabase';
import {
  getCollectionReference,
  getDocumentReference,
  getStoreReference,
  readQuery,
  toStoreDocument,
} from '../shared/documents';
import { firestore } from '../shared/firebase';

const MAX_TRANSACTION_ATTEMPTS = 10;

/** A TTL policy on `expiresAt` deletes an item's failure count. */
const FAILURE_RETENTION_MS = 7 * DAY_MS;

function wrapTransaction(storeId: string, transaction: Transaction): ItemTransaction {
  const outcomes = getStoreReference(storeId).collection('outcomes');
  const itemFailures = getStoreReference(storeId).collection('itemFailures');
  return {
    async getOutcome(outcomeId) {
      return (await transaction.get(outcomes.doc(outcomeId))).data() as StoredOutcome | undefined;
    },
    async getDocuments(keys) {
      const snapshots = await transaction.getAll(
        ...keys.map((key) => getDocumentReference({ storeId, ...key })),
      );
      return snapshots.map((snapshot) => toStoreDocument(snapshot));
    },
    getDocumentsCreatedAfter(collection, timestampMs) {
      return readQuery(
        getCollectionReference(storeId, collection).where('createdAtMs', '>', timestampMs),
        transaction,
      );
    },
    write(outcomeId, outcome, writes) {
      try {
        transaction.create(outcomes.doc(outcomeId), outcome);
        for (const { collection, document } of writes) {
          const reference = getDocumentReference({ storeId, collection, id: document.id });
          transaction.set(reference, { ...document, updatedAt: FieldValue.serverTimestamp() });
        }
      } catch (cause) {
        throw new PermanentItemError(
          `Firestore cannot serialize the writes of outcome ${outcomeId}`,
          { cause },
        );
      }
    },
    async getFailures(outcomeId) {
      return (await transaction.get(itemFailures.doc(outcomeId))).data() as
        FailureRecord | undefined;
    },
    writeFailures(outcomeId, failures) {
      const expiresAt = Timestamp.fromMillis(Date.now() + FAILURE_RETENTION_MS);
      transaction.set(itemFailures.doc(outcomeId), { ...failures, expiresAt });
    },
  };
}

/** INVALID_ARGUMENT reports an oversized document, but also an expired transaction, which is transient. */
function isRefusedWrite(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === GrpcStatus.INVALID_ARGUMENT &&
    !/transaction (has expired|is invalid)/i.test(error.message)
  );
}

export function createFirestoreItemDatabase(storeId: string): ItemDatabase {
  return {
    async runTransaction(run) {
      try {
        return await firestore.runTransaction(
          (transaction) => run(wrapTransaction(storeId, transaction)),
          { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
        );
      } catch (cause) {
        throw isRefusedWrite(cause)
          ? new PermanentItemError(`Firestore refused a write in store ${storeId}`, { cause })
          : cause;
      }
    },
  };
}
