import {
  formatMoney,
  getComparisonPeriod,
  hasResultActivity,
  isNetResultKnown,
  type NetResult,
  type Period,
} from '@marchante/domain';
import { useMemo } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { useNetResult } from './useNetResult';
import { useFormat } from '../useFormat';

/** `$1,120.00 más que en noviembre`. Undefined while the period before loads, and when it has no known result. */
export function useComparisonText(period: Period, { netCents }: NetResult): string | undefined {
  const { t } = useTranslation();
  const { formatDate, getToday } = useFormat();
  const today = getToday();
  const previousPeriod = useMemo(() => getComparisonPeriod(period, today), [period, today]);
  const previous = useNetResult(previousPeriod);
  if (previous.error) return t('reports.comparison.offline');
  if (!previous.isComplete || !hasResultActivity(previous.result)) return undefined;
  if (!isNetResultKnown(previous.result)) return undefined;

  const differenceCents = netCents - previous.result.netCents;
  const direction = differenceCents > 0 ? 'more' : 'less';
  const extent = today < period.endDate ? 'partial' : 'whole';
  return t(`reports.comparison.${differenceCents === 0 ? 'equal' : direction}`, {
    amount: formatMoney(Math.abs(differenceCents)),
    period: t(`reports.comparison.${extent}.${period.unit}`, {
      month: formatDate(previousPeriod.startDate, 'LLLL'),
    }),
  });
}
