import { sign } from 'node:crypto';

import {
  calculateUnitValueMicros,
  formatMoneyInput,
  isDeferredCfdi,
  sumTaxAmounts,
  type Cfdi,
  type CfdiStamp,
  type InvoiceConcept,
  type InvoiceTotals,
  type TaxAmount,
} from '@marchante/domain';

import { buildCadena } from './cadena';
import { appendPaymentBody, PAYMENTS_NAMESPACE, PAYMENTS_SCHEMA_URL } from './paymentXml';
import type { Seal } from './seal';
import { appendList, getTaxAttributes, getWithholdingTotalAttributes } from './taxXml';
import {
  appendElement,
  createRootElement,
  findElements,
  getAttribute,
  parseXml,
  serializeXml,
  setAttributes,
} from './xml';

const CFDI_NAMESPACE = 'http://www.sat.gob.mx/cfd/4';
const CFDI_SCHEMA_URL = 'http://www.sat.gob.mx/sitio_internet/cfd/4/cfdv40.xsd';
const XMLNS_NAMESPACE = 'http://www.w3.org/2000/xmlns/';
const XSI_NAMESPACE = 'http://www.w3.org/2001/XMLSchema-instance';

const formatOptionalMoney = (cents: number) => (cents > 0 ? formatMoneyInput(cents) : undefined);

function appendConcept(parent: Element, concept: InvoiceConcept): void {
  const element = appendElement(parent, 'Concepto', {
    ClaveProdServ: concept.productKey,
    NoIdentificacion: concept.receiptNumber,
    Cantidad: (concept.quantityMilli / 1000).toFixed(3),
    ClaveUnidad: concept.unitKey,
    Descripcion: concept.description,
    ValorUnitario: (calculateUnitValueMicros(concept) / 1_000_000).toFixed(6),
    Importe: formatMoneyInput(concept.amountCents),
    Descuento: formatOptionalMoney(concept.discountCents),
    ObjetoImp: '02',
  });
  const taxes = appendElement(element, 'Impuestos');
  appendList(taxes, ['Traslados', 'Traslado'], concept.transfers.map(getTaxAttributes));
  appendList(taxes, ['Retenciones', 'Retencion'], concept.withholdings.map(getTaxAttributes));
}

function appendTaxSummary(root: Element, { transfers, withholdings }: InvoiceTotals): void {
  const formatTotal = (taxes: TaxAmount[]) =>
    taxes.some((tax) => tax.rateBasisPoints !== null)
      ? formatMoneyInput(sumTaxAmounts(taxes))
      : undefined;
  const summary = appendElement(root, 'Impuestos', {
    TotalImpuestosRetenidos: formatTotal(withholdings),
    TotalImpuestosTrasladados: formatTotal(transfers),
  });
  appendList(
    summary,
    ['Retenciones', 'Retencion'],
    withholdings.map(getWithholdingTotalAttributes),
  );
  appendList(summary, ['Traslados', 'Traslado'], transfers.map(getTaxAttributes));
}

/** SAT requires a complement's namespace and schema on the root. */
function createComprobante({ payment }: Cfdi): Element {
  const root = createRootElement(CFDI_NAMESPACE, 'cfdi:Comprobante');
  const schemaLocations = [CFDI_NAMESPACE, CFDI_SCHEMA_URL];
  if (payment) {
    root.setAttributeNS(XMLNS_NAMESPACE, 'xmlns:pago20', PAYMENTS_NAMESPACE);
    schemaLocations.push(PAYMENTS_NAMESPACE, PAYMENTS_SCHEMA_URL);
  }
  root.setAttributeNS(XSI_NAMESPACE, 'xsi:schemaLocation', schemaLocations.join(' '));
  return root;
}

