import { groupBy } from '../core/arrays';
import { formatQuantity } from '../core/numberText';
import { foldText } from '../core/text';
import { ONE_UNIT } from '../core/units';
import { getPresentations, type ProductDetails } from '../shapes/product';

/** Returns a copy in alphabetical order, with numbers by value: `Talla 9` precedes `Talla 10`. */
export function sortByText<Value>(
  values: readonly Value[],
  getText: (value: Value) => string,
): Value[] {
  // Intl.Collator crosses into the platform on every comparison in Hermes, so each value gets one key.
  const getKey = (text: string) =>
    foldText(text).replace(/\d+/g, (digits) => digits.padStart(8, '0'));
  return values
    .map((value) => ({ value, key: getKey(getText(value)) }))
    .sort((first, second) => (first.key < second.key ? -1 : first.key > second.key ? 1 : 0))
    .map(({ value }) => value);
}

export function sortByName<Value extends { name: string }>(values: readonly Value[]): Value[] {
  return sortByText(values, (value) => value.name);
}

/**
 * Returns the start of `sortByName(values)`, with at least `minCount` values when there are that many. It
 * sorts only the names with the first few initials.
 */
export function sortFirstByName<Value extends { name: string }>(
  values: readonly Value[],
  minCount: number,
): Value[] {
  // Numbers sort by value, so all digits are one initial.
  const groupsByInitial = groupBy(
    groupBy(values, ({ name }) => name.charAt(0)),
    ([character]) => foldText(character).replace(/\d/, '0'),
  );
  let selected: Value[] = [];
  for (const [, groups] of sortByText([...groupsByInitial], ([initial]) => initial)) {
    if (selected.length >= minCount) break;
    selected = selected.concat(...groups.map(([, group]) => group));
  }
  return sortByName(selected);
}

/** Returns the barcodes of a product and of its presentations. */
export function getAllBarcodes(
  product: Pick<ProductDetails, 'barcodes' | 'presentations'>,
): string[] {
  const barcodes = [...product.barcodes];
  for (const { barcode } of Object.values(product.presentations))
    if (barcode) barcodes.push(barcode);
  return barcodes;
}

export const getDefaultPresentation = (product: Pick<ProductDetails, 'presentations'>) =>
  getPresentations(product)[0];

/** Formats a count of products or rows as `1,248`. */
export const formatCount = (count: number) => formatQuantity(count * ONE_UNIT, 'piece');
