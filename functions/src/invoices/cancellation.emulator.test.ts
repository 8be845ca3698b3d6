import { createIssuerRfc } from '@dev/sat/testInvoices';
import { DAY_MS, HOUR_MS } from '@marchante/domain';
import { muteFailureLogs } from '@test/inProcessFunctions';
import { certification, createDraft, saveTestIssuer } from '@test/invoiceDraft';

let invoice, uuid;

beforeEach(async () => {
  muteFailureLogs();
  invoice = await createDraft();
  await invoice.deliverEvent();
  [uuid] = await invoice.readStampedUuids();
});

const attemptStep = () => Promise.allSettled([invoice.deliverEvent()]);
const countCancellations = () => invoice.countRequests('cancel_signature');

async function requestCancellation() {
  await invoice.callFunction('cancelInvoice', { reason: '02' });
  await attemptStep();
}

async function attemptAfter(delayMs) {
  await invoice.advanceTime(delayMs);
  await attemptStep();
}

const expectFailure = async (code) =>
  expect(await invoice.readInvoice()).toMatchObject({ status: 'stamped', error: { code } });

test("SAT's receipt is stored", async () => {
  await requestCancellation();

  expect((await invoice.readInvoice()).cancellation.hasReceipt).toBe(true);
  expect((await invoice.callFunction('getCancellationReceipt')).xml).toContain(uuid);
});

test('a request whose response was lost is not sent again', async () => {
  await invoice.setFaults(['cancel_signature', 'lose']);
  await requestCancellation();

  await attemptAfter(HOUR_MS);

  expect((await invoice.readInvoice()).status).toBe('cancelled');
  expect(await countCancellations()).toBe(1);
});

test('quick retries send no second request', async () => {
  await invoice.setBehavior('fail');
  await requestCancellation();

  await attemptStep();

  expect(await countCancellations()).toBe(1);
});

test('five requests are the limit, also when the owner asks again', async () => {
  await invoice.setBehavior('fail');
  await requestCancellation();
  for (let hour = 0; hour < 6; hour++) await attemptAfter(HOUR_MS);

  await requestCancellation();

  await expectFailure('cancellation_limit_reached');
  expect(await countCancellations()).toBe(5);
});

describe('"No cancelable"', () => {
  test('sends no request', async () => {
    await certification.updateStamp(uuid, { isCancellable: false });

    await requestCancellation();

    await expectFailure('invoice_not_cancellable');
    expect(await countCancellations()).toBe(0);
  });

  test('stops the polling of an accepted request', async () => {
    await invoice.setFaults(['cancel_signature', { code: '201', message: '' }]);
    await requestCancellation();
    await certification.updateStamp(uuid, { isCancellable: false });

    await attemptStep();

    await expectFailure('invoice_not_cancellable');
  });
});

test('an accepted request that SAT never shows fails after three days', async () => {
  await invoice.setFaults(['cancel_signature', { code: '201', message: '' }]);
  await requestCancellation();

  await attemptAfter(4 * DAY_MS);

  await expectFailure('cancellation_unconfirmed');
});

test('the request waits until SAT lists a new stamp', async () => {
  await certification.updateStamp(uuid, { isListed: false });

  await requestCancellation();

  expect(await invoice.readInvoice()).toMatchObject({
    status: 'cancelling',
    error: { code: 'stamp_not_listed' },
  });
  expect(await countCancellations()).toBe(0);
});

test("an invoice of the store's former RFC is refused with that RFC", async () => {
  await saveTestIssuer(invoice.store, createIssuerRfc());

  await expect(invoice.callFunction('cancelInvoice', { reason: '02' })).rejects.toMatchObject({
    details: { code: 'issuer_changed', parameters: { rfc: invoice.rfc } },
  });
});

test("a refresh finds a cancellation that was made in SAT's portal", async () => {
  await certification.updateStamp(uuid, { status: 'Cancelado' });

  await invoice.callFunction('refreshInvoice');

  expect((await invoice.readInvoice()).status).toBe('cancelled');
});

test('the owner can keep an invoice whose cancellation failed', async () => {
  await invoice.setBehavior('refuse');
  await requestCancellation();

  await invoice.callFunction('keepInvoice');

  expect(await invoice.readInvoice()).toMatchObject({ status: 'stamped', error: null });
});
