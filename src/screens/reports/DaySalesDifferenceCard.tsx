import {
  explainDaySalesDifference,
  formatMoney,
  formatSignedMoney,
  type Period,
} from '@marchante/domain';

import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { Section } from '@/components/molecules/Section';
import { ValueRow } from '@/components/molecules/ValueRow';
import { useDatedDocuments } from '@/hooks/reports/usePeriodDocuments';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

const STEPS = ['laterReversalCents', 'earlierSaleReversalCents', 'otherCents'] as const;

interface DaySalesDifferenceCardProps {
  period: Period;
  shiftSalesCents: number;
}

/** From the sales of a day's shifts to those of its report. Renders nothing when they are equal. */
export function DaySalesDifferenceCard({ period, shiftSalesCents }: DaySalesDifferenceCardProps) {
  const { t } = useTranslation();
  const hasDownloaded = useSyncStatus((status) => status.hasDownloaded);
  const { documents: summaries, isComplete } = useDatedDocuments('salesSummaries', period);
  const difference = explainDaySalesDifference(shiftSalesCents, summaries);
  if (!hasDownloaded || !isComplete || !difference) return null;
  return (
    <Card>
      <Section title={t('reports.dayDifference.title')} />
      <ValueRow label={t('reports.dayDifference.shifts')} value={formatMoney(shiftSalesCents)} />
      {STEPS.filter((step) => difference[step] !== 0).map((step) => (
        <ValueRow
          key={step}
          label={t(`reports.dayDifference.${step}`)}
          value={formatSignedMoney(difference[step])}
        />
      ))}
      <ValueRow
        isTotal
        label={t('reports.dayDifference.report')}
        value={formatMoney(difference.reportSalesCents)}
      />
      <Text variant="caption" color="secondary">
        {t('reports.dayDifference.note')}
      </Text>
    </Card>
  );
}
