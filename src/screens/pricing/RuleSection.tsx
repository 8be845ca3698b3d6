import { getSaleUnit, getUnitKey, getUnitSymbol, listPromotionUnits } from '@marchante/domain';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/atoms/Chip';
import { Column, Row } from '@/components/atoms/Stack';
import { Field } from '@/components/molecules/Field';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Section } from '@/components/molecules/Section';
import type { PromotionForm } from '@/hooks/pricing/usePromotionForm';
import { useTranslation } from '@/i18n/useTranslation';

import { RuleTypePicker } from './RuleTypePicker';

/** By rule type, its fields and what each holds. */
const RULE_FIELDS = {
  bundle: [
    { name: 'quantity', label: 'bundleQuantity', content: 'quantity' },
    { name: 'bundlePrice', label: 'bundlePrice', content: 'money' },
  ],
  tier: [
    { name: 'quantity', label: 'tierQuantity', content: 'quantity' },
    { name: 'tierPrice', label: 'tierPrice', content: 'money' },
  ],
  multiBuy: [
    { name: 'takeCount', label: 'takeCount', content: 'quantity' },
    { name: 'payCount', label: 'payCount', content: 'quantity' },
  ],
  percentage: [{ name: 'percentage', label: 'percentage', content: 'percentage' }],
} as const;

export function RuleSection({ form: { control, presentations } }: { form: PromotionForm }) {
  const { t } = useTranslation();
  const typeField = useController({ control, name: 'rule.type' }).field;
  const unitField = useController({ control, name: 'unit' }).field;
  const units = useMemo(() => listPromotionUnits(presentations), [presentations]);
  const type = typeField.value;
  const selectedUnit = unitField.value;
  const symbol = getUnitSymbol(getSaleUnit(selectedUnit?.kind ?? 'piece'));
  const affixes = {
    quantity: { suffix: symbol },
    money: { prefix: '$' },
    percentage: { suffix: '%' },
  };

  return (
    <Section title={t('pricing.rule.title')}>
      <Column>
        <RuleTypePicker value={type} onChange={typeField.onChange} />
        {type !== 'percentage' && units.length > 1 && (
          <Field label={t('pricing.rule.unit')}>
            <Row wrap gap="md">
              {units.map(({ unit, label }) => (
                <Chip
                  key={getUnitKey(unit)}
                  label={label}
                  isSelected={
                    selectedUnit !== null && getUnitKey(selectedUnit) === getUnitKey(unit)
                  }
                  onPress={() => unitField.onChange(unit)}
                />
              ))}
            </Row>
          </Field>
        )}
        <Row gap="md" align="flex-start">
          {RULE_FIELDS[type].map(({ name, label, content }) => (
            <FormTextField
              key={name}
              fill
              control={control}
              name={`rule.${name}`}
              label={t(`pricing.rule.fields.${label}`)}
              inputMode="decimal"
              selectTextOnFocus
              {...affixes[content]}
            />
          ))}
        </Row>
      </Column>
    </Section>
  );
}
