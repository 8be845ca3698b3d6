import { readTodaySales, type TodaySales } from '@/store/today/todaySales';

import { useWorkspace } from '../appContext';
import { useCostReader } from '../reports/useCostReader';
import { useCurrentMinute } from '../useCurrentMinute';
import { useDocuments } from '../useDocuments';

export type { TodaySales };

/** Follows the summaries, the costs and the clock while the screen is focused. */
export function useTodaySales(): TodaySales {
  useDocuments('salesSummaries');
  useCostReader();
  useCurrentMinute();
  return readTodaySales(useWorkspace());
}
