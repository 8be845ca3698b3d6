import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { useCart } from '@/hooks/checkout/useCart';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';

import { CartEntries } from './CartEntries';
import { CustomerBadge } from './CustomerBadge';

interface CartPanelProps {
  /** On a phone, where the cart takes the grid's place. */
  hasGridButton?: boolean;
  /** Behind the grid it renders no count and no rows, which every tap on a tile would render again. */
  isHidden?: boolean;
}

export const CartPanel = memo(function CartPanel({ hasGridButton, isHidden }: CartPanelProps) {
  return (
    <Column fill gap="sm">
      <Row>
        {!isHidden && <CartTitle />}
        <CartControls hasGridButton={hasGridButton} />
      </Row>
      {!isHidden && <CartBody />}
    </Column>
  );
});

function CartBody() {
  const { t } = useTranslation();
  const hasLines = useCart(({ cart }) => cart.lines.length > 0 || cart.exchange !== undefined);
  if (hasLines) return <CartEntries />;
  return <EmptyState icon="barcode-scan" title={t('checkout.empty.title')} />;
}

const CartControls = memo(function CartControls({ hasGridButton }: CartPanelProps) {
  const { t } = useTranslation();
  const { openSheet, showGrid } = useCheckoutActions();
  return (
    <>
      <CustomerBadge />
      <Row gap="none" style={styles.buttons}>
        {hasGridButton && (
          <IconButton icon="view-grid-outline" label={t('checkout.grid.open')} onPress={showGrid} />
        )}
        <IconButton
          icon="dots-vertical"
          label={t('checkout.menu.title')}
          onPress={() => openSheet({ type: 'menu' })}
        />
      </Row>
    </>
  );
});

function CartTitle() {
  const { t } = useTranslation();
  const count = useCart(({ cart }) => cart.lines.length);
  // A customer's name leaves room for the count alone.
  const hasCustomer = useCart(({ cart }) => cart.customerId !== null);
  const countKey = hasCustomer ? 'checkout.bar.lineCount' : 'checkout.cartTitleWithCount';
  return (
    <Text variant="overline" color="secondary" role="heading" fill>
      {count > 0 ? t(countKey, { count }) : t('checkout.cartTitle')}
    </Text>
  );
}

const styles = StyleSheet.create({
  buttons: { marginVertical: -SPACING.sm, marginLeft: -SPACING.sm, marginRight: -SPACING.lg },
});
