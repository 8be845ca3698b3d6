import { expoBrowser } from '@/services/browser/expoBrowser';
import type { PhoneSettings } from '@/services/createPhoneServices';
import { createExpoDevice } from '@/services/device/expoDevice';
import { createFirebaseServices } from '@/services/firebase/firebaseServices';
import { createFirestorePush } from '@/services/push/firestorePush';
import { createExpoSound } from '@/services/sound/expoSound';
import type { BackupStorage } from '@/services/storage/types';
import type { Services } from '@/services/types';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { browserCamera } from './browserCamera';
import { browserFiles } from './browserFiles';
import { createBrowserNotifier } from './browserNotifier';
import { browserPhotos } from './browserPhotos';
import { createBrowserPrinter } from './browserPrinter';
import { browserSharing } from './browserSharing';
import { BrowserWebView } from './BrowserWebView';
import { keepCoveredLayouts } from './keepCoveredLayouts';
import { exposePreviewControls } from './previewControls';
import { createStoragePersistence } from '../createStoragePersistence';

function createPrefixedStorage(prefix: string): BackupStorage {
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** The real services where they run in a browser, and stand-ins where they do not. */
export function createBrowserServices({
  firebase,
  storefrontBaseUrl,
  legalUrls,
}: PhoneSettings): Omit<Services, 'createBilling'> {
  exposePreviewControls();
  keepCoveredLayouts();
  const secretStorage = createPrefixedStorage('secret/');

  return {
    ...createFirebaseServices({
      ...firebase,
      secretStorage,
      createPersistence: createStoragePersistence,
    }),
    storage: AsyncStorage,
    backupStorage: createPrefixedStorage('backup/'),
    secretStorage,
    device: createExpoDevice(),
    sharing: browserSharing,
    bluetooth: createBrowserPrinter().bluetooth,
    files: browserFiles,
    camera: browserCamera,
    sound: createExpoSound(),
    photos: browserPhotos,
    browser: expoBrowser,
    createPush: createFirestorePush,
    notifier: createBrowserNotifier(),
    // A browser has no background task, so the JavaScript console runs it.
    backgroundTask: { register: (run) => Object.assign(window, { runBackgroundTask: run }) },
    WebView: BrowserWebView,
    storefrontBaseUrl,
    legalUrls,
  };
}
