export * from './documents';

export const terminalCallables = {};

export type TerminalErrorCode = never;
