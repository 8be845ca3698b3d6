import { expoBrowser } from '@/services/browser/expoBrowser';
import type { PhoneSettings } from '@/services/createPhoneServices';
import { createExpoDevice } from '@/services/device/expoDevice';
import { createFirebaseServices } from '@/services/firebase/firebaseServices';
import { createFirestorePush } from '@/services/push/firestorePush';
import type { Services } from '@/services/types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';

import { browserCamera } from './browserCamera';
import { browserFiles } from './browserFiles';
import { createBrowserNotifier } from './browserNotifier';
import { browserSharing } from './browserSharing';
import { BrowserWebView } from './BrowserWebView';
import { keepCoveredLayouts } from './keepCoveredLayouts';
import { exposePreviewControls } from './previewControls';

/** The real services where they run in a browser, and stand-ins where they do not. */
export function createBrowserServices({
  firebase,
  storefrontBaseUrl,
}: PhoneSettings): Omit<Services, 'createBilling'> {
  exposePreviewControls();
  keepCoveredLayouts();

  return {
    ...createFirebaseServices({ ...firebase, persistence: browserLocalPersistence }),
    storage: AsyncStorage,
    secretStorage: {
      getItem: (key) => AsyncStorage.getItem(`secret/${key}`),
      setItem: (key, value) => AsyncStorage.setItem(`secret/${key}`, value),
      removeItem: (key) => AsyncStorage.removeItem(`secret/${key}`),
    },
    device: createExpoDevice(),
    sharing: browserSharing,
    files: browserFiles,
    camera: browserCamera,
    browser: expoBrowser,
    createPush: createFirestorePush,
    notifier: createBrowserNotifier(),
    WebView: BrowserWebView,
    storefrontBaseUrl,
  };
}
