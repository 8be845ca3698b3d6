import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

let store;
let cashier;
let shiftId;

const addSale = () =>
  store.addSale(
    { shiftId, lines: [{ product: store.addProduct({ priceCents: 20_000 }) }] },
    cashier,
  );
const tryForcedClose = (countedCashCents, options = {}) =>
  store.tryItem('forcedClose.create', shiftId, { countedCashCents }, options);
const tryOwnClose = (countedCashCents, options = cashier) =>
  store.tryItem('shiftClose.create', shiftId, { countedCashCents }, options);
const getShift = () => store.getDocument('shifts', shiftId);

beforeEach(() => {
  store = new MemoryStore();
  cashier = { authorId: store.addMember('cashier') };
  shiftId = store.openShift(50_000, cashier);
  addSale();
});

test("the owner closes a cashier's shift with the counted cash", () => {
  tryForcedClose(69_000);

  expect(getShift().close).toMatchObject({
    expectedCashCents: 70_000,
    differenceCents: -1000,
    forcedByMemberId: store.ownerId,
  });
});

test("the owner closes a deactivated member's shift", () => {
  store.setDocument('members', cashier.authorId, { active: false });

  expect(tryForcedClose(70_000)).toBeNull();
});

test("a forced close is rejected after the member's own close", () => {
  tryOwnClose(70_000);

  expect(tryForcedClose(0)).toBe('shift_already_closed');
});

test('a forced close of an unknown shift is rejected', () => {
  expect(store.tryItem('forcedClose.create', randomUUID(), { countedCashCents: 0 })).toBe(
    'not_found',
  );
});

test("a member's own close is not marked as forced and raises no flag", () => {
  tryOwnClose(70_000, { ...cashier, createdAtMs: 5 });

  expect(getShift().close).toStrictEqual({
    closedAtMs: 5,
    countedCashCents: 70_000,
    expectedCashCents: 70_000,
    differenceCents: 0,
    displayedCashCents: null,
  });
  expect(store.getDocuments('reviewFlags')).toEqual([]);
});

describe('after a forced close', () => {
  let forcedShift;

  beforeEach(() => {
    tryForcedClose(69_000);
    forcedShift = getShift();
  });

  test('a sale is late and leaves the shift unchanged', () => {
    expect(addSale().isLate).toBe(true);
    expect(getShift()).toBe(forcedShift);
  });

  test("the member's own count is kept beside the unchanged close", () => {
    tryOwnClose(90_000, { ...cashier, createdAtMs: 5 });

    expect(getShift()).toMatchObject({
      close: forcedShift.close,
      lateClose: { closedAtMs: 5, countedCashCents: 90_000 },
    });
  });

  test("the member's own count is flagged for the owner", () => {
    tryOwnClose(90_000);

    expect(store.getDocuments('reviewFlags')).toMatchObject([
      { itemType: 'shiftClose.create', entityId: shiftId, reasons: ['shift_closed'] },
    ]);
  });

  test('a second count of the member is rejected', () => {
    tryOwnClose(90_000);

    expect(tryOwnClose(1)).toBe('shift_already_closed');
  });

  test("another member's count is rejected", () => {
    expect(tryOwnClose(1, { authorId: store.addMember('cashier') })).toBe('shift_of_other_member');
  });
});
