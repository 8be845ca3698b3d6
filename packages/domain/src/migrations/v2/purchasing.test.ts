import { upgradeDocument } from '../upgrade';

const upgradeReceipt = (paidCents) =>
  upgradeDocument('purchaseOrders', {
    id: 'order',
    receipt: { memberId: 'member', receivedAtMs: 5, lines: [], paidCents },
  }).receipt;

test('a stored receipt is neither owed nor reversed', () => {
  expect(upgradeReceipt(null)).toMatchObject({ isOnCredit: false, payments: [], reversal: null });
});

test("a stored receipt's paid amount becomes a payment from an unknown drawer", () => {
  expect(upgradeReceipt(9600).payments).toMatchObject([
    { amountCents: 9600, source: 'drawer', shiftId: null, memberId: 'member', paidAtMs: 5 },
  ]);
});

test('a stored order that was not received stays so', () => {
  expect(upgradeDocument('purchaseOrders', { receipt: null }).receipt).toBeNull();
});
