import type { CentsByMethod, SalePayment } from './payments';
import type { SaleLine } from './saleLine';
import type { Cents } from '../core/units';

/** One payment, the down payment included. `amountCents` is the part of the total that it covers, and can be 0. */
export interface LayawayInstalment extends SalePayment {
  /** `getOriginalId` of its item. The parts of a split down payment share it. */
  itemId: string;
  memberId: string;
  shiftId: string;
  paidAtMs: number;
  /** Arrived after the shift closed, so the shift's totals exclude it. */
  isLate: boolean;
  /** What the layaway no longer needed, because of another phone's item. It became store credit. */
  excessCents?: Cents;
}

/** The delivery or the cancellation. */
export interface LayawayClose {
  /** `getOriginalId` of its item. */
  itemId: string;
  memberId: string;
  closedAtMs: number;
  businessDate: string;
}

/** The three amounts add up to what the instalments collected. */
export interface LayawayCancellation {
  refunds: CentsByMethod;
  /** The shop's income on the day of the cancellation. */
  keptCents: Cents;
  /** Instalments that the cancelling phone had not downloaded. They became store credit. */
  excessCents: Cents;
  /** The shift that paid `refunds`. */
  shiftId: string | null;
  isLate: boolean;
}

/** Goods that have left stock and wait for their customer. Its delivery makes the sale with the same id and number. */
export interface Layaway {
  receiptNumber: string;
  customerId: string;
  memberId: string;
  businessDate: string;
  /** The last business date on which it is not overdue. */
  dueDate: string;
  /** Priced at its creation. */
  lines: SaleLine[];
  subtotalCents: Cents;
  totalCents: Cents;
  /** In order of arrival. */
  instalments: LayawayInstalment[];
  /** The shifts of `instalments` and `cancellation`, for `array-contains` queries. */
  shiftIds: string[];
  status: 'open' | 'delivered' | 'cancelled';
  /** Null while it is open. */
  close: LayawayClose | null;
  cancellation: LayawayCancellation | null;
  /** The live invoice, which its sale inherits. */
  invoiceId: string | null;
  /** The storefront order that it came from. */
  storefrontOrderId?: string;
}

export interface LayawayDocuments {
  layaways: Layaway;
}
