import { json, Router, text, type ErrorRequestHandler, type Response } from 'express';
import { z } from 'zod';

import {
  buildErrorResult,
  FakeFinkok,
  FINKOK_PASSWORD,
  FINKOK_USERNAME,
  getCallIssuerRfc,
} from './FakeFinkok';
import {
  BEHAVIOR_EFFECTS,
  behaviorSchema,
  faultSchema,
  type CertificationBehavior,
  type Fault,
  type FaultEffect,
} from './faults';
import { formatSoapFault, formatSoapResponse, readSoapCall, type Operation } from './soap';
import { RefusalError } from './stampRules';
import type { FakeProvider } from '../fakeProvider';

interface IssuerState {
  behavior: CertificationBehavior;
  /** Each applies once, to the next request of its operation. */
  faults: Fault[];
  /** Of every request so far. */
  operations: Operation[];
}

const issuerControlSchema = z
  .strictObject({ behavior: behaviorSchema, faults: z.array(faultSchema) })
  .partial();
const stampControlSchema = z
  .strictObject({
    status: z.enum(['Vigente', 'Cancelado']),
    isListed: z.boolean(),
    isCancellable: z.boolean(),
  })
  .partial();
export type StampControl = z.infer<typeof stampControlSchema>;

function takeEffect(issuer: IssuerState, operation: Operation): FaultEffect | undefined {
  const fault = issuer.faults.find((candidate) => candidate.operation === operation);
  issuer.faults = issuer.faults.filter((candidate) => candidate !== fault);
  return fault?.effect ?? BEHAVIOR_EFFECTS[issuer.behavior][operation];
}

const sendXml = (response: Response, xml: string) => response.type('text/xml').send(xml);

const sendFault: ErrorRequestHandler = (error, _request, response, _next) => {
  sendXml(response.status(500), formatSoapFault(String(error)));
};

function createRouter(): Router {
  const finkok = new FakeFinkok();
  const { certifier } = finkok;
  // By issuer RFC, so that tests that run in parallel do not affect each other.
  const issuers = new Map<string, IssuerState>();
  function getIssuer(rfc: string): IssuerState {
    const issuer = issuers.get(rfc) ?? { behavior: 'approve', faults: [], operations: [] };
    issuers.set(rfc, issuer);
    return issuer;
  }

  const router = Router().use(json(), text({ type: 'text/xml', limit: '32mb' }));
  router.put('/control/issuers/:rfc', ({ params, body }, response) => {
    Object.assign(getIssuer(params.rfc), issuerControlSchema.parse(body));
    response.json({});
  });
  router.get('/control/issuers/:rfc', ({ params }, response) => {
    const stamps = certifier.records.filter(({ issuerRfc }) => issuerRfc === params.rfc);
    response.json({ stamps, operations: getIssuer(params.rfc).operations });
  });
  router.put('/control/stamps/:uuid', ({ params, body }, response) => {
    Object.assign(certifier.requireRecord(params.uuid), stampControlSchema.parse(body));
    response.json({});
  });
  router.put('/control/cancellations/:uuid', ({ params, body }, response) => {
    certifier.answerCancellation(params.uuid, z.boolean().parse(body.isAccepted));
    response.json({});
  });

  router.post('/servicios/soap/:service', (request, response) => {
    const call = readSoapCall(request);
    const { operation } = call;
    const issuer = getIssuer(getCallIssuerRfc(call));
    const effect = takeEffect(issuer, operation);
    issuer.operations.push(operation);
    if (effect === 'fail') throw new Error('Service unavailable');

    const result =
      typeof effect === 'object'
        ? buildErrorResult(operation, new RefusalError(effect.code, effect.message))
        : finkok.runOperation(call, issuer.behavior === 'pending');
    if (effect === 'lose') throw new Error('Internal error');
    if (effect === 'garble') response.status(502).send('Bad gateway');
    else if (effect !== 'stall') sendXml(response, formatSoapResponse(operation, result));
  });
  return router.use(sendFault);
}

export const certificationProvider: FakeProvider = {
  createRouter,
  getEnvironment: ({ baseUrl }) => ({
    FINKOK_URL: baseUrl,
    FINKOK_USERNAME,
    FINKOK_TIMEOUT_MS: '10000',
  }),
  secrets: { FINKOK_PASSWORD },
};
