import { utils, write } from '@e965/xlsx';
import { DEFAULT_IMPORT_ANSWERS, getDefaultPresentation } from '@marchante/domain';

import { MemoryServer } from './MemoryServer';
import { createPickedFile } from './pickedFile';
import { TestPhone } from './TestPhone';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { i18n } from '../src/i18n';
import { planStoreImport } from '../src/store/importExport/planStoreImport';
import { readSpreadsheet } from '../src/store/importExport/readSpreadsheet';
import { saveImport } from '../src/store/importExport/saveImport';

export async function planImportFile(workspace, content, { kind = 'products', answers = {} } = {}) {
  const table = await readSpreadsheet(createPickedFile(content), kind);
  const mapping = table.detectedMapping;
  const input = { table, mapping, answers: { ...DEFAULT_IMPORT_ANSWERS, ...answers } };
  return planStoreImport(workspace, input, i18n.t);
}

/** Gives each test of the calling file an empty store and its owner's phone, as `store` and `phone`. */
export function setUpImportStore({ plan = 'free', kind = 'products' } = {}) {
  const fixture = { store: undefined, server: undefined, phone: undefined };

  beforeEach(async () => {
    fixture.store = new MemoryStore({ plan });
    fixture.server = new MemoryServer(fixture.store);
    fixture.phone = await new TestPhone(fixture.server).signIn();
  });

  afterEach(() => fixture.phone.close());

  async function planFile(content, { phone = fixture.phone, answers = {} } = {}) {
    await phone.sync();
    return planImportFile(phone.workspace, content, { kind, answers });
  }

  async function importFile(content, { phone = fixture.phone, answers = {} } = {}) {
    const plan = await planFile(content, { phone, answers });
    await saveImport(phone.workspace, { plan, fileName: 'lista.csv' });
    await phone.sync();
  }

  async function previewProducts(content, options?) {
    return (await planFile(content, options)).products.map(({ details, change }) => ({
      ...details,
      presentations: undefined,
      priceCents: getDefaultPresentation(details).priceCents,
      costCents: change?.cost?.costCents,
      stockMilli: change?.startingStockMilli,
    }));
  }

  const getSkipReasons = async (content) =>
    (await planFile(content)).skippedRows.map(({ row, reason }) => [row, reason]);

  const getAssumptions = async (content) =>
    (await planFile(content)).assumptions.map(({ row, kind }) => [row, kind]);

  const findProduct = (name) =>
    fixture.store.getDocuments('products').find((product) => product.name === name);

  return {
    fixture,
    planFile,
    importFile,
    previewProducts,
    getSkipReasons,
    getAssumptions,
    findProduct,
  };
}

export function buildWorkbook(...sheets) {
  const workbook = utils.book_new();
  for (const rows of sheets) utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows));
  return write(workbook, { type: 'buffer', bookType: 'xlsx' });
}
