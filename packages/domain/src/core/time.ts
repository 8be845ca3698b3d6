export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface ZonedTimestamp {
  timestampMs: number;
  /** An IANA name, such as `America/Mexico_City`. */
  timezone: string;
}

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timezone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timezone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
  formatters.set(timezone, formatter);
  return formatter;
}

/**
 * Returns the wall-clock time as `YYYY-MM-DDTHH:mm:ss`. All timezone arithmetic calls this function, and
 * it uses only `DateTimeFormat.format`, which Hermes documents on both platforms.
 */
export function getLocalDateTime({ timestampMs, timezone }: ZonedTimestamp): string {
  const [month, day, year, hour, minute, second] =
    getFormatter(timezone).format(timestampMs).match(/\d+/g) ?? [];
  // With hour12: false, en-US prints the first hour of the day as 24.
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}:${second}`;
}

/** Returns the store's calendar day as `YYYY-MM-DD`. */
export function getBusinessDate(timestamp: ZonedTimestamp): string {
  return getLocalDateTime(timestamp).slice(0, 10);
}

export function addBusinessDays(businessDate: string, dayCount: number): string {
  return new Date(Date.parse(businessDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function isValidTimezone(timezone: string): boolean {
  try {
    getFormatter(timezone);
    return true;
  } catch {
    return false;
  }
}
