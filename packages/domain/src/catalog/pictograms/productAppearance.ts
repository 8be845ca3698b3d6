import type { Pictogram } from './keywords';
import { matchPictogram } from './matchPictogram';
import { isPictogram } from './pictograms';
import type { ProductDetails } from '../../shapes/product';

/** The stored `pictogram` of a product whose owner chose its letters. */
export const NO_PICTOGRAM = 'none';

/** The owner's choice, else the name's pictogram. Undefined when the product shows its letters. */
export function getProductPictogram(
  product: Pick<ProductDetails, 'name' | 'category' | 'pictogram'>,
): Pictogram | undefined {
  const { pictogram } = product;
  if (pictogram === NO_PICTOGRAM) return undefined;
  return pictogram && isPictogram(pictogram) ? pictogram : matchPictogram(product);
}

/** `Pa` for `Papaya maradol`. Empty for a name without letters or digits. */
export function getProductLetters(name: string): string {
  const [first = '', second = ''] = /[\p{L}\d]+/u.exec(name.normalize())?.[0] ?? '';
  return first.toUpperCase() + second.toLowerCase();
}
