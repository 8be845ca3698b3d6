import {
  formatMoney,
  formatSignedMoney,
  getCashShortage,
  getPeriod,
  isLossValueKnown,
  listProductLosses,
  sumLateCash,
  type NetResult,
  type ProductLoss,
  type StoreDocument,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { MainFigure } from '@/components/molecules/MainFigure';
import { ValueRow } from '@/components/molecules/ValueRow';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useCostReader } from '@/hooks/reports/useCostReader';
import { useNetResult } from '@/hooks/reports/useNetResult';
import { describeDifference } from '@/hooks/shifts/shiftRows';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { PeriodPicker } from '../shared/PeriodPicker';
import { ProductPicture } from '../shared/ProductPicture';
import { QueryPlaceholder } from '../shared/QueryPlaceholder';

const formatLoss = (lossCents: number) =>
  lossCents === 0 ? formatMoney(0) : formatSignedMoney(-lossCents);

interface LossTotalsProps {
  result: NetResult;
  losses: ProductLoss[];
  lateCashCents: number;
}

function LossTotals({ result, losses, lateCashCents }: LossTotalsProps) {
  const { t } = useTranslation();
  const wasteLosses = losses.filter((loss) => loss.reason !== 'count');
  const countLosses = losses.filter((loss) => loss.reason === 'count');
  const formatSubtotal = (lossCents: number, includedLosses: ProductLoss[]) =>
    isLossValueKnown(lossCents, includedLosses) ? formatLoss(lossCents) : t('common.noCosts');
  return (
    <Column>
      <MainFigure
        label={t(result.lossCents < 0 ? 'reports.losses.surplus' : 'reports.losses.total')}
        value={
          isLossValueKnown(result.lossCents, losses)
            ? formatMoney(Math.abs(result.lossCents))
            : t('common.noCosts')
        }
      />
      <Card>
        <ValueRow
          label={t('reports.losses.waste')}
          value={formatSubtotal(result.wasteCents, wasteLosses)}
        />
        <ValueRow
          label={t('reports.losses.counts')}
          value={formatSubtotal(result.countShortageCents, countLosses)}
        />
        <ValueRow label={t('reports.losses.cash')} value={formatLoss(result.cashShortageCents)} />
        {lateCashCents !== 0 && (
          <Text variant="caption" color="secondary">
            {t('reports.losses.lateCash', { amount: formatMoney(Math.abs(lateCashCents)) })}
          </Text>
        )}
      </Card>
    </Column>
  );
}

function ProductLossRow({ loss }: { loss: ProductLoss }) {
  const { t } = useTranslation();
  const { formatStock } = useFormat();
  const product = useDocument('products', loss.productId);
  const { quantityMilli, costCents, uncostedMilli } = loss;
  const reason = t(
    quantityMilli < 0 ? 'reports.losses.countSurplus' : `reports.losses.reasons.${loss.reason}`,
  );
  const quantity = product && formatStock(Math.abs(quantityMilli), product.baseUnit);
  return (
    <ListRow
      leading={<ProductPicture product={product} />}
      title={product?.name ?? t('sales.reports.unknownProduct')}
      subtitle={[reason, quantity].filter(Boolean).join(' · ')}
      value={isLossValueKnown(costCents, [loss]) ? formatLoss(costCents) : undefined}
      trailing={
        uncostedMilli !== 0 && <Badge tone="warning" label={t('reports.uncosted.missing')} />
      }
    />
  );
}

function CashDifferenceRow({ shift }: { shift: StoreDocument<'shifts'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, getDate } = useFormat();
  const getMemberName = useMemberNames();
  const shortageCents = getCashShortage(shift);
  return (
    <ListRow
      leading={<IconTile icon="cash-register" tone={shortageCents > 0 ? 'danger' : 'neutral'} />}
      title={t('reports.losses.close', { name: getMemberName(shift.memberId) })}
      subtitle={`${formatDay(getDate(shift.createdAtMs))} · ${describeDifference(t, -shortageCents)}`}
      value={formatLoss(shortageCents)}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}

export function LossesScreen() {
  const { t } = useTranslation();
  const reader = useCostReader();
  const [period, setPeriod] = useState(useScreenParams<'Losses'>().period);
  const { result, sources, ...progress } = useNetResult(period);
  const losses = listProductLosses(sources.summaries, reader);
  const rows = [...losses, ...sources.shifts.filter((shift) => getCashShortage(shift) !== 0)];
  return (
    <Screen title={t('reports.lines.losses')} layout="fill">
      <PeriodPicker period={period} onChange={(date) => setPeriod(getPeriod(period.unit, date))} />
      <QueryPlaceholder progress={progress}>
        <CardList
          items={rows}
          getKey={(row) => ('reason' in row ? `${row.reason}_${row.productId}` : row.id)}
          renderRow={(row) =>
            'reason' in row ? <ProductLossRow loss={row} /> : <CashDifferenceRow shift={row} />
          }
          header={
            rows.length > 0 ? (
              <LossTotals
                result={result}
                losses={losses}
                lateCashCents={sumLateCash(sources.summaries)}
              />
            ) : null
          }
          empty={
            <EmptyState
              icon="check-circle-outline"
              tone="success"
              title={t('reports.losses.emptyTitle')}
              message={t('reports.losses.emptyMessage')}
            />
          }
        />
      </QueryPlaceholder>
    </Screen>
  );
}
