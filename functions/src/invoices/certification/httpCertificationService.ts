import { AppError } from '@marchante/domain';
import { z } from 'zod';

import type { CertificationService, Refusal, SatStatus } from './types';

export interface CertificationSettings {
  baseUrl: string;
  apiKey: string;
  timeoutMs: number;
}

const defineResponse = <const Status extends number, Body extends z.ZodType>(
  status: Status,
  body: Body,
) => z.object({ status: z.literal(status), body });

const refusalSchema = defineResponse(422, z.object({ code: z.string(), message: z.string() }));

const stampResponseSchema = z.discriminatedUnion('status', [
  defineResponse(200, z.object({ xml: z.string() })),
  defineResponse(409, z.unknown()),
  refusalSchema,
]);
const searchResponseSchema = defineResponse(200, z.object({ xml: z.string().nullable() }));
const cancelResponseSchema = z.discriminatedUnion('status', [
  defineResponse(202, z.unknown()),
  refusalSchema,
]);
const statusResponseSchema = defineResponse(
  200,
  z.object({
    status: z.enum(['Vigente', 'Cancelado', 'No Encontrado']),
    cancellationStatus: z.string(),
  }),
);

const toRefusal = ({ body }: z.infer<typeof refusalSchema>): Refusal => ({
  outcome: 'refused',
  message: `${body.code}: ${body.message}`,
});

function toSatStatus({ body }: z.infer<typeof statusResponseSchema>): SatStatus {
  if (body.status === 'Cancelado') return 'cancelled';
  if (body.status === 'No Encontrado') return 'notFound';
  if (body.cancellationStatus === 'En proceso') return 'cancellationPending';
  return body.cancellationStatus === 'Solicitud rechazada' ? 'cancellationRejected' : 'valid';
}

/** Speaks the vendor-neutral contract of docs/invoices.md. */
export function createHttpCertificationService(
  settings: CertificationSettings,
): CertificationService {
  async function postJson<Response>(path: string, body: object, schema: z.ZodType<Response>) {
    try {
      const response = await fetch(`${settings.baseUrl.replace(/\/$/, '')}${path}`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${settings.apiKey}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(settings.timeoutMs),
      });
      const parsed = schema.safeParse({ status: response.status, body: await response.json() });
      if (parsed.success) return parsed.data;
      throw new Error(`POST ${path} gave an unexpected ${response.status} response`);
    } catch (cause) {
      throw new AppError('provider_unavailable', { cause });
    }
  }

  return {
    async stamp(xml) {
      const response = await postJson('/stamps', { xml }, stampResponseSchema);
      if (response.status === 200) return { outcome: 'stamped', stampedXml: response.body.xml };
      return response.status === 409 ? { outcome: 'duplicate' } : toRefusal(response);
    },
    async fetchStamp(xml) {
      return (
        (await postJson('/stamps/search', { xml }, searchResponseSchema)).body.xml ?? undefined
      );
    },
    async cancel(xml) {
      const response = await postJson('/cancellations', { xml }, cancelResponseSchema);
      return response.status === 202 ? { outcome: 'accepted' } : toRefusal(response);
    },
    async getStatus(query) {
      return toSatStatus(await postJson('/status', query, statusResponseSchema));
    },
  };
}
