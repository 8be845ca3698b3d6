import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

import {
  addCartEntry,
  calculateCartTotal,
  createEmptyCart,
  removeCartEntry,
  saveCartEntry,
} from './cart';
import { dropOutgrownDiscounts, revertCartEdit } from './cartDiscounts';
import { buildProductLine, setLinePresentation, setLineQuantity } from './cartEntry';
import { getPresentations } from '../shapes/product';

const TWENTY_OFF = { type: 'amount', amountCents: 2000 };
const water = new MemoryStore().addProduct({
  priceCents: 1000,
  otherPresentations: [{ kind: 'box', factorMilli: 24_000, priceCents: 20_000 }],
});
const [piece, box] = getPresentations(water);

const buildLine = (presentation, fields = {}) => ({
  ...buildProductLine(randomUUID(), water, presentation),
  ...fields,
});
const buildCart = (lines, discount = null) => ({
  ...createEmptyCart(randomUUID()),
  lines,
  discount,
});

function editFirstLine(before, editLine) {
  return dropOutgrownDiscounts(before, saveCartEntry(before, editLine(before.lines[0])));
}

describe("a line's amount discount", () => {
  const fivePieces = buildCart([buildLine(piece, { quantityMilli: 5000, discount: TWENTY_OFF })]);

  test('is removed when its box becomes a piece', () => {
    const before = buildCart([buildLine(box, { discount: TWENTY_OFF })]);
    const { cart, droppedCents } = editFirstLine(before, (line) =>
      setLinePresentation(line, piece),
    );
    expect([calculateCartTotal(cart), droppedCents]).toEqual([1000, 2000]);
  });

  test('is removed when the line shrinks to it', () => {
    const { cart } = editFirstLine(fivePieces, (line) => setLineQuantity(line, 2000));
    expect(calculateCartTotal(cart)).toBe(2000);
  });

  test('stays while the line is larger', () => {
    const { cart } = editFirstLine(fivePieces, (line) => setLineQuantity(line, 3000));
    expect(calculateCartTotal(cart)).toBe(1000);
  });

  test('can be given for the whole line', () => {
    const discount = { type: 'amount', amountCents: 5000 };
    const { cart } = editFirstLine(fivePieces, (line) => ({ ...line, discount }));
    expect(calculateCartTotal(cart)).toBe(0);
  });
});

test('a percentage follows its line to another presentation', () => {
  const before = buildCart([buildLine(box, { discount: { type: 'percent', basisPoints: 1000 } })]);
  const { cart } = editFirstLine(before, (line) => setLinePresentation(line, piece));
  expect(calculateCartTotal(cart)).toBe(900);
});

describe("the sale's amount discount", () => {
  const before = buildCart([buildLine(box), buildLine(piece)], TWENTY_OFF);
  const after = dropOutgrownDiscounts(before, removeCartEntry(before, before.lines[0].id)).cart;

  test('is removed when the sale shrinks below it', () => {
    expect(calculateCartTotal(after)).toBe(1000);
  });

  test('is restored with its line, which keeps a later scan', () => {
    const later = addCartEntry(after, buildLine(piece));
    expect(calculateCartTotal(revertCartEdit(later, { before, after }))).toBe(20_000);
  });
});
