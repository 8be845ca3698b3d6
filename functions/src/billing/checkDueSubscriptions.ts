import { DAY_MS, getSubscriptionStatus } from '@marchante/domain';
import { onSchedule } from 'firebase-functions/scheduler';

import { billingSecrets } from './cancelStoreSubscription';
import { checkSubscription, endSubscription, type SubscriptionLocation } from './checkSubscription';
import { checkEachDocument } from '../shared/checkEachDocument';
import { firestore } from '../shared/firebase';

const CHECKOUT_LIFETIME_MS = DAY_MS;

async function checkDueSubscription(location: SubscriptionLocation): Promise<void> {
  const subscription = await checkSubscription(location);
  const isAbandoned =
    getSubscriptionStatus(subscription) === 'checkoutOpen' &&
    Date.now() > subscription.createdAtMs + CHECKOUT_LIFETIME_MS;
  if (isAbandoned) await endSubscription(location);
}

/** Follows renewals whose webhook was lost, and lapses, which have no webhook. */
export const checkDueSubscriptions = onSchedule(
  { schedule: 'every 60 minutes', secrets: billingSecrets, timeoutSeconds: 540 },
  () =>
    checkEachDocument(
      firestore.collectionGroup('subscriptions').where('nextCheckAtMs', '<=', Date.now()),
      checkDueSubscription,
    ),
);
