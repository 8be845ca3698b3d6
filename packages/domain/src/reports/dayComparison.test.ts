import { compareWithPreviousWeek } from './dayComparison';

const TODAY = '2030-03-12';
const PREVIOUS_TUESDAY = '2030-03-05';

const buildSummary = (businessDate, hour, cashCents, fields = {}) => ({
  businessDate,
  hour,
  revenue: { cash: cashCents },
  ...fields,
});

const compareAt = (time, summaries) => compareWithPreviousWeek(summaries, `${TODAY}T${time}:00`);

test("the change ignores the previous week's sales after the current time", () => {
  const { changePercent } = compareAt('12:00', [
    buildSummary(TODAY, '09', 11_500),
    buildSummary(PREVIOUS_TUESDAY, '10', 10_000),
    buildSummary(PREVIOUS_TUESDAY, '18', 90_000),
  ]);

  expect(changePercent).toBe(15);
});

test("the previous week's hour in progress counts in proportion", () => {
  const { changePercent } = compareAt('10:15', [
    buildSummary(TODAY, '10', 2000),
    buildSummary(PREVIOUS_TUESDAY, '10', 10_000),
  ]);

  expect(changePercent).toBe(-20);
});

test('there is no change without sales on the same weekday', () => {
  const { changePercent } = compareAt('12:00', [
    buildSummary(TODAY, '09', 11_500),
    buildSummary('2030-03-11', '09', 10_000),
  ]);

  expect(changePercent).toBeNull();
});

test("there is no change before today's first sale", () => {
  const { changePercent } = compareAt('12:00', [buildSummary(PREVIOUS_TUESDAY, '09', 10_000)]);

  expect(changePercent).toBeNull();
});

test("today's curve accumulates until the current time", () => {
  const { todayPoints } = compareAt('09:30', [
    buildSummary(TODAY, '08', 1000),
    buildSummary(TODAY, '09', 500),
  ]);

  expect(todayPoints).toEqual([
    { hour: 8, revenueCents: 0 },
    { hour: 9, revenueCents: 1000 },
    { hour: 9.5, revenueCents: 1500 },
  ]);
});

test("a top-up's principal is no sale", () => {
  const { todayPoints } = compareAt('09:30', [
    buildSummary(TODAY, '08', 10_200, { nonIncome: { principal: 10_000 } }),
  ]);

  expect(todayPoints.at(-1).revenueCents).toBe(200);
});

test('the curve extends to a sale after the usual hours', () => {
  const { previousPoints } = compareAt('09:30', [buildSummary(PREVIOUS_TUESDAY, '23', 700)]);

  expect(previousPoints.at(-1)).toEqual({ hour: 24, revenueCents: 700 });
});
