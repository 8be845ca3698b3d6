import { HOUR_MS } from '@marchante/domain';
import { createInvoicedShop } from '@test/deferredInvoice';
import { firestore, functions, muteFailureLogs } from '@test/inProcessFunctions';
import { addGlobalInvoice, addProductSale, createDraft } from '@test/invoiceDraft';
import { waitUntil } from '@test/waitUntil';
import { FieldValue } from 'firebase-admin/firestore';

const NO_STAMP_FOUND = { code: '603', message: 'El CFDI no contiene un timbre previo' };
const EXPIRED_DATE = { code: '401', message: 'Fecha fuera de rango' };

beforeEach(() => {
  muteFailureLogs();
  jest.replaceProperty(process, 'env', { ...process.env, FINKOK_TIMEOUT_MS: '2000' });
});

/** A duplicate trigger, the screen's Retry and the schedule, all at once. */
const retryConcurrently = (draft) =>
  Promise.allSettled([
    draft.deliverEvent(),
    draft.deliverEvent(),
    draft.callFunction('refreshInvoice'),
    functions.reconcileInvoices.run(),
  ]);

/** Retries until the invoice is stamped. A failure is corrected at once, which seals different bytes. */
async function retryUntilStamped(draft) {
  for (let round = 0; round < 5; round++) {
    const { status } = await draft.readInvoice();
    if (status === 'stamped') return;
    if (status === 'failed') {
      const series = `R${round}`;
      await draft.reference.update({
        status: 'draft',
        revision: FieldValue.increment(1),
        'number.series': series,
      });
    }
    await retryConcurrently(draft);
    await draft.advanceTime(HOUR_MS);
  }
}

async function expectOneStamp(draft) {
  const { status, stamp } = await draft.readInvoice();
  expect(status).toBe('stamped');
  expect(await draft.readStampedUuids()).toEqual([stamp.uuid]);
}

test('concurrent attempts send one request', async () => {
  const draft = await createDraft();

  await retryConcurrently(draft);

  await expectOneStamp(draft);
  expect(await draft.countRequests('stamp')).toBe(1);
});

test('a duplicate delivery changes nothing', async () => {
  const draft = await createDraft();
  await draft.deliverEvent();
  const invoiceBefore = await draft.readInvoice();

  await draft.deliverEvent();

  expect(await draft.readInvoice()).toEqual(invoiceBefore);
});

describe.each(['fail', 'lose', 'garble', 'stall'])('after a %s', (effect) => {
  test.each([
    ['registering', [['add', effect]]],
    ['stamping', [['stamp', effect]]],
    [
      'recovering the stamp',
      [
        ['stamp', 'lose'],
        ['stamped', effect],
      ],
    ],
  ])('while %s, there is one stamp', async (_step, faults) => {
    const draft = await createDraft();
    await draft.setFaults(...faults);

    await retryUntilStamped(draft);

    await expectOneStamp(draft);
  });
});

test.each([
  [
    'a duplicate whose stamp is not found for hours',
    [
      ['stamped', NO_STAMP_FOUND],
      ['stamped', NO_STAMP_FOUND],
    ],
  ],
  ['a refusal of bytes that are already stamped', [['stamp', EXPIRED_DATE]]],
  [
    'a duplicate, and then a refusal',
    [
      ['stamped', NO_STAMP_FOUND],
      ['stamp', { code: '307', message: '' }],
      ['stamp', EXPIRED_DATE],
      ['stamped', NO_STAMP_FOUND],
    ],
  ],
])('a lost stamp followed by %s gives one stamp', async (_name, faults) => {
  const draft = await createDraft();
  await draft.setFaults(['stamp', 'lose'], ...faults);

  await retryUntilStamped(draft);

  await expectOneStamp(draft);
});

describe('a refusal after a request without a response', () => {
  async function refuseAfterDelay(delayMs) {
    const draft = await createDraft();
    await draft.setFaults(['stamp', 'fail']);
    await expect(draft.deliverEvent()).rejects.toThrow('provider_unavailable');
    await draft.setBehavior('refuse');
    await draft.advanceTime(delayMs);
    await Promise.allSettled([draft.deliverEvent()]);
    return draft.readInvoice();
  }

  test('allows no correction while that request can still become a stamp', async () => {
    expect((await refuseAfterDelay(0)).status).toBe('draft');
  });

  test('fails the invoice afterwards', async () => {
    expect((await refuseAfterDelay(HOUR_MS)).status).toBe('failed');
  });
});

test('an attempt that lost its lease does not undo the stamp of the next', async () => {
  const draft = await createDraft();
  await draft.setFaults(['stamp', 'stall']);
  const stalledAttempt = Promise.allSettled([draft.deliverEvent()]);
  await waitUntil(async () => (await draft.countRequests('stamp')) === 1);
  await draft.advanceTime(HOUR_MS);

  await draft.deliverEvent();
  await stalledAttempt;

  await expectOneStamp(draft);
  expect((await draft.readInvoice()).error).toBeNull();
});

/** Ends every transaction after the first `commitCount`, as a stopped instance would. Resolves with whether it did. */
async function deliverAndStop(draft, commitCount) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  let transactionCount = 0;
  const spy = jest
    .spyOn(firestore, 'runTransaction')
    .mockImplementation((update) =>
      transactionCount++ < commitCount
        ? runTransaction(update)
        : Promise.reject(new Error('The instance has stopped')),
    );
  await Promise.allSettled([draft.deliverEvent()]);
  spy.mockRestore();
  return transactionCount > commitCount;
}

test.each([
  ['named', undefined],
  ['global', (store) => addGlobalInvoice(store, addProductSale(store))],
])(
  'a %s invoice has one stamp and one folio wherever its instance stops',
  async (_kind, addDraft) => {
    let hasStopped = true;
    for (let commitCount = 0; hasStopped; commitCount++) {
      const draft = await createDraft(addDraft);
      hasStopped = await deliverAndStop(draft, commitCount);

      await retryUntilStamped(draft);

      await expectOneStamp(draft);
      expect((await draft.readInvoice()).number).toEqual({ series: 'F', folio: 1 });
    }
  },
  240_000,
);

const createDeferredDraft = () =>
  createInvoicedShop(({ addCreditSale }) => addCreditSale([{ priceCents: 11_600 }]).id);

const CREATE_DRAFT_BY_KIND = {
  'deferred invoice': async () => (await createDeferredDraft()).invoice,
  async 'credit note'() {
    const shop = await createDeferredDraft();
    await shop.invoice.deliverEvent();
    return shop.submitCreditNote();
  },
  async complement() {
    const shop = await createDeferredDraft();
    await shop.invoice.deliverEvent();
    await shop.submitPayment(5000);
    await shop.deliverComplementEvents();
    return (await shop.listRelated())[0];
  },
};

describe.each(Object.keys(CREATE_DRAFT_BY_KIND))('a %s', (kind) => {
  test.each([
    ['a timeout', [['stamp', 'stall']]],
    [
      'a lost stamp and a lost recovery',
      [
        ['stamp', 'lose'],
        ['stamped', 'lose'],
      ],
    ],
  ])('has one stamp after %s, under concurrent retries', async (_name, faults) => {
    const draft = await CREATE_DRAFT_BY_KIND[kind]();
    const earlierUuids = await draft.readStampedUuids();
    await draft.setFaults(...faults);

    await retryUntilStamped(draft);

    const { stamp } = await draft.readInvoice();
    expect(await draft.readStampedUuids()).toEqual([...earlierUuids, stamp.uuid]);
  });
});
