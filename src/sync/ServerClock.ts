import { z } from 'zod';

import type { Services } from '@/services/types';

import { readStoredValue, STORAGE_PREFIX, writeStoredValue } from './storage';

const STORAGE_KEY = `${STORAGE_PREFIX}clock`;

const clockStateSchema = z.object({ offsetMs: z.number(), lastServerTimeMs: z.number() });

type ClockServices = Pick<Services, 'storage' | 'device'>;

/** The phone's clock, corrected by its last known offset from the server's. */
export class ServerClock {
  private constructor(
    private readonly services: ClockServices,
    private state: z.infer<typeof clockStateSchema>,
  ) {}

  static async load(services: ClockServices): Promise<ServerClock> {
    const state = await readStoredValue(services.storage, STORAGE_KEY, clockStateSchema);
    return new ServerClock(services, state ?? { offsetMs: 0, lastServerTimeMs: 0 });
  }

  getTimeMs(): number {
    const phoneTimeMs = this.services.device.getTimeMs();
    // A clock that was reset while offline resumes from the last time that the server confirmed.
    this.state.offsetMs = Math.max(this.state.offsetMs, this.state.lastServerTimeMs - phoneTimeMs);
    return phoneTimeMs + this.state.offsetMs;
  }

  getOffsetMs(): number {
    return this.state.offsetMs;
  }

  setServerTime(serverTimeMs: number): Promise<void> {
    this.state = {
      offsetMs: serverTimeMs - this.services.device.getTimeMs(),
      lastServerTimeMs: serverTimeMs,
    };
    return writeStoredValue(this.services.storage, STORAGE_KEY, this.state);
  }
}
