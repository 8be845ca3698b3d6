import { useMemo } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormNameField } from '@/components/molecules/FormNameField';
import { FormTextField } from '@/components/molecules/FormTextField';
import { useDocuments } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

/** The name and phone number of the enclosing FormProvider. `customerId` is undefined for a new customer. */
export function ContactFields({ customerId }: { customerId?: string }) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ name: string; phoneNumber: string }>();
  const customers = useDocuments('customers');
  const otherNames = useMemo(
    () => customers.filter(({ id }) => id !== customerId).map(({ name }) => name),
    [customers, customerId],
  );
  return (
    <>
      <FormNameField
        control={control}
        name="name"
        label={t('customers.editor.name')}
        otherNames={otherNames}
        repeatedMessage={t('customers.editor.duplicateName')}
        autoCapitalize="words"
        autoFocus={!customerId}
      />
      <FormTextField
        control={control}
        name="phoneNumber"
        label={t('customers.editor.phoneNumber')}
        hint={t('customers.editor.phoneHint')}
        inputMode="tel"
      />
    </>
  );
}
