import {
  BASE_PRESENTATION_KINDS,
  canBeBillPayment,
  DEFAULT_SAT_UNIT_KEYS,
  scaleCodeTextSchema,
} from '@marchante/domain';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Column, Row } from '@/components/atoms/Stack';
import { FormTextField, useFormField } from '@/components/molecules/FormTextField';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { TextField } from '@/components/molecules/TextField';
import { FormSelectField } from '@/components/organisms/SelectField';
import { useTranslation } from '@/i18n/useTranslation';

import { EditorSwitch, MoneyField, type EditorProps } from './fields';
import { useIsBillPayment } from './useIsBillPayment';

const IEPS_RATES = [
  { basisPoints: 0, goods: 'none' },
  { basisPoints: 800, goods: 'snacks' },
  { basisPoints: 2650, goods: 'beer' },
  { basisPoints: 3000, goods: 'liqueurs' },
  { basisPoints: 5300, goods: 'spirits' },
] as const;

const OPTIONS = ['isFavorite', 'isOpenPrice', 'isPublished'] as const;
const BILL_PAYMENT_OPTIONS = ['isFavorite'] as const;
const ADVANCED_FIELDS = ['sku', 'scaleCode', 'satProductKey', 'satUnitKey'] as const;

export function OptionsSection({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { control, setValue } = editor.form;
  const { errors } = useFormState({ control });
  const [hasVariants, baseUnit] = useWatch({ control, name: ['hasVariants', 'baseUnit'] });
  const isBillPayment = useIsBillPayment(editor);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && ADVANCED_FIELDS.some((name) => errors[name])) setIsExpanded(true);

  function setIsBillPayment(value: boolean): void {
    setValue('isBillPayment', value, { shouldDirty: true });
    // A commission is a service.
    if (value) setValue('taxRate', 'iva16', { shouldDirty: true });
  }

  return (
    <>
      <Section title={t('catalog.editor.optionsSection')}>
        <RowGroup>
          {(isBillPayment ? BILL_PAYMENT_OPTIONS : OPTIONS).map((name) => (
            <EditorSwitch
              key={name}
              editor={editor}
              name={name}
              label={t(`catalog.editor.${name}`)}
              description={t(`catalog.editor.${name}Hint`)}
            />
          ))}
          {canBeBillPayment({ baseUnit, hasVariants }) && (
            <SwitchRow
              label={t('pricing.billPayment.option')}
              description={t('pricing.billPayment.optionHint')}
              value={isBillPayment}
              onChange={setIsBillPayment}
            />
          )}
        </RowGroup>
        {baseUnit === 'piece' && !isBillPayment && (
          <MoneyField
            editor={editor}
            name="deposit"
            label={t('pricing.containers.deposit')}
            hint={t('pricing.containers.depositHint')}
            placeholder={t('catalog.editor.optional')}
          />
        )}
        {!isExpanded && (
          <Button
            variant="plain"
            icon="chevron-down"
            label={t('catalog.editor.showAdvanced')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Section>
      {isExpanded && !hasVariants && <CodeFields editor={editor} />}
      {isExpanded && <InvoiceFields editor={editor} />}
    </>
  );
}

function CodeFields({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { control } = editor.form;
  const { ref, value, onChange, onBlur, error } = useFormField({ control, name: 'scaleCode' });
  const scaleCode = scaleCodeTextSchema.safeParse(value).data;
  const ownerName =
    scaleCode === undefined ? undefined : editor.codeOwners.findScaleCodeOwner(scaleCode);
  return (
    <Section title={t('catalog.editor.codesSection')}>
      <Row gap="md" align="flex-start">
        <TextField
          ref={ref}
          label={t('catalog.editor.scaleCode')}
          hint={t('catalog.editor.scaleCodeHint')}
          inputMode="numeric"
          value={value as string}
          onChangeText={onChange}
          onBlur={onBlur}
          error={ownerName ? t('catalog.editor.codeOwner', { name: ownerName }) : error}
          fill
        />
        <FormTextField
          control={control}
          name="sku"
          label={t('catalog.editor.sku')}
          hint={t('catalog.editor.skuHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          fill
        />
      </Row>
    </Section>
  );
}

function InvoiceFields({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { control } = editor.form;
  const baseUnit = useWatch({ control, name: 'baseUnit' });
  const rates = new Set([
    ...IEPS_RATES.map(({ basisPoints }) => basisPoints),
    editor.context.edited?.product.iepsBasisPoints ?? 0,
  ]);
  const iepsChoices = [...rates].map((value) => {
    const goods = IEPS_RATES.find(({ basisPoints }) => basisPoints === value)?.goods;
    return {
      value,
      label: value === 0 ? t('catalog.editor.noIeps') : `${value / 100}%`,
      description: goods && t(`catalog.editor.iepsGoods.${goods}`),
    };
  });

  return (
    <Section title={t('catalog.editor.invoiceSection')}>
      <Column>
        <FormTextField
          control={control}
          name="satProductKey"
          label={t('catalog.editor.satProductKey')}
          hint={t('catalog.editor.satProductKeyHint')}
          placeholder="01010101"
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="satUnitKey"
          label={t('catalog.editor.satUnitKey')}
          hint={t('catalog.editor.satUnitKeyHint')}
          placeholder={DEFAULT_SAT_UNIT_KEYS[BASE_PRESENTATION_KINDS[baseUnit]]}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormSelectField
          control={control}
          name="iepsBasisPoints"
          label={t('catalog.editor.ieps')}
          choices={iepsChoices}
        />
      </Column>
    </Section>
  );
}
