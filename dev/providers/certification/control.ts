import type { CertificationBehavior } from '.';
import type { StampRecord } from './FakeCertifier';

/** Directs the fake certification server that listens on `port`. */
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
    getStamps: (issuerRfc: string): Promise<StampRecord[]> => sendRequest(`issuers/${issuerRfc}`),
    answerCancellation: (uuid: string, isAccepted: boolean) =>
      sendRequest(`cancellations/${uuid}`, { isAccepted }),
  };
}
