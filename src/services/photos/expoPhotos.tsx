import { AppError, PHOTO_SIZE } from '@marchante/domain';
import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { compressPhoto, getCentralSquare } from './compressPhoto';
import { createExpoPhotoFiles } from './expoPhotoFiles';
import type { PhotoCameraProps, PhotoService } from './types';

async function encodeJpeg(image: ImageRef, quality: number): Promise<string | undefined> {
  const options = { format: SaveFormat.JPEG, compress: quality, base64: true };
  const { uri, base64 } = await image.saveAsync(options);
  new File(uri).delete();
  return base64;
}

/** Deletes the file at `uri`, a full-size copy in the app's cache directory. */
async function convertToPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const images: ImageRef[] = [];
  try {
    // The decoded size has the EXIF rotation applied.
    const original = await context.renderAsync();
    images.push(original);
    const square = await context
      .crop(getCentralSquare(original))
      .resize({ width: PHOTO_SIZE, height: PHOTO_SIZE })
      .renderAsync();
    images.push(square);
    return await compressPhoto((quality) => encodeJpeg(square, quality));
  } finally {
    // The garbage collector does not see the native bitmaps, which take tens of megabytes.
    [context, ...images].forEach((nativeObject) => nativeObject.release());
    new File(uri).delete();
  }
}

/**
 * The image picker's camera is not used: up to Android 9 it needs the storage permission, and a phone with little
 * memory ends the app, and its unsaved form, while the system's camera is open.
 */
function ExpoPhotoCamera({ ref, onReady }: PhotoCameraProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new AppError('photo_failed');
      return convertToPhoto(picture.uri);
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      onCameraReady={onReady}
    />
  );
}

export function createExpoPhotos(): PhotoService {
  return {
    // The system's picker needs no permission on either platform.
    async pickFromGallery() {
      const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
      return assets?.[0] && convertToPhoto(assets[0].uri);
    },
    Camera: ExpoPhotoCamera,
    files: createExpoPhotoFiles(),
  };
}
