import { upgradeDocument, upgradeItem } from '../upgrade';

const upgradePayload = (op, payload) =>
  upgradeItem({ entity: 'invoice', op, schemaVersion: 1, payload }).payload;

const namedInvoice = { content: { kind: 'named' }, cancellation: null };

test('a queued named request has no rates for unlisted items', () => {
  expect(upgradePayload('create', { details: {} })).toEqual({
    details: { unlistedTaxRates: [] },
  });
});

test('a queued correction has no rates for unlisted items', () => {
  expect(upgradePayload('update', {})).toEqual({ unlistedTaxRates: [] });
});

test("a stored invoice's returns are unknown", () => {
  expect(upgradeDocument('invoices', namedInvoice).uncreditedReturnIds).toBeNull();
});

test('a stored global invoice is the only part of its period', () => {
  expect(upgradeDocument('invoices', { content: { kind: 'global' } })).toMatchObject({
    content: { partNumber: 1 },
    nextPartId: null,
  });
});

test('a stored cancellation has no receipt', () => {
  const invoice = { ...namedInvoice, cancellation: { reason: '02', isSubmitted: true } };

  expect(upgradeDocument('invoices', invoice).cancellation.hasReceipt).toBe(false);
});

test('the fields that the server patched into a stored invoice stay', () => {
  const fields = {
    uncreditedReturnIds: [],
    nextPartId: 'part',
    cancellation: { hasReceipt: true },
  };

  expect(upgradeDocument('invoices', { ...namedInvoice, ...fields })).toMatchObject(fields);
});
