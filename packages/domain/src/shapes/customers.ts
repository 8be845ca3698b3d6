import type { PaymentMethod } from './payments';
import type { Cents } from '../core/units';

export interface CustomerTaxDetails {
  rfc: string;
  legalName: string;
  taxRegime: string;
  zip: string;
  cfdiUse: string;
}

export interface Customer {
  name: string;
  phoneNumber: string | null;
  priceListId: string | null;
  creditLimitCents: Cents;
  /** The debt carried over from before the app. Absent until the owner enters one. */
  openingBalanceCents?: Cents;
  taxDetails: CustomerTaxDetails | null;
  isArchived: boolean;
}

/** Keyed by customer id. A customer without this document owes nothing. */
export interface Balance {
  balanceCents: Cents;
}

/** Keyed by `getOriginalId` of its item. */
export interface CreditMovement {
  customerId: string;
  memberId: string;
  /**
   * A `void` reverses a sale (`saleId`) or a payment (`paymentId`). A `payout` hands over store credit. A `layaway` is an
   * instalment from the balance, or a refund to it.
   */
  type:
    | 'opening'
    | 'openingCorrection'
    | 'charge'
    | 'payment'
    | 'void'
    | 'return'
    | 'payout'
    | 'layaway';
  /** Positive when the customer owes more. */
  deltaCents: Cents;
  /** On a rounded payment and on its void: the cash that came in is this less `deltaCents`. */
  roundingCents?: Cents;
  saleId?: string;
  layawayId?: string;
  receiptNumber?: string;
  paymentId?: string;
  /** Set on a payment, on its void and on a payout. */
  method?: PaymentMethod;
  /** Set on a payment, and on its void or a payout when a shift paid it, like `isLate`. */
  shiftId?: string;
  isLate?: boolean;
  /** Set on a payment once it is voided. */
  isVoided?: true;
}

export interface PriceList {
  name: string;
}

/** One product's prices on one list, keyed by `getListPriceId`. */
export interface ListPrice {
  priceListId: string;
  productId: string;
  /** By presentation id. */
  pricesCents: Record<string, Cents>;
}

export interface CustomerDocuments {
  customers: Customer;
  balances: Balance;
  creditMovements: CreditMovement;
  priceLists: PriceList;
  listPrices: ListPrice;
}
