import { buildSalesReport } from '@marchante/domain';

import { SHOPS } from './shops';
import { DATES, WeekSimulation } from './WeekSimulation';
import { getSyncStatus } from '../phoneActions';

const mapById = (documents, getValue) =>
  Object.fromEntries(documents.map((document) => [document.id, getValue(document)]));

describe.each(SHOPS)('a week in $name', (shop) => {
  const week = new WeekSimulation(shop);
  const { ledger } = week;
  const getOwnerDocuments = (collection) =>
    week.ownerPhone.workspace.documents.getDocuments(collection);
  const getReport = () =>
    buildSalesReport(getOwnerDocuments('salesSummaries'), {
      unit: 'week',
      startDate: DATES[0],
      endDate: DATES.at(-1),
    });

  beforeAll(() => week.run(), 180_000);
  afterAll(() => Promise.all(week.phones.map((phone) => phone.close())));

  test('half of the sales are made offline', () => {
    expect(week.offlineSaleCount).toBe(week.saleCount / 2);
  });

  test('every sale arrives', () => {
    expect(getOwnerDocuments('sales')).toHaveLength(week.saleCount);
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
      ({ close: { expectedCashCents, differenceCents } }) => ({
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
    expect(getReport().points).toEqual(
      DATES.map((key) => ({
        key,
        revenueCents: ledger.revenueByDate[key],
        profitCents: ledger.profitByDate[key],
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
    ).toEqual(ledger.revenueByMember);
  });
});
