import { formatMoney } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { ValueRow } from '@/components/molecules/ValueRow';
import { Screen } from '@/components/templates/Screen';
import {
  buildCloseChangeRows,
  buildShiftCashRows,
  buildShiftFactRows,
} from '@/hooks/shifts/shiftRows';
import { useShiftClose } from '@/hooks/shifts/useShiftClose';
import { useShiftTicket } from '@/hooks/shifts/useShiftTickets';
import { useFormat } from '@/hooks/useFormat';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { CashCard } from './CashCard';
import { DifferenceBanner } from './DifferenceBanner';
import { ShiftActivityList } from './ShiftActivityList';
import { ShiftLoader, type ShiftProps } from './ShiftLoader';
import { formatShiftHours } from './ShiftRow';
import { ShiftSales } from './ShiftSales';
import { TicketFooter } from './TicketFooter';

function ShiftDetail({ shift }: ShiftProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { formatDayAndTime, getDate } = format;
  const getMemberName = useMemberNames();
  const ticket = useShiftTicket(shift);
  const { canClose, isForced } = useShiftClose(shift);
  const { close, lateClose, createdAtMs } = shift;
  const formatters = { getMemberName, formatTimestamp: formatDayAndTime };
  const changeRows = buildCloseChangeRows(t, shift, formatters);
  const name = getMemberName(shift.memberId);
  const closeAction = {
    label: t('shifts.startClose'),
    onPress: () => navigation.navigate('CloseShift', { shiftId: shift.id }),
  };

  return (
    <Screen
      title={t(close ? 'shifts.close' : 'shifts.openShift')}
      headerRight={
        <Text variant="caption" color="secondary">
          {formatShiftHours(shift, format)}
        </Text>
      }
      footer={
        <TicketFooter
          ticket={ticket}
          fileName={`${t('shifts.close')} ${getDate(createdAtMs)}`}
          action={canClose ? closeAction : undefined}
        />
      }
    >
      {close ? (
        <DifferenceBanner count={close} />
      ) : (
        <Notice
          title={t('shifts.ofMember', { name })}
          message={t(canClose && isForced ? 'shifts.forced.hint' : 'shifts.notClosed')}
        />
      )}
      {changeRows.length > 0 && (
        <CashCard title={t('shifts.closeChange.title')} rows={changeRows} />
      )}
      {lateClose && (
        <Notice
          icon="clock-alert-outline"
          title={t('shifts.forced.lateTitle', {
            name,
            amount: formatMoney(lateClose.countedCashCents),
          })}
          message={t('shifts.forced.lateMessage', { time: formatDayAndTime(lateClose.closedAtMs) })}
        />
      )}
      <ShiftSales shifts={[shift]} />
      <CashCard title={t('shifts.cash.title')} rows={buildShiftCashRows(t, shift)} />
      <ShiftActivityList shift={shift} />
      <Card>
        {buildShiftFactRows(t, shift, formatters).map((row) => (
          <ValueRow key={row.label} {...row} />
        ))}
      </Card>
    </Screen>
  );
}

export function ShiftDetailScreen() {
  return <ShiftLoader shiftId={useScreenParams<'ShiftDetail'>().shiftId} component={ShiftDetail} />;
}
