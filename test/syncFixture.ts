// A store with one product, rebuilt before each test, and phones that are closed after it.
import { MemoryServer } from './MemoryServer';
import { submitSale } from './phoneActions';
import { TestPhone } from './TestPhone';
import { MemoryStore } from '../dev/memory/MemoryStore';

export let store, server, product;
let phones;

export async function openPhone(memberId) {
  const phone = await new TestPhone(server).signIn(memberId);
  phones.push(phone);
  return phone;
}

export async function openOfflinePhone(memberId) {
  const phone = await openPhone(memberId);
  phone.setConnected(false);
  return phone;
}

export async function reconnect(phone) {
  phone.setConnected(true);
  await phone.sync();
}

export const sellPieces = (phone, pieceCount = 1) =>
  submitSale(phone, { lines: [{ product, quantityMilli: pieceCount * 1000 }] });
export const editProduct = (phone, edits) =>
  phone.workspace.submit('product.update', product.id, {
    details: {},
    presentations: {},
    cost: null,
    ...edits,
  });
export const getServerStock = () => store.getDocument('stock', product.id).quantityMilli;
export const findStorageKey = (phone, pattern) =>
  [...phone.storage.values.keys()].find((key) => pattern.test(key));

beforeEach(() => {
  store = new MemoryStore();
  server = new MemoryServer(store);
  product = store.addProduct({ name: 'Agua', priceCents: 600, costCents: 400, stockMilli: 48_000 });
  phones = [];
});

afterEach(() => Promise.all(phones.map((phone) => phone.close())));
