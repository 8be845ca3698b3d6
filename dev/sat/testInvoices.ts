import { randomInt, randomUUID } from 'node:crypto';

import {
  buildCfdi,
  DAY_MS,
  getLocalDateTime,
  PROFILE_ID,
  type CfdiHeader,
  type CustomerTaxDetails,
  type IssuerDetails,
  type NamedInvoiceDetails,
  type SalesContent,
  type StoreDocument,
} from '@marchante/domain';

import { buildSealedXml } from '../../functions/src/invoices/cfdi/cfdiXml';
import { getCertificateNumber, type Seal } from '../../functions/src/invoices/cfdi/seal';
import type { ItemOptions, MemoryStore } from '../memory/MemoryStore';

export const TEST_ISSUER: IssuerDetails = {
  rfc: 'MUPG800315AB1',
  legalName: 'GUADALUPE MUÑOZ PÉREZ',
  taxRegime: '612',
  zip: '06600',
  series: 'F',
};

export const TEST_RECEIVER: CustomerTaxDetails = {
  rfc: 'FME150620KT4',
  legalName: 'FONDA DEL MERCADO',
  taxRegime: '601',
  zip: '06700',
  cfdiUse: 'G01',
};

/** The fake certification server keeps its behavior and stamps per RFC, so each test takes its own. */
export const createIssuerRfc = () =>
  `MUPG${randomInt(10, 100)}03${randomInt(10, 29)}${randomInt(100, 1000)}`;

export const buildInvoiceDetails = (
  fields: Partial<NamedInvoiceDetails> = {},
): NamedInvoiceDetails => ({
  customerId: null,
  receiver: TEST_RECEIVER,
  paymentForm: '01',
  itemizesIeps: false,
  withholdsIsr: false,
  unlistedTaxRates: [],
  ...fields,
});

/** Sets the profile's issuer without a seal key, so requests are accepted but cannot be stamped. */
export function setTestIssuer(store: MemoryStore, fields: Partial<IssuerDetails> = {}): void {
  store.setDocument('profile', PROFILE_ID, {
    issuer: {
      ...TEST_ISSUER,
      ...fields,
      certificateNumber: '30001000000500003416',
      certificateExpiresAtMs: Date.now() + 900 * DAY_MS,
    },
  });
}

/** Returns the id of the new draft. */
export function addInvoice(
  store: MemoryStore,
  sales: { id: string }[],
  details: Partial<NamedInvoiceDetails> = {},
  options?: ItemOptions,
): string {
  const payload = {
    details: buildInvoiceDetails(details),
    saleIds: sales.map((sale) => sale.id),
    replacedInvoiceId: null,
  };
  return store.applyItem('invoice.create', randomUUID(), payload, options);
}

/** Writes what the server does once the provider has stamped the invoice. */
export function markStamped(store: MemoryStore, invoiceId: string, folio = 1): void {
  store.setDocument('invoices', invoiceId, {
    status: 'stamped',
    number: { series: TEST_ISSUER.series, folio },
    stamp: {
      uuid: randomUUID().toUpperCase(),
      stampedAtMs: store.requireDocument('invoices', invoiceId).createdAtMs,
      issuerRfc: TEST_ISSUER.rfc,
    },
  });
}

export const TEST_TIMEZONE = 'America/Mexico_City';

export const buildTestHeader = (seal: Seal, issuer: IssuerDetails): CfdiHeader => ({
  issuer,
  replacedUuid: null,
  series: issuer.series,
  folio: 1,
  issuedAt: getLocalDateTime({ timestampMs: Date.now(), timezone: TEST_TIMEZONE }),
  certificateNumber: getCertificateNumber(seal.certificate),
});

interface TestCfdiOptions {
  store: MemoryStore;
  sales: StoreDocument<'sales'>[];
  seal: Seal;
  content?: SalesContent;
  issuer?: IssuerDetails;
  replacedUuid?: string | null;
}

/** Builds and seals an invoice with the functions' code, without Firestore. */
export function sealTestCfdi({
  store,
  sales,
  seal,
  content = { kind: 'named', ...buildInvoiceDetails() },
  issuer = TEST_ISSUER,
  replacedUuid = null,
}: TestCfdiOptions) {
  const header = { ...buildTestHeader(seal, issuer), replacedUuid };
  const cfdi = buildCfdi(header, content, sales, store);
  return { cfdi, ...buildSealedXml(cfdi, seal) };
}
