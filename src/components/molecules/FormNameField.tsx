import { getNameKey } from '@marchante/domain';
import { useMemo, useState } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import { FormTextField, type FormBinding } from './FormTextField';
import type { TextFieldProps } from './TextField';

interface NameProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur'> {
  /** The names of the others of its kind. Memoize a long list. */
  otherNames: readonly string[];
  repeatedMessage: string;
}

const SHORT_LIST_LENGTH = 3000;

/** Points out a name that another has, whatever its case, accents or spacing. Two can still share a name. */
export function FormNameField<Values extends FieldValues, Output>({
  otherNames,
  repeatedMessage,
  ...props
}: FormBinding<Values, Output> & NameProps) {
  const text = (useWatch({ control: props.control, name: props.name }) ?? '') as string;
  const key = getNameKey(text);
  // Folding a whole catalog's names would delay opening the form, so a long list waits for the first edit.
  const [initialKey] = useState(key);
  const isChecked = key !== '' && (key !== initialKey || otherNames.length <= SHORT_LIST_LENGTH);
  const otherKeys = useMemo(
    () => new Set(isChecked ? otherNames.map(getNameKey) : []),
    [isChecked, otherNames],
  );
  return <FormTextField {...props} warning={otherKeys.has(key) ? repeatedMessage : undefined} />;
}
