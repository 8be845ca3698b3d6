import type { Page } from '@playwright/test';

import { findTruncatedTexts, scaleText } from './textScale';

const SMALL_VIEWPORT = { width: 360, height: 640 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const TABLET_VIEWPORTS = [
  { width: 768, height: 1024 },
  { width: 1024, height: 768 },
];
const LARGE_TEXT_SCALE = 1.3;
const LAYOUT_DELAY_MS = 450;
const REPAINT_DELAY_MS = 120;

const LARGE_TEXT_VARIANT = 'es-light-360x640-large-text';
const QUICK_VARIANTS = ['es-light-390x844', 'es-dark-360x640', LARGE_TEXT_VARIANT];

/** SCREENSHOTS is `all`, `quick` or a comma-separated list of variants. */
function isVariantSelected(variant: string) {
  const selection = process.env.SCREENSHOTS ?? 'all';
  if (selection === 'all') return true;
  return (selection === 'quick' ? QUICK_VARIANTS : selection.split(',')).includes(variant);
}

/** Ends in Spanish and the light theme, which the tests' locators and later captures assume. */
async function captureViewport(page: Page, name: string, viewport: typeof DEFAULT_VIEWPORT) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  for (const language of ['en', 'es']) {
    for (const colorScheme of ['dark', 'light'] as const) {
      const variant = `${language}-${colorScheme}-${viewport.width}x${viewport.height}`;
      if (!isVariantSelected(variant)) continue;
      await page.evaluate((code) => window.changePreviewLanguage?.(code), language);
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REPAINT_DELAY_MS);
      await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
    }
  }
  await page.evaluate(() => window.changePreviewLanguage?.('es'));
  await page.emulateMedia({ colorScheme: 'light' });
}

async function captureLargeText(page: Page, name: string) {
  await page.waitForTimeout(REPAINT_DELAY_MS);
  const restoreText = await scaleText(page, LARGE_TEXT_SCALE);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${LARGE_TEXT_VARIANT}/${name}.png` });
  const truncatedTexts = await findTruncatedTexts(page);
  if (truncatedTexts.length > 0)
    console.warn(`Truncated in ${name}: ${truncatedTexts.join(' | ')}`);
  await restoreText();
}

/**
 * Saves the current state under screenshots/<variant>/<name>.png: in both sizes, themes and
 * languages, and with text at 130% in the small size.
 */
export async function captureScreen(page: Page, name: string) {
  await captureViewport(page, name, SMALL_VIEWPORT);
  if (isVariantSelected(LARGE_TEXT_VARIANT)) await captureLargeText(page, name);
  await captureViewport(page, name, DEFAULT_VIEWPORT);
}

/** Saves the current state on a tablet, upright and on its side, in both themes and languages. */
export async function captureTabletScreen(page: Page, name: string) {
  for (const viewport of TABLET_VIEWPORTS) await captureViewport(page, name, viewport);
  await page.setViewportSize(DEFAULT_VIEWPORT);
}
