import { MemoryStore } from '@dev/memory/MemoryStore';

import { getBusinessDayStartMs, PROFILE_ID } from '..';

test.each([
  ['America/Mexico_City', '2026-03-08', '2026-03-08T06:00:00.000Z'],
  ['America/Tijuana', '2026-03-08', '2026-03-08T08:00:00.000Z'],
  ['America/Tijuana', '2026-03-09', '2026-03-09T07:00:00.000Z'],
  ['Australia/Sydney', '2026-10-04', '2026-10-03T14:00:00.000Z'],
])('in %s, %s begins at %s', (timezone, businessDate, expected) => {
  const store = new MemoryStore();
  store.setDocument('profile', PROFILE_ID, { timezone });

  expect(new Date(getBusinessDayStartMs(businessDate, store)).toISOString()).toBe(expected);
});
