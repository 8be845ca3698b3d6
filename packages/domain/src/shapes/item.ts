import { z } from 'zod';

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
export type ItemHeader = z.infer<typeof itemHeaderSchema>;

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
