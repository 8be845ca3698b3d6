import {
  getDocumentPath,
  omitTombstone,
  type CollectionName,
  type DocumentKey,
  type ServerDocumentReader,
  type StoreDocument,
} from '@marchante/domain';

import type { ItemTransaction } from './itemDatabase';

/**
 * Gives the synchronous domain code access to a transaction. A read of something not yet loaded returns
 * nothing and is recorded; the caller runs `loadMissing` and repeats until no read is missing.
 */
export class TransactionReader implements ServerDocumentReader {
  private readonly documents = new Map<string, StoreDocument | undefined>();
  private readonly ranges = new Map<string, StoreDocument[]>();
  private readonly missingDocuments = new Map<string, DocumentKey>();
  private readonly missingRanges = new Map<
    string,
    { collection: CollectionName; timestampMs: number }
  >();

  constructor(private readonly transaction: ItemTransaction) {}

  getStoredDocument<Name extends CollectionName>(collection: Name, id: string) {
    const path = getDocumentPath({ collection, id });
    if (!this.documents.has(path)) this.missingDocuments.set(path, { collection, id });
    return this.documents.get(path) as StoreDocument<Name> | undefined;
  }

  getDocument<Name extends CollectionName>(collection: Name, id: string) {
    return omitTombstone(this.getStoredDocument(collection, id));
  }

  getDocumentsCreatedAfter<Name extends CollectionName>(collection: Name, timestampMs: number) {
    const rangeKey = `${collection}/${timestampMs}`;
    if (!this.ranges.has(rangeKey)) this.missingRanges.set(rangeKey, { collection, timestampMs });
    return (this.ranges.get(rangeKey) ?? []) as StoreDocument<Name>[];
  }

  hasMissingReads(): boolean {
    return this.missingDocuments.size > 0 || this.missingRanges.size > 0;
  }

  async loadMissing(): Promise<void> {
    const keys = [...this.missingDocuments.values()];
    const documents = keys.length > 0 ? await this.transaction.getDocuments(keys) : [];
    keys.forEach((key, index) => this.documents.set(getDocumentPath(key), documents[index]));
    this.missingDocuments.clear();

    for (const [rangeKey, { collection, timestampMs }] of this.missingRanges) {
      this.ranges.set(
        rangeKey,
        await this.transaction.getDocumentsCreatedAfter(collection, timestampMs),
      );
    }
    this.missingRanges.clear();
  }
}
