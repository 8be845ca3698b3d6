import type { ImportedProduct } from './readProduct';
import { getAllBarcodes } from '../catalog/productLists';
import { groupBy } from '../core/arrays';
import { normalizeBarcode } from '../core/barcode';
import { deriveUnusedId } from '../core/derivedId';
import { foldText } from '../core/text';
import type { StoreDocument } from '../documents/types';

type Product = StoreDocument<'products'>;

/** Format 1 stored a GS1 code as it was scanned, whereas a file's codes are read as plain ones. */
export const getPlainBarcode = (barcode: string) =>
  /^\d{1,13}$/.test(barcode) ? barcode : normalizeBarcode(barcode);

/** The store's products by each of the keys that can identify a row. Unarchived products come first. */
export function indexCatalog(catalog: readonly Product[]) {
  const products = [...catalog].sort(
    (first, second) => Number(first.isArchived) - Number(second.isArchived),
  );
  const byBarcode = new Map<string, Product[]>();
  for (const product of products)
    for (const barcode of getAllBarcodes(product).map(getPlainBarcode))
      byBarcode.set(barcode, [...(byBarcode.get(barcode) ?? []), product]);
  return {
    byBarcode,
    byId: groupBy(products, (product) => product.id),
    bySku: groupBy(products, (product) => product.sku),
    byScaleCode: groupBy(products, (product) => product.scaleCode),
    byName: groupBy(products, (product) => foldText(product.name)),
  };
}

export type CatalogIndex = ReturnType<typeof indexCatalog>;

const lacksOtherBarcode = (imported: ImportedProduct, product: Product) =>
  imported.barcodes.length === 0 || product.barcodes.length === 0;

const lacksOtherSku = ({ fields }: ImportedProduct, product: Product) =>
  !fields.sku || !product.sku;

/** From the most to the least certain. */
const MATCHERS: ((imported: ImportedProduct, index: CatalogIndex) => Product[] | undefined)[] = [
  ({ sourceId }, { byId }) => byId.get(sourceId ?? ''),
  ({ barcodes }, { byBarcode }) =>
    barcodes.flatMap(
      (barcode) =>
        byBarcode
          .get(barcode)
          ?.filter((product) => product.barcodes.map(getPlainBarcode).includes(barcode)) ?? [],
    ),
  (imported, { bySku }) =>
    bySku.get(imported.fields.sku ?? '')?.filter((product) => lacksOtherBarcode(imported, product)),
  (imported, { byName }) =>
    byName
      .get(foldText(imported.fields.name ?? ''))
      ?.filter(
        (product) => lacksOtherBarcode(imported, product) && lacksOtherSku(imported, product),
      ),
];

/** Pairs each imported product with the store's product that it describes. No product is paired twice. */
export function matchProducts(
  importedProducts: readonly ImportedProduct[],
  index: CatalogIndex,
): Map<ImportedProduct, Product> {
  const matches = new Map<ImportedProduct, Product>();
  const matchedIds = new Set<string>();
  for (const findCandidates of MATCHERS) {
    for (const imported of importedProducts) {
      if (matches.has(imported)) continue;
      const product = findCandidates(imported, index)?.find(({ id }) => !matchedIds.has(id));
      if (!product) continue;
      matches.set(imported, product);
      matchedIds.add(product.id);
    }
  }
  return matches;
}

/** What tells a new product from the others, from the most to the least certain. */
function getIdentityKey({ sourceId, barcodes: [barcode], fields }: ImportedProduct): string {
  if (sourceId) return `id:${sourceId}`;
  if (barcode) return `barcode:${barcode}`;
  // Unrelated files can number their products alike, so an SKU counts only with its name.
  return `name:${foldText(fields.name ?? '')}/sku:${fields.sku ?? ''}`;
}

/** Returns a function that gives a new product the id that another phone would give to the same row. */
export function createProductIdAllocator({ byId }: CatalogIndex) {
  const allocatedIds = new Set<string>();
  return (imported: ImportedProduct): string => {
    const key = `${imported.fields.baseUnit ?? 'piece'}/${getIdentityKey(imported)}`;
    const productId = deriveUnusedId(key, (id) => byId.has(id) || allocatedIds.has(id));
    allocatedIds.add(productId);
    return productId;
  };
}
