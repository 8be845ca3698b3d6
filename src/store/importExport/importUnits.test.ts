import { getDefaultPresentation } from '@marchante/domain';

import { setUpImportStore } from '@test/importFixture';

const { fixture, planFile, importFile, previewProducts, getSkipReasons } = setUpImportStore();

const HEADER = 'Nombre,Precio,Existencia,Unidad';

describe('units', () => {
  test.each([
    ['litro', 'Litro'],
    ['LTS', 'Lts'],
    ['por metro', 'Metro'],
    ['Rollos', 'Rollos'],
    ['docena', 'Docena'],
    ['galón', 'Galón'],
    ['Caja c/12', 'Caja c/12'],
    ['600 ml', '600 ml'],
    ['pzas.', 'Pieza'],
  ])('a product by "%s" is counted, and sold as "%s"', async (unit, expectedLabel) => {
    const [{ details }] = (await planFile(`${HEADER}\nSurtido,19.50,4,${unit}`)).products;
    expect(details.baseUnit).toBe('piece');
    expect(getDefaultPresentation(details)).toMatchObject({
      label: expectedLabel,
      priceCents: 1950,
    });
  });

  test('litres keep their fractional stock', async () => {
    expect(await previewProducts(`${HEADER}\nCloro,14.00,12.5,litro`)).toMatchObject([
      { stockMilli: 12_500 },
    ]);
  });

  test('a price by the dozen does not update a product sold by the piece', async () => {
    fixture.store.addProduct({ name: 'Huevo' });
    expect(await getSkipReasons(`${HEADER}\nHuevo,42.00,4,docena`)).toEqual([[2, 'unit_mismatch']]);
  });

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
    ['24 pzas', 'piece', 24_000],
  ])('the stock "%s" names its own unit', async (stock, baseUnit, stockMilli) => {
    expect(await previewProducts(`${HEADER}\nSurtido,19.50,${stock},`)).toMatchObject([
      { baseUnit, stockMilli },
    ]);
  });

  test.each([
    ['3 cajas', ''],
    ['3 kg', 'pieza'],
  ])('the stock "%s" is skipped when the unit is "%s"', async (stock, unit) => {
    expect(await getSkipReasons(`${HEADER}\nSurtido,19.50,${stock},${unit}`)).toEqual([
      [2, 'invalid_number'],
    ]);
  });
});
