import { utils, write } from '@e965/xlsx';
import {
  getDefaultPresentation,
  IMPORT_FIELDS,
  productBatchCreate,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
} from '@marchante/domain';
import fc from 'fast-check';
import Papa from 'papaparse';

import { i18n } from '@/i18n';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { MemoryServer } from '@test/MemoryServer';
import { createPickedFile } from '@test/pickedFile';
import { TestPhone } from '@test/TestPhone';

import { planStoreImport } from './planStoreImport';
import { readSpreadsheet } from './readSpreadsheet';
import { submitProductChanges } from '../catalog/submitProductChanges';

let store;
let phone;

async function openStore(memberId) {
  phone = await new TestPhone(new MemoryServer(store)).signIn(memberId);
}

beforeEach(() => {
  store = new MemoryStore({ plan: 'free' });
  return openStore();
});
afterEach(() => phone.close());

async function planFile(content) {
  await phone.sync();
  const table = await readSpreadsheet(createPickedFile(content));
  return planStoreImport(phone.workspace, { table, mapping: table.detectedMapping }, i18n.t);
}

async function importFile(content) {
  const plan = await planFile(content);
  await submitProductChanges(
    phone.workspace,
    plan.products.flatMap(({ change }) => change ?? []),
  );
  await phone.sync();
}

async function previewProducts(content) {
  return (await planFile(content)).products.map(({ details, change }) => ({
    ...details,
    presentations: undefined,
    priceCents: getDefaultPresentation(details).priceCents,
    costCents: change?.cost?.costCents,
    stockMilli: change?.startingStockMilli,
  }));
}

const getSkipReasons = async (content) =>
  (await planFile(content)).skippedRows.map(({ row, reason }) => [row, reason]);

