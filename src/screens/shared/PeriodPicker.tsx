import type { Period } from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { usePeriodLabel } from '@/hooks/sales/usePeriodLabel';

import { CalendarSheet } from './CalendarSheet';
import { PeriodArrows } from './PeriodArrows';

interface PeriodPickerProps {
  period: Period;
  /** Receives a date within the chosen period, never after today. */
  onChange(businessDate: string): void;
}

/** Steps through days, weeks or months. Its label opens a calendar. */
export function PeriodPicker({ period, onChange }: PeriodPickerProps) {
  const label = usePeriodLabel(period);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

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
          label={label}
          onPress={() => setIsCalendarOpen(true)}
        />
      </PeriodArrows>
      {isCalendarOpen && (
        <CalendarSheet
          selectedDate={period.startDate}
          onSelect={selectDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
