import {
  getBusinessDate,
  isCartEmpty,
  ProductGrid,
  rankBestSellers,
  timestampSchema,
  type GridRanking,
} from '@marchante/domain';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createCartStore } from './cartStore';
import { createDerivedIndex } from '../derivedIndex';
import type { Workspace } from '../Workspace';

const DRAFT_NAME = 'gridRanking';

const rankingSchema = z.object({
  bestSellerKeys: z.array(z.string()),
  rankedAtMs: timestampSchema,
});

interface RankingState {
  /** Undefined until the stored one has been read, and null when there is none. */
  ranking: GridRanking | null | undefined;
  /** Ranks again on a new business day, once the sales have loaded and between two sales. */
  refreshRanking(): void;
}

/** The day's best sellers. They are stored, so that a restart moves no tile and need not wait for the sales. */
export function createRankingStore(workspace: Workspace) {
  const { clock, documents, drafts, syncStatus } = workspace;
  const cartStore = workspace.getSingleton(createCartStore);
  const getDate = (timestampMs: number) =>
    getBusinessDate({ timestampMs, timezone: workspace.getProfile().timezone });

  function refreshRanking(): void {
    const { ranking } = store.getState();
    const { isCacheLoaded, hasDownloaded } = syncStatus.getState();
    const nowMs = clock.getTimeMs();
    if (ranking === undefined || !isCacheLoaded || !hasDownloaded) return;
    if (!isCartEmpty(cartStore.getState().cart)) return;
    if (ranking && getDate(ranking.rankedAtMs) === getDate(nowMs)) return;

    const newRanking = { bestSellerKeys: rankBestSellers(documents, nowMs), rankedAtMs: nowMs };
    store.setState({ ranking: newRanking });
    // After a failed write, the next launch ranks again.
    drafts.write(DRAFT_NAME, newRanking).catch(() => undefined);
  }

  const store = createStore<RankingState>(() => ({ ranking: undefined, refreshRanking }));

  void drafts
    .read(DRAFT_NAME, rankingSchema)
    .catch(() => undefined)
    .then((ranking) => {
      store.setState({ ranking: ranking ?? null });
      refreshRanking();
    });
  workspace.addCleanup(
    syncStatus.subscribe(({ isCacheLoaded, hasDownloaded }, previous) => {
      if (isCacheLoaded !== previous.isCacheLoaded || hasDownloaded !== previous.hasDownloaded)
        refreshRanking();
    }),
  );
  workspace.addCleanup(workspace.services.device.watchForeground(refreshRanking));
  return store;
}

/** Its value is undefined until the stored ranking has been read. A sale never invalidates it. */
export function createGridIndex(workspace: Workspace) {
  const rankingStore = workspace.getSingleton(createRankingStore);
  const index = createDerivedIndex(workspace, {
    collections: ['products'],
    computeValue() {
      const { ranking } = rankingStore.getState();
      if (ranking === undefined) return undefined;
      return new ProductGrid(workspace.documents.getDocuments('products'), ranking);
    },
  });
  workspace.addCleanup(rankingStore.subscribe(index.invalidate));
  return index;
}
