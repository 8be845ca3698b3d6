import { calculateCartTotal, formatMoney, isCartEmpty } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { useCart } from '@/hooks/checkout/useCart';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useFeedback } from '@/hooks/useFeedback';
import { SPACING } from '@/theme/tokens';

export function CartActions() {
  return (
    <Row>
      <HoldButton />
      <ChargeButton />
    </Row>
  );
}

/** Holds the cart in one tap. Once a cart is on hold, it opens the list of them instead. */
function HoldButton() {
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

function ChargeButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totalCents = useCart(({ cart }) => calculateCartTotal(cart));
  const hasLines = useCart(({ cart }) => cart.lines.length > 0);
  const { hideToast } = useFeedback();

  function openPayment(): void {
    // A toast's Undo would lie on the cash keypad, and change the total during the payment.
    hideToast();
    navigation.navigate('Payment');
  }

  return (
    <Button
      fill
      label={t('checkout.charge')}
      detail={formatMoney(totalCents)}
      disabled={!hasLines}
      onPress={openPayment}
    />
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: -SPACING.sm, right: -SPACING.xs, pointerEvents: 'none' },
});
