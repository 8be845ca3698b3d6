import { upgradeDocument, upgradeItem } from '../upgrade';

function upgradePayload(entity, payload) {
  return upgradeItem({ entity, op: 'create', schemaVersion: 1, payload }).payload;
}

test("a queued sale's discounts become line discounts", () => {
  expect(upgradePayload('sale', { lines: [{ discountCents: 250 }, { discountCents: 0 }] })).toEqual(
    {
      lines: [{ discount: { type: 'amount', amountCents: 250 } }, { discount: null }],
      discount: null,
      takesMissingCostAsZero: true,
    },
  );
});

test("a stored sale's lines get their subtotal and discounts", () => {
  const lines = [
    { totalCents: 750, discountCents: 250 },
    { totalCents: 300, discountCents: 0 },
  ];

  expect(upgradeDocument('sales', { lines }).lines).toEqual([
    { subtotalCents: 1000, discounts: [{ source: 'line', amountCents: 250 }], totalCents: 750 },
    { subtotalCents: 300, discounts: [], totalCents: 300 },
  ]);
});

test("a stored sale's hour is unknown", () => {
  expect(upgradeDocument('sales', { lines: [] }).hour).toBeNull();
});

test.each(['saleVoid', 'customerPaymentVoid'])("a queued %s's cash is unknown", (entity) => {
  expect(upgradePayload(entity, { shiftId: null }).cashCents).toBeNull();
});

test.each(['shiftClose', 'forcedClose'])("a queued %s's displayed cash is unknown", (entity) => {
  expect(upgradePayload(entity, { countedCashCents: 100 }).displayedCashCents).toBeNull();
});

test("a stored close's displayed cash is unknown", () => {
  expect(upgradeDocument('shifts', { close: {}, lateClose: {} })).toMatchObject({
    close: { displayedCashCents: null },
    lateClose: { displayedCashCents: null },
  });
});

test.each([
  ['sale.create', { saleId: 'entity' }],
  ['shiftClose.create', { shiftId: 'entity' }],
  ['cashMovement.create', {}],
])('a stored flag of %s gets the summary %j', (itemType, expected) => {
  expect(upgradeDocument('reviewFlags', { itemType, entityId: 'entity' }).summary).toEqual(
    expected,
  );
});
