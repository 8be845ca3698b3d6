import { escapeMarkup } from '@marchante/domain';
import type { Request } from 'express';

import { findElements, getChildElements, parseXml } from '../../../functions/src/invoices/cfdi/xml';

const SOAP_NAMESPACE = 'http://schemas.xmlsoap.org/soap/envelope/';

/** Each operation's service, and its request fields in order. */
const OPERATIONS = {
  stamp: ['stamp', 'xml username password'],
  stamped: ['stamp', 'xml username password'],
  cancel_signature: ['cancel', 'xml username password store_pending'],
  get_sat_status: ['cancel', 'username password taxpayer_id rtaxpayer_id uuid total'],
  add: ['registration', 'reseller_username reseller_password taxpayer_id type_user'],
} as const;

export type Operation = keyof typeof OPERATIONS;
export const OPERATION_NAMES = Object.keys(OPERATIONS) as Operation[];

export interface SoapCall {
  operation: Operation;
  fields: Record<string, string>;
}

export interface SoapResult {
  [name: string]: string | SoapResult;
}

const getNamespace = (operation: Operation) =>
  `http://facturacion.finkok.com/${OPERATIONS[operation][0]}`;

/** Throws unless the path, headers, namespaces and fields are those of one operation. */
export function readSoapCall(request: Request): SoapCall {
  const envelope = parseXml(request.body);
  const [call] = findElements(envelope, 'Body').flatMap(getChildElements);
  const operation = OPERATION_NAMES.find((name) => name === call?.localName);
  if (!call || !operation) throw new Error(`Unknown operation ${call?.localName}`);

  const fields = getChildElements(call);
  const [service, fieldNames] = OPERATIONS[operation];
  const checks = {
    service: request.params.service === service,
    'Content-Type': request.get('Content-Type') === 'text/xml; charset=utf-8',
    SOAPAction: request.get('SOAPAction') === `"${operation}"`,
    namespace:
      envelope.namespaceURI === SOAP_NAMESPACE &&
      [call, ...fields].every(({ namespaceURI }) => namespaceURI === getNamespace(operation)),
    fields: fields.map(({ localName }) => localName).join(' ') === fieldNames,
  };
  for (const [name, isValid] of Object.entries(checks))
    if (!isValid) throw new Error(`Invalid ${name} for ${operation}`);
  return {
    operation,
    fields: Object.fromEntries(fields.map((field) => [field.localName, field.textContent ?? ''])),
  };
}

const formatEnvelope = (body: string) =>
  `<?xml version='1.0' encoding='UTF-8'?>\n<senv:Envelope xmlns:senv="${SOAP_NAMESPACE}"><senv:Body>${body}</senv:Body></senv:Envelope>`;

function formatFields(result: SoapResult): string {
  const elements = Object.entries(result).map(([name, value]) => {
    const content = typeof value === 'string' ? escapeMarkup(value) : formatFields(value);
    return `<s0:${name}>${content}</s0:${name}>`;
  });
  return elements.join('');
}

export const formatSoapResponse = (operation: Operation, result: SoapResult) =>
  formatEnvelope(
    `<tns:${operation}Response xmlns:tns="${getNamespace(operation)}" xmlns:s0="apps.services.soap.core.views">` +
      `<tns:${operation}Result>${formatFields(result)}</tns:${operation}Result></tns:${operation}Response>`,
  );

export const formatSoapFault = (message: string) =>
  formatEnvelope(
    `<senv:Fault><faultcode>senv:Server</faultcode><faultstring>${escapeMarkup(message)}</faultstring></senv:Fault>`,
  );
