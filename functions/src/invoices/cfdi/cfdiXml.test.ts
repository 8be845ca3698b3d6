import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { findAmountViolation } from '@dev/providers/certification/amountRules';
import { FakeCertifier } from '@dev/providers/certification/FakeCertifier';
import {
  buildInvoiceDetails,
  sealTestCfdi,
  TEST_ISSUER,
  TEST_RECEIVER,
} from '@dev/sat/testInvoices';
import { createTestSeal } from '@dev/sat/testSeal';
import {
  buildInvoicePage,
  buildVerificationUrl,
  calculateLineRefund,
  calculateLineTotal,
  getInvoicePeriod,
  parseMoney,
} from '@marchante/domain';
import fc from 'fast-check';

import { readStamp } from './cfdiXml';
import { openSeal } from './seal';
import { findElements, getAttribute, parseXml } from './xml';

const seal = openSeal(createTestSeal(TEST_ISSUER.rfc));
const certifier = new FakeCertifier();

const buildGlobalContent = (periodicity, date) => ({
  kind: 'global',
  period: getInvoicePeriod({ periodicity, date }),
});

describe('totals', () => {
  const lineArbitrary = fc.record({
    priceCents: fc.oneof(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 1, max: 999_999 })),
    quantityMilli: fc.integer({ min: 1, max: 60_000 }),
    taxRate: fc.constantFrom('iva16', 'iva8', 'iva0', 'exempt'),
    iepsBasisPoints: fc.constantFrom(0, 0, 800, 2650, 5300, 16_000),
    discountPercent: fc.constantFrom(0, 0, 5, 33, 100),
    returnedPercent: fc.constantFrom(0, 0, 0, 33, 100),
  });
  const salesArbitrary = fc.array(fc.array(lineArbitrary, { minLength: 1, maxLength: 8 }), {
    minLength: 1,
    maxLength: 4,
  });
  const contentArbitrary = fc.oneof(
    fc
      .record({ itemizesIeps: fc.boolean(), withholdsIsr: fc.boolean() })
      .map((options) => ({ kind: 'named', ...buildInvoiceDetails(options) })),
    fc.constant(buildGlobalContent('monthly', '2026-12-01')),
  );

  function returnGoods(store, sale, lineSpecs) {
    const lines = lineSpecs.flatMap(({ returnedPercent }, lineIndex) => {
      const line = sale.lines[lineIndex];
      const quantityMilli = Math.floor((line.quantityMilli * returnedPercent) / 100);
      const refundCents = calculateLineRefund(line, quantityMilli);
      return refundCents > 0 ? [{ lineIndex, quantityMilli, refundCents }] : [];
    });
    const cash = lines.reduce((sum, line) => sum + line.refundCents, 0);
    if (cash === 0) return;
    const payload = { saleId: sale.id, shiftId: sale.shiftId, lines, refunds: { cash } };
    store.applyItem('saleReturn.create', randomUUID(), payload);
  }

  function addSale(store, shiftId, lineSpecs) {
    const lines = lineSpecs.map(
      ({ priceCents, quantityMilli, taxRate, iepsBasisPoints, discountPercent }) => {
        const subtotalCents = calculateLineTotal({ unitPriceCents: priceCents, quantityMilli });
        return {
          product: store.addProduct({ baseUnit: 'kg', priceCents, taxRate, iepsBasisPoints }),
          quantityMilli,
          discountCents: Math.floor((subtotalCents * discountPercent) / 100),
        };
      },
    );
    // A sale needs a positive total, whatever the generated discounts are.
    const sale = store.addSale({
      shiftId,
      lines: [...lines, { product: store.addProduct({ priceCents: 1 }) }],
    });
    returnGoods(store, sale, lineSpecs);
    return store.requireDocument('sales', sale.id);
  }

  test("equal the sales' total less the withholding, within SAT's tolerances", () => {
    const property = fc.property(salesArbitrary, contentArbitrary, (saleSpecs, content) => {
      const store = new MemoryStore();
      const shiftId = store.openShift();
      const sales = saleSpecs.map((lineSpecs) => addSale(store, shiftId, lineSpecs));
      const expectedCents = sales.reduce(
        (sum, sale) => sum + sale.totalCents - sale.refundedCents,
        0,
      );

      const root = parseXml(sealTestCfdi({ store, sales, seal, content }).xml);

      const [taxes] = findElements(root, 'Impuestos');
      const withheldCents = parseMoney(getAttribute(taxes, 'TotalImpuestosRetenidos')) ?? 0;
      expect(parseMoney(getAttribute(root, 'Total')) + withheldCents).toBe(expectedCents);
      expect(findAmountViolation(root)).toBeUndefined();
    });
    fc.assert(property, { seed: 40, numRuns: 300 });
  });
});

