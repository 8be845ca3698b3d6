import { buildPayment } from '@dev/memory/payloads';
import { addReturn, addVoid, buildReturnPayload } from '@dev/memory/reversals';
import {
  addCreditSale,
  addSale,
  getBalanceCents,
  getExpectedCash,
  getStockMilli,
  product,
  setUpStore,
  store,
  tryReturn,
} from '@test/reversalFixture';

beforeEach(() => setUpStore());

describe('return', () => {
  test('restores the base quantity of a box', () => {
    setUpStore({
      stockMilli: 48_000,
      otherPresentations: [{ kind: 'box', factorMilli: 24_000, priceCents: 9600 }],
    });

    addReturn(
      store,
      addSale({ lines: [{ product, presentationIndex: 1, quantityMilli: 2000 }] }).id,
    );

    expect(getStockMilli()).toBe(24_000);
  });

  test('adds no stock for a product without stock tracking', () => {
    setUpStore({ tracksStock: false });

    addReturn(store, addSale().id);

    expect(store.getDocument('stock', product.id)?.quantityMilli ?? 0).toBe(0);
  });

  test('refunds the discounted price', () => {
    const sale = addSale({ lines: [{ product, quantityMilli: 3000, discountCents: 3000 }] });

    expect(addReturn(store, sale.id).refunds).toEqual({ cash: 9000 });
  });

  test("takes cash from its author's shift", () => {
    addReturn(store, addSale().id);

    expect(getExpectedCash()).toBe(70_000);
  });

  test('of a credit sale reduces the balance', () => {
    const sale = addCreditSale();

    addReturn(store, sale.id);

    expect([getBalanceCents(sale), getExpectedCash()]).toEqual([20_000, 50_000]);
  });

  test('of a split payment refunds the credit part before cash', () => {
    const sale = addCreditSale({
      payments: [buildPayment('cash', 25_000), buildPayment('credit', 5000)],
    });

    expect(addReturn(store, sale.id).refunds).toEqual({ credit: 5000, cash: 5000 });
  });

  test('from two offline phones applies both while the quantity lasts', () => {
    const sale = addSale({ lines: [{ product, quantityMilli: 2000, discountCents: 1 }] });
    const payload = buildReturnPayload(sale);

    expect([tryReturn(payload), tryReturn(payload), tryReturn(payload)]).toEqual([
      null,
      null,
      'return_over_quantity',
    ]);
  });

  test('is rejected above the price paid', () => {
    const lines = [{ lineIndex: 0, quantityMilli: 1000, refundCents: 10_001 }];

    expect(tryReturn({ ...buildReturnPayload(addSale()), lines, refunds: { cash: 10_001 } })).toBe(
      'refund_mismatch',
    );
  });

  test.each([
    ['do not add up to its lines', { cash: 12_000 }],
    ['go to a method that did not pay', { credit: 10_000 }],
  ])('is rejected when its refunds %s', (_, refunds) => {
    expect(tryReturn({ ...buildReturnPayload(addSale()), refunds })).toBe('refund_mismatch');
  });

  test('is rejected when it lists a line twice', () => {
    const payload = buildReturnPayload(addSale(), { quantitiesMilli: [2000] });

    expect(tryReturn({ ...payload, lines: [...payload.lines, ...payload.lines] })).toBe(
      'invalid_item',
    );
  });

  test('is rejected after a void', () => {
    const sale = addSale();
    addVoid(store, sale.id);

    expect(tryReturn(buildReturnPayload(sale))).toBe('sale_already_voided');
  });

  test("is rejected when it names another member's shift", () => {
    expect(tryReturn(buildReturnPayload(addSale()), { authorId: store.addMember('cashier') })).toBe(
      'shift_of_other_member',
    );
  });

  test('needs a shift to refund cash', () => {
    expect(tryReturn(buildReturnPayload(addSale(), { shiftId: null }))).toBe('shift_required');
  });
});

describe('return of waste', () => {
  /** Returns one unit of each line, the first as waste. */
  function returnWaste(sale) {
    const payload = buildReturnPayload(sale, { quantitiesMilli: sale.lines.map(() => 1000) });
    const [firstLine, ...otherLines] = payload.lines;
    tryReturn({ ...payload, lines: [{ ...firstLine, isWaste: true }, ...otherLines] });
  }

  test('adds no stock', () => {
    returnWaste(addSale());

    expect(getStockMilli()).toBe(7000);
  });

  test('refunds the price paid', () => {
    returnWaste(addSale());

    expect(getExpectedCash()).toBe(70_000);
  });

  test('restocks its other lines', () => {
    returnWaste(addSale({ lines: [{ product: store.addProduct() }, { product }] }));

    expect(getStockMilli()).toBe(10_000);
  });

  test('is not restocked by a later void', () => {
    const sale = addSale();
    returnWaste(sale);

    addVoid(store, sale.id);

    expect(getStockMilli()).toBe(9000);
  });
});
