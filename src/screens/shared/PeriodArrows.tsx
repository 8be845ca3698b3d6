import { addBusinessDays, type Period } from '@marchante/domain';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

interface PeriodArrowsProps {
  period: Period;
  /** Receives a date in the previous or the next period. */
  onChange(businessDate: string): void;
  /** Without it, the last period is today's. */
  allowsFuture?: boolean;
  /** The period's label. */
  children: ReactNode;
}

export function PeriodArrows({ period, onChange, allowsFuture, children }: PeriodArrowsProps) {
  const { t } = useTranslation();
  const { getToday } = useFormat();
  return (
    <Row>
      <IconButton
        variant="secondary"
        isRepeatable
        icon="chevron-left"
        label={t(`sales.period.previous.${period.unit}`)}
        onPress={() => onChange(addBusinessDays(period.startDate, -1))}
      />
      {children}
      <IconButton
        variant="secondary"
        isRepeatable
        icon="chevron-right"
        label={t(`sales.period.next.${period.unit}`)}
        disabled={!allowsFuture && period.endDate >= getToday()}
        onPress={() => onChange(addBusinessDays(period.endDate, 1))}
      />
    </Row>
  );
}
