import { utils, write } from '@e965/xlsx';
import type { Page } from '@playwright/test';

import { press } from './app';

/** Picks an .xlsx file with these rows on the import screen. */
export async function pickImportFile(page: Page, rows: (string | number)[][]) {
  const buffer = write(utils.book_new(utils.aoa_to_sheet(rows)), {
    type: 'buffer',
    bookType: 'xlsx',
  });
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Elegir archivo');
  await (
    await fileChooser
  ).setFiles({ name: 'Lista de precios.xlsx', mimeType: 'application/octet-stream', buffer });
}
