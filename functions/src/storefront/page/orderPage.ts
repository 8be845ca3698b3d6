import {
  buildAppOrderUrl,
  formatMoney,
  quoteOrder,
  type ListingCatalog,
  type OfferLine,
  type QuotedLine,
} from '@marchante/domain';

import { html, type Markup } from './html';
import { renderIcon } from './icons';
import { MESSAGES } from './messages';
import { formatOfferTerms, renderPicture } from './offerParts';
import { createPageContext, type PageContext, type Shop } from './pageContext';
import type { PageQuery } from './pageQuery';
import { formatQuotedLine, formatQuoteTotal, listTotalNotes } from './quoteText';
import { renderShopFrame } from './shopFrame';

/** WhatsApp makes only web addresses tappable, so the message links to a page with this button. */
export function renderAppButton(slug: string, { order, lang }: PageQuery): Markup {
  return html`<a class="button primary" href="${buildAppOrderUrl({ slug, orderText: order })}">
    ${renderIcon('cart-outline')} ${MESSAGES[lang].openInApp}
  </a>`;
}

function renderLine(line: QuotedLine, context: PageContext): Markup {
  return html`<li class="row">
    ${renderPicture(line.offer.product)}
    <div class="fill">
      <p>${formatQuotedLine(line)}</p>
      <p class="hint">${formatOfferTerms(line.offer, context)}</p>
    </div>
    ${line.totalCents !== undefined && html`<b class="amount">${formatMoney(line.totalCents)}</b>`}
  </li>`;
}

/** The page that the WhatsApp message links to: the order at today's prices. */
export function renderOrderPage(
  lines: OfferLine[],
  { shop, catalog, query }: { shop: Shop; catalog: ListingCatalog; query: PageQuery },
): string {
  const context = createPageContext(shop, catalog, query);
  const { messages } = context;
  const quote = quoteOrder(lines, catalog, context.findPromotions);
  const unavailableCount = quote.unavailableLines.length;
  const content = html`<main class="column narrow">
    <h2>${messages.sentOrderTitle}</h2>
    ${unavailableCount > 0 && html`<p class="notice warning">${messages.unavailableLines(unavailableCount)}</p>`}
    ${
      quote.lines.length > 0 &&
      html`<ul class="card">
        ${quote.lines.map((line) => renderLine(line, context))}
      </ul>`
    }
    <p class="row total">
      <span class="fill">${messages.estimatedTotal}</span> ${formatQuoteTotal(quote, messages)}
    </p>
    <p class="hint">${listTotalNotes(quote, messages).join(' ')}</p>
  </main>`;
  const bottomBar = html`<div class="order-bar">
    <p class="hint">${messages.openInAppHint}</p>
    ${renderAppButton(shop.slug, query)}
  </div>`;
  return renderShopFrame(shop, query, { content, bottomBar });
}
