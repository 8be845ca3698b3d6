import { randomUUID } from 'node:crypto';

import { getBaseUnitCost } from '@marchante/domain';

import { buildReceiptPayload } from '@dev/memory/inventoryFixtures';
import { MemoryServer } from '@test/MemoryServer';
import { submitSale } from '@test/phoneActions';
import { createPurchasingFixture } from '@test/purchasingFixture';
import { TestPhone } from '@test/TestPhone';

let shop, server, phones;

beforeEach(() => {
  shop = createPurchasingFixture();
  server = new MemoryServer(shop.store);
  phones = [];
});

afterEach(() => Promise.all(phones.map((phone) => phone.close())));

/** The last member is the active one. */
async function openOfflinePhone(...memberIds) {
  const phone = new TestPhone(server);
  for (const memberId of memberIds) await phone.signIn(memberId);
  phone.setConnected(false);
  phones.push(phone);
  return phone;
}

async function syncPhones() {
  for (const phone of [...phones, ...phones]) {
    phone.setConnected(true);
    await phone.sync();
  }
}

const getProduct = ({ workspace }) => workspace.documents.getDocument('products', shop.productId);
const getDisplayedCost = (phone) => getBaseUnitCost(getProduct(phone), phone.workspace.documents);

function receiveTen({ workspace }, costCents) {
  const payload = buildReceiptPayload(workspace.documents, [shop.buildLine(10, costCents)]);
  return workspace.submit('goodsReceipt.create', randomUUID(), payload);
}

describe('two offline phones that receive 10 each, at 20.00 and 60.00, over 10 at 10.00', () => {
  beforeEach(async () => {
    for (const costCents of [2000, 6000])
      await receiveTen(await openOfflinePhone(shop.store.addMember('stock')), costCents);
  });

  test('each show their own average', () => {
    expect(phones.map(getDisplayedCost)).toEqual([1500, 3500]);
  });

  test('both show 30.00 after they sync', async () => {
    await syncPhones();

    expect(phones.map(getDisplayedCost)).toEqual([3000, 3000]);
  });
});

test("a cashier's sale after the owner's offline reversal on their shared phone has the earlier cost", async () => {
  const orderId = shop.receive(10, 20_000);
  const cashierId = shop.store.addMember('cashier');
  const phone = await openOfflinePhone(cashierId, shop.store.ownerId);
  const { receipt } = shop.getOrder(orderId);
  await phone.workspace.submit('receiptReversal.create', orderId, { receipt, refund: null });
  await phone.sessionStore.getState().activateMember(cashierId);
  await phone.workspace.waitUntilCacheLoaded();
  const id = await submitSale(phone, { lines: [{ product: getProduct(phone) }] });
  await syncPhones();

  expect(shop.getSaleCost({ id })).toBe(1000);
});

test("no cost or debt of a delivery reaches a cashier's phone", async () => {
  const line = shop.buildLine(1, 765_431, { expiryDate: '2027-01-14' });
  shop.receiveLines([line], { isOnCredit: true });
  const permissions = ['sell', 'editCatalog', 'manageInventory'];
  const phone = await openOfflinePhone(shop.store.addMember('cashier', { permissions }));
  const storedText = [...phone.storage.values.values()].join();

  expect(storedText).toContain('2027-01-14');
  expect(storedText).not.toMatch(/costCents|:765431\b/i);
});
