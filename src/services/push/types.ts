import type { PushMessage } from '@marchante/domain';

import type { Backend, Unsubscribe } from '../backend/types';

/** One member's messages from the server. */
export interface PushService {
  /** Starts delivery. Calling it again has no effect. */
  register(): Promise<void>;
  /** Stops delivery. What happens before the next `register` is never delivered. */
  unregister(): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /**
   * For a background run, which cannot wait for a handler. Returns the undelivered messages of a member who has
   * registered on this phone, also in an earlier launch. They then count as delivered.
   */
  fetchMessages(): Promise<PushMessage[]>;
}

/** The delivery cursor, in server time. */
export interface PushCursor {
  sinceMs: number;
  /** When each notification since `sinceMs` was delivered, by id. */
  deliveredAtMs: Record<string, number>;
}

export interface PushContext {
  backend: Pick<Backend, 'downloadChanges' | 'listenToChanges'>;
  memberId: string;
  getServerTimeMs(): number;
  /** Null while the member is not registered on this phone. */
  loadCursor(): Promise<PushCursor | null>;
  saveCursor(cursor: PushCursor | null): Promise<void>;
}

export type PushFactory = (context: PushContext) => PushService;
