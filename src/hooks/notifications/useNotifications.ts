import type { PushMessage } from '@marchante/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { createMemberPush } from '@/store/notifications/memberPush';
import {
  dismissMessages,
  showMessage,
  type NotificationPayload,
} from '@/store/notifications/showMessage';
import { areNotificationsOn } from '@/store/preferencesStore';

import { usePreferences, useServices, useWorkspace } from '../appContext';
import { useSyncStatus } from '../useSyncStatus';

/** The active member's notifications switch on this phone. */
export function useNotificationSwitch() {
  const { member } = useWorkspace();
  const setNotificationsOn = usePreferences((state) => state.setNotificationsOn);
  return {
    isOn: usePreferences((state) => areNotificationsOn(state, member.id)),
    setIsOn: (isOn: boolean) => setNotificationsOn(member.id, isOn),
  };
}

/** Shows the active member's messages while their notifications switch is on. */
export function useNotificationDisplay(): void {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { notifier } = workspace.services;
  const push = workspace.getSingleton(createMemberPush);
  const { isOn } = useNotificationSwitch();
  // Registration records the server's time, which the phone learns with its first download.
  const hasDownloaded = useSyncStatus((status) => status.hasDownloaded);

  const handleMessage = useEffectEvent((message: PushMessage) => {
    showMessage(workspace, t, message).catch(console.warn);
  });

  useEffect(() => {
    if (!isOn) {
      Promise.all([push.unregister(), dismissMessages(workspace)]).catch(console.warn);
      return undefined;
    }
    if (!hasDownloaded) return undefined;
    Promise.all([push.register(), notifier.requestPermission()]).catch(console.warn);
    return push.onMessage((message) => handleMessage(message));
  }, [workspace, push, notifier, isOn, hasDownloaded]);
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
