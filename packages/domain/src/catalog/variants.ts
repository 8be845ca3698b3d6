import { z } from 'zod';

import { sortByText } from './productLists';
import { getNameKey } from '../core/text';
import { MAX_VARIANT_OPTION_LENGTH, type ProductDetails } from '../shapes/product';

export const MAX_VARIANT_COUNT = 100;

const LETTER_SIZES = ['XXS', 'XCH', 'XS', 'CH', 'S', 'M', 'G', 'L', 'XG', 'EG', 'XL', 'XXG', 'XXL'];

export interface VariantOptions {
  size: string;
  color: string;
}

/** `Tenis escolar 22 Blanco`. */
export function formatVariantName(groupName: string, { size, color }: VariantOptions): string {
  return [groupName, size, color].filter(Boolean).join(' ');
}

type ModelVariant = Pick<ProductDetails, 'variant'>;

/** The distinct sizes and colours of `products`, without blanks. */
export function listVariantOptions(products: readonly ModelVariant[]) {
  const listOptions = (name: keyof VariantOptions) => [
    ...new Set(products.flatMap(({ variant }) => variant?.[name] || [])),
  ];
  return { sizes: sortSizes(listOptions('size')), colors: listOptions('color') };
}

/** Names some of a model's variants by the size or colour that they share: `Playera Rojo`. */
export function formatSharedName(groupName: string, products: readonly ModelVariant[]): string {
  const { sizes, colors } = listVariantOptions(products);
  const getOnlyOption = (options: string[]) => (options.length === 1 ? options.join('') : '');
  return formatVariantName(groupName, { size: getOnlyOption(sizes), color: getOnlyOption(colors) });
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

export const sortSizes = (sizes: readonly string[]) => sortByText(sizes, getSizeSortText);

/**
 * Returns a function from each of the `previous` sizes or colours to its name among `options`. When one option is
 * removed and others are added in the same edit, the first of those is its new name. A blank stands for no option.
 */
export function createOptionRenamer(
  previous: readonly string[],
  options: readonly string[],
): (option: string) => string {
  const removedOptions = new Set(previous.filter((option) => !options.includes(option)));
  const newName = options.find((option) => !previous.includes(option));
  return (option) =>
    removedOptions.size === 1 && removedOptions.has(option) ? (newName ?? option) : option;
}

/** The new name of a size or colour, which none of the model's `otherOptions` can have. */
export const createOptionFormSchema = (otherOptions: readonly string[]) =>
  z.object({
    name: z
      .string()
      .trim()
      .min(1, 'required')
      .max(MAX_VARIANT_OPTION_LENGTH, 'too_long')
      .refine(
        (name) => !otherOptions.map(getNameKey).includes(getNameKey(name)),
        'option_repeated',
      ),
  });

/** Adds the comma-separated sizes or colours in `text`, except those that `options` already has. */
export function addVariantOptions(options: readonly string[], text: string): string[] {
  const optionsByKey = new Map<string, string>();
  const typedOptions = text
    .split(/[,;]/)
    .map((option) => option.trim().slice(0, MAX_VARIANT_OPTION_LENGTH));
  for (const option of [...options, ...typedOptions.filter(Boolean)])
    if (!optionsByKey.has(getNameKey(option))) optionsByKey.set(getNameKey(option), option);
  return [...optionsByKey.values()];
}

/**
 * Returns what restoring the archived `product` restores: its whole model when all of that is archived, and
 * otherwise the product alone. `variants` are the model's products.
 */
export function listRestoredProducts<Value extends Pick<ProductDetails, 'variant' | 'isArchived'>>(
  product: Value,
  variants: readonly Value[],
): readonly Value[] {
  return variants.length > 0 && variants.every(({ isArchived }) => isArchived)
    ? variants
    : [product];
}

/** The same for all variants of a model. A product without variants gives its own id. */
export const getModelId = (product: { id: string; variant?: { groupId: string } | null }) =>
  product.variant?.groupId ?? product.id;
