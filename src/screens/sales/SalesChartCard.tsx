import { formatMoney, type PeriodUnit, type ReportPoint } from '@marchante/domain';
import { useState } from 'react';

import { Card } from '@/components/atoms/Card';
import { LegendRow } from '@/components/molecules/LegendRow';
import { Section } from '@/components/molecules/Section';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { SalesChart } from './SalesChart';

function findPeakIndex(points: ReportPoint[]): number {
  const revenuesCents = points.map((point) => point.revenueCents);
  return revenuesCents.indexOf(Math.max(...revenuesCents));
}

/** The chart, and the figures of its selected bar. The tallest is selected at first. */
export function SalesChartCard({ unit, points }: { unit: PeriodUnit; points: ReportPoint[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [pressedIndex, setPressedIndex] = useState<number>();
  const selectedIndex = pressedIndex ?? findPeakIndex(points);
  const isHourly = unit === 'day';

  const bars = points.map(({ key, revenueCents, profitCents }) => {
    const name = isHourly
      ? `${Number(key)}–${Number(key) + 1} h`
      : formatDate(key, `EEE ${t('common.dayPattern')}`);
    const amounts = {
      revenue: formatMoney(revenueCents),
      profit: profitCents === null ? t('common.noCosts') : formatMoney(profitCents),
    };
    return {
      ...amounts,
      name,
      revenueCents,
      profitCents,
      axisLabel: isHourly ? `${Number(key)}h` : formatDate(key, unit === 'week' ? 'EEE' : 'd'),
      accessibilityLabel: t('sales.reports.pointLabel', { name, ...amounts }),
    };
  });
  const selectedBar = bars[selectedIndex];

  return (
    <Card>
      <Section title={t(isHourly ? 'sales.reports.byHour' : 'sales.reports.byDay')} />
      <SalesChart bars={bars} selectedIndex={selectedIndex} onSelect={setPressedIndex} />
      {selectedBar && (
        <>
          <LegendRow
            color="primary"
            label={`${t('sales.reports.sales')} · ${selectedBar.name}`}
            value={selectedBar.revenue}
          />
          <LegendRow color="success" label={t('shifts.profit')} value={selectedBar.profit} />
        </>
      )}
    </Card>
  );
}
