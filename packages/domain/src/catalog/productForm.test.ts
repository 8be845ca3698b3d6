import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

import { createProductFormSchema } from './productForm';
import { buildProductFormChanges } from './productFormChanges';
import { buildProductFormValues, buildVariantGrid } from './productFormValues';
import { getDefaultPresentation } from './productLists';

const schema = createProductFormSchema({
  findBarcodeOwner: (barcode) => (barcode === '0042100005264' ? 'Salsa' : undefined),
  findScaleCodeOwner: (scaleCode) => (scaleCode === 123 ? 'Jamón' : undefined),
});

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

function createStoreWithModel() {
  const store = new MemoryStore();
  const editor = openEditor(store);
  editor.setGrid({ sizes: ['22', '23'], colors: ['Blanco'] });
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
    [{ hasVariants: true }, 'sizes: variants_required'],
  ])('%j is refused with %s', (fields, expectedIssue) => {
    expect(getIssues(fields)).toEqual([expectedIssue]);
  });

  test('a hidden field does not block the save', () => {
    expect(getIssues({ tracksStock: false, startingStock: 'mucho' })).toEqual([]);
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

  test('adding an archived size again restores its product', () => {
    const { store, firstVariant } = createStoreWithModel();
    store.setDocument('products', store.getDocuments('products')[1].id, { isArchived: true });
    const editor = openEditor(store, firstVariant);

    editor.setGrid({ sizes: ['22', '23'] });
    editor.save();

    expect(listProducts(store, ({ isArchived }) => isArchived)).toEqual([false, false]);
  });
});
