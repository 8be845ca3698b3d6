import { taxRatesMigration } from './taxRates';

const { items, drafts, documents } = taxRatesMigration;
const lines = [{ taxRate: 'iva0' }, { taxRate: 'iva16' }];
const expectedLines = [{ taxRate: null }, { taxRate: 'iva16' }];

test.each([
  ['iva0', null],
  ['iva16', 'iva16'],
  ['iva8', 'iva8'],
  ['exempt', 'exempt'],
])("a stored product's rate %s becomes %s", (taxRate, expected) => {
  expect(documents.products({ taxRate })).toEqual({ taxRate: expected });
});

test.each(['product.create', 'product.update'])('a queued %s at 0%% becomes unset', (type) => {
  expect(items[type]({ details: { taxRate: 'iva0' } })).toEqual({ details: { taxRate: null } });
});

test('a queued edit of other fields leaves the rate unchanged', () => {
  expect(items['product.update']({ details: { name: 'Pan' } })).toEqual({
    details: { name: 'Pan' },
  });
});

test("a queued batch's products at 0% become unset", () => {
  expect(items['productBatch.create']({ changes: [{ details: { taxRate: 'iva0' } }] })).toEqual({
    changes: [{ details: { taxRate: null } }],
  });
});

test("a queued sale's lines at 0% become unset", () => {
  expect(items['sale.create']({ lines }).lines).toEqual(expectedLines);
});

test("a stored sale's lines at 0% become unset", () => {
  expect(documents.sales({ lines }).lines).toEqual(expectedLines);
});

test('the lines at 0% of the current and held carts become unset', () => {
  expect(drafts.carts({ cart: { lines }, heldCarts: [{ cart: { lines } }] })).toEqual({
    cart: { lines: expectedLines },
    heldCarts: [{ cart: { lines: expectedLines } }],
  });
});
