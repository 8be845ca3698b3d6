import { html } from './html';
import { renderDocument, renderEmptyState } from './layout';
import { MESSAGES } from './messages';
import type { PageQuery } from './pageQuery';

const ICONS = { notFound: 'store-search-outline', unavailable: 'cloud-alert-outline' } as const;

export function renderStatusPage(status: keyof typeof ICONS, query: PageQuery): string {
  const text = MESSAGES[query.lang][status];
  const body = html`<main class="status">${renderEmptyState(ICONS[status], text)}</main>`;
  return renderDocument({ title: text.title, description: text.message, body }, query);
}
