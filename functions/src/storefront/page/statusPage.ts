import { html, type Markup } from './html';
import { renderDocument, renderEmptyState } from './layout';
import { MESSAGES } from './messages';
import type { PageQuery } from './pageQuery';

const ICONS = {
  notFound: 'store-search-outline',
  unavailable: 'cloud-alert-outline',
  invalidOrder: 'link-variant-off',
} as const;

export function renderStatusPage(
  status: keyof typeof ICONS,
  query: PageQuery,
  action?: Markup,
): string {
  const text = MESSAGES[query.lang][status];
  const body = html`<main class="status">${renderEmptyState(ICONS[status], text, action)}</main>`;
  return renderDocument({ title: text.title, description: text.message, body }, query);
}
