import { addVoid } from '@dev/memory/reversals';
import { getTimeOptions, ResultShop, TODAY, YESTERDAY } from '@test/resultShop';

import { explainDaySalesDifference, getComparisonPeriod, getPeriod } from '..';

let shop;

beforeEach(() => {
  shop = new ResultShop();
});

test('the result is sales less cost, expenses, waste, count shortages and cash shortages', () => {
  shop.addSale({ quantityMilli: 10_000 });
  shop.addExpense({ amountCents: 1500 });
  shop.adjustStock('expiry', -1000);
  shop.countStock(7000);
  shop.closeShift(79_500);

  expect(shop.getResult()).toEqual({
    salesCents: 30_000,
    costCents: 20_000,
    expenseCents: 1500,
    wasteCents: 2000,
    countShortageCents: 4000,
    cashShortageCents: 500,
    lossCents: 6500,
    netCents: 2000,
    uncostedCents: 0,
  });
});

test('cash that is over at a close adds to the result', () => {
  shop.closeShift(50_300);

  expect(shop.getResult().netCents).toBe(300);
});

test('a sale that arrives after the close which counted its cash is not a surplus too', () => {
  shop.closeShift(53_000);
  shop.addSale({}, { ...getTimeOptions('10:00'), phoneId: shop.store.addPhone() });

  expect(shop.getResult()).toMatchObject({ cashShortageCents: 0, netCents: 1000 });
});

test('a sale that is made after a close leaves its difference', () => {
  shop.closeShift(49_000);
  shop.addSale({}, { ...getTimeOptions('21:00'), phoneId: shop.store.addPhone() });

  expect(shop.getResult().cashShortageCents).toBe(1000);
});

test('money kept from a cancelled layaway is income without a cost', () => {
  shop.addSale();
  shop.store.setDocument('salesSummaries', shop.getSummaries()[0].id, { keptLayawayCents: 5000 });

  expect(shop.getResult()).toMatchObject({ salesCents: 8000, netCents: 6000 });
});

test("a week's result is the sum of its days", () => {
  shop.addSale({}, getTimeOptions('10:00', YESTERDAY));
  shop.addSale({ quantityMilli: 2000 });
  shop.addExpense({ amountCents: 400, businessDate: YESTERDAY });
  shop.addExpense({ amountCents: 9000, businessDate: '2026-03-08' });

  const results = [shop.getResult(YESTERDAY), shop.getResult(), shop.getResult(TODAY, 'week')];

  expect(results.map((result) => result.netCents)).toEqual([600, 2000, 2600]);
});

test.each([
  ['day', '2026-03-11', '2026-03-10', '2026-03-10'],
  ['week', '2026-03-11', '2026-03-02', '2026-03-04'],
  ['month', '2026-03-11', '2026-02-01', '2026-02-11'],
  ['month', '2026-03-30', '2026-02-01', '2026-02-28'],
  ['month', '2026-04-20', '2026-02-01', '2026-02-28'],
])('the %s of 11 March is compared on %s with %s to %s', (unit, today, startDate, endDate) => {
  expect(getComparisonPeriod(getPeriod(unit, TODAY), today)).toEqual({ unit, startDate, endDate });
});

describe("today's void of one of yesterday's two sales", () => {
  const explainDay = (businessDate, shiftSalesCents) =>
    explainDaySalesDifference(
      shiftSalesCents,
      shop.getSummaries().filter((summary) => summary.businessDate === businessDate),
    );

  beforeEach(() => {
    shop.addSale({}, getTimeOptions('10:00', YESTERDAY));
    const sale = shop.addSale({ quantityMilli: 2000 }, getTimeOptions('10:05', YESTERDAY));
    shop.closeShift(59_000, getTimeOptions('20:00', YESTERDAY));
    const authorShiftId = shop.store.openShift(10_000, getTimeOptions('08:00'));
    addVoid(shop.store, sale.id, { authorShiftId, ...getTimeOptions('09:00') });
  });

  test("explains why yesterday's report is below its close", () => {
    expect(explainDay(YESTERDAY, 9000)).toEqual({
      laterReversalCents: -6000,
      earlierSaleReversalCents: 0,
      otherCents: 0,
      reportSalesCents: 3000,
    });
  });

  test("explains why today's shift is below its report", () => {
    expect(explainDay(TODAY, -6000)).toEqual({
      laterReversalCents: 0,
      earlierSaleReversalCents: 6000,
      otherCents: 0,
      reportSalesCents: 0,
    });
  });
});

test("a void on the sale's own day leaves no difference to explain", () => {
  addVoid(shop.store, shop.addSale().id, getTimeOptions('11:00'));

  expect(explainDaySalesDifference(0, shop.getSummaries())).toBeUndefined();
});
