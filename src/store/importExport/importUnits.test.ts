import { getDefaultPresentation } from '@marchante/domain';

import { setUpImportStore } from '@test/importFixture';

const { fixture, planFile, importFile, previewProducts, getAssumptions } = setUpImportStore();

const HEADER = 'Nombre,Precio,Existencia,Unidad';

describe('units', () => {
  test.each([
    ['Rollos', 'Rollos'],
    ['docena', 'Docena'],
    ['galón', 'Galón'],
    ['Caja c/12', 'Caja c/12'],
    ['600 ml', '600 ml'],
    ['pzas.', 'Pieza'],
    ['Pound 1.000', 'Pound'],
  ])('a product by "%s" is counted, and sold as "%s"', async (unit, expectedLabel) => {
    const [{ details }] = (await planFile(`${HEADER}\nSurtido,19.50,4,${unit}`)).products;
    expect(details.baseUnit).toBe('piece');
    expect(getDefaultPresentation(details)).toMatchObject({
      label: expectedLabel,
      priceCents: 1950,
    });
  });

  test.each([
    ['litro', 'l', 'liter'],
    ['LTS', 'l', 'liter'],
    ['por metro', 'm', 'meter'],
  ])('a product by "%s" is measured in %s', async (unit, baseUnit, kind) => {
    const [{ details }] = (await planFile(`${HEADER}\nSurtido,19.50,4.5,${unit}`)).products;
    expect([details.baseUnit, getDefaultPresentation(details).kind]).toEqual([baseUnit, kind]);
  });

  test('a price by the litre updates a product that format 1 imported as pieces named Litro', async () => {
    await importFile('Nombre,Precio,Nombre de presentación\nCloro,14.00,Litro');
    expect(await previewProducts(`${HEADER}\nCloro,15.00,,litro`)).toMatchObject([
      { baseUnit: 'piece', priceCents: 1500 },
    ]);
  });

  test.each(['docena', 'kg'])(
    'a price by "%s" leaves that of a product sold by the piece',
    async (unit) => {
      fixture.store.addProduct({ name: 'Huevo', priceCents: 400 });
      expect(await planFile(`${HEADER}\nHuevo,42.00,4,${unit}`)).toMatchObject({
        products: [{ change: undefined }],
        assumptions: [{ kind: 'unit_mismatch' }],
      });
    },
  );

  test('a price by the dozen updates a product sold by the dozen', async () => {
    await importFile(`${HEADER}\nHuevo,42.00,4,docena`);
    expect(await previewProducts(`${HEADER}\nHuevo,45.00,4,Docena`)).toMatchObject([
      { priceCents: 4500 },
    ]);
  });
});

describe('quantities', () => {
  test('a weight of 12,350 has decimals although the prices have points', async () => {
    expect(await previewProducts(`${HEADER}\nPiña,26.00,"12,350",kg`)).toMatchObject([
      { stockMilli: 12_350 },
    ]);
  });

  test('a weight of 2,750 follows the other weights rather than the prices', async () => {
    expect(
      await previewProducts(`${HEADER}\nPapa,18.50,"2,750",kg\nAjo,90.00,"0,5",kg`),
    ).toMatchObject([{ stockMilli: 2750 }, { stockMilli: 500 }]);
  });

  test.each([
    ['12.5 kg', 'kg', 12_500],
    ['2.5 m', 'm', 2500],
    ['24 pzas', 'piece', 24_000],
  ])('the stock "%s" names its own unit', async (stock, baseUnit, stockMilli) => {
    expect(await previewProducts(`${HEADER}\nSurtido,19.50,${stock},`)).toMatchObject([
      { baseUnit, stockMilli },
    ]);
  });

  test.each([
    ['3 cajas', ''],
    ['3 kg', 'pieza'],
  ])('the stock "%s" is unreadable when the unit is "%s"', async (stock, unit) => {
    expect(await getAssumptions(`${HEADER}\nSurtido,19.50,${stock},${unit}`)).toEqual([
      [2, 'unreadable_cell'],
    ]);
  });
});
