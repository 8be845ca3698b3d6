import { randomUUID } from 'node:crypto';

import {
  AppError,
  evaluateReceipt,
  getHighestPlan,
  getSubscriptionStatus,
  isNewLateRefusal,
  PROFILE_ID,
  type PaidPlan,
  type Plan,
  type StoreDocument,
  type SubscriptionReceipt,
} from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { cancelPreapproval, readReceipt } from './subscriptionApi';
import {
  getCollectionReference,
  insertDocument,
  patchDocument,
  readDocument,
  readQuery,
} from '../shared/documents';
import { firestore } from '../shared/firebase';

type Subscription = StoreDocument<'subscriptions'>;

export interface SubscriptionLocation {
  storeId: string;
  id: string;
}

/** The subscriptions that can still charge or grant a plan. */
export function readLiveSubscriptions(storeId: string) {
  return readQuery<'subscriptions'>(
    getCollectionReference(storeId, 'subscriptions').where('nextCheckAtMs', '>', 0),
  );
}

export async function readActivePlan(storeId: string): Promise<{ plan: Plan }> {
  const profile = await readDocument({ storeId, collection: 'profile', id: PROFILE_ID });
  return { plan: profile?.plan ?? 'free' };
}

async function notifyOwnerOfRefusal(transaction: Transaction, storeId: string, plan: PaidPlan) {
  const profile = await readDocument(
    { storeId, collection: 'profile', id: PROFILE_ID },
    transaction,
  );
  if (!profile) return;
  insertDocument(
    transaction,
    { storeId, collection: 'notifications', id: randomUUID() },
    { memberId: profile.ownerId, event: { type: 'planPaymentRefused', plan } },
  );
}

/** The only place that writes a store's plan. */
function saveReceipt(
  { storeId, id }: SubscriptionLocation,
  receipt: SubscriptionReceipt,
  readAtMs: number,
): Promise<Subscription> {
  const location = { storeId, collection: 'subscriptions', id } as const;
  return firestore.runTransaction(async (transaction) => {
    // One read takes all the locks, since the webhook and the app check a purchase at the same time.
    const subscriptions = await readQuery<'subscriptions'>(
      getCollectionReference(storeId, 'subscriptions'),
      transaction,
    );
    const current = subscriptions.find((subscription) => subscription.id === id);
    if (!current) throw new AppError('not_found');
    // A concurrent check has saved a newer receipt.
    if (current.checkedAtMs > readAtMs) return current;

    const fields = evaluateReceipt(current, receipt, readAtMs);
    if (isNewLateRefusal(current, fields))
      await notifyOwnerOfRefusal(transaction, storeId, fields.renewalPlan);
    if (fields.grantedPlan !== current.grantedPlan) {
      const otherPlans = subscriptions
        .filter((other) => other.id !== id)
        .map((other) => other.grantedPlan);
      patchDocument(
        transaction,
        { storeId, collection: 'profile', id: PROFILE_ID },
        { plan: getHighestPlan([fields.grantedPlan, ...otherPlans]) },
      );
    }
    patchDocument(transaction, location, fields);
    return { ...current, ...fields };
  });
}

async function refreshSubscription(location: SubscriptionLocation): Promise<Subscription> {
  const readAtMs = Date.now();
  const receipt = await readReceipt(location.id);
  if (receipt.storeId !== location.storeId) throw new AppError('not_found');
  return saveReceipt(location, receipt, readAtMs);
}

/** Stops its charges. What it has paid for stays granted. */
export async function endSubscription(location: SubscriptionLocation): Promise<Subscription> {
  await cancelPreapproval(location.id);
  return refreshSubscription(location);
}

/** The receipt check: reads a subscription from Mercado Pago and updates the store's plan to match. */
export async function checkSubscription(location: SubscriptionLocation): Promise<Subscription> {
  const { storeId } = location;
  const subscription = await refreshSubscription(location);
  const status = getSubscriptionStatus(subscription);

  // Mercado Pago would retry a refused first payment for days, after the owner was told that it failed.
  if (status === 'refused') return endSubscription(location);
  if (status === 'active') {
    const replaced = (await readLiveSubscriptions(storeId)).filter(
      (other) =>
        other.createdAtMs < subscription.createdAtMs && other.providerStatus !== 'cancelled',
    );
    for (const { id } of replaced) await endSubscription({ storeId, id });
  }
  return subscription;
}

export async function checkStoreSubscriptions(storeId: string): Promise<Subscription[]> {
  for (const { id } of await readLiveSubscriptions(storeId))
    await checkSubscription({ storeId, id });
  return readLiveSubscriptions(storeId);
}
