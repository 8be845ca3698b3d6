import { getCategoryAppearance, getProductChoices, type ProductChoice } from '@marchante/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { EmptyState } from '@/components/molecules/EmptyState';
import { useFavoriteProducts } from '@/hooks/catalog/useFavoriteProducts';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { SPACING } from '@/theme/tokens';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

import { formatProductPrice } from './formatUnitPrice';

const VISIBLE_TILE_COUNT = 3;
/** How much of the next tile shows, as a hint that the strip scrolls. */
const NEXT_TILE_HINT_WIDTH = 16;
/** A tile widens up to this factor for a long name or for large text. */
const MAX_TILE_GROWTH = 1.6;

function FavoriteTile({ choice, style }: { choice: ProductChoice; style: ViewStyle }) {
  const { t } = useTranslation();
  const { selectChoice } = useCheckoutActions();
  const isShortScreen = useIsShortScreen();
  const price = formatProductPrice(t, choice.product);
  return (
    <Touchable
      aria-label={`${choice.name}, ${price}`}
      onPress={() => selectChoice(choice)}
      style={style}
    >
      <Card style={styles.tile}>
        {!isShortScreen && (
          <View style={styles.icon}>
            <IconTile {...getCategoryAppearance(choice.product.category)} size={32} />
          </View>
        )}
        <Text variant="captionStrong" numberOfLines={1}>
          {choice.name}
        </Text>
        <Text variant="caption" color="secondary">
          {price}
        </Text>
      </Card>
    </Touchable>
  );
}

/** One row of favourites, for a phone. */
export function FavoriteStrip() {
  const choices = getProductChoices(useFavoriteProducts());
  const { width: windowWidth } = useWindowDimensions();
  if (choices.length === 0) return null;

  const hintWidth = choices.length > VISIBLE_TILE_COUNT ? NEXT_TILE_HINT_WIDTH : 0;
  const spacingWidth = 2 * SPACING.lg + (VISIBLE_TILE_COUNT - 1) * SPACING.sm + hintWidth;
  const width = (windowWidth - spacingWidth) / VISIBLE_TILE_COUNT;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {choices.map((choice) => (
        <FavoriteTile
          key={choice.product.id}
          choice={choice}
          style={{ minWidth: width, maxWidth: width * MAX_TILE_GROWTH }}
        />
      ))}
    </ScrollView>
  );
}

/** All favourites, beside a tablet's cart. */
export function FavoriteGrid() {
  const { t } = useTranslation();
  const choices = getProductChoices(useFavoriteProducts());
  if (choices.length === 0)
    return (
      <EmptyState
        icon="star-outline"
        title={t('checkout.empty.favoritesTitle')}
        message={t('checkout.empty.favoritesMessage')}
      />
    );
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grid}>
      {choices.map((choice) => (
        <FavoriteTile key={choice.product.id} choice={choice} style={styles.gridCell} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 10, gap: 0 },
  icon: { marginBottom: 6 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  stripContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs, paddingBottom: SPACING.lg },
  gridCell: { width: '33.33%', padding: SPACING.xs },
});
