import {
  addVariantOptions,
  buildVariantGrid,
  movePhotosToColors,
  sortSizes,
} from '@marchante/domain';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Badge } from '@/components/atoms/Badge';
import { IconButton } from '@/components/atoms/IconButton';
import { Column, Row } from '@/components/atoms/Stack';
import { useFormField } from '@/components/molecules/FormTextField';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { TextField } from '@/components/molecules/TextField';
import { useTranslation } from '@/i18n/useTranslation';

import { EditorSwitch, type EditorProps } from './fields';
import { OptionSheet } from './OptionSheet';
import { ColorPhotosField } from './PictureFields';
import { SuggestionChips } from './SuggestionChips';
import { VariantGrid } from './VariantGrid';

type Axis = 'sizes' | 'colors';

export function VariantsSection({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = editor.form;
  const { fields, replace } = useFieldArray({ control, name: 'variants' });
  const [baseUnit, hasVariants] = useWatch({ control, name: ['baseUnit', 'hasVariants'] });
  const canChoose = !editor.context.edited && baseUnit === 'piece';
  if (!canChoose && !hasVariants) return null;

  function changeOptions(axis: Axis, options: string[]): void {
    if (axis === 'colors') setValue('colorPhotos', movePhotosToColors(getValues(), options));
    setValue(axis, axis === 'sizes' ? sortSizes(options) : options, { shouldDirty: true });
    replace(buildVariantGrid(getValues(), editor.context));
    editor.form.clearErrors(['sizes', 'variants']);
  }

  return (
    <Section title={t('catalog.variants.title')}>
      <Column>
        {canChoose && (
          <RowGroup>
            <EditorSwitch
              editor={editor}
              name="hasVariants"
              label={t('catalog.variants.enable')}
              description={t('catalog.variants.enableHint')}
            />
          </RowGroup>
        )}
        {hasVariants && (
          <>
            <OptionList editor={editor} axis="sizes" onChange={changeOptions} />
            <OptionList editor={editor} axis="colors" onChange={changeOptions} />
            <ColorPhotosField editor={editor} />
            <VariantGrid editor={editor} cells={fields} />
          </>
        )}
      </Column>
    </Section>
  );
}

interface OptionListProps extends EditorProps {
  axis: Axis;
  onChange(axis: Axis, options: string[]): void;
}

function OptionList({ editor, axis, onChange }: OptionListProps) {
  const { t } = useTranslation();
  const { ref, value, error } = useFormField({ control: editor.form.control, name: axis });
  const [text, setText] = useState('');
  const [openOption, setOpenOption] = useState<string>();
  const options = value as string[];

  function addOptions(optionsText: string): void {
    if (optionsText.trim()) onChange(axis, addVariantOptions(options, optionsText));
    setText('');
  }

  return (
    <Column gap="sm">
      <TextField
        ref={ref}
        label={t(`catalog.variants.${axis}.label`)}
        placeholder={t(`catalog.variants.${axis}.placeholder`)}
        error={error}
        value={text}
        onChangeText={setText}
        submitBehavior="submit"
        onSubmitEditing={() => addOptions(text)}
        onBlur={() => addOptions(text)}
        trailing={
          <IconButton
            icon="plus"
            label={t(`catalog.variants.${axis}.add`)}
            onPress={() => addOptions(text)}
          />
        }
      />
      {options.length === 0 ? (
        <SuggestionChips
          texts={t(`catalog.variants.${axis}.suggestions`).split('|')}
          onSelect={addOptions}
        />
      ) : (
        <Row wrap>
          {options.map((option) => (
            <Badge
              key={option}
              tone="accent"
              icon="pencil-outline"
              label={option || t('catalog.variants.unnamed')}
              onPress={() => setOpenOption(option)}
            />
          ))}
        </Row>
      )}
      {openOption !== undefined && (
        <OptionSheet
          axis={axis}
          option={openOption}
          options={options}
          onChange={(changedOptions) => {
            setOpenOption(undefined);
            onChange(axis, changedOptions);
          }}
          onClose={() => setOpenOption(undefined)}
        />
      )}
    </Column>
  );
}
