import { randomUUID } from 'node:crypto';

import { addReturn, addVoid, buildReturnPayload } from '@dev/memory/reversals';
import { addSale, getExpectedCash, setUpStore, store } from '@test/reversalFixture';

import { explainCloseChange, listShiftActivity } from './shiftActivity';
import { summarizeShifts } from './shiftSummary';

const NO_SOURCES = { sales: [], saleReturns: [], cashMovements: [], creditMovements: [] };

let cashier, shiftId, sale;

const getShift = () => store.getDocument('shifts', shiftId);
/** What a phone lists when it can read none of the documents. */
const listRows = () => listShiftActivity(shiftId, NO_SOURCES, getShift().externalActivity);
const closeShift = (displayedCashCents, displayedActivityIds = []) =>
  store.applyItem(
    'shiftClose.create',
    shiftId,
    { countedCashCents: 0, displayedCashCents, displayedActivityIds },
    cashier,
  );

beforeEach(() => {
  setUpStore();
  cashier = { authorId: store.addMember('cashier') };
  shiftId = store.openShift(0, cashier);
  sale = addSale({ shiftId }, cashier);
});

describe("the owner's action on a cashier's drawer", () => {
  test('takes a refund from it', () => {
    addReturn(store, sale.id);

    expect(getExpectedCash(shiftId)).toBe(20_000);
  });

  test('leaves a row that says who and when', () => {
    addVoid(store, sale.id, { createdAtMs: sale.createdAtMs + 5 });

    expect(listRows()).toMatchObject([
      {
        type: 'void',
        memberId: store.ownerId,
        createdAtMs: sale.createdAtMs + 5,
        cashCents: -30_000,
      },
    ]);
  });

  test('is listed once for a reader who also has its document', () => {
    addVoid(store, sale.id);
    const sources = { ...NO_SOURCES, saleReturns: store.getDocuments('saleReturns') };

    expect(listShiftActivity(shiftId, sources, getShift().externalActivity)).toHaveLength(1);
  });

  test('leaves a late row after the close', () => {
    closeShift(30_000);
    addReturn(store, sale.id);

    expect([listRows(), getExpectedCash(shiftId)]).toMatchObject([[{ isLate: true }], 30_000]);
  });

  test('leaves one row for a rejected attempt and its retry', () => {
    const item = store.buildItem('saleReturn.create', randomUUID(), buildReturnPayload(sale));
    store.processItem(item, { rejection: 'item_failed', retainsEffects: true });
    store.processItem(store.buildRetry(item));

    expect(listRows()).toMatchObject([{ type: 'return', cashCents: -10_000 }]);
  });

  test('does not become the author of a shift whose opening uploads later', () => {
    const lateShiftId = randomUUID();
    addReturn(store, sale.id, { shiftId: lateShiftId });
    store.applyItem('shift.create', lateShiftId, { openingCashCents: 50_000 }, cashier);

    expect([
      store.getDocument('shifts', lateShiftId).memberId,
      getExpectedCash(lateShiftId),
    ]).toEqual([cashier.authorId, 40_000]);
  });
});

test("a member's own refund stores no row in their shift", () => {
  addReturn(store, sale.id, cashier);

  expect(listRows()).toEqual([]);
});

describe('a close whose phone was offline', () => {
  test('names only the refund that the phone had not seen', () => {
    addReturn(store, sale.id);
    const seenIds = Object.keys(getShift().externalActivity);
    addVoid(store, sale.id);
    closeShift(20_000, seenIds);

    expect(explainCloseChange(getShift())).toMatchObject({
      activity: [{ type: 'void', cashCents: -20_000 }],
      otherCashCents: 0,
    });
  });

  test('accounts for a change that no row explains', () => {
    closeShift(35_000);

    expect(explainCloseChange(getShift())).toMatchObject({ activity: [], otherCashCents: -5000 });
  });

  test('has nothing to explain when its figure is unchanged', () => {
    closeShift(30_000);

    expect(explainCloseChange(getShift())).toBeUndefined();
  });
});

test('a short close and a close that is over are summed apart', () => {
  for (const countedCashCents of [5000, 15_000])
    store.applyItem('shiftClose.create', store.openShift(10_000), { countedCashCents });

  expect(summarizeShifts(store.getDocuments('shifts'), []).counts).toMatchObject([
    { differenceCents: -5000 },
    { differenceCents: 5000 },
  ]);
});
