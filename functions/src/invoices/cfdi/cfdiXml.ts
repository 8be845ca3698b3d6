import { sign } from 'node:crypto';

import {
  calculateUnitValueMicros,
  formatMoneyInput,
  sumTaxAmounts,
  type Cfdi,
  type CfdiStamp,
  type InvoiceConcept,
  type InvoiceTotals,
  type TaxAmount,
} from '@marchante/domain';

import { buildCadena } from './cadena';
import type { Seal } from './seal';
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
const XSI_NAMESPACE = 'http://www.w3.org/2001/XMLSchema-instance';

const TAX_KEYS: Record<TaxAmount['tax'], string> = { isr: '001', iva: '002', ieps: '003' };

const formatOptionalMoney = (cents: number) => (cents > 0 ? formatMoneyInput(cents) : undefined);

function getTaxAttributes({ tax, rateBasisPoints, baseCents, amountCents }: TaxAmount) {
  const common = { Base: formatMoneyInput(baseCents), Impuesto: TAX_KEYS[tax] };
  if (rateBasisPoints === null) return { ...common, TipoFactor: 'Exento' };
  return {
    ...common,
    TipoFactor: 'Tasa',
    TasaOCuota: (rateBasisPoints / 10_000).toFixed(6),
    Importe: formatMoneyInput(amountCents),
  };
}

/** Appends nothing for an empty list, which the schema forbids. */
function appendList(
  parent: Element,
  [listName, entryName]: [string, string],
  entries: Record<string, string>[],
): void {
  if (entries.length === 0) return;
  const list = appendElement(parent, listName);
  for (const attributes of entries) appendElement(list, entryName, attributes);
}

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
    withholdings.map(({ tax, amountCents }) => ({
      Impuesto: TAX_KEYS[tax],
      Importe: formatMoneyInput(amountCents),
    })),
  );
  appendList(summary, ['Traslados', 'Traslado'], transfers.map(getTaxAttributes));
}

function buildComprobante(cfdi: Cfdi): Element {
  const { issuer, receiver, totals, globalInformation, replacedUuid } = cfdi;
  const root = createRootElement(CFDI_NAMESPACE, 'cfdi:Comprobante');
  root.setAttributeNS(XSI_NAMESPACE, 'xsi:schemaLocation', `${CFDI_NAMESPACE} ${CFDI_SCHEMA_URL}`);
  setAttributes(root, {
    Version: '4.0',
    Serie: cfdi.series,
    Folio: String(cfdi.folio),
    Fecha: cfdi.issuedAt,
    FormaPago: cfdi.paymentForm,
    NoCertificado: cfdi.certificateNumber,
    SubTotal: formatMoneyInput(totals.subtotalCents),
    Descuento: formatOptionalMoney(totals.discountCents),
    Moneda: 'MXN',
    Total: formatMoneyInput(totals.totalCents),
    TipoDeComprobante: 'I',
    Exportacion: '01',
    MetodoPago: 'PUE',
    LugarExpedicion: issuer.zip,
  });
  if (globalInformation) {
    appendElement(root, 'InformacionGlobal', {
      Periodicidad: globalInformation.periodicityKey,
      Meses: globalInformation.monthsKey,
      Año: globalInformation.year,
    });
  }
  if (replacedUuid) {
    const relations = appendElement(root, 'CfdiRelacionados', { TipoRelacion: '04' });
    appendElement(relations, 'CfdiRelacionado', { UUID: replacedUuid });
  }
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
  const concepts = appendElement(root, 'Conceptos');
  for (const concept of cfdi.concepts) appendConcept(concepts, concept);
  appendTaxSummary(root, totals);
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