function getTypeAttributes(cfdi: Cfdi) {
  const { totals } = cfdi;
  if (cfdi.payment) return { SubTotal: '0', Moneda: 'XXX', Total: '0', TipoDeComprobante: 'P' };
  return {
    FormaPago: cfdi.paymentForm,
    SubTotal: formatMoneyInput(totals.subtotalCents),
    Descuento: formatOptionalMoney(totals.discountCents),
    Moneda: 'MXN',
    Total: formatMoneyInput(totals.totalCents),
    TipoDeComprobante: cfdi.creditedUuid ? 'E' : 'I',
    MetodoPago: isDeferredCfdi(cfdi) ? 'PPD' : 'PUE',
  };
}

function appendRelation(root: Element, relationKey: string, uuid: string): void {
  const relations = appendElement(root, 'CfdiRelacionados', { TipoRelacion: relationKey });
  appendElement(relations, 'CfdiRelacionado', { UUID: uuid });
}

function appendSalesBody(root: Element, { concepts, totals }: Cfdi): void {
  const list = appendElement(root, 'Conceptos');
  for (const concept of concepts) appendConcept(list, concept);
  appendTaxSummary(root, totals);
}

function buildComprobante(cfdi: Cfdi): Element {
  const { issuer, receiver, globalInformation, replacedUuid, creditedUuid, payment } = cfdi;
  const root = createComprobante(cfdi);
  setAttributes(root, {
    Version: '4.0',
    Serie: cfdi.series,
    Folio: String(cfdi.folio),
    Fecha: cfdi.issuedAt,
    NoCertificado: cfdi.certificateNumber,
    ...getTypeAttributes(cfdi),
    Exportacion: '01',
    LugarExpedicion: issuer.zip,
  });
  if (globalInformation) {
    appendElement(root, 'InformacionGlobal', {
      Periodicidad: globalInformation.periodicityKey,
      Meses: globalInformation.monthsKey,
      Año: globalInformation.year,
    });
  }
  if (replacedUuid) appendRelation(root, '04', replacedUuid);
  if (creditedUuid) appendRelation(root, '01', creditedUuid);
  appendElement(root, 'Emisor', {
    Rfc: issuer.rfc,
    Nombre: issuer.legalName,
    RegimenFiscal: issuer.taxRegime,
  });
  appendElement(root, 'Receptor', {
    Rfc: receiver.rfc,
    Nombre: receiver.legalName,
    DomicilioFiscalReceptor: receiver.zip,
    RegimenFiscalReceptor: receiver.taxRegime,
    UsoCFDI: receiver.cfdiUse,
  });
  if (payment) appendPaymentBody(root, payment, cfdi.paymentForm);
  else appendSalesBody(root, cfdi);
  return root;
}

export interface SealedXml {
  xml: string;
  /** The `Sello` attribute. */
  signature: string;
}

export function buildSealedXml(cfdi: Cfdi, { certificate, privateKey }: Seal): SealedXml {
  const root = buildComprobante(cfdi);
  const signature = sign('sha256', Buffer.from(buildCadena(root)), privateKey).toString('base64');
  setAttributes(root, { Sello: signature, Certificado: certificate.raw.toString('base64') });
  return { xml: serializeXml(root), signature };
}

/** Throws unless `stampedXml` holds a stamp over the document whose `Sello` is `signature`. */
export function readStamp(stampedXml: string, signature: string): CfdiStamp {
  const [stamp] = findElements(parseXml(stampedXml), 'Complemento/TimbreFiscalDigital');
  if (!stamp || !getAttribute(stamp, 'UUID') || getAttribute(stamp, 'SelloCFD') !== signature)
    throw new Error('The stamped XML has no TimbreFiscalDigital for the sealed document');
  return {
    uuid: getAttribute(stamp, 'UUID').toUpperCase(),
    stampedAt: getAttribute(stamp, 'FechaTimbrado'),
    providerRfc: getAttribute(stamp, 'RfcProvCertif'),
    issuerSeal: signature,
    satCertificateNumber: getAttribute(stamp, 'NoCertificadoSAT'),
    satSeal: getAttribute(stamp, 'SelloSAT'),
    cadena: buildCadena(stamp),
  };
}
