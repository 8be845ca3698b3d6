import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { defineSecret } from 'firebase-functions/params';

/** 32 bytes in base64. A function that encrypts or decrypts lists it in its `secrets` option. */
export const credentialsKey = defineSecret('CREDENTIALS_KEY');

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

const getKey = () => Buffer.from(credentialsKey.value(), 'base64');

/** `storeId` is authenticated, so a ciphertext copied to another store fails to decrypt. */
export function encryptCredential(storeId: string, plaintext: string): string {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, getKey(), iv).setAAD(Buffer.from(storeId));
  const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64');
}

export function decryptCredential(storeId: string, encrypted: string): string {
  const bytes = Buffer.from(encrypted, 'base64');
  const ciphertextStart = IV_BYTE_COUNT + TAG_BYTE_COUNT;
  const decipher = createDecipheriv(ALGORITHM, getKey(), bytes.subarray(0, IV_BYTE_COUNT));
  decipher.setAAD(Buffer.from(storeId)).setAuthTag(bytes.subarray(IV_BYTE_COUNT, ciphertextStart));
  return Buffer.concat([
    decipher.update(bytes.subarray(ciphertextStart)),
    decipher.final(),
  ]).toString('utf8');
}
