import type { ComponentType } from 'react';

export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface CameraViewProps {
  codeType: 'barcode' | 'qr';
  isTorchOn: boolean;
  /** Repeats while a code stays in view. */
  onCode(text: string): void;
}

export interface CameraService {
  /** `blocked` means that only the system settings can grant it. */
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. */
  View: ComponentType<CameraViewProps>;
}
