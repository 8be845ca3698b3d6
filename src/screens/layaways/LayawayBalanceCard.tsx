import { calculateLayawayBalance, formatMoney, sumLayawayPayments } from '@marchante/domain';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { DashedDivider } from '@/components/atoms/DashedDivider';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { MainFigure } from '@/components/molecules/MainFigure';
import { ValueRow } from '@/components/molecules/ValueRow';
import { buildCancellationRows, describeLayawayStatus } from '@/hooks/layaways/layawayText';
import { useFormat } from '@/hooks/useFormat';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useTranslation } from '@/i18n/useTranslation';

import type { LayawayProps } from './LayawayLoader';

export function LayawayBalanceCard({ layaway }: LayawayProps) {
  const { t } = useTranslation();
  const { formatDayAndTime, getToday } = useFormat();
  const getMemberName = useMemberNames();
  const { totalCents, status, close, cancellation } = layaway;
  const balanceCents = calculateLayawayBalance(layaway);
  const paid = formatMoney(sumLayawayPayments(layaway));
  const statusBadge = (
    <Row justify="center">
      <Badge {...describeLayawayStatus(t, layaway, getToday())} />
    </Row>
  );

  if (close && status !== 'open')
    return (
      <Card>
        {statusBadge}
        <MainFigure
          label={t('common.total')}
          value={formatMoney(totalCents)}
          color={cancellation ? 'secondary' : 'default'}
        />
        <DashedDivider />
        <ValueRow
          label={t(`layaways.status.${status}`)}
          value={formatDayAndTime(close.closedAtMs)}
        />
        <ValueRow label={t('layaways.detail.closedBy')} value={getMemberName(close.memberId)} />
        {cancellation &&
          buildCancellationRows(t, cancellation).map((row) => (
            <ValueRow key={row.label} {...row} />
          ))}
      </Card>
    );

  return (
    <Card>
      {statusBadge}
      <MainFigure
        label={t('layaways.balance')}
        value={formatMoney(balanceCents)}
        color={balanceCents === 0 ? 'success' : 'default'}
      />
      <ProgressBar
        ratio={1 - balanceCents / totalCents}
        color="success"
        label={t('layaways.detail.paid', { amount: paid })}
      />
      <Row justify="space-between" wrap>
        <Text variant="caption" color="secondary">
          {t('layaways.detail.paid', { amount: paid })}
        </Text>
        <Text variant="caption" color="secondary">
          {`${t('common.total')} ${formatMoney(totalCents)}`}
        </Text>
      </Row>
    </Card>
  );
}
