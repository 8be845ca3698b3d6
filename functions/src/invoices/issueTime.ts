import { getLocalDateTime, MINUTE_MS } from '@marchante/domain';

/** Providers refuse a date in the future, so it allows for a provider whose clock is behind. */
export const getIssueDateTime = (timezone: string) =>
  getLocalDateTime({ timestampMs: Date.now() - MINUTE_MS, timezone });
