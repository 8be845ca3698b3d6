import { calculateExpectedCash, formatMoney, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Row } from '@/components/atoms/Stack';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { useCanReturnContainers } from '@/hooks/pricing/useContainerReturn';
import { usePermission } from '@/hooks/useAccess';
import { useFormat } from '@/hooks/useFormat';

import { ShiftSales } from './ShiftSales';

const MOVEMENT_BUTTONS = [
  { direction: 'in', icon: 'cash-plus' },
  { direction: 'out', icon: 'cash-minus' },
] as const;

export function OpenShiftOverview({ shift }: { shift: StoreDocument<'shifts'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime, getDate, getToday } = useFormat();
  const mayMoveCash = usePermission('moveCash');
  const canReturnContainers = useCanReturnContainers();

  return (
    <>
      {getDate(shift.createdAtMs) < getToday() && (
        <Notice tone="warning" message={t('shifts.openForDays')} />
      )}
      <Card>
        <Row justify="center">
          <Badge
            tone="success"
            icon="lock-open-variant-outline"
            label={t('shifts.openSince', { time: formatDayAndTime(shift.createdAtMs) })}
          />
        </Row>
        <MainFigure
          label={t('shifts.expectedCash')}
          value={formatMoney(calculateExpectedCash(shift))}
        />
        {mayMoveCash && (
          <Row>
            {MOVEMENT_BUTTONS.map(({ direction, icon }) => (
              <Button
                key={direction}
                fill
                variant="secondary"
                icon={icon}
                label={t(`shifts.movement.${direction}.action`)}
                onPress={() =>
                  navigation.navigate('CashMovement', { shiftId: shift.id, direction })
                }
              />
            ))}
          </Row>
        )}
        {canReturnContainers && (
          <Button
            variant="secondary"
            icon="bottle-soda-classic-outline"
            label={t('pricing.containers.title')}
            onPress={() => navigation.navigate('ContainerReturn')}
          />
        )}
      </Card>
      <ShiftSales shifts={[shift]} />
    </>
  );
}
