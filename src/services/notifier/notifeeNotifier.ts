import { escapeMarkup } from '@marchante/domain';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createPressRelay } from './pressRelay';
import type { Notifier } from './types';

const CHANNEL_ID = 'store';

/** notifee parses titles and bodies as HTML on Android. */
const toNotificationText = (text: string) =>
  Platform.OS === 'android' ? escapeMarkup(text) : text;

/** Call it from the entry module: notifee needs its background handler before any component mounts. */
export function createNotifeeNotifier(): Notifier {
  const { emitPress, onPress } = createPressRelay();

  function handlePress(notification: Notification | undefined): void {
    const payload = notification?.data?.payload;
    if (typeof payload === 'string') emitPress(payload);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android')
    void notifee.getInitialNotification().then((initial) => handlePress(initial?.notification));

  return {
    onPress,
    async dismissByPrefix(idPrefix) {
      for (const { notification } of await notifee.getDisplayedNotifications())
        if (notification.id?.startsWith(idPrefix))
          await notifee.cancelDisplayedNotification(notification.id);
    },
    async requestPermission() {
      await notifee.requestPermission();
    },
    async isBlocked() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return (
        authorizationStatus === AuthorizationStatus.DENIED ||
        (await notifee.isChannelBlocked(CHANNEL_ID))
      );
    },
    async show({ id, title, body, channelName, payload }) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        id,
        title: toNotificationText(title),
        body: toNotificationText(body),
        data: { payload },
        android: {
          channelId: CHANNEL_ID,
          // Expo generates this resource from `android.adaptiveIcon.monochromeImage`.
          smallIcon: 'ic_launcher_monochrome',
          pressAction: { id: 'default' },
          onlyAlertOnce: true,
          style: { type: AndroidStyle.BIGTEXT, text: toNotificationText(body) },
        },
        ios: { foregroundPresentationOptions: { banner: true, list: true } },
      });
    },
  };
}
