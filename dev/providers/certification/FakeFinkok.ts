import { escapeMarkup, rfcSchema } from '@marchante/domain';

import { FakeCertifier, getIssuerRfc, type StampRecord } from './FakeCertifier';
import type { Operation, SoapCall, SoapResult } from './soap';
import { RefusalError, requireRule } from './stampRules';
import { parseXml } from '../../../functions/src/invoices/cfdi/xml';

export const FINKOK_USERNAME = 'operator@example.com';
export const FINKOK_PASSWORD = 'fake-finkok-password';

const MAX_XML_BYTE_COUNT = 1_000_000;

const decodeXml = ({ fields }: SoapCall) => Buffer.from(fields.xml ?? '', 'base64').toString();

export const getCallIssuerRfc = (call: SoapCall) =>
  call.fields.taxpayer_id ?? getIssuerRfc(parseXml(decodeXml(call)));

/** Each operation reports an error in fields of its own. */
export function buildErrorResult(
  operation: Operation,
  { code, message }: RefusalError,
): SoapResult {
  switch (operation) {
    case 'add':
      return { success: 'false', message };
    case 'get_sat_status':
      return { error: message };
    case 'cancel_signature':
      return code
        ? { Folios: { Folio: { EstatusUUID: code, EstatusCancelacion: message } } }
        : { CodEstatus: message };
    default:
      return {
        xml: '',
        Incidencias: { Incidencia: { CodigoError: code, MensajeIncidencia: message } },
      };
  }
}

const buildStampResult = ({ stampedXml, uuid }: StampRecord): SoapResult => ({
  xml: stampedXml,
  UUID: uuid,
  CodEstatus: 'Comprobante timbrado satisfactoriamente',
  Incidencias: '',
});

function checkCredentials({ operation, fields }: SoapCall): void {
  requireRule(
    (fields.username ?? fields.reseller_username) === FINKOK_USERNAME &&
      (fields.password ?? fields.reseller_password) === FINKOK_PASSWORD,
    operation === 'cancel_signature' ? '' : '300',
    'Invalid Username or Password',
  );
}

/** Finkok's operations, for one operator's account. */
export class FakeFinkok {
  readonly certifier = new FakeCertifier();
  private readonly registeredRfcs = new Set<string>();

  /** `needsAcceptance` leaves a cancellation to the receiver. */
  runOperation(call: SoapCall, needsAcceptance: boolean): SoapResult {
    const operations: Record<Operation, () => SoapResult> = {
      add: () => this.registerIssuer(getCallIssuerRfc(call)),
      stamp: () => this.stampDocument(decodeXml(call), getCallIssuerRfc(call)),
      stamped: () => this.findStamp(decodeXml(call)),
      cancel_signature: () => this.cancelDocument(decodeXml(call), needsAcceptance),
      get_sat_status: () => this.getStatus(call.fields),
    };
    try {
      checkCredentials(call);
      return operations[call.operation]();
    } catch (error) {
      if (error instanceof RefusalError) return buildErrorResult(call.operation, error);
      throw error;
    }
  }

  private registerIssuer(rfc: string): SoapResult {
    requireRule(rfcSchema.safeParse(rfc).success, '', 'RFC Invalido');
    const isKnown = this.registeredRfcs.has(rfc);
    this.registeredRfcs.add(rfc);
    return {
      success: 'true',
      message: isKnown ? 'Account Already exists' : 'Account Created successfully',
    };
  }

  private stampDocument(xml: string, issuerRfc: string): SoapResult {
    if (Buffer.byteLength(xml) > MAX_XML_BYTE_COUNT)
      throw new Error(`xml exceeds ${MAX_XML_BYTE_COUNT} bytes`);
    requireRule(this.registeredRfcs.has(issuerRfc), '702', 'El RFC emisor no está registrado.');
    requireRule(!this.certifier.findBySealedXml(xml), '307', 'El CFDI contiene un timbre previo');
    this.certifier.stamp(xml);
    return this.findStamp(xml);
  }

  private findStamp(xml: string): SoapResult {
    const record = this.certifier.findBySealedXml(xml);
    requireRule(record !== undefined, '603', 'El CFDI no contiene un timbre previo');
    return buildStampResult(record);
  }

  private cancelDocument(xml: string, needsAcceptance: boolean): SoapResult {
    const { uuid, issuerRfc } = this.certifier.cancel(xml, needsAcceptance);
    return {
      Folios: { Folio: { UUID: uuid, EstatusUUID: '201' } },
      Acuse: `<Acuse RfcEmisor="${escapeMarkup(issuerRfc)}"><Folios><UUID>${uuid}</UUID><EstatusUUID>201</EstatusUUID></Folios></Acuse>`,
      RfcEmisor: issuerRfc,
    };
  }

  private getStatus(fields: SoapCall['fields']): SoapResult {
    const { uuid = '', taxpayer_id: issuerRfc, rtaxpayer_id: receiverRfc, total } = fields;
    const record = this.certifier.findByUuid(uuid);
    // SAT finds a document only when all four values match.
    const isFound =
      record?.isListed &&
      record.issuerRfc === issuerRfc &&
      record.receiverRfc === receiverRfc &&
      record.total === total;
    if (!isFound)
      return {
        sat: { CodigoEstatus: 'N - 602: Comprobante no encontrado.', Estado: 'No Encontrado' },
      };
    return {
      sat: {
        CodigoEstatus: 'S - Comprobante obtenido satisfactoriamente.',
        Estado: record.status,
        EsCancelable: this.certifier.isCancellable(record)
          ? 'Cancelable con aceptación'
          : 'No cancelable',
        EstatusCancelacion: record.cancellationStatus,
      },
    };
  }
}
