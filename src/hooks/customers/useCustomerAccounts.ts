import { buildCustomerAccounts, sortByName, type CustomerAccount } from '@marchante/domain';
import { useMemo } from 'react';

import { useDocuments } from '../useDocuments';

/** Every customer with their balance, in order of name. */
export function useCustomerAccounts(): CustomerAccount[] {
  const customers = useDocuments('customers');
  const balances = useDocuments('balances');
  // Balances change with every credit sale, and the order does not depend on them.
  const sortedCustomers = useMemo(() => sortByName(customers), [customers]);
  return useMemo(
    () => buildCustomerAccounts(sortedCustomers, balances),
    [sortedCustomers, balances],
  );
}
