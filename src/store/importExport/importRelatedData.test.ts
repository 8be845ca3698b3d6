import { setUpImportStore } from '@test/importFixture';

const { fixture, planFile, importFile, previewProducts, getAssumptions, findProduct } =
  setUpImportStore({ plan: 'pro' });

describe('wholesale prices', () => {
  const HEADER = 'Nombre,Precio,Precio mayoreo,Cantidad mayoreo';
  const listRules = () =>
    fixture.store
      .getDocuments('promotions')
      .filter(({ removedAtMs }) => removedAtMs === null)
      .map(({ rule }) => [rule.unitPriceCents, rule.minQuantityMilli]);

  test('become a promotion of their product', async () => {
    await importFile(`${HEADER}\nJerga,55,48,6`);

    expect(fixture.store.getDocuments('promotions')).toMatchObject([
      {
        target: { type: 'product', productId: findProduct('Jerga').id },
        rule: { type: 'tier', unitPriceCents: 4800, minQuantityMilli: 6000 },
      },
    ]);
  });

  test.each([
    ['3', [[4800, 3000]]],
    ['12', [[4800, 12_000]]],
    ['ignore', []],
  ])('without a minimum follow the answer %s', async (answer, expectedRules) => {
    await importFile(`${HEADER}\nJerga,55,48,`, { answers: { wholesale_minimum: answer } });

    expect(listRules()).toEqual(expectedRules);
  });

  test.each(['0', '55', '60'])('%s is no wholesale price for a product at 55', async (price) => {
    await importFile(`${HEADER}\nJerga,55,${price},6`);

    expect(listRules()).toEqual([]);
  });

  test('a new price replaces the previous one and keeps its minimum', async () => {
    await importFile(`${HEADER}\nJerga,55,48,6`);

    await importFile(`${HEADER}\nJerga,55,50,`);

    expect(listRules()).toEqual([[5000, 6000]]);
  });

  test('the same price again adds nothing', async () => {
    await importFile(`${HEADER}\nJerga,55,48,6`);

    expect((await planFile(`${HEADER}\nJerga,55,48,6`)).products).toMatchObject([
      { wholesale: undefined },
    ]);
  });
});

describe('suppliers', () => {
  const FILE = 'Nombre,Precio,Proveedor\nSal,9,La Única\nPan,3,LA UNICA';

  test('spellings of one name create one supplier', async () => {
    await importFile(FILE);

    expect(fixture.store.getDocuments('suppliers')).toMatchObject([{ name: 'La Única' }]);
  });

  test('an existing product gains its supplier', async () => {
    fixture.store.addProduct({ name: 'Pan', priceCents: 300 });

    await importFile(FILE);

    expect(findProduct('Pan').supplierIds).toEqual([fixture.store.getDocuments('suppliers')[0].id]);
  });

  test('the same file again changes nothing', async () => {
    await importFile(FILE);

    expect((await planFile(FILE)).products.filter(({ change }) => change)).toEqual([]);
  });
});

describe('replacing stock', () => {
  const FILE = 'Nombre,Existencia\nSal,10\nPan,';
  const getStockMilli = (name) =>
    fixture.store.getDocument('stock', findProduct(name).id).quantityMilli;

  beforeEach(() => {
    for (const name of ['Sal', 'Pan']) fixture.store.addProduct({ name, stockMilli: 4000 });
  });

  test('is offered for the products whose stock differs', async () => {
    expect(await getAssumptions(FILE)).toEqual([[2, 'different_stock']]);
  });

  test('is recorded as a count', async () => {
    await importFile(FILE, { answers: { different_stock: 'replace' } });

    expect(fixture.store.getDocuments('stockMovements').at(-1)).toMatchObject({
      reason: 'count',
      lines: [{ countedMilli: 10_000, deltaMilli: 6000 }],
    });
  });

  test('leaves the stock of a blank cell', async () => {
    await importFile(FILE, { answers: { different_stock: 'replace' } });

    expect(['Sal', 'Pan'].map(getStockMilli)).toEqual([10_000, 4000]);
  });
});

test.each([
  ['unset', null],
  ['suggested', 'iva16'],
])('a missing tax rate follows the answer %s', async (answer, taxRate) => {
  const answers = { missing_tax_rate: answer };

  expect(await previewProducts('Nombre,Precio\nRefresco,19', { answers })).toMatchObject([
    { taxRate },
  ]);
});
