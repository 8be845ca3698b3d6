import { DAY_MS } from '@marchante/domain';
import { expect, test, type Page } from '@playwright/test';

import {
  admin,
  fillField,
  getButton,
  getText,
  openMenuEntry,
  openStore,
  openTab,
  press,
  pressKeys,
  setConnected,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import { choosePin, inviteMember, submitInviteCode } from './support/team';
import { MemoryStore } from '../dev/memory/MemoryStore';

async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
  await expect(getText(page, text)).toBeVisible();
  await captureScreen(page, name);
}

function buildStaffedStore() {
  const store = new MemoryStore({ plan: 'basic' });
  const cashierId = store.addMember('cashier', { displayName: 'Beto Ramírez' });
  store.addMember('stock', { displayName: 'Rosa María Hernández' });
  store.addMember('cashier', {
    displayName: 'Chuy',
    active: false,
    uploadDeadlineMs: Date.now() + 17 * DAY_MS,
  });
  const product = store.addProduct({ name: 'Huevo', baseUnit: 'kg', priceCents: 4800 });
  const options = { authorId: cashierId };
  const shiftId = store.openShift(0, options);
  store.addSale({ shiftId, lines: [{ product, unitPriceCents: 4500 }] }, options);
  store.addSale(
    { shiftId, lines: [{ product, quantityMilli: 2500, discountCents: 1000 }] },
    options,
  );
  return store;
}

test('signed out', async ({ page }) => {
  await page.goto('/');
  await captureWhenShown(page, 'Marchante', 'account-sign-in');
  await fillField(page, 'Correo', 'lupita@correo.mx');
  await fillField(page, 'Contraseña', 'incorrecta');
  await press(page, 'Entrar');
  await captureWhenShown(page, /no coinciden/, 'account-sign-in-error');
  await press(page, 'Olvidé mi contraseña');
  await captureWhenShown(page, /Te enviaremos un enlace/, 'account-password-reset');
  await press(page, 'Enviar enlace');
  await captureWhenShown(page, 'Revisa tu correo', 'account-password-reset-sent');
  await press(page, 'Listo');
  await press(page, 'Tengo un código');
  await submitInviteCode(page, 'K7MP-29XQ');
  await captureWhenShown(page, /Ese código no existe/, 'account-join-error');
  await press(page, 'Escanear QR');
  await captureWhenShown(page, 'Escribir el código', 'account-join-scan');
  await press(page, 'Atrás');
  await press(page, 'Crear mi tienda gratis');
  await fillField(page, 'Nombre de la tienda', 'Abarrotes La Esquina');
  await captureScreen(page, 'account-sign-up');
  await press(page, /^Zona horaria/);
  await captureWhenShown(page, 'Hora del Sureste', 'account-timezone');
});

test('team', async ({ page }) => {
  await openStore(page, buildStaffedStore());
  await openMenuEntry(page, 'Equipo');
  await press(page, 'Agregar persona');
  await captureWhenShown(page, 'Puesto', 'team-new-member');
  await press(page, 'Atrás');
  await inviteMember(page, 'Toño');
  await captureScreen(page, 'team-invite');
  await press(page, 'Atrás');
  await captureWhenShown(page, 'Códigos sin usar', 'team-list');
  await press(page, /^Beto/);
  await captureWhenShown(page, 'En el mostrador', 'team-member');
  await page.setViewportSize({ width: 360, height: 640 });
  await getButton(page, 'Desactivar').scrollIntoViewIfNeeded();
  await captureScreen(page, 'team-member-access');
  await press(page, 'Desactivar');
  await captureWhenShown(page, /¿Desactivar a/, 'team-deactivate');
  await press(page, 'Cancelar');
  await press(page, 'Atrás');
  await press(page, /^Chuy/);
  await captureWhenShown(page, 'Reactivar', 'team-member-inactive');
  await press(page, 'Atrás');
  await press(page, 'Atrás');
  await openMenuEntry(page, 'Por revisar');
  await captureWhenShown(page, /precio distinto al/, 'team-review');
  await page.getByRole('radio', { name: 'Revisados' }).click();
  await captureWhenShown(page, 'Ver anteriores', 'team-review-empty');
  await setConnected(page, false);
  await page.getByRole('radio', { name: 'Pendientes' }).click();
  await captureWhenShown(page, /^Sin señal puede faltar/, 'team-review-offline');
  await press(page, 'Atrás');
  await openMenuEntry(page, 'Equipo');
  await captureWhenShown(page, 'Requiere conexión', 'team-offline');
});

