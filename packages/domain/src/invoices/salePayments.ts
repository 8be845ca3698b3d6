import { settleDebts, type CustomerLedger, type DatedSettlement } from './debtSettlement';
import { getEarliestTimeMs, isCreditSale } from './invoiceableSales';
import type { InvoicedSale } from './invoicedSales';
import { groupBy } from '../core/arrays';
import { sumCents, type Cents } from '../core/units';
import { getBalance, isAccountMethod } from '../customers/creditChanges';
import type { DocumentReader, StoreDocument } from '../documents/types';
import type { PaymentMethod, SalePayment } from '../shapes/payments';
import type { CfdiPaymentForm, PaymentForm } from '../shapes/satCatalogs';

type StoredSale = StoreDocument<'sales'>;

const CREDIT_CARD_FORM: PaymentForm = '04';

/** A card of unknown type counts as debit, the more common one. Store credit counts as a gift card, which is cash. */
const PAYMENT_FORMS: Record<PaymentMethod, PaymentForm> = {
  cash: '01',
  transfer: '03',
  card: '28',
  terminal_point: '28',
  terminal_clip: '28',
  voucher: '08',
  credit: '01',
  store_credit: '01',
  exchange: '01',
  // No sale has this payment: a layaway's sale lists its instalments.
  layaway: '01',
};

export const getPaymentForm = ({ method, cardType }: Pick<SalePayment, 'method' | 'cardType'>) =>
  cardType === 'credit' ? CREDIT_CARD_FORM : PAYMENT_FORMS[method];

/** Money that the shop received for a sale, at the counter or later. */
export interface ReceivedPayment extends DatedSettlement {
  paymentForm: PaymentForm;
}

/** What was paid with the sale or as an instalment, outside the customer's account. */
export function listCounterPayments(sale: InvoicedSale): ReceivedPayment[] {
  return sale.payments.flatMap((payment, index) =>
    isAccountMethod(payment.method)
      ? []
      : {
          paymentId: `${sale.id}_${index}`,
          saleId: sale.id,
          amountCents: payment.amountCents,
          paidAtMs: payment.paidAtMs ?? sale.createdAtMs,
          paymentForm: getPaymentForm(payment),
        },
  );
}

/** Returns those of `settlements` that paid `sales`. */
export function listAccountPayments(
  sales: readonly StoredSale[],
  settlements: readonly DatedSettlement[],
  { movements }: CustomerLedger,
): ReceivedPayment[] {
  const movementsById = new Map(movements.map((movement) => [movement.id, movement]));
  const saleIds = new Set(sales.map((sale) => sale.id));
  return settlements
    .filter(({ saleId }) => saleIds.has(saleId))
    .map((settlement) => {
      const method = movementsById.get(settlement.paymentId)?.method ?? 'store_credit';
      return { ...settlement, paymentForm: getPaymentForm({ method }) };
    });
}

function listKnownAccountPayments(sales: readonly StoredSale[], documents: DocumentReader) {
  const creditSales = sales.filter(isCreditSale);
  if (creditSales.length === 0) return [];
  const movements = documents.getDocumentsCreatedAfter(
    'creditMovements',
    getEarliestTimeMs(creditSales) - 1,
  );
  return [...new Set(creditSales.flatMap((sale) => sale.customerId ?? []))].flatMap(
    (customerId) => {
      const ledger = {
        balanceCents: getBalance(customerId, documents),
        movements: movements.filter((movement) => movement.customerId === customerId),
      };
      return listAccountPayments(creditSales, settleDebts(ledger), ledger);
    },
  );
}

/** Returns the form with the largest sum, or cash when there is none. */
export function findLargestForm<Form extends CfdiPaymentForm>(
  amounts: readonly { paymentForm: Form; amountCents: Cents }[],
): Form | PaymentForm {
  const sums = [...groupBy(amounts, (amount) => amount.paymentForm)].map(([form, group]) => ({
    form,
    sumCents: sumCents(group.map((amount) => amount.amountCents)),
  }));
  return (
    sums.sort((first, second) => second.sumCents - first.sumCents)[0]?.form ?? PAYMENT_FORMS.cash
  );
}

/** The form that paid the most. A credit sale counts by the customer's payments that `documents` holds. */
export function getMainPaymentForm(
  sales: readonly StoredSale[],
  documents: DocumentReader,
): PaymentForm {
  const counterPayments = sales
    .flatMap((sale) => sale.payments)
    .filter(({ method }) => method !== 'credit')
    .map((payment) => ({ ...payment, paymentForm: getPaymentForm(payment) }));
  return findLargestForm([...counterPayments, ...listKnownAccountPayments(sales, documents)]);
}
