import { calculateExpectedCash, getBalance } from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { MemoryServer } from '@test/MemoryServer';
import { TestPhone } from '@test/TestPhone';

describe('two offline phones void the same payment of 200 on a balance of 900', () => {
  const store = new MemoryStore();
  const customerId = store.addCustomer({ balanceCents: 90_000 });
  const shiftId = store.openShift(50_000);
  store.applyItem('customerPayment.create', customerId, {
    shiftId,
    method: 'cash',
    amountCents: 20_000,
  });
  const payment = store.getDocuments('creditMovements').at(-1);
  const server = new MemoryServer(store);
  const phones = [new TestPhone(server), new TestPhone(server)];
  const getDocumentViews = () => phones.map(({ workspace }) => workspace.documents);

  beforeAll(async () => {
    for (const phone of phones) {
      await phone.signIn();
      phone.setConnected(false);
      await phone.workspace.submit('customerPaymentVoid.create', payment.id, {
        shiftId,
        cashCents: 20_000,
      });
    }
    for (const phone of phones) {
      phone.setConnected(true);
      await phone.sync();
    }
  });

  afterAll(() => Promise.all(phones.map((phone) => phone.close())));

  test('both phones show the balance restored once', () => {
    expect(getDocumentViews().map((documents) => getBalance(customerId, documents))).toEqual([
      90_000, 90_000,
    ]);
  });

  test('both phones show the cash that each of them handed over', () => {
    expect(
      getDocumentViews().map((documents) =>
        calculateExpectedCash(documents.getDocument('shifts', shiftId)),
      ),
    ).toEqual([30_000, 30_000]);
  });

  test('the second void stays listed with its cause', () => {
    expect(phones[1].workspace.getPendingItems()).toMatchObject([
      { isRejected: true, lastError: 'payment_already_voided' },
    ]);
  });
});
