import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { useServices } from '@/hooks/appContext';
import type { PhotoCameraHandle } from '@/hooks/catalog/usePhotos';
import { useTranslation } from '@/i18n/useTranslation';
import { DARK_PALETTE, RADIUS } from '@/theme/tokens';

import { CameraPermissionGate } from '../../shared/CameraPermissionGate';

interface PhotoCameraProps {
  isBusy: boolean;
  onShutter(takePhoto: () => Promise<string | undefined>): void;
}

/** A square viewfinder, which shows what the photo will hold, and its shutter. */
export function PhotoCamera({ isBusy, onShutter }: PhotoCameraProps) {
  const { t } = useTranslation();
  const { Camera } = useServices().photos;
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const handleReady = useCallback(() => setIsReady(true), []);
  return (
    <CameraPermissionGate deniedMessage={t('pictures.cameraDenied')}>
      {(isGranted) => (
        <>
          <View style={styles.viewfinder}>
            {isGranted && <Camera ref={cameraRef} onReady={handleReady} />}
          </View>
          <Button
            icon="camera-outline"
            label={t('pictures.shutter')}
            disabled={!isReady}
            isLoading={isBusy}
            onPress={() => onShutter(async () => cameraRef.current?.takePhoto())}
          />
        </>
      )}
    </CameraPermissionGate>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    width: '100%',
    maxWidth: 360,
    aspectRatio: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: DARK_PALETTE.background,
  },
});
