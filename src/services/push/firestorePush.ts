import { buildPushMessages, DAY_MS, MINUTE_MS, type PushMessage } from '@marchante/domain';
import PQueue from 'p-queue';

import type { PushContext, PushCursor, PushService } from './types';
import type { ChangeBatch, Unsubscribe } from '../backend/types';

/** Older notifications are no longer news, and are not downloaded. */
const MAX_AGE_MS = 3 * DAY_MS;
/** A slow transaction can commit with an earlier timestamp, so the cursor trails by this much. */
const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;
const RETRY_DELAY_MS = MINUTE_MS;

function advanceCursor(cursor: PushCursor, ids: string[], lastUpdatedAtMs: number): PushCursor {
  const sinceMs = Math.max(cursor.sinceMs, lastUpdatedAtMs - CURSOR_OVERLAP_MS);
  const entries = [
    ...Object.entries(cursor.deliveredAtMs).filter(([, timestampMs]) => timestampMs >= sinceMs),
    ...ids.map((id) => [id, lastUpdatedAtMs]),
  ];
  return { sinceMs, deliveredAtMs: Object.fromEntries(entries) };
}

/** Listens to the member's `notifications` documents while it is registered and has a handler. */
export function createFirestorePush(context: PushContext): PushService {
  const handlers = new Set<(message: PushMessage) => void>();
  // Storage is asynchronous, so a quick off and on must not interleave.
  const queue = new PQueue({ concurrency: 1 });
  let cursor: PushCursor | null = null;
  let stopListening: Unsubscribe | undefined;

  function deliverBatch({ documents, lastUpdatedAtMs }: ChangeBatch<'notifications'>): void {
    const previous = cursor;
    if (!previous) return;
    const unseen = documents
      .filter(({ id }) => !(id in previous.deliveredAtMs))
      .sort((first, second) => first.createdAtMs - second.createdAtMs);
    if (unseen.length === 0) return;

    cursor = advanceCursor(
      previous,
      unseen.map(({ id }) => id),
      lastUpdatedAtMs,
    );
    queue.add(() => context.saveCursor(cursor)).catch(console.warn);
    for (const message of buildPushMessages(unseen.map(({ event }) => event)))
      handlers.forEach((handler) => handler(message));
  }

  function restartListener(): void {
    stopListening?.();
    stopListening = undefined;
    if (!cursor || handlers.size === 0) return;
    stopListening = context.backend.listenToChanges(
      {
        collection: 'notifications',
        filters: [['memberId', '==', context.memberId]],
        sinceMs: Math.max(cursor.sinceMs, context.getServerTimeMs() - MAX_AGE_MS),
      },
      {
        onNext: deliverBatch,
        onError() {
          const timer = setTimeout(restartListener, RETRY_DELAY_MS);
          stopListening = () => clearTimeout(timer);
        },
      },
    );
  }

  return {
    register: () =>
      queue.add(async () => {
        if (cursor) return;
        const storedCursor = await context.loadCursor();
        cursor = storedCursor ?? { sinceMs: context.getServerTimeMs(), deliveredAtMs: {} };
        restartListener();
        if (!storedCursor) await context.saveCursor(cursor);
      }),

    unregister: () =>
      queue.add(async () => {
        cursor = null;
        restartListener();
        await context.saveCursor(null);
      }),

    onMessage(handler) {
      handlers.add(handler);
      restartListener();
      return () => {
        handlers.delete(handler);
        restartListener();
      };
    },
  };
}
