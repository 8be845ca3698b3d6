import {
  formatLineQuantity,
  isMeasuredLine,
  ONE_UNIT,
  setLineQuantity,
  type CartEntry,
} from '@marchante/domain';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { Stepper } from '@/components/molecules/Stepper';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

export function LineQuantityControl({ line }: { line: CartEntry }) {
  const { t } = useTranslation();
  const backgroundColor = usePalette().muted;
  const { openSheet, saveLine, removeLine } = useCheckoutActions();
  const quantity = formatLineQuantity(line);
  const openKeypad = () => openSheet({ type: 'quantity', line });

  function stepQuantity(step: 1 | -1): void {
    const steppedLine = setLineQuantity(line, line.quantityMilli + step * ONE_UNIT);
    if (steppedLine) saveLine(steppedLine);
    else if (step < 0) removeLine(line);
  }

  if (!isMeasuredLine(line))
    return (
      <Stepper label={line.name} value={quantity} onStep={stepQuantity} onPressValue={openKeypad} />
    );
  return (
    <Touchable
      aria-label={t('common.quantityOf', { name: line.name, quantity })}
      onPress={openKeypad}
      style={[styles.weight, { backgroundColor }]}
    >
      <Text variant="bodyStrong">{quantity}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  weight: {
    minWidth: 104,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.key,
  },
});
