import { zodResolver } from '@hookform/resolvers/zod';
import {
  calculateExpectedCash,
  cashInFormSchema,
  cashOutFormSchema,
  formatMoney,
  NON_EXPENSE_KINDS,
} from '@marchante/domain';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Chip } from '@/components/atoms/Chip';
import { Row } from '@/components/atoms/Stack';
import { Field } from '@/components/molecules/Field';
import { FormTextField, useFormField } from '@/components/molecules/FormTextField';
import { Screen } from '@/components/templates/Screen';
import { useExpenseActions } from '@/hooks/expenses/useExpenseActions';
import { useDrawerCheck } from '@/hooks/shifts/useDrawerCheck';
import { useShiftActions } from '@/hooks/shifts/useShiftActions';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { CategoryChips } from '../expenses/CategoryChips';

/** What the forms of both directions share: the amount field's props, and leaving after a save. */
function useMovementScreen(isDirty: boolean) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { shiftId, direction } = useScreenParams<'CashMovement'>();
  const shift = useDocument('shifts', shiftId);
  const { showToast } = useFeedback();
  const { allowLeaving } = useDiscardGuard(isDirty);
  return {
    shiftId,
    amountProps: {
      autoFocus: true,
      name: 'amountCents',
      label: t('shifts.movement.amount'),
      hint:
        shift &&
        t('shifts.movement.available', { amount: formatMoney(calculateExpectedCash(shift)) }),
      prefix: '$',
      inputMode: 'decimal',
    } as const,
    finishSaving(amountCents: number): void {
      const amount = formatMoney(amountCents);
      showToast({ message: t(`shifts.movement.${direction}.saved`, { amount }) });
      allowLeaving();
      closeScreen();
    },
  };
}

interface MovementLayoutProps {
  saving: { isRunning: boolean; run(): void };
  children: ReactNode;
}

function MovementLayout({ saving, children }: MovementLayoutProps) {
  const { t } = useTranslation();
  const { direction } = useScreenParams<'CashMovement'>();
  return (
    <Screen
      title={t(`shifts.movement.${direction}.title`)}
      footer={
        <Button
          label={t(`shifts.movement.${direction}.submit`)}
          isLoading={saving.isRunning}
          onPress={saving.run}
        />
      }
    >
      {children}
    </Screen>
  );
}

function CashInForm() {
  const { t } = useTranslation();
  const { addCashMovement } = useShiftActions();
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(cashInFormSchema),
    defaultValues: { amountCents: '', reason: '' },
    mode: 'onTouched',
  });
  const typedReason = useWatch({ control, name: 'reason' });
  const { shiftId, amountProps, finishSaving } = useMovementScreen(formState.isDirty);

  const saving = useAction(() =>
    handleSubmit(async (values) => {
      await addCashMovement({ shiftId, direction: 'in', kind: null, ...values });
      finishSaving(values.amountCents);
    })(),
  );

  return (
    <MovementLayout saving={saving}>
      <FormTextField
        {...amountProps}
        control={control}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('reason')}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('shifts.movement.reason')}
        enterKeyHint="done"
        onSubmitEditing={() => saving.run()}
      />
      <Row wrap gap="md">
        {t('shifts.movement.in.reasons', { returnObjects: true }).map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === typedReason}
            onPress={() => setValue('reason', reason, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </Row>
    </MovementLayout>
  );
}

function CashOutForm() {
  const { t } = useTranslation();
  const { addCashMovement } = useShiftActions();
  const { addDrawerExpense } = useExpenseActions();
  const checkDrawer = useDrawerCheck();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(cashOutFormSchema),
    defaultValues: { amountCents: '', purpose: '', note: '' },
    mode: 'onTouched',
  });
  const purposeField = useFormField({ control, name: 'purpose' });
  const { shiftId, amountProps, finishSaving } = useMovementScreen(formState.isDirty);

  const saving = useAction(() =>
    handleSubmit(async ({ amountCents, purpose, note }) => {
      if (!(await checkDrawer(shiftId, amountCents))) return;
      if (purpose === 'supplierPayment' || purpose === 'withdrawal') {
        const reason = note || t(`expenses.cashOut.${purpose}`);
        await addCashMovement({ shiftId, direction: 'out', kind: purpose, amountCents, reason });
      } else await addDrawerExpense(shiftId, { amountCents, category: purpose, note });
      finishSaving(amountCents);
    })(),
  );

  return (
    <MovementLayout saving={saving}>
      <FormTextField {...amountProps} control={control} />
      <Field label={t('expenses.cashOut.purpose')} error={purposeField.error}>
        <Row wrap gap="md">
          {NON_EXPENSE_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={t(`expenses.cashOut.${kind}`)}
              isSelected={kind === purposeField.value}
              onPress={() => purposeField.onChange(kind)}
            />
          ))}
        </Row>
      </Field>
      <Field label={t('expenses.cashOut.expense')}>
        <CategoryChips value={purposeField.value} onChange={purposeField.onChange} />
      </Field>
      <FormTextField
        control={control}
        name="note"
        label={t('expenses.editor.note')}
        enterKeyHint="done"
        onSubmitEditing={() => saving.run()}
      />
    </MovementLayout>
  );
}

export function CashMovementScreen() {
  const { direction } = useScreenParams<'CashMovement'>();
  return direction === 'in' ? <CashInForm /> : <CashOutForm />;
}
