import {
  AppError,
  canRenewAs,
  evaluateReceipt,
  getPurchaseStartMs,
  getSubscriptionStatus,
  type PaidPlan,
} from '@marchante/domain';

import { billingSecrets, cancelStoreSubscription } from './cancelStoreSubscription';
import {
  checkStoreSubscriptions,
  checkSubscription,
  endSubscription,
  readActivePlan,
} from './checkSubscription';
import { readPlanPrices } from './planPrices';
import { createPreapproval, setRenewalAmount } from './subscriptionApi';
import { isRefusal } from '../mercadoPago/client';
import { defineCallable } from '../shared/defineCallable';
import { insertDocument, readDocument } from '../shared/documents';
import { firestore } from '../shared/firebase';

const OPTIONS = { secrets: billingSecrets };

/** The payer sees these in the checkout and on their statement. */
const SUBSCRIPTION_TITLES: Record<PaidPlan, string> = {
  basic: 'Marchante Básico',
  pro: 'Marchante Pro',
};

interface Purchase {
  plan: PaidPlan;
  payerEmail: string;
  startsAtMs: number | null;
}

async function createCheckout(storeId: string, { plan, payerEmail, startsAtMs }: Purchase) {
  const prices = readPlanPrices();
  const amountCents = prices[plan];
  const createdAtMs = Date.now();
  const { id, init_point: url } = await createPreapproval({
    storeId,
    payerEmail,
    amountCents,
    startsAtMs,
    title: SUBSCRIPTION_TITLES[plan],
  }).catch((cause: unknown) => {
    // The e-mail is the only field of the request that the user chooses.
    throw isRefusal(cause, 400) ? new AppError('payer_email_refused', { cause }) : cause;
  });
  const subscription = evaluateReceipt(
    { prices, renewalPlan: plan, startsAtMs },
    { status: 'pending', renewalAmountCents: amountCents, payments: [] },
    createdAtMs,
  );
  await firestore.runTransaction(async (transaction) =>
    insertDocument(transaction, { storeId, collection: 'subscriptions', id }, subscription),
  );
  return { subscriptionId: id, url };
}

export const getPlanPrices = defineCallable('getPlanPrices', async () => readPlanPrices());

export const startPlanPurchase = defineCallable(
  'startPlanPurchase',
  async ({ plan, payerEmail }, { storeId }) => {
    // An earlier checkout may have been paid since the app last asked.
    const subscriptions = await checkStoreSubscriptions(storeId);

    const renewable = subscriptions.find((subscription) => canRenewAs(subscription, plan));
    if (renewable) {
      await setRenewalAmount(renewable.id, renewable.prices[plan]);
      await checkSubscription({ storeId, id: renewable.id });
      return { ...(await readActivePlan(storeId)), checkout: null };
    }

    for (const subscription of subscriptions) {
      const status = getSubscriptionStatus(subscription);
      if (status === 'paymentPending') throw new AppError('purchase_pending');
      if (status === 'checkoutOpen') await endSubscription({ storeId, id: subscription.id });
    }
    const startsAtMs = getPurchaseStartMs(subscriptions, plan, Date.now());
    const checkout = await createCheckout(storeId, { plan, payerEmail, startsAtMs });
    return { ...(await readActivePlan(storeId)), checkout };
  },
  OPTIONS,
);

export const verifyPlanPurchase = defineCallable(
  'verifyPlanPurchase',
  async ({ subscriptionId: id }, { storeId }) => {
    if (!(await readDocument({ storeId, collection: 'subscriptions', id })))
      throw new AppError('not_found');

    switch (getSubscriptionStatus(await checkSubscription({ storeId, id }))) {
      case 'refused':
        throw new AppError('purchase_refused');
      case 'paymentPending':
        throw new AppError('purchase_pending');
      case 'checkoutOpen':
      case 'ended':
        throw new AppError('purchase_incomplete');
      default:
        return readActivePlan(storeId);
    }
  },
  OPTIONS,
);

export const restorePlan = defineCallable(
  'restorePlan',
  async (_input, { storeId }) => {
    await checkStoreSubscriptions(storeId);
    return readActivePlan(storeId);
  },
  OPTIONS,
);

export const cancelSubscription = defineCallable(
  'cancelSubscription',
  async (_input, { storeId }) => {
    await cancelStoreSubscription(storeId);
    return readActivePlan(storeId);
  },
  OPTIONS,
);
