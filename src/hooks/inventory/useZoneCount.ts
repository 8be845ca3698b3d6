import {
  COUNT_ROUND_DURATION_MS,
  createCountEvaluator,
  findPendingZones,
  listAppliedCounts,
  WHOLE_STORE_KEY,
  type CountedProduct,
  type CountedQuantity,
} from '@marchante/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useTranslation } from '@/i18n/useTranslation';
import {
  createCountDraftStore,
  getCountZoneId,
  type CountDraftState,
} from '@/store/inventory/countDraftStore';

import { useWorkspace } from '../appContext';
import { useDocumentQuery } from '../useDocumentQuery';
import { useDocuments } from '../useDocuments';
import { useDocumentReader } from './useDocumentReader';
import { useFloorPlan, useZoneProducts } from './useFloorPlan';
import { useReadsAllMovements } from './useProductMovements';

/** A `pending` zone's count waits for a `missing` one. */
export type ZoneCountStatus = 'counting' | 'pending' | 'missing' | 'counted' | 'uncounted';

const COUNT_COLLECTIONS = ['products', 'stock', 'stockMovements', 'floorPlans'] as const;
const NO_LINES: CountedQuantity[] = [];

export function useCountDraft<Selection>(select: (state: CountDraftState) => Selection): Selection {
  return useStore(useWorkspace().getSingleton(createCountDraftStore), select);
}

/** The count in progress in one zone, with the outcome that applying it would have. */
export function useCountedProducts(zoneKey: string) {
  const lines = useCountDraft((state) => state.linesByZone[zoneKey] ?? NO_LINES);
  const documents = useDocumentReader(COUNT_COLLECTIONS);
  const evaluateLines = useMemo(
    () => createCountEvaluator(getCountZoneId(zoneKey), documents),
    [zoneKey, documents],
  );
  return useMemo(() => evaluateLines(lines), [evaluateLines, lines]);
}

/** The zone's products by name, followed by any counted product that is not assigned to it. */
export function useCountProducts(zoneKey: string, countedProducts: readonly CountedProduct[]) {
  const { documents } = useWorkspace();
  const { products, productsByZone } = useZoneProducts();
  const assignedProducts = zoneKey === WHOLE_STORE_KEY ? products : productsByZone.get(zoneKey);
  const assignedIds = useMemo(
    () => new Set(assignedProducts?.map((product) => product.id)),
    [assignedProducts],
  );
  const otherProducts = countedProducts
    .filter(({ line }) => !assignedIds.has(line.productId))
    .flatMap(({ line }) => documents.getDocument('products', line.productId) ?? []);
  return (assignedProducts ?? []).concat(otherProducts);
}

export function useZoneCountStatus(): (zoneKey: string) => ZoneCountStatus {
  const { clock } = useWorkspace();
  const sessions = useDocuments('countSessions');
  const linesByZone = useCountDraft((state) => state.linesByZone);
  const products = useDocuments('products');
  const documents = useDocumentReader(COUNT_COLLECTIONS);
  const { waitingZoneIds, missingZoneIds } = useMemo(
    () => findPendingZones({ products, nowMs: clock.getTimeMs() }, documents),
    [products, clock, documents],
  );
  return (zoneKey) => {
    if (linesByZone[zoneKey]?.length) return 'counting';
    if (missingZoneIds.has(zoneKey)) return 'missing';
    if (waitingZoneIds.has(zoneKey)) return 'pending';
    const sinceMs = clock.getTimeMs() - COUNT_ROUND_DURATION_MS;
    const isCounted = sessions.some(
      (session) => session.zoneId === zoneKey && session.createdAtMs > sinceMs,
    );
    return isCounted ? 'counted' : 'uncounted';
  };
}

/** Names a zone, or the whole store for null and WHOLE_STORE_KEY. */
export function useZoneName(): (zoneKey: string | null) => string {
  const { t } = useTranslation();
  const { zones } = useFloorPlan();
  return (zoneKey) =>
    zoneKey === null || zoneKey === WHOLE_STORE_KEY
      ? t('inventory.count.wholeStore')
      : (zones[zoneKey]?.name ?? t('inventory.count.deletedZone'));
}

/** The recent counts whose differences are known. A busy shop keeps fewer days of movements than of counts. */
export function useAppliedCounts() {
  const workspace = useWorkspace();
  const historyStartMs = workspace.getHistoryStartMs('stockMovements');
  const readsAllMovements = useReadsAllMovements();
  const allSessions = useDocuments('countSessions');
  const sessions = useMemo(
    () =>
      allSessions.filter(({ memberId }) => readsAllMovements || memberId === workspace.member.id),
    [allSessions, readsAllMovements, workspace],
  );
  const documents = useDocumentReader(COUNT_COLLECTIONS);
  const olderSessions = sessions.filter(({ createdAtMs }) => createdAtMs < historyStartMs);
  const progress = useDocumentQuery({
    collection: 'stockMovements',
    ids: olderSessions.map((session) => session.movementId),
  });
  const counts = useMemo(() => listAppliedCounts(sessions, documents), [sessions, documents]);
  return {
    progress,
    counts: counts.filter(
      ({ createdAtMs }) => progress.isComplete || createdAtMs >= historyStartMs,
    ),
  };
}
