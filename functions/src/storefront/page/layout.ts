import { createHash } from 'node:crypto';

import { html, Markup } from './html';
import { renderIcon, type IconName } from './icons';
import { ORDER_SCRIPT } from './orderScript';
import type { PageQuery } from './pageQuery';
import { STYLES } from './styles';

const getHashSource = (source: string) =>
  `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

/** Admits the page's own style sheet and script by their hashes, and requests only to its own origin. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src ${getHashSource(STYLES)}`,
  `script-src ${getHashSource(ORDER_SCRIPT)}`,
  "img-src 'self'",
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'self'",
].join('; ');

// Outside a template, where a formatter could add whitespace and break the hashes.
const STYLE_ELEMENT = new Markup(`<style>${STYLES}</style>`);
export const ORDER_SCRIPT_ELEMENT = new Markup(`<script>${ORDER_SCRIPT}</script>`);

export function renderDocument(
  { title, description, body }: { title: string; description: string; body: Markup },
  { lang, theme }: PageQuery,
): string {
  return html`<!doctype html>
    <html lang="${lang}" data-theme="${theme ?? 'system'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>${title}</title>
        <meta name="description" content="${description}" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        ${STYLE_ELEMENT}
      </head>
      <body>
        ${body}
      </body>
    </html>`.text;
}

export function renderEmptyState(
  icon: IconName,
  { title, message }: { title: string; message: string },
  action?: Markup,
): Markup {
  return html`<div class="empty">
    <span class="tile accent">${renderIcon(icon)}</span>
    <h2>${title}</h2>
    <p>${message}</p>
    ${action}
  </div>`;
}
