import { calculateNetSales, formatMoney, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { ListRow } from '@/components/molecules/ListRow';
import { describeDifference } from '@/hooks/shifts/shiftRows';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';

import { getDifferenceTone } from './DifferenceBanner';

/** `08:00 – 20:12`, or only the opening time while the shift is open. */
export function formatShiftHours(
  { createdAtMs, close }: StoreDocument<'shifts'>,
  formatTime: (timestampMs: number) => string,
): string {
  const openingTime = formatTime(createdAtMs);
  return close ? `${openingTime} – ${formatTime(close.closedAtMs)}` : openingTime;
}

export function ShiftRow({ shift }: { shift: StoreDocument<'shifts'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatTime, getDate } = useFormat();
  const member = useDocument('members', shift.memberId);
  const { close } = shift;
  return (
    <ListRow
      title={[formatDay(getDate(shift.createdAtMs)), member?.displayName]
        .filter(Boolean)
        .join(' · ')}
      subtitle={formatShiftHours(shift, formatTime)}
      value={formatMoney(calculateNetSales(shift.totals))}
      trailing={
        close ? (
          <Badge
            tone={getDifferenceTone(close.differenceCents)}
            label={describeDifference(t, close.differenceCents)}
          />
        ) : (
          <Badge tone="info" label={t('shifts.isOpen')} />
        )
      }
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
