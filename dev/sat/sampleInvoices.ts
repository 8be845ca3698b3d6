import { randomUUID, type X509Certificate } from 'node:crypto';

import {
  customerTaxDetailsSchema,
  getInvoicePeriod,
  issuerDetailsSchema,
  type InvoiceContent,
  type NamedInvoiceDetails,
  type Periodicity,
} from '@marchante/domain';

import { buildInvoiceDetails, sealTestCfdi, TEST_ISSUER } from './testInvoices';
import { createTestSeal } from './testSeal';
import type { SealedXml } from '../../functions/src/invoices/cfdi/cfdiXml';
import { openSeal } from '../../functions/src/invoices/cfdi/seal';
import { MemoryStore } from '../memory/MemoryStore';
import type { LineOptions, ProductOptions } from '../memory/payloads';

export interface SampleInvoice extends SealedXml {
  name: string;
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
  return { sales: [mixedSale, exemptSale], exemptSale };
}

const buildNamedContent = (details: Partial<NamedInvoiceDetails> = {}): InvoiceContent => ({
  kind: 'named',
  ...buildInvoiceDetails({ receiver: RECEIVER, ...details }),
});

/** One sealed invoice of each shape that the app can write, with markup and `|` in every name. */
export function buildSampleInvoices(): SampleInvoice[] {
  const store = new MemoryStore();
  const { sales, exemptSale } = buildSales(store);
  const seal = openSeal(createTestSeal(ISSUER.rfc));
  const buildGlobalContent = (periodicity: Periodicity): InvoiceContent => ({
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
    'global-daily': { content: buildGlobalContent('daily') },
    'global-bimonthly': {
      content: buildGlobalContent('bimonthly'),
      issuer: { ...ISSUER, taxRegime: '621' },
    },
  };
  return Object.entries(variants).map(([name, variant]) => ({
    ...sealTestCfdi({ store, sales, seal, issuer: ISSUER, ...variant }),
    name,
    certificate: seal.certificate,
  }));
}
