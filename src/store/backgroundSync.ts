import { i18n } from '@/i18n';

import type { SessionStore } from './account/sessionStore';
import { createMemberPush } from './notifications/memberPush';
import { showMessage } from './notifications/showMessage';
import { areNotificationsOn, type PreferencesStore } from './preferencesStore';

async function showNewMessages(
  sessionStore: SessionStore,
  preferencesStore: PreferencesStore,
): Promise<void> {
  const { workspace } = sessionStore.getState();
  const preferences = preferencesStore.getState();
  if (!workspace?.member.active || !areNotificationsOn(preferences, workspace.member.id)) return;
  const t = i18n.getFixedT(preferences.language);
  for (const message of await workspace.getSingleton(createMemberPush).fetchMessages())
    await showMessage(workspace, t, message);
}

/** Uploads every member's queue, and then shows the active member's notifications, which the upload can cause. */
export async function runBackgroundSync(
  sessionStore: SessionStore,
  preferencesStore: PreferencesStore,
): Promise<void> {
  const { workspace } = sessionStore.getState();
  if (!workspace) return;
  await workspace.start();
  // In the background the engine only uploads.
  await workspace.syncNow();
  await showNewMessages(sessionStore, preferencesStore);
}
