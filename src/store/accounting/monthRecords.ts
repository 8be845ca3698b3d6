import {
  buildKeptLayawayEntry,
  calculateNetResult,
  getPeriod,
  getPeriodTimes,
  listIncomeEntries,
  sortReceivedOrders,
  type CollectionName,
  type IncomeEntry,
  type Invoice,
  type Sale,
  type StoreDocument,
} from '@marchante/domain';

import type { StoreQuery } from '../queries/storeQuery';
import type { Workspace } from '../Workspace';

/** `month` is `YYYY-MM`. */
function buildMonthQueries({ documents }: Workspace, month: string) {
  const period = getPeriod('month', `${month}-01`);
  const { startMs, endMs } = getPeriodTimes(period, documents);

  function buildQuery<Name extends CollectionName>(
    collection: Name,
    field: string,
    [first, last]: readonly [string, string] | readonly [number, number],
  ): StoreQuery<Name> {
    return {
      collection,
      filters: [
        [field, '>=', first],
        [field, '<=', last],
      ],
      orderBy: [field, 'asc'],
      oldestMs: startMs,
    };
  }

  const dates = [period.startDate, period.endDate] as const;
  const times = [startMs, endMs - 1] as const;
  return {
    sales: buildQuery('sales', 'businessDate', dates),
    summaries: buildQuery('salesSummaries', 'businessDate', dates),
    expenses: buildQuery('expenses', 'businessDate', dates),
    layaways: buildQuery('layaways', 'close.businessDate', dates),
    shifts: buildQuery('shifts', 'createdAtMs', times),
    cashMovements: buildQuery('cashMovements', 'createdAtMs', times),
    orders: buildQuery('purchaseOrders', 'receipt.receivedAtMs', times),
  };
}

/** Whether `readMonthRecords` works without a connection. */
export const isMonthCached = (workspace: Workspace, month: string) =>
  Object.values(buildMonthQueries(workspace, month)).every((query) =>
    workspace.queries.isCached(query),
  );

const sortOldestFirst = <Document extends StoreDocument>(documents: Document[]) =>
  documents.sort((first, second) => first.createdAtMs - second.createdAtMs);

/** A source of income. */
interface Receipt extends Pick<Sale, 'receiptNumber' | 'customerId'> {
  timestampMs: number;
  status: Sale['status'] | 'keptLayaway';
  invoice?: Invoice;
  entries: IncomeEntry[];
}

/** Only a sale records its tax rates and its invoice, so this reads the sales, which a report never does. */
async function readSaleReceipts(workspace: Workspace, query: StoreQuery<'sales'>) {
  const sales = await workspace.readDocuments(query);
  const ids = [...new Set(sales.flatMap((sale) => sale.invoiceId ?? []))];
  const invoices = await workspace.readDocuments({ collection: 'invoices', ids });
  const invoicesById = new Map(invoices.map((invoice) => [invoice.id, invoice]));
  return sales.map((sale): Receipt => {
    const { receiptNumber, customerId, status, createdAtMs, invoiceId } = sale;
    const invoice = invoiceId ? invoicesById.get(invoiceId) : undefined;
    const entries = listIncomeEntries(sale, invoice, workspace.documents);
    return { receiptNumber, customerId, status, timestampMs: createdAtMs, invoice, entries };
  });
}

async function readLayawayReceipts(workspace: Workspace, query: StoreQuery<'layaways'>) {
  const layaways = await workspace.readDocuments(query);
  return layaways.flatMap(({ receiptNumber, customerId, close, cancellation }): Receipt[] => {
    if (!close || !cancellation?.keptCents) return [];
    const entries = [buildKeptLayawayEntry(cancellation.keptCents)];
    const timestampMs = close.closedAtMs;
    return [{ receiptNumber, customerId, status: 'keptLayaway', timestampMs, entries }];
  });
}

/** Everything of one month, oldest first. It rejects instead of returning a part. */
export async function readMonthRecords(workspace: Workspace, month: string) {
  const queries = buildMonthQueries(workspace, month);
  const [sales, layaways, summaries, expenses, shifts, cashMovements, orders] = await Promise.all([
    readSaleReceipts(workspace, queries.sales),
    readLayawayReceipts(workspace, queries.layaways),
    workspace.readDocuments(queries.summaries),
    workspace.readDocuments(queries.expenses),
    workspace.readDocuments(queries.shifts),
    workspace.readDocuments(queries.cashMovements),
    workspace.readDocuments(queries.orders),
  ]);
  const period = getPeriod('month', `${month}-01`);
  const receipts = [...sales, ...layaways].sort(
    (first, second) => first.timestampMs - second.timestampMs,
  );
  return {
    receipts,
    incomeEntries: receipts.flatMap((receipt) => receipt.entries),
    summaries,
    expenses: sortOldestFirst(expenses).sort(
      (first, second) => Date.parse(first.businessDate) - Date.parse(second.businessDate),
    ),
    shifts: sortOldestFirst(shifts),
    cashMovements: sortOldestFirst(cashMovements.filter((movement) => !movement.voided)),
    deliveries: sortReceivedOrders(orders),
    result: calculateNetResult({ summaries, expenses, shifts }, period, workspace.documents),
  };
}

export type MonthRecords = Awaited<ReturnType<typeof readMonthRecords>>;
