import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Field, useControlStyles, type FieldProps } from './Field';
import { Text } from '../atoms/Text';
import { useScanFilter } from '../scanner/useScanFilter';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Units shown inside the box, such as `$` or `kg`. */
  prefix?: string;
  suffix?: string;
  /** A control at the right end, such as an IconButton. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  warning,
  error,
  fill,
  prefix,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const controlStyles = useControlStyles({ hasError: Boolean(error), isFocused });
  const scanFilterProps = useScanFilter(inputProps, isFocused);
  return (
    <Field label={label} hint={hint} warning={warning} error={error} fill={fill}>
      <View style={controlStyles.box}>
        {prefix ? <Text color="secondary">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={controlStyles.placeholderColor}
          style={controlStyles.input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
          {...scanFilterProps}
        />
        {suffix ? (
          <Text color="secondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ suffix: { paddingRight: 14 } });
