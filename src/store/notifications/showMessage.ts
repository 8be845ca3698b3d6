import { getMessageKey, type PushMessage } from '@marchante/domain';
import type { TFunction } from 'i18next';

import { getMessageText } from '@/i18n/messageTexts';

import type { Workspace } from '../Workspace';

/** The data that a notification's press handler receives. */
export interface NotificationPayload {
  memberId: string;
  message: PushMessage;
}

/** The members of a shared phone have one tray. */
const getIdPrefix = ({ member }: Workspace) => `${member.id}/`;

export function showMessage(workspace: Workspace, t: TFunction, message: PushMessage) {
  const payload: NotificationPayload = { memberId: workspace.member.id, message };
  return workspace.services.notifier.show({
    ...getMessageText(t, message),
    id: getIdPrefix(workspace) + getMessageKey(message),
    channelName: t('notifications.channel'),
    payload: JSON.stringify(payload),
  });
}

/** Removes the active member's notifications from the tray. */
export const dismissMessages = (workspace: Workspace) =>
  workspace.services.notifier.dismissByPrefix(getIdPrefix(workspace));
