import { AppError } from '@marchante/domain';
import type { Auth } from 'firebase/auth';
import { z } from 'zod';

import { REQUEST_TIMEOUT_MS } from './requests';

/** The errors that refuse the token itself: https://firebase.google.com/docs/reference/rest/auth#section-refresh-token */
const refusalSchema = z.object({
  error: z.object({
    message: z
      .string()
      .regex(/^(TOKEN_EXPIRED|USER_DISABLED|USER_NOT_FOUND|INVALID_REFRESH_TOKEN)\b/),
  }),
});

function getTokenUrl({ config, emulatorConfig }: Auth): string {
  const origin = emulatorConfig
    ? `${emulatorConfig.protocol}://${emulatorConfig.host}:${emulatorConfig.port}/${config.tokenApiHost}`
    : `${config.apiScheme}://${config.tokenApiHost}`;
  return `${origin}/v1/token?key=${config.apiKey}`;
}

/**
 * Rejects with `session_expired` when Auth refuses `refreshToken`, and with `offline` or `server_failed`
 * after any other failure. It calls the REST API because the SDK hides the error of its own check at launch.
 */
export async function verifyRefreshToken(auth: Auth, refreshToken: string): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(getTokenUrl(auth), {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
    signal: controller.signal,
  })
    .catch((cause) => Promise.reject(new AppError('offline', { cause })))
    .finally(() => clearTimeout(timer));
  if (response.ok) return;

  const body: unknown = await response.json().catch(() => undefined);
  throw new AppError(refusalSchema.safeParse(body).success ? 'session_expired' : 'server_failed');
}