test('shared phone', async ({ page }) => {
  const store = new MemoryStore({ plan: 'free' });
  await openStore(page, store);
  await openMenuEntry(page, 'Equipo');
  await captureWhenShown(page, 'Invita a quien te ayuda', 'team-empty');
  const code = await inviteMember(page, 'Beto');
  await press(page, 'Atrás');
  await press(page, 'Atrás');
  await getText(page, 'Cambiar de usuario').scrollIntoViewIfNeeded();
  await captureWhenShown(page, 'Cambiar de usuario', 'account-member-card');
  await press(page, 'Cambiar de usuario');
  await choosePin(page, '1357');
  await press(page, 'Agregar a alguien más');
  await submitInviteCode(page, code);
  await captureWhenShown(page, 'Hola, Beto', 'account-pin-new');
  await choosePin(page, '2468');
  await openMenuEntry(page, 'Cambiar de usuario');
  await captureWhenShown(page, '¿Quién atiende?', 'account-lock');
  await press(page, /^Beto/);
  await pressKeys(page, '0000');
  await captureWhenShown(page, 'PIN incorrecto.', 'account-pin-wrong');
  await press(page, 'Olvidé mi PIN');
  await captureWhenShown(page, /Pide al dueño un código nuevo/, 'account-sign-in-again');
  await press(page, 'Cerrar');
  await pressKeys(page, '2468');
  await openMenuEntry(page, 'Ajustes');
  await captureWhenShown(page, 'Cambiar PIN', 'settings-cashier');
  await press(page, 'Eliminar mi cuenta');
  await captureWhenShown(page, 'Eliminar para siempre', 'settings-account-deletion');
  await press(page, 'Atrás');
  await press(page, 'Atrás');
  await setConnected(page, false);
  await openTab(page, 'Caja');
  await press(page, 'Abrir caja');
  await pressKeys(page, '500');
  await press(page, 'Abrir caja');
  await expect(getButton(page, 'Hacer corte')).toBeVisible();

  const cashiers = await admin.firestore
    .collection(`stores/${store.storeId}/members`)
    .where('role', '==', 'cashier')
    .get();
  await cashiers.docs[0]?.ref.update({ active: false, claimsVersion: 2 });
  await setConnected(page, true);
  await captureWhenShown(page, /La tienda rechazó el envío/, 'account-deactivated-blocked');
  await cashiers.docs[0]?.ref.update({ uploadDeadlineMs: Date.now() + DAY_MS, claimsVersion: 3 });
  await captureWhenShown(page, /Todas tus ventas ya se subieron/, 'account-deactivated');
});

test('expired session', async ({ page }) => {
  const store = new MemoryStore();
  await openStore(page, store);
  await setConnected(page, false);
  await admin.auth.updateUser(store.ownerId, { disabled: true });
  await admin.firestore
    .doc(`stores/${store.storeId}/members/${store.ownerId}`)
    .update({ claimsVersion: 2 });
  await setConnected(page, true);
  await captureWhenShown(page, /^Tu contraseña cambió/, 'account-session-expired');
  await press(page, 'Volver a entrar');
  await captureWhenShown(page, /^Confirma tu contraseña/, 'account-sign-in-again-password');
});

/** Joins Beto by code on the owner's phone, and leaves his opened shift queued offline. Returns his document. */
async function queueCashierShift(page: Page, store: MemoryStore) {
  await openStore(page, store);
  await openMenuEntry(page, 'Equipo');
  const code = await inviteMember(page, 'Beto');
  await press(page, 'Atrás');
  await press(page, 'Atrás');
  await press(page, 'Cambiar de usuario');
  await choosePin(page, '1357');
  await press(page, 'Agregar a alguien más');
  await submitInviteCode(page, code);
  await choosePin(page, '2468');
  await openTab(page, 'Caja');
  await setConnected(page, false);
  await press(page, 'Abrir caja');
  await pressKeys(page, '500');
  await press(page, 'Abrir caja');
  await expect(getButton(page, 'Hacer corte')).toBeVisible();
  const members = admin.firestore.collection(`stores/${store.storeId}/members`);
  const [cashier] = (await members.where('role', '==', 'cashier').get()).docs;
  return cashier.ref;
}

test('lost access', async ({ page }) => {
  const store = new MemoryStore();
  const cashier = await queueCashierShift(page, store);
  const reloadAndUnlock = async () => {
    await page.reload();
    await press(page, /^Beto/);
    await pressKeys(page, '2468');
  };

  await admin.auth.updateUser(cashier.id, { disabled: true });
  await cashier.update({ claimsVersion: 2, minClaimsVersion: 2 });
  await setConnected(page, true);
  await captureWhenShown(page, /cerró tus sesiones/, 'account-sessions-closed');
  await press(page, 'Cerrar sesión');
  await captureWhenShown(page, /no se ha podido subir/, 'account-sign-out-undeliverable');
  await press(page, 'Cancelar');
  await press(page, 'Cambiar de usuario');
  await captureWhenShown(page, 'Sesión cerrada', 'account-lock-session-closed');

  await cashier.update({ active: false, claimsVersion: 3 });
  await reloadAndUnlock();
  await captureWhenShown(page, /un código nuevo y vuelve a entrar/, 'account-deactivated-closed');

  await admin.firestore
    .doc(`storeDeletions/${store.storeId}`)
    .set({ ownerId: store.ownerId, memberIds: [store.ownerId, cashier.id] });
  await page.reload();
  await captureWhenShown(page, 'Esta tienda se eliminó', 'account-store-deleted');
  await press(page, 'Quitar de este teléfono');
  await captureWhenShown(page, /No se puede deshacer/, 'account-store-removal');
  await press(page, 'Quitar');
  await expect(getButton(page, 'Tengo un código')).toBeVisible();
});

test('settings', async ({ page }) => {
  await openStore(page, new MemoryStore({ plan: 'basic' }));
  await openMenuEntry(page, 'Ajustes');
  await captureWhenShown(page, 'Notificaciones', 'settings-top');
  await page.setViewportSize({ width: 360, height: 640 });
  await getButton(page, 'Eliminar tienda y cuenta').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-bottom');
  for (const [title, name] of [
    [/^Datos de la tienda/, 'settings-store'],
    [/^Etiquetas de báscula/, 'settings-scale'],
    [/^Eliminar tienda y cuenta/, 'settings-deletion'],
  ] as const) {
    await press(page, title);
    await captureScreen(page, name);
    await press(page, 'Atrás');
  }
  await setConnected(page, false);
  await press(page, /^Ticket/);
  await fillField(
    page,
    'Mensaje al final del ticket',
    '¡Gracias por su compra! Abrimos de 7 a 22 h.',
  );
  await captureScreen(page, 'settings-receipt');
  await press(page, 'Guardar');
  await press(page, /^Cerrar sesión/);
  await captureWhenShown(page, 'Aún no puedes cerrar sesión', 'settings-sign-out-refused');
});
