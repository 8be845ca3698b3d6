import { createPrivateKey, X509Certificate } from 'node:crypto';

import { AppError } from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { Seal } from './cfdi/seal';
import { getStoreReference } from '../shared/documents';
import { decryptCredential, encryptCredential } from '../shared/encryption';

interface StoredSeal {
  certificatePem: string;
  encryptedKeyPem: string;
}

const getSealReference = (storeId: string) =>
  getStoreReference(storeId).collection('credentials').doc('seal');

/** The key's password is not kept. */
export function writeSeal(transaction: Transaction, storeId: string, seal: Seal): void {
  const keyPem = seal.privateKey.export({ format: 'pem', type: 'pkcs8' }).toString();
  transaction.set(getSealReference(storeId), {
    certificatePem: seal.certificate.toString(),
    encryptedKeyPem: encryptCredential(storeId, keyPem),
  } satisfies StoredSeal);
}

export async function readSeal(transaction: Transaction, storeId: string): Promise<Seal> {
  const stored = (await transaction.get(getSealReference(storeId))).data() as
    StoredSeal | undefined;
  if (!stored) throw new AppError('seal_missing');
  return {
    certificate: new X509Certificate(stored.certificatePem),
    privateKey: createPrivateKey(decryptCredential(storeId, stored.encryptedKeyPem)),
  };
}
