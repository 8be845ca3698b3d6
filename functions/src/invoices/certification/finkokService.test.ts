import { once } from 'node:events';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { certificationProvider } from '@dev/providers/certification';
import { createCertificationControl } from '@dev/providers/certification/control';
import { FINKOK_PASSWORD, FINKOK_USERNAME } from '@dev/providers/certification/FakeFinkok';
import { sealTestCfdi, TEST_ISSUER, TEST_RECEIVER } from '@dev/sat/testInvoices';
import { createTestSeal } from '@dev/sat/testSeal';
import express from 'express';

import { createFinkokService } from './finkokService';
import { buildCancellationXml } from '../cfdi/cancellationXml';
import { readStamp } from '../cfdi/cfdiXml';
import { openSeal } from '../cfdi/seal';

const { rfc } = TEST_ISSUER;
const seal = openSeal(createTestSeal(rfc));

let router, server, control, service, sealed;

const createService = (settings = {}) =>
  createFinkokService({
    baseUrl: `http://127.0.0.1:${server.address().port}/certification`,
    username: FINKOK_USERNAME,
    password: FINKOK_PASSWORD,
    timeoutMs: 10_000,
    ...settings,
  });

const setFault = (operation, effect) => control.setFaults(rfc, [{ operation, effect }]);

async function stampDocument() {
  const { stampedXml } = await service.stamp(sealed.xml);
  const { uuid } = readStamp(stampedXml, sealed.signature);
  const request = { uuid, issuerRfc: rfc, reason: '02', requestedAt: sealed.cfdi.issuedAt };
  return {
    uuid,
    stampedXml,
    cancellationXml: buildCancellationXml(request, seal),
    query: { uuid, issuerRfc: rfc, receiverRfc: TEST_RECEIVER.rfc, total: '10.00' },
  };
}

beforeAll(async () => {
  server = express()
    .use('/certification', (...parameters) => router(...parameters))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  control = createCertificationControl(server.address().port);
  service = createService();

  const store = new MemoryStore();
  const lines = [{ product: store.addProduct({ name: 'Piña & "coco" <600 ml>' }) }];
  sealed = sealTestCfdi({
    store,
    seal,
    sales: [store.addSale({ shiftId: store.openShift(), lines })],
  });
});

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  router = certificationProvider.createRouter();
  await service.registerIssuer(rfc);
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

describe('registerIssuer', () => {
  test('accepts an issuer that is already registered', async () => {
    expect(await service.registerIssuer(rfc)).toEqual({ outcome: 'registered' });
  });

  test('sends an RFC with Ñ and & as text', async () => {
    expect(await service.registerIssuer('ÑU&A800315AB1')).toEqual({ outcome: 'registered' });
  });

  test('is refused for an invalid RFC', async () => {
    expect(await service.registerIssuer('ABC')).toEqual({
      outcome: 'refused',
      message: 'RFC Invalido',
    });
  });

  test("has an unknown outcome with the operator's wrong password", async () => {
    await expect(createService({ password: 'wrong' }).registerIssuer(rfc)).rejects.toThrow(
      'provider_unavailable',
    );
  });
});

