import { randomUUID } from 'node:crypto';

import { createPurchasingFixture } from '@test/purchasingFixture';

import { listExpiringGoods } from '..';

const TODAY = '2027-01-11';
const THURSDAY = '2027-01-14';

let shop;

beforeEach(() => {
  shop = createPurchasingFixture({ stockMilli: 0 });
});

const receiveDated = (quantity, expiryDate) =>
  shop.receiveLines([shop.buildLine(quantity, 1000, { expiryDate })]);
const addWaste = (quantity, reason = 'expiry') =>
  shop.store.applyItem('waste.create', randomUUID(), {
    reason,
    note: '',
    lines: [{ productId: shop.productId, quantityMilli: quantity * 1000 }],
  });
const listQuantities = () =>
  listExpiringGoods({ products: [shop.getProduct()], today: TODAY }, shop.store).map(
    ({ expiryDate, quantityMilli }) => [expiryDate, quantityMilli / 1000],
  );

describe('expiring goods', () => {
  test.each([
    ['2027-01-01', 1],
    ['2027-01-18', 1],
    ['2027-01-19', 0],
  ])('dated %s give %d rows on 11 January', (expiryDate, expectedCount) => {
    receiveDated(6, expiryDate);

    expect(listQuantities()).toHaveLength(expectedCount);
  });

  test('are what the sales have left', () => {
    receiveDated(10, THURSDAY);
    shop.sell(4);

    expect(listQuantities()).toEqual([[THURSDAY, 6]]);
  });

  test('sell after the older stock', () => {
    shop.receive(5, 1000);
    receiveDated(6, THURSDAY);
    shop.sell(4);

    expect(listQuantities()).toEqual([[THURSDAY, 6]]);
  });

  test('sell before a later delivery without a date', () => {
    receiveDated(6, THURSDAY);
    shop.receive(20, 1000);
    shop.sell(6);

    expect(listQuantities()).toEqual([]);
  });

  test('are listed by date, soonest first', () => {
    receiveDated(6, THURSDAY);
    receiveDated(2, TODAY);
    receiveDated(1, THURSDAY);

    expect(listQuantities()).toEqual([
      [TODAY, 2],
      [THURSDAY, 7],
    ]);
  });

  test('leave when they are written off, though older stock remains', () => {
    shop.receive(5, 1000);
    receiveDated(6, THURSDAY);
    addWaste(6);

    expect(listQuantities()).toEqual([]);
  });

  test('leave with their reversed receipt', () => {
    shop.receive(5, 1000);
    shop.reverse(receiveDated(6, THURSDAY));

    expect(listQuantities()).toEqual([]);
  });
});

describe('the waste of several products', () => {
  function wasteTwoProducts() {
    const bread = shop.store.addProduct({ stockMilli: 10_000 });
    shop.receive(5, 1000);
    shop.store.applyItem('waste.create', randomUUID(), {
      reason: 'waste',
      note: 'Se mojaron',
      lines: [
        { productId: shop.productId, quantityMilli: 2000 },
        { productId: bread.id, quantityMilli: 3000 },
      ],
    });
  }

  test('lowers the stock of each', () => {
    wasteTwoProducts();

    expect(shop.store.getDocuments('stock').map((stock) => stock.quantityMilli)).toEqual([
      3000, 7000,
    ]);
  });

  test('is one adjustment', () => {
    wasteTwoProducts();

    expect(shop.store.getDocuments('stockMovements').at(-1)).toMatchObject({
      reason: 'adjust',
      adjustmentReason: 'waste',
      lines: [{ deltaMilli: -2000 }, { deltaMilli: -3000 }],
    });
  });
});
