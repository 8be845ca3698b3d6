import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { MemoryServer } from '@test/MemoryServer';
import { submitSale } from '@test/phoneActions';
import { TestPhone } from '@test/TestPhone';

import { createInventoryIndex } from './inventoryIndex';
import { createNameOrderIndex } from '../catalog/nameOrderIndex';

let phone, rice;

const listNames = () => phone.workspace.readIndex(createNameOrderIndex).map(({ name }) => name);

const summarize = () => phone.workspace.readIndex(createInventoryIndex).summary;

const updateRice = (fields) =>
  phone.workspace.submit('product.update', rice.id, {
    details: {},
    presentations: {},
    cost: null,
    ...fields,
  });

beforeEach(async () => {
  const store = new MemoryStore();
  store.addProduct({ name: 'Frijol' });
  rice = store.addProduct({ name: 'Arroz', stockMilli: 10_000, costCents: 100 });
  phone = await new TestPhone(new MemoryServer(store)).signIn();
  phone.setConnected(false);
  listNames();
  summarize();
});

afterEach(() => phone.close());

test('the order follows a rename', async () => {
  await updateRice({ details: { name: 'Sopa' } });

  expect(listNames()).toEqual(['Frijol', 'Sopa']);
});

test('an archived product leaves the value', async () => {
  await updateRice({ details: { isArchived: true } });

  expect(summarize().valueCents).toBe(0);
});

test('the value follows a sale', async () => {
  await submitSale(phone, { lines: [{ product: rice, quantityMilli: 4000 }] });

  expect(summarize().valueCents).toBe(600);
});

test('the value follows a new cost', async () => {
  await updateRice({ cost: { versionId: randomUUID(), costCents: 250 } });

  expect(summarize().valueCents).toBe(2500);
});
