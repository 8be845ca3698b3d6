import { randomUUID, type X509Certificate } from 'node:crypto';

import {
  customerTaxDetailsSchema,
  getInvoicePeriod,
  issuerDetailsSchema,
  toCents,
  toInvoicedSale,
  type Cfdi,
  type NamedInvoiceContent,
  type SalesContent,
  type NamedInvoiceDetails,
  type Periodicity,
} from '@marchante/domain';

import { buildSampleComplement, buildSampleCreditNote } from './relatedSamples';
import { buildInvoiceDetails, buildTestHeader, sealTestCfdi, TEST_ISSUER } from './testInvoices';
import { createTestSeal } from './testSeal';
import { buildSealedXml, type SealedXml } from '../../functions/src/invoices/cfdi/cfdiXml';
import { openSeal } from '../../functions/src/invoices/cfdi/seal';
import { addLayaway } from '../memory/layaways';
import { MemoryStore } from '../memory/MemoryStore';
import type { LineOptions, ProductOptions } from '../memory/payloads';

export interface SampleInvoice extends SealedXml {
  name: string;
  cfdi: Cfdi;
  certificate: X509Certificate;
}

const ISSUER = issuerDetailsSchema.parse({
  ...TEST_ISSUER,
  rfc: 'ÑU&A800315AB1',
  legalName: 'Ana Ñúñez <"La Güera"> & hijas | Centro',
  taxRegime: '626',
});

const RECEIVER = customerTaxDetailsSchema.parse({
  rfc: 'ñ&e 150620-kt4',
  legalName: "  Peña &   O'Hara <Mayoreo>|Norte, S.A. de C.V.",
  taxRegime: '601',
  zip: '64000',
  cfdiUse: 'G03',
});

function buildSales(store: MemoryStore) {
  const shiftId = store.openShift();
  const buildLine = (product: ProductOptions, line: Omit<LineOptions, 'product'> = {}) => ({
    ...line,
    product: store.addProduct(product),
  });
  const mixedSale = store.addSale({
    shiftId,
    lines: [
      buildLine(
        {
          name: 'Piña & coco <600 ml> | fría\t🍍',
          priceCents: 1850,
          taxRate: 'iva16',
          satProductKey: '50202306',
        },
        { quantityMilli: 3000, discountCents: 550 },
      ),
      buildLine({ name: 'Jabón "Ñandú"', priceCents: 2500, taxRate: 'iva8' }),
      buildLine({ name: 'Jitomate', priceCents: 2290, baseUnit: 'kg' }, { quantityMilli: 350 }),
      buildLine({ name: 'Papas fritas', priceCents: 1700, iepsBasisPoints: 800 }),
      buildLine({ name: 'Cerveza', priceCents: 2400, taxRate: 'iva16', iepsBasisPoints: 2650 }),
      buildLine({ name: 'Bolsa de regalo', priceCents: 0 }),
    ],
  });
  const exemptSale = store.addSale({
    shiftId,
    method: 'card',
    lines: [buildLine({ name: 'Periódico', priceCents: 1500, taxRate: 'exempt' })],
  });
  const unpaidSale = {
    shiftId,
    customerId: store.addCustomer({ creditLimitCents: toCents(100_000) }),
    lines: [
      buildLine({ name: 'Detergente', priceCents: 25_550, taxRate: 'iva16' }),
      buildLine({ name: 'Frijol', priceCents: 14_450, taxRate: 'iva0' }),
    ],
  };
  const creditSale = store.addSale({ ...unpaidSale, method: 'credit' });
  const amountCents = toCents(10_000);
  const layawayId = addLayaway(store, {
    ...unpaidSale,
    payments: [
      { method: 'cash', amountCents, tenderedCents: amountCents, reference: null, chargeId: null },
    ],
  });
  const layaway = toInvoicedSale(store.requireDocument('layaways', layawayId));
  return { mixedSale, exemptSale, creditSale, layaway };
}

const buildNamedContent = (details: Partial<NamedInvoiceDetails> = {}): NamedInvoiceContent => ({
  kind: 'named',
  ...buildInvoiceDetails({ receiver: RECEIVER, ...details }),
});

/** One sealed document of each shape that the app can write, with markup and `|` in every name. */
export function buildSampleInvoices(): SampleInvoice[] {
  const store = new MemoryStore();
  const { mixedSale, exemptSale, creditSale, layaway } = buildSales(store);
  const sales = [mixedSale, exemptSale];
  const seal = openSeal(createTestSeal(ISSUER.rfc));
  const buildGlobalContent = (periodicity: Periodicity): SalesContent => ({
    kind: 'global',
    period: getInvoicePeriod({ periodicity, date: exemptSale.businessDate }),
    partNumber: 1,
    unlistedTaxRates: [],
  });

  const variants = {
    named: { content: buildNamedContent() },
    'named-ieps': { content: buildNamedContent({ itemizesIeps: true }) },
    'named-withholding': { content: buildNamedContent({ withholdsIsr: true }) },
    'named-exempt': { content: buildNamedContent(), sales: [exemptSale] },
    'named-replacement': { content: buildNamedContent(), replacedUuid: randomUUID() },
    deferred: { content: buildNamedContent(), sales: [creditSale] },
    'deferred-layaway': { content: buildNamedContent(), sales: [layaway] },
    'global-daily': { content: buildGlobalContent('daily') },
    'global-bimonthly': {
      content: buildGlobalContent('bimonthly'),
      issuer: { ...ISSUER, taxRegime: '621' },
    },
  };
  const header = buildTestHeader(seal, ISSUER);
  const buildCreditNote = (content: SalesContent, sale = mixedSale) =>
    buildSampleCreditNote(header, { content, sale, store });
  const buildComplement = (paymentsCents: number[], sale = creditSale, details = {}) =>
    buildSampleComplement(header, { content: buildNamedContent(details), sale, paymentsCents });
  const relatedCfdis = {
    'credit-note': buildCreditNote(buildNamedContent()),
    'credit-note-withholding': buildCreditNote(buildNamedContent({ withholdsIsr: true })),
    'credit-note-global': buildCreditNote(buildGlobalContent('daily')),
    'credit-note-unpaid': buildCreditNote(buildNamedContent(), creditSale),
    'payment-first': buildComplement([15_000]),
    'payment-second': buildComplement([15_000, 25_000]),
    'payment-ieps': buildComplement([4321], mixedSale, { itemizesIeps: true }),
    'payment-withholding': buildComplement([4321], mixedSale, { withholdsIsr: true }),
    'payment-exempt': buildComplement([500], exemptSale),
  };

  return [
    ...Object.entries(variants).map(([name, variant]) => ({
      name,
      ...sealTestCfdi({ store, sales, seal, issuer: ISSUER, ...variant }),
    })),
    ...Object.entries(relatedCfdis).map(([name, cfdi]) => ({
      name,
      cfdi,
      ...buildSealedXml(cfdi, seal),
    })),
  ].map((sample) => ({ ...sample, certificate: seal.certificate }));
}
