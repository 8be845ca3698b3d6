import { randomUUID } from 'node:crypto';

import { AppError, HOUR_MS, MAX_PIN_FAILURE_COUNT } from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildSalePayload } from '@dev/memory/payloads';
import { MemoryServer } from '@test/MemoryServer';
import { TestPhone } from '@test/TestPhone';
import { waitUntil } from '@test/waitUntil';

const COST_CENTS = 73_519;

let store, product, cashierId, phone;

beforeEach(() => {
  store = new MemoryStore();
  product = store.addProduct({ priceCents: 90_000, costCents: COST_CENTS, stockMilli: 10_000 });
  cashierId = store.addMember('cashier');
  phone = new TestPhone(new MemoryServer(store));
});
afterEach(() => phone.close());

const getState = () => phone.sessionStore.getState();
const getStoreKeys = () =>
  [...phone.storage.values.keys()].filter((key) => key.includes(store.storeId));
const getStoredText = () => [...phone.storage.values.values()].join();

async function sellProduct() {
  const [shiftId, saleId] = [randomUUID(), randomUUID()];
  await phone.workspace.submit('shift.create', shiftId, { openingCashCents: 0 });
  await phone.workspace.submit(
    'sale.create',
    saleId,
    buildSalePayload({ shiftId, lines: [{ product }] }),
  );
  return saleId;
}

/** Leaves the cashier active. */
async function sharePhone() {
  await phone.signIn();
  await getState().savePin('1111');
  await phone.signIn(cashierId);
  await getState().savePin('2222');
}

function expireSession() {
  const { deliverUpload } = phone;
  phone.deliverUpload = () => Promise.reject(new AppError('session_expired'));
  return () => (phone.deliverUpload = deliverUpload);
}

describe('restoring', () => {
  test('opens the catalog and the outbox with no connection', async () => {
    await phone.signIn(cashierId);
    phone.setConnected(false);
    const saleId = await sellProduct();

    await phone.restart();

    expect(phone.workspace.documents.getDocument('products', product.id)).toBeDefined();
    expect(phone.workspace.documents.getDocument('sales', saleId)).toBeDefined();
  });

  test('locks a shared phone', async () => {
    await sharePhone();

    await phone.restart();

    expect(getState().session.isLocked).toBe(true);
  });

  test("does not lock one member's phone", async () => {
    await phone.signIn(cashierId);
    await getState().savePin('2222');

    await phone.restart();

    expect(getState().session.isLocked).toBe(false);
  });
});

describe('enrolling', () => {
  test('refuses a deactivated member on a new phone', async () => {
    store.setDocument('members', cashierId, { active: false });

    await expect(phone.signIn(cashierId)).rejects.toMatchObject({ code: 'member_inactive' });
  });

  test('keeps the session when a later sign-in cannot reach the server', async () => {
    await phone.signIn(cashierId);
    const { session } = getState();
    phone.setConnected(false);

    await expect(getState().enrolMember(randomUUID())).rejects.toMatchObject({ code: 'offline' });
    expect(getState().session).toBe(session);
  });

  test('uploads the queued sale after an expired session is renewed', async () => {
    await phone.signIn(cashierId);
    const restoreUploads = expireSession();
    const saleId = await sellProduct();
    await phone.sync();
    restoreUploads();

    await phone.signIn(cashierId);

    expect(store.getDocument('sales', saleId)).toBeDefined();
  });

  test('a deactivation that the owner saw holds after an offline switch', async () => {
    await sharePhone();
    await getState().activateMember(store.ownerId);
    await phone.sync();
    store.setDocument('members', cashierId, { active: false, claimsVersion: 2 });
    await waitUntil(() => !phone.workspace.documents.getDocument('members', cashierId).active);
    phone.setConnected(false);

    await getState().activateMember(cashierId);

    expect(phone.workspace.member.active).toBe(false);
  });
});

