import { defineSecret } from 'firebase-functions/params';
import { z } from 'zod';

import type { CertificationSettings } from './httpCertificationService';

export const certificationApiKey = defineSecret('CERTIFICATION_API_KEY');

const environmentSchema = z.object({
  CERTIFICATION_URL: z.url({ protocol: /^https?$/ }),
  CERTIFICATION_TIMEOUT_MS: z.coerce.number().int().positive().default(30_000),
});

export function readCertificationSettings(): CertificationSettings {
  const environment = environmentSchema.safeParse(process.env);
  if (!environment.success)
    throw new Error(`Invalid certification settings:\n${z.prettifyError(environment.error)}`);
  return {
    baseUrl: environment.data.CERTIFICATION_URL,
    timeoutMs: environment.data.CERTIFICATION_TIMEOUT_MS,
    apiKey: certificationApiKey.value(),
  };
}
