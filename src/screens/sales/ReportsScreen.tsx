import { formatMoney, getPeriod, type Period, type PeriodUnit } from '@marchante/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ErrorState } from '@/components/molecules/ErrorState';
import { FigureTile } from '@/components/molecules/FigureTile';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useSalesReport } from '@/hooks/sales/useSalesReport';
import { useFormat } from '@/hooks/useFormat';

import { BestSellerList, MemberSalesList } from './ReportLists';
import { SalesChartCard } from './SalesChartCard';
import { NonIncomeCard } from '../pricing/NonIncomeCard';
import { OfflineTotalsNotice } from '../shared/OfflineTotalsNotice';
import { PaymentMethodsCard } from '../shared/PaymentMethodsCard';
import { PeriodPicker } from '../shared/PeriodPicker';
import { SalesTiles } from '../shared/SalesTiles';

const PERIOD_UNITS: PeriodUnit[] = ['day', 'week', 'month'];

function PeriodReport({ period }: { period: Period }) {
  const { t } = useTranslation();
  const { report, isComplete, error, retry } = useSalesReport(period);
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!isComplete) return <SkeletonRows />;
  if (report.saleCount === 0)
    return (
      <>
        <OfflineTotalsNotice />
        <EmptyState
          icon="chart-bar"
          title={t('sales.reports.emptyTitle')}
          message={t('sales.reports.emptyMessage')}
        />
      </>
    );
  return (
    <>
      <OfflineTotalsNotice />
      <SalesTiles
        saleCount={report.saleCount}
        revenueCents={report.revenueCents}
        profitCents={report.profitCents}
      />
      <SalesChartCard unit={period.unit} points={report.points} />
      <Row wrap gap="md">
        <FigureTile
          label={t('sales.reports.averageSale')}
          value={formatMoney(report.averageSaleCents)}
        />
        <FigureTile label={t('sales.reports.margin')} value={`${report.marginPercent}%`} />
      </Row>
      <PaymentMethodsCard amounts={report.revenueByMethod} />
      <NonIncomeCard totals={report} />
      <BestSellerList bestSellers={report.bestSellers} />
      <MemberSalesList members={report.members} />
      <Text variant="caption" color="secondary" align="center">
        {t('sales.reports.note')}
      </Text>
    </>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const [unit, setUnit] = useState<PeriodUnit>('day');
  const [businessDate, setBusinessDate] = useState(useFormat().getToday);
  const period = useMemo(() => getPeriod(unit, businessDate), [unit, businessDate]);
  return (
    <Screen title={t('navigation.routes.Reports')}>
      <SegmentedControl
        choices={PERIOD_UNITS.map((value) => ({ value, label: t(`sales.period.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      <PeriodPicker period={period} onChange={setBusinessDate} />
      <PeriodReport key={`${unit}_${period.startDate}`} period={period} />
    </Screen>
  );
}
