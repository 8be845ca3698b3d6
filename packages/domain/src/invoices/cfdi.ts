import {
  buildGlobalConcepts,
  buildNamedConcepts,
  calculateInvoiceTotals,
  type InvoiceConcept,
  type InvoiceTotals,
} from './concepts';
import { hasUnpaidSales } from './invoiceableSales';
import { getDeclaredReceiver, getGeneralPublic } from './receivers';
import { getMainPaymentForm } from './salePayments';
import type { TaxAmount } from './taxes';
import type { Cents } from '../core/units';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { calculateNetTotal } from '../sales/refunds';
import type { CustomerTaxDetails } from '../shapes/customers';
import type { InvoicePeriod, Periodicity, SalesContent } from '../shapes/invoices';
import { UNDEFINED_FORM, type CfdiPaymentForm } from '../shapes/satCatalogs';
import type { Taxpayer } from '../shapes/taxDetails';

type StoredSale = StoreDocument<'sales'>;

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

/** The Pagos 2.0 complement: one payment of one invoice. */
export interface CfdiPayment {
  /** In the format of `issuedAt`. */
  paidAt: string;
  invoice: { uuid: string; series: string; folio: number };
  installmentNumber: number;
  previousBalanceCents: Cents;
  amountCents: Cents;
  remainingBalanceCents: Cents;
  transfers: TaxAmount[];
  withholdings: TaxAmount[];
}

/** A CFDI 4.0 in pesos. Both the XML and the PDF are written from it. */
export interface Cfdi extends CfdiHeader {
  receiver: CustomerTaxDetails;
  paymentForm: CfdiPaymentForm;
  globalInformation: { periodicityKey: string; monthsKey: string; year: string } | null;
  concepts: InvoiceConcept[];
  totals: InvoiceTotals;
  /** Only in a credit note: the UUID of the invoice that it lowers. */
  creditedUuid?: string;
  /** Only in a payment complement, which has no concepts and a total of 0. */
  payment?: CfdiPayment;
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

export const isDeferredCfdi = ({ paymentForm }: Cfdi) => paymentForm === UNDEFINED_FORM;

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

export const findLargestSale = (sales: readonly StoredSale[]) =>
  sales.reduce((largest, sale) =>
    calculateNetTotal(sale) > calculateNetTotal(largest) ? sale : largest,
  );

/**
 * `sales` is not empty, and each has a positive net total. `documents` supplies the products' SAT keys, and the balances and
 * credit movements that tell whether and how credit sales were paid.
 */
export function buildCfdi(
  header: CfdiHeader,
  content: SalesContent,
  sales: readonly StoredSale[],
  documents: DocumentReader,
): Cfdi {
  const body: Pick<Cfdi, 'receiver' | 'paymentForm' | 'globalInformation' | 'concepts'> =
    content.kind === 'global'
      ? {
          receiver: getGeneralPublic(header.issuer),
          paymentForm: getMainPaymentForm([findLargestSale(sales)], documents),
          globalInformation: getGlobalInformation(content.period),
          concepts: buildGlobalConcepts(sales),
        }
      : {
          receiver: getDeclaredReceiver(content.receiver, header.issuer),
          paymentForm: hasUnpaidSales(sales, documents) ? UNDEFINED_FORM : content.paymentForm,
          globalInformation: null,
          concepts: buildNamedConcepts(sales, content, documents),
        };
  return { ...header, ...body, totals: calculateInvoiceTotals(body.concepts) };
}
