import {
  readCancellationResult,
  readEarlierStamp,
  readRegistrationResult,
  readSatStatus,
  readStampResult,
} from './finkokResults';
import { sendSoapRequest, type SoapRequest } from './finkokSoap';
import type { FinkokSettings } from './settings';
import type { CertificationService } from './types';

/** Bills the issuer's stamps to the operator's account, with no prepaid credits. */
const UNLIMITED_ISSUER_TYPE = 'O';

export function createFinkokService(settings: FinkokSettings): CertificationService {
  const { username, password } = settings;
  const sendRequest = (
    service: SoapRequest['service'],
    operation: string,
    fields: SoapRequest['fields'],
  ) => sendSoapRequest(settings, { service, operation, fields });
  const buildDocumentFields = (xml: string) => ({
    xml: Buffer.from(xml).toString('base64'),
    username,
    password,
  });

  return {
    registerIssuer: (rfc) =>
      sendRequest('registration', 'add', {
        reseller_username: username,
        reseller_password: password,
        taxpayer_id: rfc,
        type_user: UNLIMITED_ISSUER_TYPE,
      }).then(readRegistrationResult),

    stamp: (xml) => sendRequest('stamp', 'stamp', buildDocumentFields(xml)).then(readStampResult),

    fetchStamp: (xml) =>
      sendRequest('stamp', 'stamped', buildDocumentFields(xml)).then(readEarlierStamp),

    cancel: (xml) =>
      sendRequest('cancel', 'cancel_signature', {
        ...buildDocumentFields(xml),
        store_pending: 'false',
      }).then(readCancellationResult),

    getStatus: ({ issuerRfc, receiverRfc, uuid, total }) =>
      sendRequest('cancel', 'get_sat_status', {
        username,
        password,
        taxpayer_id: issuerRfc,
        rtaxpayer_id: receiverRfc,
        uuid,
        total,
      }).then(readSatStatus),
  };
}
