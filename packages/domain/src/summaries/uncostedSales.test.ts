import { randomUUID } from 'node:crypto';

import { buildSalePayload } from '@dev/memory/payloads';
import { addReturn, addVoid } from '@dev/memory/reversals';
import { getTimeOptions, ResultShop, TODAY } from '@test/resultShop';

import { buildSalesReport, findMissingCosts, getPeriod, summarizeShifts } from '..';

let shop;
let soda;

beforeEach(() => {
  shop = new ResultShop();
  soda = shop.addProduct({ priceCents: 2000 });
});

const getClose = ({ store } = shop) =>
  summarizeShifts(store.getDocuments('shifts'), store.getDocuments('shiftCosts'), store);
const getReport = () => buildSalesReport(shop.getSummaries(), getPeriod('day', TODAY), shop.store);
const getResult = () => {
  const { netCents, uncostedCents } = shop.getResult();
  return { profitCents: netCents, uncostedCents };
};

describe.each([
  ['a close', getClose],
  ['a sales report', getReport],
  ['the result', getResult],
])('in %s', (_name, getFigures) => {
  test('a top-up of 100.00 and a soda without a cost give no profit', () => {
    const topUp = shop.addProduct({ priceCents: 0, tracksStock: false, stockMilli: null });
    shop.addSale({ product: topUp, principalCents: 10_000 });
    shop.addSale({ product: soda });

    expect(getFigures()).toMatchObject({ profitCents: 0, uncostedCents: 2000 });
  });

  test('a cost of 0 is known', () => {
    shop.addSale({ product: shop.addProduct({ priceCents: 500, costCents: 0 }) });

    expect(getFigures()).toMatchObject({ profitCents: 500, uncostedCents: 0 });
  });

  test('entering the missing cost brings the earlier sales into the profit', () => {
    shop.addSale({ product: soda, quantityMilli: 2000 });
    shop.setCost(soda, 1400);

    expect(getFigures()).toMatchObject({ profitCents: 1200, uncostedCents: 0 });
  });

  test('a later cost leaves those sales at the first one', () => {
    shop.addSale({ product: soda });
    shop.receiveGoods({ product: soda, unitCostCents: 1400 });
    shop.setCost(soda, 1900);

    expect(getFigures().profitCents).toBe(600);
  });

  test('a sale that arrives after both costs takes the first one too', () => {
    shop.receiveGoods({ product: soda, unitCostCents: 1400 });
    shop.setCost(soda, 1900);
    const sale = { shiftId: shop.shiftId, lines: [{ product: soda }] };
    shop.store.addSale(sale, getTimeOptions('10:00'));

    expect(getFigures().profitCents).toBe(600);
  });

  test('a return takes its part of the sales without a cost', () => {
    addReturn(shop.store, shop.addSale({ product: soda, quantityMilli: 3000 }).id);

    expect(getFigures()).toMatchObject({ profitCents: 0, uncostedCents: 4000 });
  });

  test('a void after the cost was entered leaves nothing', () => {
    const sale = shop.addSale({ product: soda });
    shop.setCost(soda, 1400);
    addVoid(shop.store, sale.id);

    expect(getFigures()).toMatchObject({ profitCents: 0, uncostedCents: 0 });
  });
});

test('the margin is that of the sales with a cost', () => {
  shop.addSale();
  shop.addSale({ product: soda, quantityMilli: 10_000 });

  expect(getReport().marginPercent).toBe(33);
});

test('the missing costs list each product once, and the lines without a product', () => {
  const payload = buildSalePayload({ shiftId: shop.shiftId, lines: [{ product: soda }] });
  const lines = [{ ...payload.lines[0], productId: null, presentationId: null }];
  shop.store.applyItem('sale.create', randomUUID(), { ...payload, lines });
  shop.addSale();
  shop.addSale({ product: soda });
  shop.addSale({ product: soda }, getTimeOptions('12:00'));

  expect(findMissingCosts(shop.getSummaries(), shop.store)).toEqual({
    [soda.id]: { baseQuantityMilli: 2000, revenueCents: 4000 },
    none: { baseQuantityMilli: 1000, revenueCents: 2000 },
  });
});
