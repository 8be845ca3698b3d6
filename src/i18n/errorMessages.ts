import { AppError, getErrorCode, type ErrorParameters } from '@marchante/domain';
import type { TFunction } from 'i18next';

import { es } from './translations';

type MessageCode = keyof typeof es.errors;

/** `code` is an ErrorCode or a schema's issue message. It can come from a newer server, hence the fallback. */
export function translateErrorCode(
  t: TFunction,
  code: string,
  options: { parameters?: ErrorParameters; fallback?: MessageCode } = {},
): string {
  const messageCode = code in es.errors ? code : (options.fallback ?? 'unknown');
  return t(`errors.${messageCode}` as 'errors.unknown', { replace: options.parameters });
}

export function getErrorMessage(t: TFunction, error: unknown): string {
  const code: MessageCode = getErrorCode(error);
  return translateErrorCode(t, code, {
    parameters: error instanceof AppError ? error.parameters : undefined,
  });
}
