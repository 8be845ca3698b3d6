import {
  buildCustomerDraft,
  getChangedCustomerDetails,
  type CustomerDraft,
} from '@marchante/domain';
import { useState } from 'react';

import { useWorkspace } from '../appContext';

/** The editor's starting values and its save action. `existingId` is undefined for a new customer. */
export function useCustomerEditor(existingId: string | undefined) {
  const workspace = useWorkspace();
  const [customerId] = useState(() => existingId ?? workspace.services.device.createId());
  const getCustomer = () => workspace.documents.getDocument('customers', customerId);
  const [initial] = useState(() => buildCustomerDraft(getCustomer()));

  /**
   * Each part is its own item because each has its own access rule. A repeated call after a failure is
   * safe: the one part that is not idempotent, the opening balance, goes last.
   */
  async function saveCustomer(draft: CustomerDraft): Promise<void> {
    const { creditLimitCents, openingBalanceCents, priceListId, ...details } = draft;
    const changedDetails = getChangedCustomerDetails(initial, details);
    if (!getCustomer()) await workspace.submit('customer.create', customerId, details);
    else if (Object.keys(changedDetails).length > 0)
      await workspace.submit('customer.update', customerId, changedDetails);

    if (creditLimitCents !== initial.creditLimitCents)
      await workspace.submit('creditLimit.update', customerId, { creditLimitCents });
    if (priceListId !== initial.priceListId)
      await workspace.submit('customerPriceList.update', customerId, { priceListId });
    if (openingBalanceCents !== initial.openingBalanceCents) {
      await workspace.submit('openingBalance.update', customerId, {
        previousCents: initial.openingBalanceCents,
        amountCents: openingBalanceCents,
      });
    }
  }

  return { initial, saveCustomer };
}
