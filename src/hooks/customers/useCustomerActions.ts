import {
  getPaymentCash,
  type CustomerDetails,
  type CustomerPayment,
  type Cents,
  type StoreCreditPayout,
  type StoreDocument,
} from '@marchante/domain';

import { useWorkspace } from '../appContext';

export function useCustomerActions() {
  const workspace = useWorkspace();
  return {
    /** Resolves with the new customer's id. */
    async createCustomer(details: CustomerDetails): Promise<string> {
      const customerId = workspace.services.device.createId();
      await workspace.submit('customer.create', customerId, details);
      return customerId;
    },

    setArchived: (customerId: string, isArchived: boolean) =>
      workspace.submit('customer.update', customerId, { isArchived }),

    recordPayment: (customerId: string, payment: CustomerPayment) =>
      workspace.submit('customerPayment.create', customerId, payment),

    payOutStoreCredit: (customerId: string, payout: StoreCreditPayout) =>
      workspace.submit('storeCreditPayout.create', customerId, payout),

    setCreditLimit: (customerId: string, creditLimitCents: Cents) =>
      workspace.submit('creditLimit.update', customerId, { creditLimitCents }),

    /** `shiftId` is the shift that pays the refund. */
    voidPayment: (payment: StoreDocument<'creditMovements'>, shiftId: string | null) =>
      workspace.submit('customerPaymentVoid.create', payment.id, {
        shiftId,
        cashCents: getPaymentCash(payment),
      }),
  };
}
