import { calculateExpectedCash } from '@marchante/domain';

import { addLayaway } from '@dev/memory/layaways';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildPayment } from '@dev/memory/payloads';
import { admin, createEmulatorPhone, publishTestStore } from '@test/emulatorPhone';
import { getOrOpenShiftId } from '@test/phoneActions';

describe('two offline phones that both take the last 430.00 and deliver', () => {
  const store = new MemoryStore({ plan: 'basic' });

  async function readCollection(collection) {
    const snapshot = await admin.firestore
      .collection(`stores/${store.storeId}/${collection}`)
      .get();
    return snapshot.docs.map((document) => document.data());
  }

  beforeAll(async () => {
    const layawayId = addLayaway(store, {
      shiftId: store.openShift(),
      customerId: store.addCustomer(),
      lines: [{ product: store.addProduct({ priceCents: 45_000, stockMilli: 5000 }) }],
      payments: [buildPayment('cash', 2000)],
    });
    const memberIds = [store.ownerId, store.addMember('cashier')];
    await publishTestStore(store);
    const phones = [];
    for (const memberId of memberIds) phones.push(await createEmulatorPhone().signIn(memberId));

    for (const phone of phones) {
      phone.setConnected(false);
      const shiftId = await getOrOpenShiftId(phone);
      const payment = buildPayment('cash', 43_000);
      await phone.workspace.submit('layawayPayment.create', layawayId, { shiftId, payment });
      await phone.workspace.submit('layawayDelivery.create', layawayId, { shiftId });
    }
    phones.forEach((phone) => phone.setConnected(true));
    await Promise.all(phones.map((phone) => phone.sync()));
  });

  test('make one sale', async () => {
    expect(await readCollection('salesSummaries')).toMatchObject([
      { saleCount: 1, revenue: { cash: 45_000 } },
    ]);
  });

  test('keep the cash of each drawer', async () => {
    const expectedCents = (await readCollection('shifts')).map(calculateExpectedCash);

    expect(expectedCents.sort((first, second) => first - second)).toEqual([2000, 43_000, 43_000]);
  });

  test('leave the second payment as store credit', async () => {
    expect(await readCollection('balances')).toMatchObject([{ balanceCents: -43_000 }]);
  });
});
