import type { CartEntry } from '@marchante/domain';
import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { CardListRow } from '@/components/molecules/CardListRow';
import { useCart } from '@/hooks/checkout/useCart';
import { SPACING } from '@/theme/tokens';

import { CartRow } from './CartRow';
import { ReturnedLines } from './ReturnedLines';
import { SavingBanner } from '../pricing/SavingBanner';

/** More rows than the tallest tablet shows. */
const PAGE_ROW_COUNT = 20;

const isNearEnd = ({ contentOffset, layoutMeasurement, contentSize }: NativeScrollEvent) =>
  contentOffset.y + 2 * layoutMeasurement.height >= contentSize.height;

/**
 * The newest line is first, so that the cashier sees each scan however long the cart is. A virtualized list would
 * render and measure its rows several times for each scan, so this one only grows by a page as it scrolls.
 */
export function CartEntries() {
  const lines = useCart(({ cart }) => cart.lines);
  const exchange = useCart(({ cart }) => cart.exchange);
  const scrollRef = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const shownLines = lines.slice(-rowCount).reverse();
  const newestLine = shownLines[0];

  useEffect(() => {
    if (isScrolled.current) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [newestLine]);

  function handleScroll(event: NativeScrollEvent): void {
    isScrolled.current = event.contentOffset.y > 0;
    if (rowCount < lines.length && isNearEnd(event)) setRowCount(rowCount + PAGE_ROW_COUNT);
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="cart-entries"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={(event) => handleScroll(event.nativeEvent)}
    >
      {shownLines.map((line, index) => (
        <CartEntryRow key={line.id} line={line} isFirst={index === 0} isLast={line === lines[0]} />
      ))}
      <View style={styles.footer}>
        <SavingBanner />
        {exchange && <ReturnedLines exchange={exchange} />}
      </View>
    </ScrollView>
  );
}

interface CartEntryRowProps {
  line: CartEntry;
  isFirst: boolean;
  isLast: boolean;
}

const CartEntryRow = memo(function CartEntryRow({ line, ...position }: CartEntryRowProps) {
  return (
    <CardListRow {...position}>
      <CartRow line={line} />
    </CardListRow>
  );
});

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md, paddingBottom: SPACING.lg } });
