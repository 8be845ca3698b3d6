import { addBusinessDays, findUnsoldStock, UNSOLD_DAY_COUNT } from '@marchante/domain';
import { useMemo, useState } from 'react';

import { useCostReader } from './useCostReader';
import { useDatedDocuments } from './usePeriodDocuments';
import { useWorkspace } from '../appContext';
import { useDocuments } from '../useDocuments';
import { useFormat } from '../useFormat';

export function useUnsoldStock() {
  const { clock } = useWorkspace();
  const [nowMs] = useState(() => clock.getTimeMs());
  const today = useFormat().getDate(nowMs);
  const reader = useCostReader();
  const products = useDocuments('products');
  const recorded = useMemo(
    () => findUnsoldStock({ products, nowMs }, reader),
    [products, nowMs, reader],
  );
  const { documents: recentSummaries, ...progress } = useDatedDocuments(
    'salesSummaries',
    { startDate: addBusinessDays(today, -UNSOLD_DAY_COUNT), endDate: today },
    { enabled: recorded.needsSummaries },
  );
  const { isComplete } = progress;
  const unsold = useMemo(
    () =>
      recorded.needsSummaries && isComplete
        ? findUnsoldStock({ products, nowMs, recentSummaries }, reader)
        : recorded,
    [recorded, isComplete, products, nowMs, recentSummaries, reader],
  );
  return { ...progress, ...unsold, nowMs };
}
