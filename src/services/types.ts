import type { AuthService } from './auth/types';
import type { BackendFactory } from './backend/types';
import type { BackgroundTaskService } from './backgroundTask/types';
import type { BillingFactory } from './billing/types';
import type { BluetoothService } from './bluetooth/types';
import type { BrowserService } from './browser/types';
import type { CameraService } from './camera/types';
import type { DeviceService } from './device/types';
import type { FileService } from './files/types';
import type { Notifier } from './notifier/types';
import type { PhotoService } from './photos/types';
import type { PushFactory } from './push/types';
import type { SharingService } from './sharing/types';
import type { SoundService } from './sound/types';
import type { BackupStorage, KeyValueStorage, SecretStorage } from './storage/types';
import type { WebViewComponent } from './webView/types';

/** The pages of the operator who runs the service. */
export interface LegalUrls {
  privacyNotice: string;
  terms: string;
}

/** Everything that the app needs from outside. An entry point creates these and passes them to `createAppRuntime`. */
export interface Services {
  auth: AuthService;
  getBackend: BackendFactory;
  storage: KeyValueStorage;
  backupStorage: BackupStorage;
  secretStorage: SecretStorage;
  device: DeviceService;
  sharing: SharingService;
  bluetooth: BluetoothService;
  files: FileService;
  camera: CameraService;
  sound: SoundService;
  photos: PhotoService;
  browser: BrowserService;
  createBilling: BillingFactory;
  createPush: PushFactory;
  notifier: Notifier;
  backgroundTask: BackgroundTaskService;
  WebView: WebViewComponent;
  /** The storefront's address without a store's slug. */
  storefrontBaseUrl: string;
  legalUrls: LegalUrls;
}
