import { MemoryStore } from '@dev/memory/MemoryStore';
import { addPromotion, removePromotion } from '@dev/memory/promotions';

import { buildListingCatalog } from './listings';
import { buildOrderEntries } from './orderCart';
import {
  buildAppOrderUrl,
  formatOrder,
  getOfferId,
  MAX_OFFER_LINE_COUNT,
  parseOrder,
  parseOrderUrl,
} from './orderLink';
import { quoteOrder } from './orderQuote';
import { applyCatalogChanges } from './publicProduct';
import { applyPromotionChanges } from './publicPromotion';
import { createPromotionLookup } from '../pricing/promotionLookup';
import { getPresentations } from '../shapes/product';

const OFFER_ID = '0123456789abcd';
const SIX_PACK = { kind: 'box', label: 'Six', factorMilli: 6000, priceCents: 11_000 };
const TODAY = '2027-01-12';

let store;
beforeEach(() => {
  store = new MemoryStore();
});

const addProduct = (options = {}) =>
  store.addProduct({ isPublished: true, stockMilli: 9000, ...options });

const buildOrderLine = (product, quantityMilli = 1000, presentationIndex = 0) => ({
  offerId: getOfferId(product.id, getPresentations(product)[presentationIndex]),
  quantityMilli,
});

function updatePresentation(product, index, fields) {
  const presentations = { [getPresentations(product)[index].id]: fields };
  store.applyItem('product.update', product.id, { details: {}, presentations, cost: null });
}

function quoteLines(...lines) {
  const changes = { products: store.getDocuments('products'), stock: store.getDocuments('stock') };
  const catalog = buildListingCatalog(
    applyCatalogChanges(new Map(), changes).values(),
    applyPromotionChanges(new Map(), store.getDocuments('promotions')).values(),
  );
  return quoteOrder(
    lines,
    catalog,
    createPromotionLookup(catalog.promotions, () => TODAY),
  );
}

describe('the link', () => {
  test('carries the store and the lines to the app', () => {
    const lines = [buildOrderLine(addProduct(), 12_000), buildOrderLine(addProduct(), 500)];
    const link = parseOrderUrl(buildAppOrderUrl({ slug: 'sol', orderText: formatOrder(lines) }));

    expect([link.slug, parseOrder(link.orderText)]).toEqual(['sol', lines]);
  });

  test('of a payment provider is not an order', () => {
    expect(parseOrderUrl('marchante://mercado-pago?status=approved')).toBeUndefined();
  });

  test.each([
    '',
    `2x${OFFER_ID.slice(0, -1)}`,
    `2x${OFFER_ID}-1`,
    `0x${OFFER_ID}`,
    `10000x${OFFER_ID}`,
    `1x${OFFER_ID}-2x${OFFER_ID}`,
  ])('with the order %j is invalid', (text) => {
    expect(parseOrder(text)).toBeUndefined();
  });

  test('with too many lines is invalid', () => {
    const lines = Array.from({ length: MAX_OFFER_LINE_COUNT + 1 }, (_, index) => ({
      offerId: String(index).padStart(14, '0'),
      quantityMilli: 1000,
    }));

    expect(parseOrder(formatOrder(lines))).toBeUndefined();
  });
});

describe('a quote', () => {
  test('takes the current price', () => {
    const product = addProduct({ priceCents: 2800 });
    updatePresentation(product, 0, { priceCents: 3000 });

    expect(quoteLines(buildOrderLine(product, 2000)).totalCents).toBe(6000);
  });

  test('applies a promotion as the counter does', () => {
    const product = addProduct({ priceCents: 1000 });
    addPromotion(store, { product });

    expect(quoteLines(buildOrderLine(product, 4000))).toMatchObject({
      totalCents: 3500,
      savingCents: 500,
    });
  });

  test('ignores a removed promotion', () => {
    const product = addProduct({ priceCents: 1000 });
    removePromotion(store, addPromotion(store, { product }).id);

    expect(quoteLines(buildOrderLine(product, 3000)).totalCents).toBe(3000);
  });

  test('ignores a promotion that has ended', () => {
    const product = addProduct({ priceCents: 1000 });
    addPromotion(store, { product, endDate: '2027-01-11' });

    expect(quoteLines(buildOrderLine(product, 3000)).totalCents).toBe(3000);
  });

  test.each([{ isPublished: false }, { stockMilli: 0 }])(
    'leaves out a product with %j',
    (options) => {
      const line = buildOrderLine(addProduct(options));

      expect(quoteLines(line)).toMatchObject({ lines: [], unavailableLines: [line] });
    },
  );

  test('leaves out a six-pack that was edited into a case', () => {
    const product = addProduct({ otherPresentations: [SIX_PACK] });
    updatePresentation(product, 1, { label: 'Caja', factorMilli: 24_000 });

    expect(quoteLines(buildOrderLine(product, 1000, 1)).lines).toEqual([]);
  });

  test('of only an open price has no total', () => {
    expect(
      quoteLines(buildOrderLine(addProduct({ isOpenPrice: true }))).totalCents,
    ).toBeUndefined();
  });
});

describe("an order's cart", () => {
  const buildEntries = (...lines) => buildOrderEntries(lines, store.getDocuments('products'));

  test('has the ordered presentation and quantity', () => {
    const product = addProduct({ otherPresentations: [SIX_PACK] });

    expect(buildEntries(buildOrderLine(product, 2000, 1)).entries).toMatchObject([
      { productId: product.id, presentationLabel: 'Six', quantityMilli: 2000 },
    ]);
  });

  test('includes a product that was hidden since', () => {
    expect(buildEntries(buildOrderLine(addProduct({ isPublished: false }))).entries).toHaveLength(
      1,
    );
  });

  test('names an archived product instead of selling it', () => {
    const line = buildOrderLine(addProduct({ name: 'Pan', isArchived: true }));

    expect(buildEntries(line)).toEqual({
      entries: [],
      missingLines: [{ ...line, productName: 'Pan' }],
    });
  });

  test('takes no fraction of a piece', () => {
    expect(buildEntries(buildOrderLine(addProduct(), 1500)).entries).toEqual([]);
  });
});
