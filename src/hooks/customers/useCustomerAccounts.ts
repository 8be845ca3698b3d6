import { buildCustomerAccounts, type CustomerAccount } from '@marchante/domain';
import { useMemo } from 'react';

import { useDocuments } from '../useDocuments';

/** Every customer with their balance, in no particular order. */
export function useCustomerAccounts(): CustomerAccount[] {
  const customers = useDocuments('customers');
  const balances = useDocuments('balances');
  return useMemo(() => buildCustomerAccounts(customers, balances), [customers, balances]);
}
