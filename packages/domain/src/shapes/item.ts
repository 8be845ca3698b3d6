import { z } from 'zod';

import type { BaseUnit } from './product';
import { idSchema, memberIdSchema, timestampSchema } from '../core/fieldSchemas';

const itemHeaderSchema = z.object({
  id: idSchema,
  entity: z.string().max(40),
  entityId: idSchema,
  op: z.enum(['create', 'update', 'delete']),
  authorId: memberIdSchema,
  phoneId: idSchema,
  sequence: z.int().min(1),
  schemaVersion: z.int(),
  createdAtMs: timestampSchema,
  /** The phone's own time, when it seemed too far ahead and `createdAtMs` is an estimate. */
  doubtedTimeMs: timestampSchema.optional(),
  /** In the retry of a rejected item, the id of its first attempt. */
  originalId: idSchema.optional(),
});
export interface ItemHeader extends z.infer<typeof itemHeaderSchema> {
  /** Set by the server, when it applies a rejected item at the owner's request. */
  approvedAtMs?: number;
}

export const getItemType = (item: Pick<ItemHeader, 'entity' | 'op'>) => `${item.entity}.${item.op}`;

export const getOriginalId = (item: ItemHeader) => item.originalId ?? item.id;

export const itemSchema = itemHeaderSchema.extend({ payload: z.unknown() });

/** One user action, as it travels from a phone to the server. */
export interface Item<Payload = unknown> extends ItemHeader {
  payload: Payload;
  /** Set by the server, when `createdAtMs` was in the future. */
  isTimeCorrected?: true;
}

export const outboxItemSchema = itemSchema.extend({
  attempts: z.int(),
  /** An ErrorCode. */
  lastError: z.string().nullable(),
  isRejected: z.boolean(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

/** What an item was about, for the lists that show it. A field is absent when it is unknown or does not apply. */
export interface ItemSummary {
  receiptNumber?: string;
  /** The product, customer or other subject. With several, the first. */
  name?: string;
  /** How many subjects follow `name`. */
  otherNameCount?: number;
  amountCents?: number;
  stockDelta?: { deltaMilli: number; baseUnit: BaseUnit };
  saleId?: string;
  shiftId?: string;
}
