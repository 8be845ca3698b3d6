import { DAY_MS, type Upload } from '@marchante/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { applyUpload } from './applyUpload';
import { createFirestoreItemDatabase } from './firestoreItemDatabase';

/** A TTL policy on `expiresAt` deletes processed uploads. */
const UPLOAD_RETENTION_MS = 7 * DAY_MS;

export const processUpload = onDocumentCreated(
  { document: 'stores/{storeId}/uploads/{uploadId}', retry: true, timeoutSeconds: 300 },
  async ({ data: snapshot, params }) => {
    if (!snapshot) return;
    const database = createFirestoreItemDatabase(params.storeId);
    const result = await applyUpload(
      database,
      snapshot.data() as Upload,
      snapshot.createTime.toMillis(),
    );
    await snapshot.ref.set(
      { result, expiresAt: Timestamp.fromMillis(Date.now() + UPLOAD_RETENTION_MS) },
      { merge: true },
    );
  },
);
