import type { StarterForm, StarterFormValues, StarterProduct } from '@marchante/domain';
import { memo, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { SelectionMark } from '@/components/atoms/SelectionMark';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { useControlStyles } from '@/components/molecules/Field';
import { useFormField } from '@/components/molecules/FormTextField';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { ProductPicture } from '../../shared/ProductPicture';

type Form = UseFormReturn<StarterFormValues, unknown, StarterForm>;

interface StarterRowProps extends Pick<Form, 'control' | 'setFocus' | 'clearErrors'> {
  product: StarterProduct;
  index: number;
  isLast: boolean;
}

/** Typing a price ticks the product, and ticking it asks for the price. */
export const StarterRow = memo(function StarterRow({
  product,
  index,
  isLast,
  control,
  setFocus,
  clearErrors,
}: StarterRowProps) {
  const { t } = useTranslation();
  const priceName = `rows.${index}.price` as const;
  const tick = useController({ control, name: `rows.${index}.isTicked` }).field;
  const { ref, value, onChange, error } = useFormField({ control, name: priceName });
  const [isFocused, setIsFocused] = useState(false);
  const controlStyles = useControlStyles({ hasError: Boolean(error), isFocused });
  const { name, unit, taxRate, sizes } = product;
  const facts = [
    sizes.length > 0
      ? t('starter.products.sizes', { first: sizes[0], last: sizes.at(-1) })
      : t(`starter.units.${unit}`),
    t('starter.products.taxRate', { rate: t(`catalog.taxRates.${taxRate}`) }),
  ];

  function setTicked(isTicked: boolean): void {
    tick.onChange(isTicked);
    if (!isTicked) clearErrors(priceName);
  }

  function toggleTick(): void {
    if (!tick.value && !value) setFocus(priceName);
    setTicked(!tick.value);
  }

  function changePrice(text: string): void {
    setTicked(text.trim() !== '');
    onChange(text);
  }

  return (
    <Column gap="xs" style={styles.row}>
      <Row>
        <Touchable
          role="checkbox"
          aria-checked={tick.value}
          onPress={toggleTick}
          style={styles.label}
        >
          <SelectionMark type="checkbox" isSelected={tick.value} />
          <ProductPicture product={product} size={36} />
          <Column gap="none" fill>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="caption" color="secondary">
              {facts.join(' · ')}
            </Text>
          </Column>
        </Touchable>
        <View style={[controlStyles.box, styles.price]}>
          <Text color="secondary">$</Text>
          <TextInput
            ref={ref}
            aria-label={t('starter.products.priceOf', { name })}
            inputMode="decimal"
            enterKeyHint={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            maxFontSizeMultiplier={1.3}
            style={controlStyles.input}
            value={value as string}
            onChangeText={changePrice}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onSubmitEditing={() => setFocus(`rows.${index + 1}.price`)}
          />
        </View>
      </Row>
      {error ? (
        <Text variant="caption" color="danger" align="right" role="alert">
          {error}
        </Text>
      ) : null}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  label: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  price: { width: 92, gap: SPACING.xs, paddingLeft: SPACING.sm },
});
