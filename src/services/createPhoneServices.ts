import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { expoBackgroundTask } from './backgroundTask/expoBackgroundTask';
import { createMercadoPagoBilling } from './billing/mercadoPagoBilling';
import { createBleManagerBluetooth } from './bluetooth/bleManagerBluetooth';
import { expoBrowser } from './browser/expoBrowser';
import { expoCamera } from './camera/expoCamera';
import { createExpoDevice } from './device/expoDevice';
import { expoFiles } from './files/expoFiles';
import type { FirebaseSettings } from './firebase/clients';
import { createFirebaseServices } from './firebase/firebaseServices';
import { createNotifeeNotifier } from './notifier/notifeeNotifier';
import { createExpoPhotos } from './photos/expoPhotos';
import { createFirestorePush } from './push/firestorePush';
import { expoSharing } from './sharing/expoSharing';
import { createExpoSound } from './sound/expoSound';
import { createFileBackupStorage } from './storage/fileBackupStorage';
import { secureSecretStorage } from './storage/secureSecretStorage';
import type { LegalUrls, Services } from './types';
import { NativeWebView } from './webView/NativeWebView';

export interface PhoneSettings {
  firebase: Pick<FirebaseSettings, 'options' | 'configureClients'>;
  storefrontBaseUrl: string;
  legalUrls: LegalUrls;
}

export function createPhoneServices({
  firebase,
  storefrontBaseUrl,
  legalUrls,
}: PhoneSettings): Services {
  return {
    ...createFirebaseServices({
      ...firebase,
      secretStorage: secureSecretStorage,
      createPersistence: getReactNativePersistence,
    }),
    storage: AsyncStorage,
    backupStorage: createFileBackupStorage(),
    secretStorage: secureSecretStorage,
    device: createExpoDevice(),
    sharing: expoSharing,
    bluetooth: createBleManagerBluetooth(),
    files: expoFiles,
    camera: expoCamera,
    sound: createExpoSound(),
    photos: createExpoPhotos(),
    browser: expoBrowser,
    createBilling: (backend) => createMercadoPagoBilling(backend, expoBrowser),
    createPush: createFirestorePush,
    notifier: createNotifeeNotifier(),
    backgroundTask: expoBackgroundTask,
    WebView: NativeWebView,
    storefrontBaseUrl,
    legalUrls,
  };
}
