import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { EscPosDecoder } from '@dev/printer/EscPosDecoder';
import { MemoryServer } from '@test/MemoryServer';
import { TestPhone } from '@test/TestPhone';

import { prepareLabels } from './labelTickets';
import { createBarcodeIndex } from '../catalog/barcodeIndex';
import { encodeTicket } from '../printing/escPos';

const MAKER_BARCODE = '7501000000012';

let store, server, phones;

beforeEach(() => {
  store = new MemoryStore({ plan: 'basic' });
  server = new MemoryServer(store);
  phones = [];
});

afterEach(() => Promise.all(phones.map((phone) => phone.close())));

async function openOfflinePhone() {
  const phone = await new TestPhone(server).signIn();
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

async function prepareLabel({ workspace }, { id }) {
  const product = workspace.documents.getDocument('products', id);
  return (await prepareLabels(workspace, [product], new Map([[id, 1]])))[0];
}

const scanLabel = ({ workspace }, label) =>
  workspace.readIndex(createBarcodeIndex)(label.barcode.text);

test("a label has the name, the price and the maker's barcode", async () => {
  const product = store.addProduct({ name: 'Leche', priceCents: 2850, barcodes: [MAKER_BARCODE] });

  expect(await prepareLabel(await openOfflinePhone(), product)).toMatchObject({
    title: 'Leche',
    figure: '$28.50',
    barcode: { text: MAKER_BARCODE },
  });
});

test('a label of an open price has no price', async () => {
  const product = store.addProduct({ isOpenPrice: true });

  expect((await prepareLabel(await openOfflinePhone(), product)).figure).toBeUndefined();
});

test("a variant's label has its size and colour apart from the model's name", async () => {
  const variant = { groupId: randomUUID(), groupName: 'Tenis', size: '22', color: 'Blanco' };
  const product = store.addProduct({ name: 'Tenis 22 Blanco', variant });

  expect(await prepareLabel(await openOfflinePhone(), product)).toMatchObject({
    title: 'Tenis',
    subtitle: '22 · Blanco',
  });
});

test.each([[[]], [['TOR-14X2-GALV1']]])(
  'a 58 mm printer draws the bars of a product with the codes %j',
  async (barcodes) => {
    const product = store.addProduct({ barcodes });
    const label = await prepareLabel(await openOfflinePhone(), product);
    const outputs = [];
    new EscPosDecoder(58, (output) => outputs.push(output)).write(encodeTicket(label, 58));

    expect(outputs).toContainEqual(
      expect.objectContaining({ type: 'barcode', text: label.barcode.text }),
    );
  },
);

test('a second print reuses the generated barcode', async () => {
  const product = store.addProduct();
  const phone = await openOfflinePhone();
  const first = await prepareLabel(phone, product);

  expect((await prepareLabel(phone, product)).barcode).toEqual(first.barcode);
});

test.each([
  ['only a code with Ñ', { barcodes: ['PIÑA1'] }],
  ['only a code too long for a label', { barcodes: ['A'.repeat(30)] }],
  [
    "only its box's code",
    {
      otherPresentations: [
        { kind: 'box', label: 'Caja', factorMilli: 6000, priceCents: 50, barcode: MAKER_BARCODE },
      ],
    },
  ],
])('a product with %s gets an in-store barcode', async (_name, options) => {
  const product = store.addProduct(options);

  expect((await prepareLabel(await openOfflinePhone(), product)).barcode.text).toMatch(
    /^04\d{11}$/,
  );
});

test('a product whose code sells another product gets its own', async () => {
  store.addProduct({ barcodes: [MAKER_BARCODE] }, { createdAtMs: Date.now() - 1000 });
  const product = store.addProduct({ barcodes: [MAKER_BARCODE] });
  const phone = await openOfflinePhone();

  expect(scanLabel(phone, await prepareLabel(phone, product)).product.id).toBe(product.id);
});

test('the labels that two offline phones print for one product both scan after the sync', async () => {
  const product = store.addProduct();
  const [first, second] = [await openOfflinePhone(), await openOfflinePhone()];
  const labels = [await prepareLabel(first, product), await prepareLabel(second, product)];
  await syncPhones();

  expect(labels[0].barcode.text).not.toBe(labels[1].barcode.text);
  expect(labels.map((label) => scanLabel(first, label).product.id)).toEqual([
    product.id,
    product.id,
  ]);
});
