import {
  getErrorCode,
  getReadScope,
  groupBy,
  splitIntoChunks,
  type CollectionName,
  type DocumentVersion,
  type ErrorCode,
  type StoreDocument,
} from '@marchante/domain';

import type { CollectionCache } from './CollectionCache';
import type { DocumentView } from './DocumentView';
import { getScopeFilters, isSharedCollection, MemberCache } from './MemberCache';
import type { MemberConnection, SyncContext } from './types';

/** Firestore's limit for an `in` filter. */
const MAX_IDS_PER_QUERY = 30;

const ACCESS_ERRORS: ErrorCode[] = ['session_expired', 'permission_denied'];

/** Brings the documents that an upload changed into the caches of the active member and of its author. */
export class ConfirmedDocuments {
  private authorCache: MemberCache | undefined;
  private isClosed = false;

  constructor(
    private readonly context: SyncContext,
    private readonly cache: MemberCache,
    private readonly view: DocumentView,
  ) {}

  /** Merges them in memory. Rejects when the author cannot read them. */
  async download(author: MemberConnection, changedDocuments: DocumentVersion[]): Promise<void> {
    const { active } = this.context;
    const authorId = author.member.id;
    const authorCache = authorId === active.member.id ? undefined : await this.openCache(author);

    for (const [collection, versions] of groupBy(changedDocuments, (key) => key.collection)) {
      const isShared = isSharedCollection(collection);
      const activeCache = this.cache.collections.get(collection);
      if (activeCache) {
        const reader = isShared && author.member.active ? author : active;
        const request = this.fetchDocuments(reader, activeCache, { authorId, versions });
        this.view.mergeDocuments(
          collection,
          await (reader.member.id === authorId ? request : request.catch(ignoreAccessError)),
        );
      }
      // The author may next use this phone offline, so their own restricted caches are updated too.
      const ownCache = isShared ? undefined : authorCache?.collections.get(collection);
      await ownCache?.load();
      ownCache?.merge(await this.fetchDocuments(author, ownCache, { authorId, versions }));
    }
  }

  /** Stores what `download` merged. Rejects with `storage_failed`. */
  async save(changedDocuments: DocumentVersion[]): Promise<void> {
    for (const collection of new Set(changedDocuments.map((key) => key.collection))) {
      await saveCollection(this.cache, collection);
      if (this.authorCache && !isSharedCollection(collection))
        await saveCollection(this.authorCache, collection);
    }
  }

  /** Frees the memory of the last author's cache. */
  async closeAuthorCache(): Promise<void> {
    await this.authorCache?.close();
    this.authorCache = undefined;
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.closeAuthorCache();
  }

  private async openCache({ member }: MemberConnection): Promise<MemberCache> {
    if (this.authorCache?.member === member) return this.authorCache;
    await this.closeAuthorCache();
    if (this.isClosed) throw new Error('The uploader is closed');
    this.authorCache = new MemberCache(this.context.services.storage, this.context.storeId, member);
    return this.authorCache;
  }

  private async fetchDocuments(
    { member, backend }: MemberConnection,
    { collection, documents }: CollectionCache,
    { authorId, versions }: { authorId: string; versions: DocumentVersion[] },
  ): Promise<StoreDocument[]> {
    if (!member.active) return [];
    const readsAll = getReadScope(collection, member.permissions) === 'all';
    // The rules refuse a whole query by id when it names one document of another member.
    const staleIds = versions
      .filter(({ memberId = authorId }) => readsAll || memberId === member.id)
      .filter(({ id, version }) => (documents.get(id)?.version ?? 0) < version)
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

async function saveCollection(memberCache: MemberCache, collection: CollectionName) {
  const cache = memberCache.collections.get(collection);
  if (cache) await memberCache.saveCollection(cache);
}

/** One member's refused token must not block another's items. Their next download brings the documents. */
function ignoreAccessError(error: unknown): StoreDocument[] {
  if (ACCESS_ERRORS.includes(getErrorCode(error))) return [];
  throw error;
}
