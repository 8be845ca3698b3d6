import { formatMoney, priceLine, type CartEntry } from '@marchante/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useDocument } from '@/hooks/useDocuments';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { formatLinePrice } from './formatUnitPrice';
import { LineQuantityControl } from './LineQuantityControl';
import { StockWarning } from './StockWarning';
import { ProductPicture } from '../shared/ProductPicture';

const PICTURE_SIZE = 36;

export const CartRow = memo(function CartRow({ line }: { line: CartEntry }) {
  const { t } = useTranslation();
  const { openSheet } = useCheckoutActions();
  const product = useDocument('products', line.productId);
  const { subtotalCents, totalCents } = priceLine(line);
  return (
    <Row wrap style={styles.row}>
      <Touchable
        aria-label={t('checkout.line.edit', { name: line.name })}
        onPress={() => openSheet({ type: 'line', line })}
        style={styles.description}
      >
        <ProductPicture product={product} size={PICTURE_SIZE} />
        <Column fill gap="none">
          <Text variant="bodyStrong" numberOfLines={3}>
            {line.name}
          </Text>
          <Text variant="caption" color="secondary">
            {formatLinePrice(t, line)}
          </Text>
          <StockWarning line={line} />
        </Column>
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
  row: { gap: 6, padding: 10 },
  // A long total or large text moves the amounts under the name, instead of breaking its words.
  description: {
    flexGrow: 1,
    flexBasis: 126,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  amounts: { gap: 6, marginLeft: 'auto' },
  total: { minWidth: 62 },
  formerAmount: { textDecorationLine: 'line-through' },
});
