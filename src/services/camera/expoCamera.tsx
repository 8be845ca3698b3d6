import { Camera, CameraView, type BarcodeType } from 'expo-camera';
import { Platform, StyleSheet } from 'react-native';

import type { CameraService, CameraViewProps } from './types';

const BARCODE_TYPES: Record<CameraViewProps['codeType'], BarcodeType[]> = {
  barcode: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'datamatrix', 'qr'],
  qr: ['qr'],
};

// The wide lens of an iPhone Pro focuses only from about 16 cm, where a barcode is too small without zoom.
// iOS magnifies by the lens's maximum factor (16 to about 190) to the power of this value: 1.5 to 2.2 times.
const IOS_ZOOM = 0.15;

function ExpoCameraView({ codeType, isTorchOn, onCode }: CameraViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      zoom={Platform.OS === 'ios' ? IOS_ZOOM : 0}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES[codeType] }}
      onBarcodeScanned={({ data }) => onCode(data)}
    />
  );
}

export const expoCamera: CameraService = {
  View: ExpoCameraView,
  async requestPermission() {
    const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  },
};
