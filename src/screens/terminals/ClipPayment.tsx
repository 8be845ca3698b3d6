import { zodResolver } from '@hookform/resolvers/zod';
import { salePaymentSchema } from '@marchante/domain';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { FormTextField } from '@/components/molecules/FormTextField';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

const clipFormSchema = z.object({
  reference: salePaymentSchema.shape.reference.unwrap().min(1, 'required'),
});

/** The cashier types the amount on the Clip reader and copies its reference here. */
export function ClipPayment({ onConfirm }: { onConfirm(reference: string): void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(clipFormSchema),
    defaultValues: { reference: '' },
  });
  const confirm = useAction(handleSubmit(({ reference }) => onConfirm(reference)));
  return (
    <>
      <Text color="secondary" align="center">
        {t('terminals.clip.instructions')}
      </Text>
      <FormTextField
        control={control}
        name="reference"
        label={t('terminals.clip.reference')}
        hint={t('terminals.clip.referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button label={t('terminals.clip.confirm')} onPress={confirm.run} />
    </>
  );
}
