import { chargeUpdate } from './chargeAttachment';

export * from './callables';
export * from './chargeAttachment';
export * from './chargeRefund';
export * from './chargeTransitions';
export * from './documents';

export const terminalItemTypes = { 'charge.update': chargeUpdate };

export type TerminalErrorCode =
  | 'terminal_account_missing'
  | 'terminal_not_selected'
  | 'terminal_setup_refused'
  | 'charge_in_progress'
  | 'charge_not_usable'
  | 'refund_not_owed'
  | 'refund_refused';
