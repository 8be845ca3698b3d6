import {
  BASE_PRESENTATION_KINDS,
  baseUnitSchema,
  matchesQuery,
  MAX_BARCODE_COUNT,
  type BaseUnit,
} from '@marchante/domain';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Badge } from '@/components/atoms/Badge';
import { Column, Row } from '@/components/atoms/Stack';
import { Field } from '@/components/molecules/Field';
import { FormNameField } from '@/components/molecules/FormNameField';
import { FormTextField } from '@/components/molecules/FormTextField';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { useCategories } from '@/hooks/catalog/useCategories';
import { useProductNames } from '@/hooks/catalog/useProductNames';
import { useTranslation } from '@/i18n/useTranslation';

import { BarcodeField, type EditorProps } from './fields';
import { PictureField } from './PictureFields';
import { SuggestionChips } from './SuggestionChips';

const MAX_SUGGESTION_COUNT = 20;

export function IdentitySection({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { control } = editor.form;
  const otherNames = useProductNames(editor.context);
  const isNew = !editor.context.edited;
  const hasVariants = useWatch({ control, name: 'hasVariants' });
  return (
    <Column>
      <Row gap="lg" align="flex-start">
        <PictureField editor={editor} />
        <FormNameField
          fill
          control={control}
          name="name"
          otherNames={otherNames}
          repeatedMessage={t('catalog.editor.repeatedName')}
          label={t('catalog.editor.name')}
          placeholder={t('catalog.editor.namePlaceholder')}
          autoCapitalize="sentences"
        />
      </Row>
      {!hasVariants && <BarcodeList editor={editor} />}
      <CategoryField editor={editor} />
      {isNew && !hasVariants && <BaseUnitField editor={editor} />}
    </Column>
  );
}

function BarcodeList({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { control } = editor.form;
  const { fields, append } = useFieldArray({ control, name: 'barcodes' });
  const barcodes = useWatch({ control, name: 'barcodes' });
  const canAdd = barcodes.every(({ text }) => text) && fields.length < MAX_BARCODE_COUNT;
  return (
    <>
      {fields.map(({ id }, index) => (
        <BarcodeField
          key={id}
          editor={editor}
          name={`barcodes.${index}.text`}
          label={
            index === 0
              ? t('catalog.editor.barcode')
              : t('catalog.editor.otherBarcode', { number: index + 1 })
          }
          placeholder={t('catalog.editor.optional')}
        />
      ))}
      {canAdd && (
        <Row>
          <Badge
            tone="accent"
            icon="plus"
            label={t('catalog.editor.addBarcode')}
            onPress={() => append({ text: '' })}
          />
        </Row>
      )}
    </>
  );
}

function CategoryField({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { control, setValue } = editor.form;
  const categories = useCategories();
  const text = useWatch({ control, name: 'category' });
  const suggestions = categories.includes(text)
    ? []
    : categories.filter((category) => matchesQuery(category, text)).slice(0, MAX_SUGGESTION_COUNT);
  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="category"
        label={t('catalog.editor.category')}
        placeholder={t('catalog.editor.optional')}
        autoCapitalize="sentences"
      />
      <SuggestionChips
        texts={suggestions}
        onSelect={(category) => setValue('category', category, { shouldDirty: true })}
      />
    </Column>
  );
}

function BaseUnitField({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = editor.form;
  const baseUnit = useWatch({ control, name: 'baseUnit' });

  function changeBaseUnit(selectedUnit: BaseUnit): void {
    if (selectedUnit === baseUnit) return;
    const kind = BASE_PRESENTATION_KINDS[selectedUnit];
    setValue('baseUnit', selectedUnit, { shouldDirty: true });
    // The other presentations' factors were in the previous unit.
    setValue(
      'presentations',
      getValues('presentations')
        .slice(0, 1)
        .map((entry) => ({ ...entry, kind, label: t(`catalog.kinds.${kind}`) })),
    );
  }

  return (
    <Field label={t('catalog.editor.baseUnit')}>
      <SegmentedControl
        choices={baseUnitSchema.options.map((unit) => ({
          value: unit,
          label: t(`catalog.kinds.${BASE_PRESENTATION_KINDS[unit]}`),
        }))}
        value={baseUnit}
        onChange={changeBaseUnit}
      />
    </Field>
  );
}
