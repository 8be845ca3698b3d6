import { buildWorkbook, setUpImportStore } from '@test/importFixture';

const { fixture, planFile, importFile, previewProducts, getAssumptions } = setUpImportStore();

describe('an invalid cell drops only its own value', () => {
  const buildFile = (line) => `Código,Nombre,Precio,Existencia,Unidad\n1,Sal,9.00,1,\n${line}`;

  describe.each([
    ['7.50106E+12,Atún,19.50,1,', 'truncated_code', { barcodes: [], priceCents: 1950 }],
    ['7501060000000,Atún,19.50,1,', 'truncated_code', { barcodes: [] }],
    ['2,Atún,,1,', 'missing_price', { isOpenPrice: true, stockMilli: 1000 }],
    ['2,Atún,0.00,1,', 'missing_price', { isOpenPrice: true }],
    ['2,Atún,caro,1,', 'unreadable_cell', { isOpenPrice: true }],
    ['2,Atún,-19.50,1,', 'unreadable_cell', { isOpenPrice: true }],
    ['2,Atún,19.50,1 1/2,', 'unreadable_cell', { stockMilli: null, tracksStock: true }],
    ['2,Atún,19.50,varios,', 'stock_text', { tracksStock: false }],
    ['2,Atún,1,234.50,1,', 'extra_cells', { name: 'Atún', isOpenPrice: true, stockMilli: null }],
    ['2,Papa,19.50,"2,750",kg', 'decimal_number', { stockMilli: 2750 }],
    ['2,Jamón,119.50,2.5,', 'fractional_stock', { baseUnit: 'kg', stockMilli: 2500 }],
    ['2,Pastel,119.50,2.5,pieza', 'fractional_pieces', { baseUnit: 'piece', stockMilli: 2500 }],
    ['2,Canela,19.50,1,g', 'unknown_unit', { baseUnit: 'piece', priceCents: 1950 }],
    ['1,Atún,19.50,1,', 'duplicate_code', { barcodes: [] }],
    [`2,${'a'.repeat(121)},19.50,1,`, 'shortened_text', { name: 'a'.repeat(120) }],
    ['2,AtÃºn,19.50,1,', 'damaged_text', { priceCents: 1950 }],
  ])('%s', (line, expectedKind, expectedProduct) => {
    test('becomes a product', async () => {
      expect((await previewProducts(buildFile(line)))[1]).toMatchObject(expectedProduct);
    });

    test(`is listed with ${expectedKind}`, async () => {
      expect(await getAssumptions(buildFile(line))).toContainEqual([3, expectedKind]);
    });
  });

  test.each([
    ['Macintosh', 'Nombre,Precio\rPi\x96a,9'],
    ['MS-DOS', 'Nombre,Precio\r\nPi\xa4a,9'],
  ])("the accents of Excel's %s CSV are listed as damaged", async (_, text) => {
    expect(await getAssumptions(Buffer.from(text, 'latin1'))).toEqual([[2, 'damaged_text']]);
  });

  test('a date in a workbook is not read as a price', async () => {
    const workbook = buildWorkbook([
      ['Nombre', 'Precio'],
      ['Sal', new Date(2026, 4, 12)],
    ]);

    expect(await previewProducts(workbook)).toMatchObject([{ isOpenPrice: true }]);
  });

  test('what the file does not give stays unknown', async () => {
    expect(
      await previewProducts('Nombre,Precio,Costo,Existencia,IVA\nRefresco,9,,,'),
    ).toMatchObject([{ costCents: undefined, stockMilli: null, taxRate: null }]);
  });
});

describe('answers', () => {
  test.each([
    [{ fractional_stock: 'l' }, 'Nombre,Precio,Existencia\nCloro,14,2.5', [{ baseUnit: 'l' }]],
    [{}, 'Nombre;Precio\nBota;1.200', [{ priceCents: 120_000 }]],
    [{ thousands_number: 'decimals' }, 'Nombre;Precio\nBota;1.200', [{ priceCents: 120 }]],
    [{ missing_price: 'skip' }, 'Nombre,Precio\nSal,\nPan,3', [{ name: 'Pan' }]],
    [
      { duplicate_code: 'last' },
      'Código,Nombre,Precio\n5,Sal,9\n5,Pan,3',
      [{ barcodes: [] }, { barcodes: ['5'] }],
    ],
    [{}, 'Nombre,Precio\nPan,3\nPan,5', [{ priceCents: 300 }, { priceCents: 500 }]],
    [{ duplicate_name: 'skip' }, 'Nombre,Precio\nPan,3\nPan,5', [{ priceCents: 300 }]],
    [
      { stock_text: 'unknown' },
      'Nombre,Precio,Existencia\nSal,9,varios',
      [{ tracksStock: true, stockMilli: null }],
    ],
  ])('%j on %j', async (answers, content, expectedProducts) => {
    expect(await previewProducts(content, { answers })).toMatchObject(expectedProducts);
  });

  test('a file with repeated codes and names changes nothing the second time', async () => {
    const content =
      'Código,Nombre,Precio\n7501000000012,Sal,9\n7501000000012,Atún,19\n,Pan,3\n,Pan,5';
    await importFile(content, { answers: { duplicate_code: 'last' } });

    expect((await planFile(content)).products.filter(({ change }) => change)).toEqual([]);
  });

  test('an existing product is not asked about its unit', async () => {
    fixture.store.addProduct({ name: 'Jamón', baseUnit: 'kg', stockMilli: 2500 });

    expect(await getAssumptions('Nombre,Precio,Existencia\nJamón,119,2.5')).toEqual([]);
  });
});

describe('columns', () => {
  test.each(['existecia', 'Exsitencias', 'inbentario'])(
    '%s is read as the stock',
    async (header) => {
      expect(await planFile(`Nombre,Precio,${header}\nSal,9,4`)).toMatchObject({
        products: [{ change: { startingStockMilli: 4000 } }],
        assumptions: [{ kind: 'misspelt_header', name: header, field: 'stock' }],
      });
    },
  );

  test('an unread column is named only when it has numbers', async () => {
    const { assumptions } = await planFile('Nombre,Precio,Hay,Nota\nSal,9,4,fina');

    expect(assumptions).toMatchObject([{ kind: 'unread_column', name: 'Hay' }]);
  });

  test('a column that the plan lacks is named', async () => {
    const { assumptions } = await planFile('Nombre,Precio,Proveedor\nSal,9,La Fina');

    expect(assumptions).toMatchObject([{ kind: 'locked_column', field: 'supplier' }]);
  });
});
