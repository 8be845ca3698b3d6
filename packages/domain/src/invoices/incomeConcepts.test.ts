import { addPromotion } from '@dev/memory/promotions';
import { buildRoundedCash, createPricingShop } from '@test/pricingShop';

import { buildGlobalConcepts, buildNamedConcepts, calculateInvoiceTotals } from './concepts';
import { getSaleInvoicingError } from './invoiceableSales';

let shop, sale;
const buildConcepts = () => buildNamedConcepts([sale], {}, shop.store);

beforeEach(() => {
  shop = createPricingShop();
  const { store } = shop;
  const product = store.addProduct({
    name: 'Refresco',
    priceCents: 1014,
    depositCents: 500,
    taxRate: 'iva0',
  });
  const topUp = store.addProduct({
    name: 'Recarga',
    priceCents: 232,
    isBillPayment: true,
    taxRate: 'iva16',
  });
  const lines = [
    { product, quantityMilli: 4000, promotions: [addPromotion(store, { product })] },
    { product: topUp, principalCents: 5000 },
  ];
  sale = shop.addSale({ lines, payments: [buildRoundedCash(10_746)] });
});

test('an invoice has the goods, with their promotion as a discount, and the commission', () => {
  expect(buildConcepts()).toMatchObject([
    { description: 'Refresco', amountCents: 4056, discountCents: 542 },
    { description: 'Comisión por Recarga', amountCents: 200, transfers: [{ amountCents: 32 }] },
  ]);
});

test('its total has no deposit, principal or rounding', () => {
  expect(calculateInvoiceTotals(buildConcepts()).totalCents).toBe(3746);
});

test("the global invoice's total has none either", () => {
  expect(calculateInvoiceTotals(buildGlobalConcepts([sale])).totalCents).toBe(3746);
});

test('a top-up with no commission cannot be invoiced', () => {
  const product = shop.store.addProduct({ priceCents: 0, isBillPayment: true });
  const topUpSale = shop.addSale({ lines: [{ product, principalCents: 5000 }] });
  expect(getSaleInvoicingError([topUpSale], null)).toBe('sale_not_invoiceable');
});
