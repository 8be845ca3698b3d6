import type { ImportAnswers } from './assumptions';
import { hasSameName, type CatalogIndex } from './matchProducts';
import type { ImportedProduct } from './readProduct';
import type { ProductCode } from '../catalog/restoredCodes';
import { foldText } from '../core/text';

const listCodes = ({ barcodes, presentations, fields }: ImportedProduct): ProductCode[] => [
  ...barcodes,
  ...presentations.flatMap(({ barcode }) => barcode ?? []),
  ...(typeof fields.scaleCode === 'number' ? [fields.scaleCode] : []),
];

function removeCode(product: ImportedProduct, code: ProductCode): void {
  product.barcodes = product.barcodes.filter((barcode) => barcode !== code);
  for (const presentation of product.presentations)
    if (presentation.barcode === code) delete presentation.barcode;
  if (product.fields.scaleCode === code) delete product.fields.scaleCode;
  // A scan finds a product by its SKU too.
  if (product.fields.sku === code) delete product.fields.sku;
}

/**
 * Leaves each code of the file on one of `products`, and removes it from the others. The row of the product that
 * has the code in the store keeps it, so that importing a file again does not swap two products.
 */
export function removeDuplicateCodes(
  products: readonly ImportedProduct[],
  index: CatalogIndex,
  answer: ImportAnswers['duplicate_code'],
): void {
  const candidates = products.filter(({ fields }) => !fields.isArchived);
  if (answer === 'last') candidates.reverse();
  const ownersByCode = new Map<ProductCode, ImportedProduct>();
  for (const product of candidates)
    for (const barcode of product.barcodes) {
      const storeOwner = index.byBarcode.get(barcode)?.[0];
      if (storeOwner && hasSameName(product, storeOwner) && !ownersByCode.has(barcode))
        ownersByCode.set(barcode, product);
    }

  for (const product of candidates)
    for (const code of listCodes(product)) {
      const owner = ownersByCode.get(code) ?? product;
      ownersByCode.set(code, owner);
      if (owner === product) continue;
      removeCode(product, code);
      product.readers[0].addAssumption(
        'duplicate_code',
        typeof code === 'number' ? 'scaleCode' : 'barcode',
        { value: String(code), otherName: owner.fields.name },
      );
    }
}

/** The products that no code distinguishes from an earlier one with the same name. */
export function findRepeatedNames(products: readonly ImportedProduct[]): Set<ImportedProduct> {
  const keys = new Set<string>();
  const repeatedProducts = new Set<ImportedProduct>();
  for (const product of products) {
    const { name, sku = '', isArchived } = product.fields;
    if (!name || isArchived || product.sourceId || listCodes(product).length > 0) continue;
    const key = `${foldText(name)}\n${sku}`;
    if (keys.has(key)) repeatedProducts.add(product);
    keys.add(key);
  }
  return repeatedProducts;
}
