import { zodResolver } from '@hookform/resolvers/zod';
import { storefrontContactSchema } from '@marchante/domain';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { Sheet } from '@/components/organisms/Sheet';
import { useStorefront } from '@/hooks/storefront/useStorefront';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

interface OrderPhoneSheetProps {
  publishesOnSave: boolean;
  onClose(): void;
}

/** Asks for the WhatsApp number that receives the storefront's orders. */
export function OrderPhoneSheet(props: OrderPhoneSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isProtected title={t('storefront.settings.phoneNumber')} onClose={props.onClose}>
      <OrderPhoneForm {...props} />
    </Sheet>
  );
}

function OrderPhoneForm({ publishesOnSave, onClose }: OrderPhoneSheetProps) {
  const { t } = useTranslation();
  const { phoneNumber, updateStorefront } = useStorefront();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(storefrontContactSchema),
    mode: 'onTouched',
    defaultValues: { phoneNumber: phoneNumber ?? '' },
  });
  const save = useAction(
    handleSubmit(async (contact) => {
      await updateStorefront(publishesOnSave ? { ...contact, isEnabled: true } : contact);
      onClose();
    }),
    'inline',
  );
  return (
    <>
      <FormTextField
        autoFocus
        control={control}
        name="phoneNumber"
        label={t('customers.editor.phoneNumber')}
        hint={t('storefront.settings.phoneNumberHint')}
        inputMode="tel"
      />
      {save.errorMessage ? <Notice tone="danger" message={save.errorMessage} /> : null}
      <Button
        label={t(publishesOnSave ? 'storefront.settings.publish' : 'common.save')}
        isLoading={save.isRunning}
        onPress={save.run}
      />
    </>
  );
}
