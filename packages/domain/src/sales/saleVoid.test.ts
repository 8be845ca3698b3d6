import { buildPayment } from '@dev/memory/payloads';
import { addReturn, addVoid } from '@dev/memory/reversals';
import {
  addCreditSale,
  addSale,
  closeShift,
  getBalanceCents,
  getExpectedCash,
  getStockMilli,
  setUpStore,
  shiftId,
  store,
} from '@test/reversalFixture';

beforeEach(() => setUpStore());

describe('void', () => {
  test('restores stock', () => {
    addVoid(store, addSale().id);

    expect(getStockMilli()).toBe(10_000);
  });

  test('reverses only the credit part of a split payment', () => {
    const sale = addCreditSale({
      payments: [buildPayment('cash', 10_000), buildPayment('credit', 20_000)],
    });

    addVoid(store, sale.id);

    expect(getBalanceCents(sale)).toBe(0);
  });

  test('is rejected the second time', () => {
    const sale = addSale();
    addVoid(store, sale.id);

    expect(store.tryItem('saleVoid.create', sale.id, { shiftId })).toBe('sale_already_voided');
    expect(getStockMilli()).toBe(10_000);
  });

  test('is rejected for a cashier', () => {
    const authorId = store.addMember('cashier', { permissions: ['sell', 'processReturns'] });

    expect(store.tryItem('saleVoid.create', addSale().id, { shiftId }, { authorId })).toBe(
      'permission_denied',
    );
  });

  test("takes the sale out of a cashier's open shift", () => {
    const authorId = store.addMember('cashier');
    const cashierShiftId = store.openShift(0, { authorId });
    const sale = addSale({ shiftId: cashierShiftId }, { authorId });

    addVoid(store, sale.id, { authorShiftId: shiftId });

    expect(store.getDocument('shifts', cashierShiftId).totals).toMatchObject({
      saleCount: 0,
      sales: { cash: 0 },
    });
    expect(getExpectedCash()).toBe(50_000);
  });

  test("of a closed shift's sale is refunded from the author's open shift", () => {
    const sale = addSale();
    closeShift();
    const closedShift = store.getDocument('shifts', shiftId);
    const authorShiftId = store.openShift(40_000);

    addVoid(store, sale.id, { authorShiftId });

    expect(getExpectedCash(authorShiftId)).toBe(10_000);
    expect(store.getDocument('shifts', shiftId)).toBe(closedShift);
  });

  test('needs a shift to refund cash', () => {
    expect(store.tryItem('saleVoid.create', addSale().id, { shiftId: null })).toBe(
      'shift_required',
    );
  });

  test('needs no shift to refund a card', () => {
    const sale = addSale({ method: 'card' });
    closeShift();

    expect(addVoid(store, sale.id)).toMatchObject({ shiftId: null, refunds: { card: 30_000 } });
  });

  test("can be paid by another member's shift", () => {
    const cashierShiftId = store.openShift(0, { authorId: store.addMember('cashier') });

    expect(store.tryItem('saleVoid.create', addSale().id, { shiftId: cashierShiftId })).toBeNull();
  });

  test('that arrives after its shift closed is late and leaves the close as it is', () => {
    const sale = addSale();
    closeShift();

    store.applyItem('saleVoid.create', sale.id, { shiftId });

    expect(store.getDocument('saleReturns', sale.id).isLate).toBe(true);
    expect(getExpectedCash()).toBe(80_000);
  });

  test('after a partial return reverses only the rest', () => {
    const sale = addSale();
    addReturn(store, sale.id);

    expect(addVoid(store, sale.id).refunds).toEqual({ cash: 20_000 });
    expect([getStockMilli(), getExpectedCash()]).toEqual([10_000, 50_000]);
  });

  test('after a cash return of a Point sale owes the terminal only the rest', () => {
    const sale = addSale({ method: 'terminal_point' });
    addReturn(store, sale.id, { firstMethod: 'cash' });

    addVoid(store, sale.id);

    expect(store.getDocument('sales', sale.id).refunds).toEqual({
      cash: 10_000,
      terminal_point: 20_000,
    });
  });
});
