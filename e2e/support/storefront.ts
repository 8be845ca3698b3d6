import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { FieldValue } from 'firebase-admin/firestore';

import { admin, ports, press } from './app';
import type { MemoryStore } from '../../dev/memory/MemoryStore';
import { getFunctionsUrl } from '../../dev/ports';
import { publishStore } from '../../dev/seed/publishStore';
import { publishStorefront } from '../../dev/seed/publishStorefront';

export const getStorefrontUrl = (slug: string) =>
  `${getFunctionsUrl('127.0.0.1', ports)}/storefront/${slug}`;

/** Writes `store` to the emulators with its storefront published, and returns the page's address. */
export async function openStorefront(store: MemoryStore) {
  const slug = await publishStorefront(store, ports, `tienda-${randomUUID()}`);
  await publishStore(store, ports);
  return getStorefrontUrl(slug);
}

/** Writes `fields` to a product, and expires the storefront's snapshot. */
export async function changeProduct({ storeId }: MemoryStore, productId: string, fields: object) {
  const store = admin.firestore.doc(`stores/${storeId}`);
  const product = store.collection('products').doc(productId);
  await product.update({ ...fields, updatedAt: FieldValue.serverTimestamp() });
  await store
    .collection('publicCatalog')
    .doc('current')
    .update({ refreshedAtMs: Date.now() - 31_000 });
}

/** Presses Send in the open order, and returns the message. A stand-in page replaces WhatsApp. */
export async function sendOrder(page: Page): Promise<string> {
  await page.route('https://wa.me/**', (route) => route.fulfill({ body: 'WhatsApp' }));
  await press(page, 'Enviar por WhatsApp');
  await page.waitForURL(/^https:\/\/wa\.me\/525512345678\?/);
  return new URL(page.url()).searchParams.get('text') ?? '';
}

/** The browser preview takes its own address as the link that launched it. */
export const openAppLink = (page: Page, appUrl: string) =>
  page.goto(appUrl.replace('marchante:/', ''));
