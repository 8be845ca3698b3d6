import { findPaymentViolation } from '@dev/providers/certification/paymentRules';
import { buildSampleComplement } from '@dev/sat/relatedSamples';
import { buildInvoiceDetails, buildTestHeader, TEST_ISSUER } from '@dev/sat/testInvoices';
import { createTestSeal } from '@dev/sat/testSeal';
import { createRandom } from '@dev/seed/random';
import { createDeferredShop } from '@test/deferredShop';

import { buildSealedXml } from './cfdiXml';
import { openSeal } from './seal';
import { parseXml } from './xml';

const seal = openSeal(createTestSeal(TEST_ISSUER.rfc));

/** The XML of the last of up to three payments, of a sale with random prices and taxes. */
function buildRandomComplement(seed: number) {
  const random = createRandom(seed);
  const products = Array.from({ length: 4 }, () => ({
    priceCents: 1000 + random.getInteger(50_000),
    taxRate: random.pickValue(['iva16', 'iva8', 'iva0', 'exempt']),
    iepsBasisPoints: random.pickValue([0, 800, 2650]),
  }));
  const sale = createDeferredShop().addCreditSale(products);
  const details = buildInvoiceDetails({
    itemizesIeps: random.pickValue([true, false]),
    withholdsIsr: random.pickValue([true, false]),
  });
  const limitCents = random.pickValue([5, Math.floor(sale.totalCents / 3)]);
  const paymentsCents = Array.from(
    { length: 1 + random.getInteger(3) },
    () => 1 + random.getInteger(limitCents),
  );
  const content = { kind: 'named', ...details } as const;
  const cfdi = buildSampleComplement(buildTestHeader(seal, TEST_ISSUER), {
    content,
    sale,
    paymentsCents,
  });
  return buildSealedXml(cfdi, seal).xml;
}

test("complements of random sales and payments meet SAT's arithmetic rules", () => {
  const seeds = Array.from({ length: 150 }, (_, index) => index + 1);

  const failingSeeds = seeds.filter((seed) =>
    findPaymentViolation(parseXml(buildRandomComplement(seed))),
  );

  expect(failingSeeds).toEqual([]);
});

test('the fake provider refuses a remaining balance that does not follow from the payment', () => {
  const xml = buildRandomComplement(1).replace(
    /ImpSaldoInsoluto="[^"]*"/,
    'ImpSaldoInsoluto="0.01"',
  );

  expect(findPaymentViolation(parseXml(xml))).toBe('CRP20217');
});
