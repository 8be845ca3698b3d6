import { isDeferredCfdi, type CfdiPayment, type StampedCfdi } from './cfdi';
import { calculateUnitValueMicros, type InvoiceConcept, type InvoiceTotals } from './concepts';
import { formatTaxName } from './taxes';
import { formatMoney, formatMoneyInput, formatQuantityInput } from '../core/numberText';
import { escapeMarkup } from '../core/text';
import { formatInvoiceNumber } from '../shapes/invoices';
import { formatCfdiUse, formatPaymentForm, formatTaxRegime } from '../shapes/satCatalogs';

// The printed representation is a fiscal document, so it is in Spanish whatever the app's language.

const VERIFICATION_URL = 'https://verificacfdi.facturaelectronica.sat.gob.mx/default.aspx';

// The side margins are padding, because printing on iOS ignores @page.
const STYLES = `
@page { margin: 8mm 0 }
body { margin: 0; padding: 4mm 12mm; font: 9pt/1.4 Helvetica, Arial, sans-serif; color: #111827 }
h1 { margin: 0; font-size: 15pt } p { margin: 0; overflow-wrap: anywhere }
h2 { margin: 0 0 2pt; font-size: 7.5pt; letter-spacing: .5pt; text-transform: uppercase; color: #5B21B6 }
section { display: flex; gap: 18pt; padding: 10pt 0; break-inside: avoid }
section > div { flex: 1; min-width: 0 } span { color: #4B5563 }
header { display: flex; justify-content: space-between; gap: 18pt; padding-bottom: 8pt; border-bottom: 2pt solid #7C3AED }
table { width: 100%; border-collapse: collapse } tr { break-inside: avoid }
th, td { padding: 4pt; text-align: left; vertical-align: top; border-bottom: .5pt solid #E5E7EB }
th { font-size: 7.5pt; color: #4B5563 } .amount { text-align: right; white-space: nowrap }
.totals tr:last-child { font-size: 12pt; font-weight: bold }
.qr { flex: 0 0 34mm } .seals p { margin-bottom: 4pt; font: 6pt/1.3 monospace; word-break: break-all }
.cancelled { margin-bottom: 8pt; padding: 6pt; border: 2pt solid; font-size: 14pt; font-weight: bold; text-align: center; color: #B91C1C }`;

/** The content of the QR code, which opens SAT's verification page. */
export function buildVerificationUrl({ stamp, issuer, receiver, totals }: StampedCfdi): string {
  const total = formatMoneyInput(totals.totalCents).replace(/0$/, '');
  const [issuerRfc, receiverRfc] = [issuer.rfc, receiver.rfc].map(encodeURIComponent);
  return `${VERIFICATION_URL}?id=${stamp.uuid}&re=${issuerRfc}&rr=${receiverRfc}&tt=${total}&fe=${stamp.issuerSeal.slice(-8)}`;
}

const renderField = (label: string, value: string) =>
  `<p><span>${label}:</span> ${escapeMarkup(value)}</p>`;

const renderName = (name: string) => `<p><b>${escapeMarkup(name)}</b></p>`;

const renderBlock = (title: string, lines: string[]) =>
  `<div><h2>${title}</h2>${lines.join('')}</div>`;

const renderSeal = (title: string, text: string) => `<h2>${title}</h2><p>${escapeMarkup(text)}</p>`;

function renderRow(tag: 'th' | 'td', texts: string[], amounts: string[]): string {
  const textCells = texts.map((text) => `<${tag}>${escapeMarkup(text)}</${tag}>`);
  const amountCells = amounts.map((amount) => `<${tag} class="amount">${amount}</${tag}>`);
  return `<tr>${textCells.join('')}${amountCells.join('')}</tr>`;
}

function renderConcept(concept: InvoiceConcept): string {
  const unitValue = (calculateUnitValueMicros(concept) / 1e6).toFixed(6).replace(/0{1,4}$/, '');
  return renderRow(
    'td',
    [
      concept.productKey,
      concept.receiptNumber,
      `${formatQuantityInput(concept.quantityMilli)} ${concept.unitKey}`,
      concept.description,
      concept.transfers.map(formatTaxName).join(', '),
    ],
    [`$${unitValue}`, formatMoney(concept.discountCents), formatMoney(concept.amountCents)],
  );
}

const renderTotal = (label: string, cents: number) =>
  renderRow('td', [label], [formatMoney(cents)]);

function renderTotals(totals: InvoiceTotals): string {
  return [
    renderTotal('Subtotal', totals.subtotalCents),
    totals.discountCents > 0 ? renderTotal('Descuento', -totals.discountCents) : '',
    ...totals.transfers.map((tax) => renderTotal(formatTaxName(tax), tax.amountCents)),
    ...totals.withholdings.map((tax) =>
      renderTotal(`Retención de ${formatTaxName(tax)}`, -tax.amountCents),
    ),
    renderTotal('Total', totals.totalCents),
  ].join('');
}

function renderPaymentBlock(cfdi: StampedCfdi): string {
  const { paymentForm, globalInformation, replacedUuid, creditedUuid } = cfdi;
  const period =
    globalInformation &&
    `periodicidad ${globalInformation.periodicityKey}, meses ${globalInformation.monthsKey}, año ${globalInformation.year}`;
  return renderBlock('Pago', [
    renderField('Forma de pago', formatPaymentForm(paymentForm)),
    renderField(
      'Método de pago',
      isDeferredCfdi(cfdi)
        ? 'PPD · Pago en parcialidades o diferido'
        : 'PUE · Pago en una sola exhibición',
    ),
    renderField('Moneda', 'MXN'),
    period ? renderField('Factura global', period) : '',
    replacedUuid ? renderField('Sustituye a (relación 04)', replacedUuid) : '',
    creditedUuid ? renderField('Nota de crédito de (relación 01)', creditedUuid) : '',
  ]);
}

