import { DAY_MS, getBaseUnitCost, getDefaultPresentation } from '@marchante/domain';

import { setUpImportStore } from '@test/importFixture';
import { submitSale } from '@test/phoneActions';

import { IMPORT_UNDO_DAY_COUNT, readLastImport } from './lastImport';
import { saveImport } from './saveImport';
import { undoImport } from './undoImport';

describe.each(['free', 'basic'])('undoing replaced stock on the %s plan', (plan) => {
  const { fixture, importFile } = setUpImportStore({ plan });

  test('keeps the sales made since', async () => {
    const { store, phone } = fixture;
    const product = store.addProduct({ name: 'Sal', stockMilli: 4000 });
    await importFile('Nombre,Existencia\nSal,10', { answers: { different_stock: 'replace' } });
    await submitSale(phone, { lines: [{ product }] });

    await undoImport(phone.workspace, 'products');
    await phone.sync();

    expect(store.getDocument('stock', product.id).quantityMilli).toBe(3000);
  });
});

describe('undoing an import', () => {
  const { fixture, planFile, importFile, findProduct } = setUpImportStore({ plan: 'basic' });

  async function undoAndSync() {
    await fixture.phone.sync();
    await undoImport(fixture.phone.workspace, 'products');
    await fixture.phone.sync();
  }

  const listProductsOnSale = () =>
    fixture.store.getDocuments('products').filter(({ isArchived }) => !isArchived);

  test('archives the products that it created', async () => {
    await importFile('Nombre,Precio\nSal,9\nPan,3');

    await undoAndSync();

    expect(listProductsOnSale()).toEqual([]);
  });

  test('lets the file be imported anew with another answer', async () => {
    const content = 'Código,Nombre,Precio,Existencia\n5,Cloro,14,2.5';
    await importFile(content);
    await undoAndSync();

    await importFile(content, { answers: { fractional_stock: 'l' } });

    expect(listProductsOnSale()).toMatchObject([{ baseUnit: 'l', barcodes: ['5'] }]);
  });

  test('keeps its variants out of the model that is imported anew', async () => {
    const content = 'Nombre,Talla,Precio\nBota,22,650';
    await importFile(content);
    await undoAndSync();

    await importFile(content);

    const [undone, imported] = fixture.store.getDocuments('products');
    expect(imported.variant.groupId).not.toBe(undone.variant.groupId);
  });

  test("restores an updated product's fields", async () => {
    const { id, name, category, barcodes, presentations } = fixture.store.addProduct({
      name: 'Sal',
    });
    await importFile('Código,Nombre,Precio,Categoría,Proveedor\n5,SAL,11,Especias,La Fina');

    await undoAndSync();

    expect(fixture.store.getDocument('products', id)).toMatchObject({
      name,
      category,
      barcodes,
      presentations,
      supplierIds: [],
    });
  });

  test.each([500, undefined])("restores a product's cost of %s", async (costCents) => {
    fixture.store.addProduct({ name: 'Sal', costCents });
    await importFile('Nombre,Costo\nSal,7');

    await undoAndSync();

    expect(getBaseUnitCost(findProduct('Sal'), fixture.store)).toBe(costCents);
  });

  test('keeps a price that was edited afterwards', async () => {
    const product = fixture.store.addProduct({ name: 'Sal', priceCents: 900 });
    await importFile('Nombre,Precio\nSal,11');
    const presentations = { [getDefaultPresentation(product).id]: { priceCents: 1200 } };
    fixture.store.applyItem('product.update', product.id, {
      details: {},
      presentations,
      cost: null,
    });

    await undoAndSync();

    expect(getDefaultPresentation(findProduct('Sal')).priceCents).toBe(1200);
  });

  test('restores the wholesale price that it replaced', async () => {
    await importFile('Nombre,Precio,Mayoreo\nSal,9,8');
    await importFile('Nombre,Precio,Mayoreo\nSal,9,7');

    await undoAndSync();

    expect(
      fixture.store.getDocuments('promotions').filter(({ removedAtMs }) => removedAtMs === null),
    ).toMatchObject([{ rule: { unitPriceCents: 800 } }]);
  });

  test('archives the suppliers that it created', async () => {
    await importFile('Nombre,Precio,Proveedor\nSal,9,La Fina');

    await undoAndSync();

    expect(fixture.store.getDocuments('suppliers')).toMatchObject([{ isArchived: true }]);
  });

  test('covers both attempts of an interrupted import', async () => {
    const rows = Array.from({ length: 130 }, (_, index) => `Producto ${index},9`);
    const content = ['Nombre,Precio', ...rows].join('\n');
    const interruptImport = () => {
      throw new Error('Interrupted after the first batch');
    };
    const source = { plan: await planFile(content), fileName: 'lista.csv' };
    await expect(saveImport(fixture.phone.workspace, source, interruptImport)).rejects.toThrow();
    await importFile(content);

    await undoAndSync();

    expect(listProductsOnSale()).toEqual([]);
  });

  test('is offered only once', async () => {
    await importFile('Nombre,Precio\nSal,9');

    await undoAndSync();

    expect(await readLastImport(fixture.phone.workspace, 'products')).toBeUndefined();
  });

  test('is no longer offered after its last day', async () => {
    const { workspace } = fixture.phone;
    await importFile('Nombre,Precio\nSal,9');
    const expiredMs = workspace.clock.getTimeMs() + IMPORT_UNDO_DAY_COUNT * DAY_MS + 1;
    jest.spyOn(workspace.clock, 'getTimeMs').mockReturnValue(expiredMs);

    expect(await readLastImport(workspace, 'products')).toBeUndefined();
  });
});
