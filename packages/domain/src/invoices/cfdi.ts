import {
  buildGlobalConcepts,
  buildNamedConcepts,
  calculateInvoiceTotals,
  type InvoiceConcept,
  type InvoiceTotals,
} from './concepts';
import { getMainPaymentForm } from './invoiceableSales';
import type { DocumentReader } from '../documents/types';
import { calculateNetTotal } from '../sales/refunds';
import type { CustomerTaxDetails } from '../shapes/customers';
import type { InvoiceContent, InvoicePeriod, Periodicity } from '../shapes/invoices';
import type { Sale } from '../shapes/sales';
import {
  GENERAL_PUBLIC_NAME,
  GENERAL_PUBLIC_RFC,
  isGenericRfc,
  NO_FISCAL_EFFECT_USE,
  NO_OBLIGATIONS_REGIME,
  type PaymentForm,
} from '../shapes/satCatalogs';
import type { Taxpayer } from '../shapes/taxDetails';

const PERIODICITY_KEYS: Record<Periodicity, string> = {
  daily: '01',
  weekly: '02',
  fortnightly: '03',
  monthly: '04',
  bimonthly: '05',
};

export interface CfdiHeader {
  series: string;
  folio: number;
  /** `YYYY-MM-DDTHH:mm:ss` in the store's timezone. */
  issuedAt: string;
  issuer: Taxpayer;
  certificateNumber: string;
  replacedUuid: string | null;
}

/** An income CFDI 4.0 in pesos, paid in full. Both the XML and the PDF are written from it. */
export interface Cfdi extends CfdiHeader {
  receiver: CustomerTaxDetails;
  paymentForm: PaymentForm;
  globalInformation: { periodicityKey: string; monthsKey: string; year: string } | null;
  concepts: InvoiceConcept[];
  totals: InvoiceTotals;
}

/** The certification provider's TimbreFiscalDigital. */
export interface CfdiStamp {
  uuid: string;
  stampedAt: string;
  providerRfc: string;
  issuerSeal: string;
  satCertificateNumber: string;
  satSeal: string;
  /** The stamp's own cadena original. */
  cadena: string;
}

export interface StampedCfdi extends Cfdi {
  stamp: CfdiStamp;
}

export const getReceiverRfc = (content: InvoiceContent) =>
  content.kind === 'named' ? content.receiver.rfc : GENERAL_PUBLIC_RFC;

function getGlobalInformation({ periodicity, endDate }: InvoicePeriod) {
  const month = Number(endDate.slice(5, 7));
  // Keys 13 to 18 are the six two-month periods.
  const monthsKey = periodicity === 'bimonthly' ? 12 + month / 2 : month;
  return {
    periodicityKey: PERIODICITY_KEYS[periodicity],
    monthsKey: String(monthsKey).padStart(2, '0'),
    year: endDate.slice(0, 4),
  };
}

function buildGlobalBody(period: InvoicePeriod, sales: readonly Sale[], issuer: Taxpayer) {
  const largestSale = sales.reduce((largest, sale) =>
    calculateNetTotal(sale) > calculateNetTotal(largest) ? sale : largest,
  );
  return {
    receiver: {
      rfc: GENERAL_PUBLIC_RFC,
      legalName: GENERAL_PUBLIC_NAME,
      taxRegime: NO_OBLIGATIONS_REGIME,
      zip: issuer.zip,
      cfdiUse: NO_FISCAL_EFFECT_USE,
    },
    paymentForm: getMainPaymentForm([largestSale]),
    globalInformation: getGlobalInformation(period),
    concepts: buildGlobalConcepts(sales),
  };
}

/** `sales` is not empty, and each has a positive net total. `documents` supplies the products' SAT keys. */
export function buildCfdi(
  header: CfdiHeader,
  content: InvoiceContent,
  sales: readonly Sale[],
  documents: Pick<DocumentReader, 'getDocument'>,
): Cfdi {
  const body =
    content.kind === 'global'
      ? buildGlobalBody(content.period, sales, header.issuer)
      : {
          // SAT requires the issuer's ZIP with a generic RFC.
          receiver: isGenericRfc(content.receiver.rfc)
            ? { ...content.receiver, zip: header.issuer.zip }
            : content.receiver,
          paymentForm: content.paymentForm,
          globalInformation: null,
          concepts: buildNamedConcepts(sales, content, documents),
        };
  return { ...header, ...body, totals: calculateInvoiceTotals(body.concepts) };
}
