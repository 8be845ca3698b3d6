import { expect, type Page } from '@playwright/test';

import { fillField, getButton, ports, press } from './app';
import { createCertificationControl } from '../../dev/providers/certification/control';
import { TEST_ISSUER, TEST_RECEIVER } from '../../dev/sat/testInvoices';
import { createTestSeal } from '../../dev/sat/testSeal';

export const certification = createCertificationControl(ports.providers);

/** Picks a SAT key, such as `601`, in the select field with this label. */
async function selectSatKey(page: Page, label: string, key: string) {
  await press(page, new RegExp(`^${label}:`));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${key} `) })
    .click();
}

async function fillTaxpayer(page: Page, { rfc, legalName, zip, taxRegime }) {
  await fillField(page, 'RFC', rfc);
  await fillField(page, 'Nombre o razón social', legalName);
  await fillField(page, 'Código postal fiscal', zip);
  await selectSatKey(page, 'Régimen fiscal', taxRegime);
}

export async function fillReceiver(page: Page, receiver = TEST_RECEIVER) {
  await fillTaxpayer(page, receiver);
  await selectSatKey(page, 'Uso del CFDI', receiver.cfdiUse);
}

async function pickFile(page: Page, extension: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, `Elegir archivo ${extension}`);
  await (
    await chooser
  ).setFiles({ name: `CSD${extension}`, mimeType: 'application/octet-stream', buffer });
  await expect(getButton(page, `CSD${extension}`)).toBeVisible();
}

/** Fills the tax details screen, with a new test seal for `rfc`. */
export async function fillIssuer(page: Page, rfc: string) {
  const seal = createTestSeal(rfc);
  await fillTaxpayer(page, { ...TEST_ISSUER, rfc });
  await pickFile(page, '.cer', seal.certificate);
  await pickFile(page, '.key', seal.key);
  await fillField(page, 'Contraseña de la llave', seal.password);
}

/** Saves the open document's PDF as `screenshots/<name>.png`. */
export async function capturePdf(page: Page, name: string) {
  await press(page, 'Compartir PDF');
  const pdfPage = await page.context().newPage();
  await pdfPage.setViewportSize({ width: 760, height: 980 });
  await pdfPage.setContent(await page.locator('#share-preview iframe').getAttribute('srcdoc'));
  await pdfPage.screenshot({ path: `screenshots/${name}.png`, fullPage: true });
  await pdfPage.close();
  await press(page, 'Close preview');
}

export async function requestCancellation(page: Page, reasonLabel: RegExp) {
  await page.getByRole('radio', { name: reasonLabel }).click();
  await press(page, 'Pedir cancelación');
}