function sealOneSale({ product = {}, ...options } = {}) {
  const store = new MemoryStore();
  const lines = [{ product: store.addProduct({ priceCents: 1200, taxRate: 'iva16', ...product }) }];
  const sales = [store.addSale({ shiftId: store.openShift(), lines })];
  return sealTestCfdi({ store, sales, seal, ...options });
}

const readAttribute = ({ xml }, path, name) =>
  getAttribute(findElements(parseXml(xml), path)[0], name);

function stampOneSale(options) {
  const { cfdi, xml, signature } = sealOneSale(options);
  return { ...cfdi, stamp: readStamp(certifier.stamp(xml), signature) };
}

test('the tolerance check refuses a tax that is two centavos off', () => {
  const xml = sealOneSale().xml.replace('Importe="1.66"', 'Importe="1.68"');

  expect(findAmountViolation(parseXml(xml))).toBe('CFDI40180');
});

test('the provider refuses a document that changed after sealing', () => {
  const xml = sealOneSale().xml.replace('FormaPago="01"', 'FormaPago="03"');

  expect(() => certifier.stamp(xml)).toThrow('El sello no corresponde');
});

test("keeps markup in a product's name as text", () => {
  const sealed = sealOneSale({ product: { name: 'Piña & "coco" <600 ml>' } });

  expect(readAttribute(sealed, 'Conceptos/Concepto', 'Descripcion')).toBe('Piña & "coco" <600 ml>');
});

test('omits the transferred total when every line is exempt', () => {
  expect(sealOneSale({ product: { taxRate: 'exempt' } }).xml).not.toContain(
    'TotalImpuestosTrasladados',
  );
});

test("gives a generic RFC the issuer's ZIP", () => {
  const receiver = { ...TEST_RECEIVER, rfc: 'XEXX010101000', taxRegime: '616', cfdiUse: 'S01' };
  const sealed = sealOneSale({ content: { kind: 'named', ...buildInvoiceDetails({ receiver }) } });

  expect(readAttribute(sealed, 'Receptor', 'DomicilioFiscalReceptor')).toBe(TEST_ISSUER.zip);
});

test.each([
  ['monthly', '12'],
  ['bimonthly', '18'],
])('a %s global invoice of December declares the months %s', (periodicity, monthsKey) => {
  const sealed = sealOneSale({ content: buildGlobalContent(periodicity, '2026-12-01') });

  expect(readAttribute(sealed, 'InformacionGlobal', 'Meses')).toBe(monthsKey);
});

test("refuses a provider's stamp over another document", () => {
  const stampedXml = certifier.stamp(sealOneSale().xml);
  const { signature } = sealOneSale({ product: { priceCents: 1300 } });

  expect(() => readStamp(stampedXml, signature)).toThrow('no TimbreFiscalDigital');
});

describe('the printed representation', () => {
  test("links to SAT's verification page", () => {
    const cfdi = stampOneSale();

    expect(buildVerificationUrl(cfdi)).toBe(
      'https://verificacfdi.facturaelectronica.sat.gob.mx/default.aspx' +
        `?id=${cfdi.stamp.uuid}&re=MUPG800315AB1&rr=FME150620KT4&tt=12.0&fe=${cfdi.stamp.issuerSeal.slice(-8)}`,
    );
  });

  test('escapes markup in names', () => {
    const cfdi = stampOneSale({ product: { name: '<img src=x>' } });

    expect(buildInvoicePage(cfdi, { storeName: '<img src=y>', qrSvg: '' })).not.toContain('<img');
  });
});