describe('costs', () => {
  test("a cashier's phone stores none after a day of sales", async () => {
    await phone.signIn(cashierId);
    phone.setConnected(false);
    await sellProduct();
    phone.setConnected(true);
    await sellProduct();
    store.addSale({ shiftId: store.openShift(), lines: [{ product }] });

    await phone.restart();

    expect(store.getDocuments('saleCosts')).toHaveLength(3);
    expect(getStoredText()).not.toMatch(/(cost|profit)Cents/i);
  });

  test("the owner's phone stores them", async () => {
    await phone.signIn();

    expect(getStoredText()).toContain(`"costCents":${COST_CENTS}`);
  });

  test('they leave a shared phone with the owner', async () => {
    await sharePhone();

    await getState().signOut(store.ownerId);

    expect(getStoredText()).not.toMatch(/costCents/i);
  });
});

describe('PINs', () => {
  const verifyPin = (pin) =>
    getState()
      .verifyPin(cashierId, pin)
      .then(
        () => 'verified',
        (error) => error.code,
      );

  async function failPin(failureCount) {
    for (let index = 0; index < failureCount; index++) {
      phone.clockOffsetMs += HOUR_MS;
      await verifyPin('0000');
    }
  }

  beforeEach(sharePhone);

  test("refuses another member's PIN", async () => {
    expect(await verifyPin('1111')).toBe('wrong_pin');
  });

  test('stores equal PINs as different hashes', async () => {
    await getState().savePin('1111');

    const hashes = [...phone.secretStorage.values]
      .filter(([key]) => key.startsWith('v1/pins/'))
      .map(([, text]) => JSON.parse(text).hash);
    expect(new Set(hashes).size).toBe(2);
  });

  test('the delay after five failures survives a restart', async () => {
    await failPin(5);

    await phone.restart();

    expect(await verifyPin('2222')).toBe('pin_delayed');
  });

  test('accepts the correct PIN once the delay has passed', async () => {
    await failPin(5);

    phone.clockOffsetMs += 30_000;

    expect(await verifyPin('2222')).toBe('verified');
  });

  test('a correct PIN resets the failure count', async () => {
    await failPin(4);
    await verifyPin('2222');

    expect(await verifyPin('0000')).toBe('wrong_pin');
  });

  test('changing the clock does not allow unlimited guesses', async () => {
    await failPin(MAX_PIN_FAILURE_COUNT);

    phone.clockOffsetMs += HOUR_MS;

    expect(await verifyPin('2222')).toBe('pin_disabled');
  });
});

describe('signing out', () => {
  test('is refused while an item is queued', async () => {
    await phone.signIn(cashierId);
    phone.setConnected(false);
    await sellProduct();

    await expect(getState().signOut(cashierId)).rejects.toMatchObject({ code: 'outbox_not_empty' });
  });

  test('leaves only the outbox counters', async () => {
    await phone.signIn();
    await getState().savePin('1111');

    await getState().signOut(store.ownerId);

    expect(getStoreKeys()).toEqual([`v1/stores/${store.storeId}/counters`]);
    expect(phone.secretStorage.values.size).toBe(0);
  });

  test('receipt numbers continue after the next sign-in', async () => {
    await phone.signIn(cashierId);
    await sellProduct();
    await phone.sync();

    await getState().signOut(cashierId);
    await phone.signIn(cashierId);

    expect(phone.workspace.getNextReceiptNumber()).toBe('A-0002');
  });

  test('keeps the items of an expired session for the next sign-in', async () => {
    await phone.signIn(cashierId);
    const restoreUploads = expireSession();
    const saleId = await sellProduct();
    await phone.sync();

    await getState().signOut(cashierId);
    restoreUploads();
    await phone.signIn(cashierId);

    expect(store.getDocument('sales', saleId)).toBeDefined();
  });

  test("a cashier's sign-out leaves the owner locked, also after a restart", async () => {
    await sharePhone();

    await getState().signOut(cashierId);
    await phone.restart();

    expect(getState().session).toMatchObject({ activeMemberId: store.ownerId, isLocked: true });
  });
});
