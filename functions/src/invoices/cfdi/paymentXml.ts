import {
  formatMoneyInput,
  sumTaxAmounts,
  type CfdiPayment,
  type TaxAmount,
} from '@marchante/domain';

import { appendList, getTaxAttributes, getWithholdingTotalAttributes } from './taxXml';
import { appendElement, setAttributes } from './xml';

export const PAYMENTS_NAMESPACE = 'http://www.sat.gob.mx/Pagos20';
export const PAYMENTS_SCHEMA_URL = 'http://www.sat.gob.mx/sitio_internet/cfd/Pagos/Pagos20.xsd';

/** The complement names a tax's attributes as the invoice does, followed by `DR` or `P`. */
const addSuffix = (attributes: Record<string, string>, suffix: 'DR' | 'P') =>
  Object.fromEntries(Object.entries(attributes).map(([name, value]) => [name + suffix, value]));

function getIvaTotals({ rateBasisPoints, baseCents, amountCents }: TaxAmount): [string, string][] {
  if (rateBasisPoints === null)
    return [['TotalTrasladosBaseIVAExento', formatMoneyInput(baseCents)]];
  const percent = rateBasisPoints / 100;
  return [
    [`TotalTrasladosBaseIVA${percent}`, formatMoneyInput(baseCents)],
    [`TotalTrasladosImpuestoIVA${percent}`, formatMoneyInput(amountCents)],
  ];
}

function getTotalAttributes({ transfers, withholdings, amountCents }: CfdiPayment) {
  return {
    TotalRetencionesISR:
      withholdings.length > 0 ? formatMoneyInput(sumTaxAmounts(withholdings)) : undefined,
    ...Object.fromEntries(transfers.filter(({ tax }) => tax === 'iva').flatMap(getIvaTotals)),
    MontoTotalPagos: formatMoneyInput(amountCents),
  };
}

function appendPaidInvoice(parent: Element, payment: CfdiPayment): void {
  const { invoice, transfers, withholdings } = payment;
  const element = appendElement(parent, 'DoctoRelacionado', {
    IdDocumento: invoice.uuid,
    Serie: invoice.series,
    Folio: String(invoice.folio),
    MonedaDR: 'MXN',
    EquivalenciaDR: '1',
    NumParcialidad: String(payment.installmentNumber),
    ImpSaldoAnt: formatMoneyInput(payment.previousBalanceCents),
    ImpPagado: formatMoneyInput(payment.amountCents),
    ImpSaldoInsoluto: formatMoneyInput(payment.remainingBalanceCents),
    ObjetoImpDR: '02',
  });
  const getAttributes = (tax: TaxAmount) => addSuffix(getTaxAttributes(tax), 'DR');
  const taxes = appendElement(element, 'ImpuestosDR');
  appendList(taxes, ['RetencionesDR', 'RetencionDR'], withholdings.map(getAttributes));
  appendList(taxes, ['TrasladosDR', 'TrasladoDR'], transfers.map(getAttributes));
}

function appendPaymentTaxes(parent: Element, { transfers, withholdings }: CfdiPayment): void {
  const taxes = appendElement(parent, 'ImpuestosP');
  appendList(
    taxes,
    ['RetencionesP', 'RetencionP'],
    withholdings.map((tax) => addSuffix(getWithholdingTotalAttributes(tax), 'P')),
  );
  appendList(
    taxes,
    ['TrasladosP', 'TrasladoP'],
    transfers.map((tax) => addSuffix(getTaxAttributes(tax), 'P')),
  );
}

/** Appends the fixed concept and the Pagos 2.0 complement of a Comprobante of type `P`. */
export function appendPaymentBody(root: Element, payment: CfdiPayment, paymentForm: string): void {
  appendElement(appendElement(root, 'Conceptos'), 'Concepto', {
    ClaveProdServ: '84111506',
    Cantidad: '1',
    ClaveUnidad: 'ACT',
    Descripcion: 'Pago',
    ValorUnitario: '0',
    Importe: '0',
    ObjetoImp: '01',
  });
  const payments = root.ownerDocument.createElementNS(PAYMENTS_NAMESPACE, 'pago20:Pagos');
  appendElement(root, 'Complemento').appendChild(setAttributes(payments, { Version: '2.0' }));
  appendElement(payments, 'Totales', getTotalAttributes(payment));
  const element = appendElement(payments, 'Pago', {
    FechaPago: payment.paidAt,
    FormaDePagoP: paymentForm,
    MonedaP: 'MXN',
    TipoCambioP: '1',
    Monto: formatMoneyInput(payment.amountCents),
  });
  appendPaidInvoice(element, payment);
  appendPaymentTaxes(element, payment);
}
