import {
  formatMoney,
  formatPhoneNumber,
  formatQuantityInput,
  getPresentations,
  type CustomerState,
  type ImportField,
  type PlannedCustomer,
  type PlannedProduct,
  type ProductDetails,
  type TierRule,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import { formatStock } from '@/i18n/formatStock';

type Text = string | null | undefined;
/** A label, with its value before and after the import. */
type Comparison = [label: string, before: Text, after: Text];
type Formatters<Record> = Partial<{ [Field in ImportField]: (record: Record) => Text }>;

const formatFlag = (t: TFunction, isSet: boolean) =>
  t(isSet ? 'importExport.export.yes' : 'importExport.export.no');

function compareFields<Record>(
  t: TFunction,
  formatters: Formatters<Record>,
  { before, after }: { before: Record; after: Record },
): Comparison[] {
  return Object.entries(formatters).map(([field, format]) => [
    t(`importExport.fields.${field as ImportField}`),
    format(before),
    format(after),
  ]);
}

/** One line per value that differs: `Precio: $18.00 → $19.50`. */
function formatComparisons(t: TFunction, comparisons: Comparison[]): string {
  const blank = t('importExport.import.noValue');
  return comparisons
    .filter(([, before, after]) => (before || blank) !== (after || blank))
    .map(([label, before, after]) => `${label}: ${before || blank} → ${after || blank}`)
    .join('\n');
}

const getProductFormatters = (t: TFunction): Formatters<ProductDetails> => ({
  name: ({ name }) => name,
  barcode: ({ barcodes }) => barcodes.join(', '),
  sku: ({ sku }) => sku,
  category: ({ category }) => category,
  lowStock: ({ lowStockMilli, baseUnit }) =>
    lowStockMilli === null ? null : formatStock(t, lowStockMilli, baseUnit),
  groupName: ({ variant }) => variant?.groupName,
  size: ({ variant }) => variant?.size,
  color: ({ variant }) => variant?.color,
  taxRate: ({ taxRate }) => taxRate && t(`catalog.taxRates.${taxRate}`),
  ieps: ({ iepsBasisPoints }) => `${iepsBasisPoints / 100}%`,
  scaleCode: ({ scaleCode }) => scaleCode?.toString(),
  satProductKey: ({ satProductKey }) => satProductKey,
  satUnitKey: ({ satUnitKey }) => satUnitKey,
  tracksStock: ({ tracksStock }) => formatFlag(t, tracksStock),
  isOpenPrice: ({ isOpenPrice }) => formatFlag(t, isOpenPrice),
  isFavorite: ({ isFavorite }) => formatFlag(t, isFavorite),
  isPublished: ({ isPublished }) => formatFlag(t, isPublished),
  isArchived: ({ isArchived }) => formatFlag(t, isArchived),
});

/** With several presentations, each label names its own. */
function comparePresentations(t: TFunction, current: ProductDetails, details: ProductDetails) {
  const presentations = getPresentations(details);
  return presentations.flatMap(({ id, ...after }): Comparison[] => {
    const before = current.presentations[id];
    const formatLabel = (field: ImportField) =>
      t(`importExport.fields.${field}`) + (presentations.length > 1 ? ` (${after.label})` : '');
    const price: Comparison = [
      formatLabel('price'),
      before && formatMoney(before.priceCents),
      formatMoney(after.priceCents),
    ];
    if (!before) return [price];
    const formatKind = ({ kind }: typeof after) => t(`catalog.kinds.${kind}`);
    const formatFactor = ({ factorMilli }: typeof after) => formatQuantityInput(factorMilli);
    return [
      price,
      [formatLabel('presentationLabel'), before.label, after.label],
      [formatLabel('presentationKind'), formatKind(before), formatKind(after)],
      [formatLabel('factor'), formatFactor(before), formatFactor(after)],
      [formatLabel('presentationBarcode'), before.barcode, after.barcode],
    ];
  });
}

/** `$48.00 desde 6`. */
export const formatWholesale = (t: TFunction, { unitPriceCents, minQuantityMilli }: TierRule) =>
  t('importExport.import.wholesale', {
    price: formatMoney(unitPriceCents),
    quantity: formatQuantityInput(minQuantityMilli),
  });

/** What the import changes in an existing product. Empty for a new one. */
export function describeProductChanges(t: TFunction, planned: PlannedProduct): string {
  const { current, details, change, currentCostCents, count, wholesale, supplier } = planned;
  if (!current) return '';
  const comparisons = comparePresentations(t, current, details);
  const addComparison = (field: ImportField, before: Text, after: Text) =>
    comparisons.push([t(`importExport.fields.${field}`), before, after]);
  const formatMilli = (milli: number | null) =>
    milli === null ? null : formatStock(t, milli, details.baseUnit);

  if (change?.cost) {
    const before = currentCostCents === null ? null : formatMoney(currentCostCents);
    addComparison('cost', before, formatMoney(change.cost.costCents));
  }
  if (count)
    addComparison('stock', formatMilli(count.currentMilli), formatMilli(count.countedMilli));
  if (wholesale) {
    const before = wholesale.replaced && formatWholesale(t, wholesale.replaced.rule);
    addComparison('wholesalePrice', before, formatWholesale(t, wholesale.terms.rule));
  }
  comparisons.push(
    ...compareFields(t, getProductFormatters(t), { before: current, after: details }),
  );
  const supplierLine = supplier && `${t('importExport.fields.supplier')}: + ${supplier.name}`;
  return [formatComparisons(t, comparisons), supplierLine].filter(Boolean).join('\n');
}

/** What the import changes in an existing customer. Empty for a new one. */
export function describeCustomerChanges(t: TFunction, { before, after }: PlannedCustomer): string {
  const formatters: Formatters<CustomerState> = {
    phoneNumber: ({ phoneNumber }) => phoneNumber && formatPhoneNumber(phoneNumber),
    debt: ({ openingBalanceCents }) => formatMoney(openingBalanceCents),
    creditLimit: ({ creditLimitCents }) => formatMoney(creditLimitCents),
    rfc: ({ taxDetails }) => taxDetails?.rfc,
    legalName: ({ taxDetails }) => taxDetails?.legalName,
    taxRegime: ({ taxDetails }) => taxDetails?.taxRegime,
    zip: ({ taxDetails }) => taxDetails?.zip,
    cfdiUse: ({ taxDetails }) => taxDetails?.cfdiUse,
    isArchived: ({ isArchived }) => formatFlag(t, isArchived),
  };
  return before ? formatComparisons(t, compareFields(t, formatters, { before, after })) : '';
}
