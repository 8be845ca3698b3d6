import { utils, write } from '@e965/xlsx';
import { getDefaultPresentation } from '@marchante/domain';

import { MemoryServer } from './MemoryServer';
import { createPickedFile } from './pickedFile';
import { TestPhone } from './TestPhone';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { i18n } from '../src/i18n';
import { submitProductChanges } from '../src/store/catalog/submitProductChanges';
import { planStoreImport } from '../src/store/importExport/planStoreImport';
import { readSpreadsheet } from '../src/store/importExport/readSpreadsheet';

/** Gives each test of the calling file an empty store and its owner's phone, as `store` and `phone`. */
export function setUpImportStore() {
  const fixture = { store: undefined, server: undefined, phone: undefined };

  beforeEach(async () => {
    fixture.store = new MemoryStore({ plan: 'free' });
    fixture.server = new MemoryServer(fixture.store);
    fixture.phone = await new TestPhone(fixture.server).signIn();
  });

  afterEach(() => fixture.phone.close());

  async function planFile(content, phone = fixture.phone) {
    await phone.sync();
    const table = await readSpreadsheet(createPickedFile(content));
    return planStoreImport(phone.workspace, { table, mapping: table.detectedMapping }, i18n.t);
  }

  async function importFile(content, phone = fixture.phone) {
    const plan = await planFile(content, phone);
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

  return { fixture, planFile, importFile, previewProducts, getSkipReasons };
}

export function buildWorkbook(...sheets) {
  const workbook = utils.book_new();
  for (const rows of sheets) utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows));
  return write(workbook, { type: 'buffer', bookType: 'xlsx' });
}
