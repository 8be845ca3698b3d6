import { payFakeCheckout } from '@dev/billing/FakeBilling';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { DAY_MS, PROFILE_ID } from '@marchante/domain';
import {
  callAsOwner,
  functions,
  getReference,
  muteFailureLogs,
  publishTestStore,
  readServerDocument,
} from '@test/inProcessFunctions';
import {
  ageLastSubscription,
  chargeLastSubscription,
  readProviderState,
  setProviderMode,
} from '@test/mercadoPagoControl';

const runSchedule = () => functions.checkDueSubscriptions.run();

async function startCheckout() {
  const store = new MemoryStore({ plan: 'free' });
  await publishTestStore(store);
  const purchase = { plan: 'pro', payerEmail: 'lupita@example.com' };
  const { checkout } = await callAsOwner(store, 'startPlanPurchase', purchase);
  const reference = getReference(store, 'subscriptions', checkout.subscriptionId);
  return {
    store,
    checkout,
    readPlan: async () => (await readServerDocument(store, 'profile', PROFILE_ID)).plan,
    readSubscription: async () => (await reference.get()).data(),

    /** Moves the subscription's dates into the past, at the provider and in Firestore. */
    async ageSubscription(dayCount) {
      await ageLastSubscription(store, dayCount);
      const { createdAtMs, nextCheckAtMs } = (await reference.get()).data();
      await reference.update({
        createdAtMs: createdAtMs - dayCount * DAY_MS,
        nextCheckAtMs: nextCheckAtMs - dayCount * DAY_MS,
      });
    },
  };
}

async function purchasePro() {
  const shop = await startCheckout();
  await payFakeCheckout(shop.checkout.url);
  await callAsOwner(shop.store, 'verifyPlanPurchase', shop.checkout);
  return shop;
}

test('activates a purchase whose phone and webhook were both lost', async () => {
  const { checkout, ageSubscription, readPlan } = await startCheckout();
  await payFakeCheckout(checkout.url);
  await ageSubscription(2);

  await runSchedule();

  expect(await readPlan()).toBe('pro');
});

test('cancels a checkout that was abandoned for a day', async () => {
  const { store, ageSubscription, readSubscription } = await startCheckout();
  await ageSubscription(2);

  await runSchedule();

  expect((await readProviderState(store)).subscriptions).toMatchObject([{ status: 'cancelled' }]);
  expect((await readSubscription()).nextCheckAtMs).toBeNull();
});

test('leaves a subscription that is not due', async () => {
  const { readSubscription } = await purchasePro();
  const subscriptionBefore = await readSubscription();

  await runSchedule();

  expect(await readSubscription()).toEqual(subscriptionBefore);
});

test('follows a renewal whose webhook was lost', async () => {
  const { store, ageSubscription, readSubscription } = await purchasePro();
  await ageSubscription(35);
  await chargeLastSubscription(store, 'approved');

  await runSchedule();

  expect((await readSubscription()).nextCheckAtMs).toBeGreaterThan(Date.now() + 27 * DAY_MS);
});

test.each([
  [35, 'pro'],
  [45, 'free'],
])('%i days after the last payment the plan is %s', async (dayCount, expectedPlan) => {
  const { ageSubscription, readPlan } = await purchasePro();
  await ageSubscription(dayCount);

  await runSchedule();

  expect(await readPlan()).toBe(expectedPlan);
});

test('ends a cancelled plan with its paid month', async () => {
  const { store, ageSubscription, readPlan } = await purchasePro();
  await callAsOwner(store, 'cancelSubscription');
  await ageSubscription(35);

  await runSchedule();

  expect(await readPlan()).toBe('free');
});

describe("while one store's provider requests fail", () => {
  let failing, healthy;

  beforeEach(async () => {
    muteFailureLogs();
    [failing, healthy] = [await purchasePro(), await purchasePro()];
    await failing.ageSubscription(46);
    await healthy.ageSubscription(45);
    await setProviderMode(failing.store, 'fail');
    await runSchedule();
  });

  test("keeps its plan and ends another store's", async () => {
    expect([await failing.readPlan(), await healthy.readPlan()]).toEqual(['pro', 'free']);
  });

  test('checks it again in the next run', async () => {
    await setProviderMode(failing.store, 'approve');

    await runSchedule();

    expect(await failing.readPlan()).toBe('free');
  });
});
