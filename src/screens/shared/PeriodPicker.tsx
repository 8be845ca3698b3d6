import type { Period } from '@marchante/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { useFormat } from '@/hooks/useFormat';

import { CalendarSheet } from './CalendarSheet';
import { PeriodArrows } from './PeriodArrows';

interface PeriodPickerProps {
  period: Period;
  /** Receives a date within the chosen period, never after today. */
  onChange(businessDate: string): void;
}

/** Steps through days, weeks or months. Its label opens a calendar. */
export function PeriodPicker({ period, onChange }: PeriodPickerProps) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormat();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { unit, startDate, endDate } = period;
  const dayPattern = t('common.dayPattern');
  const labels = {
    day: formatDay(startDate),
    week: `${formatDate(startDate, dayPattern)} – ${formatDate(endDate)}`,
    month: formatDate(startDate, 'LLLL y'),
  };

  function selectDate(businessDate: string): void {
    setIsCalendarOpen(false);
    onChange(businessDate);
  }

  return (
    <>
      <PeriodArrows period={period} onChange={onChange}>
        <Button
          fill
          variant="secondary"
          icon="calendar-outline"
          label={labels[unit]}
          onPress={() => setIsCalendarOpen(true)}
        />
      </PeriodArrows>
      {isCalendarOpen && (
        <CalendarSheet
          selectedDate={startDate}
          onSelect={selectDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
