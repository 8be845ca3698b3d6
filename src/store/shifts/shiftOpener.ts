import type { Cents } from '@marchante/domain';
import PQueue from 'p-queue';

import { createOpenShiftIndex } from './openShiftIndex';
import type { Workspace } from '../Workspace';

/** Returns the function that opens the member's shift, unless one is open, and resolves with its id. */
export function createShiftOpener(workspace: Workspace) {
  // After Back, a second opening can be confirmed while the first is still being saved.
  const queue = new PQueue({ concurrency: 1 });
  return (openingCashCents: Cents): Promise<string> =>
    queue.add(async () => {
      const openShift = workspace.readIndex(createOpenShiftIndex);
      if (openShift) return openShift.id;
      const shiftId = workspace.services.device.createId();
      await workspace.submit('shift.create', shiftId, { openingCashCents });
      return shiftId;
    });
}
