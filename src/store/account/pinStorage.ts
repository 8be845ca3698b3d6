import { AppError, getPinDelayMs, MAX_PIN_FAILURE_COUNT } from '@marchante/domain';
import { z } from 'zod';

import type { Services } from '@/services/types';
import { readStoredValue, runStorageWrite, STORAGE_PREFIX, writeStoredValue } from '@/sync/storage';

const pinRecordSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  failureCount: z.int(),
  lastFailureAtMs: z.number(),
});

const NO_FAILURES = { failureCount: 0, lastFailureAtMs: 0 };

const getPinKey = (memberId: string) => `${STORAGE_PREFIX}pins/${memberId}`;

/** The members' PINs on this phone: a salted hash and the count of wrong attempts, in secret storage. */
export function createPinStorage({
  secretStorage,
  device,
}: Pick<Services, 'secretStorage' | 'device'>) {
  const hashPin = (salt: string, pin: string) => device.hashText(`${salt}:${pin}`);

  return {
    async savePin(memberId: string, pin: string): Promise<void> {
      const salt = device.createId();
      const record = { salt, hash: await hashPin(salt, pin), ...NO_FAILURES };
      await writeStoredValue(secretStorage, getPinKey(memberId), record);
    },

    /** Rejects with `wrong_pin`, `pin_delayed` (with `seconds`) or `pin_disabled`. */
    async verifyPin(memberId: string, pin: string): Promise<void> {
      const key = getPinKey(memberId);
      const record = await readStoredValue(secretStorage, key, pinRecordSchema);
      if (!record || record.failureCount >= MAX_PIN_FAILURE_COUNT)
        throw new AppError('pin_disabled');
      const nowMs = device.getTimeMs();
      assertNoDelay(getPinDelayMs(record, nowMs));

      // The failure is stored before the comparison, so that killing the app cannot undo it.
      const failures = { failureCount: record.failureCount + 1, lastFailureAtMs: nowMs };
      await writeStoredValue(secretStorage, key, { ...record, ...failures });
      if ((await hashPin(record.salt, pin)) === record.hash)
        return writeStoredValue(secretStorage, key, { ...record, ...NO_FAILURES });

      if (failures.failureCount >= MAX_PIN_FAILURE_COUNT) throw new AppError('pin_disabled');
      assertNoDelay(getPinDelayMs(failures, nowMs));
      throw new AppError('wrong_pin');
    },

    removePin: (memberId: string) => runStorageWrite(secretStorage.removeItem(getPinKey(memberId))),
  };
}

function assertNoDelay(delayMs: number): void {
  if (delayMs > 0)
    throw new AppError('pin_delayed', { parameters: { seconds: Math.ceil(delayMs / 1000) } });
}
