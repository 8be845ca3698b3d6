import { buildWhatsAppUrl, MAX_OFFER_LINE_COUNT, MAX_ORDER_QUANTITY } from '@marchante/domain';

import { html, type Markup } from './html';
import { renderIcon } from './icons';
import { ORDER_SCRIPT_ELEMENT } from './layout';
import type { Messages } from './messages';

/** The pinned order button, and the parts that the order script fills in. The link works without the script. */
export function renderOrderPanel(
  { slug, phoneNumber }: { slug: string; phoneNumber: string },
  messages: Messages,
): Markup {
  const chatUrl = buildWhatsAppUrl(phoneNumber, messages.greeting);
  return html`<div class="order-bar">
      <a id="open-chat" class="button primary" href="${chatUrl}">
        ${renderIcon('whatsapp')} ${messages.order}
      </a>
      <button id="show-order" class="button primary" hidden>
        <span id="line-count"></span>
        <span class="fill">${messages.showOrder}</span>
        <span class="order-total"></span>
      </button>
    </div>
    <dialog
      id="order"
      data-slug="${slug}"
      data-max-line-count="${MAX_OFFER_LINE_COUNT}"
      data-max-quantity="${MAX_ORDER_QUANTITY}"
      data-previous-label="${messages.previousOffer}"
      aria-labelledby="order-title"
    >
      <form method="dialog" class="row">
        <h2 id="order-title" class="fill">${messages.orderTitle}</h2>
        <button class="icon-button" aria-label="${messages.close}">${renderIcon('close')}</button>
      </form>
      <p id="order-changed" class="notice warning" role="alert" hidden>${messages.orderChanged}</p>
      <p id="order-full" class="notice warning" role="alert" hidden>
        ${messages.orderFull(MAX_OFFER_LINE_COUNT)}
      </p>
      <ul id="order-lines"></ul>
      <p class="row total">
        <span class="fill">${messages.estimatedTotal}</span>
        <span class="order-total"></span>
      </p>
      <p class="hint"><span id="total-notes"></span> ${messages.orderHint}</p>
      <button id="clear-order" class="button plain">${messages.clearOrder}</button>
      <div class="send-bar">
        <p id="quote-failed" class="notice danger" role="alert" hidden>${messages.quoteFailed}</p>
        <button id="send-order" class="button primary">
          ${renderIcon('whatsapp')} ${messages.sendOrder}
        </button>
      </div>
    </dialog>
    <template id="order-line">
      <li class="row">
        <div class="fill">
          <p class="line-name"></p>
          <p class="line-terms hint"></p>
          <p class="line-change"></p>
        </div>
      </li>
    </template>
    <template id="stepper">
      <span class="stepper">
        <button aria-label="${messages.remove}">${renderIcon('minus')}</button>
        <output></output>
        <button aria-label="${messages.add}">${renderIcon('plus')}</button>
      </span>
    </template>
    ${ORDER_SCRIPT_ELEMENT}`;
}
