import { formatMoney, priceLine, type CartEntry } from '@marchante/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { formatLinePrice } from './formatUnitPrice';
import { LineQuantityControl } from './LineQuantityControl';
import { StockWarning } from './StockWarning';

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
        <LineQuantityControl line={line} />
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
});
