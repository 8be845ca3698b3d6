import {
  BASE_PRESENTATION_KINDS,
  formatMoneyInput,
  formatQuantityInput,
  getBaseUnitCost,
  getKnownQuantity,
  getPresentations,
  sortByName,
  type ImportField,
  type Presentation,
  type StoreDocument,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import { formatCodeCell, formatCsv, type CsvColumn } from './csv';
import type { Workspace } from '../Workspace';

type Product = StoreDocument<'products'>;

interface ProductRecord {
  product: Product;
  presentation: Presentation;
  isFirstRow: boolean;
}

type GetCell = CsvColumn<ProductRecord>[1];

/** Leaves the cell blank on the rows of further presentations, so that sums count each product once. */
const onFirstRow =
  (getCell: (product: Product) => ReturnType<GetCell>): GetCell =>
  ({ product, isFirstRow }) =>
    isFirstRow ? getCell(product) : null;

/** One row per presentation, with the headers that the import recognises. */
export function exportProducts(workspace: Workspace, t: TFunction): string {
  const { documents } = workspace;
  const formatFlag = (isSet: boolean) =>
    t(isSet ? 'importExport.export.yes' : 'importExport.export.no');

  const cellGetters: Partial<Record<ImportField, GetCell>> = {
    name: ({ product }) => product.name,
    barcode: onFirstRow(({ barcodes }) => formatCodeCell(barcodes.join('|'))),
    category: onFirstRow(({ category }) => category),
    price: ({ presentation }) => formatMoneyInput(presentation.priceCents),
    cost: onFirstRow((product) => {
      const costCents = getBaseUnitCost(product, workspace.documents) ?? null;
      return costCents ? formatMoneyInput(costCents) : null;
    }),
    stock: onFirstRow(({ id, tracksStock }) => {
      const quantityMilli = getKnownQuantity(documents.getDocument('stock', id));
      return tracksStock && quantityMilli !== undefined ? formatQuantityInput(quantityMilli) : null;
    }),
    lowStock: onFirstRow(({ lowStockMilli }) =>
      lowStockMilli === null ? null : formatQuantityInput(lowStockMilli),
    ),
    unit: onFirstRow(({ baseUnit }) => t(`catalog.kinds.${BASE_PRESENTATION_KINDS[baseUnit]}`)),
    presentationLabel: ({ presentation }) => presentation.label,
    presentationKind: ({ presentation }) => t(`catalog.kinds.${presentation.kind}`),
    factor: ({ presentation }) => formatQuantityInput(presentation.factorMilli),
    presentationBarcode: ({ presentation }) => formatCodeCell(presentation.barcode),
    sku: onFirstRow(({ sku }) => formatCodeCell(sku)),
    scaleCode: onFirstRow(({ scaleCode }) => scaleCode?.toString()),
    groupName: onFirstRow(({ variant }) => variant?.groupName),
    size: onFirstRow(({ variant }) => formatCodeCell(variant?.size)),
    color: onFirstRow(({ variant }) => variant?.color),
    taxRate: onFirstRow(({ taxRate }) => taxRate && t(`catalog.taxRates.${taxRate}`)),
    ieps: onFirstRow(({ iepsBasisPoints }) => `${iepsBasisPoints / 100}%`),
    satProductKey: onFirstRow(({ satProductKey }) => formatCodeCell(satProductKey)),
    satUnitKey: onFirstRow(({ satUnitKey }) => formatCodeCell(satUnitKey)),
    tracksStock: onFirstRow(({ tracksStock }) => formatFlag(tracksStock)),
    isOpenPrice: onFirstRow(({ isOpenPrice }) => formatFlag(isOpenPrice)),
    isFavorite: onFirstRow(({ isFavorite }) => formatFlag(isFavorite)),
    isPublished: onFirstRow(({ isPublished }) => formatFlag(isPublished)),
    isArchived: onFirstRow(({ isArchived }) => formatFlag(isArchived)),
    groupKey: onFirstRow(({ variant }) => variant?.groupId),
    productId: ({ product }) => product.id,
  };

  const records = sortByName(documents.getDocuments('products')).flatMap((product) =>
    getPresentations(product).map((presentation, index) => ({
      product,
      presentation,
      isFirstRow: index === 0,
    })),
  );
  return formatCsv(
    records,
    Object.entries(cellGetters).map(([field, getCell]) => [
      t(`importExport.fields.${field as ImportField}`),
      getCell,
    ]),
  );
}
