import { addReturn, addVoid } from '@dev/memory/reversals';
import { addSale, setUpStore, store } from '@test/reversalFixture';

beforeEach(() => setUpStore());

const SALE_DATE = '2026-01-15';

const addSaleAt = (utcTime) =>
  addSale({}, { createdAtMs: Date.parse(`${SALE_DATE}T${utcTime}:00Z`) });
const setTimezone = (timezone) => store.applyItem('profile.update', store.storeId, { timezone });
/** A void also writes a summary on the day that it is made, in whichever hour the test runs. */
const getRevenueByHour = () =>
  Object.fromEntries(
    store
      .getDocuments('salesSummaries')
      .filter(({ businessDate }) => businessDate === SALE_DATE)
      .map(({ hour, revenue }) => [hour, revenue.cash]),
  );

// The store starts at UTC-6. Cancun is at UTC-5, and Hermosillo at UTC-7. Each sale is 300.00.
describe.each([
  ['a sale', () => {}],
  ['a sale from format 1', (sale) => store.setDocument('sales', sale.id, { hour: null })],
])('%s at 10:20', (_name, prepareSale) => {
  let sale;

  beforeEach(() => {
    addSaleAt('15:10');
    sale = addSaleAt('16:20');
    prepareSale(sale);
  });

  test('is voided from its own hour after a timezone change', () => {
    addSaleAt('17:05');
    setTimezone('America/Cancun');

    addVoid(store, sale.id);

    expect(getRevenueByHour()).toEqual({ '09': 30_000, 10: 0, 11: 30_000 });
  });

  test('is returned from its own hour after a timezone change', () => {
    setTimezone('America/Hermosillo');

    addReturn(store, sale.id);

    expect(getRevenueByHour()).toEqual({ '09': 30_000, 10: 20_000 });
  });

  test.each([
    ['America/Cancun', { '09': 30_000, 10: 30_000, 11: 0 }],
    ['America/Hermosillo', { '09': 30_000, 10: 30_000 }],
  ])(
    'keeps its revenue when one that follows a change to %s within the hour is voided',
    (timezone, expected) => {
      setTimezone(timezone);
      const laterSale = addSaleAt('16:40');
      prepareSale(laterSale);

      addVoid(store, laterSale.id);

      expect(getRevenueByHour()).toEqual(expected);
    },
  );
});
