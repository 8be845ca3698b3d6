import { addOrder, addSupplier } from '@dev/memory/inventoryFixtures';
import { createPurchasingFixture } from '@test/purchasingFixture';

import { findNextVisitDate, listTomorrowVisits } from '..';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = [0, 1, 2, 3];
/** It is already Tuesday in UTC. */
const MONDAY_NIGHT_MS = Date.parse('2027-01-11T23:00:00-06:00');

let shop;

beforeEach(() => {
  shop = createPurchasingFixture({ stockMilli: 0, lowStockMilli: 10_000 });
});

const listVisits = () =>
  listTomorrowVisits({ ...shop.getSources(), nowMs: MONDAY_NIGHT_MS }, shop.store);

/** Has delivered 5 pieces at 10.00, so 15 more are suggested. */
function addTuesdaySupplier(receiptFields = {}) {
  const supplierId = addSupplier(shop.store, { name: 'Lácteos', visitDays: [TUESDAY] });
  shop.receive(5, 1000, { supplierId, ...receiptFields });
  return supplierId;
}

test("tomorrow follows the store's timezone", () => {
  addTuesdaySupplier();
  addSupplier(shop.store, { name: 'Refrescos', visitDays: [MONDAY, WEDNESDAY] });
  addSupplier(shop.store, { name: 'Sin días' });

  expect(listVisits()).toMatchObject([{ supplier: { name: 'Lácteos' } }]);
});

test('an archived supplier does not visit', () => {
  shop.store.applyItem('supplier.update', addTuesdaySupplier(), { isArchived: true });

  expect(listVisits()).toEqual([]);
});

test('the cash is the suggested order', () => {
  addTuesdaySupplier();

  expect(listVisits()).toMatchObject([
    { suggestedLines: [{ quantityMilli: 15_000 }], cashCents: 15_000 },
  ]);
});

test('the cash includes the debt', () => {
  addTuesdaySupplier({ isOnCredit: true });

  expect(listVisits()).toMatchObject([{ debtCents: 5000, cashCents: 20_000 }]);
});

test('a prepared order takes the place of the suggestion', () => {
  addOrder(shop.store, { supplierId: addTuesdaySupplier(), lines: [shop.buildLine(3)] });

  expect(listVisits()).toMatchObject([{ suggestedLines: [], cashCents: 3000 }]);
});

test('a backorder is topped up by the suggestion', () => {
  addTuesdaySupplier({ backorderLines: [shop.buildLine(4)] });

  expect(listVisits()).toMatchObject([
    { suggestedLines: [{ quantityMilli: 11_000 }], cashCents: 15_000 },
  ]);
});

test('a line without a cost is counted apart', () => {
  const lines = [{ ...shop.buildLine(3), unitCostCents: null }];
  addOrder(shop.store, { supplierId: addTuesdaySupplier(), lines });

  expect(listVisits()).toMatchObject([{ cashCents: 0, missingCostCount: 1 }]);
});

test('a supplier who has delivered nothing gets no suggestion', () => {
  addSupplier(shop.store, { visitDays: [TUESDAY] });

  expect(listVisits()).toMatchObject([{ suggestedLines: [] }]);
});

test.each([
  ['once a week', [MONDAY], 7],
  ['on Mondays and Thursdays', [THURSDAY, MONDAY], 5],
  ['every day', [0, 1, 2, 3, 4, 5, 6], 2],
])('a supplier who comes %s is ordered days of sales', (_name, visitDays, expectedCount) => {
  shop = createPurchasingFixture({ stockMilli: 0 });
  const supplierId = addSupplier(shop.store, { visitDays });
  shop.receive(14, 1000, { supplierId });
  shop.sell(14);

  expect(shop.suggest(supplierId)).toMatchObject([{ quantityMilli: expectedCount * 1000 }]);
});

test.each([
  ['2027-01-12', '2027-01-12'],
  ['2027-01-13', '2027-01-19'],
])("a Tuesday supplier's next visit from %s is %s", (date, expectedDate) => {
  expect(findNextVisitDate({ visitDays: [TUESDAY] }, date)).toBe(expectedDate);
});
