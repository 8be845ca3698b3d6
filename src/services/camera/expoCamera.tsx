import { Camera, CameraView, type BarcodeType } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { CameraService, CameraViewProps } from './types';

const BARCODE_TYPES: Record<CameraViewProps['codeType'], BarcodeType[]> = {
  barcode: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14'],
  qr: ['qr'],
};

function ExpoCameraView({ codeType, isTorchOn, onCode }: CameraViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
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
