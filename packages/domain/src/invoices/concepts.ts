import type { NamedInvoiceOptions } from './documents';
import { getPersonType, SIMPLIFIED_REGIME } from './satCatalogs';
import { normalizeCfdiText, type Taxpayer } from './taxDetails';
import {
  calculateIsrWithholding,
  extractTaxes,
  summarizeTaxes,
  sumTaxAmounts,
  type GrossAmount,
  type TaxAmount,
} from './taxes';
import type { PresentationKind } from '../catalog/product';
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
import type { Sale } from '../sales/documents';
import { calculateLineSubtotal, type SaleLine } from '../sales/saleLines';

const DEFAULT_SAT_PRODUCT_KEY = '01010101';

const DEFAULT_SAT_UNIT_KEYS: Record<PresentationKind, string> = {
  piece: 'H87',
  kilo: 'KGM',
  halfKilo: 'KGM',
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

/** The part of a line's `amountCents` that has not been returned. */
function getKeptAmount(line: SaleLine, amountCents: Cents): Cents {
  return toCents(amountCents - scaleInteger(amountCents, line.returnedMilli, line.quantityMilli));
}

/** SAT refuses concepts without a value, so free and fully returned lines are left out. */
const getChargedLines = (sale: Sale) =>
  sale.lines.filter((line) => getKeptAmount(line, line.totalCents) > 0);

function calculateConceptAmounts(lines: SaleLine[], itemizesIeps: boolean) {
  const toGrossAmount = (line: SaleLine, amountCents: Cents): GrossAmount => ({
    grossCents: getKeptAmount(line, amountCents),
    taxRate: line.taxRate,
    iepsBasisPoints: itemizesIeps ? line.iepsBasisPoints : 0,
  });
  const charged = extractTaxes(lines.map((line) => toGrossAmount(line, line.totalCents)));
  const undiscounted = extractTaxes(
    lines.map((line) => toGrossAmount(line, calculateLineSubtotal(line))),
  );
  const amountCents = toCents(Math.max(undiscounted.netCents, charged.netCents));
  return {
    amountCents,
    discountCents: toCents(amountCents - charged.netCents),
    transfers: charged.transfers,
  };
}

/** A package is described by its label. Any other line is counted in base units, so a half kilo is 0.5 KGM. */
function describeLine(line: SaleLine, documents: Pick<DocumentReader, 'getDocument'>) {
  const product = line.productId ? documents.getDocument('products', line.productId) : undefined;
  const isPackage = line.presentationKind === 'box' || line.presentationKind === 'other';
  const defaultUnitKey = DEFAULT_SAT_UNIT_KEYS[line.presentationKind];
  const isCountedByWeight = !isPackage && line.baseUnit === 'kg' && defaultUnitKey === 'KGM';
  const keptMilli = line.quantityMilli - line.returnedMilli;
  const description = isPackage ? `${line.name} (${line.presentationLabel})` : line.name;
  return {
    productKey: product?.satProductKey ?? DEFAULT_SAT_PRODUCT_KEY,
    unitKey: (isPackage ? null : product?.satUnitKey) ?? defaultUnitKey,
    description: normalizeCfdiText(description) || 'Artículo',
    quantityMilli: toMilli(
      isCountedByWeight
        ? Math.max(scaleInteger(keptMilli, line.factorMilli, ONE_UNIT), 1)
        : keptMilli,
    ),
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
