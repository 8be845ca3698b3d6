import { getInvoicePeriod, getPeriodicities, listInvoicePeriods } from './periods';

test.each([
  ['daily', '2027-01-10', '2027-01-10', '2027-01-10'],
  ['weekly', '2027-01-10', '2027-01-04', '2027-01-10'],
  ['weekly', '2027-01-02', '2027-01-01', '2027-01-03'],
  ['weekly', '2026-12-29', '2026-12-28', '2026-12-31'],
  ['fortnightly', '2027-01-15', '2027-01-01', '2027-01-15'],
  ['fortnightly', '2028-02-16', '2028-02-16', '2028-02-29'],
  ['monthly', '2027-02-10', '2027-02-01', '2027-02-28'],
  ['bimonthly', '2026-12-05', '2026-11-01', '2026-12-31'],
])('the %s period of %s runs from %s to %s', (periodicity, date, startDate, endDate) => {
  expect(getInvoicePeriod({ periodicity, date })).toEqual({ periodicity, startDate, endDate });
});

test('lists no period that ends after today', () => {
  const periods = listInvoicePeriods('monthly', '2027-01-10', 2);

  expect(periods.map((period) => period.startDate)).toEqual(['2026-12-01', '2026-11-01']);
});

test('offers two-month periods only to regime 621', () => {
  expect(getPeriodicities('621')).toContain('bimonthly');
  expect(getPeriodicities('626')).not.toContain('bimonthly');
});
