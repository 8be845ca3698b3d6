import { getCameraCodeKey } from '@marchante/domain';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { Sheet } from '@/components/organisms/Sheet';
import { usePreferences, useServices } from '@/hooks/appContext';
import { useTranslation } from '@/i18n/useTranslation';
import { DARK_PALETTE, RADIUS, SPACING } from '@/theme/tokens';

import { CameraPermissionGate } from './CameraPermissionGate';

/** The camera repeats a code while it is in view. It counts again after being out of view for this long. */
const REPEAT_GAP_MS = 1200;

interface CameraScannerProps {
  codeType?: 'barcode' | 'qr';
  height?: number;
  /** While a sheet asks about the last item, whose package goes in and out of view, its code does not count again. */
  ignoresLastCode?: boolean;
  onScan(text: string): void;
}

/** A viewfinder that scans continuously, with a torch and the permission states. */
export function CameraScanner({
  codeType = 'barcode',
  height = 220,
  ignoresLastCode,
  onScan,
}: CameraScannerProps) {
  const { t } = useTranslation();
  const { camera, device, sound } = useServices();
  const isBeepOn = usePreferences((state) => state.isScanBeepOn);
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastSeenAtMs = useRef(new Map<string, number>());
  const lastScannedKey = useRef<string>(undefined);

  function handleCode(text: string): void {
    const key = codeType === 'qr' ? text : getCameraCodeKey(text);
    if (!key) return;
    const nowMs = device.getTimeMs();
    const isRepeat = nowMs - (lastSeenAtMs.current.get(key) ?? 0) < REPEAT_GAP_MS;
    lastSeenAtMs.current.set(key, nowMs);
    if (isRepeat || (ignoresLastCode && key === lastScannedKey.current)) return;

    lastScannedKey.current = key;
    if (isBeepOn) sound.playBeep();
    onScan(text);
  }

  return (
    <CameraPermissionGate deniedMessage={t('common.camera.deniedMessage')}>
      {(isGranted) => (
        <View style={[styles.viewfinder, { height }]}>
          {isGranted && isFocused && (
            <camera.View codeType={codeType} isTorchOn={isTorchOn} onCode={handleCode} />
          )}
          <View style={[styles.frame, codeType === 'qr' ? styles.squareFrame : styles.wideFrame]} />
          <View style={styles.torch}>
            <IconButton
              variant={isTorchOn ? 'primary' : 'secondary'}
              icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
              label={t(isTorchOn ? 'common.camera.torchOff' : 'common.camera.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        </View>
      )}
    </CameraPermissionGate>
  );
}

/** Scans one code. The caller closes the sheet in `onScan`. */
export function ScanSheet({
  codeType,
  onScan,
  onClose,
}: Pick<CameraScannerProps, 'codeType' | 'onScan'> & { onClose(): void }) {
  const { t } = useTranslation();
  const { device } = useServices();

  function handleScan(text: string): void {
    device.vibrate('scan');
    onScan(text);
  }

  return (
    <Sheet title={t('common.scan')} subtitle={t('common.camera.hint')} onClose={onClose}>
      <CameraScanner codeType={codeType} height={280} onScan={handleScan} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: DARK_PALETTE.muted,
  },
  frame: {
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: DARK_PALETTE.text,
    pointerEvents: 'none',
  },
  wideFrame: { width: '62%', height: '52%' },
  squareFrame: { height: '70%', aspectRatio: 1 },
  torch: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
