import { OPEN_ORDER_STATES } from '@marchante/domain';
import { onSchedule } from 'firebase-functions/scheduler';

import { findCharge } from './chargeDocuments';
import { reconcileCharge } from './reconcileCharge';
import { terminalSecrets } from './sellerAccount';
import { checkEachDocument } from '../shared/checkEachDocument';
import { firestore } from '../shared/firebase';

/** Finds the result of charges that no phone polls and whose webhook was lost. */
export const reconcileOpenCharges = onSchedule(
  { schedule: 'every 5 minutes', secrets: terminalSecrets, timeoutSeconds: 280 },
  () =>
    checkEachDocument(
      firestore.collectionGroup('payments').where('orderState', 'in', OPEN_ORDER_STATES),
      async (location) => {
        const charge = await findCharge(location);
        if (charge && Date.now() >= charge.deadlineMs)
          await reconcileCharge(location.storeId, charge);
      },
    ),
);
