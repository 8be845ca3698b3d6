import { getErrorCode, type ErrorCode } from '@marchante/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/services/backend/types';
import type { Services } from '@/services/types';

import { RetryingTask } from './RetryingTask';
import { getStorePrefix, readStoredValues, removeStoredValues, writeStoredValue } from './storage';
import type { SyncContext, SyncStatus } from './types';

const photoRequestSchema = z.object({
  type: z.enum(['save', 'delete']),
  photoId: z.string(),
  authorId: z.string(),
});
export type PhotoRequest = z.infer<typeof photoRequestSchema>;

/** Repeating the request cannot change these errors. */
const PERMANENT_ERRORS: ErrorCode[] = ['permission_denied', 'member_inactive', 'invalid_input'];

export interface PhotoContext extends Pick<
  SyncContext,
  'storeId' | 'outbox' | 'active' | 'getConnection'
> {
  services: Pick<Services, 'storage' | 'photos' | 'device'>;
  syncStatus: Pick<StoreApi<SyncStatus>, 'getState' | 'subscribe'>;
}

/**
 * Sends photos, and the deletions of replaced ones, each as its author. It is apart from the outbox and waits for
 * it, so that no sale waits for a photo.
 */
export class PhotoUploader {
  /** At most one for each photo. */
  readonly requests = createStore<readonly PhotoRequest[]>(() => []);
  private readonly task = new RetryingTask(() => this.sendRequests());
  private readonly keyPrefix: string;
  private loading: Promise<void> | undefined;
  private unsubscribe: Unsubscribe | undefined;
  private isStopped = false;

  constructor(private readonly context: PhotoContext) {
    this.keyPrefix = `${getStorePrefix(context.storeId)}photoRequests/`;
  }

  async start(): Promise<void> {
    await this.load();
    if (this.isStopped) return;
    this.unsubscribe = this.context.syncStatus.subscribe(() => this.updateTask());
    this.updateTask();
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe?.();
    this.updateTask();
  }

  /** Stores the active member's request in place of the photo's earlier one. Rejects with `storage_failed`. */
  async enqueue(type: PhotoRequest['type'], photoId: string): Promise<void> {
    await this.load();
    const request = { type, photoId, authorId: this.context.active.member.id };
    await writeStoredValue(this.context.services.storage, this.keyPrefix + photoId, request);
    this.requests.setState(
      (requests) => [...requests.filter((other) => other.photoId !== photoId), request],
      true,
    );
    this.updateTask();
  }

  /** Sends at once, without waiting for a retry delay. */
  sendNow(): Promise<void> {
    return this.task.runNow();
  }

  private load(): Promise<void> {
    this.loading ??= this.readRequests();
    return this.loading;
  }

  private async readRequests(): Promise<void> {
    const { storage } = this.context.services;
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    const requests: PhotoRequest[] = [];
    await readStoredValues(storage, keys, (_key, value) => {
      const request = photoRequestSchema.safeParse(value).data;
      if (request) requests.push(request);
    });
    this.requests.setState(requests, true);
  }

  private canSend(): boolean {
    const { isConnected, isUploading } = this.context.syncStatus.getState();
    return !this.isStopped && isConnected && !isUploading;
  }

  private updateTask(): void {
    this.task.setEnabled(!this.isStopped && this.context.syncStatus.getState().isConnected);
    if (this.requests.getState().length > 0) this.task.requestRun();
  }

  /** An item whose author has left the phone can stay queued indefinitely, and does not count. */
  private hasItemToUpload(): boolean {
    const { outbox, getConnection } = this.context;
    for (const item of outbox.getItems())
      if (!item.isRejected && getConnection(item.authorId)) return true;
    return false;
  }

  private async sendRequests(): Promise<void> {
    for (const request of this.requests.getState()) {
      if (!this.canSend() || this.hasItemToUpload()) return;
      try {
        if (!(await this.sendRequest(request))) continue;
      } catch (error) {
        if (!PERMANENT_ERRORS.includes(getErrorCode(error))) throw error;
      }
      await this.removeRequest(request);
    }
  }

  /** Resolves with false while the author is not signed in on this phone. */
  private async sendRequest({ type, photoId, authorId }: PhotoRequest): Promise<boolean> {
    const backend = this.context.getConnection(authorId)?.backend;
    if (!backend) return false;
    if (type === 'delete') {
      await backend.callFunction('deleteUnusedPhoto', { photoId });
      return true;
    }
    const jpegBase64 = await this.context.services.photos.files.readBase64(photoId);
    if (jpegBase64) await backend.callFunction('savePhoto', { photoId, jpegBase64 });
    return true;
  }

  private async removeRequest(request: PhotoRequest): Promise<void> {
    // A later request for the photo can have taken its key, here or in the next workspace.
    if (this.isStopped || !this.requests.getState().includes(request)) return;
    this.requests.setState((requests) => requests.filter((other) => other !== request), true);
    await removeStoredValues(this.context.services.storage, [this.keyPrefix + request.photoId]);
  }
}
