import type { ErrorCode, Member } from '@marchante/domain';

import type { Backend } from '@/services/backend/types';
import type { Services } from '@/services/types';

import type { Outbox } from './Outbox';
import type { ClockStatus, ServerClock } from './ServerClock';

export type SyncMember = Pick<Member, 'permissions' | 'active' | 'claimsVersion'> & { id: string };

export interface MemberConnection {
  member: SyncMember;
  backend: Backend;
}

/** What the sync layer needs from the session. */
export interface SyncContext {
  services: Pick<Services, 'storage' | 'device'>;
  storeId: string;
  outbox: Outbox;
  clock: ServerClock;
  /** The member who is using the phone. */
  active: MemberConnection;
  /** Returns undefined for a member who is not enrolled on this phone. */
  getConnection(memberId: string): MemberConnection | undefined;
  /** Reloads a member's token and permissions, after the server refused them or reported a change. */
  refreshMember(memberId: string): Promise<void>;
}

export interface SyncStatus {
  isConnected: boolean;
  /** Whether the deferred and history collections have loaded from storage. */
  isCacheLoaded: boolean;
  /** False at the start of a launch with a long queue, while figures still lack the queued sales. */
  isQueueApplied: boolean;
  /** Whether every collection has been downloaded at least once. */
  hasDownloaded: boolean;
  isUploading: boolean;
  uploadError: ErrorCode | null;
  downloadError: ErrorCode | null;
  clockStatus: ClockStatus;
  queuedCount: number;
  rejectedCount: number;
  unreadableCount: number;
}
