import type { Page } from '@playwright/test';

import { press } from './app';

/** Answers the file chooser that `buttonName` opens with a 1600×1200 drawing of a shoe in `color`. */
export async function pickPhoto(page: Page, buttonName: string, color: string) {
  const dataUrl = await page.evaluate((fillStyle) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1200 });
    const context = canvas.getContext('2d')!;
    context.fillStyle = '#D8C7AE';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = fillStyle;
    context.fill(new Path2D('M350 350h280q60 230 480 290q160 40 150 200H350z'));
    return canvas.toDataURL('image/png');
  }, color);
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, buttonName);
  const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  await (await fileChooser).setFiles({ name: 'foto.png', mimeType: 'image/png', buffer });
}
