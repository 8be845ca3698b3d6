import { normalizeBarcode, type ProductFormValues } from '@marchante/domain';
import { useState } from 'react';
import { useController, useWatch, type FieldPathByValue } from 'react-hook-form';

import { IconButton } from '@/components/atoms/IconButton';
import { FormTextField, useFormField } from '@/components/molecules/FormTextField';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { TextField, type TextFieldProps } from '@/components/molecules/TextField';
import type { ProductEditor } from '@/hooks/catalog/useProductForm';
import { useTranslation } from '@/i18n/useTranslation';

import { ScanSheet } from '../../shared/CameraScanner';

export interface EditorProps {
  editor: ProductEditor;
}

interface EditorFieldProps
  extends EditorProps, Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur'> {
  name: FieldPathByValue<ProductFormValues, string | null>;
}

export function MoneyField({ editor, ...props }: EditorFieldProps) {
  return <FormTextField control={editor.form.control} prefix="$" inputMode="decimal" {...props} />;
}

/** A quantity in the product's base unit. */
export function QuantityField({ editor, ...props }: EditorFieldProps) {
  const { t } = useTranslation();
  const { control } = editor.form;
  const baseUnit = useWatch({ control, name: 'baseUnit' });
  return (
    <FormTextField
      control={control}
      suffix={t(`catalog.units.${baseUnit}`)}
      inputMode="decimal"
      {...props}
    />
  );
}

/** Filled by typing, by a hardware scanner or with the camera. It names the product that already has the code. */
export function BarcodeField({ editor, name, ...props }: EditorFieldProps) {
  const { t } = useTranslation();
  const { ref, value, onChange, onBlur, error } = useFormField({
    control: editor.form.control,
    name,
  });
  const [isScanning, setIsScanning] = useState(false);
  const text = (value as string | null) ?? '';
  const ownerName = editor.codeOwners.findBarcodeOwner(text);

  function fillBarcode(barcode: string): void {
    setIsScanning(false);
    onChange(normalizeBarcode(barcode));
  }

  return (
    <>
      <TextField
        {...props}
        ref={ref}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        autoCapitalize="characters"
        autoCorrect={false}
        error={ownerName ? t('catalog.editor.codeOwner', { name: ownerName }) : error}
        trailing={
          <IconButton
            icon="barcode-scan"
            label={t('common.scan')}
            onPress={() => setIsScanning(true)}
          />
        }
      />
      {isScanning && <ScanSheet onScan={fillBarcode} onClose={() => setIsScanning(false)} />}
    </>
  );
}

interface EditorSwitchProps extends EditorProps {
  name: FieldPathByValue<ProductFormValues, boolean>;
  label: string;
  description?: string;
}

export function EditorSwitch({ editor, name, ...props }: EditorSwitchProps) {
  const { field } = useController({ control: editor.form.control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}
