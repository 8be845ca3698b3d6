import { formatMoney, isProfitKnown } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { getFigureVariant } from '@/components/molecules/MainFigure';
import type { TodaySales } from '@/hooks/today/useTodaySales';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { CumulativeSalesChart } from './CumulativeSalesChart';

function ChangeBadge({ percent }: { percent: number }) {
  const { t } = useTranslation();
  if (percent === 0) return <Badge icon="trending-neutral" label={t('today.sales.same')} />;
  return percent > 0 ? (
    <Badge tone="success" icon="trending-up" label={t('today.sales.more', { percent })} />
  ) : (
    <Badge
      tone="warning"
      icon="trending-down"
      label={t('today.sales.less', { percent: -percent })}
    />
  );
}

/** The whole store's sales of today. It opens the day's report. */
export function TodayCard({ totals, comparedDate, comparison }: TodaySales) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  const { saleCount, revenueCents, profitCents, uncostedCents } = totals;
  const { changePercent, previousPoints } = comparison;
  const previousCents = previousPoints.at(-1)?.revenueCents ?? 0;
  const weekday = formatDate(comparedDate, 'EEEE');
  const revenue = formatMoney(revenueCents);

  return (
    <Touchable onPress={() => navigation.navigate('Reports')}>
      <Card>
        <Column gap="none">
          <Row wrap justify="space-between">
            <Text variant="overline" color="secondary">
              {t('today.sales.title')}
            </Text>
            {changePercent !== null && <ChangeBadge percent={changePercent} />}
          </Row>
          <Text variant={getFigureVariant(revenue)}>{revenue}</Text>
        </Column>
        {(saleCount > 0 || previousCents > 0) && <CumulativeSalesChart {...comparison} />}
        {previousCents > 0 && (
          <Text variant="caption" color="secondary">
            {t('today.sales.previous', { weekday, amount: formatMoney(previousCents) })}
          </Text>
        )}
        <Row wrap justify="space-between">
          <Text color="secondary">
            {saleCount > 0 ? t('today.sales.count', { count: saleCount }) : t('today.sales.none')}
          </Text>
          {saleCount > 0 && isProfitKnown(revenueCents, uncostedCents) && (
            <Text variant="bodyStrong" color={profitCents < 0 ? 'danger' : 'success'}>
              {t(profitCents < 0 ? 'today.sales.loss' : 'today.sales.profit', {
                amount: formatMoney(Math.abs(profitCents)),
              })}
            </Text>
          )}
        </Row>
        {!isOnline && (
          <Text variant="caption" color="secondary">
            {t('sales.offlineTotals')}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}
