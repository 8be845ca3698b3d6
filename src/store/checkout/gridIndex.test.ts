import { DAY_MS } from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { MemoryServer } from '@test/MemoryServer';
import { TestPhone } from '@test/TestPhone';
import { waitUntil } from '@test/waitUntil';

import { createCheckoutStore } from './checkoutStore';
import { createGridIndex, createRankingStore } from './gridIndex';

let store, phone, cashierId, shiftId, garlic;

function sellProduct(product, saleCount) {
  for (let count = 0; count < saleCount; count++)
    store.addSale({ shiftId, lines: [{ product }] }, { authorId: cashierId });
}

async function listTileNames() {
  const { workspace } = phone;
  await waitUntil(() => workspace.readIndex(createGridIndex));
  workspace.getSingleton(createRankingStore).getState().refreshRanking();
  return workspace
    .readIndex(createGridIndex)
    .getChoices(null, 10)
    .map(({ name }) => name);
}

/** Ranks the tomato first, and then makes the garlic outsell it. */
async function outsellBestSeller() {
  await listTileNames();
  sellProduct(garlic, 2);
  await phone.sync();
}

function advanceOneDay() {
  const { clock } = phone.workspace;
  jest.spyOn(clock, 'getTimeMs').mockReturnValue(clock.getTimeMs() + DAY_MS);
}

beforeEach(async () => {
  store = new MemoryStore();
  cashierId = store.addMember('cashier');
  shiftId = store.openShift(0, { authorId: cashierId });
  garlic = store.addProduct({ name: 'Ajo' });
  sellProduct(store.addProduct({ name: 'Jitomate' }), 1);
  phone = await new TestPhone(new MemoryServer(store)).signIn(cashierId);
});
afterEach(() => phone.close());

test('a cashier, who reads no summary, gets best sellers', async () => {
  expect(await listTileNames()).toEqual(['Jitomate', 'Ajo']);
});

test("the day's sales move no tile, even after a restart", async () => {
  await outsellBestSeller();
  await phone.restart();

  expect(await listTileNames()).toEqual(['Jitomate', 'Ajo']);
});

test('the next day ranks again', async () => {
  await outsellBestSeller();
  advanceOneDay();

  expect(await listTileNames()).toEqual(['Ajo', 'Jitomate']);
});

test('midnight moves no tile in the middle of a sale', async () => {
  await outsellBestSeller();
  phone.workspace.getSingleton(createCheckoutStore).getState().addProduct(garlic);
  advanceOneDay();

  expect(await listTileNames()).toEqual(['Jitomate', 'Ajo']);
});
