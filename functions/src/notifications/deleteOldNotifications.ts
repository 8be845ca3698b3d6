import { DAY_MS } from '@marchante/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { checkEachDocument } from '../shared/checkEachDocument';
import { getDocumentReference } from '../shared/documents';
import { firestore } from '../shared/firebase';

/** Phones read only the last 3 days. */
const RETENTION_MS = 7 * DAY_MS;

/** Not a TTL policy, which needs an expiry field that the notifications of format 1 lack. */
export const deleteOldNotifications = onSchedule(
  { schedule: 'every 24 hours', timeoutSeconds: 1800 },
  () =>
    checkEachDocument(
      firestore
        .collectionGroup('notifications')
        .where('updatedAt', '<', Timestamp.fromMillis(Date.now() - RETENTION_MS)),
      (location) => getDocumentReference({ ...location, collection: 'notifications' }).delete(),
    ),
);
