import { findTaxViolation, readValue, sumValues } from './amountRules';
import { findElements, getAttribute } from '../../../functions/src/invoices/cfdi/xml';

// SAT's rules for Pagos 2.0, checked on the XML's text. A code is the first of its group of rules.

/** The rate as `TasaOCuotaP` states it, by the suffix of its attributes in `Totales`. */
const IVA_RATES = { 16: '0.160000', 8: '0.080000', 0: '0.000000', Exento: '' };

const getPaidTaxes = (payment: Element, path: string) =>
  findElements(payment, `DoctoRelacionado/ImpuestosDR/${path}`);

function hasFixedValues(root: Element): boolean {
  const values = ['SubTotal', 'Total', 'Moneda', 'FormaPago', 'MetodoPago'].map((name) =>
    getAttribute(root, name),
  );
  return values.join() === '0,0,XXX,,' && findElements(root, 'Impuestos').length === 0;
}

function hasConsistentBalances(payment: Element): boolean {
  const invoices = findElements(payment, 'DoctoRelacionado');
  const isConsistent = (invoice: Element) =>
    readValue(invoice, 'ImpPagado') > 0n &&
    readValue(invoice, 'ImpSaldoAnt') >= readValue(invoice, 'ImpPagado') &&
    readValue(invoice, 'ImpSaldoAnt') - readValue(invoice, 'ImpPagado') ===
      readValue(invoice, 'ImpSaldoInsoluto');
  return (
    getAttribute(payment, 'FormaDePagoP') !== '99' &&
    invoices.every(isConsistent) &&
    sumValues(invoices, 'ImpPagado') <= readValue(payment, 'Monto')
  );
}

function hasValidTaxes(payment: Element): boolean {
  const transfers = getPaidTaxes(payment, 'TrasladosDR/TrasladoDR');
  const taxes = [...transfers, ...getPaidTaxes(payment, 'RetencionesDR/RetencionDR')];
  return transfers.length > 0 && taxes.every((tax) => !findTaxViolation(tax, 'DR'));
}

function hasMatchingTaxSums(payment: Element): boolean {
  return findElements(payment, 'ImpuestosP/TrasladosP/TrasladoP').every((sum) => {
    const transfers = getPaidTaxes(payment, 'TrasladosDR/TrasladoDR').filter((tax) =>
      ['Impuesto', 'TasaOCuota'].every(
        (name) => getAttribute(tax, `${name}DR`) === getAttribute(sum, `${name}P`),
      ),
    );
    return ['Base', 'Importe'].every(
      (name) => readValue(sum, `${name}P`) === sumValues(transfers, `${name}DR`),
    );
  });
}

function hasMatchingTotals(complement: Element): boolean {
  const [totals] = findElements(complement, 'Totales');
  const matchesRate = ([suffix, rate]: [string, string]) => {
    const sums = findElements(complement, 'Pago/ImpuestosP/TrasladosP/TrasladoP').filter(
      (sum) =>
        getAttribute(sum, 'ImpuestoP') === '002' && getAttribute(sum, 'TasaOCuotaP') === rate,
    );
    return (
      readValue(totals, `TotalTrasladosBaseIVA${suffix}`) === sumValues(sums, 'BaseP') &&
      readValue(totals, `TotalTrasladosImpuestoIVA${suffix}`) === sumValues(sums, 'ImporteP')
    );
  };
  const withholdings = findElements(complement, 'Pago/ImpuestosP/RetencionesP/RetencionP');
  return (
    Object.entries(IVA_RATES).every(matchesRate) &&
    readValue(totals, 'TotalRetencionesISR') === sumValues(withholdings, 'ImporteP') &&
    readValue(totals, 'MontoTotalPagos') === sumValues(findElements(complement, 'Pago'), 'Monto')
  );
}

/** Returns the code of the first rule that a Comprobante of type `P` breaks. */
export function findPaymentViolation(root: Element): string | undefined {
  const [complement] = findElements(root, 'Complemento/Pagos');
  if (!complement || !hasFixedValues(root)) return 'CRP20101';
  const payments = findElements(complement, 'Pago');
  if (!payments.every(hasConsistentBalances)) return 'CRP20217';
  if (!payments.every(hasValidTaxes)) return 'CRP20246';
  if (!payments.every(hasMatchingTaxSums)) return 'CRP20268';
  return hasMatchingTotals(complement) ? undefined : 'CRP20204';
}
