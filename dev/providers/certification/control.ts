import type { StampControl } from '.';
import type { StampRecord } from './FakeCertifier';
import type { CertificationBehavior, Fault } from './faults';
import type { Operation } from './soap';

/** Controls the fake certification server that listens on `port`. */
export function createCertificationControl(port: number) {
  async function sendRequest(path: string, body?: object) {
    const response = await fetch(`http://127.0.0.1:${port}/certification/control/${path}`, {
      method: body ? 'PUT' : 'GET',
      headers: { 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
    return response.json();
  }

  return {
    setBehavior: (issuerRfc: string, behavior: CertificationBehavior) =>
      sendRequest(`issuers/${issuerRfc}`, { behavior }),
    setFaults: (issuerRfc: string, faults: Fault[]) =>
      sendRequest(`issuers/${issuerRfc}`, { faults }),
    getStamps: async (issuerRfc: string): Promise<StampRecord[]> =>
      (await sendRequest(`issuers/${issuerRfc}`)).stamps,
    getOperations: async (issuerRfc: string): Promise<Operation[]> =>
      (await sendRequest(`issuers/${issuerRfc}`)).operations,
    /** Sets SAT's status of a stamped document. */
    updateStamp: (uuid: string, fields: StampControl) => sendRequest(`stamps/${uuid}`, fields),
    answerCancellation: (uuid: string, isAccepted: boolean) =>
      sendRequest(`cancellations/${uuid}`, { isAccepted }),
  };
}
