import type { CartEntry } from '@marchante/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { CardList } from '@/components/organisms/CardList';
import { useCart } from '@/hooks/checkout/useCart';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { SPACING } from '@/theme/tokens';

import { CartNotices } from './CartNotices';
import { CartRow } from './CartRow';
import { CustomerBadge } from './CustomerBadge';
import { ReturnedLines } from './ReturnedLines';
import { SavingBanner } from '../pricing/SavingBanner';

interface CartPanelProps {
  /** On a phone, where the cart takes the grid's place. */
  hasGridButton?: boolean;
}

export function CartPanel({ hasGridButton }: CartPanelProps) {
  const { t } = useTranslation();
  const hasLines = useCart(({ cart }) => cart.lines.length > 0 || cart.exchange !== undefined);
  return (
    <Column fill gap="sm">
      <CartHeader hasGridButton={hasGridButton} />
      <CartNotices />
      {hasLines ? (
        <CartEntries />
      ) : (
        <EmptyState icon="barcode-scan" title={t('checkout.empty.title')} />
      )}
    </Column>
  );
}

function CartHeader({ hasGridButton }: CartPanelProps) {
  const { t } = useTranslation();
  const { openSheet, showGrid } = useCheckoutActions();
  return (
    <Row>
      <CartTitle />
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
    </Row>
  );
}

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

/** The newest line is first, so that the cashier sees each scan however long the cart is. */
function CartEntries() {
  const lines = useCart(({ cart }) => cart.lines);
  const exchange = useCart(({ cart }) => cart.exchange);
  const listRef = useRef<FlashListRef<CartEntry>>(null);
  const newestLine = lines.at(-1);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [newestLine]);

  return (
    <CardList
      ref={listRef}
      items={[...lines].reverse()}
      getKey={(line) => line.id}
      renderRow={(line) => <CartRow line={line} />}
      footer={
        <>
          <SavingBanner />
          {exchange && <ReturnedLines exchange={exchange} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { marginVertical: -SPACING.sm, marginLeft: -SPACING.sm, marginRight: -SPACING.lg },
});
