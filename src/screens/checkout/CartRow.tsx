import {
  formatLineQuantity,
  formatMoney,
  isWeighedLine,
  ONE_UNIT,
  priceLine,
  setLineQuantity,
  type CartEntry,
} from '@marchante/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { Stepper } from '@/components/molecules/Stepper';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useStockShortage } from '@/hooks/checkout/useStockShortage';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { formatLinePrice } from './formatUnitPrice';

export const CartRow = memo(function CartRow({ line }: { line: CartEntry }) {
  const { t } = useTranslation();
  const { openSheet } = useCheckoutActions();
  const { subtotalCents, totalCents } = priceLine(line);
  return (
    <Row wrap style={styles.row}>
      <Touchable
        aria-label={t('checkout.line.edit', { name: line.name })}
        onPress={() => openSheet({ type: 'line', line })}
        style={styles.description}
      >
        <Text variant="bodyStrong" numberOfLines={3}>
          {line.name}
        </Text>
        <Text variant="caption" color="secondary">
          {formatLinePrice(t, line)}
        </Text>
        <StockWarning line={line} />
      </Touchable>
      <Row style={styles.amounts}>
        <QuantityControl line={line} />
        <Column gap="none" align="flex-end" style={styles.total}>
          {line.discount && (
            <Text variant="caption" color="secondary" style={styles.formerAmount}>
              {formatMoney(subtotalCents)}
            </Text>
          )}
          <Text variant="bodyStrong" color={line.discount ? 'success' : 'default'}>
            {formatMoney(totalCents)}
          </Text>
        </Column>
      </Row>
    </Row>
  );
});

function StockWarning({ line }: { line: CartEntry }) {
  const { t } = useTranslation();
  const { formatStock } = useFormat();
  const stockMilli = useStockShortage(line);
  if (stockMilli === undefined) return null;
  return (
    <Row gap="xs">
      <Icon name="alert-outline" size={14} color="warning" />
      <Text variant="label" color="warning" fill>
        {stockMilli > 0
          ? t('checkout.line.lowStock', { stock: formatStock(stockMilli, line.baseUnit) })
          : t('checkout.line.outOfStock')}
      </Text>
    </Row>
  );
}

function QuantityControl({ line }: { line: CartEntry }) {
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

  if (!isWeighedLine(line))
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
  row: { gap: 6, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  // A long total or large text moves the amounts under the name, instead of breaking its words.
  description: {
    flexGrow: 1,
    flexBasis: 110,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  amounts: { gap: 6, marginLeft: 'auto' },
  total: { minWidth: 62 },
  formerAmount: { textDecorationLine: 'line-through' },
  weight: {
    minWidth: 104,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.key,
  },
});
