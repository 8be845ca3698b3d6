import { saveImport } from '@/store/importExport/saveImport';
import { undoImport } from '@/store/importExport/undoImport';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { createEmulatorPhone, publishTestStore, readServerDocument } from '@test/emulatorPhone';
import { planImportFile } from '@test/importFixture';
import { getSyncStatus } from '@test/phoneActions';
import { waitUntil } from '@test/waitUntil';

const FILE =
  'Nombre,Precio,Costo,Existencia,Mayoreo,Proveedor\nSal,11,7,10,10,La Fina\nPan,3,2,5,,La Fina';

test('the server applies an import and its undo', async () => {
  const store = new MemoryStore();
  const { id, presentations } = store.addProduct({
    name: 'Sal',
    priceCents: 900,
    stockMilli: 4000,
  });
  await publishTestStore(store);
  const phone = await createEmulatorPhone().signIn(store.ownerId);
  await phone.sync();
  const plan = await planImportFile(phone.workspace, FILE, {
    answers: { different_stock: 'replace' },
  });

  await saveImport(phone.workspace, { plan, fileName: 'lista.csv' });
  await waitUntil(() => getSyncStatus(phone).queuedCount === 0);
  await undoImport(phone.workspace, 'products');
  await waitUntil(() => getSyncStatus(phone).queuedCount === 0);

  expect(phone.workspace.getPendingItems()).toEqual([]);
  expect(await readServerDocument(store, 'stock', id)).toMatchObject({ quantityMilli: 4000 });
  expect(await readServerDocument(store, 'products', id)).toMatchObject({
    presentations,
    costVersionId: null,
    supplierIds: [],
  });
});
