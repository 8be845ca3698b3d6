import { expect, type Page } from '@playwright/test';

import { admin, fillField, getText, press, pressKeys } from './app';

/** From the Team screen, creates an invite and returns its code. Ends on the invite's screen. */
export async function inviteMember(page: Page, name: string) {
  await press(page, 'Agregar persona');
  await fillField(page, 'Nombre', name);
  await press(page, 'Crear código');
  return getText(page, /^[A-Z\d]{4}-[A-Z\d]{4}$/).innerText();
}

export async function submitInviteCode(page: Page, code: string) {
  await fillField(page, 'Código de invitación', code);
  await press(page, 'Unirme');
}

export async function choosePin(page: Page, pin: string) {
  await expect(getText(page, 'Elige un PIN de 4 dígitos')).toBeVisible();
  await pressKeys(page, pin);
  await expect(getText(page, 'Repite tu PIN')).toBeVisible();
  await pressKeys(page, pin);
}

/** Moves every invite of the store `ageMs` into the past. */
export async function ageInvites(storeId: string, ageMs: number) {
  const invites = await admin.firestore.collection(`stores/${storeId}/invites`).get();
  for (const invite of invites.docs)
    await invite.ref.update({ expiresAtMs: invite.get('expiresAtMs') - ageMs });
}
