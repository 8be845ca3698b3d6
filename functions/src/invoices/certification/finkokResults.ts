import { createUnknownOutcomeError } from './finkokSoap';
import type { CancellationResult, ProviderError, SatStatus, StampResult } from './types';
import { findElements, getText } from '../cfdi/xml';

// Finkok can omit any field, and `getText` reads a missing one as an empty string.

const DUPLICATE_CODE = '307';
const NO_EARLIER_STAMP_CODE = '603';
/** The operator's credentials are invalid, or their account is suspended. A shop cannot act on either. */
const OPERATOR_CODE = /^(300|703)$/;
/** The document or its certificate is invalid. */
const FINAL_STAMP_CODE = /^(30[1-68]|40[12]|705|707|712|738|(CFDI|CRP)\w+)$/;

const ACCEPTED_CANCELLATION = /^(201|202|798|Already Cancelled)\b/i;
const FINAL_CANCELLATION = /^(20[346-9]|21[0-2]|30[149]|31[0-24]|711)\b/;

const joinTexts = (texts: string[], separator: string) => texts.filter(Boolean).join(separator);

function readIncidents(result: Element) {
  const incidents = findElements(result, 'Incidencias/Incidencia');
  const messages = incidents.map((incident) =>
    joinTexts(
      ['CodigoError', 'MensajeIncidencia', 'ExtraInfo'].map((name) => getText(incident, name)),
      ': ',
    ),
  );
  return {
    codes: incidents.map((incident) => getText(incident, 'CodigoError')),
    message: joinTexts(messages, '\n') || getText(result, 'CodEstatus'),
  };
}

/** A UUID with its XML is a stamp, even beside incidents. */
const readStampedXml = (result: Element) => getText(result, 'UUID') && getText(result, 'xml');

export function readStampResult(result: Element): StampResult {
  const stampedXml = readStampedXml(result);
  if (stampedXml) return { outcome: 'stamped', stampedXml };

  const { codes, message } = readIncidents(result);
  if (codes.includes(DUPLICATE_CODE) || getText(result, 'UUID')) return { outcome: 'duplicate' };
  if (codes.length === 0 || codes.some((code) => OPERATOR_CODE.test(code)))
    throw createUnknownOutcomeError(new Error(`stamp returned "${message}"`));
  const isFinal = codes.some((code) => FINAL_STAMP_CODE.test(code));
  return { outcome: isFinal ? 'refused' : 'deferred', message };
}

export function readEarlierStamp(result: Element): string | undefined {
  const stampedXml = readStampedXml(result);
  if (stampedXml) return stampedXml;
  const { codes, message } = readIncidents(result);
  if (codes.includes(NO_EARLIER_STAMP_CODE)) return undefined;
  throw createUnknownOutcomeError(new Error(`stamped returned "${message}"`));
}

export function readRegistrationResult(result: Element): { outcome: 'registered' } | ProviderError {
  if (getText(result, 'success') === 'true') return { outcome: 'registered' };
  const message = getText(result, 'message');
  if (/^RFC Inv[aá]lido/i.test(message)) return { outcome: 'refused', message };
  throw createUnknownOutcomeError(new Error(`add returned "${message}"`));
}

export function readCancellationResult(result: Element): CancellationResult {
  const folioStatus = getText(result, 'Folios/Folio/EstatusUUID');
  const requestStatus = getText(result, 'CodEstatus');
  const status = folioStatus || requestStatus;
  if (ACCEPTED_CANCELLATION.test(status))
    return { outcome: 'accepted', receiptXml: getText(result, 'Acuse') || undefined };
  if (status === 'no_cancelable') return { outcome: 'notCancellable' };
  if (/^799\b/.test(status)) return { outcome: 'limitReached' };

  const description = getText(result, 'Folios/Folio/EstatusCancelacion');
  const message = joinTexts([folioStatus, requestStatus, description], ': ');
  return { outcome: FINAL_CANCELLATION.test(status) ? 'refused' : 'deferred', message };
}

export function readSatStatus(result: Element): SatStatus {
  const code = getText(result, 'sat/CodigoEstatus');
  const state = getText(result, 'sat/Estado');
  if (state === 'Cancelado') return 'cancelled';
  if (/^N\b.*\b602\b/.test(code)) return 'notFound';
  if (state !== 'Vigente') {
    const message = getText(result, 'error') || code;
    throw createUnknownOutcomeError(new Error(`get_sat_status returned "${message}"`));
  }

  const cancellationState = getText(result, 'sat/EstatusCancelacion');
  if (cancellationState === 'En proceso') return 'cancellationPending';
  if (getText(result, 'sat/EsCancelable') === 'No cancelable') return 'notCancellable';
  return cancellationState === 'Solicitud rechazada' ? 'cancellationRejected' : 'valid';
}
