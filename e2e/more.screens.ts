import { test } from '@playwright/test';

import { getButton, openStore, openTab } from './support/app';
import { captureScreen } from './support/captureScreen';
import { MemoryStore } from '../dev/memory/MemoryStore';

test('more menu', async ({ page }) => {
  await openStore(page, new MemoryStore({ plan: 'free' }));
  await openTab(page, 'Más');
  await captureScreen(page, 'more-menu');
  await getButton(page, /^Ajustes/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'more-menu-end');
});
