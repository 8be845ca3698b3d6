import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { CalendarSheet } from '../shared/CalendarSheet';

interface ExpiryFieldProps {
  expiryDate: string | null;
  onChange(expiryDate: string | null): void;
}

export function ExpiryField({ expiryDate, onChange }: ExpiryFieldProps) {
  const { t } = useTranslation();
  const { formatDate, getToday } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Row>
      <Button
        fill
        variant="secondary"
        icon="calendar-alert-outline"
        label={
          expiryDate
            ? t('purchasing.lines.expires', { date: formatDate(expiryDate) })
            : t('purchasing.lines.addExpiry')
        }
        onPress={() => setIsOpen(true)}
      />
      {expiryDate ? (
        <IconButton
          variant="secondary"
          icon="close"
          label={t('purchasing.lines.removeExpiry')}
          onPress={() => onChange(null)}
        />
      ) : null}
      {isOpen && (
        <CalendarSheet
          allowsFuture
          title={t('purchasing.lines.expiryTitle')}
          selectedDate={expiryDate ?? getToday()}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}
