import type { StoreDocument } from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Notice } from '@/components/molecules/Notice';
import { Screen } from '@/components/templates/Screen';
import { useFocusedOpenShift } from '@/hooks/shifts/useOpenShift';
import { usePermission } from '@/hooks/useAccess';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { OpenShiftOverview } from './OpenShiftOverview';
import { OtherOpenShifts } from './OtherOpenShifts';
import { OwnShiftRows } from './OwnShiftRows';
import { RegisterFooter } from './RegisterFooter';
import { RegisterLinks } from './RegisterLinks';
import { ShiftActivityList } from './ShiftActivityList';
import { OpenShiftSheet } from '../shared/OpenShiftSheet';
import { SyncBadge } from '../shared/SyncBadge';
import { TodayOverview } from '../today/TodayOverview';

function CashierOverview({ shift }: { shift: StoreDocument<'shifts'> | undefined }) {
  const { t } = useTranslation();
  return shift ? (
    <OpenShiftOverview shift={shift} />
  ) : (
    <EmptyState
      icon="cash-register"
      title={t('shifts.closedTitle')}
      message={t('shifts.closedMessage')}
    />
  );
}

export function RegisterScreen() {
  const { t } = useTranslation();
  const { getDate, getToday } = useFormat();
  const shift = useFocusedOpenShift();
  const mayViewAllShifts = usePermission('viewAllShifts');
  const mayViewProfit = usePermission('viewProfit');
  const [isOpening, setIsOpening] = useState(false);
  const closeSheet = () => setIsOpening(false);

  return (
    <Screen
      title={t('navigation.routes.Register')}
      headerRight={<SyncBadge />}
      footer={
        shift ? (
          <RegisterFooter shiftId={shift.id} />
        ) : (
          <Button label={t('common.openShift.confirm')} onPress={() => setIsOpening(true)} />
        )
      }
    >
      {shift && getDate(shift.createdAtMs) < getToday() && (
        <Notice tone="warning" message={t('shifts.openForDays')} />
      )}
      {mayViewProfit ? (
        <>
          <TodayOverview />
          <OwnShiftRows shift={shift} />
        </>
      ) : (
        <CashierOverview shift={shift} />
      )}
      {mayViewAllShifts && <OtherOpenShifts />}
      <RegisterLinks />
      {shift && <ShiftActivityList shift={shift} />}
      {isOpening && <OpenShiftSheet onOpened={closeSheet} onClose={closeSheet} />}
    </Screen>
  );
}
