import { groupBy } from '@marchante/domain';

import { findElements, getAttribute } from '../../../functions/src/invoices/cfdi/xml';

// SAT's arithmetic rules, checked on the XML's text and independent of the code that wrote it.

/** Decimals are held as integers with 12 decimal places, so SAT's epsilon is 1. */
const DECIMAL_COUNT = 12;
const ONE = 10n ** BigInt(DECIMAL_COUNT);
const IVA_RATES = ['0.160000', '0.080000', '0.000000'];

interface Decimal {
  value: bigint;
  /** One unit of the last written decimal. */
  step: bigint;
}

function readDecimal(element: Element | undefined, name: string): Decimal {
  const [whole = '', fraction = ''] = getAttribute(element, name).split('.');
  return {
    value: BigInt(whole + fraction.padEnd(DECIMAL_COUNT, '0')),
    step: 10n ** BigInt(DECIMAL_COUNT - fraction.length),
  };
}

export const readValue = (element: Element | undefined, name: string) =>
  readDecimal(element, name).value;

export const sumValues = (elements: Element[], name: string) =>
  elements.reduce((sum, element) => sum + readValue(element, name), 0n);

const getLowerBound = ({ value, step }: Decimal) => value - step / 2n;
const getUpperBound = ({ value, step }: Decimal) => value + step / 2n - 1n;

/** The products have 24 decimal places. The lower one is truncated and the upper one rounded up. */
function isWithinLimits(amount: Decimal, lowerProduct: bigint, upperProduct: bigint): boolean {
  const step = amount.step * ONE;
  const stepCount = amount.value / amount.step;
  return lowerProduct / step <= stepCount && stepCount <= (upperProduct + step - 1n) / step;
}

/** `suffix` follows each attribute's name in a payment complement. */
export function findTaxViolation(tax: Element, suffix = ''): string | undefined {
  const [rateName, amountName] = [`TasaOCuota${suffix}`, `Importe${suffix}`];
  const base = readDecimal(tax, `Base${suffix}`);
  if (base.value <= 0n) return 'CFDI40174';
  if (getAttribute(tax, `TipoFactor${suffix}`) === 'Exento')
    return tax.hasAttribute(rateName) || tax.hasAttribute(amountName) ? 'CFDI40177' : undefined;
  if (!tax.hasAttribute(rateName) || !tax.hasAttribute(amountName)) return 'CFDI40178';
  if (
    getAttribute(tax, `Impuesto${suffix}`) === '002' &&
    !IVA_RATES.includes(getAttribute(tax, rateName))
  )
    return 'CFDI40179';
  const rate = readValue(tax, rateName);
  const amount = readDecimal(tax, amountName);
  return isWithinLimits(amount, getLowerBound(base) * rate, getUpperBound(base) * rate)
    ? undefined
    : 'CFDI40180';
}

const getTransfers = (parent: Element) => findElements(parent, 'Impuestos/Traslados/Traslado');
const getWithholdings = (parent: Element) =>
  findElements(parent, 'Impuestos/Retenciones/Retencion');

function findConceptViolation(concept: Element): string | undefined {
  const quantity = readDecimal(concept, 'Cantidad');
  const unitValue = readDecimal(concept, 'ValorUnitario');
  const amount = readDecimal(concept, 'Importe');
  const lowerProduct = getLowerBound(quantity) * getLowerBound(unitValue);
  const upperProduct = getUpperBound(quantity) * getUpperBound(unitValue);
  if (unitValue.value <= 0n) return 'CFDI40166';
  if (!isWithinLimits(amount, lowerProduct, upperProduct)) return 'CFDI40167';
  if (getTransfers(concept).length === 0) return 'CFDI40171';
  return [...getTransfers(concept), ...getWithholdings(concept)]
    .map((tax) => findTaxViolation(tax))
    .find(Boolean);
}

function findSummaryViolation(root: Element, concepts: Element[]): string | undefined {
  const getRateKey = (tax: Element) =>
    ['Impuesto', 'TipoFactor', 'TasaOCuota'].map((name) => getAttribute(tax, name)).join('/');
  const groups = groupBy(concepts.flatMap(getTransfers), getRateKey);
  const summaries = getTransfers(root);
  if (summaries.map(getRateKey).sort().join() !== [...groups.keys()].sort().join())
    return 'CFDI40218';

  const differsFromConcepts = (name: string) =>
    summaries.some(
      (summary) =>
        readValue(summary, name) !== sumValues(groups.get(getRateKey(summary)) ?? [], name),
    );
  if (differsFromConcepts('Base')) return 'CFDI40215';
  return differsFromConcepts('Importe') ? 'CFDI40216' : undefined;
}

function findTotalViolation(root: Element, concepts: Element[]): string | undefined {
  const [taxes] = findElements(root, 'Impuestos');
  const subtotal = sumValues(concepts, 'Importe');
  const discount = sumValues(concepts, 'Descuento');
  const transferred = sumValues(getTransfers(root), 'Importe');
  const withheld = sumValues(concepts.flatMap(getWithholdings), 'Importe');
  if (readValue(root, 'SubTotal') !== subtotal) return 'CFDI40108';
  if (readValue(root, 'Descuento') !== discount) return 'CFDI40111';
  if (readValue(taxes, 'TotalImpuestosTrasladados') !== transferred) return 'CFDI40205';
  if (readValue(taxes, 'TotalImpuestosRetenidos') !== withheld) return 'CFDI40203';
  const total = subtotal - discount + transferred - withheld;
  return readValue(root, 'Total') === total ? undefined : 'CFDI40119';
}

/** Returns the code of the first arithmetic rule that the Comprobante breaks. */
export function findAmountViolation(root: Element): string | undefined {
  const concepts = findElements(root, 'Conceptos/Concepto');
  return (
    concepts.map(findConceptViolation).find(Boolean) ??
    findSummaryViolation(root, concepts) ??
    findTotalViolation(root, concepts)
  );
}
