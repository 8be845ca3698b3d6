import { AppError } from '@marchante/domain';
import { z } from 'zod';

import { readSetting } from './settings';

/** Two attempts fit in the 22 seconds that Mercado Pago waits for a webhook's response. */
const ATTEMPT_TIMEOUT_MS = 8000;
const RETRY_DELAY_MS = 500;

/** Like a 5xx, these leave the outcome unknown. 423 means that an earlier request with the same key is still running. */
const RETRYABLE_HTTP_STATUSES = [408, 423, 424, 429];

const errorBodySchema = z.object({
  errors: z.array(z.object({ code: z.string() })).optional(),
  error: z.string().optional(),
  message: z.string().optional(),
});

/** A definite refusal: the request had no effect, and a retry would fail too. */
export class MercadoPagoRefusal extends Error {
  constructor(
    readonly httpStatus: number,
    readonly code: string,
    description: string,
  ) {
    super(`Mercado Pago refused ${description} with ${httpStatus} ${code}`);
    this.name = 'MercadoPagoRefusal';
  }
}

/** Without `httpStatuses`, any refusal matches. */
export const isRefusal = (error: unknown, ...httpStatuses: number[]): error is MercadoPagoRefusal =>
  error instanceof MercadoPagoRefusal &&
  (httpStatuses.length === 0 || httpStatuses.includes(error.httpStatus));

export interface MercadoPagoRequest<Output> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  path: string;
  /** Absent only for the OAuth token request. */
  accessToken?: string;
  query?: Record<string, string>;
  body?: object;
  idempotencyKey?: string;
  headers?: Record<string, string>;
  responseSchema: z.ZodType<Output>;
}

async function sendOnce(request: MercadoPagoRequest<unknown>, url: string) {
  const { method, accessToken, body, idempotencyKey } = request;
  try {
    const response = await fetch(url, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(idempotencyKey && { 'X-Idempotency-Key': idempotencyKey }),
        ...request.headers,
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(ATTEMPT_TIMEOUT_MS),
    });
    if (RETRYABLE_HTTP_STATUSES.includes(response.status) || response.status >= 500)
      throw new Error(`${method} ${request.path} returned ${response.status}`);
    return { ok: response.ok, status: response.status, json: (await response.json()) as unknown };
  } catch (cause) {
    console.warn('A Mercado Pago request failed', cause);
    throw new AppError('provider_unavailable', { cause });
  }
}

/**
 * Rejects with a MercadoPagoRefusal, or with `provider_unavailable` when the outcome is unknown.
 * A request that is safe to repeat is retried once.
 */
export async function requestMercadoPago<Output>(
  request: MercadoPagoRequest<Output>,
): Promise<Output> {
  const { method, path, query, idempotencyKey, responseSchema } = request;
  const url = `${readSetting('MERCADO_PAGO_API_URL')}${path}${query ? `?${new URLSearchParams(query)}` : ''}`;
  const { ok, status, json } = await sendOnce(request, url).catch(async (error: unknown) => {
    if (method === 'POST' && !idempotencyKey) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    return sendOnce(request, url);
  });
  if (ok) return responseSchema.parse(json);

  const body = errorBodySchema.safeParse(json).data;
  const code = body?.errors?.[0]?.code ?? body?.error ?? body?.message ?? 'unknown';
  throw new MercadoPagoRefusal(status, code, `${method} ${path}`);
}

/** Reads a paged list to its end. */
export async function readAllPages<Row>(
  readPage: (offset: number) => Promise<{ rows: Row[]; total: number }>,
): Promise<Row[]> {
  const allRows: Row[] = [];
  for (;;) {
    const { rows, total } = await readPage(allRows.length);
    allRows.push(...rows);
    if (rows.length === 0 || allRows.length >= total) return allRows;
  }
}

/** Mercado Pago writes amounts in pesos, as a string for orders and as a number for subscriptions. */
export const pesosToCentsSchema = z.coerce.number().transform((pesos) => Math.round(pesos * 100));
