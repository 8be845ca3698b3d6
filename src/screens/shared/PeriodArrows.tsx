import { addBusinessDays, type Period } from '@marchante/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { useFormat } from '@/hooks/useFormat';

interface PeriodArrowsProps {
  period: Period;
  /** Receives a date in the previous or the next period, never after today. */
  onChange(businessDate: string): void;
  /** The period's label. */
  children: ReactNode;
}

export function PeriodArrows({ period, onChange, children }: PeriodArrowsProps) {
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
        disabled={period.endDate >= getToday()}
        onPress={() => onChange(addBusinessDays(period.endDate, 1))}
      />
    </Row>
  );
}
