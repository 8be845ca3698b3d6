import {
  calculateIsrWithholding,
  extractTaxes,
  summarizeTaxes,
  sumTaxAmounts,
  type TaxAmount,
} from './taxes';
import { AppError } from '../core/errors';
import {
  ONE_UNIT,
  scaleInteger,
  sumCents,
  toCents,
  toMilli,
  type Cents,
  type Milli,
} from '../core/units';
import type { DocumentReader } from '../documents/types';
import { sumDiscounts } from '../pricing/priceCart';
import { isIncomeLine } from '../sales/income';
import { getReturnableQuantity, getUnrefundedLineTotal } from '../sales/refunds';
import type { GrossAmount, NamedInvoiceOptions } from '../shapes/invoices';
import { isMeasuredUnit } from '../shapes/measuredUnits';
import { BASE_PRESENTATION_KINDS, type PresentationKind } from '../shapes/product';
import type { SaleLine } from '../shapes/saleLine';
import type { Sale } from '../shapes/sales';
import { getPersonType, SIMPLIFIED_REGIME } from '../shapes/satCatalogs';
import { normalizeCfdiText, type Taxpayer } from '../shapes/taxDetails';

const DEFAULT_SAT_PRODUCT_KEY = '01010101';

export const DEFAULT_SAT_UNIT_KEYS: Record<PresentationKind, string> = {
  piece: 'H87',
  kilo: 'KGM',
  halfKilo: 'KGM',
  meter: 'MTR',
  liter: 'LTR',
  box: 'XBX',
  other: 'XPK',
};

export interface InvoiceConcept {
  productKey: string;
  unitKey: string;
  receiptNumber: string;
  description: string;
  quantityMilli: Milli;
  /** Before the discount and taxes. */
  amountCents: Cents;
  discountCents: Cents;
  transfers: TaxAmount[];
  withholdings: TaxAmount[];
}

export interface InvoiceTotals {
  subtotalCents: Cents;
  discountCents: Cents;
  transfers: TaxAmount[];
  withholdings: TaxAmount[];
  totalCents: Cents;
}

/** Whether SAT can require the 1.25% ISR withholding: an individual under regime 626 invoices a company. */
export function isWithholdingApplicable(
  issuer: Pick<Taxpayer, 'rfc' | 'taxRegime'> | null,
  receiverRfc: string,
): boolean {
  return (
    issuer?.taxRegime === SIMPLIFIED_REGIME &&
    getPersonType(issuer.rfc) === 'individual' &&
    getPersonType(receiverRfc) === 'company'
  );
}

/** What the unreturned quantity cost before its discount. */
const getKeptSubtotal = (line: SaleLine) =>
  toCents(
    getUnrefundedLineTotal(line) +
      scaleInteger(sumDiscounts([line]), getReturnableQuantity(line), line.quantityMilli),
  );

/** An invoice holds only income. SAT refuses concepts without a value, so free and fully refunded lines are left out too. */
export const getChargedLines = (sale: Sale) =>
  sale.lines.filter((line) => isIncomeLine(line) && getUnrefundedLineTotal(line) > 0);

/** A rate is never guessed. `applyTaxRates` fills in the unset ones that a member has chosen. */
function requireTaxRate({ taxRate }: SaleLine) {
  if (!taxRate) throw new AppError('tax_rate_missing');
  return taxRate;
}

const toGrossAmount = (line: SaleLine, grossCents: Cents, itemizesIeps: boolean): GrossAmount => ({
  grossCents,
  taxRate: requireTaxRate(line),
  iepsBasisPoints: itemizesIeps ? line.iepsBasisPoints : 0,
});

export const listGrossAmounts = (sale: Sale, itemizesIeps: boolean) =>
  getChargedLines(sale).map((line) =>
    toGrossAmount(line, getUnrefundedLineTotal(line), itemizesIeps),
  );

