import { upgradeDocument, upgradeItem } from '../upgrade';

describe.each([
  ['out', 'Pago a proveedor: Lácteos del Norte', 'supplierPayment'],
  ['out', 'Pago a proveedor', 'supplierPayment'],
  ['out', 'Supplier payment: Lácteos del Norte', 'supplierPayment'],
  ['out', 'Gas', null],
  ['in', 'Pago a proveedor', null],
])('cash %s for "%s" has the kind %s', (direction, reason, kind) => {
  test('in a document', () => {
    expect(upgradeDocument('cashMovements', { direction, reason }).kind).toBe(kind);
  });

  test('in a queued item', () => {
    const item = { entity: 'cashMovement', op: 'create', schemaVersion: 1 };

    expect(upgradeItem({ ...item, payload: { direction, reason } }).payload.kind).toBe(kind);
  });
});
