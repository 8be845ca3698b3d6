import { getDefaultPresentation } from '@marchante/domain';

import { setUpImportStore } from '@test/importFixture';
import { TestPhone } from '@test/TestPhone';

const { fixture, planFile, importFile, getSkipReasons } = setUpImportStore();

let store, phone;

beforeEach(() => {
  ({ store, phone } = fixture);
});

describe('importing into a store', () => {
  test('the same file again changes nothing', async () => {
    const content =
      'Código,SKU,Nombre,Precio,Costo,Existencia\n,,Pan,3,2,10\n5,,Pan,4,2,10\n,A1,Sal,9,,1';
    await importFile(content);

    expect((await planFile(content)).products.map(({ change }) => change)).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  test('an update changes the price and leaves the stock', async () => {
    const product = store.addProduct({ name: 'Sal', barcodes: ['5'], stockMilli: 4000 });

    await importFile('Código,Precio,Existencia\n5,11.50,99');

    expect(getDefaultPresentation(store.requireDocument('products', product.id)).priceCents).toBe(
      1150,
    );
    expect(store.requireDocument('stock', product.id).quantityMilli).toBe(4000);
  });

  test('a GTIN-14 that format 1 stored matches its row', async () => {
    store.setDocument('products', store.addProduct({ name: 'Sal', priceCents: 900 }).id, {
      barcodes: ['07500000001258'],
    });

    const { products } = await planFile('Código,Nombre,Precio\n07500000001258,Sal,9');

    expect(products).toMatchObject([{ change: undefined }]);
  });

  test("a category takes the store's spelling", async () => {
    store.addProduct({ name: 'Goma', category: 'Papelería' });

    const { products } = await planFile('Nombre,Precio,Categoría\nLápiz,5,PAPELERIA');

    expect(products).toMatchObject([{ details: { category: 'Papelería' } }]);
  });

  test('the same name with another barcode is another product', async () => {
    store.addProduct({ name: 'Papas', barcodes: ['5'] });

    await importFile('Código,Nombre,Precio\n6,Papas,18');

    expect(store.getDocuments('products')).toHaveLength(2);
  });

  test('the barcode of a box is not given to a new product', async () => {
    store.addProduct({
      otherPresentations: [{ kind: 'box', factorMilli: 12_000, priceCents: 9000, barcode: '5' }],
    });

    expect(await getSkipReasons('Código,Nombre,Precio\n5,Caja de sal,90')).toEqual([
      [2, 'code_in_use'],
    ]);
  });

  test('the scale code of another product is refused', async () => {
    store.addProduct({ name: 'Jamón', scaleCode: 12 });

    expect(await getSkipReasons('Nombre,Precio,PLU\nQueso,90,12')).toEqual([[2, 'code_in_use']]);
  });

  test('a product cannot change between piece and kilo', async () => {
    store.addProduct({ name: 'Papa' });

    expect(await getSkipReasons('Nombre,Precio,Unidad\nPapa,18,kg')).toEqual([
      [2, 'unit_mismatch'],
    ]);
  });

  test('a member without viewCost imports no costs', async () => {
    await phone.close();
    const memberId = store.addMember('cashier', { permissions: ['editCatalog'] });
    fixture.phone = await new TestPhone(fixture.server).signIn(memberId);

    await importFile('Nombre,Precio,Costo\nSal,9,5');

    expect(store.getDocuments('products')).toMatchObject([{ name: 'Sal', costVersionId: null }]);
  });

  test('250 products take three outbox items', async () => {
    phone.setConnected(false);
    const rows = Array.from({ length: 250 }, (_, index) => `Producto ${index},9`);

    await importFile(['Nombre,Precio', ...rows].join('\n'));

    expect(phone.workspace.syncStatus.getState().queuedCount).toBe(3);
  });
});
