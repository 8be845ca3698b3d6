import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto';

import { AppError } from '@marchante/domain';

/** A CSD: the certificate and key with which a shop seals its invoices. */
export interface Seal {
  certificate: X509Certificate;
  privateKey: KeyObject;
}

export interface SealFiles {
  /** The DER contents of the .cer and .key files. */
  certificate: Buffer;
  key: Buffer;
  password: string;
}

function getSubjectValue(certificate: X509Certificate, name: string): string | undefined {
  const line = certificate.subject.split('\n').find((entry) => entry.startsWith(`${name}=`));
  return line?.slice(name.length + 1);
}

/** The subject's identifier is `<RFC>` or `<RFC> / <legal representative's RFC>`. */
export const getCertificateRfc = (certificate: X509Certificate) =>
  getSubjectValue(certificate, 'x500UniqueIdentifier')?.split('/')[0]?.trim();

/** SAT's serial numbers are 20 ASCII digits. */
export const getCertificateNumber = (certificate: X509Certificate) =>
  Buffer.from(certificate.serialNumber, 'hex').toString('latin1');

export const getCertificateExpiryMs = (certificate: X509Certificate) =>
  Date.parse(certificate.validTo);

export const isCertificateValidAt = (certificate: X509Certificate, timestampMs: number) =>
  Date.parse(certificate.validFrom) <= timestampMs &&
  timestampMs <= getCertificateExpiryMs(certificate);

function parseCertificate(bytes: Buffer): X509Certificate {
  try {
    return new X509Certificate(bytes);
  } catch (cause) {
    throw new AppError('invalid_seal_certificate', { cause });
  }
}

/** Without a passphrase, only a well-formed encrypted key fails with ERR_MISSING_PASSPHRASE. */
function isEncryptedKey(key: Buffer): boolean {
  try {
    createPrivateKey({ key, format: 'der', type: 'pkcs8' });
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ERR_MISSING_PASSPHRASE';
  }
}

function decryptKey({ key, password }: SealFiles): KeyObject {
  try {
    return createPrivateKey({ key, format: 'der', type: 'pkcs8', passphrase: password });
  } catch (cause) {
    throw new AppError(isEncryptedKey(key) ? 'wrong_seal_password' : 'invalid_seal_key', { cause });
  }
}

/** Throws an AppError unless the files are a matching CSD pair that the password opens. */
export function openSeal(files: SealFiles): Seal {
  const certificate = parseCertificate(files.certificate);
  if (!getCertificateRfc(certificate) || !/^\d{20}$/.test(getCertificateNumber(certificate)))
    throw new AppError('invalid_seal_certificate');
  // A CSD names its branch in the organizational unit; an e.firma has none.
  if (!getSubjectValue(certificate, 'OU')) throw new AppError('seal_is_efirma');
  const privateKey = decryptKey(files);
  if (!certificate.checkPrivateKey(privateKey)) throw new AppError('seal_key_mismatch');
  return { certificate, privateKey };
}

/** Throws an AppError unless `seal` can sign for `rfc` at `timestampMs`. */
export function assertSealIsUsable({ certificate }: Seal, rfc: string, timestampMs: number): void {
  const certificateRfc = getCertificateRfc(certificate) ?? '';
  if (certificateRfc !== rfc)
    throw new AppError('seal_rfc_mismatch', { parameters: { rfc: certificateRfc } });
  if (!isCertificateValidAt(certificate, timestampMs)) throw new AppError('seal_not_valid_now');
}
