import { randomUUID } from 'node:crypto';

import { closeShift, getExpectedCash, setUpStore, shiftId, store } from '@test/reversalFixture';

import { listShiftActivity } from './shiftActivity';

const addMovement = (direction, fields = {}, options = {}) =>
  store.applyItem(
    'cashMovement.create',
    randomUUID(),
    { shiftId, direction, amountCents: 500_000, reason: 'Gas', ...fields },
    options,
  );
const tryVoid = (movementId, options) =>
  store.tryItem('cashMovementVoid.create', movementId, {}, options);

beforeEach(() => setUpStore());

test.each(['in', 'out'])('the void of a cash %s restores the expected cash', (direction) => {
  tryVoid(addMovement(direction));

  expect(getExpectedCash()).toBe(50_000);
});

test('a void is listed beside its movement', () => {
  tryVoid(addMovement('out'), { createdAtMs: Date.now() + 1 });
  const sources = {
    sales: [],
    saleReturns: [],
    creditMovements: [],
    cashMovements: store.getDocuments('cashMovements'),
  };

  expect(listShiftActivity(shiftId, sources)).toMatchObject([
    { type: 'cashMovementVoid', cashCents: 500_000 },
    { type: 'cashOut', cashCents: -500_000 },
  ]);
});

test('a second void changes nothing', () => {
  const movementId = addMovement('out');
  tryVoid(movementId);

  expect([tryVoid(movementId), getExpectedCash()]).toEqual([
    'cash_movement_already_voided',
    50_000,
  ]);
});

test("a cashier cannot void a movement of another member's shift", () => {
  expect(tryVoid(addMovement('out'), { authorId: store.addMember('cashier') })).toBe(
    'shift_of_other_member',
  );
});

test("the owner can void a cashier's movement", () => {
  const cashier = { authorId: store.addMember('cashier') };

  expect(tryVoid(addMovement('out', { shiftId: store.openShift(0, cashier) }, cashier))).toBeNull();
});

test('a void that arrives after the close leaves its figures', () => {
  const movementId = addMovement('in');
  closeShift();
  tryVoid(movementId);

  expect([getExpectedCash(), store.getDocument('cashMovements', movementId).voided.isLate]).toEqual(
    [550_000, true],
  );
});
