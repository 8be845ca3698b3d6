import { isCartEmpty } from '@marchante/domain';
import { StyleSheet, View } from 'react-native';

import { useCart } from '@/hooks/checkout/useCart';
import { useDocument } from '@/hooks/useDocuments';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { LastLineSummary } from './LastLineSummary';
import { LastSaleSummary } from './LastSaleSummary';

/**
 * The line above Cobrar: the last sale between two sales, otherwise the last line of the hidden cart. Both have
 * the same height, so that the first tap of a sale moves no tile.
 */
export function SaleBar({ isCartVisible }: { isCartVisible: boolean }) {
  const lastSaleId = useCart(({ cart, lastSaleId }) =>
    isCartEmpty(cart) && !cart.customerId ? lastSaleId : null,
  );
  const lastSale = useDocument('sales', lastSaleId);
  if (!lastSale && isCartVisible) return null;
  return (
    <View style={styles.bar}>
      {lastSale ? (
        <LastSaleSummary sale={lastSale} isCartVisible={isCartVisible} />
      ) : (
        <LastLineSummary />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
});
