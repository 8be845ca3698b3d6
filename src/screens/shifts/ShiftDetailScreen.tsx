import type { StoreDocument } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Notice } from '@/components/molecules/Notice';
import { ValueRow } from '@/components/molecules/ValueRow';
import { Screen } from '@/components/templates/Screen';
import { buildShiftCashRows } from '@/hooks/shifts/shiftRows';
import { useShiftTicket } from '@/hooks/shifts/useShiftTickets';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useScreenParams } from '@/hooks/useScreenParams';

import { CashCard } from './CashCard';
import { DifferenceBanner } from './DifferenceBanner';
import { ShiftActivityList } from './ShiftActivityList';
import { formatShiftHours } from './ShiftRow';
import { ShiftSales } from './ShiftSales';
import { TicketFooter } from './TicketFooter';

function ShiftDetail({ shift }: { shift: StoreDocument<'shifts'> }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatTime, getDate } = useFormat();
  const getMemberName = useMemberNames();
  const ticket = useShiftTicket(shift);
  const { close, createdAtMs } = shift;

  return (
    <Screen
      title={t(close ? 'shifts.close' : 'shifts.openShift')}
      headerRight={
        <Text variant="caption" color="secondary">
          {formatShiftHours(shift, formatTime)}
        </Text>
      }
      footer={
        <TicketFooter ticket={ticket} fileName={`${t('shifts.close')} ${getDate(createdAtMs)}`} />
      }
    >
      {close ? <DifferenceBanner count={close} /> : <Notice message={t('shifts.notClosed')} />}
      <ShiftSales shifts={[shift]} />
      <CashCard title={t('shifts.cash.title')} rows={buildShiftCashRows(t, shift)} />
      <ShiftActivityList shift={shift} />
      <Card>
        <ValueRow label={t('shifts.member')} value={getMemberName(shift.memberId)} />
        <ValueRow label={t('shifts.openedAt')} value={formatDayAndTime(createdAtMs)} />
        {close && (
          <ValueRow label={t('shifts.closedAt')} value={formatDayAndTime(close.closedAtMs)} />
        )}
      </Card>
    </Screen>
  );
}

export function ShiftDetailScreen() {
  const { t } = useTranslation();
  const shift = useDocument('shifts', useScreenParams<'ShiftDetail'>().shiftId);
  if (shift) return <ShiftDetail shift={shift} />;
  return (
    <Screen title={t('shifts.close')}>
      <EmptyState
        icon="cash-register"
        title={t('shifts.missingTitle')}
        message={t('shifts.missingMessage')}
      />
    </Screen>
  );
}
