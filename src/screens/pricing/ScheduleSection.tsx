import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { IconButton } from '@/components/atoms/IconButton';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { Field, useControlStyles } from '@/components/molecules/Field';
import { useFormField } from '@/components/molecules/FormTextField';
import { Section } from '@/components/molecules/Section';
import type { PromotionForm } from '@/hooks/pricing/usePromotionForm';
import { useScheduleText } from '@/hooks/pricing/useScheduleText';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { CalendarSheet } from '../shared/CalendarSheet';

type ControlProps = Pick<PromotionForm, 'control'>;

export function ScheduleSection({ form: { control } }: { form: PromotionForm }) {
  const { t } = useTranslation();
  const today = useFormat().getToday();
  const startDate = useWatch({ control, name: 'startDate' });
  return (
    <Section title={t('pricing.schedule.title')}>
      <Column>
        <Row gap="md" align="flex-start">
          <DateField control={control} name="startDate" defaultDate={today} />
          <DateField control={control} name="endDate" defaultDate={startDate ?? today} />
        </Row>
        <WeekdayField control={control} />
      </Column>
    </Section>
  );
}

interface DateFieldProps extends ControlProps {
  name: 'startDate' | 'endDate';
  /** Where the calendar opens while there is no date. */
  defaultDate: string;
}

function DateField({ control, name, defaultDate }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const date = useWatch({ control, name });
  const { onChange, error } = useFormField({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const controlStyles = useControlStyles({ hasError: Boolean(error), isFocused: isSheetOpen });
  const label = t(`pricing.schedule.${name}.label`);
  const text = date ? formatDay(date) : t(`pricing.schedule.${name}.none`);

  function selectDate(selectedDate: string): void {
    setIsSheetOpen(false);
    onChange(selectedDate);
  }

  return (
    <Field fill label={label} error={error}>
      <Row gap="none" style={controlStyles.box}>
        <Touchable
          aria-label={`${label}: ${text}`}
          onPress={() => setIsSheetOpen(true)}
          style={[styles.date, !date && styles.emptyDate]}
        >
          <Text color={date ? 'default' : 'secondary'} fill>
            {text}
          </Text>
          {!date && <Icon name="calendar-outline" color="secondary" />}
        </Touchable>
        {date ? (
          <IconButton
            icon="close"
            label={t(`pricing.schedule.${name}.clear`)}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
      {isSheetOpen && (
        <CalendarSheet
          allowsFuture
          title={label}
          selectedDate={date ?? defaultDate}
          onSelect={selectDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

function WeekdayField({ control }: ControlProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { listWeekdays } = useScheduleText();
  const weekdays = useWatch({ control, name: 'weekdays' });
  const { onChange } = useFormField({ control, name: 'weekdays' });
  return (
    <Field
      label={t('pricing.schedule.weekdays')}
      hint={weekdays.length === 0 ? t('pricing.schedule.weekdaysHint') : undefined}
    >
      <Row gap="xs">
        {listWeekdays().map(({ value, initial, name }) => {
          const isSelected = weekdays.includes(value);
          const otherDays = weekdays.filter((weekday) => weekday !== value);
          return (
            <Touchable
              key={value}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? otherDays : [...otherDays, value])}
              style={[
                styles.weekday,
                { backgroundColor: isSelected ? palette.primary : palette.muted },
              ]}
            >
              <Text
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'secondary'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={styles.initial}
              >
                {initial}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1, minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  emptyDate: { paddingRight: SPACING.md },
  weekday: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.key,
  },
  initial: { textTransform: 'capitalize' },
});
