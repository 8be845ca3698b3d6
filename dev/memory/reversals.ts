import { randomUUID } from 'node:crypto';

import {
  allocateRefund,
  buildReturnLines,
  getVoidCash,
  getVoidShiftId,
  sumReturnLines,
  type DocumentReader,
  type PaymentMethod,
  type ReturnInput,
  type StoreDocument,
  type VoidInput,
} from '@marchante/domain';

import type { ItemOptions, MemoryStore } from './MemoryStore';

export interface ReturnOptions {
  /** By line index. The default is one unit of the first line. */
  quantitiesMilli?: Record<number, number>;
  firstMethod?: PaymentMethod;
  /** The default is the sale's shift. */
  shiftId?: string | null;
}

export function buildReturnPayload(
  sale: StoreDocument<'sales'>,
  { quantitiesMilli = [1000], firstMethod, shiftId = sale.shiftId }: ReturnOptions = {},
): ReturnInput {
  const lines = buildReturnLines(sale, quantitiesMilli);
  const refunds = allocateRefund(sale, sumReturnLines(lines), firstMethod);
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
