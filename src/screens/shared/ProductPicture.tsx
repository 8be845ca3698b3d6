import {
  getCategoryAppearance,
  getProductLetters,
  getProductPictogram,
  type ProductDetails,
} from '@marchante/domain';
import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/atoms/IconTile';
import { PictogramImage } from '@/components/atoms/PictogramImage';
import { Text } from '@/components/atoms/Text';
import { usePhotoUri } from '@/hooks/catalog/usePhotos';
import { usePalette } from '@/theme/themes';
import { FONTS, RADIUS } from '@/theme/tokens';

export type PicturedProduct = Pick<ProductDetails, 'name' | 'category' | 'pictogram' | 'photoId'>;

interface ProductPictureProps {
  /** Undefined for a product that the catalog lacks. */
  product: PicturedProduct | undefined;
  size?: number;
  /** Draws a pictogram at full size with no tile behind it, as in a grid. */
  isUnframed?: boolean;
}

/** The photo, else the chosen pictogram, else the name's pictogram, else the first letters. */
export const ProductPicture = memo(function ProductPicture({
  product,
  size = 40,
  isUnframed,
}: ProductPictureProps) {
  if (!product) return <IconTile icon="tag-outline" tone="neutral" size={size} />;
  const drawing = <Drawing product={product} size={size} isUnframed={isUnframed} />;
  return (
    <View aria-hidden pointerEvents="none" style={{ width: size, height: size }}>
      {product.photoId ? <Photo photoId={product.photoId} fallback={drawing} /> : drawing}
    </View>
  );
});

/** Shows `fallback` while the phone lacks the photo's file. */
function Photo({ photoId, fallback }: { photoId: string; fallback: ReactNode }) {
  const backgroundColor = usePalette().muted;
  const { uri, isMissing } = usePhotoUri(photoId);
  if (isMissing) return fallback;
  return (
    <Image
      testID={`photo-${photoId}`}
      source={uri}
      // Clears a recycled cell at once. The source is a local file already, so a disk cache would only copy it.
      recyclingKey={photoId}
      cachePolicy="memory"
      style={[styles.photo, { backgroundColor }]}
    />
  );
}

interface DrawingProps extends ProductPictureProps {
  product: PicturedProduct;
  size: number;
}

function Drawing({ product, size, isUnframed }: DrawingProps) {
  const palette = usePalette();
  const pictogram = getProductPictogram(product);
  if (pictogram && isUnframed) return <PictogramImage pictogram={pictogram} size={size} />;
  if (pictogram)
    return (
      <View style={[styles.tile, { backgroundColor: palette.muted }]}>
        <PictogramImage pictogram={pictogram} size={Math.round(size * 0.75)} />
      </View>
    );

  // A product in the editor has no letters until it has a name.
  if (!product.name.trim()) return <IconTile icon="image-outline" size={size} />;

  const { tone } = getCategoryAppearance(product.category);
  return (
    <View style={[styles.tile, { backgroundColor: palette.tones[tone].fill }]}>
      <Text
        color={tone}
        allowFontScaling={false}
        style={{ fontFamily: FONTS.bold, fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getProductLetters(product.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: RADIUS.key },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.key },
});
