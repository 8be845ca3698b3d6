import { randomUUID } from 'node:crypto';

import { addApprovedCharge } from '@dev/memory/charges';
import { addLayaway, buildLayawayPayload } from '@dev/memory/layaways';
import { buildPayment } from '@dev/memory/payloads';
import {
  cancelLayaway,
  customerId,
  getCustomerBalance,
  getLayaway,
  layawayId,
  listFlagReasons,
  payLayaway,
  setUpLayaway,
} from '@test/layawayFixture';
import {
  closeShift,
  getExpectedCash,
  getStockMilli,
  product,
  shiftId,
  store,
} from '@test/reversalFixture';

import { calculateLayawayBalance } from './layawayBalance';
import { listOverdueLayaways } from './layawayLists';
import { getLastUseMs } from '../registry/retention';
import { PROFILE_ID } from '../shapes/account';
import { listShiftActivity } from '../shifts/shiftActivity';
import { calculateNetSales } from '../shifts/shiftSummary';

const getTotals = (id = shiftId) => store.getDocument('shifts', id).totals;
const buildFields = (fields) => ({
  shiftId,
  customerId,
  lines: [{ product }],
  payments: [buildPayment('cash', 2000)],
  ...fields,
});
const tryLayaway = (fields, id = randomUUID()) =>
  store.tryItem('layaway.create', id, buildLayawayPayload(buildFields(fields)));

beforeEach(() => setUpLayaway());

describe('goods of 450.00 with a down payment of 20.00 in cash', () => {
  test('raise the expected cash by 20.00', () => {
    expect(getExpectedCash()).toBe(52_000);
  });

  test('are not a sale', () => {
    expect([calculateNetSales(getTotals()), store.getDocuments('sales')]).toEqual([0, []]);
  });

  test('leave the stock', () => {
    expect(getStockMilli()).toBe(9000);
  });

  test('leave 430.00 to pay', () => {
    expect(calculateLayawayBalance(getLayaway())).toBe(43_000);
  });

  test('stay on a phone however old they are', () => {
    expect(getLastUseMs('layaways', getLayaway(), store)).toBe(Infinity);
  });
});

describe('a new layaway', () => {
  test.each([
    [
      'a down payment over the total',
      { payments: [buildPayment('cash', 45_001)] },
      'payments_mismatch',
    ],
    ['no down payment', { payments: [] }, 'invalid_item'],
    ['no customer', { customerId: null }, 'invalid_item'],
    ['an impossible due date', { dueDate: '2027-02-30' }, 'invalid_item'],
    [
      'returned goods as its payment',
      { payments: [buildPayment('exchange', 100)] },
      'invalid_item',
    ],
  ])('is rejected with %s', (_name, fields, rejection) => {
    expect(tryLayaway(fields)).toBe(rejection);
  });

  test('that repeats an id takes its cash once', () => {
    tryLayaway({}, layawayId);

    expect(getExpectedCash()).toBe(52_000);
  });

  test('that arrives after a downgrade is applied and flagged', () => {
    store.setDocument('profile', PROFILE_ID, { plan: 'free' });

    expect([tryLayaway(), listFlagReasons()]).toEqual([null, [['plan_required']]]);
  });
});

describe('an instalment', () => {
  test.each(['cash', 'card', 'transfer', 'terminal_clip', 'voucher', 'credit'])(
    'by %s counts in its own shift',
    (method) => {
      const laterShiftId = store.openShift();

      payLayaway(buildPayment(method, 10_000), laterShiftId);

      expect(getTotals(laterShiftId).layawayPayments).toEqual({ [method]: 10_000 });
    },
  );

  test('leaves its change out of the drawer', () => {
    payLayaway(buildPayment('cash', 10_000, 20_000));

    expect(getExpectedCash()).toBe(62_000);
  });

  test("is a row of its shift's activity", () => {
    const laterShiftId = store.openShift();
    payLayaway(buildPayment('cash', 10_000), laterShiftId);
    const sources = { sales: [], saleReturns: [], cashMovements: [], creditMovements: [] };

    expect(listShiftActivity(laterShiftId, { ...sources, layaways: [getLayaway()] })).toMatchObject(
      [{ type: 'layawayPayment', cashCents: 10_000, layawayId }],
    );
  });

  test('by store credit spends it', () => {
    setUpLayaway({ balanceCents: -15_000 });

    payLayaway(buildPayment('store_credit', 10_000));

    expect(getCustomerBalance()).toBe(-5000);
  });

  test('by Point attaches its charge', () => {
    const payment = addApprovedCharge(store, { cartSaleId: layawayId });

    payLayaway(payment);

    expect(store.getDocument('payments', payment.chargeId).saleId).toBe(layawayId);
  });

  test('needs no plan', () => {
    store.setDocument('profile', PROFILE_ID, { plan: 'free' });

    expect([payLayaway(buildPayment('cash', 100)), listFlagReasons()]).toEqual([null, []]);
  });

  test('that arrives after its shift closed leaves the close as it was', () => {
    closeShift();

    payLayaway(buildPayment('cash', 10_000));

    expect([getExpectedCash(), getLayaway().instalments[1].isLate]).toEqual([52_000, true]);
  });

  test('whose layaway is missing keeps its cash in the drawer', () => {
    const payment = buildPayment('cash', 10_000);

    store.tryItem('layawayPayment.create', randomUUID(), { shiftId, payment });

    expect(getExpectedCash()).toBe(62_000);
  });

  test('that arrives after the cancellation becomes store credit', () => {
    cancelLayaway();

    payLayaway(buildPayment('cash', 10_000));

    expect(getCustomerBalance()).toBe(-10_000);
  });
});

describe('430.00 paid by a phone that had missed an instalment of 100.00', () => {
  beforeEach(() => {
    payLayaway(buildPayment('card', 10_000));
    payLayaway(buildPayment('cash', 43_000));
  });

  test('count whole in the drawer', () => {
    expect(getExpectedCash()).toBe(95_000);
  });

  test('give the customer 100.00 of store credit', () => {
    expect([calculateLayawayBalance(getLayaway()), getCustomerBalance()]).toEqual([0, -10_000]);
  });

  test('are flagged', () => {
    expect(listFlagReasons()).toEqual([['layaway_overpaid']]);
  });
});

describe('overdue layaways', () => {
  const listDueDates = (today) =>
    listOverdueLayaways(store.getDocuments('layaways'), today).map(({ dueDate }) => dueDate);

  test('exclude the one that is due today', () => {
    expect(listDueDates('2027-02-10')).toEqual([]);
  });

  test('start with the longest overdue', () => {
    addLayaway(store, buildFields({ dueDate: '2027-01-31' }));

    expect(listDueDates('2027-02-11')).toEqual(['2027-01-31', '2027-02-10']);
  });

  test('exclude one whose due date was moved', () => {
    store.applyItem('layaway.update', layawayId, { dueDate: '2027-03-01' });

    expect(listDueDates('2027-02-11')).toEqual([]);
  });

  test('exclude a cancelled one', () => {
    cancelLayaway();

    expect(listDueDates('2027-02-11')).toEqual([]);
  });
});
