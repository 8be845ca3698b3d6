import { buildPushMessages, DAY_MS, MINUTE_MS, type PushMessage } from '@marchante/domain';
import PQueue from 'p-queue';

import type { PushContext, PushCursor, PushService } from './types';
import type { ChangeBatch, ChangeQuery, Unsubscribe } from '../backend/types';

/** Older notifications are stale, and are not downloaded. */
const MAX_AGE_MS = 3 * DAY_MS;
/** A slow transaction can commit with an earlier timestamp, so the cursor trails by this much. */
const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;
const RETRY_DELAY_MS = MINUTE_MS;

type NotificationBatch = ChangeBatch<'notifications'>;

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

  /** Returns the messages of the documents that are not delivered yet, and records them as delivered. */
  function takeMessages({ documents, lastUpdatedAtMs }: NotificationBatch): PushMessage[] {
    const previous = cursor;
    if (!previous) return [];
    const unseen = documents
      .filter(({ id }) => !(id in previous.deliveredAtMs))
      .sort((first, second) => first.createdAtMs - second.createdAtMs);
    if (unseen.length === 0) return [];

    cursor = advanceCursor(
      previous,
      unseen.map(({ id }) => id),
      lastUpdatedAtMs,
    );
    queue.add(() => context.saveCursor(cursor)).catch(console.warn);
    return buildPushMessages(unseen.map(({ event }) => event));
  }

  function deliverBatch(batch: NotificationBatch): void {
    for (const message of takeMessages(batch)) handlers.forEach((handler) => handler(message));
  }

  const getChangeQuery = ({ sinceMs }: PushCursor): ChangeQuery<'notifications'> => ({
    collection: 'notifications',
    filters: [['memberId', '==', context.memberId]],
    sinceMs: Math.max(sinceMs, context.getServerTimeMs() - MAX_AGE_MS),
  });

  async function downloadBatch(query: ChangeQuery<'notifications'>): Promise<NotificationBatch> {
    const batch: NotificationBatch = { documents: [], lastUpdatedAtMs: query.sinceMs };
    await context.backend.downloadChanges(query, async ({ documents, position }) => {
      if (!position) return;
      const [seconds, nanoseconds] = position;
      batch.documents.push(...(documents as NotificationBatch['documents']));
      batch.lastUpdatedAtMs = seconds * 1000 + nanoseconds / 1e6;
    });
    return batch;
  }

  function restartListener(): void {
    stopListening?.();
    stopListening = undefined;
    if (!cursor || handlers.size === 0) return;
    stopListening = context.backend.listenToChanges(getChangeQuery(cursor), {
      onNext: deliverBatch,
      onError() {
        const timer = setTimeout(restartListener, RETRY_DELAY_MS);
        stopListening = () => clearTimeout(timer);
      },
    });
  }

  /** Continues the registration of an earlier launch, if there is one. */
  async function restoreCursor(): Promise<void> {
    if (cursor) return;
    cursor = await context.loadCursor();
    restartListener();
  }

  return {
    register: () =>
      queue.add(async () => {
        await restoreCursor();
        if (cursor) return;
        cursor = { sinceMs: context.getServerTimeMs(), deliveredAtMs: {} };
        restartListener();
        await context.saveCursor(cursor);
      }),

    async fetchMessages() {
      await queue.add(restoreCursor);
      if (!cursor) return [];
      const messages = takeMessages(await downloadBatch(getChangeQuery(cursor)));
      // The system can end the process as soon as the run resolves.
      await queue.onIdle();
      return messages;
    },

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
