import { sortNewestFirst } from '../core/sortNewestFirst';
import type { StoreDocument } from '../documents/types';
import { sumAllMethods, sumPaymentsByMethod } from '../payment/paymentTotals';

/** One money movement of a shift. Amounts are negative when the money left the shop. */
export interface ShiftActivity {
  id: string;
  type:
    'sale' | 'void' | 'return' | 'customerPayment' | 'customerPaymentVoid' | 'cashIn' | 'cashOut';
  createdAtMs: number;
  amountCents: number;
  /** The part of `amountCents` in cash. */
  cashCents: number;
  isLate: boolean;
  /** A receipt number or a cash movement's reason. */
  description?: string;
  saleId?: string;
  /** Set on a customer payment and on its void. */
  customerId?: string;
}

export interface ShiftActivitySources {
  sales: readonly StoreDocument<'sales'>[];
  saleReturns: readonly StoreDocument<'saleReturns'>[];
  cashMovements: readonly StoreDocument<'cashMovements'>[];
  creditMovements: readonly StoreDocument<'creditMovements'>[];
}

type ActivityDetails = Omit<ShiftActivity, 'id' | 'createdAtMs' | 'isLate'>;

const describeSale = (sale: StoreDocument<'sales'>): ActivityDetails => ({
  type: 'sale',
  amountCents: sale.totalCents,
  cashCents: sumPaymentsByMethod(sale.payments).cash ?? 0,
  description: sale.receiptNumber,
  saleId: sale.id,
});

const describeReturn = (saleReturn: StoreDocument<'saleReturns'>): ActivityDetails => ({
  type: saleReturn.type,
  amountCents: 0 - sumAllMethods(saleReturn.refunds),
  cashCents: 0 - (saleReturn.refunds.cash ?? 0),
  description: saleReturn.receiptNumber,
  saleId: saleReturn.saleId,
});

function describeCashMovement(movement: StoreDocument<'cashMovements'>): ActivityDetails {
  const isIncoming = movement.direction === 'in';
  const amountCents = isIncoming ? movement.amountCents : -movement.amountCents;
  return {
    type: isIncoming ? 'cashIn' : 'cashOut',
    amountCents,
    cashCents: amountCents,
    description: movement.reason,
  };
}

const describeCustomerPayment = (movement: StoreDocument<'creditMovements'>): ActivityDetails => ({
  type: movement.paymentId ? 'customerPaymentVoid' : 'customerPayment',
  amountCents: -movement.deltaCents,
  cashCents: movement.method === 'cash' ? -movement.deltaCents : 0,
  customerId: movement.customerId,
});

/** Lists a shift's movements, newest first. Of its sales, only the late ones are included. */
export function listShiftActivity(shiftId: string, sources: ShiftActivitySources): ShiftActivity[] {
  function selectActivity<Document extends StoreDocument<keyof ShiftActivitySources>>(
    documents: readonly Document[],
    describeDocument: (document: Document) => ActivityDetails,
  ): ShiftActivity[] {
    return documents
      .filter((document) => document.shiftId === shiftId)
      .map((document) => ({
        ...describeDocument(document),
        id: document.id,
        createdAtMs: document.createdAtMs,
        isLate: Boolean(document.isLate),
      }));
  }

  const lateSales = sources.sales.filter((sale) => sale.isLate);
  return sortNewestFirst([
    ...selectActivity(lateSales, describeSale),
    ...selectActivity(sources.saleReturns, describeReturn),
    ...selectActivity(sources.cashMovements, describeCashMovement),
    ...selectActivity(sources.creditMovements, describeCustomerPayment),
  ]);
}
