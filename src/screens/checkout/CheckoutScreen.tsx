import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/atoms/Stack';
import { ToastClearance } from '@/components/atoms/ToastClearance';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useCart } from '@/hooks/checkout/useCart';
import { useFocusedKeepAwake } from '@/hooks/checkout/useFocusedKeepAwake';
import { usePalette } from '@/theme/themes';
import { PRIMARY_ACTION_HEIGHT, SPACING, TABLET_MIN_WIDTH } from '@/theme/tokens';

import { CartActions } from './CartActions';
import { CartPanel } from './CartPanel';
import { CheckoutSheets } from './CheckoutSheets';
import { FavoriteGrid, FavoriteStrip } from './FavoriteTiles';
import { ProductEntry } from './ProductEntry';
import { SyncBadge } from '../shared/SyncBadge';

const SIDE_PANEL_WIDTH = 384;

export function CheckoutScreen() {
  const { t } = useTranslation();
  const palette = usePalette();
  const isFocused = useIsFocused();
  const isTablet = useWindowDimensions().width >= TABLET_MIN_WIDTH;
  const isLoaded = useCart((state) => state.isLoaded);
  const refreshPrices = useCart((state) => state.refreshPrices);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [query, setQuery] = useState('');
  useFocusedKeepAwake();
  // Prices change only here, never while the cashier is taking the payment.
  useFocusEffect(refreshPrices);

  const entry = { query, onQueryChange: setQuery, isCameraOpen, onCameraChange: setIsCameraOpen };
  // The footer rides on the keyboard, where it would cover the search results.
  const hasFooter = !isTablet && !query.trim();
  const cartPanel = (
    <CartPanel onOpenCamera={isCameraOpen ? undefined : () => setIsCameraOpen(true)} />
  );

  return (
    <Screen
      isWide
      layout="fill"
      title={t('navigation.routes.Checkout')}
      headerRight={<SyncBadge />}
      footer={hasFooter && <CartActions />}
    >
      {!isLoaded && <SkeletonRows />}
      {isLoaded && !isTablet && (
        <ProductEntry {...entry}>
          {!isCameraOpen && <FavoriteStrip />}
          {cartPanel}
        </ProductEntry>
      )}
      {isLoaded && isTablet && (
        <Row fill gap="lg" align="stretch">
          <ProductEntry {...entry}>
            <FavoriteGrid />
          </ProductEntry>
          <Column style={[styles.sidePanel, { borderColor: palette.border }]}>
            {cartPanel}
            <CartActions />
            <ToastClearance height={PRIMARY_ACTION_HEIGHT + SPACING.lg} />
          </Column>
        </Row>
      )}
      {isFocused && <CheckoutSheets />}
    </Screen>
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
