import { PROFILE_ID } from '@marchante/domain';

import {
  assertSealIsUsable,
  getCertificateExpiryMs,
  getCertificateNumber,
  openSeal,
} from './cfdi/seal';
import { readSeal, writeSeal } from './storedSeal';
import { defineCallable } from '../shared/defineCallable';
import { patchDocument } from '../shared/documents';
import { credentialsKey } from '../shared/encryption';
import { firestore } from '../shared/firebase';

export const saveIssuer = defineCallable(
  'saveIssuer',
  async ({ details, seal: files }, { storeId }) => {
    const uploadedSeal =
      files &&
      openSeal({
        certificate: Buffer.from(files.certificateBase64, 'base64'),
        key: Buffer.from(files.keyBase64, 'base64'),
        password: files.password,
      });
    await firestore.runTransaction(async (transaction) => {
      const seal = uploadedSeal ?? (await readSeal(transaction, storeId));
      assertSealIsUsable(seal, details.rfc, Date.now());
      const issuer = {
        ...details,
        certificateNumber: getCertificateNumber(seal.certificate),
        certificateExpiresAtMs: getCertificateExpiryMs(seal.certificate),
      };
      writeSeal(transaction, storeId, seal);
      patchDocument(transaction, { storeId, collection: 'profile', id: PROFILE_ID }, { issuer });
    });
    return {};
  },
  { secrets: [credentialsKey] },
);
