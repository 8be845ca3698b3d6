import type { Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 450;
const REPAINT_DELAY_MS = 120;

/** SCREENSHOTS=quick saves one light and one dark variant instead of all eight. */
const QUICK_VARIANTS = ['es-light-390x844', 'es-dark-360x640'];

/** Saves the current state in both sizes, themes and languages, under screenshots/<variant>/<name>.png. */
export async function captureScreen(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    for (const language of ['en', 'es']) {
      for (const colorScheme of ['dark', 'light'] as const) {
        const variant = `${language}-${colorScheme}-${viewport.width}x${viewport.height}`;
        if (process.env.SCREENSHOTS === 'quick' && !QUICK_VARIANTS.includes(variant)) continue;
        await page.evaluate((code) => window.changePreviewLanguage?.(code), language);
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(REPAINT_DELAY_MS);
        await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
      }
    }
  }
}
