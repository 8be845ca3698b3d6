import type { ImportedProduct } from './readProduct';
import { normalizeText } from './RowReader';
import { getPlainBarcode } from './sheetCodes';
import { repricePresentations } from '../catalog/pricing';
import { deriveUnusedId } from '../core/derivedId';
import { foldText } from '../core/text';
import { ONE_UNIT, ZERO_CENTS } from '../core/units';
import type { StoreDocument } from '../documents/types';
import {
  BASE_PRESENTATION_KINDS,
  getPresentations,
  MAX_PRESENTATION_COUNT,
  type BaseUnit,
  type ProductDetails,
} from '../shapes/product';

interface MergeTarget {
  productId: string;
  current: StoreDocument<'products'> | undefined;
  baseUnit: BaseUnit;
  /** The app's label for `baseUnit`. */
  baseLabel: string;
}

/** Updates the presentations that have the file's labels and adds the others. It removes none. */
export function mergePresentations(
  imported: ImportedProduct,
  { productId, current, baseUnit, baseLabel }: MergeTarget,
): ProductDetails['presentations'] {
  const [{ label, priceCents }] = imported.presentations;
  if (current && label === undefined)
    return priceCents === undefined
      ? current.presentations
      : repricePresentations(current, priceCents);

  const presentations = { ...current?.presentations };
  const unmatched = new Set(current && getPresentations(current));
  let nextSortIndex = Math.max(-1, ...[...unmatched].map(({ sortIndex }) => sortIndex)) + 1;
  const { unit } = imported;
  const isPackage = unit?.kind === 'package' || unit?.kind === 'multiple';

  imported.presentations.forEach((fields, rowIndex) => {
    const match = [...unmatched].find(
      (saved) => foldText(normalizeText(saved.label)) === foldText(fields.label ?? ''),
    );
    if (match) {
      const { id, ...saved } = match;
      const merged = { ...saved, ...fields };
      if (merged.label === normalizeText(saved.label)) merged.label = saved.label;
      if (saved.barcode && merged.barcode === getPlainBarcode(normalizeText(saved.barcode)))
        merged.barcode = saved.barcode;
      presentations[id] = merged;
      unmatched.delete(match);
      return;
    }

    // A product's only presentation can lack a price, which is then asked at the sale.
    const count = Object.keys(presentations).length;
    if (count === MAX_PRESENTATION_COUNT || (count > 0 && fields.priceCents === undefined)) {
      imported.readers[rowIndex]?.addAssumption('omitted_value', 'presentationLabel');
      return;
    }
    const key = `${productId}/${fields.label ?? ''}`;
    presentations[deriveUnusedId(key, (id) => id in presentations)] = {
      kind: BASE_PRESENTATION_KINDS[baseUnit],
      label: (isPackage && unit.label) || baseLabel,
      factorMilli: ONE_UNIT,
      priceCents: ZERO_CENTS,
      barcode: null,
      sortIndex: nextSortIndex++,
      ...fields,
    };
  });
  return presentations;
}
