import { findElements, getChildElements } from './xml';

const TAX_ATTRIBUTES = 'Base Impuesto TipoFactor TasaOCuota Importe';
const PAID_INVOICE_TAX_ATTRIBUTES = 'BaseDR ImpuestoDR TipoFactorDR TasaOCuotaDR ImporteDR';

/** The signed attributes of each element that we write, in the order of SAT's XSLT. */
const SIGNED_ATTRIBUTES: Record<string, string> = {
  Comprobante:
    'Version Serie Folio Fecha FormaPago NoCertificado SubTotal Descuento Moneda Total TipoDeComprobante Exportacion MetodoPago LugarExpedicion',
  InformacionGlobal: 'Periodicidad Meses Año',
  CfdiRelacionados: 'TipoRelacion',
  CfdiRelacionado: 'UUID',
  Emisor: 'Rfc Nombre RegimenFiscal',
  Receptor: 'Rfc Nombre DomicilioFiscalReceptor RegimenFiscalReceptor UsoCFDI',
  Concepto:
    'ClaveProdServ NoIdentificacion Cantidad ClaveUnidad Descripcion ValorUnitario Importe Descuento ObjetoImp',
  Traslado: TAX_ATTRIBUTES,
  Retencion: TAX_ATTRIBUTES,
  Pagos: 'Version',
  Totales:
    'TotalRetencionesISR TotalTrasladosBaseIVA16 TotalTrasladosImpuestoIVA16 TotalTrasladosBaseIVA8 TotalTrasladosImpuestoIVA8 TotalTrasladosBaseIVA0 TotalTrasladosImpuestoIVA0 TotalTrasladosBaseIVAExento MontoTotalPagos',
  Pago: 'FechaPago FormaDePagoP MonedaP TipoCambioP Monto',
  DoctoRelacionado:
    'IdDocumento Serie Folio MonedaDR EquivalenciaDR NumParcialidad ImpSaldoAnt ImpPagado ImpSaldoInsoluto ObjetoImpDR',
  RetencionDR: PAID_INVOICE_TAX_ATTRIBUTES,
  TrasladoDR: PAID_INVOICE_TAX_ATTRIBUTES,
  RetencionP: 'ImpuestoP ImporteP',
  TrasladoP: 'BaseP ImpuestoP TipoFactorP TasaOCuotaP ImporteP',
  TimbreFiscalDigital: 'Version UUID FechaTimbrado RfcProvCertif Leyenda SelloCFD NoCertificadoSAT',
};

function getValues(element: Element, attributeNames: string): string[] {
  return attributeNames
    .split(' ')
    .flatMap((name) => element.getAttributeNode(name)?.value ?? [])
    .map((value) => value.replace(/[ \t\r\n]+/g, ' ').replace(/^ | $/g, ''));
}

/** Unlike every other attribute, each tax total follows the elements that it sums. */
function collectTaxSummaryValues(summary: Element): string[] {
  return [
    ...findElements(summary, 'Retenciones').flatMap(collectValues),
    ...getValues(summary, 'TotalImpuestosRetenidos'),
    ...findElements(summary, 'Traslados').flatMap(collectValues),
    ...getValues(summary, 'TotalImpuestosTrasladados'),
  ];
}

function collectValues(element: Element): string[] {
  // The stamp is added after sealing.
  if (element.localName === 'Complemento')
    return findElements(element, 'Pagos').flatMap(collectValues);
  if (
    element.localName === 'Impuestos' &&
    element.parentNode === element.ownerDocument.documentElement
  )
    return collectTaxSummaryValues(element);
  return [
    ...getValues(element, SIGNED_ATTRIBUTES[element.localName] ?? ''),
    ...getChildElements(element).flatMap(collectValues),
  ];
}

/** Returns the cadena original of a Comprobante or a TimbreFiscalDigital: the text that its seal signs. */
export const buildCadena = (element: Element) => `||${collectValues(element).join('|')}||`;
