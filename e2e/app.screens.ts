import { test } from '@playwright/test';

import { MemoryStore } from '@dev/memory/MemoryStore';

import { admin, getButton, openStore, openTab } from './support/app';
import { captureScreen } from './support/captureScreen';
import { createCounterStore } from '../test/counterStore';

test('render error', async ({ page }) => {
  const store = createCounterStore();
  await openStore(page, store);
  // React cannot render an object as text.
  const [customer] = store.getDocuments('customers');
  await admin.firestore.doc(`stores/${store.storeId}/customers/${customer.id}`).update({
    name: { first: 'Fonda' },
    version: customer.version + 1,
    updatedAt: new Date(),
  });
  await openTab(page, 'Clientes');
  await getButton(page, 'Volver a la tienda').waitFor();
  await captureScreen(page, 'app-recovery');
});

test('missing setting', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Entrar').waitFor();
  await page.evaluate(() =>
    window.showSettingsError(
      'EXPO_PUBLIC_FIREBASE_API_KEY is not set. Copy .env.example to .env, fill it in and build again.',
    ),
  );
  await page.getByRole('heading', { name: 'This build lacks a setting' }).waitFor();
  await captureScreen(page, 'app-missing-setting');
});

test('a screen that the plan lacks', async ({ page }) => {
  const store = new MemoryStore({ plan: 'free' });
  await openStore(page, store, store.addMember('stock'));
  await page.getByText(/^Viene con el plan/).waitFor();
  await captureScreen(page, 'app-plan-locked');
});
