import { calculateExpectedCash, formatMoney, type StoreDocument } from '@marchante/domain';
import { useState } from 'react';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Sheet } from '@/components/organisms/Sheet';
import { usePayingShiftLookup } from '@/hooks/shifts/useShifts';
import { useFormat } from '@/hooks/useFormat';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useTranslation } from '@/i18n/useTranslation';

import { OpenShiftSheet } from '../shared/OpenShiftSheet';

interface PayingShiftSheetProps {
  cashCents: number;
  onSelect(shiftId: string): void;
  onClose(): void;
}

/** Asks which open shift pays `cashCents`. With none open, it opens the member's own. */
export function PayingShiftSheet({ cashCents, onSelect, onClose }: PayingShiftSheetProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const getMemberName = useMemberNames();
  const { ownShift, otherShifts } = usePayingShiftLookup()();
  const [isOpeningShift, setIsOpeningShift] = useState(!ownShift && otherShifts.length === 0);
  if (isOpeningShift) return <OpenShiftSheet onOpened={onSelect} onClose={onClose} />;

  const renderShift = (shift: StoreDocument<'shifts'>, title: string) => (
    <ListRow
      key={shift.id}
      leading={<IconTile icon="cash-register" />}
      title={title}
      subtitle={t('shifts.openSince', { time: formatDayAndTime(shift.createdAtMs) })}
      value={formatMoney(calculateExpectedCash(shift))}
      onPress={() => onSelect(shift.id)}
    />
  );

  return (
    <Sheet
      title={t('shifts.paying.title')}
      subtitle={t('shifts.paying.hint', { amount: formatMoney(cashCents) })}
      onClose={onClose}
    >
      <RowGroup>
        {ownShift && renderShift(ownShift, t('shifts.paying.own'))}
        {otherShifts.map((shift) =>
          renderShift(shift, t('shifts.ofMember', { name: getMemberName(shift.memberId) })),
        )}
        {!ownShift && (
          <ListRow
            hasChevron
            leading={<IconTile icon="plus" tone="neutral" />}
            title={t('shifts.paying.openOwn')}
            onPress={() => setIsOpeningShift(true)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
