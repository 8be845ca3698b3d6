import { getPhoneLetter, PROFILE_ID } from '@marchante/domain';

import { MemoryStore } from '../dev/memory/MemoryStore';
import { applyUpload } from '../functions/src/sync/applyUpload';
import { approveRejectedItem } from '../functions/src/sync/approveRejectedItem';

/** The server in memory: a MemoryStore behind the real `applyUpload`. */
export class MemoryServer {
  outcomes = new Map();
  itemFailures = new Map();
  uploads = new Map();
  updatedAtMs = new WeakMap();
  phoneCount = 0;
  /** Documents in a page of a download. */
  pageSize = 500;
  getTimeMs = () => Date.now();
  onOutcome = (_itemId, _outcome, _writes) => {};

  /** Callable handlers by name, as `(input, memberId) => output`. Tests add the ones that they need. */
  callables = {
    applyRejectedItem: ({ originalId }) =>
      approveRejectedItem(this, originalId, this.getTimeMs()).then(() => ({})),
    getServerTime: () => ({ timestampMs: this.getTimeMs() }),
    registerPhone: ({ phoneId }, memberId) => {
      const phone = this.store.getDocument('phones', phoneId);
      const letter = phone?.letter ?? getPhoneLetter(this.phoneCount++);
      this.store.setDocument('phones', phoneId, {
        letter,
        memberIds: [...(phone?.memberIds ?? []), memberId],
      });
      return { letter, store: this.store.getDocument('profile', PROFILE_ID) };
    },
    savePhoto: ({ photoId, jpegBase64 }, memberId) => {
      if (!this.store.getDocument('photos', photoId))
        this.store.setDocument('photos', photoId, { jpegBase64, memberId });
      return {};
    },
    deleteUnusedPhoto: ({ photoId }) => {
      if (!this.store.getDocuments('products').some((product) => product.photoId === photoId))
        this.store.collections.get('photos')?.delete(photoId);
      return {};
    },
    getAccountStatus: ({ memberId }) => ({
      status: this.store.getDocument('members', memberId).active ? 'active' : 'deactivated',
    }),
  };

  /** By collection, the ids of the documents written since `sinceMs`: a stand-in for the `updatedAt` index. */
  private recentWrites = new Map();
  private lastTransaction = Promise.resolve();

  constructor(public store = new MemoryStore()) {
    store.subscribe((writes) =>
      writes.forEach(({ collection, document }) => {
        this.updatedAtMs.set(document, this.getTimeMs());
        this.recentWrites.get(collection)?.ids.add(document.id);
      }),
    );
  }

  getUpdatedAtMs(document) {
    return this.updatedAtMs.get(document) ?? document.createdAtMs;
  }

  /** Scans the whole collection only when `sinceMs` is earlier than that of the previous call. */
  getDocumentsUpdatedSince(collection, sinceMs) {
    const stored = this.store.collections.get(collection) ?? new Map();
    const recent = this.recentWrites.get(collection);
    const candidateIds = recent && recent.sinceMs <= sinceMs ? recent.ids : stored.keys();
    const documents = [...candidateIds]
      .map((id) => stored.get(id))
      .filter((document) => this.getUpdatedAtMs(document) >= sinceMs);
    this.recentWrites.set(collection, { sinceMs, ids: new Set(documents.map(({ id }) => id)) });
    return documents;
  }

  /** Runs the upload trigger. Calling it again is a duplicate trigger. */
  async processUpload(uploadId) {
    const upload = this.uploads.get(uploadId);
    upload.result = await applyUpload(this, upload, upload.receivedAtMs);
  }

  /** Transactions run one at a time, which is equivalent to Firestore's serializable isolation. */
  runTransaction(run) {
    const result = this.lastTransaction.then(() =>
      run({
        getOutcome: async (outcomeId) => this.outcomes.get(outcomeId),
        getDocuments: async (keys) =>
          keys.map(({ collection, id }) => this.store.getStoredDocument(collection, id)),
        getDocumentsCreatedAfter: async (collection, timestampMs) =>
          this.store.getDocumentsCreatedAfter(collection, timestampMs),
        getFailures: async (outcomeId) => this.itemFailures.get(outcomeId),
        writeFailures: (outcomeId, failures) => this.itemFailures.set(outcomeId, failures),
        write: (outcomeId, outcome, writes) => {
          this.outcomes.set(outcomeId, outcome);
          this.store.commitWrites(writes);
          this.onOutcome(outcomeId.split('_').at(-1), outcome, writes);
        },
      }),
    );
    this.lastTransaction = result.catch(() => {});
    return result;
  }
}
