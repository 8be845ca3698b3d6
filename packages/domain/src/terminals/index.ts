import { chargeUpdate } from './chargeAttachment';

export * from './callables';
export * from './chargeAttachment';
export * from './chargeRefund';
export * from './chargeTransitions';

export const terminalItemTypes = { 'charge.update': chargeUpdate };
