import { randomUUID } from 'node:crypto';

import {
  allocateLayawayRefund,
  toCents,
  type LayawayRefundMethod,
  type StoreDocument,
} from '@marchante/domain';

import type { MemoryStore } from './MemoryStore';
import { buildSalePayload } from './payloads';

type LayawayFields = Parameters<typeof buildSalePayload>[0] & {
  customerId: string;
  dueDate?: string;
};
type ItemOptions = Parameters<MemoryStore['applyItem']>[3];

export const buildLayawayPayload = ({ dueDate = '2027-02-10', ...sale }: LayawayFields) => ({
  ...buildSalePayload(sale),
  customerId: sale.customerId,
  dueDate,
});

/** Returns the layaway id. */
export const addLayaway = (store: MemoryStore, fields: LayawayFields, options?: ItemOptions) =>
  store.applyItem('layaway.create', randomUUID(), buildLayawayPayload(fields), options);

export function buildCancellationPayload(
  store: MemoryStore,
  layaway: StoreDocument<'layaways'>,
  {
    shiftId,
    keptCents = 0,
    method = 'cash',
  }: { shiftId: string | null; keptCents?: number; method?: LayawayRefundMethod },
) {
  const refunds = allocateLayawayRefund(layaway, { keptCents: toCents(keptCents), method }, store);
  return { shiftId, keptCents, refunds };
}
