import { AppError, getErrorCode, type ErrorCode, type UploadResult } from '@marchante/domain';

import type { Backend } from '@/services/backend/types';

import type { ConfirmedDocuments } from './ConfirmedDocuments';
import type { MemberConnection, SyncContext } from './types';
import { buildUploadBatch, type UploadBatch } from './uploadBatch';

/** The waits between reads of an upload's result. They add up to about 90 s. */
const RESULT_POLL_DELAYS_MS = [400, 600, 1000, 1500, 2500, 4000, ...Array<number>(16).fill(5000)];

/** These block one author's items, and do not block the uploads of the phone's other members. */
const AUTHOR_ERRORS: ErrorCode[] = [
  'session_expired',
  'permission_denied',
  'member_inactive',
  'unsupported_schema_version',
];

/** Sends the outbox to the server, one upload at a time. */
export class Uploader {
  private isClosed = false;

  constructor(
    private readonly context: SyncContext,
    private readonly confirmedDocuments: ConfirmedDocuments,
  ) {}

  /** Uploads until nothing is queued. Rejects with the last failure; its items stay queued with the same ids. */
  async drainOutbox(): Promise<void> {
    const { outbox } = this.context;
    const skippedAuthorIds = new Set<string>();
    let lastError: unknown;

    while (!this.isClosed) {
      const batch = buildUploadBatch(outbox.getItems(), skippedAuthorIds);
      if (!batch) break;
      try {
        await this.uploadBatch(batch);
      } catch (error) {
        if (this.isClosed) return;
        lastError = error;
        const code = getErrorCode(error);
        const queuedIds = batch.itemIds.filter((itemId) => outbox.isQueued(itemId));
        // The batch has left the queue, so a full phone still delivers the next one.
        if (code === 'storage_failed' && queuedIds.length === 0) continue;
        await outbox.recordFailures(
          queuedIds.map((itemId) => ({ itemId, error: code, isRejected: false })),
        );
        if (!AUTHOR_ERRORS.includes(code)) break;
        skippedAuthorIds.add(batch.upload.authorId);
      }
    }
    await this.confirmedDocuments.closeAuthorCache();
    if (lastError) throw lastError;
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.confirmedDocuments.close();
  }

  private async uploadBatch({ upload }: UploadBatch): Promise<void> {
    const { services, getConnection } = this.context;
    const author = getConnection(upload.authorId);
    if (!author) throw new AppError('session_expired');
    await this.registerPhone(author);

    const uploadId = services.device.createId();
    await author.backend.sendUpload(uploadId, upload);
    const result = await this.waitForResult(author.backend, uploadId);
    await this.confirmedDocuments.download(author, result.changedDocuments);
    await this.settleItems(result);

    if (result.failedItemId) throw new AppError('server_failed');
    if (result.outcomes.length === 0) throw new AppError('unsupported_schema_version');
  }

  /** A phone that lost its counters has a new id, which the server does not know yet. */
  private async registerPhone({ member, backend }: MemberConnection): Promise<void> {
    const { outbox } = this.context;
    if (outbox.isRegistered(member.id)) return;
    const { letter } = await backend.callFunction('registerPhone', {
      phoneId: outbox.getPhoneId(),
    });
    await outbox.saveRegistration(member.id, letter);
  }

  /**
   * The items leave storage after their effects are stored, or those would vanish at an offline restart. When
   * storage is full the items leave first, since the server has them and their space is needed.
   */
  private async settleItems({ outcomes, changedDocuments }: UploadResult): Promise<void> {
    const { outbox } = this.context;
    const isSaved = await this.confirmedDocuments.save(changedDocuments).then(
      () => true,
      (error: unknown) =>
        getErrorCode(error) === 'storage_failed' ? false : Promise.reject(error),
    );
    await outbox.recordFailures(
      outcomes.flatMap(({ itemId, rejection }) =>
        rejection ? [{ itemId, error: rejection, isRejected: true }] : [],
      ),
    );
    await outbox.remove(
      outcomes.filter((outcome) => !outcome.rejection).map((outcome) => outcome.itemId),
    );
    if (!isSaved) await this.confirmedDocuments.save(changedDocuments);
  }

  private async waitForResult(backend: Backend, uploadId: string): Promise<UploadResult> {
    for (const delayMs of RESULT_POLL_DELAYS_MS) {
      await this.context.services.device.sleep(delayMs);
      if (this.isClosed) break;
      const result = await backend.getUploadResult(uploadId);
      if (result) return result;
    }
    throw new AppError('timeout');
  }
}
