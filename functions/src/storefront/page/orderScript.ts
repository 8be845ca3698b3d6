/**
 * Runs in the shopper's browser. It keeps the order in sessionStorage across the store's pages, and has the server
 * quote it after each change and again before sending. It holds no store data, so one hash admits it, and it sets text only.
 */
export const ORDER_SCRIPT = String.raw`
const QUOTE_DEBOUNCE_MS = 300;
const QUOTE_TIMEOUT_MS = 15000;
const getElement = (id) => document.getElementById(id);
const cloneTemplate = (id) => getElement(id).content.firstElementChild.cloneNode(true);
const dialog = getElement('order');
const language = document.documentElement.lang;
const storageKey = 'orderLines/' + dialog.dataset.slug;
// By offer id: { id, name, terms, unit, quantity, language, change, isUnavailable }.
// The text in "change" stays until the shopper has closed the dialog that shows it.
let lines = new Map();
let quoteTimer;
let latestRequestId = 0;

// A browser that blocks storage throws on access. The order then lasts for one page.
function loadLines() {
  try {
    lines = new Map(JSON.parse(sessionStorage.getItem(storageKey)));
  } catch {}
}

function saveLines() {
  try {
    sessionStorage.setItem(storageKey, JSON.stringify([...lines]));
  } catch {}
}

const listOrderedLines = () => [...lines.values()].filter((line) => !line.isUnavailable);
const formatQuantity = ({ quantity, unit }) => (unit ? quantity + ' ' + unit : String(quantity));

function changeQuantity(offer, direction) {
  if (!lines.has(offer.id) && lines.size >= Number(dialog.dataset.maxLineCount)) {
    getElement('order-full').hidden = false;
    return showOrder();
  }
  const line = lines.get(offer.id) ?? { ...offer, language, quantity: 0 };
  if (line.isUnavailable) return showOrder();
  const step = offer.unit ? 0.5 : 1;
  const quantity = Math.min(line.quantity + direction * step, dialog.dataset.maxQuantity);
  if (quantity > 0) lines.set(offer.id, { ...line, quantity });
  else lines.delete(offer.id);
  saveLines();
  renderOrder();
  scheduleQuote();
}

function createStepper(offer) {
  const stepper = cloneTemplate('stepper');
  stepper.dataset.offerId = offer.id;
  stepper.querySelectorAll('button').forEach((button, index) => {
    button.setAttribute('aria-label', button.getAttribute('aria-label') + ' ' + offer.name);
    button.onclick = () => changeQuantity(offer, index === 0 ? -1 : 1);
  });
  return stepper;
}

function createLineElement(line) {
  const element = cloneTemplate('order-line');
  element.querySelector('.line-name').textContent = line.name;
  element.querySelector('.line-change').textContent = line.change ?? '';
  element.classList.toggle('unavailable', Boolean(line.isUnavailable));
  if (line.isUnavailable) return element;
  element.querySelector('.line-terms').textContent = line.terms;
  element.append(createStepper(line));
  return element;
}

function renderLines() {
  getElement('order-lines').replaceChildren(...[...lines.values()].map(createLineElement));
  getElement('order-changed').hidden = ![...lines.values()].some((line) => line.change);
  renderOrder();
}

function renderOrder() {
  const orderedCount = listOrderedLines().length;
  for (const stepper of document.querySelectorAll('.stepper')) {
    const line = lines.get(stepper.dataset.offerId);
    const isOrdered = Boolean(line && !line.isUnavailable);
    stepper.classList.toggle('active', isOrdered);
    stepper.querySelector('output').textContent = isOrdered ? formatQuantity(line) : '';
  }
  getElement('line-count').textContent = orderedCount;
  getElement('open-chat').hidden = lines.size > 0;
  getElement('show-order').hidden = lines.size === 0;
  getElement('send-order').hidden = orderedCount === 0;
  if (lines.size === 0) dialog.close();
}

function renderTotal({ total, notes }) {
  for (const element of document.querySelectorAll('.order-total')) {
    element.textContent = total;
    element.ariaBusy = false;
  }
  getElement('total-notes').textContent = notes.join(' ');
}

// Returns whether the store changed any line.
function applyQuote({ offers, unavailableOffers }) {
  let hasChanges = unavailableOffers.length > 0;
  for (const { id, reason } of unavailableOffers)
    Object.assign(lines.get(id), { isUnavailable: true, change: reason });
  for (const offer of offers) {
    const line = lines.get(offer.id);
    // The wording of the terms also differs between languages.
    const isRepriced = line.terms !== offer.terms && line.language === language;
    const previous = [line.name !== offer.name && line.name, isRepriced && line.terms].filter(Boolean);
    if (previous.length > 0) {
      line.change = dialog.dataset.previousLabel + ' ' + previous.join(' · ');
      hasChanges = true;
    }
    Object.assign(line, offer, { language });
  }
  saveLines();
  return hasChanges;
}

async function fetchQuote() {
  const orderText = listOrderedLines().map((line) => line.quantity + 'x' + line.id).join('-');
  const controller = new AbortController();
  setTimeout(() => controller.abort(), QUOTE_TIMEOUT_MS);
  const response = await fetch('?lang=' + language + '&quote=' + orderText, { signal: controller.signal });
  if (!response.ok) throw new Error('The quote request returned status ' + response.status);
  return response.json();
}

// Resolves with the quote only when it confirms the order as the shopper has seen it.
async function refreshQuote() {
  clearTimeout(quoteTimer);
  const requestId = ++latestRequestId;
  if (listOrderedLines().length === 0) return renderTotal({ total: '', notes: [] });
  const quote = await fetchQuote().catch(console.warn);
  if (requestId !== latestRequestId) return;
  getElement('quote-failed').hidden = Boolean(quote);
  renderTotal(quote ?? { total: '', notes: [] });
  if (!quote || !applyQuote(quote)) return quote;
  renderLines();
  dialog.scrollTop = 0;
}

function scheduleQuote() {
  latestRequestId++;
  clearTimeout(quoteTimer);
  quoteTimer = setTimeout(refreshQuote, QUOTE_DEBOUNCE_MS);
  for (const element of document.querySelectorAll('.order-total')) element.ariaBusy = true;
}

function showOrder() {
  renderLines();
  if (!dialog.open) dialog.showModal();
  refreshQuote();
}

async function sendOrder() {
  const button = getElement('send-order');
  button.ariaBusy = button.disabled = true;
  const quote = await refreshQuote();
  button.ariaBusy = button.disabled = false;
  if (!quote) return;
  const orderUrl = location.origin + location.pathname + '?order=' + quote.orderText;
  const text = ['', ...quote.messageLines, orderUrl].join('\n');
  location.assign(getElement('open-chat').href + encodeURIComponent(text));
}

getElement('show-order').onclick = showOrder;
getElement('send-order').onclick = sendOrder;
getElement('clear-order').onclick = () => {
  lines.clear();
  dialog.close();
  scheduleQuote();
};
dialog.onclose = () => {
  lines = new Map(listOrderedLines().map(({ change, ...line }) => [line.id, line]));
  getElement('order-full').hidden = true;
  saveLines();
  renderOrder();
};
for (const element of document.querySelectorAll('[data-name]'))
  element.append(createStepper({ ...element.dataset }));

const selectedChip = document.querySelector('.chips [aria-current=true]');
if (selectedChip) selectedChip.parentElement.scrollLeft = selectedChip.offsetLeft - 64;

// Also fires when the back button restores this page with an older order.
addEventListener('pageshow', () => {
  loadLines();
  renderOrder();
  refreshQuote();
});
`;
