import type { X509Certificate } from 'node:crypto';

import { escapeMarkup, type CancellationReason } from '@marchante/domain';
import { SignedXml } from 'xml-crypto';

import type { Seal } from './seal';
import { appendElement, createRootElement, serializeXml, setAttributes } from './xml';

const XMLDSIG = 'http://www.w3.org/2000/09/xmldsig#';

export interface CancellationRequest {
  issuerRfc: string;
  uuid: string;
  reason: CancellationReason;
  /** Set with reason 01. */
  replacementUuid: string | undefined;
  /** `YYYY-MM-DDTHH:mm:ss` in the store's timezone. */
  requestedAt: string;
}

function buildKeyInfo(certificate: X509Certificate): string {
  const issuerName = escapeMarkup(certificate.issuer.replaceAll('\n', ','));
  const serialNumber = BigInt(`0x${certificate.serialNumber}`);
  return [
    '<X509Data><X509IssuerSerial>',
    `<X509IssuerName>${issuerName}</X509IssuerName>`,
    `<X509SerialNumber>${serialNumber}</X509SerialNumber>`,
    '</X509IssuerSerial>',
    `<X509Certificate>${certificate.raw.toString('base64')}</X509Certificate>`,
    '</X509Data>',
  ].join('');
}

/** Returns SAT's Cancelacion document, signed here so that the key never reaches the provider. */
export function buildCancellationXml(request: CancellationRequest, seal: Seal): string {
  const root = setAttributes(createRootElement('http://cancelacfd.sat.gob.mx', 'Cancelacion'), {
    Fecha: request.requestedAt,
    RfcEmisor: request.issuerRfc,
  });
  appendElement(appendElement(root, 'Folios'), 'Folio', {
    UUID: request.uuid,
    Motivo: request.reason,
    FolioSustitucion: request.replacementUuid,
  });

  // SAT's cancellation service prescribes SHA-1.
  const signer = new SignedXml({
    privateKey: seal.privateKey,
    signatureAlgorithm: `${XMLDSIG}rsa-sha1`,
    canonicalizationAlgorithm: 'http://www.w3.org/TR/2001/REC-xml-c14n-20010315',
    getKeyInfoContent: () => buildKeyInfo(seal.certificate),
  });
  signer.addReference({
    xpath: '/*',
    isEmptyUri: true,
    transforms: [`${XMLDSIG}enveloped-signature`],
    digestAlgorithm: `${XMLDSIG}sha1`,
  });
  signer.computeSignature(serializeXml(root));
  return signer.getSignedXml();
}