describe('stamp', () => {
  test("returns the provider's XML unchanged", async () => {
    const { stampedXml } = await stampDocument();

    expect(stampedXml).toBe((await control.getStamps(rfc))[0].stampedXml);
  });

  test('reports the same bytes as a duplicate', async () => {
    await stampDocument();

    expect(await service.stamp(sealed.xml)).toEqual({ outcome: 'duplicate' });
  });

  test('is deferred for an issuer that is not registered', async () => {
    router = certificationProvider.createRouter();

    expect(await service.stamp(sealed.xml)).toMatchObject({ outcome: 'deferred' });
  });

  test.each([
    ...'301 302 303 304 305 306 308 401 402 705 707 712 738 CFDI40145 CRP20217'
      .split(' ')
      .map((code) => [code, 'refused']),
    ...'701 702 709 718 740 999'.split(' ').map((code) => [code, 'deferred']),
  ])('with code %s is %s', async (code, outcome) => {
    await setFault('stamp', { code, message: 'Detalle' });

    expect(await service.stamp(sealed.xml)).toEqual({ outcome, message: `${code}: Detalle` });
  });

  test.each(['300', '703'])("logs code %s, which concerns the operator's account", async (code) => {
    await setFault('stamp', { code, message: 'Cuenta' });

    await expect(service.stamp(sealed.xml)).rejects.toThrow('provider_unavailable');
    expect(console.error).toHaveBeenLastCalledWith(
      expect.any(String),
      new Error(`stamp returned "${code}: Cuenta"`),
    );
  });

  test.each(['fail', 'lose', 'garble', 'stall'])(
    'has an unknown outcome after a %s',
    async (effect) => {
      await setFault('stamp', effect);

      await expect(createService({ timeoutMs: 500 }).stamp(sealed.xml)).rejects.toThrow(
        'provider_unavailable',
      );
    },
  );
});

describe('fetchStamp', () => {
  test('returns the earlier stamp', async () => {
    const { stampedXml } = await stampDocument();

    expect(await service.fetchStamp(sealed.xml)).toBe(stampedXml);
  });

  test('returns undefined for bytes that were never stamped', async () => {
    expect(await service.fetchStamp(sealed.xml)).toBeUndefined();
  });

  test('takes no other error as proof that there is no stamp', async () => {
    await setFault('stamped', { code: '705', message: 'XML inválido' });

    await expect(service.fetchStamp(sealed.xml)).rejects.toThrow('provider_unavailable');
  });
});

describe('cancel', () => {
  test("returns SAT's receipt", async () => {
    const { uuid, cancellationXml } = await stampDocument();

    expect(await service.cancel(cancellationXml)).toEqual({
      outcome: 'accepted',
      receiptXml: expect.stringContaining(`<UUID>${uuid}</UUID>`),
    });
  });

  test.each([
    ...'202 798'.split(' ').map((code) => [code, 'accepted']),
    ...'205 300 302 305 708'.split(' ').map((code) => [code, 'deferred']),
    ...'203 204 206 207 208 209 210 211 212 301 304 309 310 311 312 314 711'
      .split(' ')
      .map((code) => [code, 'refused']),
    ['no_cancelable', 'notCancellable'],
    ['799', 'limitReached'],
  ])('with code %s is %s', async (code, outcome) => {
    const { cancellationXml } = await stampDocument();
    await setFault('cancel_signature', { code, message: 'Detalle' });

    expect((await service.cancel(cancellationXml)).outcome).toBe(outcome);
  });

  test.each([
    ['Already Cancelled', 'accepted'],
    ['UUID: 201 No Encontrado', 'deferred'],
    ['Invalid Username or Password', 'deferred'],
  ])('with the text "%s" is %s', async (message, outcome) => {
    const { cancellationXml } = await stampDocument();
    await setFault('cancel_signature', { code: '', message });

    expect((await service.cancel(cancellationXml)).outcome).toBe(outcome);
  });
});

describe('getStatus', () => {
  test.each([
    [{}, 'valid'],
    [{ status: 'Cancelado' }, 'cancelled'],
    [{ isCancellable: false }, 'notCancellable'],
    [{ isListed: false }, 'notFound'],
  ])('of a stamp with %j is %s', async (fields, expected) => {
    const { uuid, query } = await stampDocument();
    await control.updateStamp(uuid, fields);

    expect(await service.getStatus(query)).toBe(expected);
  });

  test('has an unknown outcome when SAT does not respond', async () => {
    const { query } = await stampDocument();
    await setFault('get_sat_status', { code: '', message: 'Sin respuesta del SAT' });

    await expect(service.getStatus(query)).rejects.toThrow('provider_unavailable');
  });
});
