import type { ErrorCode } from './errorCodes';

export type ErrorParameters = Record<string, string | number>;

/** An expected failure. The app shows the translation of `code`, interpolated with `parameters`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly parameters: ErrorParameters;

  constructor(code: ErrorCode, options: { parameters?: ErrorParameters; cause?: unknown } = {}) {
    super(options.parameters ? `${code} ${JSON.stringify(options.parameters)}` : code, {
      cause: options.cause,
    });
    this.name = 'AppError';
    this.code = code;
    this.parameters = options.parameters ?? {};
  }
}

export const getErrorCode = (error: unknown): ErrorCode =>
  error instanceof AppError ? error.code : 'unknown';
