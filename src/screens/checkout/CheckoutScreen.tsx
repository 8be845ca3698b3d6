import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/atoms/Stack';
import { StackedPanel } from '@/components/atoms/StackedPanel';
import { ToastClearance } from '@/components/atoms/ToastClearance';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useCart } from '@/hooks/checkout/useCart';
import { useCartPriceNotices } from '@/hooks/checkout/useCartPriceNotices';
import { useIsCartOpen } from '@/hooks/checkout/useCheckout';
import { useFocusedKeepAwake } from '@/hooks/checkout/useFocusedKeepAwake';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { PRIMARY_ACTION_HEIGHT, SPACING, TABLET_MIN_WIDTH } from '@/theme/tokens';

import { CartActions } from './CartActions';
import { CartNotices } from './CartNotices';
import { CartPanel } from './CartPanel';
import { CheckoutSheets } from './CheckoutSheets';
import { GridPanel } from './grid/GridPanel';
import { ProductEntry } from './ProductEntry';
import { SaleBar } from './SaleBar';
import { CashTotalHint } from '../pricing/CashTotalHint';
import { SyncBadge } from '../shared/SyncBadge';

const SIDE_PANEL_WIDTH = 384;
const SYNC_BADGE = <SyncBadge />;

export function CheckoutScreen() {
  const isFocused = useIsFocused();
  useFocusedKeepAwake();
  useCartPriceNotices();
  return (
    <>
      <CheckoutLayout />
      {isFocused && <CheckoutSheets />}
    </>
  );
}

/** Memoized, so that opening and leaving Payment renders neither the grid nor the cart. */
const CheckoutLayout = memo(function CheckoutLayout() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const isLoaded = useCart((state) => state.isLoaded);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isSearching, setIsSearching] = useState(false);

  const isTablet = width >= TABLET_MIN_WIDTH;
  const entry = { isCameraOpen, onCameraChange: setIsCameraOpen, onSearchChange: setIsSearching };
  const gridWidth = width - 2 * SPACING.lg - (isTablet ? SIDE_PANEL_WIDTH + SPACING.lg : 0);
  const grid = useMemo(
    () => (
      <GridPanel
        width={gridWidth}
        onOpenCamera={isCameraOpen ? undefined : () => setIsCameraOpen(true)}
      />
    ),
    [gridWidth, isCameraOpen],
  );

  return (
    <Screen
      isWide
      layout="fill"
      title={t('navigation.routes.Checkout')}
      headerRight={SYNC_BADGE}
      // The footer is positioned above the keyboard, where it would cover the search results.
      footer={!isTablet && !isSearching && <PhoneFooter isCameraOpen={isCameraOpen} />}
    >
      {!isLoaded && <SkeletonRows />}
      {isLoaded && !isTablet && (
        <ProductEntry {...entry}>
          <PhonePanels isCameraOpen={isCameraOpen} isSearching={isSearching} grid={grid} />
        </ProductEntry>
      )}
      {isLoaded && isTablet && (
        <Row fill gap="lg" align="stretch">
          <ProductEntry {...entry}>
            <Column fill>
              <StackedPanel keepsHeight isShown={!isSearching}>
                {grid}
              </StackedPanel>
            </Column>
          </ProductEntry>
          <Column style={[styles.sidePanel, { borderColor: palette.border }]}>
            <CartNotices />
            <CartPanel />
            <SaleBar isCartVisible />
            <CashTotalHint />
            <CartActions />
            <ToastClearance height={PRIMARY_ACTION_HEIGHT + SPACING.lg} />
          </Column>
        </Row>
      )}
    </Screen>
  );
});

interface PhonePanelsProps {
  isCameraOpen: boolean;
  isSearching: boolean;
  grid: ReactNode;
}

/** A phone shows the grid or the cart. */
const PhonePanels = memo(function PhonePanels({
  isCameraOpen,
  isSearching,
  grid,
}: PhonePanelsProps) {
  const isCartOpen = useIsCartOpen(isCameraOpen);
  return (
    <>
      <CartNotices />
      <Column fill>
        <StackedPanel keepsHeight isShown={!isCartOpen && !isSearching}>
          {grid}
        </StackedPanel>
        <StackedPanel isShown={isCartOpen}>
          <CartPanel hasGridButton isHidden={!isCartOpen} />
        </StackedPanel>
      </Column>
    </>
  );
});

function PhoneFooter({ isCameraOpen }: { isCameraOpen: boolean }) {
  const isCartOpen = useIsCartOpen(isCameraOpen);
  return (
    <>
      <SaleBar isCartVisible={isCartOpen} />
      {isCartOpen && <CashTotalHint />}
      <CartActions />
    </>
  );
}

const styles = StyleSheet.create({
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    paddingLeft: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderLeftWidth: 1,
  },
});
