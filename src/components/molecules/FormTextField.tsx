import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { translateErrorCode } from '@/i18n/errorMessages';
import { useTranslation } from '@/i18n/useTranslation';

import { TextField, type TextFieldProps } from './TextField';

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Binds a react-hook-form field, and translates its schema's error code. */
export function useFormField<Values extends FieldValues, Output>({
  control,
  name,
}: FormBinding<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorCode = fieldState.error?.message;
  return {
    ...field,
    error: errorCode ? translateErrorCode(t, errorCode, { fallback: 'invalid_input' }) : undefined,
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur'>) {
  const { ref, value, onChange, onBlur, error } = useFormField({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ?? props.error}
    />
  );
}
