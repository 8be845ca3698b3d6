import { AppError } from '@marchante/domain';

import type { FinkokSettings } from './settings';
import {
  appendElement,
  createRootElement,
  findElements,
  getText,
  parseXml,
  serializeXml,
} from '../cfdi/xml';

const SOAP_NAMESPACE = 'http://schemas.xmlsoap.org/soap/envelope/';

export interface SoapRequest {
  service: 'stamp' | 'cancel' | 'registration';
  operation: string;
  /** In the order of the operation's schema. */
  fields: Record<string, string>;
}

function buildEnvelope({ service, operation, fields }: SoapRequest): string {
  const envelope = createRootElement(SOAP_NAMESPACE, 'soap:Envelope');
  const call = envelope.ownerDocument.createElementNS(
    `http://facturacion.finkok.com/${service}`,
    `finkok:${operation}`,
  );
  for (const [name, value] of Object.entries(fields)) appendElement(call, name).textContent = value;
  appendElement(envelope, 'Body').appendChild(call);
  return serializeXml(envelope);
}

/** Logs `cause`, which is what the operator's alerts read. */
export function createUnknownOutcomeError(cause: unknown): AppError {
  console.error('A Finkok request has no usable result', cause);
  return new AppError('provider_unavailable', { cause });
}

/** Resolves with the operation's result element. A fault, a timeout or any other body is an unknown outcome. */
export async function sendSoapRequest(
  { baseUrl, timeoutMs }: FinkokSettings,
  request: SoapRequest,
): Promise<Element> {
  const { service, operation } = request;
  const body = buildEnvelope(request);
  try {
    const response = await fetch(`${baseUrl}/servicios/soap/${service}`, {
      method: 'POST',
      headers: { 'Content-Type': 'text/xml; charset=utf-8', SOAPAction: `"${operation}"` },
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const envelope = parseXml(await response.text());
    const [result] = findElements(envelope, `Body/${operation}Response/${operation}Result`);
    if (result) return result;
    const fault = getText(envelope, 'Body/Fault/faultstring');
    throw new Error(`${operation} returned HTTP ${response.status} without a result: ${fault}`);
  } catch (cause) {
    throw createUnknownOutcomeError(cause);
  }
}
