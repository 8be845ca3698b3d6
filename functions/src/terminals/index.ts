export { disconnectTerminalAccount, startTerminalConnection } from './accountConnection';
export * from './chargeCallables';
export { reconcileOpenCharges } from './reconcileOpenCharges';
export { refundTerminalCharge } from './refundTerminalCharge';
export * from './terminalSelection';
