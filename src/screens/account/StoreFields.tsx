import { MEXICAN_TIMEZONES, type NewStore } from '@marchante/domain';
import type { Control, FieldPath } from 'react-hook-form';

import { FormTextField } from '@/components/molecules/FormTextField';
import { FormSelectField } from '@/components/organisms/SelectField';
import { useTranslation } from '@/i18n/useTranslation';

const TIMEZONE_NAMES = Object.keys(MEXICAN_TIMEZONES) as (keyof typeof MEXICAN_TIMEZONES)[];

/** The store's name, RFC and timezone, for sign-up and for Settings. */
export function StoreFields<Values extends Omit<NewStore, 'ownerName'>, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation();
  const bindField = (name: keyof NewStore) => ({ control, name: name as FieldPath<Values> });
  return (
    <>
      <FormTextField
        {...bindField('name')}
        label={t('account.store.name')}
        autoCapitalize="words"
      />
      <FormTextField
        {...bindField('rfc')}
        label={t('account.store.rfc')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormSelectField
        {...bindField('timezone')}
        label={t('account.store.timezone')}
        choices={TIMEZONE_NAMES.map((name) => ({
          value: MEXICAN_TIMEZONES[name],
          label: t(`account.timezones.${name}.label`),
          description: t(`account.timezones.${name}.places`),
        }))}
      />
    </>
  );
}
