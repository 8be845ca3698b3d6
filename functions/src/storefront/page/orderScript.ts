/**
 * Runs in the shopper's browser. It keeps the order in sessionStorage across the store's pages and writes
 * it into the WhatsApp link. It holds no store data, so one hash admits it, and it sets text only.
 */
export const ORDER_SCRIPT = String.raw`
const getElement = (id) => document.getElementById(id);
const dialog = getElement('order');
const storageKey = 'order/' + dialog.dataset.slug;
const money = new Intl.NumberFormat('es-MX', { style: 'currency', currency: 'MXN' });
const offerElements = [...document.querySelectorAll('[data-name]')];
// By offer id: { id, name, priceCents, unit, quantity }. priceCents is empty for an open price.
let lines = new Map();

// A browser that blocks storage throws on access. The order then lasts for one page.
function loadLines() {
  try {
    lines = new Map(JSON.parse(sessionStorage.getItem(storageKey)));
  } catch {}
  for (const { dataset } of offerElements) {
    if (lines.has(dataset.id)) Object.assign(lines.get(dataset.id), dataset);
  }
}

function saveLines() {
  try {
    sessionStorage.setItem(storageKey, JSON.stringify([...lines]));
  } catch {}
}

const formatQuantity = ({ quantity, unit }) => (unit ? quantity + ' ' + unit : String(quantity));
const calculateTotal = (line) => Math.round(line.priceCents * line.quantity);

function changeQuantity(offer, direction) {
  const step = offer.unit ? 0.5 : 1;
  const quantity = (lines.get(offer.id)?.quantity ?? 0) + direction * step;
  if (quantity > 0) lines.set(offer.id, { ...offer, quantity });
  else lines.delete(offer.id);
  saveLines();
  renderOrder();
}

function createStepper(offer) {
  const stepper = getElement('stepper').content.firstElementChild.cloneNode(true);
  stepper.dataset.offerId = offer.id;
  stepper.querySelectorAll('button').forEach((button, index) => {
    button.setAttribute('aria-label', button.getAttribute('aria-label') + ' ' + offer.name);
    button.onclick = () => changeQuantity(offer, index === 0 ? -1 : 1);
  });
  return stepper;
}

function createLineElement(line) {
  const element = Object.assign(document.createElement('li'), { className: 'row' });
  const name = Object.assign(document.createElement('span'), { className: 'fill' });
  name.textContent = line.name;
  element.append(name, createStepper(line));
  return element;
}

function buildOrderUrl(total) {
  const text = [
    '',
    ...[...lines.values()].map((line) => formatQuantity(line) + ' × ' + line.name),
    getElement('total-label').textContent + ': ' + total,
  ].join('\n');
  return getElement('open-chat').href + encodeURIComponent(text);
}

function renderOrder() {
  for (const stepper of document.querySelectorAll('.stepper')) {
    const line = lines.get(stepper.dataset.offerId);
    stepper.classList.toggle('active', Boolean(line));
    stepper.querySelector('output').textContent = line ? formatQuantity(line) : '';
  }
  const totalCents = [...lines.values()].reduce((sum, line) => sum + calculateTotal(line), 0);
  const total = money.format(totalCents / 100);
  for (const element of document.querySelectorAll('.order-total')) element.textContent = total;
  getElement('line-count').textContent = lines.size;
  getElement('open-chat').hidden = lines.size > 0;
  getElement('show-order').hidden = lines.size === 0;
  getElement('send-order').href = buildOrderUrl(total);
  if (lines.size === 0) dialog.close();
}

getElement('show-order').onclick = () => {
  getElement('order-lines').replaceChildren(...[...lines.values()].map(createLineElement));
  renderOrder();
  dialog.showModal();
};
getElement('clear-order').onclick = () => {
  lines.clear();
  saveLines();
  renderOrder();
};
for (const element of offerElements) element.append(createStepper({ ...element.dataset }));

const selectedChip = document.querySelector('.chips [aria-current=true]');
if (selectedChip) selectedChip.parentElement.scrollLeft = selectedChip.offsetLeft - 64;

// Also fires when the back button restores this page with an older order.
addEventListener('pageshow', () => {
  loadLines();
  renderOrder();
});
`;
