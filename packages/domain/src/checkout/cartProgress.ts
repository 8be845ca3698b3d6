import { calculateCartTotal, getSaleLineInputs, getStorefrontOrderId, type Cart } from './cart';
import {
  buildExchangeReturn,
  settleExchange,
  type ExchangeRefund,
  type ExchangeSettlement,
} from './cartExchange';
import { buildExactPayment, getPaymentProgress, type PaymentProgress } from './cartPayments';
import { toCents } from '../core/units';
import { getBalance, sumAccountMethods } from '../customers/creditChanges';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { calculateChangeDue, sumPaymentsByMethod } from '../payment/paymentTotals';
import type { ExchangeInput } from '../sales/exchange';
import type { SaleInput } from '../sales/saleCreate';
import type { SalePayment } from '../shapes/payments';
import type { Sale } from '../shapes/sales';
import {
  buildChargePayment,
  isChargeUnattached,
  isChargeUsable,
} from '../terminals/chargeAttachment';

type Charge = StoreDocument<'payments'>;

export interface CartProgress extends PaymentProgress {
  /** Present in an exchange. */
  settlement?: ExchangeSettlement;
  /** The cart's Point charges that are pending, or approved and not in `payments`. Paying otherwise would pay twice. */
  unresolvedCharges: Charge[];
}

function listExchangePayments(
  { exchangedCents, carriedDebtCents }: ExchangeSettlement,
  receiptNumber: string,
): SalePayment[] {
  return [
    buildExactPayment('exchange', exchangedCents, receiptNumber),
    buildExactPayment('credit', carriedDebtCents),
  ].filter((payment) => payment.amountCents > 0);
}

/** Everything that pays `cart`. `charges` can include those of other carts. */
export function getCartProgress(
  cart: Cart,
  charges: readonly Charge[],
  documents: DocumentReader,
): CartProgress {
  const { exchange } = cart;
  const settlement = exchange && settleExchange(exchange, calculateCartTotal(cart), documents);
  const cartCharges = charges.filter((charge) => charge.cartSaleId === cart.saleId);
  const progress = getPaymentProgress(
    cart,
    cartCharges.filter(isChargeUsable).map(buildChargePayment),
    exchange && settlement && listExchangePayments(settlement, exchange.receiptNumber),
  );
  const isCounted = ({ id }: Charge) => progress.payments.some(({ chargeId }) => chargeId === id);
  const unresolvedCharges = cartCharges.filter(
    (charge) => charge.status === 'pending' || (isChargeUnattached(charge) && !isCounted(charge)),
  );
  return { ...progress, settlement, unresolvedCharges };
}

export interface CartCheckout {
  receiptNumber: string;
  shiftId: string;
  payments: SalePayment[];
  /** Required in an exchange that leaves something over. */
  exchangeRefund?: ExchangeRefund;
}

/** The payload of the cart's `sale.create` or, with `saleReturn`, of its `exchange.create`. */
export function buildCartPayload(
  cart: Cart,
  { exchangeRefund, ...checkout }: CartCheckout,
  documents: DocumentReader,
): SaleInput | ExchangeInput {
  const { customerId, discount, exchange } = cart;
  const saleReturn =
    exchange &&
    buildExchangeReturn(exchange, settleExchange(exchange, calculateCartTotal(cart), documents), {
      ...(exchangeRefund ?? { refunds: {}, shiftId: checkout.shiftId }),
      customerId,
    });
  const chargedCents = sumAccountMethods(sumPaymentsByMethod(checkout.payments));
  const refundedCents = sumAccountMethods(saleReturn?.refunds ?? {});
  const changesBalance = customerId !== null && chargedCents + refundedCents > 0;
  return {
    ...checkout,
    customerId,
    discount,
    lines: getSaleLineInputs(cart),
    storefrontOrderId: getStorefrontOrderId(cart),
    ...(changesBalance && {
      balanceAfterCents: toCents(getBalance(customerId, documents) + chargedCents - refundedCents),
    }),
    ...(saleReturn && { saleReturn }),
  };
}

/** The cash that the customer gets when `sale` ends: its change, or what its exchange refunds. */
export function getCashToGive(sale: Sale, documents: DocumentReader): number {
  const { exchangeReturnId: returnId, payments } = sale;
  const saleReturn = returnId ? documents.getDocument('saleReturns', returnId) : undefined;
  return calculateChangeDue(payments) + (saleReturn?.refunds.cash ?? 0);
}
