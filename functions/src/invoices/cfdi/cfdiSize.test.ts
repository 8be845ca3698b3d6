import { MemoryStore } from '@dev/memory/MemoryStore';
import { sealTestCfdi, TEST_ISSUER } from '@dev/sat/testInvoices';
import { createTestSeal } from '@dev/sat/testSeal';
import { getInvoicePeriod, MAX_CFDI_BYTE_COUNT, takeFittingSales } from '@marchante/domain';

import { openSeal } from './seal';

const seal = openSeal(createTestSeal(TEST_ISSUER.rfc));
const content = {
  kind: 'global',
  period: getInvoicePeriod({ periodicity: 'monthly', date: '2026-12-01' }),
};

test.each([
  ['small sales of one rate', [{ priceCents: 100 }], 0],
  [
    'large discounted sales of four taxes',
    [
      { priceCents: 99_999_900, taxRate: 'iva16', iepsBasisPoints: 2650 },
      { priceCents: 99_999_900, iepsBasisPoints: 800 },
    ],
    50_000_000,
  ],
])(
  'a full global invoice of %s is within the size limit, and not far below it',
  (_name, products, discountCents) => {
    const store = new MemoryStore();
    const lines = products.map((product) => ({
      product: store.addProduct(product),
      discountCents,
    }));
    const sale = {
      ...store.addSale({ shiftId: store.openShift(), lines }),
      receiptNumber: 'ABCD-1234567',
    };

    const { xml } = sealTestCfdi({
      store,
      seal,
      content,
      sales: takeFittingSales(Array(3000).fill(sale)),
    });

    expect(Buffer.byteLength(xml)).toBeLessThanOrEqual(MAX_CFDI_BYTE_COUNT);
    expect(Buffer.byteLength(xml)).toBeGreaterThan(MAX_CFDI_BYTE_COUNT * 0.75);
  },
);
