import { expect, type Browser, type Page } from '@playwright/test';

import type { MemoryStore } from '../../dev/memory/MemoryStore';
import { getTestPorts } from '../../dev/ports';
import {
  connectAdmin,
  getTestEmail,
  publishStore,
  TEST_PASSWORD,
} from '../../dev/seed/publishStore';

export const ports = getTestPorts();
export const admin = connectAdmin(ports);

export async function signIn(page: Page, memberId: string) {
  await page.goto('/');
  await fillField(page, 'Correo', getTestEmail(memberId));
  await fillField(page, 'Contraseña', TEST_PASSWORD);
  await press(page, 'Entrar');
  await expect(page.getByRole('tab', { name: 'Más' })).toBeVisible({ timeout: 60_000 });
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith('/products/cursor')),
  );
}

/** Writes `store` to the emulators and signs one of its members in. */
export async function openStore(page: Page, store: MemoryStore, memberId: string = store.ownerId) {
  await publishStore(store, ports);
  await signIn(page, memberId);
}

/** A page with storage of its own, as a second phone has. */
export async function openSecondPhone(browser: Browser) {
  return (await browser.newContext()).newPage();
}

/** A string matches the whole accessible name. With a sheet open, the sheet's control is the last match. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export const press = (page: Page, name: string | RegExp) => getButton(page, name).click();

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

export async function openMenuEntry(page: Page, name: string) {
  await openTab(page, 'Más');
  await press(page, new RegExp(`^${name}`));
}

export const fillField = (page: Page, label: string, text: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);

/** Screens in the background stay in the page, hidden from the accessibility tree. */
export function getText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .last();
}

export async function pressKeys(page: Page, text: string) {
  for (const key of text) await press(page, key);
}

/** Types wherever the focus is and ends with Enter, as a USB or Bluetooth scanner does. */
export async function scanBarcode(page: Page, barcode: string) {
  await expect(page.locator('[aria-label="Lector de códigos"]:focus')).toHaveCount(1);
  await page.keyboard.type(barcode);
  await page.keyboard.press('Enter');
  // react-native-web ignores `submitBehavior` and blurs the field in a timer, which would truncate the next scan.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
}

export const setConnected = (page: Page, isConnected: boolean) =>
  page.context().setOffline(!isConnected);

/** Returns the text or link that was handed to the share sheet, and closes its stand-in. */
export async function takeSharedText(page: Page) {
  const text = await page.locator('#share-preview pre').innerText();
  await press(page, 'Close preview');
  return text;
}
