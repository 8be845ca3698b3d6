import type { ProductFormValues } from './productForm';
import { createOptionRenamer } from './variants';

type PhotoValues = Pick<ProductFormValues, 'colorPhotos' | 'hasVariants' | 'colors'>;
type ColorPhotos = PhotoValues['colorPhotos'];

/** The colours that each have a photo. A product without colours has one, the blank. */
export const getPhotoColors = ({ hasVariants, colors }: Omit<PhotoValues, 'colorPhotos'>) =>
  hasVariants && colors.length > 0 ? colors : [''];

export const getColorPhotoId = (colorPhotos: ColorPhotos, color: string): string | null =>
  colorPhotos.find((entry) => entry.color === color)?.photoId ?? null;

export const getFormPhotoIds = (values: PhotoValues) =>
  getPhotoColors(values).flatMap((color) => getColorPhotoId(values.colorPhotos, color) ?? []);

export const setColorPhotoId = (
  colorPhotos: ColorPhotos,
  color: string,
  photoId: string | null,
) => [...colorPhotos.filter((entry) => entry.color !== color), { color, photoId }];

/** A photo follows its variants when their colour is renamed, or the model gains its first colour or loses its last. */
export function movePhotosToColors(values: PhotoValues, colors: string[]): ColorPhotos {
  const previousColors = getPhotoColors(values);
  const renameColor = createOptionRenamer(previousColors, getPhotoColors({ ...values, colors }));
  const renamedColor = previousColors.find((color) => renameColor(color) !== color);
  if (renamedColor === undefined) return values.colorPhotos;
  const photoId = getColorPhotoId(values.colorPhotos, renamedColor);
  return setColorPhotoId(values.colorPhotos, renameColor(renamedColor), photoId);
}
