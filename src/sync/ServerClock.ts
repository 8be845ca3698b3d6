import { DAY_MS, MINUTE_MS, type ItemHeader } from '@marchante/domain';
import { z } from 'zod';

import type { Services } from '@/services/types';

import { readStoredValue, STORAGE_PREFIX, writeStoredValue } from './storage';

const STORAGE_KEY = `${STORAGE_PREFIX}clock`;

const TOLERANCE_MS = 10 * MINUTE_MS;

/** A phone's date that is further than this after its last action is more likely wrong than right. */
const MAX_IDLE_MS = 60 * DAY_MS;

const clockStateSchema = z.object({
  /** The server's time less the phone's, when they were last compared. */
  offsetMs: z.number(),
  lastServerTimeMs: z.number(),
  /** The time of the last recorded action. */
  lastActionTimeMs: z.number().default(0),
  /** Replaces `offsetMs` while the phone's date is impossible, so that the corrected date still advances. */
  estimatedOffsetMs: z.number().optional(),
});
type ClockState = z.infer<typeof clockStateSchema>;

type ClockServices = Pick<Services, 'storage' | 'device'>;

/** `corrected`: the phone's clock is off by a known amount. `estimated`: its date cannot be right. */
export type ClockStatus = 'right' | 'corrected' | 'estimated';

interface ClockReading {
  timeMs: number;
  status: ClockStatus;
}

/** The phone's clock, corrected by its last known offset from the server's. It is monotonic while offline. */
export class ServerClock {
  /** The uptime at which `state` was current. */
  private stateUptimeMs: number;

  private constructor(
    private readonly services: ClockServices,
    private state: ClockState | undefined,
  ) {
    this.stateUptimeMs = services.device.getUptimeMs();
  }

  static async load(services: ClockServices): Promise<ServerClock> {
    const state = await readStoredValue(services.storage, STORAGE_KEY, clockStateSchema);
    return new ServerClock(services, state);
  }

  getTimeMs(): number {
    return this.readClock().timeMs;
  }

  getStatus(): ClockStatus {
    return this.readClock().status;
  }

  /** The time of an action that is being recorded. It is later than that of every earlier action. */
  createTimestamp(): Pick<ItemHeader, 'createdAtMs' | 'doubtedTimeMs'> {
    const { timeMs, status } = this.readClock();
    const phoneTimeMs = this.services.device.getTimeMs();
    const { offsetMs = 0, lastServerTimeMs = 0, lastActionTimeMs = 0 } = this.state ?? {};
    const createdAtMs = Math.max(timeMs, lastActionTimeMs + 1);
    const isEstimated = status === 'estimated';
    this.saveState({
      offsetMs,
      lastServerTimeMs,
      lastActionTimeMs: createdAtMs,
      estimatedOffsetMs: isEstimated ? createdAtMs - phoneTimeMs : undefined,
    });
    const doubtedTimeMs = phoneTimeMs + offsetMs;
    return isEstimated && doubtedTimeMs > createdAtMs
      ? { createdAtMs, doubtedTimeMs }
      : { createdAtMs };
  }

  setServerTime(serverTimeMs: number): void {
    const lastActionTimeMs = this.state?.lastActionTimeMs ?? 0;
    this.saveState({
      offsetMs: serverTimeMs - this.services.device.getTimeMs(),
      lastServerTimeMs: serverTimeMs,
      // An action that was dated in the future must not force later ones into the future.
      lastActionTimeMs: lastActionTimeMs > serverTimeMs + MINUTE_MS ? 0 : lastActionTimeMs,
    });
  }

  private readClock(): ClockReading {
    const { device } = this.services;
    const phoneTimeMs = device.getTimeMs();
    if (!this.state) return { timeMs: phoneTimeMs, status: 'right' };

    const { offsetMs, lastServerTimeMs, lastActionTimeMs, estimatedOffsetMs } = this.state;
    const elapsedMs = device.getUptimeMs() - this.stateUptimeMs;
    const earliestMs = Math.max(lastServerTimeMs, lastActionTimeMs) + elapsedMs;
    const corrected: ClockReading = {
      timeMs: phoneTimeMs + offsetMs,
      status: Math.abs(offsetMs) > TOLERANCE_MS ? 'corrected' : 'right',
    };
    // The user has corrected the phone's clock since it was compared.
    const uncorrected: ClockReading = { timeMs: phoneTimeMs, status: 'right' };
    const estimated: ClockReading = {
      timeMs: phoneTimeMs + (estimatedOffsetMs ?? offsetMs),
      status: 'estimated',
    };
    // When a date that was days behind jumps forward, a manual correction is likelier than that many idle days.
    const wasDaysBehind = offsetMs > DAY_MS - TOLERANCE_MS;
    const candidates = wasDaysBehind
      ? [uncorrected, corrected, estimated]
      : [corrected, uncorrected, estimated];
    const reading = candidates.find(
      ({ timeMs }) => timeMs >= earliestMs - TOLERANCE_MS && timeMs <= earliestMs + MAX_IDLE_MS,
    );
    return {
      timeMs: Math.max(reading?.timeMs ?? earliestMs, lastActionTimeMs),
      status: reading?.status ?? 'estimated',
    };
  }

  private saveState(state: ClockState): void {
    this.state = state;
    this.stateUptimeMs = this.services.device.getUptimeMs();
    // On a full phone the state stays in memory, and the action's own write reports the failure.
    writeStoredValue(this.services.storage, STORAGE_KEY, state).catch(() => undefined);
  }
}
