import {
  getColorPhotoId,
  getPhotoColors,
  getProductPictogram,
  PICTOGRAMS,
  setColorPhotoId,
} from '@marchante/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { Field } from '@/components/molecules/Field';
import { Sheet } from '@/components/organisms/Sheet';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { SPACING } from '@/theme/tokens';

import type { EditorProps } from './fields';
import { PhotoActions } from './PhotoActions';
import { PictogramPicker } from './PictogramPicker';
import { ProductPicture, type PicturedProduct } from '../../shared/ProductPicture';

const BUTTON_SIZE = 72;

function usePictureValues({ form: { control, setValue } }: EditorProps['editor']) {
  const [name, category, pictogram, colorPhotos, hasVariants, colors] = useWatch({
    control,
    name: ['name', 'category', 'pictogram', 'colorPhotos', 'hasVariants', 'colors'],
  });
  const photoColors = getPhotoColors({ hasVariants, colors });
  return {
    photoColors,
    hasColors: photoColors.some(Boolean),
    /** Without a `color`, the picture has no photo. */
    getProduct: (color?: string): PicturedProduct => ({
      name,
      category,
      pictogram,
      photoId: color === undefined ? null : getColorPhotoId(colorPhotos, color),
    }),
    setPictogram: (value: string | null) => setValue('pictogram', value, { shouldDirty: true }),
    setPhotoId: (color: string, photoId: string | null) =>
      setValue('colorPhotos', setColorPhotoId(colorPhotos, color, photoId), { shouldDirty: true }),
  };
}

/** The product's pictogram or photo. A model with colours has its photos in `ColorPhotosField`. */
export function PictureField({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { hasColors, getProduct, setPictogram, setPhotoId } = usePictureValues(editor);
  const [isOpen, setIsOpen] = useState(false);
  const product = getProduct(hasColors ? undefined : '');

  function changePhoto(photoId: string | null): void {
    setPhotoId('', photoId);
    setIsOpen(false);
  }

  function selectPictogram(pictogram: string | null): void {
    setPictogram(pictogram);
    // A photo would hide the choice.
    if (product.photoId) setPhotoId('', null);
    setIsOpen(false);
  }

  const shownPictogram = getProductPictogram(product);
  const shownGroup = PICTOGRAMS.find(({ name }) => name === shownPictogram)?.group;
  return (
    <>
      <PictureButton
        product={product}
        label={t('pictures.change')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          isTall
          title={t('pictures.title')}
          subtitle={hasColors ? t('pictures.modelHint') : undefined}
          onClose={() => setIsOpen(false)}
        >
          {!hasColors && (
            <PhotoActions hasPhoto={product.photoId !== null} onChange={changePhoto} />
          )}
          <PictogramPicker
            product={product}
            initialGroup={shownGroup ?? (hasColors ? 'clothing' : 'food')}
            onSelect={selectPictogram}
          />
        </Sheet>
      )}
    </>
  );
}

export function ColorPhotosField({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { photoColors, hasColors, getProduct, setPhotoId } = usePictureValues(editor);
  const [openColor, setOpenColor] = useState<string>();
  if (!hasColors) return null;

  const getColorName = (color: string) => color || t('catalog.variants.unnamed');
  const getTitle = (color: string) => t('pictures.photoOf', { color: getColorName(color) });

  function changePhoto(color: string, photoId: string | null): void {
    setPhotoId(color, photoId);
    setOpenColor(undefined);
  }

  return (
    <Field label={t('pictures.colorPhotos')}>
      <Row wrap gap="md" align="flex-start">
        {photoColors.map((color) => (
          <Column key={color} gap="xs" style={styles.color}>
            <PictureButton
              product={getProduct(color)}
              label={getTitle(color)}
              onPress={() => setOpenColor(color)}
            />
            <Text variant="caption" color="secondary" align="center" numberOfLines={2}>
              {getColorName(color)}
            </Text>
          </Column>
        ))}
      </Row>
      {openColor !== undefined && (
        <Sheet title={getTitle(openColor)} onClose={() => setOpenColor(undefined)}>
          <PhotoActions
            hasPhoto={getProduct(openColor).photoId !== null}
            onChange={(photoId) => changePhoto(openColor, photoId)}
          />
        </Sheet>
      )}
    </Field>
  );
}

interface PictureButtonProps {
  product: PicturedProduct;
  label: string;
  onPress(): void;
}

function PictureButton({ product, label, onPress }: PictureButtonProps) {
  const { primary, background } = usePalette();
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <ProductPicture product={product} size={BUTTON_SIZE} />
      <View style={[styles.badge, { backgroundColor: primary, borderColor: background }]}>
        <Icon name="camera-outline" size={14} color="onPrimary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  color: { width: BUTTON_SIZE },
  badge: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 2,
  },
});
