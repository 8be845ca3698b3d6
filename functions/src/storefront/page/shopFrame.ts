import { buildWhatsAppUrl, formatPhoneNumber } from '@marchante/domain';

import { html, type Markup } from './html';
import { renderIcon } from './icons';
import { renderDocument } from './layout';
import { MESSAGES } from './messages';
import type { Shop } from './pageContext';
import { buildLink, type PageQuery } from './pageQuery';

function renderHeader({ name, phoneNumber }: Shop, query: PageQuery): Markup {
  const messages = MESSAGES[query.lang];
  const contact =
    phoneNumber &&
    html`<p>${messages.tagline}</p>
      <a class="contact" href="${buildWhatsAppUrl(phoneNumber, messages.greeting)}">
        ${renderIcon('whatsapp')} ${formatPhoneNumber(phoneNumber)}
      </a>`;
  return html`<header>
    <div class="column">
      <h1><a href="${buildLink(query, { q: '', category: '' })}">${name}</a></h1>
      ${contact}
    </div>
  </header>`;
}

/** The document around any page of a store. */
export function renderShopFrame(
  shop: Shop,
  query: PageQuery,
  { content, bottomBar }: { content: Markup; bottomBar: Markup | null },
): string {
  const messages = MESSAGES[query.lang];
  const { code, name: languageName } = messages.otherLanguage;
  const body = html`${renderHeader(shop, query)} ${content}
    <footer class="column">
      <p>${messages.priceNotice}</p>
      <a lang="${code}" href="${buildLink(query, { ...query, lang: code })}">${languageName}</a>
    </footer>
    ${bottomBar}`;
  const description = messages.description(shop.name);
  return renderDocument({ title: shop.name, description, body }, query);
}
