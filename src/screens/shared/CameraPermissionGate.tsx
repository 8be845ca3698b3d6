import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Column, Row } from '@/components/atoms/Stack';
import { Notice } from '@/components/molecules/Notice';
import { useServices } from '@/hooks/appContext';
import { useTranslation } from '@/i18n/useTranslation';

interface CameraPermissionGateProps {
  deniedMessage: string;
  /** `isGranted` is false while the system asks. */
  children(isGranted: boolean): ReactNode;
}

/** Asks for the camera. After a refusal it shows how to allow it, in place of `children`. */
export function CameraPermissionGate({ deniedMessage, children }: CameraPermissionGateProps) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const permission = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => camera.requestPermission(),
    gcTime: 0,
  });

  if (permission.isPending || permission.data === 'granted') return children(!permission.isPending);
  return (
    <Column gap="sm">
      <Notice
        icon="camera-off-outline"
        tone="warning"
        title={t('common.camera.deniedTitle')}
        message={deniedMessage}
      />
      <Row align="stretch">
        {permission.data === 'blocked' && (
          <Button
            fill
            size="compact"
            variant="secondary"
            label={t('common.camera.openSettings')}
            onPress={() => void Linking.openSettings()}
          />
        )}
        <Button
          fill
          size="compact"
          variant="secondary"
          label={t('common.camera.allow')}
          onPress={() => void permission.refetch()}
        />
      </Row>
    </Column>
  );
}
