import { expect, type Page } from '@playwright/test';

import { fillField, getButton, getText, press, pressKeys } from './app';

/** Searches on Checkout and adds the product in its default presentation, or in `presentationLabel`. */
export async function addProduct(page: Page, name: string, presentationLabel?: string) {
  await fillField(page, 'Buscar o escanear', name);
  await press(
    page,
    presentationLabel ? `Agregar ${name}, ${presentationLabel}` : `Agregar ${name}`,
  );
}

/** `weight` is kilograms as typed, such as `0.750`. */
export async function addWeighedProduct(page: Page, name: string, weight: string) {
  await addProduct(page, name);
  await pressKeys(page, weight);
  await press(page, /^Agregar \$/);
}

/** Opens Payment. Pass `openingCash`, such as `500` or `0`, when the phone has no open shift. */
export async function openPayment(page: Page, openingCash?: string) {
  await press(page, /^Cobrar \$/);
  if (openingCash === undefined) return;
  await expect(getText(page, 'Fondo inicial')).toBeVisible();
  await pressKeys(page, openingCash);
  await press(page, 'Abrir caja');
  await expect(getButton(page, 'Abrir caja')).toBeHidden();
}

export const selectPaymentMethod = (page: Page, method: string) =>
  page.getByRole('radio', { name: method, exact: true }).click();

/** Pays the exact amount on Payment, and returns to Checkout. */
export async function pay(
  page: Page,
  method: 'Efectivo' | 'Tarjeta' | 'Transferencia' | 'Fiado' = 'Efectivo',
) {
  await selectPaymentMethod(page, method);
  await press(page, method === 'Efectivo' ? 'Exacto' : 'Terminar venta');
  await expect(getButton(page, /^Última venta/)).toBeVisible();
}

/** Sells one unit from Checkout and returns there. */
export async function sellProduct(
  page: Page,
  name: string,
  options: {
    presentationLabel?: string;
    method?: Parameters<typeof pay>[1];
    openingCash?: string;
  } = {},
) {
  await addProduct(page, name, options.presentationLabel);
  await openPayment(page, options.openingCash);
  await pay(page, options.method);
}
