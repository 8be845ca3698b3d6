import { AppError } from '@marchante/domain';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useWorkspace } from '../appContext';
import { useSyncStatus } from '../useSyncStatus';

export type { PhotoCameraHandle } from '@/services/photos/types';

const FIRST_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 3_600_000;

/** A product can arrive long before its photo, and each attempt is a billed read. */
const getRetryDelayMs = (state: { dataUpdateCount: number; errorUpdateCount: number }) =>
  Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (state.dataUpdateCount + state.errorUpdateCount - 1),
    MAX_RETRY_DELAY_MS,
  );

/** The address of a photo's file, which downloads if the phone lacks it. `isMissing` holds until it has. */
export function usePhotoUri(photoId: string) {
  const { photos, queries } = useWorkspace();
  const isConnected = useSyncStatus((status) => status.isConnected);
  const stored = useQuery({
    queryKey: ['storedPhoto', queries.id, photoId],
    queryFn: async () => (await photos.findUri(photoId)) ?? null,
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  });
  const downloaded = useQuery({
    queryKey: ['downloadedPhoto', queries.id, photoId],
    queryFn: async ({ signal }) => (await photos.download(photoId, signal)) ?? null,
    enabled: stored.data === null && isConnected,
    staleTime: ({ state }) => (state.data ? Infinity : getRetryDelayMs(state)),
    refetchInterval: ({ state }) => !state.data && getRetryDelayMs(state),
  });
  const uri = stored.data ?? downloaded.data ?? undefined;
  return { uri, isMissing: !uri && !stored.isPending };
}

/** Returns a function that stores the photo from `getJpegBase64` and resolves with its id, unless the user cancels. */
export function usePhotoCreation() {
  const { photos } = useWorkspace();
  return async (getJpegBase64: () => Promise<string | undefined>) => {
    const jpegBase64 = await getJpegBase64().catch((cause: unknown) => {
      throw new AppError('photo_failed', { cause });
    });
    return jpegBase64 && photos.addPhoto(jpegBase64);
  };
}

/** The photos on this phone that the server lacks: those of `authorId`, or of every member. */
export function usePendingPhotoCount(authorId?: string): number {
  return useStore(
    useWorkspace().photos.uploader.requests,
    (requests) =>
      requests.filter(
        (request) => request.type === 'save' && (!authorId || request.authorId === authorId),
      ).length,
  );
}
