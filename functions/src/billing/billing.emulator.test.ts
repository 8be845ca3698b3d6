import { payFakeCheckout } from '@dev/billing/FakeBilling';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { getFunctionsUrl } from '@dev/ports';
import { sendWebhook } from '@dev/providers/mercadoPago/webhooks';
import {
  createEmulatorPhone,
  ports,
  publishTestStore,
  readServerDocument,
} from '@test/emulatorPhone';
import {
  ageLastSubscription,
  chargeLastSubscription,
  readProviderState,
  setProviderMode,
} from '@test/mercadoPagoControl';

async function openFreeStore() {
  const store = new MemoryStore({ plan: 'free' });
  await publishTestStore(store);
  const phone = await createEmulatorPhone().signIn(store.ownerId);
  phone.visitPage = payFakeCheckout;
  const { backend } = phone;
  const billing = phone.services.createBilling(backend);
  return {
    store,
    backend,
    billing,
    purchase: (plan) => billing.purchase(plan, 'lupita@example.com'),
    readPlan: async () => (await readServerDocument(store, 'profile', 'current')).plan,
    readSubscriptions: async () => (await readProviderState(store)).subscriptions,
  };
}

test('the default prices are $99 and $199', async () => {
  const { billing } = await openFreeStore();

  expect(await billing.getPlans()).toEqual({ basic: 9900, pro: 19_900 });
});

test('a paid checkout activates the plan', async () => {
  const { purchase, readPlan, readSubscriptions } = await openFreeStore();

  expect(await purchase('basic')).toBe('basic');
  expect(await readPlan()).toBe('basic');
  expect(await readSubscriptions()).toMatchObject([{ status: 'authorized', amountPesos: 99 }]);
});

test.each([
  ['decline', 'purchase_refused'],
  ['stall', 'purchase_incomplete'],
  ['check', 'purchase_pending'],
  ['fail', 'provider_unavailable'],
])('in mode %s a purchase fails with %s and keeps the plan', async (mode, code) => {
  const { store, purchase, readPlan } = await openFreeStore();
  await setProviderMode(store, mode);

  await expect(purchase('pro')).rejects.toMatchObject({ code });
  expect(await readPlan()).toBe('free');
});

test('the webhook activates a pending purchase', async () => {
  const { store, purchase, readPlan } = await openFreeStore();
  await setProviderMode(store, 'check');
  await purchase('pro').catch(() => {});
  await chargeLastSubscription(store, 'approved');

  expect(await readPlan()).toBe('pro');
});

test("another store's receipt activates nothing", async () => {
  const payer = await openFreeStore();
  await payer.purchase('pro');
  const [{ id: subscriptionId }] = await payer.readSubscriptions();
  const { backend, readPlan } = await openFreeStore();

  await expect(
    backend.callFunction('verifyPlanPurchase', { subscriptionId }),
  ).rejects.toMatchObject({ code: 'not_found' });
  expect(await readPlan()).toBe('free');
});

test('a receipt whose month has ended activates nothing', async () => {
  const { store, backend, billing, purchase, readPlan, readSubscriptions } = await openFreeStore();
  await purchase('pro');
  await billing.cancel();
  await ageLastSubscription(store, 35);
  const [{ id: subscriptionId }] = await readSubscriptions();

  await expect(
    backend.callFunction('verifyPlanPurchase', { subscriptionId }),
  ).rejects.toMatchObject({ code: 'purchase_incomplete' });
  expect(await readPlan()).toBe('free');
});

test('a webhook that claims an unpaid subscription is authorized activates nothing', async () => {
  const { store, purchase, readPlan, readSubscriptions } = await openFreeStore();
  await setProviderMode(store, 'stall');
  await purchase('pro').catch(() => {});
  const [{ id }] = await readSubscriptions();
  const webhook = { type: 'subscription_preapproval', data: { id, status: 'authorized' } };

  expect(await sendWebhook(getFunctionsUrl('127.0.0.1', ports), webhook)).toBe(200);
  expect(await readPlan()).toBe('free');
});

test('renewals keep the plan', async () => {
  const { store, billing, purchase } = await openFreeStore();
  await purchase('pro');
  for (let month = 0; month < 2; month++) {
    await ageLastSubscription(store, 31);
    await chargeLastSubscription(store, 'approved');
  }

  expect(await billing.restore()).toBe('pro');
});

test('the plan lapses when the renewal is never paid', async () => {
  const { store, purchase, readPlan } = await openFreeStore();
  await purchase('pro');
  await ageLastSubscription(store, 45);

  expect(await readPlan()).toBe('free');
});

test('cancelling stops the charges and keeps the paid month', async () => {
  const { billing, purchase, readSubscriptions } = await openFreeStore();
  await purchase('pro');

  expect(await billing.cancel()).toBe('pro');
  expect(await readSubscriptions()).toMatchObject([{ status: 'cancelled' }]);
});

test('an upgrade cancels the previous subscription', async () => {
  const { purchase, readSubscriptions } = await openFreeStore();
  await purchase('basic');

  expect(await purchase('pro')).toBe('pro');
  expect(await readSubscriptions()).toMatchObject([
    { status: 'cancelled', amountPesos: 99 },
    { status: 'authorized', amountPesos: 199 },
  ]);
});

test('a refused upgrade keeps the previous subscription and ends the new one', async () => {
  const { store, purchase, readPlan, readSubscriptions } = await openFreeStore();
  await purchase('basic');
  await setProviderMode(store, 'decline');
  await purchase('pro').catch(() => {});

  expect(await readPlan()).toBe('basic');
  expect(await readSubscriptions()).toMatchObject([
    { status: 'authorized' },
    { status: 'cancelled' },
  ]);
});

test('a downgrade takes effect with the next renewal', async () => {
  const { store, purchase, readPlan } = await openFreeStore();
  await purchase('pro');

  expect(await purchase('basic')).toBe('pro');
  await ageLastSubscription(store, 31);
  await chargeLastSubscription(store, 'approved');
  expect(await readPlan()).toBe('basic');
});

describe('Basic after a cancelled Pro', () => {
  async function purchaseBasicAfterPro() {
    const shop = await openFreeStore();
    await shop.purchase('pro');
    await shop.billing.cancel();
    await shop.purchase('basic');
    return shop;
  }

  test('charges nothing until Pro ends', async () => {
    const { store, readSubscriptions } = await purchaseBasicAfterPro();

    const [pro, basic] = await readSubscriptions();
    const { paidUntilMs } = await readServerDocument(store, 'subscriptions', pro.id);
    expect(basic).toMatchObject({
      status: 'authorized',
      startsAtMs: paidUntilMs,
      installments: [],
    });
  });

  test('keeps Pro meanwhile', async () => {
    const { readPlan } = await purchaseBasicAfterPro();

    expect(await readPlan()).toBe('pro');
  });
});

test('a pending payment that is refused later notifies the owner once', async () => {
  const { store, backend, billing, purchase } = await openFreeStore();
  await setProviderMode(store, 'check');
  await purchase('pro').catch(() => {});

  await chargeLastSubscription(store, 'rejected');
  await billing.restore();

  const filters = [['memberId', '==', store.ownerId]];
  expect(await backend.queryDocuments({ collection: 'notifications', filters })).toMatchObject([
    { event: { type: 'planPaymentRefused', plan: 'pro' } },
  ]);
});
