import { COLLECTIONS, getErrorCode, MINUTE_MS } from '@marchante/domain';

import type { ChangeQuery, Unsubscribe } from '@/services/backend/types';

import type { CollectionCache } from './CollectionCache';
import type { DocumentView } from './DocumentView';
import { getScopeFilters, type MemberCache } from './MemberCache';
import type { SyncContext } from './types';

/** A slow transaction can commit with an earlier timestamp, so the cursor trails by this much. */
const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;

/** Saving rewrites whole shards, so a long download saves its progress only this often. */
const PAGES_PER_SAVE = 10;

/** Brings the server's changes into the cache: first by pages, then through listeners. */
export class Downloader {
  constructor(
    private readonly context: SyncContext,
    private readonly cache: MemberCache,
    private readonly view: DocumentView,
  ) {}

  async downloadChanges(): Promise<void> {
    const { active, clock, refreshMember } = this.context;
    const { timestampMs } = await active.backend.callFunction('getServerTime', {});
    await clock.setServerTime(timestampMs);
    if (!active.member.active) return;

    const results = await Promise.allSettled(
      [...this.cache.collections.values()].map((cache) =>
        this.downloadCollection(cache, timestampMs),
      ),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (!failure) return;
    if (getErrorCode(failure.reason) === 'permission_denied') await refreshMember(active.member.id);
    throw failure.reason;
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
            cache.save(lastUpdatedAtMs - CURSOR_OVERLAP_MS).catch(onError);
          },
        }),
      ),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }

  private async downloadCollection(cache: CollectionCache, startedAtMs: number): Promise<void> {
    const finalCursorMs = startedAtMs - CURSOR_OVERLAP_MS;
    const saveProgress = async (cursorMs: number) => {
      // Pruning goes by the server's time, because the phone's clock can jump ahead.
      if (await cache.pruneHistory(startedAtMs)) this.view.refreshCollection(cache.collection);
      await cache.save(cursorMs);
    };
    let pageCount = 0;
    await this.context.active.backend.downloadChanges(
      this.getChangeQuery(cache),
      async ({ documents, lastUpdatedAtMs }) => {
        this.view.mergeDocuments(cache.collection, documents);
        if (++pageCount % PAGES_PER_SAVE === 0)
          await saveProgress(Math.min(lastUpdatedAtMs, finalCursorMs));
      },
    );
    await saveProgress(finalCursorMs);
  }

  private getChangeQuery(cache: CollectionCache): ChangeQuery {
    const { collection } = cache;
    const oldestMs =
      COLLECTIONS[collection].cache === 'history'
        ? cache.getHistoryStartMs(this.context.clock.getTimeMs())
        : 0;
    return {
      collection,
      filters: getScopeFilters(collection, this.cache.member),
      sinceMs: cache.getCursorMs() ?? oldestMs,
    };
  }
}
