import { formatMoney, getPeriod, sumKeptLayaways, type Period } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconTile } from '@/components/atoms/IconTile';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ErrorState } from '@/components/molecules/ErrorState';
import { FigureTile } from '@/components/molecules/FigureTile';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useSalesReport } from '@/hooks/sales/useSalesReport';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { BestSellerList, MemberSalesList } from './ReportLists';
import { SalesChartCard } from './SalesChartCard';
import { NonIncomeCard } from '../pricing/NonIncomeCard';
import { UncostedSalesNotice } from '../reports/UncostedSalesNotice';
import { OfflineTotalsNotice } from '../shared/OfflineTotalsNotice';
import { PaymentMethodsCard } from '../shared/PaymentMethodsCard';
import { PeriodPicker } from '../shared/PeriodPicker';
import { SalesTiles } from '../shared/SalesTiles';

function PeriodReport({ period }: { period: Period }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { report, summaries, isComplete, error, retry } = useSalesReport(period);
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!isComplete) return <SkeletonRows />;
  const keptCents = sumKeptLayaways(summaries);
  if (report.saleCount === 0 && keptCents === 0)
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
        uncostedCents={report.uncostedCents}
      />
      <UncostedSalesNotice costRecords={summaries} />
      {keptCents > 0 && (
        <Notice message={t('reports.keptLayaways', { amount: formatMoney(keptCents) })} />
      )}
      <SalesChartCard unit={period.unit} points={report.points} />
      <Row wrap gap="md">
        <FigureTile
          label={t('sales.reports.averageSale')}
          value={formatMoney(report.averageSaleCents)}
        />
        {report.marginPercent !== null && (
          <FigureTile label={t('sales.reports.margin')} value={`${report.marginPercent}%`} />
        )}
      </Row>
      <RowGroup>
        <ListRow
          hasChevron
          leading={<IconTile icon="chart-donut" />}
          title={t('reports.margins.title')}
          subtitle={t('reports.margins.link')}
          onPress={() => navigation.navigate('Margins', { period })}
        />
      </RowGroup>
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

export function SalesReportScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(useScreenParams<'SalesReport'>().period);
  return (
    <Screen title={t('reports.lines.sales')}>
      <PeriodPicker period={period} onChange={(date) => setPeriod(getPeriod(period.unit, date))} />
      <PeriodReport key={period.startDate} period={period} />
    </Screen>
  );
}
