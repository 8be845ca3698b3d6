import { calculateNetTotal } from './refunds';
import { formatReceiptNumber } from '../account/phoneLetter';
import { sortNewestFirst } from '../core/sortNewestFirst';
import { foldText } from '../core/text';
import { sumCents } from '../core/units';
import { filterByWords } from '../core/wordFilter';
import type { StoreDocument } from '../documents/types';

type SaleDocument = StoreDocument<'sales'>;

/** Sales, newest first, each with its folded receipt number, customer name and product names. */
export type SaleSearchIndex = { sale: SaleDocument; searchText: string }[];

/** One business day's sales, newest first. The count and the total exclude voids and returns. */
export function selectDaySales(allSales: readonly SaleDocument[], businessDate: string) {
  const sales = sortNewestFirst(allSales.filter((sale) => sale.businessDate === businessDate));
  return {
    sales,
    saleCount: sales.filter((sale) => sale.status === 'completed').length,
    totalCents: sumCents(sales.map(calculateNetTotal)),
  };
}

/** Normalizes a typed receipt number (`a142`, `A-0142`). One without its letter (`142`) gives `-0142`. */
export function parseReceiptNumber(query: string): string | undefined {
  const match = /^#?([a-z]{0,2})[\s-]*(\d{1,9})$/i.exec(query.trim());
  return match ? formatReceiptNumber((match[1] ?? '').toUpperCase(), Number(match[2])) : undefined;
}

export function buildSaleSearchIndex(
  sales: readonly SaleDocument[],
  customers: readonly StoreDocument<'customers'>[],
): SaleSearchIndex {
  const customerNames = new Map(customers.map(({ id, name }) => [id, foldText(name)]));
  // Product names repeat across sales, and folding is the slowest step.
  const foldedNames = new Map<string, string>();
  return sortNewestFirst(sales).map((sale) => {
    let text = sale.receiptNumber.toLowerCase();
    if (sale.customerId) text += ` ${customerNames.get(sale.customerId) ?? ''}`;
    for (const { name } of sale.lines) {
      if (!foldedNames.has(name)) foldedNames.set(name, foldText(name));
      text += ` ${foldedNames.get(name)}`;
    }
    return { sale, searchText: text };
  });
}

/** Returns the sales with `query` as their receipt number, then those that contain all of its words. */
export function searchSales(index: SaleSearchIndex, query: string): SaleDocument[] {
  const receiptNumber = parseReceiptNumber(query);
  const letter = receiptNumber?.split('-')[0];
  const hasReceiptNumber = ({ sale }: SaleSearchIndex[number]) =>
    letter ? sale.receiptNumber === receiptNumber : sale.receiptNumber.endsWith(`${receiptNumber}`);
  const receiptMatches = receiptNumber ? index.filter(hasReceiptNumber) : [];

  const wordMatches = filterByWords(index, query);

  return [...receiptMatches, ...wordMatches.filter((entry) => !receiptMatches.includes(entry))].map(
    (entry) => entry.sale,
  );
}
