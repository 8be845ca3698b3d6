import { MINUTE_MS } from '@marchante/domain';
import { defineSecret } from 'firebase-functions/params';
import { z } from 'zod';

export const finkokPassword = defineSecret('FINKOK_PASSWORD');

/** The lease and the wait after an unknown outcome both allow for a request this long. */
export const MAX_PROVIDER_TIMEOUT_MS = MINUTE_MS;

export interface FinkokSettings {
  baseUrl: string;
  username: string;
  password: string;
  timeoutMs: number;
}

const environmentSchema = z.object({
  FINKOK_URL: z.url({ protocol: /^https?$/ }),
  FINKOK_USERNAME: z.string().min(1),
  FINKOK_TIMEOUT_MS: z.coerce
    .number()
    .int()
    .positive()
    .max(MAX_PROVIDER_TIMEOUT_MS)
    .default(30_000),
});

export function readFinkokSettings(): FinkokSettings {
  const environment = environmentSchema.safeParse(process.env);
  if (!environment.success)
    throw new Error(`Invalid settings in functions/.env:\n${z.prettifyError(environment.error)}`);
  return {
    baseUrl: environment.data.FINKOK_URL.replace(/\/$/, ''),
    username: environment.data.FINKOK_USERNAME,
    password: finkokPassword.value(),
    timeoutMs: environment.data.FINKOK_TIMEOUT_MS,
  };
}
