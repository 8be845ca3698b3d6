import { buildWhatsAppUrl } from '@marchante/domain';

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
    <dialog id="order" data-slug="${slug}" aria-labelledby="order-title">
      <form method="dialog" class="row">
        <h2 id="order-title" class="fill">${messages.orderTitle}</h2>
        <button class="icon-button" aria-label="${messages.close}">${renderIcon('close')}</button>
      </form>
      <ul id="order-lines"></ul>
      <p class="row total">
        <span id="total-label" class="fill">${messages.estimatedTotal}</span>
        <span class="order-total"></span>
      </p>
      <p class="hint">${messages.orderHint}</p>
      <a id="send-order" class="button primary" href="${chatUrl}">
        ${renderIcon('whatsapp')} ${messages.sendOrder}
      </a>
      <button id="clear-order" class="button plain">${messages.clearOrder}</button>
    </dialog>
    <template id="stepper">
      <span class="stepper">
        <button aria-label="${messages.remove}">${renderIcon('minus')}</button>
        <output></output>
        <button aria-label="${messages.add}">${renderIcon('plus')}</button>
      </span>
    </template>
    ${ORDER_SCRIPT_ELEMENT}`;
}
