import { submitProductChanges } from '@/store/catalog/submitProductChanges';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { utils, write } from '@e965/xlsx';
import { createEmulatorPhone, publishTestStore, readServerDocument } from '@test/emulatorPhone';
import { planImportFile } from '@test/importFixture';
import { getSyncStatus, submitSale } from '@test/phoneActions';
import { waitUntil } from '@test/waitUntil';

async function signInToNewStore() {
  const store = new MemoryStore();
  await publishTestStore(store);
  const phone = await createEmulatorPhone().signIn(store.ownerId);
  await phone.sync();
  return { store, phone };
}

/** Excel stores text as shared strings, in which `_xD83D_` escapes one UTF-16 code unit. */
function buildWorkbook(name) {
  const sheet = utils.aoa_to_sheet([
    ['Nombre', 'Precio'],
    [name, 10],
  ]);
  return write(utils.book_new(sheet), { type: 'buffer', bookType: 'xlsx', bookSST: true });
}

async function importProduct({ workspace }, name) {
  const plan = await planImportFile(workspace, buildWorkbook(name));
  await submitProductChanges(workspace, [plan.products[0].change]);
  return workspace.documents.getDocuments('products')[0];
}

test('the sale of an imported product whose name has a lone surrogate arrives', async () => {
  const { store, phone } = await signInToNewStore();
  const product = await importProduct(phone, 'Pan _xD83D_');

  const saleId = await submitSale(phone, { lines: [{ product }] });
  await waitUntil(() => getSyncStatus(phone).queuedCount === 0);

  expect((await readServerDocument(store, 'sales', saleId)).lines[0].name).toBe('Pan \uFFFD');
});
