import type {
  CollectionName,
  DocumentKey,
  DocumentVersion,
  DocumentWrite,
  ErrorCode,
  StoreDocument,
} from '@marchante/domain';

export interface StoredOutcome {
  rejection: ErrorCode | null;
  changedDocuments: DocumentVersion[];
}

/** How often an item without an outcome has failed. */
export interface FailureRecord {
  failureCount: number;
  firstFailureAtMs: number;
}

export interface ItemTransaction {
  getOutcome(outcomeId: string): Promise<StoredOutcome | undefined>;
  /** Returns one entry per key, tombstones included. */
  getDocuments(keys: DocumentKey[]): Promise<(StoreDocument | undefined)[]>;
  getDocumentsCreatedAfter(
    collection: CollectionName,
    timestampMs: number,
  ): Promise<StoreDocument[]>;
  /** Stages the outcome and the writes, which commit together. */
  write(outcomeId: string, outcome: StoredOutcome, writes: DocumentWrite[]): void;
  getFailures(outcomeId: string): Promise<FailureRecord | undefined>;
  writeFailures(outcomeId: string, failures: FailureRecord): void;
}

/** One store's documents, as `applyUpload` needs them. */
export interface ItemDatabase {
  runTransaction<Result>(run: (transaction: ItemTransaction) => Promise<Result>): Promise<Result>;
}

/** A failure that a retry would repeat. Every other error counts as transient. */
export class PermanentItemError extends Error {}
