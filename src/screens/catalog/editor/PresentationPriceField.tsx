import { formatProportionalPrice, isTypedInProportion } from '@marchante/domain';

import { useFormField } from '@/components/molecules/FormTextField';
import { TextField, type TextFieldProps } from '@/components/molecules/TextField';

import type { EditorProps } from './fields';

/**
 * Call it after an edit of the price or factor at `editedIndex`. The default presentation passes its price on to
 * those that follow it, and any other follows for as long as it is typed in proportion.
 */
export function syncPresentationPrices({ form }: EditorProps['editor'], editedIndex: number): void {
  const presentations = form.getValues('presentations');
  const [base] = presentations;
  const edited = presentations[editedIndex];
  if (!base || !edited) return;
  if (editedIndex > 0) {
    form.setValue(`presentations.${editedIndex}.followsPrice`, isTypedInProportion(edited, base));
    return;
  }
  presentations.forEach(({ followsPrice, factor }, index) => {
    if (index === 0 || !followsPrice) return;
    form.setValue(`presentations.${index}.price`, formatProportionalPrice(base, factor), {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  });
}

interface PriceFieldProps extends EditorProps, Pick<TextFieldProps, 'label' | 'placeholder'> {
  index: number;
}

export function PresentationPriceField({ editor, index, ...props }: PriceFieldProps) {
  const { ref, value, onChange, onBlur, error } = useFormField({
    control: editor.form.control,
    name: `presentations.${index}.price`,
  });

  function changePrice(text: string): void {
    onChange(text);
    syncPresentationPrices(editor, index);
  }

  return (
    <TextField
      {...props}
      ref={ref}
      prefix="$"
      inputMode="decimal"
      value={(value as string | undefined) ?? ''}
      error={error}
      onChangeText={changePrice}
      onBlur={onBlur}
      fill
    />
  );
}
