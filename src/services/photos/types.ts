import type { ComponentType, Ref } from 'react';

/** The photos on this phone, one file for each id. */
export interface PhotoFiles {
  /** An address that an image view loads. Undefined when there is no such file. */
  findUri(photoId: string): Promise<string | undefined>;
  readBase64(photoId: string): Promise<string | undefined>;
  /** Writes the whole file or none of it. */
  writeBase64(photoId: string, jpegBase64: string): Promise<void>;
  listIds(): Promise<string[]>;
  remove(photoIds: readonly string[]): Promise<void>;
}

export interface PhotoCameraHandle {
  takePhoto(): Promise<string>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  /** `takePhoto` works from this call on. */
  onReady(): void;
}

/** Both sources give the picture's central square as a base64 JPEG of `PHOTO_SIZE`. */
export interface PhotoService {
  /** Resolves with undefined when the user cancels. */
  pickFromGallery(): Promise<string | undefined>;
  /** Fills its parent. It needs the permission of `CameraService`. */
  Camera: ComponentType<PhotoCameraProps>;
  files: PhotoFiles;
}
