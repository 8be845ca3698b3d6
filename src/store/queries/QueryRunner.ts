import {
  COLLECTIONS,
  getErrorCode,
  getReadScope,
  isPrunedCollection,
  splitIntoChunks,
  type CollectionName,
  type StoreDocument,
} from '@marchante/domain';

import type { Backend, DocumentQuery } from '@/services/backend/types';
import { getScopeFilters, type CacheReader } from '@/sync/MemberCache';
import type { SyncEngine } from '@/sync/SyncEngine';

import { createFieldReader, filterDocuments, getCandidates, type StoreQuery } from './storeQuery';

const FULL_READ_PAGE_SIZE = 500;
const CONCURRENT_GET_COUNT = 25;

export interface PageRequest {
  limit: number;
  startAfter?: DocumentQuery['startAfter'];
}

export interface Page<Name extends CollectionName> {
  /** Includes tombstones. */
  documents: StoreDocument<Name>[];
  /** The next page's `startAfter`. Undefined on the last page. */
  nextCursor?: DocumentQuery['startAfter'];
}

interface QueryRunnerParts {
  /** Distinguishes this runner's results from those of another workspace, whose cache can lack them. */
  id: string;
  member: CacheReader;
  engine: SyncEngine;
  /** Throws `offline` with no connection. */
  getConnectedBackend(): Backend;
}

/** Reads past the cache: it owns paging, the history boundary and the member's read scope. */
export class QueryRunner {
  readonly id: string;

  constructor(private readonly parts: QueryRunnerParts) {
    this.id = parts.id;
  }

  /** Whether the phone holds every match of `query`. */
  isCached(query: StoreQuery): boolean {
    const { engine, member } = this.parts;
    const { collection, ids, oldestMs = -Infinity } = query;
    if (ids?.every((id) => engine.documents.getDocument(collection, id))) return true;

    const isDownloaded =
      COLLECTIONS[collection].cache !== 'none' &&
      getReadScope(collection, member.permissions) !== 'none' &&
      engine.status.getState().hasDownloaded;
    if (!isDownloaded) return false;
    return !isPrunedCollection(collection) || oldestMs >= engine.getHistoryStartMs(collection);
  }

  /** Backs `Workspace.readDocuments`. The server's documents stay out of the cache, since they can be many. */
  async readAll<Name extends CollectionName>(query: StoreQuery<Name>) {
    const fetched = this.isCached(query) ? [] : await this.fetchAll(query);
    const { documents } = this.parts.engine;
    const serverOnly = fetched.filter(
      ({ id, isDeleted }) => !isDeleted && !documents.getDocument(query.collection, id),
    );
    // The phone's copy of a document takes precedence, because it includes the queued changes.
    return [...serverOnly, ...filterDocuments(getCandidates(query, documents), query.filters)];
  }

  /**
   * Downloads one page, or without `page` every match, into the cache. Screens and items then find the
   * documents like recent ones, until the next launch.
   */
  async download<Name extends CollectionName>(
    query: StoreQuery<Name>,
    page?: PageRequest,
  ): Promise<Page<Name>> {
    const result = page
      ? await this.fetchPage(query, page)
      : { documents: await this.fetchAll(query) };
    // The documents are in memory even when storage fails, and the next download reports that failure.
    await this.parts.engine
      .cacheDocuments(query.collection, result.documents)
      .catch(() => undefined);
    return result;
  }

  private async fetchAll<Name extends CollectionName>(query: StoreQuery<Name>) {
    const documents: StoreDocument<Name>[] = [];
    if (query.ids) {
      for (const ids of splitIntoChunks(query.ids, CONCURRENT_GET_COUNT)) {
        const results = await Promise.all(ids.map((id) => this.fetchById(query.collection, id)));
        documents.push(...results.filter((document) => document !== undefined));
      }
      return documents;
    }

    let startAfter: PageRequest['startAfter'];
    do {
      const page = await this.fetchPage(query, { limit: FULL_READ_PAGE_SIZE, startAfter });
      documents.push(...page.documents);
      startAfter = page.nextCursor;
    } while (startAfter);
    return documents;
  }

  private async fetchPage<Name extends CollectionName>(
    { collection, filters = [], orderBy = ['createdAtMs', 'desc'] }: StoreQuery<Name>,
    page: PageRequest,
  ): Promise<Page<Name>> {
    const documents = await this.parts.getConnectedBackend().queryDocuments({
      ...page,
      collection,
      orderBy,
      filters: [...getScopeFilters(collection, this.parts.member), ...filters],
    });
    const lastDocument = documents[page.limit - 1];
    if (!lastDocument) return { documents };
    const lastValue = createFieldReader(orderBy[0])(lastDocument) as string | number;
    return { documents, nextCursor: [lastValue, lastDocument.id] };
  }

  /**
   * In the `own` scope the rules refuse an id that is missing or another member's, and with it a whole query.
   * Each id is therefore its own request.
   */
  private async fetchById<Name extends CollectionName>(collection: Name, id: string) {
    try {
      return await this.parts.getConnectedBackend().getDocument(collection, id);
    } catch (error) {
      const isOwnScope = getReadScope(collection, this.parts.member.permissions) === 'own';
      if (isOwnScope && getErrorCode(error) === 'permission_denied') return undefined;
      throw error;
    }
  }
}
