import { buildPayment } from '@dev/memory/payloads';
import { addVoid } from '@dev/memory/reversals';
import {
  cancelLayaway,
  deliverLayaway,
  getCustomerBalance,
  getLayaway,
  layawayId,
  listFlagReasons,
  payLayaway,
  setUpLayaway,
} from '@test/layawayFixture';
import { getExpectedCash, getStockMilli, product, shiftId, store } from '@test/reversalFixture';

import { getPresentations } from '../shapes/product';
import { summarizeShifts } from '../shifts/shiftSummary';

const getSale = () => store.getDocument('sales', layawayId);
const summarizeAllShifts = () =>
  summarizeShifts(store.getDocuments('shifts'), store.getDocuments('shiftCosts'));

beforeEach(() => setUpLayaway());

describe('the delivery of a layaway of 450.00, paid off by card', () => {
  beforeEach(() => {
    const presentations = { [getPresentations(product)[0].id]: { priceCents: 60_000 } };
    store.applyItem('product.update', product.id, { details: {}, presentations, cost: null });
    payLayaway(buildPayment('card', 43_000));
    deliverLayaway();
  });

  test('makes a sale at the frozen price, with no flag', () => {
    expect([getSale().totalCents, listFlagReasons()]).toEqual([45_000, []]);
  });

  test('raises the sales by 450.00 and the profit by 200.00', () => {
    expect(summarizeAllShifts()).toMatchObject({ netSalesCents: 45_000, profitCents: 20_000 });
  });

  test('moves no cash', () => {
    expect(getExpectedCash()).toBe(52_000);
  });

  test('moves no stock', () => {
    expect(getStockMilli()).toBe(9000);
  });

  test('is reported by the methods of its instalments', () => {
    expect(store.getDocuments('salesSummaries')).toMatchObject([
      { saleCount: 1, revenue: { cash: 2000, card: 43_000 } },
    ]);
  });

  test('is rejected from a second phone, and the sales stay', () => {
    const rejection = deliverLayaway(store.openShift());

    expect([rejection, summarizeAllShifts().netSalesCents]).toEqual([
      'layaway_already_delivered',
      45_000,
    ]);
  });

  test('is voided like any sale', () => {
    addVoid(store, layawayId);

    expect([getExpectedCash(), getStockMilli(), summarizeAllShifts().netSalesCents]).toEqual([
      50_000, 10_000, 0,
    ]);
  });

  test('prevents its cancellation', () => {
    expect([cancelLayaway(), getStockMilli()]).toEqual(['layaway_already_delivered', 9000]);
  });
});

test('a layaway with a balance cannot be delivered', () => {
  expect(deliverLayaway()).toBe('layaway_unpaid');
});

test('a cancelled layaway cannot be delivered', () => {
  cancelLayaway();

  expect(deliverLayaway()).toBe('layaway_already_cancelled');
});

test('a last instalment that was rounded down leaves the sales exact', () => {
  setUpLayaway({ priceCents: 45_028 });
  payLayaway({ ...buildPayment('cash', 43_028, 43_000), roundingCents: -28 });

  deliverLayaway();

  expect([getExpectedCash(), summarizeAllShifts().netSalesCents]).toEqual([95_000, 45_028]);
});

describe('the cancellation of a layaway with 100.00 paid', () => {
  const sumKept = () =>
    store.getDocuments('salesSummaries').reduce((sum, each) => sum + each.keptLayawayCents, 0);

  beforeEach(() => payLayaway(buildPayment('cash', 8000)));

  test('restores the stock', () => {
    cancelLayaway();

    expect(getStockMilli()).toBe(10_000);
  });

  test.each([
    [0, 50_000],
    [3000, 53_000],
    [10_000, 60_000],
  ])('that keeps %i centavos leaves %i in the drawer', (keptCents, expectedCents) => {
    cancelLayaway({ keptCents });

    expect(getExpectedCash()).toBe(expectedCents);
  });

  test('reports the kept money apart from the sales', () => {
    cancelLayaway({ keptCents: 3000 });

    expect([sumKept(), summarizeAllShifts().netSalesCents]).toEqual([3000, 0]);
  });

  test('refunds as store credit without cash', () => {
    cancelLayaway({ method: 'store_credit' });

    expect([getExpectedCash(), getCustomerBalance()]).toEqual([60_000, -10_000]);
  });

  test('needs a shift to refund cash', () => {
    expect(cancelLayaway({ shiftId: null })).toBe('shift_required');
  });

  test('cannot refund more than was paid', () => {
    const payload = { shiftId, refunds: { transfer: 10_001 }, keptCents: 0 };

    expect(store.tryItem('layawayCancellation.create', layawayId, payload)).toBe('refund_mismatch');
  });

  test('turns an instalment that its phone had missed into store credit', () => {
    const staleLayaway = getLayaway();
    payLayaway(buildPayment('card', 5000));

    cancelLayaway({}, staleLayaway);

    expect([getCustomerBalance(), listFlagReasons()]).toEqual([-5000, [['layaway_overpaid']]]);
  });

  test('from a second phone takes its cash but restores no stock', () => {
    const staleLayaway = getLayaway();
    cancelLayaway();

    cancelLayaway({}, staleLayaway);

    expect([getExpectedCash(), getStockMilli()]).toEqual([40_000, 10_000]);
  });

  test('cancels an unpaid instalment on credit before it refunds cash', () => {
    payLayaway(buildPayment('credit', 5000));

    cancelLayaway();

    expect(getLayaway().cancellation.refunds).toEqual({ cash: 10_000, credit: 5000 });
  });

  test('never turns vouchers into cash', () => {
    payLayaway(buildPayment('voucher', 5000));

    cancelLayaway();

    expect(getLayaway().cancellation.refunds).toEqual({ cash: 10_000, store_credit: 5000 });
  });
});
