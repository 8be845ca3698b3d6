import {
  buildSalesReport,
  calculateNetResult,
  calculateNetSales,
  calculateOrderDebt,
} from '@marchante/domain';

import { i18n } from '@/i18n';
import { exportWorkbook } from '@/store/accounting/exportWorkbook';

import { sumBy } from './Ledger';
import {
  calculateResult,
  getProfit,
  listSoldLines,
  listTaxes,
  sumByKey,
  sumByMethod,
} from './ledgerTotals';
import { SHOPS } from './shops';
import { DATES, WeekSimulation } from './WeekSimulation';
import { getSyncStatus } from '../phoneActions';
import { readWorkbook } from '../readWorkbook';

const WEEK = { unit: 'week', startDate: DATES[0], endDate: DATES.at(-1) };
const t = i18n.getFixedT('es');

/** A cell that says "Sin tasa" adds nothing. */
const toCents = (cell) => (typeof cell === 'number' ? Math.round(cell * 100) : 0);
const mapKeys = (totals, getKey) =>
  Object.fromEntries(Object.entries(totals).map(([key, cents]) => [getKey(key), cents]));

const mapById = (documents, getValue) =>
  Object.fromEntries(documents.map((document) => [document.id, getValue(document)]));

describe.each(SHOPS)('a week in $name', (shop) => {
  const week = new WeekSimulation(shop);
  const { ledger } = week;
  const getOwnerDocuments = (collection) =>
    week.ownerPhone.workspace.documents.getDocuments(collection);
  const getReport = () =>
    buildSalesReport(
      getOwnerDocuments('salesSummaries'),
      WEEK,
      week.ownerPhone.workspace.documents,
    );

  beforeAll(() => week.run(), 180_000);
  afterAll(() => Promise.all(week.phones.map((phone) => phone.close())));

  test('half of the sales are made offline', () => {
    expect(week.saleCounts.offline).toBe(week.saleCounts.online);
  });

  test('every sale arrives', () => {
    expect(getOwnerDocuments('sales')).toHaveLength(ledger.sales.length);
  });

  test('nothing stays queued or rejected', () => {
    expect(week.phones.map(getSyncStatus)).toMatchObject(
      Array(3).fill({ queuedCount: 0, rejectedCount: 0 }),
    );
  });

  test('stock matches the ledger on every phone', () => {
    const stockByPhone = week.phones.map(({ workspace }) =>
      mapById(workspace.documents.getDocuments('stock'), (stock) => stock.quantityMilli),
    );
    expect(stockByPhone).toEqual(Array(3).fill(ledger.stockByProduct));
  });

  test('balances match the ledger', () => {
    expect(mapById(getOwnerDocuments('balances'), (balance) => balance.balanceCents)).toEqual(
      ledger.balanceByCustomer,
    );
  });

  test('every close matches the ledger', () => {
    const closes = mapById(
      getOwnerDocuments('shifts'),
      ({ totals, close: { expectedCashCents, differenceCents } }) => ({
        salesCents: calculateNetSales(totals),
        expectedCashCents,
        differenceCents,
      }),
    );
    expect(closes).toEqual(ledger.closesByShift);
  });

  test('the count that arrives after a forced close matches the ledger', () => {
    const shifts = getOwnerDocuments('shifts').filter((shift) => shift.lateClose);
    expect(mapById(shifts, (shift) => shift.lateClose.countedCashCents)).toEqual(
      ledger.lateCountsByShift,
    );
  });

  test('some customer payments are voided', () => {
    expect(getOwnerDocuments('creditMovements').some((movement) => movement.isVoided)).toBe(true);
  });

  test("the report's revenue and profit by day match the ledger", () => {
    const lines = listSoldLines(ledger);
    const revenueByDate = sumByKey(lines, 'date', (line) => line.totalCents);
    const profitByDate = sumByKey(lines, 'date', getProfit);
    expect(getReport().points).toEqual(
      DATES.map((key) => ({
        key,
        revenueCents: revenueByDate[key],
        profitCents: profitByDate[key],
      })),
    );
  });

  test("the report's revenue by method matches the ledger", () => {
    expect(getReport().revenueByMethod).toEqual(ledger.revenueByMethod);
  });

  test("the report's revenue by member matches the ledger", () => {
    expect(
      Object.fromEntries(
        getReport().members.map((member) => [member.memberId, member.revenueCents]),
      ),
    ).toEqual(sumByKey(listSoldLines(ledger), 'memberId', (line) => line.totalCents));
  });

  test("the report's deposits, principals and rounding match the ledger", () => {
    expect(getReport().nonIncome).toEqual(ledger.nonIncome);
  });

  test('supplier debts match the ledger', () => {
    expect(mapById(getOwnerDocuments('purchaseOrders'), calculateOrderDebt)).toEqual(
      Object.fromEntries(
        Object.entries(ledger.purchases).map(([id, { debtCents }]) => [id, debtCents]),
      ),
    );
  });

  test('every line of the net result occurs', () => {
    expect(Object.values(calculateResult(ledger))).not.toContain(0);
  });

  test('the net result matches the ledger', () => {
    const sources = {
      summaries: getOwnerDocuments('salesSummaries'),
      expenses: getOwnerDocuments('expenses'),
      shifts: getOwnerDocuments('shifts'),
    };
    expect(calculateNetResult(sources, WEEK, week.ownerPhone.workspace.documents)).toEqual(
      calculateResult(ledger),
    );
  });

  describe("the accountant's workbook", () => {
    const TAX_COLUMNS = [
      ['Total', 'totalCents'],
      ['IVA', 'ivaCents'],
      ['IEPS', 'iepsCents'],
    ];
    let workbook;
    const sumSheet = (sheet, key, column) =>
      sumByKey(workbook.getRecords(sheet), key, (row) => toCents(row[column]));
    const sumColumn = (sheet, column) =>
      sumBy(workbook.getRecords(sheet), (row) => toCents(row[column]));

    beforeAll(async () => {
      workbook = readWorkbook(await exportWorkbook(week.ownerPhone.workspace, t, '2030-03'));
    });

    test.each(TAX_COLUMNS)('%s by rate matches the ledger', (column, field) => {
      const expectedTotals = sumByKey(listTaxes(ledger), 'taxRate', (entry) => entry[field]);
      expect(sumSheet('Impuestos', 'Tasa de IVA', column)).toEqual(
        mapKeys(expectedTotals, (rate) =>
          rate === 'null' ? 'Sin tasa' : t(`catalog.taxRates.${rate}`),
        ),
      );
    });

    test.each(TAX_COLUMNS)('%s by method matches the ledger', (column, field) => {
      expect(sumSheet('Impuestos', 'Forma de pago', column)).toEqual(
        mapKeys(sumByMethod(listTaxes(ledger), field), (method) =>
          t(`common.paymentMethods.${method}`),
        ),
      );
    });

    test.each(TAX_COLUMNS)('%s invoiced and not matches the ledger', (column, field) => {
      const expectedTotals = sumByKey(listTaxes(ledger), 'isInvoiced', (entry) => entry[field]);
      expect(sumSheet('Ventas', 'Facturación', column)).toEqual({
        'Facturado a un cliente': expectedTotals.true,
        'Sin facturar': expectedTotals.false,
      });
    });

    test('expenses by category match the ledger', () => {
      expect(sumSheet('Gastos', 'Categoría', 'Importe')).toEqual(
        mapKeys(ledger.expensesByCategory, (category) => t(`expenses.categories.${category}`)),
      );
    });

    test.each([
      ['Total', 'totalCents'],
      ['Se debe hoy', 'debtCents'],
    ])('%s of the purchases matches the ledger', (column, field) => {
      expect(sumColumn('Compras', column)).toBe(
        sumBy(Object.values(ledger.purchases), (purchase) => purchase[field]),
      );
    });

    test('the closes match the ledger, in order', () => {
      expect(
        workbook.getRecords('Cortes').map((row) => ({
          salesCents: toCents(row.Ventas),
          expectedCashCents: toCents(row['Efectivo esperado']),
          differenceCents: toCents(row.Diferencia),
        })),
      ).toEqual(Object.values(ledger.closesByShift));
    });

    test.each([
      ['Te quedó', 'netCents'],
      ['Ventas sin costo', 'uncostedCents'],
    ])('"%s" matches the ledger', (label, field) => {
      expect(toCents(workbook.findSummaryRow(label)[1])).toBe(calculateResult(ledger)[field]);
    });
  });
});
