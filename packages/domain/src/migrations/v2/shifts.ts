import type { Migration } from '../migration';

/** Format 1 did not record the expected cash that a phone showed. */
const upgradeCount = (count: object) => ({ displayedCashCents: null, ...count });

/** The reason that format 1 gave to a receipt's payment and offered for a cash out, in both languages. */
const SUPPLIER_PAYMENT_REASON = /^(Pago a proveedor|Supplier payment)(:|$)/;

function upgradeCashMovement(movement: { direction: string; reason: string }) {
  const isSupplierPayment =
    movement.direction === 'out' && SUPPLIER_PAYMENT_REASON.test(movement.reason);
  return { kind: isSupplierPayment ? 'supplierPayment' : null, ...movement };
}

export const shiftsMigration: Migration = {
  items: {
    'shiftClose.create': upgradeCount,
    'forcedClose.create': upgradeCount,
    'cashMovement.create': upgradeCashMovement,
  },
  documents: {
    cashMovements: upgradeCashMovement,
    shifts: (shift: { close: object | null; lateClose?: object }) => ({
      ...shift,
      close: shift.close && upgradeCount(shift.close),
      ...(shift.lateClose && { lateClose: upgradeCount(shift.lateClose) }),
    }),
  },
};
