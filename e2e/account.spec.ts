import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@marchante/domain';
import { expect, test, type Page } from '@playwright/test';

import {
  fillField,
  getText,
  openMenuEntry,
  openSecondPhone,
  openStore,
  openTab,
  ports,
  press,
  pressKeys,
} from './support/app';
import { sellProduct } from './support/checkout';
import { ageInvites, choosePin, inviteMember, submitInviteCode } from './support/team';
import { MemoryStore } from '../dev/memory/MemoryStore';

async function joinWithCode(page: Page, code: string) {
  await page.goto('/');
  await press(page, 'Tengo un código');
  await submitInviteCode(page, code);
}

/** A page cannot reload while offline, so only the Firebase emulators are made unreachable. */
async function blockFirebase(page: Page) {
  const firebasePorts = [ports.auth, ports.firestore, ports.functions];
  await page.route(
    (url) => firebasePorts.includes(Number(url.port)),
    (route) => route.abort('internetdisconnected'),
  );
}

test('an owner signs up on Free and stays signed in after a restart with no server', async ({
  page,
}) => {
  await page.goto('/');
  await press(page, 'Crear mi tienda gratis');
  await fillField(page, 'Nombre de la tienda', 'Frutería Chela');
  await fillField(page, 'Tu nombre', 'Chela');
  await fillField(page, 'Correo', `${randomUUID()}@marchante.test`);
  await fillField(page, 'Contraseña', 'una clave larga');
  await press(page, 'Crear tienda');
  await press(page, 'Saltar');
  await openMenuEntry(page, 'Equipo');
  await expect(getText(page, 'Plan Gratis')).toBeVisible();

  await blockFirebase(page);
  await page.reload();
  await openTab(page, 'Más');

  await expect(getText(page, 'Frutería Chela')).toBeVisible();
  await expect(getText(page, 'Chela · Dueño')).toBeVisible();
});

test(
  'a cashier who joins by code sees no cost and no profit',
  { tag: '@check-5' },
  async ({ page, browser }) => {
    const store = new MemoryStore({ plan: 'free' });
    store.addProduct({ name: 'Refresco', priceCents: 1900, costCents: 1237, stockMilli: 10_000 });
    await openStore(page, store);
    await openMenuEntry(page, 'Equipo');
    const code = await inviteMember(page, 'Beto');

    const cashierPage = await openSecondPhone(browser);
    await joinWithCode(cashierPage, code.toLowerCase().replace('-', ' '));
    await choosePin(cashierPage, '2468');
    await sellProduct(cashierPage, 'Refresco', { openingCash: '0' });
    await expect(cashierPage.getByRole('tab', { name: 'Productos' })).toBeHidden();

    await press(page, 'Listo');
    await press(page, /^Beto/);
    await page.getByRole('switch', { name: 'Editar productos y precios' }).click();
    await press(page, 'Guardar');

    await openTab(cashierPage, 'Productos');
    await press(cashierPage, /^Refresco/);
    await expect(getText(cashierPage, 'Editar producto')).toBeVisible();
    await expect(cashierPage.getByText(/Costo|margen/)).toHaveCount(0);

    await press(cashierPage, 'Atrás');
    await openTab(cashierPage, 'Caja');
    await press(cashierPage, 'Hacer corte');
    await pressKeys(cashierPage, '19');
    await press(cashierPage, /^Cerrar caja/);
    await press(cashierPage, 'Sí, cerrar');
    await expect(getText(cashierPage, 'Caja exacta')).toBeVisible();
    await expect(cashierPage.getByText('Ganancia')).toHaveCount(0);
    expect(await cashierPage.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
      /costCents/i,
    );
  },
);

test(
  'a code older than 48 hours shows that it expired',
  { tag: '@check-6' },
  async ({ page, browser }) => {
    const store = new MemoryStore();
    await openStore(page, store);
    await openMenuEntry(page, 'Equipo');
    const code = await inviteMember(page, 'Beto');
    await ageInvites(store.storeId, 48 * HOUR_MS);

    const cashierPage = await openSecondPhone(browser);
    await joinWithCode(cashierPage, code);

    await expect(getText(cashierPage, /^Código vencido/)).toBeVisible();
  },
);

test(
  'on Free, adding a second member opens the Plan screen',
  { tag: '@check-12' },
  async ({ page }) => {
    await openStore(page, new MemoryStore({ plan: 'free' }));
    await openMenuEntry(page, 'Equipo');
    await inviteMember(page, 'Beto');
    await press(page, 'Atrás');

    await press(page, 'Agregar persona');

    await expect(
      getText(page, 'Para sumar a más personas necesitas el plan Básico.'),
    ).toBeVisible();
  },
);