function renderSalesBody(cfdi: StampedCfdi): string {
  const headings = renderRow(
    'th',
    ['Clave', 'Ticket', 'Cantidad', 'Descripción', 'Impuestos'],
    ['Valor unitario', 'Descuento', 'Importe'],
  );
  return `<table><thead>${headings}</thead><tbody>${cfdi.concepts.map(renderConcept).join('')}</tbody></table>
<section>${renderPaymentBlock(cfdi)}<div><table class="totals">${renderTotals(cfdi.totals)}</table></div></section>`;
}

function renderComplementBody({ paymentForm }: StampedCfdi, payment: CfdiPayment): string {
  const { invoice, transfers, withholdings } = payment;
  const headings = renderRow(
    'th',
    ['Factura', 'Folio fiscal', 'Parcialidad'],
    ['Saldo anterior', 'Importe pagado', 'Saldo insoluto'],
  );
  const paidInvoice = renderRow(
    'td',
    [formatInvoiceNumber(invoice), invoice.uuid, String(payment.installmentNumber)],
    [payment.previousBalanceCents, payment.amountCents, payment.remainingBalanceCents].map(
      (cents) => formatMoney(cents),
    ),
  );
  const paymentBlock = renderBlock('Pago', [
    renderField('Fecha de pago', payment.paidAt),
    renderField('Forma de pago', formatPaymentForm(paymentForm)),
    renderField('Moneda del pago', 'MXN'),
    renderField('Concepto', '84111506 · 1 ACT · Pago · $0'),
  ]);
  const totals = [
    ...transfers.map((tax) =>
      renderTotal(`${formatTaxName(tax)} sobre ${formatMoney(tax.baseCents)}`, tax.amountCents),
    ),
    ...withholdings.map((tax) =>
      renderTotal(`Retención de ${formatTaxName(tax)}`, -tax.amountCents),
    ),
    renderTotal('Monto del pago', payment.amountCents),
  ];
  return `<table><thead>${headings}</thead><tbody>${paidInvoice}</tbody></table>
<section>${paymentBlock}<div><table class="totals">${totals.join('')}</table></div></section>`;
}

function getTypeNames({ payment, creditedUuid }: StampedCfdi) {
  if (payment) return { title: 'Complemento de pago', type: 'pago' };
  return creditedUuid
    ? { title: 'Nota de crédito', type: 'egreso' }
    : { title: 'Factura', type: 'ingreso' };
}

/** Returns the HTML of the printed representation. `qrSvg` encodes `buildVerificationUrl(cfdi)`. */
export function buildInvoicePage(
  cfdi: StampedCfdi,
  options: { storeName: string; qrSvg: string; isCancelled: boolean },
): string {
  const { issuer, receiver, stamp } = cfdi;
  const issuerBlock = renderBlock('Emisor', [
    renderName(issuer.legalName),
    renderField('RFC', issuer.rfc),
    renderField('Régimen', formatTaxRegime(issuer.taxRegime)),
    renderField('Lugar de expedición', issuer.zip),
  ]);
  const receiverBlock = renderBlock('Receptor', [
    renderName(receiver.legalName),
    renderField('RFC', receiver.rfc),
    renderField('Régimen', formatTaxRegime(receiver.taxRegime)),
    renderField('Código postal', receiver.zip),
    renderField('Uso del CFDI', formatCfdiUse(receiver.cfdiUse)),
  ]);
  const stampBlock = renderBlock('Timbre fiscal', [
    renderField('Folio fiscal', stamp.uuid),
    renderField('Fecha de emisión', cfdi.issuedAt),
    renderField('Fecha de certificación', stamp.stampedAt),
    renderField('Certificado del emisor', cfdi.certificateNumber),
    renderField('Certificado del SAT', stamp.satCertificateNumber),
    renderField('RFC del proveedor de certificación', stamp.providerRfc),
  ]);
  const { title, type } = getTypeNames(cfdi);
  return `<!DOCTYPE html><html lang="es"><head><meta charset="utf-8"><style>${STYLES}</style></head><body>
${options.isCancelled ? '<p class="cancelled">CANCELADA</p>' : ''}
<header><h1>${escapeMarkup(options.storeName)}</h1>
<div class="amount"><h1>${title} ${escapeMarkup(formatInvoiceNumber(cfdi))}</h1><span>CFDI 4.0 de ${type}</span></div></header>
<section>${issuerBlock}${receiverBlock}</section>
${cfdi.payment ? renderComplementBody(cfdi, cfdi.payment) : renderSalesBody(cfdi)}
<section><div class="qr">${options.qrSvg}</div>${stampBlock}</section>
<div class="seals">${renderSeal('Sello digital del CFDI', stamp.issuerSeal)}${renderSeal('Sello del SAT', stamp.satSeal)}
${renderSeal('Cadena original del complemento de certificación digital del SAT', stamp.cadena)}</div>
<p>Este documento es una representación impresa de un CFDI</p>
</body></html>`;
}
