import { barcodeSchema, getPresentations, isProductChanged, sortByName } from '@marchante/domain';
import fc from 'fast-check';
import Papa from 'papaparse';

import { i18n } from '@/i18n';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { planImportFile, setUpImportStore } from '@test/importFixture';
import { MemoryServer } from '@test/MemoryServer';
import { TestPhone } from '@test/TestPhone';
import { createVariedStore } from '@test/variedStore';

import { exportProducts } from './exportProducts';

const { fixture, importFile } = setUpImportStore();

/** The products with their stock and cost, and without ids. */
function describeCatalog(store) {
  return sortByName(store.getDocuments('products')).map(
    ({ id, version, createdAtMs, appliedSequences, costVersionId, ...product }) => ({
      ...product,
      variant: product.variant && { ...product.variant, groupId: undefined },
      presentations: getPresentations(product).map((presentation) => ({
        ...presentation,
        id: undefined,
      })),
      stockMilli: store.getDocument('stock', id)?.quantityMilli,
      costCents: store.getDocument('costVersions', costVersionId)?.costCents,
    }),
  );
}

/** Returns the export of `store`, and the plan of importing it back. */
async function exportAndPlan(store, language = 'es') {
  const phone = await new TestPhone(new MemoryServer(store)).signIn();
  const csv = exportProducts(phone.workspace, i18n.getFixedT(language));
  const plan = await planImportFile(phone.workspace, csv);
  await phone.close();
  return { csv, plan };
}

describe.each(['es', 'en'])('a product export in %s', (language) => {
  test('changes nothing in its own store', async () => {
    const { plan } = await exportAndPlan(createVariedStore(), language);

    expect(plan.products.map(isProductChanged)).toEqual(Array(8).fill(false));
  });

  test('recreates the catalog in an empty store', async () => {
    const source = createVariedStore();

    await importFile((await exportAndPlan(source, language)).csv);

    expect(describeCatalog(fixture.store)).toEqual(describeCatalog(source));
  });
});

test('the export of any catalog changes nothing in its own store', async () => {
  const oddTexts = [
    'Total',
    'Regular',
    'N/A',
    '0',
    '15.0',
    '1,015',
    "'7",
    '=1',
    'a|b',
    'a; "b"',
    'Pin\u0303a',
    'a\u00a0 b',
    '#N/A',
  ];
  const text = fc
    .oneof(fc.constantFrom(...oddTexts), fc.string({ unit: 'grapheme', maxLength: 6 }))
    .map((value) => value.trim())
    .filter((value) => value.length > 0 && value.length <= 40);
  const barcode = fc
    .oneof(
      fc.constantFrom('4500001', '41000021206', '7501060000000', '7.5E+12'),
      fc.stringMatching(/^\d{1,14}$/),
      text,
    )
    .map((code) => barcodeSchema.safeParse(code).data)
    .filter(Boolean);
  const cents = fc.integer({ min: 0, max: 99_999_999 });
  const milli = fc.integer({ min: 1, max: 20_000_000 });
  const presentation = fc.record({
    kind: fc.constantFrom('box', 'other'),
    label: text,
    factorMilli: milli,
    priceCents: cents,
    barcode: fc.option(barcode),
  });
  const product = fc.record({
    name: text,
    category: fc.option(text, { nil: '' }),
    barcodes: fc.uniqueArray(barcode, { maxLength: 3 }),
    sku: fc.option(text),
    scaleCode: fc.option(fc.integer({ min: 0, max: 99_999 })),
    baseUnit: fc.constantFrom('piece', 'kg', 'm', 'l'),
    priceCents: cents,
    costCents: fc.option(cents, { nil: undefined }),
    stockMilli: fc.option(milli),
    lowStockMilli: fc.option(milli, { nil: undefined }),
    taxRate: fc.constantFrom(null, 'iva16', 'iva8', 'iva0', 'exempt'),
    iepsBasisPoints: fc.integer({ min: 0, max: 20_000 }),
    variant: fc.option(
      fc.record({
        groupId: fc.uuid(),
        groupName: text,
        size: text,
        color: fc.option(text, { nil: '' }),
      }),
    ),
    tracksStock: fc.boolean(),
    isOpenPrice: fc.boolean(),
    isArchived: fc.boolean(),
    otherPresentations: fc.array(presentation, { maxLength: 2 }),
  });

  const property = fc.asyncProperty(
    fc.array(product, { minLength: 1, maxLength: 8 }),
    async (products) => {
      const store = new MemoryStore();
      for (const fields of products) store.addProduct(fields);

      const { plan } = await exportAndPlan(store);

      expect(plan.products.map(({ change }) => change)).toEqual(products.map(() => undefined));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 80 });
});

describe('an edited export of a product with a box', () => {
  let rows;

  beforeEach(async () => {
    const otherPresentations = [
      { kind: 'box', label: 'Caja', factorMilli: 12_000, priceCents: 9000 },
    ];
    fixture.store.addProduct({ name: 'Agua', otherPresentations });
    rows = Papa.parse((await exportAndPlan(fixture.store)).csv, {
      header: true,
      skipEmptyLines: true,
    }).data;
  });

  const listNames = () =>
    sortByName(fixture.store.getDocuments('products')).map(({ name }) => name);

  test.each([0, 1])('renames the product when row %i is renamed', async (rowIndex) => {
    rows[rowIndex].Nombre = 'Agua natural';

    await importFile(Papa.unparse(rows));

    expect(listNames()).toEqual(['Agua natural']);
  });

  test('creates a product from a row that is copied under another name', async () => {
    await importFile(Papa.unparse([{ ...rows[0], Nombre: 'Jugo' }, ...rows]));

    expect(listNames()).toEqual(['Agua', 'Jugo']);
  });
});
