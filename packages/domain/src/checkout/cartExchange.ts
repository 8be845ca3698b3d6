import { z } from 'zod';

import { describeSaleLine } from './lineDescription';
import { idSchema } from '../core/fieldSchemas';
import { amountSchema, toCents, type Cents } from '../core/units';
import { getBalance } from '../customers/creditChanges';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { addCentsByMethod } from '../payment/paymentTotals';
import type { ExchangeInput } from '../sales/exchange';
import {
  allocateReturnRefund,
  calculateReturnTotal,
  getRefundMethods,
  getReturnableQuantity,
  getUnpaidCredit,
} from '../sales/refunds';
import { returnInputSchema } from '../sales/saleReturn';
import type { CentsByMethod, PaymentMethod } from '../shapes/payments';
import type { ReturnLine, Sale } from '../shapes/sales';

/** A return that waits in a cart. It copies what it shows, because its sale can leave the phone's history. */
export const cartExchangeSchema = z.object({
  returnId: idSchema,
  saleId: idSchema,
  receiptNumber: z.string(),
  customerId: idSchema.nullable(),
  lines: z.array(returnInputSchema.shape.lines.element.extend({ description: z.string() })),
  totalCents: amountSchema,
});
export type CartExchange = z.infer<typeof cartExchangeSchema>;

export function buildCartExchange(
  returnId: string,
  sale: StoreDocument<'sales'>,
  lines: readonly ReturnLine[],
): CartExchange {
  return {
    returnId,
    saleId: sale.id,
    receiptNumber: sale.receiptNumber,
    customerId: sale.customerId,
    lines: lines.flatMap((line) => {
      const saleLine = sale.lines[line.lineIndex];
      if (!saleLine) return [];
      return {
        ...line,
        description: describeSaleLine({ ...saleLine, quantityMilli: line.quantityMilli }),
      };
    }),
    totalCents: calculateReturnTotal(sale, lines),
  };
}

/** Why the goods cannot be returned now. The sale can have changed while the cart waited. */
export function getExchangeError(exchange: CartExchange, documents: DocumentReader) {
  const sale = documents.getDocument('sales', exchange.saleId);
  if (!sale) return 'not_found';
  if (sale.status === 'voided') return 'sale_already_voided';
  const isReturnable = exchange.lines.every(({ lineIndex, quantityMilli }) => {
    const line = sale.lines[lineIndex];
    return line && quantityMilli <= getReturnableQuantity(line);
  });
  return isReturnable ? undefined : 'return_over_quantity';
}

/** Where the value of the returned goods goes. The four parts add up to it. */
export interface ExchangeSettlement {
  /** Paid goods that pay the new ones. */
  exchangedCents: Cents;
  /** Unpaid goods whose debt moves to the new ones. */
  carriedDebtCents: Cents;
  cancelledDebtCents: Cents;
  /** Paid goods beyond the new ones, which are refunded. */
  surplusCents: Cents;
}

export function settleExchange(
  exchange: CartExchange,
  cartTotalCents: Cents,
  documents: DocumentReader,
): ExchangeSettlement {
  const sale = documents.getDocument('sales', exchange.saleId);
  const unpaidCents = sale?.customerId
    ? getUnpaidCredit(sale, getBalance(sale.customerId, documents))
    : 0;
  const debtCents = Math.min(unpaidCents, exchange.totalCents);
  const paidCents = exchange.totalCents - debtCents;
  const exchangedCents = Math.min(paidCents, cartTotalCents);
  const carriedDebtCents = Math.min(debtCents, cartTotalCents - exchangedCents);
  return {
    exchangedCents: toCents(exchangedCents),
    carriedDebtCents: toCents(carriedDebtCents),
    cancelledDebtCents: toCents(debtCents - carriedDebtCents),
    surplusCents: toCents(paidCents - exchangedCents),
  };
}

/** The methods for an exchange's surplus. The first is the default: store credit for a sale from the customer's balance. */
export function getSurplusMethods(sale: Sale): PaymentMethod[] {
  const methods = getRefundMethods(sale).filter(
    (method) => method === 'cash' || method === 'store_credit',
  );
  const wasOnCredit = sale.payments.some(({ method }) => method === 'credit');
  return wasOnCredit ? [...new Set<PaymentMethod>(['store_credit', ...methods])] : methods;
}

/** What the customer gets besides the new goods: less debt, and the surplus by `method`. */
export function allocateExchangeRefund(
  sale: Sale,
  { cancelledDebtCents, surplusCents }: ExchangeSettlement,
  method: PaymentMethod,
): CentsByMethod {
  return allocateReturnRefund(sale, toCents(cancelledDebtCents + surplusCents), {
    method,
    balanceCents: cancelledDebtCents,
  });
}

/** How an exchange pays what is left over. */
export interface ExchangeRefund {
  /** From `allocateExchangeRefund`. */
  refunds: CentsByMethod;
  shiftId: string | null;
}

/** The return of an `exchange.create`. `customerId` is the cart's. */
export function buildExchangeReturn(
  exchange: CartExchange,
  { exchangedCents, carriedDebtCents }: ExchangeSettlement,
  { refunds, shiftId, customerId }: ExchangeRefund & { customerId: string | null },
): ExchangeInput['saleReturn'] {
  return {
    id: exchange.returnId,
    saleId: exchange.saleId,
    shiftId,
    lines: exchange.lines.map(({ description, ...line }) => line),
    refunds: addCentsByMethod(refunds, {
      ...(exchangedCents > 0 && { exchange: exchangedCents }),
      ...(carriedDebtCents > 0 && { credit: carriedDebtCents }),
    }),
    ...(refunds.store_credit && !exchange.customerId && customerId && { customerId }),
  };
}
