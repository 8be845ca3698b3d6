import {
  formatMoney,
  getPeriod,
  hasResultActivity,
  isNetResultKnown,
  sumLaterReversals,
  type NetResult,
  type Period,
  type PeriodUnit,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Screen } from '@/components/templates/Screen';
import { useComparisonText } from '@/hooks/reports/useComparisonText';
import { useNetResult } from '@/hooks/reports/useNetResult';
import { useResultTicket } from '@/hooks/reports/useResultTicket';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { ResultLines } from './ResultLines';
import { UncostedSalesNotice } from './UncostedSalesNotice';
import { UnsoldStockLink } from './UnsoldStockLink';
import { OfflineTotalsNotice } from '../shared/OfflineTotalsNotice';
import { PeriodPicker } from '../shared/PeriodPicker';
import { QueryPlaceholder } from '../shared/QueryPlaceholder';
import { ShareTicketSheet } from '../shared/ShareTicketSheet';

const PERIOD_UNITS: PeriodUnit[] = ['day', 'week', 'month'];

function ResultFigure({ period, result }: { period: Period; result: NetResult }) {
  const { t } = useTranslation();
  const comparison = useComparisonText(period, result);
  const isLoss = result.netCents < 0;
  return (
    <Column gap="none">
      <MainFigure
        label={t(isLoss ? 'reports.lost' : 'reports.kept')}
        value={formatMoney(Math.abs(result.netCents))}
        color={isLoss ? 'danger' : 'success'}
      />
      {comparison ? (
        <Text variant="caption" color="secondary" align="center">
          {comparison}
        </Text>
      ) : null}
    </Column>
  );
}

function EmptyResult({ period }: { period: Period }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="chart-bar"
      title={t('reports.emptyTitle')}
      message={t('sales.reports.emptyMessage')}
    >
      <Button
        variant="secondary"
        label={t('navigation.routes.Expenses')}
        onPress={() => navigation.navigate('Expenses', { period })}
      />
    </EmptyState>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [unit, setUnit] = useState<PeriodUnit>('day');
  const [businessDate, setBusinessDate] = useState(useFormat().getToday);
  const [isSharing, setIsSharing] = useState(false);
  const period = useMemo(() => getPeriod(unit, businessDate), [unit, businessDate]);
  const { result, sources, ...progress } = useNetResult(period);
  const ticket = useResultTicket(period, result);
  const hasActivity = hasResultActivity(result);
  const laterReversalCents = unit === 'day' ? sumLaterReversals(sources.summaries) : 0;

  return (
    <Screen
      title={t('navigation.routes.Reports')}
      footer={
        unit === 'month' && (
          <Button
            icon="file-table-outline"
            label={t('navigation.routes.AccountantExport')}
            onPress={() =>
              navigation.navigate('AccountantExport', { month: period.startDate.slice(0, 7) })
            }
          />
        )
      }
      headerRight={
        progress.isComplete &&
        hasActivity && (
          <IconButton
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => setIsSharing(true)}
          />
        )
      }
    >
      <SegmentedControl
        choices={PERIOD_UNITS.map((value) => ({ value, label: t(`sales.period.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      <PeriodPicker period={period} onChange={setBusinessDate} />
      <QueryPlaceholder progress={progress}>
        <OfflineTotalsNotice />
        {hasActivity ? (
          <>
            {isNetResultKnown(result) ? (
              <ResultFigure period={period} result={result} />
            ) : (
              <MainFigure label={t('reports.kept')} value={t('common.noCosts')} color="secondary" />
            )}
            <ResultLines period={period} result={result} />
          </>
        ) : (
          <EmptyResult period={period} />
        )}
        <UncostedSalesNotice
          isBesideResult={isNetResultKnown(result)}
          costRecords={sources.summaries}
        />
        {laterReversalCents > 0 && (
          <Notice
            message={t('reports.laterReversals', { amount: formatMoney(laterReversalCents) })}
          />
        )}
      </QueryPlaceholder>
      <UnsoldStockLink />
      {isSharing && (
        <ShareTicketSheet
          ticket={ticket}
          fileName={`${t('reports.kept')} ${period.startDate}`}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Screen>
  );
}
