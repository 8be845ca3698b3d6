import { calculateExpectedCash, formatMoney, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Row } from '@/components/atoms/Stack';
import { MainFigure } from '@/components/molecules/MainFigure';
import { useCanReturnContainers } from '@/hooks/pricing/useContainerReturn';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { ShiftSales } from './ShiftSales';

export function OpenShiftOverview({ shift }: { shift: StoreDocument<'shifts'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormat();
  const canReturnContainers = useCanReturnContainers();

  return (
    <>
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
