import NetInfo from '@react-native-community/netinfo';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { addEventListener, getInitialURL } from 'expo-linking';
import { AppState } from 'react-native';

import type { DeviceService } from './types';

const HAPTICS = {
  scan: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createExpoDevice(): DeviceService {
  // The sync requests themselves show whether the server is reachable, so no third-party host is probed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no network change while the app is in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });

  return {
    getTimeMs: () => Date.now(),
    getUptimeMs: () => Math.floor(performance.now()),
    createId: randomUUID,
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    sleep: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
    watchConnection: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    watchForeground(listener) {
      listener(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state !== 'background'),
      );
      return () => subscription.remove();
    },
    watchLinks(listener) {
      getInitialURL().then((url) => url && listener(url), console.warn);
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    // A phone without a vibrator rejects, which needs no handling.
    vibrate: (feedback) => void HAPTICS[feedback]().catch(() => undefined),
  };
}
