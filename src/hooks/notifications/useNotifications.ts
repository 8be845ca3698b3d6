import { getMessageKey, type PushMessage } from '@marchante/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createMemberPush } from '@/store/notifications/memberPush';

import { usePreferences, useServices, useWorkspace } from '../appContext';
import { useSyncStatus } from '../useSyncStatus';
import { useMessageText } from './useMessageText';

interface NotificationPayload {
  memberId: string;
  message: PushMessage;
}

/** Shows the active member's messages while the notifications switch is on. */
export function useNotificationDisplay(): void {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { notifier } = workspace.services;
  const push = workspace.getSingleton(createMemberPush);
  const getMessageText = useMessageText();
  const isOn = usePreferences((state) => state.notificationsOn);
  // Registration records the server's time, which the phone learns with its first download.
  const hasDownloaded = useSyncStatus((status) => status.hasDownloaded);

  const showMessage = useEffectEvent((message: PushMessage) => {
    const payload: NotificationPayload = { memberId: workspace.member.id, message };
    notifier
      .show({
        ...getMessageText(message),
        id: getMessageKey(message),
        channelName: t('notifications.channel'),
        payload: JSON.stringify(payload),
      })
      .catch(console.warn);
  });

  useEffect(() => {
    if (!isOn) {
      Promise.all([push.unregister(), notifier.dismissAll()]).catch(console.warn);
      return undefined;
    }
    if (!hasDownloaded) return undefined;
    Promise.all([push.register(), notifier.requestPermission()]).catch(console.warn);
    return push.onMessage((message) => showMessage(message));
  }, [push, notifier, isOn, hasDownloaded]);
}

/** Calls `onPress` for the notifications that were shown to the active member. */
export function useNotificationPress(onPress: (message: PushMessage) => void): void {
  const { services, member } = useWorkspace();
  const handlePress = useEffectEvent((payloadJson: string) => {
    const { memberId, message } = JSON.parse(payloadJson) as NotificationPayload;
    if (memberId === member.id) onPress(message);
  });
  useEffect(() => services.notifier.onPress((payload) => handlePress(payload)), [services]);
}

/** Whether the system blocks the app's notifications. It is read again on each return to the app. */
export function useAreNotificationsBlocked(): boolean {
  const { notifier, device } = useServices();
  const [isBlocked, setIsBlocked] = useState(false);
  useEffect(
    () => device.watchForeground(() => void notifier.isBlocked().then(setIsBlocked, console.warn)),
    [notifier, device],
  );
  return isBlocked;
}
