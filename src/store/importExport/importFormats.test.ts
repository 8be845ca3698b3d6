import { buildWorkbook, setUpImportStore } from '@test/importFixture';
import { createPickedFile } from '@test/pickedFile';

import { readSpreadsheet } from './readSpreadsheet';

const { previewProducts } = setUpImportStore();

const CLEAN_FILE =
  'Código,Nombre,Precio,Existencia\n036000291452,"Café, 1 kg",1234.50,3\n07,Ñame,8.00,-2\n';

describe('files as people save them', () => {
  test('the clean file', async () => {
    expect(await previewProducts(CLEAN_FILE)).toMatchObject([
      { name: 'Café, 1 kg', barcodes: ['0036000291452'], priceCents: 123_450, stockMilli: 3000 },
      { name: 'Ñame', barcodes: ['07'], priceCents: 800, stockMilli: -2000 },
    ]);
  });

  test.each([
    ['a byte order mark before the barcode header', `\ufeff${CLEAN_FILE}`],
    ['Windows-1252', Buffer.from(CLEAN_FILE, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le')],
    ['decomposed accents', CLEAN_FILE.normalize('NFD')],
    ['mixed line ends', CLEAN_FILE.replace('\n', '\r\n')],
    [
      'a title and empty rows',
      `Mi tienda, precios\n\n${CLEAN_FILE.replace('\n07', '\n,,,\n07')}\n\n`,
    ],
    ['spaces after separators', CLEAN_FILE.replace(',"', ', "').replace(',8', ', 8')],
    ['a currency format', CLEAN_FILE.replace('1234.50', '"$1,234.50"').replace('-2', '(2)')],
    ['a barcode with thousands separators', CLEAN_FILE.replace('036000291452', '"36,000,291,452"')],
    [
      'a barcode with points between thousands',
      CLEAN_FILE.replace('036000291452', '36.000.291.452'),
    ],
    [
      'codes under a header that usually means the name',
      CLEAN_FILE.replace('Código,Nombre', 'Artículo,Descripción'),
    ],
    [
      'a header repeated on every page',
      CLEAN_FILE.replace('\n07', '\nCódigo,Nombre,Precio,Existencia\n07'),
    ],
    [
      'a barcode in scientific notation with every digit',
      CLEAN_FILE.replace('036000291452', '3.6000291452E+10'),
    ],
    ['a lost leading zero', CLEAN_FILE.replace('036000291452', '36000291452')],
    [
      'semicolons and decimal commas',
      'Código;Nombre;Precio;Existencia\n036000291452;Café, 1 kg;1.234,50;3\n07;Ñame;8,00;-2',
    ],
    [
      'tabs',
      'Código\tNombre\tPrecio\tExistencia\n036000291452\tCafé, 1 kg\t1234.5\t3\n07\tÑame\t8\t-2',
    ],
    [
      'database headers',
      CLEAN_FILE.replace(/.*/, 'codigo_barras,nombre_producto,PRECIO1,stockActual'),
    ],
    [
      'a workbook whose second sheet has the products',
      buildWorkbook(
        [['Notas']],
        [
          ['Lista de precios'],
          [],
          ['Código', 'Nombre', 'Precio', 'Existencia'],
          [36000291452, 'Café, 1 kg', 1234.5, 3],
          [{ t: 'n', v: 7, z: '00' }, 'Ñame', 8, -2],
        ],
      ),
    ],
  ])('%s gives the same products', async (_, content) => {
    expect(await previewProducts(content)).toEqual(await previewProducts(CLEAN_FILE));
  });

  test('codes that differ by a leading zero stay distinct', async () => {
    const products = await previewProducts('Código,Nombre,Precio\n012,Lima,5\n12,Pera,6');

    expect(products.map(({ barcodes }) => barcodes)).toEqual([['012'], ['12']]);
  });

  test('a barcode in the SKU column can have spaces between thousands', async () => {
    const products = await previewProducts('Clave,Nombre,Precio\n7 501 000 000 012,Sal,9');

    expect(products).toMatchObject([{ barcodes: ['7501000000012'] }]);
  });

  test('a placeholder is not a barcode', async () => {
    const products = await previewProducts('Código,Nombre,Precio\nS/C,Lima,5\n0,Pera,6');

    expect(products.map(({ barcodes }) => barcodes)).toEqual([[], []]);
  });

  test.each([' ', '/', ' / '])('two barcodes separated by "%s" stay two', async (separator) => {
    const barcodes = ['7501000000012', '7501000000029'];

    expect(
      await previewProducts(`Código,Nombre,Precio\n${barcodes.join(separator)},Sal,9`),
    ).toMatchObject([{ barcodes }]);
  });

  test('brackets distinguish the sale price from the cost and the wholesale price', async () => {
    const products = await previewProducts(
      'Producto,Precio (compra),Precio (mayoreo),Precio (venta)\nSal,5,7,9',
    );

    expect(products).toMatchObject([{ costCents: 500, priceCents: 900 }]);
  });

  test.each(['Precio por kilo,Existencia', 'Precio,Existencia (kg)'])(
    'the headers %s mean that products are sold by weight',
    async (headers) => {
      expect(await previewProducts(`Producto,${headers}\nFrijol,38,12`)).toMatchObject([
        { baseUnit: 'kg', stockMilli: 12_000 },
      ]);
    },
  );

  test('Existencia is the stock when the file also has Inventario', async () => {
    const products = await previewProducts('Nombre,Precio,Inventario,Existencia\nSal,9,1,30');

    expect(products).toMatchObject([{ stockMilli: 30_000 }]);
  });

  test('a workbook names its other sheets with products, which are not read', async () => {
    const sheet = [
      ['Nombre', 'Precio'],
      ['Sal', 9],
    ];

    const table = await readSpreadsheet(
      createPickedFile(buildWorkbook(sheet, [['Notas']], sheet)),
      'products',
    );

    expect(table.unreadSheetNames).toEqual(['Sheet3']);
  });

  test('a weight with a decimal comma follows the prices', async () => {
    const products = await previewProducts('Nombre;Precio;Existencia;Unidad\nPapa;18,50;2,750;kg');

    expect(products).toMatchObject([{ baseUnit: 'kg', stockMilli: 2750 }]);
  });

  test('a count with a thousands comma follows the prices', async () => {
    const products = await previewProducts('Nombre,Precio,Existencia\nBolsa,0.50,"1,200"');

    expect(products).toMatchObject([{ stockMilli: 1_200_000 }]);
  });
});
