import { randomUUID } from 'node:crypto';

import {
  allocateRefund,
  allocateReturnRefund,
  buildReturnLines,
  calculateReturnTotal,
  getVoidCash,
  getVoidShiftId,
  type CentsByMethod,
  type DocumentReader,
  type ExchangeInput,
  type PaymentMethod,
  type ReturnInput,
  type StoreDocument,
  type VoidInput,
} from '@marchante/domain';

import type { ItemOptions, MemoryStore } from './MemoryStore';
import { buildSalePayload, type SaleOptions } from './payloads';

export interface ReturnOptions {
  /** By line index. The default is one unit of the first line. */
  quantitiesMilli?: Record<number, number>;
  /** The default pays back as the sale was paid. */
  firstMethod?: PaymentMethod;
  /** The customer's, when `firstMethod` is given. */
  balanceCents?: number;
  /** The default is the sale's shift. */
  shiftId?: string | null;
}

export function buildReturnPayload(
  sale: StoreDocument<'sales'>,
  {
    quantitiesMilli = [1000],
    firstMethod,
    balanceCents = 0,
    shiftId = sale.shiftId,
  }: ReturnOptions = {},
): ReturnInput {
  const lines = buildReturnLines(sale, quantitiesMilli);
  const amountCents = calculateReturnTotal(sale, lines);
  const refunds = firstMethod
    ? allocateReturnRefund(sale, amountCents, { method: firstMethod, balanceCents })
    : allocateRefund(sale, amountCents);
  return { saleId: sale.id, shiftId, lines, refunds };
}

export function addReturn(
  store: MemoryStore,
  saleId: string,
  options: ReturnOptions & ItemOptions = {},
): StoreDocument<'saleReturns'> {
  const payload = buildReturnPayload(store.requireDocument('sales', saleId), options);
  const returnId = store.applyItem('saleReturn.create', randomUUID(), payload, options);
  return store.requireDocument('saleReturns', returnId);
}

/** Returns one unit of `sale`'s first line by `refunds`, and sells `replacement`. */
export function buildExchangePayload(
  sale: StoreDocument<'sales'>,
  refunds: CentsByMethod,
  replacement: SaleOptions,
): ExchangeInput {
  const saleReturn = buildReturnPayload(sale, { shiftId: replacement.shiftId });
  return {
    ...buildSalePayload({ customerId: sale.customerId, ...replacement }),
    saleReturn: { ...saleReturn, id: randomUUID(), refunds },
  };
}

export const buildVoidPayload = (
  sale: StoreDocument<'sales'>,
  authorShiftId: string | null,
  documents: DocumentReader,
): VoidInput => ({
  shiftId: getVoidShiftId(sale, authorShiftId, documents),
  cashCents: getVoidCash(sale),
});

export function addVoid(
  store: MemoryStore,
  saleId: string,
  { authorShiftId = null, ...options }: { authorShiftId?: string | null } & ItemOptions = {},
): StoreDocument<'saleReturns'> {
  const payload = buildVoidPayload(store.requireDocument('sales', saleId), authorShiftId, store);
  store.applyItem('saleVoid.create', saleId, payload, options);
  return store.requireDocument('saleReturns', saleId);
}
