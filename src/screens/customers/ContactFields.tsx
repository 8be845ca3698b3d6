import { foldText } from '@marchante/domain';
import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/molecules/FormTextField';
import { useDocuments } from '@/hooks/useDocuments';

/**
 * The name and phone number of the enclosing FormProvider. `customerId` is undefined for a new customer.
 * Two customers may share a name, so a repeated one only gets a hint.
 */
export function ContactFields({ customerId }: { customerId?: string }) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ name: string; phoneNumber: string }>();
  const name = useWatch({ control, name: 'name' });
  const customers = useDocuments('customers');
  const otherNames = useMemo(
    () =>
      new Set(customers.filter(({ id }) => id !== customerId).map((other) => foldText(other.name))),
    [customers, customerId],
  );
  const isDuplicate = otherNames.has(foldText(name.trim()));
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('customers.editor.name')}
        hint={isDuplicate ? t('customers.editor.duplicateName') : undefined}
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
