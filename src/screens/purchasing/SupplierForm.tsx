import { zodResolver } from '@hookform/resolvers/zod';
import { formatPhoneNumber, supplierDetailsSchema, type StoreDocument } from '@marchante/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/molecules/FormTextField';
import { useSupplierActions } from '@/hooks/purchasing/useSupplierActions';

export function useSupplierForm(supplier?: StoreDocument<'suppliers'>) {
  const { saveSupplier } = useSupplierActions();
  // A later download must not turn the fields that the user left alone into changes.
  const [initial] = useState(supplier);
  const { control, handleSubmit, formState } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(supplierDetailsSchema),
    defaultValues: {
      name: initial?.name ?? '',
      phoneNumber: formatPhoneNumber(initial?.phoneNumber ?? ''),
      email: initial?.email ?? '',
      note: initial?.note ?? '',
    },
  });
  return {
    control,
    isDirty: formState.isDirty,
    /** Calls `onSaved` only when the fields are valid and stored. */
    submit: (onSaved: (supplierId: string) => void) =>
      handleSubmit(async (details) => onSaved(await saveSupplier(details, initial)))(),
  };
}

export function SupplierFields({ control }: Pick<ReturnType<typeof useSupplierForm>, 'control'>) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('purchasing.suppliers.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phoneNumber"
        label={t('purchasing.suppliers.phoneNumber')}
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="email"
        label={t('purchasing.suppliers.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('inventory.note')}
        placeholder={t('purchasing.suppliers.noteExample')}
      />
    </>
  );
}
