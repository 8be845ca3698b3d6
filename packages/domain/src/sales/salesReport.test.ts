import { MemoryStore } from '@dev/memory/MemoryStore';
import { addReturn, addVoid } from '@dev/memory/reversals';

import { buildSalesReport, getPeriod } from '..';

let store;
let shiftId;
let milk;
let bread;

beforeEach(() => {
  store = new MemoryStore();
  shiftId = store.openShift();
  milk = store.addProduct({ priceCents: 3000, costCents: 2000 });
  bread = store.addProduct({ priceCents: 500, costCents: 200 });
});

const getTimeMs = (localTime) => Date.parse(`${localTime}:00-06:00`);
const addSale = (localTime, options = {}, authorId = undefined) =>
  store.addSale(
    { shiftId, lines: [{ product: milk }], ...options },
    { createdAtMs: getTimeMs(localTime), authorId },
  );
const getReport = (unit, businessDate) =>
  buildSalesReport(store.getDocuments('salesSummaries'), getPeriod(unit, businessDate), store);
const getNonZeroPoints = (report) => report.points.filter((point) => point.revenueCents !== 0);

describe('periods', () => {
  test.each([
    ['week', '2026-03-15', '2026-03-09', '2026-03-15'],
    ['week', '2027-01-01', '2026-12-28', '2027-01-03'],
    ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
    ['month', '2026-12-31', '2026-12-01', '2026-12-31'],
  ])('the %s of %s runs from %s to %s', (unit, businessDate, startDate, endDate) => {
    expect(getPeriod(unit, businessDate)).toEqual({ unit, startDate, endDate });
  });
});

test("a sale rewrites only its own hour's summary", () => {
  addSale('2026-03-10T09:59');
  const [earlierSummary] = store.getDocuments('salesSummaries');

  addSale('2026-03-10T10:00');

  expect(store.getDocument('salesSummaries', earlierSummary.id)).toBe(earlierSummary);
});

test('a month includes only its own local days', () => {
  ['2026-02-28T23:59', '2026-03-01T00:00', '2026-03-31T23:00', '2026-04-01T00:00'].forEach(
    (localTime) => addSale(localTime),
  );

  expect(getReport('month', '2026-03-10')).toMatchObject({
    saleCount: 2,
    revenueCents: 6000,
    profitCents: 2000,
    averageSaleCents: 3000,
    marginPercent: 33,
  });
});

test('a week has a point for each day, with or without sales', () => {
  addSale('2026-03-11T10:00');

  expect(getReport('week', '2026-03-11').points.map((point) => point.revenueCents)).toEqual([
    0, 0, 3000, 0, 0, 0, 0,
  ]);
});

test('a day has points by local hour', () => {
  ['2026-03-11T06:10', '2026-03-11T23:05', '2026-03-11T23:50'].forEach((localTime) =>
    addSale(localTime),
  );

  expect(getNonZeroPoints(getReport('day', '2026-03-11'))).toEqual([
    { key: '06', revenueCents: 3000, profitCents: 1000 },
    { key: '23', revenueCents: 6000, profitCents: 2000 },
  ]);
});

test('a point whose sales all lack a cost has no profit', () => {
  addSale('2026-03-11T10:00', { lines: [{ product: store.addProduct({ priceCents: 2000 }) }] });

  expect(getNonZeroPoints(getReport('day', '2026-03-11'))).toEqual([
    { key: '10', revenueCents: 2000, profitCents: null },
  ]);
});

test('best sellers are ordered by revenue across days', () => {
  addSale('2026-03-11T10:00', {
    lines: [{ product: milk }, { product: bread, quantityMilli: 4000 }],
  });
  addSale('2026-03-12T10:00', { lines: [{ product: bread, quantityMilli: 4000 }] });

  expect(getReport('week', '2026-03-11').bestSellers).toEqual([
    { productId: bread.id, baseQuantityMilli: 8000, revenueCents: 4000 },
    { productId: milk.id, baseQuantityMilli: 1000, revenueCents: 3000 },
  ]);
});

test('revenue is split by method', () => {
  addSale('2026-03-11T10:00');
  addSale('2026-03-12T10:00', { method: 'card', lines: [{ product: bread }] });

  expect(getReport('week', '2026-03-11').revenueByMethod).toEqual({ cash: 3000, card: 500 });
});

test("the owner's return of a cashier's sale counts against the cashier", () => {
  const cashierId = store.addMember('cashier');
  const cashierShiftId = store.openShift(0, { authorId: cashierId });
  const sale = addSale(
    '2026-03-11T10:00',
    { shiftId: cashierShiftId, lines: [{ product: milk, quantityMilli: 3000 }] },
    cashierId,
  );

  addReturn(store, sale.id, { shiftId });

  expect(getReport('day', '2026-03-11').members).toEqual([
    { memberId: cashierId, saleCount: 1, revenueCents: 6000, profitCents: 2000, uncostedCents: 0 },
  ]);
});

test('a later return is subtracted from the hour of its sale', () => {
  const sale = addSale('2026-03-11T10:00', { lines: [{ product: milk, quantityMilli: 3000 }] });

  addReturn(store, sale.id, { createdAtMs: getTimeMs('2026-03-13T17:00') });

  expect(getNonZeroPoints(getReport('day', '2026-03-11'))).toEqual([
    { key: '10', revenueCents: 6000, profitCents: 2000 },
  ]);
});

test('a sale that is partly returned and then voided leaves the report as it was', () => {
  addSale('2026-03-11T10:00');
  const expectedReport = getReport('week', '2026-03-11');
  const sale = addSale('2026-03-12T10:00', { lines: [{ product: bread, quantityMilli: 3000 }] });

  addReturn(store, sale.id);
  addVoid(store, sale.id);

  expect(getReport('week', '2026-03-11')).toEqual(expectedReport);
});
