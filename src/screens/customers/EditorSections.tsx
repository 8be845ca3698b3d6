import { BLANK_TAX_DETAILS, sortByName, type CustomerFormValues } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Column } from '@/components/atoms/Stack';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { SelectField } from '@/components/organisms/SelectField';
import { useFeature } from '@/hooks/useAccess';
import { useDocuments } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

import { TaxDetailsFields } from '../shared/TaxDetailsFields';

/** The credit limit, the opening balance and the price list, which only the owner sets. */
export function TermsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control } = useFormContext<CustomerFormValues>();
  const hasCredit = useFeature('credit').isIncluded;
  return (
    <Section title={t('customers.editor.terms')}>
      {hasCredit ? (
        <Column>
          <FormTextField
            control={control}
            name="creditLimitCents"
            label={t('customers.editor.creditLimit')}
            hint={t('customers.editor.creditLimitHint')}
            prefix="$"
            inputMode="decimal"
          />
          <FormTextField
            control={control}
            name="openingBalanceCents"
            label={t('customers.editor.openingBalance')}
            hint={t('customers.editor.openingBalanceHint')}
            prefix="$"
            inputMode="decimal"
          />
          <PriceListField />
        </Column>
      ) : (
        <Notice
          tone="accent"
          icon="lock-outline"
          message={t('customers.editor.termsLocked')}
          action={{
            label: t('common.locked.action'),
            onPress: () => navigation.navigate('Plan', { feature: 'credit' }),
          }}
        />
      )}
    </Section>
  );
}

function PriceListField() {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<CustomerFormValues>();
  const priceLists = sortByName(useDocuments('priceLists'));
  const priceListId = useWatch({ control, name: 'priceListId' });
  return (
    <SelectField
      label={t('customers.editor.priceList')}
      hint={priceLists.length === 0 ? t('customers.editor.priceListHint') : undefined}
      value={priceLists.find(({ id }) => id === priceListId)?.id ?? null}
      onChange={(id) => setValue('priceListId', id, { shouldDirty: true })}
      choices={[
        { value: null, label: t('customers.editor.regularPrices') },
        ...priceLists.map(({ id, name }) => ({ value: id, label: name })),
      ]}
    />
  );
}

export function TaxDetailsSection() {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<CustomerFormValues>();
  const taxDetails = useWatch({ control, name: 'taxDetails' });
  // Turning the switch back on restores what was typed.
  const [hiddenDetails, setHiddenDetails] = useState(BLANK_TAX_DETAILS);

  function toggleTaxDetails(isOn: boolean): void {
    if (taxDetails) setHiddenDetails(taxDetails);
    setValue('taxDetails', isOn ? hiddenDetails : null, { shouldDirty: true });
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          label={t('customers.editor.hasTaxDetails')}
          description={t('customers.editor.hasTaxDetailsHint')}
          value={taxDetails !== null}
          onChange={toggleTaxDetails}
        />
      </RowGroup>
      {taxDetails && (
        <Column>
          <TaxDetailsFields control={control} name="taxDetails" />
        </Column>
      )}
    </>
  );
}
