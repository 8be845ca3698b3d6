import { idSchema } from '@marchante/domain';

import { checkSubscription } from './checkSubscription';
import { readInstallment, readPreapproval } from './subscriptionApi';
import { readDocument } from '../shared/documents';

/** Ignores a subscription that `startPlanPurchase` did not create, or whose store was deleted. */
export async function handleSubscriptionNotification(id: string): Promise<void> {
  const storeId = idSchema.safeParse((await readPreapproval(id)).external_reference).data;
  if (storeId && (await readDocument({ storeId, collection: 'subscriptions', id })))
    await checkSubscription({ storeId, id });
}

export async function handlePaymentNotification(installmentId: string): Promise<void> {
  await handleSubscriptionNotification((await readInstallment(installmentId)).preapproval_id);
}
