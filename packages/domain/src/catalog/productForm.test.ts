import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

import { createProductFormSchema } from './productForm';
import { buildProductFormChanges } from './productFormChanges';
import { buildProductFormValues, buildVariantGrid } from './productFormValues';
import { getDefaultPresentation } from './productLists';

const owners = {
  findBarcodeOwner: (barcode) => (barcode === '0042100005264' ? 'Salsa' : undefined),
  findScaleCodeOwner: (scaleCode) => (scaleCode === 123 ? 'Jamón' : undefined),
};
const schema = createProductFormSchema(owners);

/** Opens the editor on `product`, or on a new product named Tenis at 349. */
function openEditor(store, product) {
  const addCost = (saved) => ({
    product: saved,
    costCents: store.getDocument('costVersions', saved.costVersionId)?.costCents ?? null,
  });
  const variants = product?.variant ? store.getDocuments('products').map(addCost) : [];
  const context = { edited: product && addCost(product), variants };
  const values = buildProductFormValues(context, {
    presentationId: randomUUID(),
    presentationLabel: 'Pieza',
  });
  if (!product) {
    values.name = 'Tenis';
    values.presentations[0].price = '349';
  }
  const getChanges = () => buildProductFormChanges(schema.parse(values), context, randomUUID);
  return {
    values,
    getChanges,
    setGrid(axes) {
      Object.assign(values, axes, { hasVariants: true });
      values.variants = buildVariantGrid(values, context);
    },
    save: () => store.applyItem('productBatch.create', randomUUID(), { changes: getChanges() }),
  };
}

