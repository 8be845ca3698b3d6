import { calculateOrderTotal } from './orderLines';
import { sortReceivedOrders } from './orderLists';
import { groupBy } from '../core/arrays';
import { sumCents, toCents, ZERO_CENTS, type Cents } from '../core/units';
import type { StoreDocument } from '../documents/types';
import type { PurchaseOrder, SupplierPayment } from '../shapes/purchasing';

export const sumSupplierPayments = (payments: readonly SupplierPayment[]): Cents =>
  sumCents(payments.map((payment) => payment.amountCents));

/** What the shop still owes for the order's delivery. */
export function calculateOrderDebt({ receipt }: PurchaseOrder): Cents {
  if (!receipt?.isOnCredit || receipt.reversal) return ZERO_CENTS;
  return toCents(
    Math.max(calculateOrderTotal(receipt.lines) - sumSupplierPayments(receipt.payments), 0),
  );
}

export interface SupplierDebt {
  supplierId: string | null;
  debtCents: Cents;
  /** The deliveries that are owed, oldest first. */
  orders: StoreDocument<'purchaseOrders'>[];
}

/** The supplier with the oldest debt comes first. A phone keeps every order that is owed. */
export function listSupplierDebts(
  orders: readonly StoreDocument<'purchaseOrders'>[],
): SupplierDebt[] {
  const owedOrders = sortReceivedOrders(orders.filter((order) => calculateOrderDebt(order) > 0));
  return [...groupBy(owedOrders, (order) => order.supplierId)].map(([supplierId, group]) => ({
    supplierId,
    debtCents: sumCents(group.map(calculateOrderDebt)),
    orders: group,
  }));
}

export const sumSupplierDebts = (debts: readonly SupplierDebt[]): Cents =>
  sumCents(debts.map((debt) => debt.debtCents));
