import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';

import { useControlStyles } from './Field';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { useScanFilter } from '../scanner/useScanFilter';

/** The largest text scale at which every placeholder fits its field on a 360 dp screen. */
const MAX_PLACEHOLDER_SCALE = 1.1;

interface SearchFieldProps extends Pick<TextInputProps, 'onSubmitEditing' | 'autoFocus'> {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  /** Shown while the field is empty, such as a scan button. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function SearchField({ trailing, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const controlStyles = useControlStyles({ isFocused });
  const scanFilterProps = useScanFilter(inputProps, isFocused);

  return (
    <View style={controlStyles.box}>
      <Icon name="magnify" color="secondary" />
      <TextInput
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={120}
        maxFontSizeMultiplier={inputProps.value ? 1.6 : MAX_PLACEHOLDER_SCALE}
        placeholderTextColor={controlStyles.placeholderColor}
        style={controlStyles.input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
        {...scanFilterProps}
      />
      {inputProps.value ? (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      ) : (
        trailing
      )}
    </View>
  );
}
