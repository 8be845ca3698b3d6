import {
  json,
  Router,
  type ErrorRequestHandler,
  type RequestHandler,
  type Response,
} from 'express';
import { z } from 'zod';

import { FakeCertifier, getIssuerRfc } from './FakeCertifier';
import { RefusalError } from './stampRules';
import { parseXml } from '../../../functions/src/invoices/cfdi/xml';
import type { FakeProvider } from '../fakeProvider';

const CERTIFICATION_API_KEY = 'development-certification-key';

/** `stall` does the work but never answers. `pending` leaves a cancellation to the receiver. */
const behaviorSchema = z.enum(['approve', 'refuse', 'stall', 'fail', 'pending']);
export type CertificationBehavior = z.infer<typeof behaviorSchema>;

const xmlBodySchema = z.strictObject({ xml: z.string().min(1) });
const statusBodySchema = z.strictObject({
  uuid: z.string(),
  issuerRfc: z.string(),
  receiverRfc: z.string(),
  total: z.string().regex(/^\d+\.\d\d$/),
});

const requireApiKey: RequestHandler = (request, response, next) => {
  if (request.get('Authorization') === `Bearer ${CERTIFICATION_API_KEY}`) next();
  else response.status(401).json({ message: 'Invalid API key' });
};

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  if (error instanceof RefusalError)
    response.status(422).json({ code: error.code, message: error.message });
  else response.status(400).json({ message: String(error) });
};

function createRouter(): Router {
  const certifier = new FakeCertifier();
  // By issuer RFC, so that tests that run in parallel do not affect each other.
  const behaviors = new Map<string, CertificationBehavior>();
  const router = Router().use(json({ limit: '32mb' }));

  /** Answers with the status and body that `handle` returns, unless the issuer's behavior says otherwise. */
  function respond(
    response: Response,
    { xml, refusal }: { xml: string; refusal: RefusalError },
    handle: (behavior: CertificationBehavior) => [status: number, body: object],
  ): void {
    const behavior = behaviors.get(getIssuerRfc(parseXml(xml))) ?? 'approve';
    if (behavior === 'refuse') throw refusal;
    const [status, body] =
      behavior === 'fail' ? [503, { message: 'Service unavailable' }] : handle(behavior);
    if (behavior !== 'stall') response.status(status).json(body);
  }

  router.put('/control/issuers/:rfc', (request, response) => {
    behaviors.set(request.params.rfc, behaviorSchema.parse(request.body.behavior));
    response.json({});
  });
  router.get('/control/issuers/:rfc', (request, response) => {
    response.json(certifier.records.filter((record) => record.issuerRfc === request.params.rfc));
  });
  router.put('/control/cancellations/:uuid', (request, response) => {
    certifier.answerCancellation(request.params.uuid, z.boolean().parse(request.body.isAccepted));
    response.json({});
  });

  router.use(requireApiKey);
  router.post('/stamps', (request, response) => {
    const { xml } = xmlBodySchema.parse(request.body);
    const refusal = new RefusalError(
      'CFDI40145',
      'El nombre del receptor no corresponde al RFC registrado en el SAT.',
    );
    respond(response, { xml, refusal }, () =>
      certifier.findBySealedXml(xml)
        ? [409, { code: '307', message: 'El CFDI contiene un timbre previo.' }]
        : [200, { xml: certifier.stamp(xml) }],
    );
  });
  router.post('/stamps/search', (request, response) => {
    const { xml } = xmlBodySchema.parse(request.body);
    response.json({ xml: certifier.findBySealedXml(xml)?.stampedXml ?? null });
  });
  router.post('/cancellations', (request, response) => {
    const { xml } = xmlBodySchema.parse(request.body);
    const refusal = new RefusalError('208', 'La fecha límite para cancelar ya pasó.');
    respond(response, { xml, refusal }, (behavior) => {
      certifier.cancel(xml, behavior === 'pending');
      return [202, {}];
    });
  });
  router.post('/status', (request, response) => {
    response.json(certifier.getStatus(statusBodySchema.parse(request.body)));
  });
  return router.use(sendError);
}

export const certificationProvider: FakeProvider = {
  createRouter,
  getEnvironment: ({ baseUrl }) => ({
    CERTIFICATION_URL: baseUrl,
    CERTIFICATION_TIMEOUT_MS: '10000',
  }),
  secrets: { CERTIFICATION_API_KEY },
};
