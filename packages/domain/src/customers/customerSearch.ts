import { sortByName } from '../catalog/productLists';
import { matchesQuery } from '../core/text';
import { ZERO_CENTS, type Cents } from '../core/units';
import type { StoreDocument } from '../documents/types';

export interface CustomerAccount {
  customer: StoreDocument<'customers'>;
  balanceCents: Cents;
}

export type CustomerFilter = 'all' | 'owing' | 'archived';

/** Joins customers with their balances, in order of name. */
export function buildCustomerAccounts(
  customers: readonly StoreDocument<'customers'>[],
  balances: readonly StoreDocument<'balances'>[],
): CustomerAccount[] {
  const balancesById = new Map(balances.map(({ id, balanceCents }) => [id, balanceCents]));
  return sortByName(customers).map((customer) => ({
    customer,
    balanceCents: balancesById.get(customer.id) ?? ZERO_CENTS,
  }));
}

/** An offline phone can charge an archived customer, who then shows again until the debt is paid. */
export const isArchivedAccount = ({ customer, balanceCents }: CustomerAccount) =>
  customer.isArchived && balanceCents === 0;

function matchesFilter(account: CustomerAccount, filter: CustomerFilter): boolean {
  if (filter === 'owing') return account.balanceCents > 0;
  return isArchivedAccount(account) === (filter === 'archived');
}

/** Matches name, phone number and RFC. `owing` puts the largest debt first. */
export function searchCustomerAccounts(
  accounts: readonly CustomerAccount[],
  { query, filter }: { query: string; filter: CustomerFilter },
): CustomerAccount[] {
  const matches = accounts.filter((account) => {
    const { name, phoneNumber, taxDetails } = account.customer;
    return (
      matchesFilter(account, filter) &&
      matchesQuery([name, phoneNumber, taxDetails?.rfc].join(' '), query)
    );
  });
  return filter === 'owing'
    ? matches.sort((first, second) => second.balanceCents - first.balanceCents)
    : matches;
}
