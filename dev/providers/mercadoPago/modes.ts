import { z } from 'zod';

export const modeSchema = z.enum([
  'approve',
  'decline',
  'check',
  'stall',
  'stuck',
  'lose',
  'locked',
  'dependency',
  'conflict',
  'expiring',
  'fail',
]);
export type Mode = z.infer<typeof modeSchema>;

export const MODE_DESCRIPTIONS: Record<Mode, string> = {
  approve: 'Charges and subscriptions are paid.',
  decline: 'The card is refused.',
  check: 'A charge ends as action_required. A first subscription payment stays in process.',
  stall: 'Nobody presents a card or finishes the checkout.',
  stuck: 'As stall, and the terminal neither cancels nor expires the order.',
  lose: 'As stall, and each new order is created but answered with 500.',
  locked: 'As lose, and a retry of the order is answered with 423.',
  dependency: 'As lose, and a retry of the order is answered with 424.',
  conflict: 'As lose, and a retry of the order is answered with 409.',
  expiring: 'As stall, and new OAuth tokens last one day.',
  fail: 'Every API request is answered with 500.',
};

/** The mode of each store, so that tests which run at the same time do not affect each other. */
export class Modes {
  defaultMode: Mode = 'approve';
  private readonly modesByStoreId = new Map<string, Mode>();

  getMode(storeId: string): Mode {
    return this.modesByStoreId.get(storeId) ?? this.defaultMode;
  }

  setMode(mode: Mode, storeId: string | undefined): void {
    if (storeId) this.modesByStoreId.set(storeId, mode);
    else this.defaultMode = mode;
  }
}
