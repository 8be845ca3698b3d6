import {
  AppError,
  getErrorCode,
  groupBy,
  splitIntoChunks,
  type CollectionName,
  type DocumentVersion,
  type ErrorCode,
  type StoreDocument,
  type UploadResult,
} from '@marchante/domain';

import type { Backend } from '@/services/backend/types';

import type { CollectionCache } from './CollectionCache';
import type { DocumentView } from './DocumentView';
import { getScopeFilters, isSharedCollection, MemberCache } from './MemberCache';
import type { MemberConnection, SyncContext } from './types';
import { buildUploadBatch, type UploadBatch } from './uploadBatch';

/** The waits between reads of an upload's result. They add up to about 90 s. */
const RESULT_POLL_DELAYS_MS = [400, 600, 1000, 1500, 2500, 4000, ...Array<number>(16).fill(5000)];

/** Firestore's limit for an `in` filter. */
const MAX_IDS_PER_QUERY = 30;

/** These block one author's items, and leave the other members of the phone free to upload. */
const AUTHOR_ERRORS: ErrorCode[] = [
  'session_expired',
  'permission_denied',
  'unsupported_schema_version',
];

/** Sends the outbox to the server, one upload at a time. */
export class Uploader {
  private authorCache: MemberCache | undefined;
  private isClosed = false;

  constructor(
    private readonly context: SyncContext,
    private readonly cache: MemberCache,
    private readonly view: DocumentView,
  ) {}

  /** Uploads until nothing is queued. Rejects with the last failure; its items stay queued with the same ids. */
  async drainOutbox(): Promise<void> {
    const { outbox } = this.context;
    const skippedAuthorIds = new Set<string>();
    let authorError: unknown;

    while (!this.isClosed) {
      const batch = buildUploadBatch(outbox.getItems(), skippedAuthorIds);
      if (!batch) break;
      try {
        await this.uploadBatch(batch);
      } catch (error) {
        if (this.isClosed) return;
        const code = getErrorCode(error);
        await outbox.recordFailures(
          batch.itemIds.map((itemId) => ({ itemId, error: code, isRejected: false })),
        );
        if (!AUTHOR_ERRORS.includes(code)) throw error;
        skippedAuthorIds.add(batch.upload.authorId);
        authorError = error;
      }
    }
    if (authorError) throw authorError;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.authorCache?.close();
  }

  private async uploadBatch({ upload }: UploadBatch): Promise<void> {
    const { outbox, services, getConnection } = this.context;
    const author = getConnection(upload.authorId);
    if (!author) throw new AppError('session_expired');

    const uploadId = services.device.createId();
    await author.backend.sendUpload(uploadId, upload);
    const { outcomes, changedDocuments } = await this.waitForResult(author.backend, uploadId);

    // The items leave the outbox only after the cache holds their effects, or those would vanish from the screen.
    await this.cacheChangedDocuments(author, changedDocuments);
    await outbox.recordFailures(
      outcomes.flatMap(({ itemId, rejection }) =>
        rejection ? [{ itemId, error: rejection, isRejected: true }] : [],
      ),
    );
    await outbox.remove(
      outcomes.filter((outcome) => !outcome.rejection).map((outcome) => outcome.itemId),
    );
    if (outcomes.length === 0) throw new AppError('unsupported_schema_version');
  }

  private async waitForResult(backend: Backend, uploadId: string): Promise<UploadResult> {
    for (const delayMs of RESULT_POLL_DELAYS_MS) {
      await this.context.services.device.sleep(delayMs);
      if (this.isClosed) break;
      const result = await backend.getUploadResult(uploadId);
      if (result) return result;
    }
    throw new AppError('timeout');
  }

  private async cacheChangedDocuments(
    author: MemberConnection,
    changedDocuments: DocumentVersion[],
  ): Promise<void> {
    const { active, services, storeId } = this.context;
    const versionsByCollection = groupBy(changedDocuments, (document) => document.collection);

    const sharedReader = active.member.active ? active : author;
    for (const [collection, versions] of versionsByCollection) {
      const cache = this.cache.collections.get(collection);
      if (!cache) continue;
      const reader = isSharedCollection(collection) ? sharedReader : active;
      this.view.mergeDocuments(collection, await this.fetchNewerDocuments(reader, cache, versions));
      await cache.save();
    }
    if (author.member.id === active.member.id) return;

    // The author may next use this phone offline, so their own restricted caches are updated too.
    if (this.isClosed) throw new Error('The uploader is closed');
    const isAffected = (collection: CollectionName) =>
      versionsByCollection.has(collection) && !isSharedCollection(collection);
    const authorCache = new MemberCache(services.storage, storeId, author.member);
    this.authorCache = authorCache;
    await authorCache.load(isAffected);
    for (const [collection, cache] of authorCache.collections) {
      if (!isAffected(collection)) continue;
      cache.merge(
        await this.fetchNewerDocuments(author, cache, versionsByCollection.get(collection) ?? []),
      );
      await cache.save();
    }
    this.authorCache = undefined;
  }

  private async fetchNewerDocuments(
    { member, backend }: MemberConnection,
    cache: CollectionCache,
    versions: DocumentVersion[],
  ): Promise<StoreDocument[]> {
    if (!member.active) return [];
    const { collection } = cache;
    const staleIds = versions
      .filter(({ id, version }) => (cache.documents.get(id)?.version ?? 0) < version)
      .map(({ id }) => id);
    try {
      const pages = await Promise.all(
        splitIntoChunks(staleIds, MAX_IDS_PER_QUERY).map((ids) =>
          backend.queryDocuments({
            collection,
            filters: [...getScopeFilters(collection, member), ['id', 'in', ids]],
          }),
        ),
      );
      return pages.flat();
    } catch (error) {
      if (getErrorCode(error) === 'permission_denied') await this.context.refreshMember(member.id);
      throw error;
    }
  }
}
