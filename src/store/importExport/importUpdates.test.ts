import { getDefaultPresentation } from '@marchante/domain';

import { setUpImportStore } from '@test/importFixture';
import { TestPhone } from '@test/TestPhone';

const { fixture, planFile, importFile, getAssumptions, findProduct } = setUpImportStore();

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

  test('an SKU that many products share matches only with the name', async () => {
    for (let index = 0; index < 6; index++)
      store.addProduct({ name: `Vela ${index}`, sku: 'GENERICO' });

    const { products } = await planFile('SKU,Nombre,Precio\nGENERICO,Pan,3\nGENERICO,Vela 4,9');

    expect(products.map(({ current }) => current?.name)).toEqual([undefined, 'Vela 4']);
  });

  test('the barcode of a box is not given to a new product', async () => {
    store.addProduct({
      otherPresentations: [{ kind: 'box', factorMilli: 12_000, priceCents: 9000, barcode: '5' }],
    });

    expect(await planFile('Código,Nombre,Precio\n5,Caja de sal,90')).toMatchObject({
      products: [{ details: { barcodes: [] } }],
      assumptions: [{ kind: 'code_in_use' }],
    });
  });

  test('the scale code of another product is not given to a new one', async () => {
    store.addProduct({ name: 'Jamón', scaleCode: 12 });

    await importFile('Nombre,Precio,PLU\nQueso,90,12');

    expect(findProduct('Queso').scaleCode).toBeNull();
  });

  test('a code that looks like it lost a zero stays as the store has it', async () => {
    store.addProduct({ name: 'Sal', priceCents: 900, barcodes: ['41000021206'] });

    const { products } = await planFile('Código,Nombre,Precio\n41000021206,Sal,9');

    expect(products).toMatchObject([{ change: undefined }]);
  });

  test('a price replaces the open price of a product that had none', async () => {
    await importFile('Nombre,Precio\nEscoba,');

    await importFile('Nombre,Precio\nEscoba,55');

    expect(findProduct('Escoba').isOpenPrice).toBe(false);
  });

  test('a name with damaged accents does not replace a whole one', async () => {
    const { id } = store.addProduct({ name: 'Atún', barcodes: ['7501000000012'] });

    await importFile('Código,Nombre,Precio\n7501000000012,AtÃºn,19');

    expect(store.getDocument('products', id).name).toBe('Atún');
  });

  test('a member without viewCost imports no costs', async () => {
    await phone.close();
    const memberId = store.addMember('cashier', { permissions: ['editCatalog'] });
    fixture.phone = await new TestPhone(fixture.server).signIn(memberId);

    await importFile('Nombre,Precio,Costo\nSal,9,5');

    expect(store.getDocuments('products')).toMatchObject([{ name: 'Sal', costVersionId: null }]);
  });

  test('a member without viewCost cannot clear a cost', () => {
    const { id } = store.addProduct({ costCents: 500 });
    const authorId = store.addMember('cashier', { permissions: ['editCatalog'] });
    const edit = { details: {}, presentations: {}, cost: null, isCostCleared: true };

    expect(store.tryItem('product.update', id, edit, { authorId })).toBe('permission_denied');
  });

  test('250 products take three outbox items', async () => {
    phone.setConnected(false);
    const rows = Array.from({ length: 250 }, (_, index) => `Producto ${index},9`);

    await importFile(['Nombre,Precio', ...rows].join('\n'));

    expect(phone.workspace.syncStatus.getState().queuedCount).toBe(3);
  });
});

describe.each(['Clave', 'Código'])('a short key under %s', (header) => {
  const buildFile = (name, stock) => `${header},Nombre,Precio,Existencia\n2,${name},5,${stock}`;
  const listNames = () => store.getDocuments('products').map(({ name }) => name);

  beforeEach(() => importFile(buildFile('Lápiz', 40)));

  test('with an unrelated name is a new product', async () => {
    await importFile(buildFile('Mazapán', 7));

    expect(listNames()).toEqual(['Lápiz', 'Mazapán']);
  });

  test('gives the new product its own stock', async () => {
    await importFile(buildFile('Mazapán', 7));

    expect(store.getDocument('stock', findProduct('Mazapán').id).quantityMilli).toBe(7000);
  });

  test('finds the second product when its list is imported again', async () => {
    await importFile(buildFile('Mazapán', 7));

    expect((await planFile(buildFile('Mazapán', 7))).products).toMatchObject([
      { change: undefined },
    ]);
  });

  test('with a related name is the same product', async () => {
    await importFile(buildFile('LAPIZ del 2 Mirado', 40));

    expect(listNames()).toEqual(['LAPIZ del 2 Mirado']);
  });

  test('is the same product when the owner chooses that answer', async () => {
    await importFile(buildFile('Grafito', 40), { answers: { reused_key: 'update' } });

    expect(listNames()).toEqual(['Grafito']);
  });
});

describe('a row that matches an archived product', () => {
  const FILE = 'Nombre,Precio\nSal,9';

  beforeEach(() => store.addProduct({ name: 'Sal', barcodes: ['55'], isArchived: true }));

  test('restores it', async () => {
    await importFile(FILE);

    expect(store.getDocuments('products')).toMatchObject([{ isArchived: false }]);
  });

  test('is named in the review', async () => {
    expect(await getAssumptions(FILE)).toEqual([[2, 'archived_match']]);
  });

  test('leaves it archived when the owner chooses that answer', async () => {
    await importFile(FILE, { answers: { archived_match: 'keep' } });

    expect(findProduct('Sal').isArchived).toBe(true);
  });

  test('restores it without a barcode that another product has taken', async () => {
    store.addProduct({ name: 'Pan', barcodes: ['55'] });

    await importFile(FILE);

    expect(findProduct('Sal')).toMatchObject({ isArchived: false, barcodes: [] });
  });
});
