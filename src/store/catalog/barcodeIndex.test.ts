import { MemoryStore } from '@dev/memory/MemoryStore';
import { MemoryServer } from '@test/MemoryServer';
import { TestPhone } from '@test/TestPhone';

import { createBarcodeIndex } from './barcodeIndex';

test('a barcode that two offline phones each created finds the older product', async () => {
  const store = new MemoryStore();
  store.addProduct({ name: 'Pan', barcodes: ['111'] }, { createdAtMs: 2000 });
  store.addProduct({ name: 'Pan de caja', barcodes: ['111'] }, { createdAtMs: 1000 });
  const phone = await new TestPhone(new MemoryServer(store)).signIn();

  const match = phone.workspace.readIndex(createBarcodeIndex)('111');
  await phone.close();

  expect(match.product.name).toBe('Pan de caja');
});

describe('GS1 codes', () => {
  const EAN_13 = '7500000001258';

  /** Format 1 stored each of `barcodesByName` as it was scanned. */
  async function findName(barcodesByName, text) {
    const store = new MemoryStore();
    for (const [name, barcode] of Object.entries(barcodesByName))
      store.setDocument('products', store.addProduct({ name }).id, { barcodes: [barcode] });
    const phone = await new TestPhone(new MemoryServer(store)).signIn();
    const match = phone.workspace.readIndex(createBarcodeIndex)(text);
    await phone.close();
    return match?.product.name;
  }

  test.each([
    [EAN_13, `]d2010${EAN_13}17270131`],
    [`0${EAN_13}`, EAN_13],
    [`010${EAN_13}`, `https://id.gs1.org/01/0${EAN_13}`],
    [`]E0${EAN_13}`, `]E0${EAN_13}`],
    [`010${EAN_13}10L23`, `010${EAN_13}10l23`],
  ])('the stored code %s is found by %s', async (barcode, text) => {
    expect(await findName({ Atún: barcode }, text)).toBe('Atún');
  });

  test('a stored long form keeps its product when another has the plain code', async () => {
    expect(await findName({ Atún: EAN_13, Caja: `0${EAN_13}` }, `0${EAN_13}`)).toBe('Caja');
  });
});
