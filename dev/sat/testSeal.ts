import { generateKeyPairSync, randomInt } from 'node:crypto';

import { DAY_MS } from '@marchante/domain';
import forge from 'node-forge';

import type { SealFiles } from '../../functions/src/invoices/cfdi/seal';

const TEST_SEAL_PASSWORD = '12345678a';

const UNIQUE_IDENTIFIER_OID = '2.5.4.45';

interface TestSealOptions {
  expiresAtMs?: number;
  /** Omits the branch name, as an e.firma does. */
  isEfirma?: boolean;
}

/** Generates a self-signed pair in the format of SAT's .cer and .key files. No real provider accepts it. */
export function createTestSeal(
  rfc: string,
  { expiresAtMs = Date.now() + 4 * 365 * DAY_MS, isEfirma = false }: TestSealOptions = {},
): SealFiles {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const signingKey = forge.pki.privateKeyFromPem(
    privateKey.export({ format: 'pem', type: 'pkcs8' }).toString(),
  );
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.setRsaPublicKey(signingKey.n, signingKey.e);
  certificate.serialNumber = Buffer.from(`300010000005${randomInt(1e7, 1e8)}`).toString('hex');
  certificate.validity.notBefore = new Date(expiresAtMs - (4 * 365 + 1) * DAY_MS);
  certificate.validity.notAfter = new Date(expiresAtMs);
  certificate.setIssuer([{ shortName: 'CN', value: 'Marchante test authority' }]);
  certificate.setSubject([
    { shortName: 'CN', value: 'Marchante test seal' },
    {
      type: UNIQUE_IDENTIFIER_OID,
      value: `${rfc} / XAXX010101000`,
      // The typings declare a tag class here, but node-forge reads a tag type.
      valueTagClass: forge.asn1.Type.UTF8 as number,
    },
    ...(isEfirma ? [] : [{ shortName: 'OU', value: 'Sucursal 1' }]),
  ]);
  certificate.sign(signingKey, forge.md.sha256.create());

  const certificateDer = forge.asn1.toDer(forge.pki.certificateToAsn1(certificate)).getBytes();
  return {
    certificate: Buffer.from(certificateDer, 'binary'),
    key: privateKey.export({
      format: 'der',
      type: 'pkcs8',
      cipher: 'des-ede3-cbc',
      passphrase: TEST_SEAL_PASSWORD,
    }),
    password: TEST_SEAL_PASSWORD,
  };
}

/** The `seal` input of the `saveIssuer` callable. */
export const encodeSealFiles = ({ certificate, key, password }: SealFiles) => ({
  certificateBase64: certificate.toString('base64'),
  keyBase64: key.toString('base64'),
  password,
});
