import { zodResolver } from '@hookform/resolvers/zod';
import { formatPhoneNumber, supplierDetailsSchema, type StoreDocument } from '@marchante/domain';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Chip } from '@/components/atoms/Chip';
import { Row } from '@/components/atoms/Stack';
import { Field } from '@/components/molecules/Field';
import { FormNameField } from '@/components/molecules/FormNameField';
import { FormTextField } from '@/components/molecules/FormTextField';
import { useSupplierActions } from '@/hooks/purchasing/useSupplierActions';
import { useWeekdayNames } from '@/hooks/purchasing/useWeekdayNames';
import { useDocuments } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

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
      visitDays: initial?.visitDays,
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

interface SupplierFieldsProps extends Pick<ReturnType<typeof useSupplierForm>, 'control'> {
  /** Undefined for a new supplier. */
  supplierId?: string;
}

export function SupplierFields({ control, supplierId }: SupplierFieldsProps) {
  const { t } = useTranslation();
  const otherSuppliers = useDocuments('suppliers').filter(
    ({ id, isArchived }) => id !== supplierId && !isArchived,
  );
  const weekdayNames = useWeekdayNames();
  const { value: visitDays = [], onChange } = useController({ control, name: 'visitDays' }).field;
  const toggleVisitDay = (day: number) =>
    onChange(
      visitDays.includes(day)
        ? visitDays.filter((other) => other !== day)
        : [...visitDays, day].sort(),
    );
  return (
    <>
      <FormNameField
        control={control}
        name="name"
        otherNames={otherSuppliers.map(({ name }) => name)}
        repeatedMessage={t('common.repeatedName.supplier')}
        label={t('purchasing.suppliers.name')}
        autoCapitalize="words"
      />
      <Field label={t('purchasing.suppliers.visitDays')} hint={t('purchasing.suppliers.visitHint')}>
        <Row wrap gap="md">
          {weekdayNames.map((name, index) => (
            <Chip
              key={name}
              label={name}
              isSelected={visitDays.includes(index)}
              onPress={() => toggleVisitDay(index)}
            />
          ))}
        </Row>
      </Field>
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
