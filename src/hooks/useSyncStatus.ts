import type { ErrorCode } from '@marchante/domain';
import { useStore } from 'zustand';

import type { SyncStatus } from '@/sync/types';

import { useWorkspace } from './appContext';

const NETWORK_ERRORS: (ErrorCode | null)[] = ['offline', 'server_unreachable'];

export function useSyncStatus<Selection>(select: (status: SyncStatus) => Selection): Selection {
  return useStore(useWorkspace().syncStatus, select);
}

/** False also when the phone has a network that does not reach the server. */
export function useIsOnline(): boolean {
  return useSyncStatus(
    (status) =>
      status.isConnected &&
      !NETWORK_ERRORS.includes(status.uploadError) &&
      !NETWORK_ERRORS.includes(status.downloadError),
  );
}

/** True while an empty list may only be waiting for storage or for the first download. */
export function useIsLoadingDocuments(): boolean {
  return useSyncStatus(
    (status) =>
      !status.isCacheLoaded ||
      (!status.hasDownloaded && status.isConnected && !status.downloadError),
  );
}

/** True until the first download has finished, also when it was interrupted. Any document can be missing. */
export function useIsCopyIncomplete(): boolean {
  return useSyncStatus((status) => status.isCacheLoaded && !status.hasDownloaded);
}
