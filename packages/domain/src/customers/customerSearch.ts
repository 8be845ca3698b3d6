import { sortByName, sortFirstByName } from '../catalog/productLists';
import { normalizePhoneNumber } from '../core/phoneNumber';
import { foldText } from '../core/text';
import { ZERO_CENTS, type Cents } from '../core/units';
import { filterByWords } from '../core/wordFilter';
import type { StoreDocument } from '../documents/types';

export interface CustomerAccount {
  customer: StoreDocument<'customers'>;
  /** The customer's, as the sort key. */
  name: string;
  balanceCents: Cents;
}

/** More rows than the tallest screen shows. */
export const FIRST_CUSTOMER_PAGE_SIZE = 40;

export type CustomerFilter = 'all' | 'owing' | 'archived';

/** Joins customers with their balances, in the order of `customers`. */
export function buildCustomerAccounts(
  customers: readonly StoreDocument<'customers'>[],
  balances: readonly StoreDocument<'balances'>[],
): CustomerAccount[] {
  const balancesById = new Map(balances.map(({ id, balanceCents }) => [id, balanceCents]));
  return customers.map((customer) => ({
    customer,
    name: customer.name,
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

/** Reduces a typed phone number, such as `+52 (55) 1234-5678`, to the stored digits. */
function normalizeQuery(query: string): string {
  const isPhoneNumber = /^[\d\s()+-]+$/.test(query);
  return isPhoneNumber ? (normalizePhoneNumber(query) ?? query.replace(/\D/g, '')) : query;
}

function filterByQuery(accounts: CustomerAccount[], query: string): CustomerAccount[] {
  if (!query.trim()) return accounts;
  const entries = accounts.map((account) => {
    const { name, phoneNumber, taxDetails } = account.customer;
    return { account, searchText: foldText([name, phoneNumber, taxDetails?.rfc].join(' ')) };
  });
  return filterByWords(entries, normalizeQuery(query)).map((entry) => entry.account);
}

/**
 * Matches name, phone number and RFC. `owing` puts the largest debt first. The other filters order by name,
 * and can stop after `minCount` results.
 */
export function searchCustomerAccounts(
  accounts: readonly CustomerAccount[],
  {
    query,
    filter,
    minCount = Infinity,
  }: { query: string; filter: CustomerFilter; minCount?: number },
): CustomerAccount[] {
  const matches = filterByQuery(
    accounts.filter((account) => matchesFilter(account, filter)),
    query,
  );
  return filter === 'owing'
    ? sortByName(matches).sort((first, second) => second.balanceCents - first.balanceCents)
    : sortFirstByName(matches, minCount);
}
