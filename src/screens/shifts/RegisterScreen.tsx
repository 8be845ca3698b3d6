import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Screen } from '@/components/templates/Screen';
import { useFocusedOpenShift } from '@/hooks/shifts/useOpenShift';
import { usePermission } from '@/hooks/useAccess';

import { OpenShiftOverview } from './OpenShiftOverview';
import { OtherOpenShifts } from './OtherOpenShifts';
import { RegisterLinks } from './RegisterLinks';
import { ShiftActivityList } from './ShiftActivityList';
import { OpenShiftSheet } from '../shared/OpenShiftSheet';
import { SyncBadge } from '../shared/SyncBadge';

export function RegisterScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shift = useFocusedOpenShift();
  const mayViewAllShifts = usePermission('viewAllShifts');
  const [isOpening, setIsOpening] = useState(false);
  const closeSheet = () => setIsOpening(false);

  return (
    <Screen
      title={t('navigation.routes.Register')}
      headerRight={<SyncBadge />}
      footer={
        shift ? (
          <Button
            label={t('shifts.startClose')}
            onPress={() => navigation.navigate('CloseShift', { shiftId: shift.id })}
          />
        ) : (
          <Button label={t('common.openShift.confirm')} onPress={() => setIsOpening(true)} />
        )
      }
    >
      {shift ? (
        <OpenShiftOverview shift={shift} />
      ) : (
        <EmptyState
          icon="cash-register"
          title={t('shifts.closedTitle')}
          message={t('shifts.closedMessage')}
        />
      )}
      {mayViewAllShifts && <OtherOpenShifts />}
      <RegisterLinks />
      {shift && <ShiftActivityList shift={shift} />}
      {isOpening && <OpenShiftSheet onOpened={closeSheet} onClose={closeSheet} />}
    </Screen>
  );
}
