import { verify, X509Certificate } from 'node:crypto';

import {
  GENERAL_PUBLIC_NAME,
  getCompatibleRegimes,
  getCompatibleUses,
  HOUR_MS,
  isGenericRfc,
} from '@marchante/domain';

import { findAmountViolation } from './amountRules';
import { findPaymentViolation } from './paymentRules';
import { buildCadena } from '../../../functions/src/invoices/cfdi/cadena';
import {
  getCertificateNumber,
  getCertificateRfc,
  isCertificateValidAt,
} from '../../../functions/src/invoices/cfdi/seal';
import { findElements, getAttribute } from '../../../functions/src/invoices/cfdi/xml';

/** The provider's response to a request that breaks a rule. */
export class RefusalError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function requireRule(isMet: boolean, code: string, message: string): asserts isMet {
  if (!isMet) throw new RefusalError(code, message);
}

function checkSeal(root: Element, issuerRfc: string): void {
  const readBase64 = (name: string) => Buffer.from(getAttribute(root, name), 'base64');
  const certificate = new X509Certificate(readBase64('Certificado'));
  requireRule(
    verify('sha256', Buffer.from(buildCadena(root)), certificate.publicKey, readBase64('Sello')),
    'CFDI40102',
    'El sello no corresponde a la cadena original.',
  );
  requireRule(
    getCertificateRfc(certificate) === issuerRfc &&
      getCertificateNumber(certificate) === getAttribute(root, 'NoCertificado'),
    '303',
    'El sello no corresponde al emisor.',
  );
  requireRule(
    isCertificateValidAt(certificate, Date.now()),
    '304',
    'Certificado revocado o caduco.',
  );
}

/** The fake has no table of ZIP codes, so it admits any Mexican offset, from UTC−5 to UTC−8. */
function checkDate(root: Element): void {
  const wallClockAgeMs = Date.now() - Date.parse(`${getAttribute(root, 'Fecha')}Z`);
  requireRule(
    wallClockAgeMs >= 5 * HOUR_MS && wallClockAgeMs <= (72 + 8) * HOUR_MS,
    '401',
    'Fecha y hora de generación fuera de rango.',
  );
}

function checkParties(root: Element, issuer?: Element, receiver?: Element): void {
  const receiverRfc = getAttribute(receiver, 'Rfc');
  const receiverRegime = getAttribute(receiver, 'RegimenFiscalReceptor');
  const type = getAttribute(root, 'TipoDeComprobante');
  const admittedUses = type === 'P' ? ['CP01'] : getCompatibleUses(receiverRegime);
  const isGlobal = findElements(root, 'InformacionGlobal').length > 0;
  requireRule(
    getCompatibleRegimes(getAttribute(issuer, 'Rfc')).includes(
      getAttribute(issuer, 'RegimenFiscal'),
    ),
    'CFDI40141',
    'El régimen fiscal del emisor no corresponde a su tipo de persona.',
  );
  requireRule(
    getCompatibleRegimes(receiverRfc).includes(receiverRegime),
    'CFDI40158',
    'El régimen fiscal del receptor no corresponde a su tipo de persona.',
  );
  requireRule(
    admittedUses.includes(getAttribute(receiver, 'UsoCFDI')),
    'CFDI40161',
    'El uso del CFDI no corresponde al régimen del receptor.',
  );
  requireRule(
    !isGenericRfc(receiverRfc) ||
      getAttribute(receiver, 'DomicilioFiscalReceptor') === getAttribute(root, 'LugarExpedicion'),
    'CFDI40149',
    'Con un RFC genérico, el domicilio fiscal debe ser el lugar de expedición.',
  );
  requireRule(
    (type === 'I' && getAttribute(receiver, 'Nombre') === GENERAL_PUBLIC_NAME) === isGlobal,
    'CFDI40130',
    'PUBLICO EN GENERAL requiere el nodo InformacionGlobal.',
  );
}

/** Throws a RefusalError for the first rule that the sealed Comprobante breaks. */
export function checkComprobante(root: Element): void {
  const [issuer] = findElements(root, 'Emisor');
  const [receiver] = findElements(root, 'Receptor');
  checkSeal(root, getAttribute(issuer, 'Rfc'));
  checkDate(root);
  checkParties(root, issuer, receiver);
  requireRule(
    (getAttribute(root, 'MetodoPago') === 'PPD') === (getAttribute(root, 'FormaPago') === '99'),
    'CFDI40105',
    'La forma de pago 99 corresponde solo al método PPD.',
  );
  const amountViolation =
    getAttribute(root, 'TipoDeComprobante') === 'P'
      ? findPaymentViolation(root)
      : findAmountViolation(root);
  if (amountViolation)
    throw new RefusalError(amountViolation, 'Un importe no cumple las reglas de cálculo del SAT.');
}
