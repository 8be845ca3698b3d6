import { calculateExpectedCash, formatMoney, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/atoms/IconTile';
import { Touchable } from '@/components/atoms/Touchable';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useCanReturnContainers } from '@/hooks/pricing/useContainerReturn';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

/** The owner's own drawer, in little room. `shift` is undefined while it is closed. */
export function OwnShiftRows({ shift }: { shift: StoreDocument<'shifts'> | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormat();
  const canReturnContainers = useCanReturnContainers();

  if (!shift)
    return (
      <RowGroup>
        <ListRow
          title={t('shifts.closedTitle')}
          subtitle={t('shifts.closedMessage')}
          leading={<IconTile icon="cash-register" tone="neutral" />}
        />
      </RowGroup>
    );

  const expectedCash = formatMoney(calculateExpectedCash(shift));
  return (
    <RowGroup>
      <Touchable
        aria-label={`${t('shifts.expectedCash')}: ${expectedCash}`}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
      >
        <ListRow
          hasChevron
          title={t('today.register.title')}
          subtitle={t('shifts.openSince', { time: formatDayAndTime(shift.createdAtMs) })}
          value={expectedCash}
          detail={t('today.register.expected')}
          leading={<IconTile icon="cash-register" tone="success" />}
        />
      </Touchable>
      {canReturnContainers && (
        <ListRow
          hasChevron
          title={t('pricing.containers.title')}
          leading={<IconTile icon="bottle-soda-classic-outline" tone="success" />}
          onPress={() => navigation.navigate('ContainerReturn')}
        />
      )}
    </RowGroup>
  );
}
