import { isCartEmpty } from '@marchante/domain';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { IconButton } from '@/components/atoms/IconButton';
import { useCart } from '@/hooks/checkout/useCart';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';

/** Holds the cart in one tap. Once a cart is on hold, it opens the list of them instead. */
export function HoldButton() {
  const { t } = useTranslation();
  const { holdSale, openSheet } = useCheckoutActions();
  const count = useCart((state) => state.heldCarts.length);
  const isEmpty = useCart(({ cart }) => isCartEmpty(cart));
  return (
    <View>
      <IconButton
        variant="secondary"
        size="large"
        icon="pause"
        label={count > 0 ? t('checkout.held.count', { count }) : t('checkout.held.hold')}
        disabled={isEmpty && count === 0}
        onPress={count > 0 ? () => openSheet({ type: 'heldCarts' }) : holdSale}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Badge tone="warning" label={String(count)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: -SPACING.sm, right: -SPACING.xs, pointerEvents: 'none' },
});
