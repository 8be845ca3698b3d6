import { useState } from 'react';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { CalendarSheet } from '../shared/CalendarSheet';

interface DueDateRowProps {
  dueDate: string;
  onChange(dueDate: string): void;
}

export function DueDateRow({ dueDate, onChange }: DueDateRowProps) {
  const { t } = useTranslation();
  const { formatDate, getToday } = useFormat();
  const [isChoosing, setIsChoosing] = useState(false);

  function selectDate(date: string): void {
    setIsChoosing(false);
    if (date !== dueDate) onChange(date);
  }

  return (
    <>
      <ListRow
        hasChevron
        title={t('layaways.dueDate')}
        subtitle={formatDate(dueDate, 'PPPP')}
        leading={<IconTile icon="calendar-clock-outline" tone="warning" />}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <CalendarSheet
          allowsFuture
          title={t('layaways.dueDate')}
          earliestDate={getToday()}
          selectedDate={dueDate}
          onSelect={selectDate}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
