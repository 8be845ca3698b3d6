import { zodResolver } from '@hookform/resolvers/zod';
import { expenseFormSchema, formatMoney } from '@marchante/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Field } from '@/components/molecules/Field';
import { FormTextField, useFormField } from '@/components/molecules/FormTextField';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Screen } from '@/components/templates/Screen';
import { useExpenseActions } from '@/hooks/expenses/useExpenseActions';
import { useDrawerCheck } from '@/hooks/shifts/useDrawerCheck';
import { useOpenShift } from '@/hooks/shifts/useOpenShift';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { CategoryChips } from './CategoryChips';
import { CalendarSheet } from '../shared/CalendarSheet';

const SOURCES = ['other', 'drawer'] as const;

export function ExpenseEditorScreen() {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { formatDay } = useFormat();
  const { showToast } = useFeedback();
  const { addExpense, addDrawerExpense } = useExpenseActions();
  const checkDrawer = useDrawerCheck();
  const openShift = useOpenShift();
  // Kept when that shift closes, so that the save is refused instead of changing its source.
  const [drawerId, setDrawerId] = useState<string>();
  const [businessDate, setBusinessDate] = useState(useScreenParams<'ExpenseEditor'>().businessDate);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(expenseFormSchema),
    defaultValues: { amountCents: '', category: '', note: '' },
    mode: 'onTouched',
  });
  const category = useFormField({ control, name: 'category' });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const source = drawerId ? 'drawer' : 'other';

  const saving = useAction(() =>
    handleSubmit(async (values) => {
      if (!drawerId) await addExpense({ ...values, businessDate });
      else if (await checkDrawer(drawerId, values.amountCents))
        await addDrawerExpense(drawerId, values);
      else return;
      const amount = formatMoney(values.amountCents);
      showToast({ message: t('expenses.editor.saved', { amount }) });
      allowLeaving();
      closeScreen();
    })(),
  );

  return (
    <Screen
      title={t('expenses.add')}
      footer={
        <Button
          label={t('expenses.editor.save')}
          isLoading={saving.isRunning}
          onPress={saving.run}
        />
      }
    >
      <FormTextField
        autoFocus
        control={control}
        name="amountCents"
        label={t('shifts.movement.amount')}
        prefix="$"
        inputMode="decimal"
      />
      <Field
        label={t('expenses.editor.category')}
        hint={t('expenses.editor.categoryHint')}
        error={category.error}
      >
        <CategoryChips value={category.value} onChange={category.onChange} />
      </Field>
      {(openShift ?? drawerId) && (
        <Field label={t('expenses.editor.source')} hint={t(`expenses.editor.${source}Hint`)}>
          <SegmentedControl
            choices={SOURCES.map((value) => ({ value, label: t(`expenses.sources.${value}`) }))}
            value={source}
            onChange={(value) =>
              setDrawerId(value === 'drawer' ? (openShift?.id ?? drawerId) : undefined)
            }
          />
        </Field>
      )}
      {!drawerId && (
        <Field label={t('expenses.editor.date')}>
          <Button
            variant="secondary"
            icon="calendar-outline"
            label={formatDay(businessDate)}
            onPress={() => setIsCalendarOpen(true)}
          />
        </Field>
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('expenses.editor.note')}
        enterKeyHint="done"
        onSubmitEditing={() => saving.run()}
      />
      {isCalendarOpen && (
        <CalendarSheet
          selectedDate={businessDate}
          onSelect={(date) => {
            setIsCalendarOpen(false);
            setBusinessDate(date);
          }}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Screen>
  );
}
