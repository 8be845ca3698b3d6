import type { ProductDetails } from './product';
import { sortByText } from './productLists';

const LETTER_SIZES = ['XXS', 'XCH', 'XS', 'CH', 'S', 'M', 'G', 'L', 'XG', 'EG', 'XL', 'XXG', 'XXL'];

export interface VariantOptions {
  size: string;
  color: string;
}

/** `Tenis escolar 22 Blanco`. */
export function formatVariantName(groupName: string, { size, color }: VariantOptions): string {
  return [groupName, size, color].filter(Boolean).join(' ');
}

function getSizeSortText(size: string): string {
  const letterIndex = LETTER_SIZES.indexOf(size.toUpperCase());
  return letterIndex < 0 ? size : `#${letterIndex}`;
}

/** Returns a copy ordered by colour, then from the smallest size. */
export function sortVariants<Value extends Pick<ProductDetails, 'variant'>>(
  products: readonly Value[],
): Value[] {
  return sortByText(
    products,
    ({ variant }) => `${variant?.color}\n${getSizeSortText(variant?.size ?? '')}`,
  );
}
