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
