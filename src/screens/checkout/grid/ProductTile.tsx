import {
  formatTileQuantity,
  getPresentations,
  isMeasuredKind,
  type ProductChoice,
} from '@marchante/domain';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { useCart } from '@/hooks/checkout/useCart';
import { usePromotionLabel } from '@/hooks/pricing/usePromotionLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

import { formatTilePrice } from './formatTilePrice';
import { ProductPicture } from '../../shared/ProductPicture';

const PICTURE_SIZE = 52;

interface ProductTileProps {
  choice: ProductChoice;
  onSelect(choice: ProductChoice): void;
}

/** A change of the cart renders only the tile whose quantity differs. */
export function ProductTile({ choice, onSelect }: ProductTileProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { name, product, products, variantGroupId } = choice;
  const quantity = useCart(({ cart }) => formatTileQuantity(cart, products));
  const price = formatTilePrice(t, choice);
  const promotion = usePromotionLabel(product);
  const opensSheet =
    variantGroupId !== null ||
    product.isOpenPrice ||
    product.isBillPayment ||
    isMeasuredKind(getPresentations(product)[0].kind);

  return (
    <Touchable
      aria-label={[name, price, promotion].filter(Boolean).join(', ')}
      aria-valuetext={quantity}
      isRepeatable={!opensSheet}
      onPress={() => onSelect(choice)}
      style={[
        styles.tile,
        quantity !== undefined && styles.selectedTile,
        {
          backgroundColor: palette.surface,
          borderColor: quantity === undefined ? palette.border : palette.primary,
        },
      ]}
    >
      <ProductPicture isUnframed product={product} size={PICTURE_SIZE} />
      <Text variant="captionStrong" align="center" numberOfLines={3} style={styles.name}>
        {name}
      </Text>
      <Text
        variant={promotion ? 'captionStrong' : 'caption'}
        color={promotion ? 'success' : 'secondary'}
        align="center"
      >
        {promotion ?? price.replace(/\.00\b/, '')}
      </Text>
      {quantity !== undefined && (
        <View style={[styles.quantity, { backgroundColor: palette.primary }]}>
          <Text variant="label" color="onPrimary">
            {quantity}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  // The padding shrinks by the border's extra width, so that no tile moves.
  selectedTile: {
    borderWidth: 2,
    paddingVertical: SPACING.sm - 1,
    paddingHorizontal: SPACING.xs - 1,
  },
  name: { marginTop: SPACING.xs },
  quantity: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
  },
});
