import type { TFunction } from 'i18next';

import { buildSalesSheet, buildTaxSheet, createTimeCell } from './incomeSheets';
import { readMonthRecords } from './monthRecords';
import {
  buildCashSheet,
  buildCloseSheet,
  buildExpenseSheet,
  buildPurchaseSheet,
} from './outflowSheets';
import { buildSummarySheet } from './summarySheet';
import { writeWorkbook } from './xlsx';
import type { Workspace } from '../Workspace';

const DETAIL_SHEET_BUILDERS = [
  buildTaxSheet,
  buildSalesSheet,
  buildExpenseSheet,
  buildPurchaseSheet,
  buildCloseSheet,
  buildCashSheet,
];

/** The accountant's .xlsx file. `month` is `YYYY-MM`. */
export async function exportWorkbook(workspace: Workspace, t: TFunction, month: string) {
  const records = await readMonthRecords(workspace, month);
  const { documents, clock } = workspace;
  const { name, rfc, issuer } = workspace.getProfile();
  const heading = [
    [name, issuer?.rfc ?? rfc],
    [t('accounting.summary.month'), month],
    [t('accounting.summary.generatedAt'), createTimeCell(clock.getTimeMs(), documents)],
  ];
  return writeWorkbook([
    buildSummarySheet(records, t, heading),
    ...DETAIL_SHEET_BUILDERS.map((buildSheet) => buildSheet(records, { t, documents })),
  ]);
}
