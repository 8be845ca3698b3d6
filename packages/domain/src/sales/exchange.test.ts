import { randomUUID } from 'node:crypto';

import { buildPayment } from '@dev/memory/payloads';
import {
  addReturn,
  addVoid,
  buildExchangePayload,
  buildReturnPayload,
} from '@dev/memory/reversals';
import {
  addCreditSale,
  addSale,
  getBalanceCents,
  getExpectedCash,
  getStockMilli,
  product,
  setUpStore,
  shiftId,
  store,
  tryReturn,
} from '@test/reversalFixture';

import { buildLedger } from '../customers/ledger';
import { PROFILE_ID } from '../shapes/account';

const addOneUnitSale = () => addSale({ lines: [{ product }] });
const tryExchange = (payload) => store.tryItem('exchange.create', randomUUID(), payload);

/** Exchanges one unit of 100.00 for two, and takes the difference in cash. */
const buildUpgrade = (sale) =>
  buildExchangePayload(
    sale,
    { exchange: 10_000 },
    {
      shiftId,
      lines: [{ product, quantityMilli: 2000 }],
      payments: [buildPayment('exchange', 10_000), buildPayment('cash', 10_000)],
    },
  );

beforeEach(() => setUpStore());

describe('an exchange of one unit for two', () => {
  let saleId;

  beforeEach(() => {
    saleId = store.applyItem('exchange.create', randomUUID(), buildUpgrade(addOneUnitSale()));
  });

  test('adds only the difference to the drawer', () => {
    expect(getExpectedCash()).toBe(70_000);
  });

  test('moves the stock both ways', () => {
    expect(getStockMilli()).toBe(8000);
  });

  test('records a stock movement for each direction', () => {
    const reasons = store.getDocuments('stockMovements').map(({ reason }) => reason);

    expect(reasons.slice(-2)).toEqual(['return', 'sale']);
  });

  test('links its return to its sale', () => {
    expect(store.getDocuments('saleReturns')).toMatchObject([{ exchangeSaleId: saleId }]);
  });

  test('pays the value of the returned goods in cash when its sale is voided', () => {
    expect(addVoid(store, saleId).refunds).toEqual({ cash: 20_000 });
  });
});

describe('an exchange whose unit another phone has returned', () => {
  let rejection;

  beforeEach(() => {
    const sale = addOneUnitSale();
    addReturn(store, sale.id);
    rejection = tryExchange(buildUpgrade(sale));
  });

  test('is rejected whole', () => {
    expect([rejection, store.getDocuments('sales').length]).toEqual(['return_over_quantity', 1]);
  });

  test('keeps its cash in the drawer', () => {
    expect(getExpectedCash()).toBe(60_000);
  });
});

describe('an exchange of unpaid goods by a customer over their limit, after a downgrade', () => {
  let sale;

  beforeEach(() => {
    sale = addCreditSale();
    store.setDocument('customers', sale.customerId, { creditLimitCents: 0 });
    store.setDocument('profile', PROFILE_ID, { plan: 'free' });
    const replacement = { shiftId, method: 'credit', lines: [{ product, quantityMilli: 500 }] };
    const payload = buildExchangePayload(sale, { credit: 10_000 }, replacement);
    store.applyItem('exchange.create', randomUUID(), payload, { createdAtMs: Date.now() + 1 });
  });

  test('carries the debt over with no flag', () => {
    expect([getBalanceCents(sale), store.getDocuments('reviewFlags')]).toEqual([25_000, []]);
  });

  test('lists its return before its charge', () => {
    const ledger = buildLedger(store.getDocuments('creditMovements'), getBalanceCents(sale));

    expect(ledger.map(({ balanceCents }) => balanceCents)).toEqual([25_000, 20_000, 30_000]);
  });
});

describe('the `exchange` method', () => {
  test('pays no plain sale', () => {
    expect(() => addSale({ method: 'exchange' })).toThrow('payments_mismatch');
  });

  test('refunds no plain return', () => {
    expect(tryReturn(buildReturnPayload(addSale(), { firstMethod: 'exchange' }))).toBe(
      'refund_mismatch',
    );
  });

  test('pays no more than its return refunds', () => {
    const payload = { ...buildUpgrade(addSale()), payments: [buildPayment('exchange', 20_000)] };

    expect(tryExchange(payload)).toBe('payments_mismatch');
  });
});