function calculateConceptAmounts(lines: SaleLine[], itemizesIeps: boolean) {
  const extractLineTaxes = (getGrossCents: (line: SaleLine) => Cents) =>
    extractTaxes(lines.map((line) => toGrossAmount(line, getGrossCents(line), itemizesIeps)));
  const charged = extractLineTaxes(getUnrefundedLineTotal);
  const undiscounted = extractLineTaxes(getKeptSubtotal);
  const amountCents = toCents(Math.max(undiscounted.netCents, charged.netCents));
  return {
    amountCents,
    discountCents: toCents(amountCents - charged.netCents),
    transfers: charged.transfers,
  };
}

/** A package is described by its label. A measure is counted in its base unit, so a half kilo is 0.5 KGM. */
function describeLine(line: SaleLine, documents: Pick<DocumentReader, 'getDocument'>) {
  const product = line.productId ? documents.getDocument('products', line.productId) : undefined;
  const isPackage = line.presentationKind === 'box' || line.presentationKind === 'other';
  const defaultUnitKey = DEFAULT_SAT_UNIT_KEYS[line.presentationKind];
  const isInMeasuredBaseUnit =
    isMeasuredUnit(line.baseUnit) &&
    defaultUnitKey === DEFAULT_SAT_UNIT_KEYS[BASE_PRESENTATION_KINDS[line.baseUnit]];
  const factorMilli = isInMeasuredBaseUnit ? line.factorMilli : ONE_UNIT;
  const keptMilli = scaleInteger(getReturnableQuantity(line), factorMilli, ONE_UNIT);
  const name = line.kind === 'commission' ? `Comisión por ${line.name}` : line.name;
  const description = isPackage ? `${name} (${line.presentationLabel})` : name;
  return {
    productKey: product?.satProductKey ?? DEFAULT_SAT_PRODUCT_KEY,
    unitKey: (isPackage ? null : product?.satUnitKey) ?? defaultUnitKey,
    description: normalizeCfdiText(description) || 'Artículo',
    // Returns on two phones can round to a centavo short of a full refund, and SAT refuses a zero quantity.
    quantityMilli: toMilli(Math.max(keptMilli, 1)),
  };
}

/** Returns one concept per sale line. */
export function buildNamedConcepts(
  sales: readonly Sale[],
  options: Pick<NamedInvoiceOptions, 'itemizesIeps' | 'withholdsIsr'>,
  documents: Pick<DocumentReader, 'getDocument'>,
): InvoiceConcept[] {
  return sales.flatMap((sale) =>
    getChargedLines(sale).map((line) => {
      const amounts = calculateConceptAmounts([line], options.itemizesIeps);
      const netCents = toCents(amounts.amountCents - amounts.discountCents);
      return {
        ...describeLine(line, documents),
        ...amounts,
        receiptNumber: sale.receiptNumber,
        withholdings: options.withholdsIsr ? [calculateIsrWithholding(netCents)] : [],
      };
    }),
  );
}

/** Returns one concept per sale. A global invoice always itemizes IEPS. */
export function buildGlobalConcepts(sales: readonly Sale[]): InvoiceConcept[] {
  return sales.map((sale) => ({
    ...calculateConceptAmounts(getChargedLines(sale), true),
    productKey: DEFAULT_SAT_PRODUCT_KEY,
    unitKey: 'ACT',
    receiptNumber: sale.receiptNumber,
    description: 'Venta',
    quantityMilli: ONE_UNIT,
    withholdings: [],
  }));
}

export function calculateInvoiceTotals(concepts: readonly InvoiceConcept[]): InvoiceTotals {
  const subtotalCents = sumCents(concepts.map((concept) => concept.amountCents));
  const discountCents = sumCents(concepts.map((concept) => concept.discountCents));
  const transfers = summarizeTaxes(concepts.flatMap((concept) => concept.transfers));
  const withholdings = summarizeTaxes(concepts.flatMap((concept) => concept.withholdings));
  const totalCents = toCents(
    subtotalCents - discountCents + sumTaxAmounts(transfers) - sumTaxAmounts(withholdings),
  );
  return { subtotalCents, discountCents, transfers, withholdings, totalCents };
}

/** The concept's value per unit in millionths of a peso, which is the precision that SAT allows. */
export function calculateUnitValueMicros(concept: InvoiceConcept): number {
  return scaleInteger(concept.amountCents, 10_000 * ONE_UNIT, concept.quantityMilli);
}
