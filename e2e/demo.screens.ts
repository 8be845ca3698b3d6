import { test } from '@playwright/test';

import { openStore, openTab } from './support/app';
import { captureScreen } from './support/captureScreen';
import { buildProduceStand } from '../dev/seed/demoProduceStand';
import { buildShoeShop } from '../dev/seed/demoShoeShop';
import { buildDemoStore } from '../dev/seed/demoStore';

const STORE_BUILDERS = {
  grocery: buildDemoStore,
  produce: buildProduceStand,
  shoes: buildShoeShop,
};

for (const [name, buildStore] of Object.entries(STORE_BUILDERS))
  test(`the ${name} demo`, async ({ page }) => {
    await openStore(page, buildStore(Date.now()));
    await page.getByText('Lo más vendido').waitFor();
    await captureScreen(page, `demo-${name}-checkout`);
    await openTab(page, 'Productos');
    await captureScreen(page, `demo-${name}-catalog`);
  });
