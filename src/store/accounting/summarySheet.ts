import {
  addNonIncome,
  isNetResultKnown,
  sumCents,
  sumExpenses,
  sumExpensesByCategory,
  sumIncomeAmounts,
  type IncomeAmounts,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

import { buildAmountColumns, groupIncome, listIncomeDimensions } from './incomeSheets';
import type { MonthRecords } from './monthRecords';
import { countUncostedLines, createPurchaseCell, getSignedAmount } from './outflowSheets';
import { createMoneyCell, type Cell, type Sheet } from './xlsx';

/** A title row, and the rows under it. */
type Block = Cell[][];

const INCOME_BLOCKS = [
  ['byRate', 'taxRate'],
  ['byMethod', 'method'],
  ['byInvoicing', 'invoicing'],
] as const;

const createMoneyRow = (label: string, cents: number) => [label, createMoneyCell(cents)];

function buildIncomeBlocks(t: TFunction, { incomeEntries }: MonthRecords): Block[] {
  const columns = buildAmountColumns(t);
  const createRow = (label: string, amounts: IncomeAmounts) => [
    label,
    ...columns.map(([, , getCell]) => getCell(amounts)),
  ];
  const totalRow = createRow(t('accounting.columns.total'), sumIncomeAmounts(incomeEntries));
  return INCOME_BLOCKS.map(([title, name]) => {
    const dimension = listIncomeDimensions(t)[name];
    return [
      [t(`accounting.summary.${title}`), ...columns.map(([header]) => header)],
      ...groupIncome(incomeEntries, [dimension]).map((group) =>
        createRow(dimension.getLabel(group.sample), group),
      ),
      totalRow,
    ];
  });
}

function buildNonIncomeBlock(t: TFunction, { summaries }: MonthRecords): Block {
  const nonIncome = summaries.map((summary) => summary.nonIncome).reduce(addNonIncome, undefined);
  return [
    [t('accounting.summary.nonIncome')],
    ...(['deposit', 'principal', 'rounding'] as const).map((part) =>
      createMoneyRow(t(`pricing.nonIncome.${part}`), nonIncome?.[part] ?? 0),
    ),
  ];
}

function buildExpenseBlock(t: TFunction, { expenses }: MonthRecords): Block {
  return [
    [t('accounting.summary.expenses')],
    ...sumExpensesByCategory(expenses).map(({ category, amountCents }) =>
      createMoneyRow(t(`expenses.categories.${category}`), amountCents),
    ),
    createMoneyRow(t('accounting.columns.total'), sumExpenses(expenses)),
  ];
}

function buildPurchaseBlock(t: TFunction, { deliveries, cashMovements }: MonthRecords): Block {
  const lines = deliveries.flatMap(({ receipt }) => receipt.lines);
  const payments = cashMovements.filter(({ kind }) => kind === 'supplierPayment');
  return [
    [t('accounting.summary.purchases')],
    [t('accounting.summary.received'), createPurchaseCell(t, lines)],
    [t('accounting.columns.uncostedCount'), countUncostedLines(lines)],
    createMoneyRow(
      t('accounting.summary.paidFromDrawer'),
      0 - sumCents(payments.map(getSignedAmount)),
    ),
  ];
}

function buildResultBlock(t: TFunction, { result }: MonthRecords): Block {
  return [
    [t('accounting.summary.result')],
    createMoneyRow(t('accounting.summary.costedSales'), result.salesCents),
    createMoneyRow(t('reports.lines.cost'), 0 - result.costCents),
    createMoneyRow(t('reports.lines.expenses'), 0 - result.expenseCents),
    createMoneyRow(t('reports.lines.losses'), 0 - result.lossCents),
    [
      t('reports.kept'),
      isNetResultKnown(result) ? createMoneyCell(result.netCents) : t('common.noCosts'),
    ],
    createMoneyRow(t('reports.uncosted.label'), result.uncostedCents),
  ];
}

/** `heading` names the store and the month. */
export function buildSummarySheet(records: MonthRecords, t: TFunction, heading: Block): Sheet {
  const notes = (['notes', 'netNote', 'methodNote', 'rateNote', 'costNote'] as const).map((key) => [
    t(`accounting.summary.${key}`),
  ]);
  const blocks = [
    heading,
    ...buildIncomeBlocks(t, records),
    buildNonIncomeBlock(t, records),
    buildExpenseBlock(t, records),
    buildPurchaseBlock(t, records),
    buildResultBlock(t, records),
    notes,
  ];
  return {
    name: t('accounting.sheets.summary.name'),
    columnWidths: [36, 17, 14, 14, 19, 14],
    rows: blocks.flatMap((block) => [...block, []]),
  };
}
