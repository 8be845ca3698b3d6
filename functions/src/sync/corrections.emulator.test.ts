// The corrections whose documents have optional and nested fields, through the deployed trigger.
import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { MINUTE_MS } from '@marchante/domain';
import { createEmulatorPhone, publishTestStore, readServerDocument } from '@test/emulatorPhone';
import { getSyncStatus } from '@test/phoneActions';
import { waitUntil } from '@test/waitUntil';

async function uploadAsOwner(store, ...item) {
  await publishTestStore(store);
  const phone = await createEmulatorPhone().signIn(store.ownerId);
  await phone.workspace.submit(...item);
  await waitUntil(() => getSyncStatus(phone).queuedCount === 0);
}

test("the owner closes a cashier's shift", async () => {
  const store = new MemoryStore();
  const shiftId = store.openShift(50_000, { authorId: store.addMember('cashier') });

  await uploadAsOwner(store, 'forcedClose.create', shiftId, { countedCashCents: 49_000 });

  expect((await readServerDocument(store, 'shifts', shiftId)).close).toMatchObject({
    differenceCents: -1000,
    forcedByMemberId: store.ownerId,
  });
});

test('a voided customer payment is owed again', async () => {
  const store = new MemoryStore();
  const customerId = store.addCustomer({ balanceCents: 30_000 });
  const shiftId = store.openShift();
  store.applyItem('customerPayment.create', customerId, {
    shiftId,
    method: 'cash',
    amountCents: 10_000,
  });
  const payment = store.getDocuments('creditMovements').find(({ type }) => type === 'payment');

  await uploadAsOwner(store, 'customerPaymentVoid.create', payment.id, { shiftId });

  expect((await readServerDocument(store, 'balances', customerId)).balanceCents).toBe(30_000);
});

test('a count line with a later addition sets stock to its total', async () => {
  const store = new MemoryStore();
  const nowMs = Date.now();
  const product = store.addProduct({ stockMilli: 12_000 }, { createdAtMs: nowMs - 3 * MINUTE_MS });
  const line = {
    productId: product.id,
    quantityMilli: 10_000,
    countedAtMs: nowMs - 2 * MINUTE_MS,
    additions: [{ quantityMilli: 4000, addedAtMs: nowMs - MINUTE_MS }],
  };

  await uploadAsOwner(store, 'count.create', randomUUID(), {
    countId: randomUUID(),
    zoneId: null,
    lines: [line],
  });

  expect((await readServerDocument(store, 'stock', product.id)).quantityMilli).toBe(10_000);
});
