import { MemoryStore } from '@dev/memory/MemoryStore';
import { addReturn, addVoid } from '@dev/memory/reversals';

import { buildSaleSearchIndex, searchSales, selectDaySales } from '..';

let store;
let sales;

beforeEach(() => {
  store = new MemoryStore();
  const shiftId = store.openShift();
  const customerId = store.addCustomer({ name: 'Doña Inés' });
  sales = [
    { receiptNumber: 'A-0012', name: 'Plátano' },
    { receiptNumber: 'B-0012', name: 'Leche fresca entera', customerId },
    { receiptNumber: 'A-0013', name: 'Huevo 12 piezas' },
  ].map(({ name, ...sale }, index) =>
    store.addSale(
      { ...sale, shiftId, lines: [{ product: store.addProduct({ name }), quantityMilli: 2000 }] },
      { createdAtMs: Date.UTC(2026, 2, 11, 18, index) },
    ),
  );
});

function findReceiptNumbers(query) {
  const index = buildSaleSearchIndex(store.getDocuments('sales'), store.getDocuments('customers'));
  return searchSales(index, query).map((sale) => sale.receiptNumber);
}

test.each(['A-0012', 'a12', ' a-12 ', 'A 12', '#a0012'])(
  '"%s" finds receipt A-0012 first',
  (query) => {
    expect(findReceiptNumbers(query)[0]).toBe('A-0012');
  },
);

test("a bare number lists every phone's receipt before products that contain it", () => {
  expect(findReceiptNumbers('12')).toEqual(['B-0012', 'A-0012', 'A-0013']);
});

test.each([
  ['PLATANO', ['A-0012']],
  ['entera leche', ['B-0012']],
  ['ines leche', ['B-0012']],
  ['ines platano', []],
])('"%s" finds %j', (query, expectedReceiptNumbers) => {
  expect(findReceiptNumbers(query)).toEqual(expectedReceiptNumbers);
});

test("a day's count and total exclude voids and returns", () => {
  addVoid(store, sales[0].id);
  addReturn(store, sales[1].id);

  expect(selectDaySales(store.getDocuments('sales'), '2026-03-11')).toMatchObject({
    saleCount: 2,
    totalCents: 3000,
  });
});
