import { getPeriod, getWeekdayIndex, listPeriodDates } from '@marchante/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { Sheet } from '@/components/organisms/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { capitalize } from '@/i18n/capitalize';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { PeriodArrows } from './PeriodArrows';

/** The most that a month spans. A fixed height keeps the arrows in place from month to month. */
const WEEK_COUNT = 6;

interface CalendarSheetProps {
  selectedDate: string;
  title?: string;
  /** Without it, the last day is today. */
  allowsFuture?: boolean;
  earliestDate?: string;
  onSelect(businessDate: string): void;
  onClose(): void;
}

/** Picks one of the store's business days. */
export function CalendarSheet({
  selectedDate,
  title,
  allowsFuture,
  earliestDate = '',
  onSelect,
  onClose,
}: CalendarSheetProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDate, getToday } = useFormat();
  const [visibleDate, setVisibleDate] = useState(selectedDate);
  const month = getPeriod('month', visibleDate);
  const today = getToday();

  return (
    <Sheet
      title={title ?? t('sales.period.chooseDate')}
      headerRight={
        <Badge tone="accent" label={t('common.today')} onPress={() => onSelect(today)} />
      }
      onClose={onClose}
    >
      <PeriodArrows period={month} allowsFuture={allowsFuture} onChange={setVisibleDate}>
        <Text variant="button" align="center" fill>
          {capitalize(formatDate(month.startDate, 'LLLL y'))}
        </Text>
      </PeriodArrows>
      <Row gap="none" aria-hidden>
        {listPeriodDates(getPeriod('week', today)).map((date) => (
          <Text key={date} variant="overline" color="secondary" align="center" fill>
            {formatDate(date, 'EEEEEE')}
          </Text>
        ))}
      </Row>
      <Row wrap gap="none" style={styles.grid}>
        {Array.from({ length: getWeekdayIndex(month.startDate) }, (_, index) => (
          <View key={index} style={styles.cell} />
        ))}
        {listPeriodDates(month).map((date) => (
          <Touchable
            key={date}
            aria-label={formatDate(date, 'PPP')}
            aria-selected={date === selectedDate}
            disabled={date < earliestDate || (!allowsFuture && date > today)}
            onPress={() => onSelect(date)}
            style={[
              styles.cell,
              date === today && { backgroundColor: palette.tones.accent.fill },
              date === selectedDate && { backgroundColor: palette.primary },
            ]}
          >
            <Text variant="bodyStrong" color={date === selectedDate ? 'onPrimary' : 'default'}>
              {formatDate(date, 'd')}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { height: WEEK_COUNT * TOUCH_TARGET_SIZE, alignContent: 'flex-start' },
  cell: {
    // Just under a seventh, so that rounding never wraps a week early.
    width: '14.28%',
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.key,
  },
});
