import { getTimeOptions, ResultShop, YESTERDAY } from '@test/resultShop';

import { listProductLosses, listProductMovements } from '..';

let shop;

beforeEach(() => {
  shop = new ResultShop();
});

const listLosses = () => listProductLosses(shop.getSummaries(), shop.store);
const getOfflineOptions = (localTime) => ({
  ...getTimeOptions(localTime),
  phoneId: shop.store.addPhone(),
});

describe('waste', () => {
  test('keeps the cost of its day', () => {
    shop.adjustStock('waste', -2000);
    shop.setCost(shop.milk, 2600);

    expect(shop.getResult().wasteCents).toBe(4000);
  });

  test('of a product without a cost is listed as uncosted', () => {
    shop.adjustStock('theft', -2000, shop.addProduct());

    expect(listLosses()).toMatchObject([{ reason: 'theft', costCents: 0, uncostedMilli: 2000 }]);
  });

  test('of a product without a cost takes the cost that is entered later', () => {
    const product = shop.addProduct();
    shop.adjustStock('waste', -2000, product);
    shop.setCost(product, 700);

    expect(listLosses()).toMatchObject([{ costCents: 1400, uncostedMilli: 0 }]);
  });
});

describe('a return as waste', () => {
  test("loses the goods' cost at the time of their sale", () => {
    const sale = shop.addSale();
    shop.setCost(shop.milk, 2600);
    shop.returnAsWaste(sale);

    expect(shop.getResult()).toMatchObject({ salesCents: 0, wasteCents: 2000, netCents: -2000 });
  });

  test('is a loss of the day of the return', () => {
    shop.returnAsWaste(shop.addSale({}, getTimeOptions('10:00', YESTERDAY)));

    expect([shop.getResult(YESTERDAY).netCents, shop.getResult().netCents]).toEqual([0, -2000]);
  });

  test("has an entry in the product's stock history", () => {
    shop.returnAsWaste(shop.addSale());

    const movements = listProductMovements(shop.milk.id, shop.store.getDocuments('stockMovements'));

    expect(movements.at(-1)).toMatchObject({
      movement: { reason: 'return' },
      line: { deltaMilli: 0, wastedMilli: 1000 },
    });
  });

  test('does not restore the stock', () => {
    shop.returnAsWaste(shop.addSale());

    expect(shop.store.getDocument('stock', shop.milk.id).quantityMilli).toBe(19_000);
  });
});

describe('a count', () => {
  test('with a surplus adds its cost to the result', () => {
    shop.countStock(22_000);

    expect(shop.getResult().netCents).toBe(4000);
  });

  test('of an unknown stock has no difference', () => {
    shop.countStock(5000, shop.addProduct({ costCents: 700, stockMilli: null }));

    expect(listLosses()).toEqual([]);
  });

  test('of a negative stock gains nothing', () => {
    shop.addSale({ quantityMilli: 25_000 });
    shop.countStock(12_000);

    expect(listLosses()).toEqual([]);
  });

  test('that restocks a shop without deliveries gains nothing', () => {
    shop = new ResultShop({ plan: 'free' });
    shop.countStock(50_000);

    expect(listLosses()).toEqual([]);
  });
});

test('a manual correction is a count difference', () => {
  shop.adjustStock('correction', -3000);

  expect(shop.getResult()).toMatchObject({ wasteCents: 0, countShortageCents: 6000 });
});

test('a correction that starts an unknown stock gains nothing', () => {
  shop.adjustStock('correction', 9000, shop.addProduct({ costCents: 700, stockMilli: null }));

  expect(listLosses()).toEqual([]);
});

describe('a movement that arrives after a later count', () => {
  test('cancels the shortage that a sale caused', () => {
    shop.countStock(17_000);
    shop.addSale({ quantityMilli: 3000 }, getOfflineOptions('10:00'));

    expect(shop.getResult()).toMatchObject({ countShortageCents: 0, netCents: 3000 });
  });

  test('cancels the surplus that a delivery caused', () => {
    shop.countStock(32_000);
    shop.receiveGoods({ quantityMilli: 12_000 }, getOfflineOptions('12:00'));

    expect(shop.getResult().countShortageCents).toBe(0);
  });

  test('cancels nothing of a first count', () => {
    const product = shop.addProduct({ costCents: 700, stockMilli: null });
    shop.countStock(5000, product);
    shop.addSale({ product }, getOfflineOptions('10:00'));

    expect(listLosses()).toEqual([]);
  });
});
