import PQueue from 'p-queue';

import type { Unsubscribe } from '@/services/backend/types';

import type { DocumentView } from './DocumentView';
import { PhotoUploader, type PhotoContext } from './PhotoUploader';
import { runStorageWrite } from './storage';

/** Leaves most of a slow connection to the sales. */
const DOWNLOAD_CONCURRENCY = 2;

/** The products' photos on this phone. A photo downloads when a screen first shows it, and then stays. */
export class PhotoLibrary {
  readonly uploader: PhotoUploader;
  private readonly downloadQueue = new PQueue({ concurrency: DOWNLOAD_CONCURRENCY });
  /** The photos of an open editor, which no product has yet. */
  private readonly unsavedIds = new Set<string>();
  private unsubscribe: Unsubscribe | undefined;
  private isStopped = false;

  constructor(
    private readonly context: PhotoContext,
    private readonly documents: DocumentView,
  ) {
    this.uploader = new PhotoUploader(context);
  }

  /** Call once the queued items are applied, since their products count as users of a file. */
  async start(): Promise<void> {
    if (this.isStopped) return;
    this.unsubscribe = this.context.syncStatus.subscribe(({ isUploading }) =>
      isUploading ? this.downloadQueue.pause() : this.downloadQueue.start(),
    );
    await this.uploader.start();
    await this.removeUnusedFiles();
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe?.();
    this.downloadQueue.clear();
    this.uploader.stop();
  }

  findUri(photoId: string): Promise<string | undefined> {
    return this.context.services.photos.files.findUri(photoId);
  }

  /** Resolves with the file's address, or with undefined while the server lacks the photo. */
  download(photoId: string, signal: AbortSignal): Promise<string | undefined> {
    return this.downloadQueue.add(async () => {
      if (signal.aborted) return undefined;
      const photo = await this.context.active.backend.getDocument('photos', photoId);
      if (photo) await this.writeFile(photoId, photo.jpegBase64);
      return this.findUri(photoId);
    });
  }

  /** Stores a new photo and returns its id. It uploads only after `saveWithProducts`. */
  async addPhoto(jpegBase64: string): Promise<string> {
    const photoId = this.context.services.device.createId();
    this.unsavedIds.add(photoId);
    await this.writeFile(photoId, jpegBase64);
    return photoId;
  }

  /** Runs `submitProducts`, which changes products from `previousIds` to `nextIds`, and updates the server's photos. */
  async saveWithProducts(
    { previousIds, nextIds }: Record<'previousIds' | 'nextIds', readonly string[]>,
    submitProducts: () => Promise<void>,
  ): Promise<void> {
    // Queued first, so that a crash leaves no product with a photo that never uploads.
    for (const photoId of new Set(nextIds)) {
      if (!this.unsavedIds.has(photoId)) continue;
      await this.uploader.enqueue('save', photoId);
      this.unsavedIds.delete(photoId);
    }
    await submitProducts();

    const replacedIds = new Set(previousIds.filter((photoId) => !nextIds.includes(photoId)));
    if (replacedIds.size === 0) return;
    const usedIds = this.getUsedIds();
    for (const photoId of replacedIds)
      // The products are saved, and an orphaned photo on the server has no effect.
      if (!usedIds.has(photoId)) await this.uploader.enqueue('delete', photoId).catch(() => {});
  }

  private writeFile(photoId: string, jpegBase64: string): Promise<void> {
    return runStorageWrite(this.context.services.photos.files.writeBase64(photoId, jpegBase64));
  }

  private getUsedIds(): Set<string> {
    return new Set(this.documents.getDocuments('products').flatMap(({ photoId }) => photoId ?? []));
  }

  /** Removes replaced photos, and those of an editor that was closed without saving. */
  private async removeUnusedFiles(): Promise<void> {
    const { files } = this.context.services.photos;
    const storedIds = await files.listIds();
    if (storedIds.length === 0 || !this.context.syncStatus.getState().hasDownloaded) return;
    const keptIds = this.getUsedIds();
    for (const { photoId } of this.uploader.requests.getState()) keptIds.add(photoId);
    await files.remove(storedIds.filter((id) => !keptIds.has(id) && !this.unsavedIds.has(id)));
  }
}
