import { utils, write } from '@e965/xlsx';
import type { Page } from '@playwright/test';

import { press } from './app';

type SheetRows = (string | number)[][];

/** Picks an .xlsx file on the import screen. It has `rows` in its first sheet, then `otherSheets` by name. */
export async function pickImportFile(
  page: Page,
  rows: SheetRows,
  otherSheets: Record<string, SheetRows> = {},
) {
  const workbook = utils.book_new(utils.aoa_to_sheet(rows));
  for (const [name, sheetRows] of Object.entries(otherSheets))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(sheetRows), name);
  const buffer = write(workbook, { type: 'buffer', bookType: 'xlsx' });
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Elegir archivo');
  await (
    await fileChooser
  ).setFiles({ name: 'Lista de precios.xlsx', mimeType: 'application/octet-stream', buffer });
}
