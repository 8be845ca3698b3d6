import type { RowReader } from './RowReader';
import { getPlainBarcode } from './sheetCodes';
import { getProductCodes, type ProductCode } from '../catalog/restoredCodes';
import { expandUpcE } from '../core/barcode';
import type { StoreDocument } from '../documents/types';
import type { ProductDetails } from '../shapes/product';

type Product = StoreDocument<'products'>;

/** Eight digits can be both an EAN-8 and a UPC-E, so both readings share a key. */
function getCodeKey(code: ProductCode): ProductCode {
  if (typeof code === 'number') return code;
  const barcode = getPlainBarcode(code);
  return expandUpcE(barcode) ?? barcode;
}

/** Restores what `current` has in place of each of `takenCodes`, unless that is taken too. */
function removeCodes(
  details: ProductDetails,
  takenCodes: ProductCode[],
  current: Product | undefined,
): ProductDetails {
  const pickFreeCode = <Value extends ProductCode>(
    code: Value | null,
    currentCode?: Value | null,
  ) => {
    if (code === null || !takenCodes.includes(code)) return code;
    return current?.isArchived ? null : (currentCode ?? null);
  };
  return {
    ...details,
    barcodes: details.barcodes.filter((barcode) => !takenCodes.includes(barcode)),
    scaleCode: pickFreeCode(details.scaleCode, current?.scaleCode),
    presentations: Object.fromEntries(
      Object.entries(details.presentations).map(([id, presentation]) => [
        id,
        {
          ...presentation,
          barcode: pickFreeCode(presentation.barcode, current?.presentations[id]?.barcode),
        },
      ]),
    ),
  };
}

/** Returns a function that gives a planned product its codes, less those that another product on sale has by then. */
export function createCodeAssigner(products: readonly Product[]) {
  const ownerNamesByKey = new Map<ProductCode, string>();
  function addOwner(product: ProductDetails): void {
    for (const code of getProductCodes(product))
      ownerNamesByKey.set(getCodeKey(code), product.name);
  }
  for (const product of products) if (!product.isArchived) addOwner(product);

  return (details: ProductDetails, current: Product | undefined, reader: RowReader) => {
    if (details.isArchived) return details;
    const ownKeys = current && !current.isArchived ? getProductCodes(current).map(getCodeKey) : [];
    const takenCodes = getProductCodes(details).filter((code) => {
      const key = getCodeKey(code);
      return ownerNamesByKey.has(key) && !ownKeys.includes(key);
    });
    for (const code of takenCodes)
      reader.addAssumption('code_in_use', typeof code === 'number' ? 'scaleCode' : 'barcode', {
        value: String(code),
        otherName: ownerNamesByKey.get(getCodeKey(code)),
      });
    const freeDetails = takenCodes.length > 0 ? removeCodes(details, takenCodes, current) : details;
    addOwner(freeDetails);
    return freeDetails;
  };
}
