import {
  IMPORT_FIELDS,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNTS,
  productBatchCreate,
} from '@marchante/domain';
import fc from 'fast-check';
import Papa from 'papaparse';

import { i18n } from '@/i18n';
import { setUpImportStore } from '@test/importFixture';

import { readSpreadsheet } from './readSpreadsheet';

const { planFile, getSkipReasons } = setUpImportStore();

describe('skipped rows', () => {
  test.each([
    ['2,,19.50,1', 'missing_name'],
    [',Total,99.00,7', 'total_row'],
  ])('%s is listed with %s', async (line, expectedReason) => {
    const content = `Código,Nombre,Precio,Existencia\n1,Sal,9.00,1\n${line}\n3,Pan,3.00,1`;

    expect(await getSkipReasons(content)).toEqual([[3, expectedReason]]);
  });
});

describe('refused files', () => {
  test.each([
    ['file_empty', ''],
    ['file_empty', 'Nombre,Precio\n'],
    ['file_unreadable', '%PDF-1.7'],
    ['file_unreadable', Buffer.from([0x50, 0x4b, 3, 4, 0, 0])],
    ['file_several_tables', 'Producto,Precio,,Producto,Precio\nSal,9,,Pan,3'],
    ['file_unclosed_quote', 'Nombre,Precio\n"Sal,9\nPan,3'],
  ])('%s', async (code, content) => {
    await expect(planFile(content)).rejects.toMatchObject({ code });
  });

  test('one row over the limit', async () => {
    const content = `Nombre,Precio\n${'Sal,9\n'.repeat(MAX_IMPORT_ROW_COUNTS.products + 1)}`;

    await expect(planFile(content)).rejects.toMatchObject({ code: 'file_too_many_rows' });
  });

  test('a file over the size limit is not read', async () => {
    const file = { byteCount: MAX_IMPORT_BYTE_COUNT + 1, readBytes: jest.fn() };

    await expect(readSpreadsheet(file, 'products')).rejects.toMatchObject({
      code: 'file_too_large',
    });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

test('whatever its other cells hold, a row with a name becomes a valid product', async () => {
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
  const { common, other } = IMPORT_FIELDS.products;
  const otherFields = [...common, ...other].filter((field) => field !== 'name');
  const cells = fc.dictionary(fc.constantFrom(...otherFields), cellText, { maxKeys: 4 });

  const property = fc.asyncProperty(cells, async (fields) => {
    const entries = Object.entries({ name: 'Sal', price: '9', stock: '1', ...fields });
    const headers = entries.map(([field]) => i18n.t(`importExport.fields.${field}`));
    const { products } = await planFile(Papa.unparse([headers, entries.map(([, text]) => text)]));

    const changes = products.map(({ change }) => change);
    expect(changes).toHaveLength(1);
    expect(productBatchCreate.payloadSchema.safeParse({ changes }).error).toBeUndefined();
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
}, 60_000);
