import type { ImportAnswers } from './assumptions';
import type { ImportedProduct } from './readProduct';
import { getPlainBarcode, isShortKey } from './sheetCodes';
import { createStageListener, forEachInSlices, type SliceListener } from './slices';
import { areNamesRelated } from './spelling';
import { getAllBarcodes, getDefaultPresentation } from '../catalog/productLists';
import { groupBy } from '../core/arrays';
import { deriveUnusedId } from '../core/derivedId';
import { foldText } from '../core/text';
import type { StoreDocument } from '../documents/types';

type Product = StoreDocument<'products'>;

/** An SKU that more products share is a placeholder, and identifies none of them. */
const MAX_SKU_PRODUCT_COUNT = 5;

/** A product that someone has restored since the undo is an ordinary one again. */
export const isUndoneProduct = ({ isArchived, isImportUndone }: Product) =>
  isArchived && Boolean(isImportUndone);

/**
 * The store's products by each of the keys that can identify a row, the unarchived ones first. Only its id finds
 * a product of an undone import, so that the file can be imported anew with other answers.
 */
export function indexCatalog(catalog: readonly Product[]) {
  const products = catalog
    .filter((product) => !isUndoneProduct(product))
    .sort((first, second) => Number(first.isArchived) - Number(second.isArchived));
  const byBarcode = new Map<string, Product[]>();
  for (const product of products)
    for (const barcode of getAllBarcodes(product).map(getPlainBarcode))
      byBarcode.set(barcode, [...(byBarcode.get(barcode) ?? []), product]);
  const skuGroups = [...groupBy(products, (product) => product.sku)];
  return {
    byBarcode,
    byId: groupBy(catalog, (product) => product.id),
    bySku: new Map(skuGroups.filter(([, group]) => group.length <= MAX_SKU_PRODUCT_COUNT)),
    byName: groupBy(products, (product) => foldText(product.name)),
  };
}

export type CatalogIndex = ReturnType<typeof indexCatalog>;

export const hasSameName = ({ fields }: ImportedProduct, product: Product) =>
  foldText(fields.name ?? '') === foldText(product.name);

const hasSamePrice = ({ presentations }: ImportedProduct, product: Product) =>
  presentations[0].priceCents === getDefaultPresentation(product).priceCents;

const lacksOtherBarcode = (imported: ImportedProduct, product: Product) =>
  imported.barcodes.length === 0 || product.barcodes.length === 0;

const lacksOtherSku = ({ fields }: ImportedProduct, product: Product) =>
  !fields.sku || !product.sku || fields.sku === product.sku;

/** The products that share a barcode or the SKU with `imported`, each with that `key`. */
function findByKey(imported: ImportedProduct, { byBarcode, bySku }: CatalogIndex) {
  const { sku } = imported.fields;
  const barcodeMatches = imported.barcodes.flatMap((key) =>
    (byBarcode.get(key) ?? [])
      .filter((product) => product.barcodes.map(getPlainBarcode).includes(key))
      .map((product) => ({ product, key, field: 'barcode' as const })),
  );
  const skuMatches = sku
    ? (bySku.get(sku) ?? [])
        .filter((product) => lacksOtherBarcode(imported, product))
        .map((product) => ({ product, key: sku, field: 'sku' as const }))
    : [];
  return [...barcodeMatches, ...skuMatches];
}

/** A short key identifies a product only with a related name, or in a file without names. */
function findByTrustedKey(imported: ImportedProduct, index: CatalogIndex, field: string) {
  const { name } = imported.fields;
  return findByKey(imported, index)
    .filter((match) => match.field === field)
    .filter(({ key, product }) => !name || !isShortKey(key) || areNamesRelated(name, product.name))
    .map(({ product }) => product);
}

const findById = ({ sourceId }: ImportedProduct, { byId }: CatalogIndex) =>
  byId.get(sourceId ?? '') ?? [];

const findByName = (imported: ImportedProduct, { byName }: CatalogIndex) =>
  (byName.get(foldText(imported.fields.name ?? '')) ?? []).filter(
    (product) => lacksOtherBarcode(imported, product) && lacksOtherSku(imported, product),
  );

/** From the most to the least certain. A name or a price distinguishes the rows that share an id, an SKU or a name. */
const MATCHERS: ((imported: ImportedProduct, index: CatalogIndex) => Product[])[] = [
  (imported, index) => findById(imported, index).filter((other) => hasSameName(imported, other)),
  findById,
  (imported, index) => findByTrustedKey(imported, index, 'barcode'),
  (imported, index) =>
    findByTrustedKey(imported, index, 'sku').filter((other) => hasSameName(imported, other)),
  (imported, index) => findByTrustedKey(imported, index, 'sku'),
  (imported, index) => findByName(imported, index).filter((other) => hasSamePrice(imported, other)),
  findByName,
];

/** Pairs each imported product with the store's product that it describes. No product is paired twice. */
export async function matchProducts(
  importedProducts: readonly ImportedProduct[],
  index: CatalogIndex,
  answer: ImportAnswers['reused_key'],
  onSlice: SliceListener,
): Promise<Map<ImportedProduct, Product>> {
  const matches = new Map<ImportedProduct, Product>();
  const matchedIds = new Set<string>();
  const listUnmatched = () => importedProducts.filter((imported) => !matches.has(imported));
  function addMatch(imported: ImportedProduct, product: Product): void {
    matches.set(imported, product);
    matchedIds.add(product.id);
  }

  const passCount = MATCHERS.length + 1;
  const getPassListener = (passIndex: number) =>
    createStageListener(onSlice, passIndex / passCount, (passIndex + 1) / passCount);

  if (index.byId.size === 0) return matches;
  for (const [passIndex, findCandidates] of MATCHERS.entries())
    await forEachInSlices(listUnmatched(), getPassListener(passIndex), (imported) => {
      const product = findCandidates(imported, index).find(({ id }) => !matchedIds.has(id));
      if (product) addMatch(imported, product);
    });

  await forEachInSlices(listUnmatched(), getPassListener(MATCHERS.length), (imported) => {
    const match = findByKey(imported, index).find(({ product }) => !matchedIds.has(product.id));
    if (!match) return;
    imported.readers[0].addAssumption('reused_key', match.field, { otherName: match.product.name });
    if (answer === 'update') addMatch(imported, match.product);
  });
  return matches;
}

/** The keys that identify a new product, from the most to the least certain. */
function getIdentityKey({ sourceId, barcodes: [barcode], fields }: ImportedProduct): string {
  if (sourceId) return `id:${sourceId}`;
  if (barcode && !isShortKey(barcode)) return `barcode:${barcode}`;
  return `name:${foldText(fields.name ?? '')}/sku:${fields.sku ?? barcode ?? ''}`;
}

/** Returns a function that gives a new product the id that another phone would give to the same row. */
export function createProductIdAllocator({ byId }: CatalogIndex) {
  const lastIdsByKey = new Map<string, string>();
  return (imported: ImportedProduct): string => {
    const baseUnit = imported.fields.baseUnit ?? imported.assumedFields.baseUnit ?? 'piece';
    const key = `${baseUnit}/${getIdentityKey(imported)}`;
    const productId = deriveUnusedId(lastIdsByKey.get(key) ?? key, (id) => byId.has(id));
    lastIdsByKey.set(key, productId);
    return productId;
  };
}
