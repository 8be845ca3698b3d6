import { DAY_MS } from '@marchante/domain';

import { getFirstKeptDayIndex } from './historyWindow';

const TODAY_INDEX = 100;

test.each([
  [200, 35],
  [2000, 5],
  [50_000, 2],
])(
  'a shop with %i sales a day keeps the %i days before today',
  (documentCount, expectedDayCount) => {
    const dayIndexes = Array.from({ length: 7 + expectedDayCount }, (_, age) =>
      Array(documentCount).fill(TODAY_INDEX - age),
    ).flat();

    expect(TODAY_INDEX - getFirstKeptDayIndex(dayIndexes, TODAY_INDEX * DAY_MS, 35)).toBe(
      expectedDayCount,
    );
  },
);
