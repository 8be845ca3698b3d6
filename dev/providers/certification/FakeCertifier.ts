import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';

import { cancellationReasonSchema, getLocalDateTime } from '@marchante/domain';
import { SignedXml } from 'xml-crypto';

import { checkComprobante, requireRule } from './stampRules';
import type { StatusQuery } from '../../../functions/src/invoices/certification/types';
import { buildCadena } from '../../../functions/src/invoices/cfdi/cadena';
import {
  appendElement,
  findElements,
  getAttribute,
  parseXml,
  serializeXml,
  setAttributes,
} from '../../../functions/src/invoices/cfdi/xml';

const STAMP_NAMESPACE = 'http://www.sat.gob.mx/TimbreFiscalDigital';
const MAX_CANCELLATION_REQUEST_COUNT = 5;

export interface StampRecord extends StatusQuery {
  sealedXml: string;
  stampedXml: string;
  replacedUuid: string;
  /** The invoice of a credit note or a complement. */
  originalUuid: string;
  status: 'Vigente' | 'Cancelado';
  cancellationStatus: string;
  cancellationRequestCount: number;
  /** SAT takes minutes to list a new stamp. */
  isListed: boolean;
  /** Tests set it to false for a related document from outside the app. */
  isCancellable: boolean;
}

export const getIssuerRfc = (root: Element) =>
  getAttribute(root, 'RfcEmisor') || getAttribute(findElements(root, 'Emisor')[0], 'Rfc');

function getRelatedUuid(root: Element, relationKey: string): string {
  const relations = findElements(root, 'CfdiRelacionados').find(
    (element) => getAttribute(element, 'TipoRelacion') === relationKey,
  );
  return getAttribute(relations && findElements(relations, 'CfdiRelacionado')[0], 'UUID');
}

function hasValidSignature(xml: string, root: Element): boolean {
  const [signature] = findElements(root, 'Signature');
  if (!signature) return false;
  const verifier = new SignedXml({ getCertFromKeyInfo: SignedXml.getCertFromKeyInfo });
  verifier.loadSignature(signature);
  return verifier.checkSignature(xml);
}

/** SAT's rules and its registry of stamped documents, in memory. */
export class FakeCertifier {
  readonly records: StampRecord[] = [];
  private readonly satKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;

  findBySealedXml(sealedXml: string) {
    return this.records.find((record) => record.sealedXml === sealedXml);
  }

  findByUuid(uuid: string) {
    return this.records.find((record) => record.uuid === uuid);
  }

  requireRecord(uuid: string): StampRecord {
    const record = this.findByUuid(uuid);
    requireRule(record !== undefined, '', `UUID: ${uuid} No Encontrado`);
    return record;
  }

  isCancellable({ uuid, isCancellable }: StampRecord): boolean {
    return (
      isCancellable &&
      !this.records.some(
        ({ originalUuid, status }) => originalUuid === uuid && status === 'Vigente',
      )
    );
  }

  /** Returns the stamped XML. Throws a RefusalError. */
  stamp(sealedXml: string): string {
    const root = parseXml(sealedXml);
    const [earlierStamp] = findElements(root, 'Complemento/TimbreFiscalDigital');
    requireRule(!earlierStamp, '707', 'El XML ya contiene un timbre.');
    checkComprobante(root);
    const uuid = randomUUID().toUpperCase();
    const stamp = root.ownerDocument.createElementNS(STAMP_NAMESPACE, 'tfd:TimbreFiscalDigital');
    setAttributes(stamp, {
      Version: '1.1',
      UUID: uuid,
      FechaTimbrado: getLocalDateTime({ timestampMs: Date.now(), timezone: 'America/Mexico_City' }),
      RfcProvCertif: 'SPR190613I52',
      SelloCFD: getAttribute(root, 'Sello'),
      NoCertificadoSAT: '30001000000500003456',
    });
    const satSeal = sign('sha256', Buffer.from(buildCadena(stamp)), this.satKey);
    stamp.setAttribute('SelloSAT', satSeal.toString('base64'));
    const [complement] = findElements(root, 'Complemento');
    (complement ?? appendElement(root, 'Complemento')).appendChild(stamp);

    const stampedXml = serializeXml(root);
    this.records.push({
      uuid,
      sealedXml,
      stampedXml,
      issuerRfc: getIssuerRfc(root),
      receiverRfc: getAttribute(findElements(root, 'Receptor')[0], 'Rfc'),
      total: getAttribute(root, 'Total'),
      replacedUuid: getRelatedUuid(root, '04'),
      originalUuid:
        getRelatedUuid(root, '01') ||
        getAttribute(
          findElements(root, 'Complemento/Pagos/Pago/DoctoRelacionado')[0],
          'IdDocumento',
        ),
      status: 'Vigente',
      cancellationStatus: '',
      cancellationRequestCount: 0,
      isListed: true,
      isCancellable: true,
    });
    return stampedXml;
  }

  /** Throws a RefusalError for every code but 201. */
  cancel(cancellationXml: string, needsAcceptance: boolean): StampRecord {
    const root = parseXml(cancellationXml);
    const [folio] = findElements(root, 'Folios/Folio');
    const record = this.requireRecord(getAttribute(folio, 'UUID'));
    const reason = getAttribute(folio, 'Motivo');
    const replacement = this.findByUuid(getAttribute(folio, 'FolioSustitucion'));
    record.cancellationRequestCount++;
    requireRule(
      record.cancellationRequestCount <= MAX_CANCELLATION_REQUEST_COUNT,
      '799',
      'Se excedió el límite de solicitudes.',
    );
    requireRule(hasValidSignature(cancellationXml, root), '302', 'Sello mal formado o inválido.');
    requireRule(record.isListed, '205', 'UUID no encontrado.');
    requireRule(record.issuerRfc === getIssuerRfc(root), '203', 'El UUID es de otro emisor.');
    requireRule(
      cancellationReasonSchema.safeParse(reason).success &&
        (reason === '01') === (replacement?.replacedUuid === record.uuid),
      '207',
      'Motivo de cancelación o folio de sustitución inválido.',
    );
    requireRule(
      record.status === 'Vigente' && record.cancellationStatus !== 'En proceso',
      '202',
      'UUID previamente solicitado.',
    );
    requireRule(
      this.isCancellable(record),
      'no_cancelable',
      'El UUID tiene documentos relacionados.',
    );
    record.status = needsAcceptance ? 'Vigente' : 'Cancelado';
    record.cancellationStatus = needsAcceptance ? 'En proceso' : 'Cancelado sin aceptación';
    return record;
  }

  /** Simulates the receiver, who answers a pending cancellation in SAT's portal. */
  answerCancellation(uuid: string, isAccepted: boolean): void {
    const record = this.findByUuid(uuid);
    requireRule(record?.cancellationStatus === 'En proceso', '205', 'No hay solicitud en proceso.');
    record.status = isAccepted ? 'Cancelado' : 'Vigente';
    record.cancellationStatus = isAccepted ? 'Cancelado con aceptación' : 'Solicitud rechazada';
  }
}
