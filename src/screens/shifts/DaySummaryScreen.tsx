import { getPeriod } from '@marchante/domain';
import { useState } from 'react';

import { EmptyState } from '@/components/molecules/EmptyState';
import { ErrorState } from '@/components/molecules/ErrorState';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { usePeriodShifts } from '@/hooks/reports/usePeriodDocuments';
import { buildDayCashRows } from '@/hooks/shifts/shiftRows';
import { useShiftSummary } from '@/hooks/shifts/useShiftSummary';
import { useDayTicket } from '@/hooks/shifts/useShiftTickets';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { CashCard } from './CashCard';
import { DifferenceBanner } from './DifferenceBanner';
import { ShiftRow } from './ShiftRow';
import { ShiftSales } from './ShiftSales';
import { TicketFooter } from './TicketFooter';
import { DaySalesDifferenceCard } from '../reports/DaySalesDifferenceCard';
import { OfflineTotalsNotice } from '../shared/OfflineTotalsNotice';
import { PeriodPicker } from '../shared/PeriodPicker';

export function DaySummaryScreen() {
  const { t } = useTranslation();
  const [businessDate, setBusinessDate] = useState(useFormat().getToday);
  const period = getPeriod('day', businessDate);
  const { documents: shifts, isComplete, error, retry } = usePeriodShifts(period);
  const { totals, counts, netSalesCents } = useShiftSummary(shifts);
  const ticket = useDayTicket(businessDate, shifts);
  const openCount = shifts.filter((shift) => !shift.close).length;
  const hasShifts = isComplete && shifts.length > 0;
  const title = t('shifts.day.title');

  return (
    <Screen
      title={title}
      footer={hasShifts && <TicketFooter ticket={ticket} fileName={`${title} ${businessDate}`} />}
    >
      <PeriodPicker period={period} onChange={setBusinessDate} />
      {error ? <ErrorState error={error} onRetry={retry} /> : <OfflineTotalsNotice />}
      {!isComplete && !error && <SkeletonRows />}
      {isComplete && !hasShifts && (
        <EmptyState
          icon="calendar-today-outline"
          title={t('shifts.day.emptyTitle')}
          message={t('shifts.day.emptyMessage')}
        />
      )}
      {hasShifts && (
        <>
          {counts.map((count) => (
            <DifferenceBanner key={count.differenceCents} count={count} />
          ))}
          {openCount > 0 && <Notice message={t('shifts.day.openCount', { count: openCount })} />}
          <ShiftSales shifts={shifts} />
          <DaySalesDifferenceCard period={period} shiftSalesCents={netSalesCents} />
          <Section title={t('shifts.day.shifts')}>
            <RowGroup>
              {shifts.map((shift) => (
                <ShiftRow key={shift.id} shift={shift} />
              ))}
            </RowGroup>
          </Section>
          <CashCard title={t('shifts.cash.dayTitle')} rows={buildDayCashRows(t, totals)} />
        </>
      )}
    </Screen>
  );
}
