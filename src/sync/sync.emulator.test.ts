import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildSalePayload } from '@dev/memory/payloads';
import { createEmulatorPhone, publishTestStore } from '@test/emulatorPhone';
import { waitUntil } from '@test/waitUntil';

test("a cashier's offline sale reaches the owner's phone", async () => {
  const store = new MemoryStore();
  const product = store.addProduct({ stockMilli: 48_000 });
  const cashierId = store.addMember('cashier');
  await publishTestStore(store);
  const cashierPhone = await createEmulatorPhone().signIn(cashierId);
  const ownerPhone = await createEmulatorPhone().signIn(store.ownerId);

  cashierPhone.setConnected(false);
  const [shiftId, saleId] = [randomUUID(), randomUUID()];
  await cashierPhone.workspace.submit('shift.create', shiftId, { openingCashCents: 0 });
  await cashierPhone.workspace.submit(
    'sale.create',
    saleId,
    buildSalePayload({ shiftId, lines: [{ product }] }),
  );
  cashierPhone.setConnected(true);
  await cashierPhone.sync();

  expect(cashierPhone.workspace.engine.status.getState()).toMatchObject({
    queuedCount: 0,
    uploadError: null,
    downloadError: null,
  });
  expect(cashierPhone.workspace.documents.getDocument('stock', product.id).quantityMilli).toBe(
    47_000,
  );
  expect(
    await waitUntil(() => ownerPhone.workspace.documents.getDocument('sales', saleId)),
  ).toMatchObject({ totalCents: 1000 });
});
