import {
  IMPORT_FIELDS,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
  productBatchCreate,
} from '@marchante/domain';
import fc from 'fast-check';
import Papa from 'papaparse';

import { i18n } from '@/i18n';
import { buildWorkbook, setUpImportStore } from '@test/importFixture';

import { readSpreadsheet } from './readSpreadsheet';

const { planFile, getSkipReasons } = setUpImportStore();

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
    ['2,Canela,19.50,1,g', 'unsupported_unit'],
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
    const headers = entries.map(([field]) => i18n.t(`importExport.fields.${field}`));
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
