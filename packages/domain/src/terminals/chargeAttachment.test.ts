import { randomUUID } from 'node:crypto';

import { addApprovedCharge } from '@dev/memory/charges';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildPayment } from '@dev/memory/payloads';

import { calculateRefundTotal, getOwedRefund, isRefundPending } from './chargeRefund';

let store, shiftId, lines;

beforeEach(() => {
  store = new MemoryStore();
  shiftId = store.openShift();
  lines = [{ product: store.addProduct({ priceCents: 2500 }), quantityMilli: 4000 }];
});

const getCharge = ({ chargeId }) => store.getDocument('payments', chargeId);

function getRefundTotal(payment) {
  const charge = getCharge(payment);
  return calculateRefundTotal(charge, store.getDocument('sales', charge.saleId));
}

function returnPieces(sale, pieceCount, method) {
  const refundCents = pieceCount * 2500;
  store.applyItem('saleReturn.create', randomUUID(), {
    saleId: sale.id,
    shiftId,
    lines: [{ lineIndex: 0, quantityMilli: pieceCount * 1000, refundCents }],
    refunds: { [method]: refundCents },
  });
}

describe('attachment', () => {
  test('a sale attaches its charge', () => {
    const payment = addApprovedCharge(store);
    const sale = store.addSale({ shiftId, lines, payments: [payment] });

    expect(getCharge(payment).saleId).toBe(sale.id);
    expect(store.getFlagReasons()).toEqual([]);
  });

  test('a sale that uses a refunded charge is flagged', () => {
    const payment = addApprovedCharge(store, { refundedCents: 10_000 });
    store.addSale({ shiftId, lines, payments: [payment] });

    expect(store.getFlagReasons()).toEqual(['terminal_charge_mismatch']);
  });

  test('an unattached charge moves to another cart', () => {
    const payment = addApprovedCharge(store);
    const cartSaleId = randomUUID();
    store.applyItem('charge.update', payment.chargeId, { cartSaleId });

    expect(getCharge(payment).cartSaleId).toBe(cartSaleId);
  });

  test("a cashier cannot move another member's charge", () => {
    const { chargeId } = addApprovedCharge(store);
    const options = { authorId: store.addMember('cashier') };

    expect(store.tryItem('charge.update', chargeId, { cartSaleId: randomUUID() }, options)).toBe(
      'permission_denied',
    );
  });

  test('an item cannot write the status', () => {
    const { chargeId } = addApprovedCharge(store, { status: 'declined' });
    const payload = { cartSaleId: randomUUID(), status: 'approved' };

    expect(store.tryItem('charge.update', chargeId, payload)).toBe('invalid_item');
  });

  test.each([
    ['card', null],
    ['cash', 'charge_not_usable'],
  ])('attaching to a sale paid by %s has the rejection %s', (method, expectedRejection) => {
    const saleId = store.addSale({ shiftId, lines, method }).id;
    const { chargeId } = addApprovedCharge(store, { cartSaleId: saleId });

    expect(store.tryItem('charge.update', chargeId, { saleId })).toBe(expectedRejection);
  });
});

describe('refund total', () => {
  test('is the whole of an unattached charge', () => {
    expect(getRefundTotal(addApprovedCharge(store))).toBe(10_000);
  });

  test('is the whole charge of a voided sale', () => {
    const payment = addApprovedCharge(store);
    const sale = store.addSale({ shiftId, lines, payments: [payment] });
    store.applyItem('saleVoid.create', sale.id, { shiftId });

    expect(getRefundTotal(payment)).toBe(10_000);
  });

  test('excludes a return that was paid in cash', () => {
    const payment = addApprovedCharge(store);
    returnPieces(store.addSale({ shiftId, lines, payments: [payment] }), 1, 'cash');

    expect(getRefundTotal(payment)).toBe(0);
  });

  test('spreads a return over the charges of a split payment', () => {
    const payments = [6000, 4000].map((amountCents) => addApprovedCharge(store, { amountCents }));
    returnPieces(store.addSale({ shiftId, lines, payments }), 3, 'terminal_point');

    expect(payments.map(getRefundTotal)).toEqual([6000, 1500]);
  });
});

describe('the refund owed to a card', () => {
  const getOwedCents = (payment) => getOwedRefund(getCharge(payment));

  function addPointSale() {
    const payment = addApprovedCharge(store);
    return { payment, sale: store.addSale({ shiftId, lines, payments: [payment] }) };
  }

  test('is the whole charge after a void', () => {
    const { sale, payment } = addPointSale();
    store.applyItem('saleVoid.create', sale.id, { shiftId });

    expect(getOwedCents(payment)).toBe(10_000);
  });

  test('adds up over returns, less what was refunded', () => {
    const { sale, payment } = addPointSale();
    returnPieces(sale, 1, 'terminal_point');
    store.setDocument('payments', payment.chargeId, { refundedCents: 2500 });
    returnPieces(sale, 2, 'terminal_point');

    expect(getOwedCents(payment)).toBe(5000);
  });

  test('is 0 after a return in cash', () => {
    const { sale, payment } = addPointSale();
    returnPieces(sale, 1, 'cash');

    expect(getOwedCents(payment)).toBe(0);
  });

  test('leaves only the newest return pending once the earlier one is refunded', () => {
    const { sale, payment } = addPointSale();
    returnPieces(sale, 1, 'terminal_point');
    returnPieces(sale, 1, 'terminal_point');
    store.setDocument('payments', payment.chargeId, { refundedCents: 2500 });
    const state = {
      sale: store.getDocument('sales', sale.id),
      charges: [getCharge(payment)],
      saleReturns: store.getDocuments('saleReturns'),
    };

    expect([0, 1].map((index) => isRefundPending(state, index, 'terminal_point'))).toEqual([
      true,
      false,
    ]);
  });
});

describe('refund total of a charge that was attached to a card payment', () => {
  function addSaleAndCharge(cardAmountsCents, amountCents) {
    const payments = cardAmountsCents.map((cents) => buildPayment('card', cents));
    const sale = store.addSale({ shiftId, lines, payments });
    const charge = addApprovedCharge(store, { cartSaleId: sale.id, amountCents });
    store.applyItem('charge.update', charge.chargeId, { saleId: sale.id });
    return { sale, charge };
  }

  test('is 0 while the sale is not voided', () => {
    const { charge } = addSaleAndCharge([10_000], 10_000);

    expect(getRefundTotal(charge)).toBe(0);
  });

  test('is the whole charge after a void', () => {
    const { sale, charge } = addSaleAndCharge([10_000], 10_000);
    store.applyItem('saleVoid.create', sale.id, { shiftId });

    expect(getRefundTotal(charge)).toBe(10_000);
  });

  test('is owed to the card after a void', () => {
    const { sale, charge } = addSaleAndCharge([10_000], 10_000);
    store.applyItem('saleVoid.create', sale.id, { shiftId });

    expect(getOwedRefund(getCharge(charge))).toBe(10_000);
  });

  test("is what a return leaves after an earlier card's payment", () => {
    const { sale, charge } = addSaleAndCharge([6000, 4000], 4000);
    returnPieces(sale, 3, 'card');

    expect(getRefundTotal(charge)).toBe(1500);
  });

  test('leaves a return to the other of two equal card payments', () => {
    const { sale, charge } = addSaleAndCharge([5000, 5000], 5000);
    returnPieces(sale, 2, 'card');

    expect(getRefundTotal(charge)).toBe(0);
  });
});
