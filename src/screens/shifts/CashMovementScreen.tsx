import { zodResolver } from '@hookform/resolvers/zod';
import { calculateExpectedCash, cashMovementFormSchema, formatMoney } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Chip } from '@/components/atoms/Chip';
import { Row } from '@/components/atoms/Stack';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Screen } from '@/components/templates/Screen';
import { useDrawerCheck } from '@/hooks/shifts/useDrawerCheck';
import { useShiftActions } from '@/hooks/shifts/useShiftActions';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenParams } from '@/hooks/useScreenParams';

export function CashMovementScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shiftId, direction } = useScreenParams<'CashMovement'>();
  const shift = useDocument('shifts', shiftId);
  const { addCashMovement } = useShiftActions();
  const checkDrawer = useDrawerCheck();
  const { showToast } = useFeedback();
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(cashMovementFormSchema),
    defaultValues: { amountCents: '', reason: '' },
    mode: 'onTouched',
  });
  const typedReason = useWatch({ control, name: 'reason' });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  const saving = useAction(() =>
    handleSubmit(async (values) => {
      if (direction === 'out' && !(await checkDrawer(shiftId, values.amountCents))) return;
      const isSupplierPayment =
        direction === 'out' && values.reason === t('purchasing.receipt.paymentReason');
      const kind = isSupplierPayment ? 'supplierPayment' : null;
      await addCashMovement({ shiftId, direction, kind, ...values });
      const amount = formatMoney(values.amountCents);
      showToast({ message: t(`shifts.movement.${direction}.saved`, { amount }) });
      allowLeaving();
      navigation.goBack();
    })(),
  );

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
      <FormTextField
        autoFocus
        control={control}
        name="amountCents"
        label={t('shifts.movement.amount')}
        hint={
          shift &&
          t('shifts.movement.available', { amount: formatMoney(calculateExpectedCash(shift)) })
        }
        prefix="$"
        inputMode="decimal"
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
        {t(`shifts.movement.${direction}.reasons`, { returnObjects: true }).map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === typedReason}
            onPress={() => setValue('reason', reason, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </Row>
    </Screen>
  );
}
