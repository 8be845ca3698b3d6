import { utils, write } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';

import { buildWorkbook } from '@test/importFixture';
import { createPickedFile } from '@test/pickedFile';

import { readSpreadsheet } from './readSpreadsheet';
import { MAX_INFLATED_BYTE_COUNT } from './readWorkbook';

const ROWS = [
  ['Nombre', 'Precio'],
  ['Sal', 9],
];

const readTable = (content) => readSpreadsheet(createPickedFile(content), 'products');

function buildWorkbookWithCells(cells, origin) {
  const worksheet = utils.sheet_add_aoa(utils.aoa_to_sheet(ROWS), [cells], { origin });
  return write(utils.book_new(worksheet), { type: 'buffer', bookType: 'xlsx' });
}

test('a stray cell in the last column adds one column', async () => {
  const { headers } = await readTable(buildWorkbookWithCells(['x'], 'XFD1'));

  expect(headers).toEqual(['Nombre', 'Precio', 'x']);
});

test.each([
  ['workbook', () => buildWorkbookWithCells(['Pan', 3], 'A60000')],
  ['CSV', () => `Nombre,Precio\nSal,9${'\n'.repeat(59_998)}Pan,3`],
])('a product at row 60,000 of a %s is read', async (_, buildContent) => {
  const { rows } = await readTable(buildContent());

  expect(rows.map(({ row }) => row)).toEqual([2, 60_000]);
});

test('a small workbook that inflates past the limit is refused', async () => {
  const parts = unzipSync(buildWorkbook(ROWS));
  parts['xl/padding.xml'] = new Uint8Array(MAX_INFLATED_BYTE_COUNT);

  await expect(readTable(Buffer.from(zipSync(parts, { level: 1 })))).rejects.toMatchObject({
    code: 'file_too_large',
  });
});
