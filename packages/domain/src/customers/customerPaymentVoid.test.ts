import { MemoryStore } from '@dev/memory/MemoryStore';

import { calculateExpectedCash, getBalance, listShiftActivity, summarizeShifts } from '..';

let store;
let cashier;
let customerId;
let cashierShiftId;

beforeEach(() => {
  store = new MemoryStore();
  cashier = { authorId: store.addMember('cashier') };
  customerId = store.addCustomer({ balanceCents: 90_000 });
  cashierShiftId = store.openShift(50_000, cashier);
});

const getLastMovement = () => store.getDocuments('creditMovements').at(-1);
const getShift = (shiftId) => store.getDocument('shifts', shiftId);
const getExpectedCash = (shiftId) => calculateExpectedCash(getShift(shiftId));
const closeCashierShift = () =>
  store.applyItem('shiftClose.create', cashierShiftId, { countedCashCents: 0 }, cashier);
const tryVoid = (movement, shiftId = cashierShiftId) =>
  store.tryItem('customerPaymentVoid.create', movement.id, { shiftId });

/** The cashier takes 200.00. */
function addPayment(method = 'cash') {
  const payment = { shiftId: cashierShiftId, method, amountCents: 20_000 };
  store.applyItem('customerPayment.create', customerId, payment, cashier);
  return getLastMovement();
}

test('a void restores the balance', () => {
  tryVoid(addPayment());

  expect(getBalance(customerId, store)).toBe(90_000);
});

test('a void is a movement of a type that released phones know', () => {
  const payment = addPayment();

  tryVoid(payment);

  expect(getLastMovement()).toMatchObject({
    type: 'void',
    paymentId: payment.id,
    deltaCents: 20_000,
  });
});

test("a void takes the payment out of the cashier's open shift", () => {
  tryVoid(addPayment());

  expect(getExpectedCash(cashierShiftId)).toBe(50_000);
});

test('a second void is rejected and leaves the balance', () => {
  const payment = addPayment();
  tryVoid(payment);

  expect(tryVoid(payment)).toBe('payment_already_voided');
  expect(getBalance(customerId, store)).toBe(90_000);
});

test('a movement that is not a payment cannot be voided', () => {
  const openingMovement = getLastMovement();

  expect(tryVoid(openingMovement)).toBe('not_found');
});

test('a void cannot be voided', () => {
  tryVoid(addPayment());

  expect(tryVoid(getLastMovement())).toBe('not_found');
});

test("a void can be paid by a third member's shift", () => {
  const otherShiftId = store.openShift(0, { authorId: store.addMember('cashier') });

  expect(tryVoid(addPayment(), otherShiftId)).toBeNull();
});

test("a shift's activity lists the void with its cash", () => {
  tryVoid(addPayment());
  const creditMovements = store.getDocuments('creditMovements');

  expect(
    listShiftActivity(cashierShiftId, {
      sales: [],
      saleReturns: [],
      cashMovements: [],
      creditMovements,
    }),
  ).toContainEqual(expect.objectContaining({ type: 'customerPaymentVoid', cashCents: -20_000 }));
});

describe("after the payment's shift has closed", () => {
  function addClosedPayment(method = 'cash') {
    const payment = addPayment(method);
    closeCashierShift();
    return payment;
  }

  test("the cash comes from the owner's open shift", () => {
    const ownerShiftId = store.openShift(30_000);

    tryVoid(addClosedPayment(), ownerShiftId);

    expect([getExpectedCash(ownerShiftId), getExpectedCash(cashierShiftId)]).toEqual([
      10_000, 70_000,
    ]);
  });

  test("the owner's shift loses no sales or profit", () => {
    const ownerShiftId = store.openShift(30_000);

    tryVoid(addClosedPayment(), ownerShiftId);

    expect(summarizeShifts([getShift(ownerShiftId)], [])).toMatchObject({
      netSalesCents: 0,
      profitCents: 0,
    });
  });

  test('a cash payment needs a shift', () => {
    expect(tryVoid(addClosedPayment(), null)).toBe('shift_required');
  });

  test('a transfer needs no shift', () => {
    expect(tryVoid(addClosedPayment('transfer'), null)).toBeNull();
  });

  test('a void that names that shift is late and leaves its totals unchanged', () => {
    tryVoid(addClosedPayment());

    expect(getLastMovement().isLate).toBe(true);
    expect(getExpectedCash(cashierShiftId)).toBe(70_000);
  });
});