function getIssues(fields) {
  const { values } = openEditor(new MemoryStore());
  const issues = schema.safeParse({ ...values, ...fields }).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

function createStoreWithModel(axes = {}) {
  const store = new MemoryStore();
  const editor = openEditor(store);
  editor.setGrid({ sizes: ['22', '23'], colors: ['Blanco'], ...axes });
  Object.assign(editor.values.variants[0], { startingStock: '3', barcode: '111' });
  Object.assign(editor.values.variants[1], { startingStock: '2', barcode: '222', price: '379' });
  editor.save();
  return { store, firstVariant: store.getDocuments('products')[0] };
}

const listProducts = (store, describe) => store.getDocuments('products').map(describe);

describe('validation', () => {
  test.each([
    [{ barcodes: [{ text: '042100005264' }] }, 'barcodes.0.text: code_in_use'],
    [{ barcodes: [{ text: '15' }, { text: ' 15' }] }, 'barcodes.1.text: barcode_repeated'],
    [{ scaleCode: '00123' }, 'scaleCode: code_in_use'],
    [{ satProductKey: '123' }, 'satProductKey: invalid_sat_product_key'],
    [{ startingStock: '2.5' }, 'startingStock: quantity_not_whole'],
    [{ hasVariants: true }, 'sizes: variants_required'],
  ])('%j is refused with %s', (fields, expectedIssue) => {
    expect(getIssues(fields)).toEqual([expectedIssue]);
  });

  test('a hidden field does not block the save', () => {
    expect(getIssues({ tracksStock: false, startingStock: 'mucho' })).toEqual([]);
  });

  test('a product sold by the kilo can start with a fraction', () => {
    expect(getIssues({ baseUnit: 'kg', startingStock: '2.5' })).toEqual([]);
  });

  test('a variant cannot start with a fraction of a piece', () => {
    const editor = openEditor(new MemoryStore());
    editor.setGrid({ sizes: ['22'] });
    editor.values.variants[0].startingStock = '2.5';

    expect(getIssues(editor.values)).toEqual(['variants.0.startingStock: quantity_not_whole']);
  });

  test('a scanned GS1 code is saved as its plain code', () => {
    const editor = openEditor(new MemoryStore());
    editor.values.barcodes = [{ text: ']d2010750000000125817270131' }];

    expect(editor.getChanges()).toMatchObject([{ details: { barcodes: ['7500000001258'] } }]);
  });

  test('a saved GTIN-14 stays beside its plain code', () => {
    const savedBarcodes = ['7500000001258', '07500000001258'];
    const barcodes = savedBarcodes.map((text) => ({ text }));
    const { values } = openEditor(new MemoryStore());

    const form = createProductFormSchema(owners, savedBarcodes).parse({ ...values, barcodes });

    expect(form.barcodes).toEqual(barcodes);
  });

  test('an open-price product needs no price', () => {
    const { values } = openEditor(new MemoryStore());
    const presentations = [{ ...values.presentations[0], price: '' }];

    expect(getIssues({ isOpenPrice: true, presentations })).toEqual([]);
  });
});

describe('editing', () => {
  test('an untouched form changes nothing', () => {
    const store = new MemoryStore();
    const product = store.addProduct({
      costCents: 800,
      lowStockMilli: 1500,
      barcodes: ['15'],
      otherPresentations: [{ kind: 'box', factorMilli: 24_000, priceCents: 20_000, barcode: '16' }],
    });

    expect(openEditor(store, product).getChanges()).toEqual([]);
  });

  test('a stale name edit keeps the price and stock that another phone changed', () => {
    const store = new MemoryStore();
    const product = store.addProduct({ name: 'Arroz', priceCents: 1000, stockMilli: 10_000 });
    const editorOfPhoneA = openEditor(store, product);
    const editorOfPhoneB = openEditor(store, product);

    store.addSale({ shiftId: store.openShift(), lines: [{ product, quantityMilli: 2000 }] });
    editorOfPhoneB.values.presentations[0].price = '12';
    editorOfPhoneB.save();
    editorOfPhoneA.values.name = 'Arroz 1 kg';
    editorOfPhoneA.save();

    const saved = store.requireDocument('products', product.id);
    expect(saved.name).toBe('Arroz 1 kg');
    expect(getDefaultPresentation(saved).priceCents).toBe(1200);
    expect(store.requireDocument('stock', product.id).quantityMilli).toBe(8000);
  });
});

describe('variants', () => {
  test('each cell becomes a product with its own stock, barcode and price', () => {
    const { store } = createStoreWithModel();

    expect(
      listProducts(store, (product) => [
        product.name,
        product.barcodes,
        getDefaultPresentation(product).priceCents,
        store.requireDocument('stock', product.id).quantityMilli,
      ]),
    ).toEqual([
      ['Tenis 22 Blanco', ['111'], 34_900, 3000],
      ['Tenis 23 Blanco', ['222'], 37_900, 2000],
    ]);
  });

  test('an untouched model changes nothing', () => {
    const { store, firstVariant } = createStoreWithModel();

    expect(openEditor(store, firstVariant).getChanges()).toEqual([]);
  });

  test('an added size joins the same model', () => {
    const { store, firstVariant } = createStoreWithModel();
    const editor = openEditor(store, firstVariant);

    editor.setGrid({ sizes: ['22', '23', '24'] });
    editor.save();

    const { groupId } = firstVariant.variant;
    expect(listProducts(store, ({ variant }) => variant.groupId)).toEqual([
      groupId,
      groupId,
      groupId,
    ]);
  });

  test('renaming the model renames every variant', () => {
    const { store, firstVariant } = createStoreWithModel();
    const editor = openEditor(store, firstVariant);

    editor.values.name = 'Bota';
    editor.save();

    expect(listProducts(store, ({ name }) => name)).toEqual(['Bota 22 Blanco', 'Bota 23 Blanco']);
  });

  test('a removed size is archived', () => {
    const { store, firstVariant } = createStoreWithModel();
    const editor = openEditor(store, firstVariant);

    editor.setGrid({ sizes: ['22'] });
    editor.save();

    expect(listProducts(store, ({ isArchived }) => isArchived)).toEqual([false, true]);
  });

  const describeVariants = (store) =>
    listProducts(store, ({ name, barcodes, isArchived }) => [name, ...barcodes, isArchived]);

  test('a renamed colour keeps its variants and barcodes', () => {
    const { store, firstVariant } = createStoreWithModel();
    const editor = openEditor(store, firstVariant);

    editor.setGrid({ colors: ['Marfil'] });
    editor.save();

    expect(describeVariants(store)).toEqual([
      ['Tenis 22 Marfil', '111', false],
      ['Tenis 23 Marfil', '222', false],
    ]);
  });

  test('removing the only colour keeps the sizes', () => {
    const { store, firstVariant } = createStoreWithModel();
    const editor = openEditor(store, firstVariant);

    editor.setGrid({ colors: [] });
    editor.save();

    expect(describeVariants(store)).toEqual([
      ['Tenis 22', '111', false],
      ['Tenis 23', '222', false],
    ]);
  });

  test('the first of the first colours takes the variants of a model with sizes', () => {
    const { store, firstVariant } = createStoreWithModel({ colors: [] });
    const editor = openEditor(store, firstVariant);

    editor.setGrid({ colors: ['Negro', 'Café'] });
    editor.save();

    expect(describeVariants(store)).toEqual([
      ['Tenis 22 Negro', '111', false],
      ['Tenis 23 Negro', '222', false],
      ['Tenis 22 Café', false],
      ['Tenis 23 Café', false],
    ]);
  });

  test("a renamed colour's old name can be added as a new colour", () => {
    const { store, firstVariant } = createStoreWithModel();
    const editor = openEditor(store, firstVariant);

    editor.setGrid({ colors: ['Marfil'] });
    editor.setGrid({ colors: ['Marfil', 'Blanco'] });
    editor.save();

    expect(store.getDocuments('products')).toHaveLength(4);
  });

  test.each([0, 1, 2])("the model's price changes alike from variant %i", (index) => {
    const { store } = createStoreWithModel({ sizes: ['22', '23', '24'] });
    const editor = openEditor(store, store.getDocuments('products')[index]);

    editor.values.presentations[0].price = '400';
    editor.save();

    expect(listProducts(store, (product) => getDefaultPresentation(product).priceCents)).toEqual([
      40_000, 37_900, 40_000,
    ]);
  });

  test.each([0, 1])('a variant without a cost keeps none when variant %i is saved', (index) => {
    const store = new MemoryStore();
    const model = { groupId: randomUUID(), groupName: 'Tenis', color: '' };
    const products = [
      store.addProduct({ name: 'Tenis 22', variant: { ...model, size: '22' }, costCents: 20_000 }),
      store.addProduct({ name: 'Tenis 23', variant: { ...model, size: '23' } }),
    ];
    const editor = openEditor(store, products[index]);

    editor.values.cost = '210';

    expect(editor.getChanges()).toMatchObject([
      { productId: products[0].id, cost: { costCents: 21_000 } },
    ]);
  });

  test('adding an archived size again restores its product', () => {
    const { store, firstVariant } = createStoreWithModel();
    store.setDocument('products', store.getDocuments('products')[1].id, { isArchived: true });
    const editor = openEditor(store, firstVariant);

    editor.setGrid({ sizes: ['22', '23'] });
    editor.save();

    expect(listProducts(store, ({ isArchived }) => isArchived)).toEqual([false, false]);
  });
});
