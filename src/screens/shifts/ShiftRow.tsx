import { calculateNetSales, formatMoney, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/atoms/Badge';
import { ListRow } from '@/components/molecules/ListRow';
import { describeDifference } from '@/hooks/shifts/shiftRows';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { getDifferenceTone } from './DifferenceBanner';

/** `08:00 – 20:12`, or `5 ene – 7 ene` when it closed on a later day. An open shift gives only its opening time. */
export function formatShiftHours(
  { createdAtMs, close }: StoreDocument<'shifts'>,
  { getDate, formatDay, formatTime }: ReturnType<typeof useFormat>,
): string {
  const openingTime = formatTime(createdAtMs);
  if (!close) return openingTime;
  const openingDate = getDate(createdAtMs);
  const closingDate = getDate(close.closedAtMs);
  return openingDate === closingDate
    ? `${openingTime} – ${formatTime(close.closedAtMs)}`
    : `${formatDay(openingDate)} – ${formatDay(closingDate)}`;
}

export function ShiftRow({ shift }: { shift: StoreDocument<'shifts'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const member = useDocument('members', shift.memberId);
  const { close } = shift;
  return (
    <ListRow
      title={[format.formatDay(format.getDate(shift.createdAtMs)), member?.displayName]
        .filter(Boolean)
        .join(' · ')}
      subtitle={formatShiftHours(shift, format)}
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
