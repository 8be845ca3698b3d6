import type { CartEntry } from '@marchante/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { IconButton } from '@/components/atoms/IconButton';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { CardList } from '@/components/organisms/CardList';
import { useCart } from '@/hooks/checkout/useCart';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useDocument } from '@/hooks/useDocuments';
import { SPACING } from '@/theme/tokens';

import { CartNotices } from './CartNotices';
import { CartRow } from './CartRow';
import { EmptyCart } from './EmptyCart';

interface CartPanelProps {
  /** Absent while the camera is open. */
  onOpenCamera?(): void;
}

export function CartPanel({ onOpenCamera }: CartPanelProps) {
  const hasLines = useCart(({ cart }) => cart.lines.length > 0);
  return (
    <Column fill gap="sm">
      <CartHeader />
      <CartNotices />
      {hasLines ? <CartEntries /> : <EmptyCart onOpenCamera={onOpenCamera} />}
    </Column>
  );
}

function CartHeader() {
  const { t } = useTranslation();
  const { openSheet } = useCheckoutActions();
  const customerId = useCart(({ cart }) => cart.customerId);
  const customer = useDocument('customers', customerId);
  return (
    <Row>
      <CartTitle />
      <View style={styles.customer}>
        <Badge
          isSingleLine
          tone="accent"
          icon={customer ? 'account-check-outline' : 'account-plus-outline'}
          label={customer?.name ?? t('checkout.customer')}
          onPress={() => openSheet({ type: 'customer' })}
        />
      </View>
      <View style={styles.menu}>
        <IconButton
          icon="dots-vertical"
          label={t('checkout.menu.title')}
          onPress={() => openSheet({ type: 'menu' })}
        />
      </View>
    </Row>
  );
}

function CartTitle() {
  const { t } = useTranslation();
  const count = useCart(({ cart }) => cart.lines.length);
  return (
    <Text variant="overline" color="secondary" role="heading" fill>
      {count > 0 ? t('checkout.cartTitleWithCount', { count }) : t('checkout.cartTitle')}
    </Text>
  );
}

/** The newest line is first, so that the cashier sees each scan however long the cart is. */
function CartEntries() {
  const lines = useCart(({ cart }) => cart.lines);
  const listRef = useRef<FlashListRef<CartEntry>>(null);
  const newestLine = lines.at(-1);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [newestLine]);

  return (
    <CardList
      ref={listRef}
      items={[...lines].reverse()}
      getKey={(line) => line.id}
      renderRow={(line) => <CartRow line={line} />}
    />
  );
}

const styles = StyleSheet.create({
  customer: { maxWidth: '42%' },
  menu: { marginVertical: -SPACING.sm, marginLeft: -SPACING.sm, marginRight: -SPACING.lg },
});
