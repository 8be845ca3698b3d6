import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { Notice } from '@/components/molecules/Notice';
import { Sheet } from '@/components/organisms/Sheet';
import { useServices } from '@/hooks/appContext';
import { usePhotoCreation } from '@/hooks/catalog/usePhotos';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

import { PhotoCamera } from './PhotoCamera';

interface PhotoActionsProps {
  hasPhoto: boolean;
  /** Null removes the photo. */
  onChange(photoId: string | null): void;
}

/** Takes, picks or removes a photo. */
export function PhotoActions({ hasPhoto, onChange }: PhotoActionsProps) {
  const { t } = useTranslation();
  const { pickFromGallery } = useServices().photos;
  const createPhoto = usePhotoCreation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const addPhoto = useAction(async (getJpegBase64: () => Promise<string | undefined>) => {
    const photoId = await createPhoto(getJpegBase64);
    if (photoId) onChange(photoId);
  }, 'inline');
  const errorNotice = addPhoto.errorMessage && (
    <Notice tone="danger" message={addPhoto.errorMessage} />
  );

  return (
    <>
      <Row align="stretch">
        <Button
          fill
          variant="secondary"
          icon="camera-outline"
          label={t('pictures.camera')}
          onPress={() => setIsCameraOpen(true)}
        />
        <Button
          fill
          variant="secondary"
          icon="image-outline"
          label={t('pictures.gallery')}
          isLoading={addPhoto.isRunning && !isCameraOpen}
          onPress={() => void addPhoto.run(pickFromGallery)}
        />
      </Row>
      {hasPhoto && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('pictures.removePhoto')}
          onPress={() => onChange(null)}
        />
      )}
      {!isCameraOpen && errorNotice}
      {isCameraOpen && (
        <Sheet title={t('pictures.cameraTitle')} onClose={() => setIsCameraOpen(false)}>
          {errorNotice}
          <PhotoCamera isBusy={addPhoto.isRunning} onShutter={addPhoto.run} />
        </Sheet>
      )}
    </>
  );
}
