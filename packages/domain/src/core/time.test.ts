import { addBusinessDays, getBusinessDate, getLocalDateTime, isValidTimezone } from './time';

test.each([
  ['2027-01-11T05:00:00Z', 'America/Mexico_City', '2027-01-10'],
  ['2027-01-11T06:00:00Z', 'America/Mexico_City', '2027-01-11'],
  ['2027-01-11T05:00:00Z', 'America/Cancun', '2027-01-11'],
  ['2027-01-11T07:30:00Z', 'America/Tijuana', '2027-01-10'],
  ['2027-07-11T07:30:00Z', 'America/Tijuana', '2027-07-11'],
])('%s in %s belongs to %s', (instant, timezone, expectedDate) => {
  expect(getBusinessDate({ timestampMs: Date.parse(instant), timezone })).toBe(expectedDate);
});

test('the first hour of the day is 00', () => {
  const timestampMs = Date.parse('2027-01-11T06:05:09Z');
  expect(getLocalDateTime({ timestampMs, timezone: 'America/Mexico_City' })).toBe(
    '2027-01-11T00:05:09',
  );
});

test('addBusinessDays crosses a year boundary', () => {
  expect(addBusinessDays('2027-01-01', -1)).toBe('2026-12-31');
});

test('an unknown timezone is invalid', () => {
  expect(isValidTimezone('America/Macondo')).toBe(false);
});
