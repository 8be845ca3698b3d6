import { z } from 'zod';

const downloadCursorSchema = z.object({
  /** Every server write before this time is cached. Absent until the first download ends. */
  sinceMs: z.number().optional(),
  /** How many days of a `history` collection the finished downloads cover. Absent in format 1. */
  historyDayCount: z.int().optional(),
  /** Present while a download is unfinished: the server's time at its start, and its last document. */
  progress: z
    .object({ startedAtMs: z.number(), position: z.tuple([z.int(), z.int(), z.string()]) })
    .optional(),
});
export type DownloadCursor = z.infer<typeof downloadCursorSchema>;

const cursorWithSizesSchema = downloadCursorSchema.extend({
  /** The least that each shard must hold for the cursor to be valid. */
  shardSizes: z.record(z.string(), z.int()).optional(),
});

/** Format 1 stored only `sinceMs`. */
export const storedCursorSchema = z.preprocess(
  (value) => (typeof value === 'number' ? { sinceMs: value } : value),
  cursorWithSizesSchema,
);
