import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildPayment } from '@dev/memory/payloads';
import { addReturn, addVoid } from '@dev/memory/reversals';
import fc from 'fast-check';

import {
  calculateExpectedCash,
  getExpectedCashParts,
  listShiftActivity,
  sumCents,
  sumDenominations,
  summarizeShifts,
} from '..';

let store;
let shiftId;

function setUpStore() {
  store = new MemoryStore();
  shiftId = store.openShift(50_000);
}

beforeEach(setUpStore);

const getShift = () => store.getDocument('shifts', shiftId);
const addSale = (priceCents, options = {}) =>
  store.addSale({
    shiftId,
    lines: [{ product: store.addProduct({ priceCents, costCents: 100 }) }],
    ...options,
  });
const tryClose = (countedCashCents, options = {}) =>
  store.tryItem('shiftClose.create', shiftId, { countedCashCents }, options);
const tryCashMovement = (direction, amountCents, reason = 'Repartidor') =>
  store.tryItem('cashMovement.create', randomUUID(), { shiftId, direction, amountCents, reason });

describe('expected cash', () => {
  test('excludes the change: opening 500, sale 749 and 1,000 tendered give 1,249', () => {
    addSale(74_900, { payments: [buildPayment('cash', 74_900, 100_000)] });

    expect(calculateExpectedCash(getShift())).toBe(124_900);
  });

  test('includes cash in and out', () => {
    tryCashMovement('in', 20_000);
    tryCashMovement('out', 5000);

    expect(calculateExpectedCash(getShift())).toBe(65_000);
  });

  test('always equals its listed parts and the cash that changed hands', () => {
    const actionArbitrary = fc.record({
      type: fc.constantFrom(
        'sale',
        'return',
        'void',
        'returnAndVoid',
        'customerPayment',
        'in',
        'out',
      ),
      method: fc.constantFrom('cash', 'card', 'transfer'),
      amountCents: fc.integer({ min: 1, max: 90_000 }),
      changeCents: fc.integer({ min: 0, max: 50_000 }),
    });

    /** Returns the cash that entered the drawer. Every sale is two units of `amountCents`. */
    function applyAction({ type, method, amountCents, changeCents }) {
      const cashCents = method === 'cash' ? amountCents : 0;
      if (type === 'in' || type === 'out') {
        tryCashMovement(type, amountCents);
        return type === 'in' ? amountCents : -amountCents;
      }
      if (type === 'customerPayment') {
        const customerId = store.addCustomer({ balanceCents: amountCents });
        store.applyItem('customerPayment.create', customerId, { shiftId, method, amountCents });
        return cashCents;
      }
      const tenderedCents = 2 * amountCents + (method === 'cash' ? changeCents : 0);
      const sale = store.addSale({
        shiftId,
        lines: [{ product: store.addProduct({ priceCents: amountCents }), quantityMilli: 2000 }],
        payments: [buildPayment(method, 2 * amountCents, tenderedCents)],
      });
      if (type === 'return' || type === 'returnAndVoid') addReturn(store, sale.id);
      if (type === 'void' || type === 'returnAndVoid') addVoid(store, sale.id);
      return cashCents * { sale: 2, return: 1, void: 0, returnAndVoid: 0 }[type];
    }

    fc.assert(
      fc.property(fc.array(actionArbitrary, { maxLength: 12 }), (actions) => {
        setUpStore();
        const drawerCents = sumCents([50_000, ...actions.map(applyAction)]);
        tryClose(0);

        expect(getShift().close.expectedCashCents).toBe(drawerCents);
        expect(sumCents(Object.values(getExpectedCashParts(getShift())))).toBe(drawerCents);
      }),
      { seed: 7, numRuns: 100 },
    );
  });
});

describe('cash movement', () => {
  test('needs a reason', () => {
    expect(tryCashMovement('out', 5000, '  ')).toBe('invalid_item');
  });

  test('needs a positive amount', () => {
    expect(tryCashMovement('out', 0)).toBe('invalid_item');
  });
});

describe('close', () => {
  test('500 opening, 200 cash, 100 card and 690 counted is 10 short of 700', () => {
    addSale(20_000);
    addSale(10_000, { method: 'card' });

    tryClose(69_000);

    expect(getShift().close).toMatchObject({ expectedCashCents: 70_000, differenceCents: -1000 });
  });

  test('accepts a count of 0', () => {
    addSale(20_000);

    tryClose(0);

    expect(getShift().close.differenceCents).toBe(-70_000);
  });

  test('is rejected the second time', () => {
    tryClose(50_000);

    expect(tryClose(1)).toBe('shift_already_closed');
  });

  test('is rejected for another member', () => {
    expect(tryClose(0, { authorId: store.addMember('cashier') })).toBe('shift_of_other_member');
  });

  test('is not changed by late items', () => {
    tryClose(50_000);
    const closedShift = getShift();

    addSale(20_000);
    tryCashMovement('out', 5000);

    expect(getShift()).toBe(closedShift);
    expect(store.getDocument('shiftCosts', shiftId)).toBeUndefined();
  });
});

test("a shift's activity marks late items and omits the sales that the close includes", () => {
  addSale(1000);
  tryCashMovement('in', 2000);
  tryClose(0);
  addSale(3000, { method: 'card' });
  const collections = ['sales', 'saleReturns', 'cashMovements', 'creditMovements'];
  const sources = Object.fromEntries(
    collections.map((collection) => [collection, store.getDocuments(collection)]),
  );

  expect(listShiftActivity(shiftId, sources)).toMatchObject([
    { type: 'sale', amountCents: 3000, cashCents: 0, isLate: true },
    { type: 'cashIn', amountCents: 2000, cashCents: 2000, isLate: false },
  ]);
});

test('a summary adds up the sales of all shifts and the counts of the closed ones', () => {
  addSale(20_000);
  tryClose(69_000);
  addSale(10_000, { shiftId: store.openShift(0), method: 'card' });

  expect(
    summarizeShifts(store.getDocuments('shifts'), store.getDocuments('shiftCosts')),
  ).toMatchObject({
    totals: { saleCount: 2, sales: { cash: 20_000, card: 10_000 } },
    profitCents: 29_800,
    counts: [{ expectedCashCents: 70_000, countedCashCents: 69_000, differenceCents: -1000 }],
  });
});

test('a count by denomination adds bills and coins of the same value', () => {
  expect(sumDenominations({ bill_500: 1, bill_20: 2, coin_20: 1, 'coin_0.5': 3 })).toBe(56_150);
});
