import { COLLECTIONS, getErrorCode, getHistoryDayCount, MINUTE_MS } from '@marchante/domain';

import type { ChangeQuery, Unsubscribe } from '@/services/backend/types';

import type { CollectionCache } from './CollectionCache';
import type { DocumentView } from './DocumentView';
import { DownloadBudget } from './DownloadBudget';
import { getScopeFilters, type MemberCache } from './MemberCache';
import type { SyncContext } from './types';

/** A slow transaction can commit with an earlier timestamp, so the cursor trails by this much. */
const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;

/** Saving rewrites whole shards, so a long download saves its progress only this often, and when it stops. */
const PAGES_PER_SAVE = 10;

const getPolicy = ({ collection }: CollectionCache) => COLLECTIONS[collection].cache;

/** Brings the server's changes into the cache: first by pages, then through listeners. */
export class Downloader {
  readonly budget: DownloadBudget;

  constructor(
    private readonly context: SyncContext,
    private readonly cache: MemberCache,
    private readonly view: DocumentView,
  ) {
    this.budget = new DownloadBudget(context.services.device.getUptimeMs);
  }

  async downloadChanges(): Promise<void> {
    const { active, clock } = this.context;
    const { timestampMs } = await active.backend.callFunction('getServerTime', {});
    clock.setServerTime(timestampMs);
    if (!active.member.active) {
      // The one document that they may read. Its listener alone would not report a refused token as such.
      await active.backend.getDocument('members', active.member.id);
      return;
    }

    // On a weak connection, the collections that a sale needs download first, and nothing cached is downloaded again.
    const caches = [...this.cache.collections.values()];
    const incomplete = caches.filter((cache) => !cache.isComplete());
    if (incomplete.length === 0) this.budget.spendDownload();
    const stages = [
      incomplete.filter((cache) => getPolicy(cache) === 'startup'),
      incomplete.filter((cache) => getPolicy(cache) !== 'startup'),
      caches.filter((cache) => cache.isComplete()),
    ];
    for (const stage of stages) await this.downloadCollections(stage, timestampMs);

    // Last, because a retention rule can read other collections.
    for (const cache of caches) await this.pruneAndSave(cache, timestampMs);
  }

  /** Call after `downloadChanges`. `onError` can run once per listener. */
  listenToChanges(onError: (error: unknown) => void): Unsubscribe {
    const { active, refreshMember } = this.context;
    const { member, backend } = active;
    const caches = member.active ? [...this.cache.collections.values()] : [];

    const unsubscribes = [
      backend.listenToDocument('members', member.id, {
        onError,
        onNext(document) {
          if (document?.claimsVersion !== member.claimsVersion)
            refreshMember(member.id).catch(onError);
        },
      }),
      ...caches.map((cache) =>
        backend.listenToChanges(this.getChangeQuery(cache), {
          onError,
          onNext: ({ documents, lastUpdatedAtMs }) => {
            this.view.mergeDocuments(cache.collection, documents);
            advanceCursor(cache, lastUpdatedAtMs);
            this.cache.saveCollection(cache).catch(onError);
          },
        }),
      ),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }

  private async downloadCollections(caches: CollectionCache[], nowMs: number): Promise<void> {
    const results = await Promise.allSettled(
      caches.map((cache) => this.downloadCollection(cache, nowMs)),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (!failure) return;
    if (getErrorCode(failure.reason) === 'permission_denied')
      await this.context.refreshMember(this.context.active.member.id);
    throw failure.reason;
  }

  private async downloadCollection(cache: CollectionCache, nowMs: number): Promise<void> {
    cache.extendHistory(nowMs);
    const cursor = cache.getCursor();
    const startedAtMs = cursor.progress?.startedAtMs ?? nowMs;
    let pageCount = 0;
    try {
      await this.context.active.backend.downloadChanges(
        { ...this.getChangeQuery(cache), startAfter: cursor.progress?.position },
        async ({ documents, position }) => {
          this.view.mergeDocuments(cache.collection, documents);
          if (position) cache.setCursor({ ...cursor, progress: { startedAtMs, position } });
          if (++pageCount % PAGES_PER_SAVE > 0) return;
          if (getPolicy(cache) === 'history') await this.pruneAndSave(cache, nowMs);
          else await this.cache.saveCollection(cache);
        },
      );
      advanceCursor(cache, startedAtMs);
    } finally {
      await this.cache.saveCollection(cache);
    }
  }

  /** `serverTimeMs` decides, because the phone's clock can jump ahead. */
  private pruneAndSave(cache: CollectionCache, serverTimeMs: number): Promise<void> {
    this.view.pruneCollection(cache.collection, serverTimeMs);
    return this.cache.saveCollection(cache);
  }

  private getChangeQuery(cache: CollectionCache): ChangeQuery {
    const oldestMs =
      getPolicy(cache) === 'history' ? cache.getHistoryStartMs(this.context.clock.getTimeMs()) : 0;
    return {
      collection: cache.collection,
      filters: getScopeFilters(cache.collection, this.cache.member),
      sinceMs: cache.getCursor().sinceMs ?? oldestMs,
    };
  }
}

/** Records that the cache holds what the server had written by `serverTimeMs`. */
function advanceCursor(cache: CollectionCache, serverTimeMs: number): void {
  const { sinceMs = 0 } = cache.getCursor();
  cache.setCursor({
    sinceMs: Math.max(sinceMs, serverTimeMs - CURSOR_OVERLAP_MS),
    historyDayCount: getHistoryDayCount(cache.collection),
  });
}
