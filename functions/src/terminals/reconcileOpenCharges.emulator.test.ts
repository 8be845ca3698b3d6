import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { TERMINAL_IDS } from '@dev/providers/mercadoPago/settings';
import { HOUR_MS } from '@marchante/domain';
import {
  callAsOwner,
  functions,
  getReference,
  muteFailureLogs,
  publishTestStore,
  readServerDocument,
} from '@test/inProcessFunctions';
import { finishLastOrder, readProviderState, setProviderMode } from '@test/mercadoPagoControl';

import { finishConnection } from './accountConnection';

const runSchedule = () => functions.reconcileOpenCharges.run();

async function connectTerminal(store) {
  const { authorizationUrl } = await callAsOwner(store, 'startTerminalConnection');
  const { headers } = await fetch(authorizationUrl, { method: 'POST', redirect: 'manual' });
  await finishConnection(Object.fromEntries(new URL(headers.get('location')).searchParams));
  await callAsOwner(store, 'selectTerminal', { terminalId: TERMINAL_IDS[0] });
}

/** A new store's charge that no phone polls. With a negative `overdueMs`, its deadline is in the future. */
async function createOpenCharge({ overdueMs = 0, mode = 'stall' } = {}) {
  const store = new MemoryStore();
  await publishTestStore(store);
  await setProviderMode(store, mode);
  await connectTerminal(store);
  const chargeId = randomUUID();
  const request = { chargeId, cartSaleId: randomUUID(), amountCents: 4500 };
  await callAsOwner(store, 'createTerminalCharge', request);
  await getReference(store, 'payments', chargeId).update({ deadlineMs: Date.now() - overdueMs });
  return { store, readCharge: () => readServerDocument(store, 'payments', chargeId) };
}

test('finds an approval whose webhook was lost', async () => {
  const { store, readCharge } = await createOpenCharge();
  await finishLastOrder(store, 'processed', { webhook: false });

  await runSchedule();

  expect(await readCharge()).toMatchObject({ status: 'approved', orderState: 'closed' });
});

test('declines an overdue charge and cancels its order', async () => {
  const { store, readCharge } = await createOpenCharge();

  await runSchedule();

  expect(await readCharge()).toMatchObject({ status: 'declined', declineReason: 'timeout' });
  expect((await readProviderState(store)).orders).toMatchObject([{ status: 'canceled' }]);
});

test('finds the approval of an order whose creation request got no response', async () => {
  muteFailureLogs();
  const { store, readCharge } = await createOpenCharge({ mode: 'lose' });
  await finishLastOrder(store, 'processed', { webhook: false });

  await runSchedule();

  expect(await readCharge()).toMatchObject({ status: 'approved', orderId: expect.any(String) });
});

test('leaves a charge whose cashier is still waiting', async () => {
  const { readCharge } = await createOpenCharge({ overdueMs: -HOUR_MS });
  const chargeBefore = await readCharge();

  await runSchedule();

  expect(await readCharge()).toEqual(chargeBefore);
});

test('leaves a charge to the cashier after an hour without a result', async () => {
  muteFailureLogs();
  const { store, readCharge } = await createOpenCharge({ overdueMs: 2 * HOUR_MS });
  await setProviderMode(store, 'fail');

  await runSchedule();

  expect(await readCharge()).toMatchObject({ status: 'pending', orderState: 'needsCheck' });
});

describe("while one store's provider requests fail", () => {
  let failing, healthy;

  beforeEach(async () => {
    muteFailureLogs();
    [failing, healthy] = [await createOpenCharge(), await createOpenCharge()];
    for (const { store } of [failing, healthy])
      await finishLastOrder(store, 'processed', { webhook: false });
    await setProviderMode(failing.store, 'fail');
    await runSchedule();
  });

  test("resolves another store's charge", async () => {
    expect(await healthy.readCharge()).toMatchObject({ status: 'approved' });
  });

  test('resolves its charge in a later run', async () => {
    await setProviderMode(failing.store, 'stall');

    await runSchedule();

    expect(await failing.readCharge()).toMatchObject({ status: 'approved' });
  });
});
