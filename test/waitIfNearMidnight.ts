import { setTimeout } from 'node:timers/promises';

const DAY_MS = 86_400_000;
/** America/Mexico_City, the test stores' timezone, which has no daylight saving time. */
const STORE_UTC_OFFSET_MS = -6 * 3_600_000;
const MAX_TEST_DURATION_MS = 60_000;

/** Delays a test that could span the store's midnight, where its sales of today would become yesterday's. */
export async function waitIfNearMidnight() {
  const remainingMs = DAY_MS - ((Date.now() + STORE_UTC_OFFSET_MS) % DAY_MS);
  if (remainingMs < MAX_TEST_DURATION_MS) await setTimeout(remainingMs + 1);
}
