import type { Unsubscribe } from '../backend/types';

export interface DeviceService {
  /** The phone's own clock, which can be wrong. */
  getTimeMs(): number;
  /** Whole milliseconds of a clock that the user cannot set. It can pause while the phone sleeps. */
  getUptimeMs(): number;
  /** Returns a random UUID. */
  createId(): string;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  hashText(text: string): Promise<string>;
  sleep(durationMs: number): Promise<void>;
  /** Calls `listener` with the current state and on each change. */
  watchConnection(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Calls `listener` with the current state and on each change. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Calls `listener` with the URL that launched the app, if any, and with each one that opens it later. */
  watchLinks(listener: (url: string) => void): Unsubscribe;
  vibrate(feedback: 'scan' | 'success' | 'error'): void;
}
