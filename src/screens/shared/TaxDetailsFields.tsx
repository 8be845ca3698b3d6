import {
  formatCfdiUse,
  formatTaxRegime,
  getCompatibleRegimes,
  getCompatibleUses,
  rfcSchema,
  type CustomerTaxDetails,
} from '@marchante/domain';
import { useWatch, type FieldPath, type FieldValues } from 'react-hook-form';

import { FormTextField, type FormBinding } from '@/components/molecules/FormTextField';
import { FormSelectField } from '@/components/organisms/SelectField';
import { useTranslation } from '@/i18n/useTranslation';

function useTaxField<Values extends FieldValues, Output>({
  control,
  name,
}: FormBinding<Values, Output>) {
  const details: Partial<CustomerTaxDetails> | null = useWatch({ control, name });
  const bindField = (field: keyof CustomerTaxDetails) => ({
    control,
    name: `${name}.${field}` as FieldPath<Values>,
  });
  return { details, bindField };
}

/** RFC, legal name, ZIP and regime of the form object at `name`. It offers only the RFC's regimes. */
export function TaxpayerFields<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
) {
  const { t } = useTranslation();
  const { details, bindField } = useTaxField(binding);
  const regimes = getCompatibleRegimes(rfcSchema.safeParse(details?.rfc).data);
  return (
    <>
      <FormTextField
        {...bindField('rfc')}
        label={t('invoices.fields.rfc')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        {...bindField('legalName')}
        label={t('invoices.fields.legalName')}
        hint={t('invoices.fields.legalNameHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField {...bindField('zip')} label={t('invoices.fields.zip')} inputMode="numeric" />
      <FormSelectField
        {...bindField('taxRegime')}
        label={t('invoices.fields.taxRegime')}
        choices={regimes.map((key) => ({ value: key, label: formatTaxRegime(key) }))}
      />
    </>
  );
}

/** The fields of `customerTaxDetailsSchema`, for the form object at `name`. */
export function TaxDetailsFields<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
) {
  const { t } = useTranslation();
  const { details, bindField } = useTaxField(binding);
  const uses = getCompatibleUses(details?.taxRegime ?? '');
  return (
    <>
      <TaxpayerFields {...binding} />
      <FormSelectField
        {...bindField('cfdiUse')}
        label={t('invoices.fields.cfdiUse')}
        hint={uses.length === 0 ? t('invoices.fields.cfdiUseHint') : undefined}
        disabled={uses.length === 0}
        choices={uses.map((key) => ({ value: key, label: formatCfdiUse(key) }))}
      />
    </>
  );
}
