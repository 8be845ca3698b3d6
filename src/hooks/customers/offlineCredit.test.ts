import { randomUUID } from 'node:crypto';

import { getAvailableCredit, getBalance } from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildSalePayload } from '@dev/memory/payloads';
import { MemoryServer } from '@test/MemoryServer';
import { TestPhone } from '@test/TestPhone';

describe('two offline phones each add 80 at limit 1,000 and balance 900', () => {
  const store = new MemoryStore();
  const product = store.addProduct({ priceCents: 8000 });
  const customerId = store.addCustomer({ creditLimitCents: 100_000, balanceCents: 90_000 });
  const server = new MemoryServer(store);
  const phones = [new TestPhone(server), new TestPhone(server)];
  const [ownerPhone, cashierPhone] = phones;
  const availableCentsBeforeSale = [];

  async function sellOnCredit({ workspace }) {
    const shiftId = randomUUID();
    availableCentsBeforeSale.push(getAvailableCredit(customerId, workspace.documents));
    await workspace.submit('shift.create', shiftId, { openingCashCents: 0 });
    await workspace.submit(
      'sale.create',
      randomUUID(),
      buildSalePayload({ shiftId, customerId, method: 'credit', lines: [{ product }] }),
    );
  }

  beforeAll(async () => {
    await ownerPhone.signIn();
    await cashierPhone.signIn(store.addMember('cashier'));
    for (const phone of phones) phone.setConnected(false);
    for (const phone of phones) await sellOnCredit(phone);
    for (const phone of phones) {
      phone.setConnected(true);
      await phone.sync();
    }
    await ownerPhone.sync();
  });

  afterAll(() => Promise.all(phones.map((phone) => phone.close())));

  test('each phone sees 100 available', () => {
    expect(availableCentsBeforeSale).toEqual([10_000, 10_000]);
  });

  test('both sales are applied', () => {
    expect(store.getDocuments('sales').map((sale) => sale.status)).toEqual([
      'completed',
      'completed',
    ]);
  });

  test('both phones end with a balance of 1,060', () => {
    expect(phones.map(({ workspace }) => getBalance(customerId, workspace.documents))).toEqual([
      106_000, 106_000,
    ]);
  });

  test('the owner reads one flag, for the sale that arrived second', async () => {
    expect(await ownerPhone.backend.queryDocuments({ collection: 'reviewFlags' })).toMatchObject([
      { reasons: ['over_credit_limit'], memberId: cashierPhone.workspace.member.id },
    ]);
  });
});