function buildWorkbook(...sheets) {
  const workbook = utils.book_new();
  for (const rows of sheets) utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows));
  return write(workbook, { type: 'buffer', bookType: 'xlsx' });
}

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

  test('brackets tell the sale price from the cost and the wholesale price', async () => {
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

    const table = await readSpreadsheet(createPickedFile(buildWorkbook(sheet, [['Notas']], sheet)));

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

describe('other programs', () => {
  test('eleventa', async () => {
    const products = await previewProducts(
      'Codigo,Descripcion,Precio Costo,Precio Venta,Precio Mayoreo,Inventario,Inv. Minimo,Departamento,Tipo de Venta\n' +
        '90,Nopal,$11.00,$19.00,$17.00,3.125,1,Verduras,Granel\n91,Recarga,$0.00,$50.00,,N/A,N/A,Servicios,Unidad',
    );

    expect(products).toMatchObject([
      {
        name: 'Nopal',
        baseUnit: 'kg',
        costCents: 1100,
        priceCents: 1900,
        stockMilli: 3125,
        lowStockMilli: 1000,
      },
      { name: 'Recarga', category: 'Servicios', tracksStock: false },
    ]);
  });

  test('Loyverse variants take the shared fields from their first row', async () => {
    const products = await previewProducts(
      'Handle,SKU,Name,Category,Sold by weight,Option 1 name,Option 1 value,Option 2 name,Option 2 value,Track stock,Price [Centro],In stock [Centro]\n' +
        'polo,1,Polo,Ropa,N,Color,Azul,Size,M,Y,199.00,4.000\npolo,2,,,,,Rojo,,G,Y,209.00,1.000',
    );

    const { groupId } = products[0].variant;
    expect(products).toMatchObject([
      { name: 'Polo M Azul', stockMilli: 4000 },
      {
        name: 'Polo G Rojo',
        category: 'Ropa',
        priceCents: 20_900,
        variant: { groupId, size: 'G', color: 'Rojo' },
      },
    ]);
  });

  test('Loyverse in Spanish, with an open price and no tracking', async () => {
    const products = await previewProducts(
      'REF,Nombre,Seguir el Inventario,Precio [Centro]\n7,Copias,N,variable',
    );

    expect(products).toMatchObject([{ sku: '7', isOpenPrice: true, tracksStock: false }]);
  });

  test("Loyverse's tax column sets the IVA of a model's variants", async () => {
    const products = await previewProducts(
      'Handle,Nombre,Opción 1 valor,Precio [Centro],"Impuesto - ""IVA"" (16%)"\n' +
        'polo,Polo,M,199.00,Y\npolo,,G,199.00,\npan,Pan,,3.00,N',
    );

    expect(products.map(({ taxRate }) => taxRate)).toEqual(['iva16', 'iva16', 'iva0']);
  });

  test('Square', async () => {
    const products = await previewProducts(
      'Token,Item Name,Variation Name,SKU,Description,Price,Online Sale Price,Current Quantity Main\n' +
        'A,Flan,Regular,036000291452,Casero,35.00,30.00,6\nB,Pastel,Rebanada,P1,,55.00,,2',
    );

    expect(products).toMatchObject([
      {
        name: 'Flan',
        variant: null,
        barcodes: ['0036000291452'],
        priceCents: 3500,
        stockMilli: 6000,
      },
      { name: 'Pastel Rebanada', sku: 'P1' },
    ]);
  });
});

describe('skipped rows', () => {
  test.each([
    ['7.50106E+12,Atún,19.50,1,', 'truncated_code'],
    ['7501060000000,Atún,19.50,1,', 'truncated_code'],
    ['2,,19.50,1,', 'missing_name'],
    ['2,Atún,,1,', 'missing_price'],
    ['2,Atún,caro,1,', 'invalid_number'],
    ['2,Atún,1 1/2,1,', 'invalid_number'],
    ['2,Atún,-19.50,1,', 'out_of_range'],
    ['2,Atún,1,234.50,1,', 'extra_cells'],
    ['2,Papa,19.50,"2,750",kg', 'ambiguous_number'],
    ['2,Papa,19.50,2.5,', 'fractional_pieces'],
    ['2,Tela,19.50,1,yarda', 'unsupported_unit'],
    ['1,Atún,19.50,1,', 'duplicate_code'],
    [`2,${'a'.repeat(121)},19.50,1,`, 'too_long'],
    ['2,AtÃºn,19.50,1,', 'damaged_text'],
    [',Total,99.00,7,', 'total_row'],
  ])('%s is listed with %s', async (line, expectedReason) => {
    const content = `Código,Nombre,Precio,Existencia,Unidad\n1,Sal,9.00,1,\n${line}\n3,Pan,3.00,1,`;

    expect(await getSkipReasons(content)).toEqual([[3, expectedReason]]);
  });

  test('a price such as 1.200 is ambiguous when no other number has decimals', async () => {
    expect(await getSkipReasons('Nombre;Precio\nBota;1.200\nTenis;900')).toEqual([
      [2, 'ambiguous_number'],
    ]);
  });

  test('a date in a workbook is not read as a price', async () => {
    const workbook = buildWorkbook([
      ['Nombre', 'Precio'],
      ['Sal', new Date(2026, 4, 12)],
    ]);

    expect(await getSkipReasons(workbook)).toEqual([[2, 'invalid_number']]);
  });
});

describe('refused files', () => {
  test.each([
    ['file_empty', ''],
    ['file_empty', 'Nombre,Precio\n'],
    ['file_unreadable', '%PDF-1.7'],
    ['file_unreadable', Buffer.from([0x50, 0x4b, 3, 4, 0, 0])],
    // "Piña" as Excel's CSV (Macintosh) and CSV (MS-DOS) write it.
    ['file_unsupported_encoding', Buffer.from('Nombre,Precio\rPi\x96a,9', 'latin1')],
    ['file_unsupported_encoding', Buffer.from('Nombre,Precio\r\nPi\xa4a,9', 'latin1')],
    ['file_several_tables', 'Producto,Precio,,Producto,Precio\nSal,9,,Pan,3'],
    ['file_unclosed_quote', 'Nombre,Precio\n"Sal,9\nPan,3'],
  ])('%s', async (code, content) => {
    await expect(planFile(content)).rejects.toMatchObject({ code });
  });

  test('one row over the limit', async () => {
    const content = `Nombre,Precio\n${'Sal,9\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`;

    await expect(planFile(content)).rejects.toMatchObject({ code: 'file_too_many_rows' });
  });

  test('a file over the size limit is not read', async () => {
    const file = { byteCount: MAX_IMPORT_BYTE_COUNT + 1, readBytes: jest.fn() };

    await expect(readSpreadsheet(file)).rejects.toMatchObject({ code: 'file_too_large' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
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
    await openStore(store.addMember('cashier', { permissions: ['editCatalog'] }));

    await importFile('Nombre,Precio,Costo\nSal,9,5');

    expect(store.getDocuments('products')).toMatchObject([{ name: 'Sal', costVersionId: null }]);
  });

  test('250 products take three outbox items', async () => {
    phone.setConnected(false);
    const rows = Array.from({ length: 250 }, (_, index) => `Producto ${index},9`);

    await importFile(['Nombre,Precio', ...rows].join('\n'));

    expect(phone.workspace.outbox.getCounts().queuedCount).toBe(3);
  });
});

test('whatever a cell holds, its row is either a valid product or listed as skipped', async () => {
  const oddTexts = [
    '-1',
    '1e400',
    '0.0001',
    '9'.repeat(70),
    '1,250',
    '200%',
    '|',
    "'",
    '=""',
    'ß'.repeat(60),
    'ñ'.repeat(119),
  ];
  const cellText = fc.oneof(fc.constantFrom(...oddTexts), fc.string({ unit: 'grapheme' }));
  const cells = fc.dictionary(fc.constantFrom(...IMPORT_FIELDS), cellText, { maxKeys: 2 });

  const property = fc.asyncProperty(cells, async (fields) => {
    const entries = Object.entries({ name: 'Sal', price: '9', stock: '1', ...fields });
    const headers = entries.map(([field]) => i18n.t(`transfer.fields.${field}`));
    const { products, skippedRows } = await planFile(
      Papa.unparse([headers, entries.map(([, text]) => text)]),
    );

    expect(products.length + skippedRows.length).toBe(1);
    for (const { change } of products)
      expect(
        productBatchCreate.payloadSchema.safeParse({ changes: [change] }).error,
      ).toBeUndefined();
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
