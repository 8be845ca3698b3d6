import { AppError } from '@marchante/domain';

import { createAccountShop } from '@test/accountShop';
import { getSyncStatus } from '@test/phoneActions';
import { waitUntil } from '@test/waitUntil';

import { findEnrolment } from './storedSession';

let shop, store, phone, cashierId;

beforeEach(() => {
  shop = createAccountShop();
  ({ store, phone, cashierId } = shop);
});
afterEach(() => phone.close());

const getState = () => phone.sessionStore.getState();
const getEnrolment = (memberId = cashierId) => findEnrolment(getState().session, memberId);
const waitForSessionEnd = (memberId) => waitUntil(() => getEnrolment(memberId).isSessionEnded);
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

describe.each([
  ['while the app is open', async (changeAccess) => changeAccess()],
  [
    'before a restart',
    async (changeAccess) => {
      await phone.close();
      changeAccess();
      await phone.restart();
    },
  ],
])('%s', (_, applyChange) => {
  beforeEach(() => phone.signIn(cashierId));

  test("closing a member's sessions ends the phone's", async () => {
    await applyChange(() => shop.closeSessions(cashierId));

    await waitForSessionEnd();
    expect(getEnrolment().active).toBe(true);
  });

  test('closing their sessions and deactivating them is reported as a deactivation', async () => {
    await applyChange(() => {
      shop.closeSessions(cashierId);
      shop.setStatus(cashierId, 'uploadOnly');
    });

    await waitUntil(() => !getEnrolment().active);
    expect(getEnrolment().isSessionEnded).toBe(true);
  });

  test("closing a deactivated member's sessions ends the phone's", async () => {
    shop.setStatus(cashierId, 'uploadOnly');
    await waitUntil(() => !phone.workspace.member.active);
    await phone.sync();

    await applyChange(() => shop.closeSessions(cashierId));

    await waitForSessionEnd();
    expect(getEnrolment().active).toBe(false);
  });

  test('deleting the store is reported as a deletion', async () => {
    await applyChange(() => shop.deleteStore());

    await waitUntil(() => getState().session.isStoreDeleted);
    expect(getEnrolment().isSessionEnded).toBe(true);
  });
});

describe('an ended session', () => {
  let saleId;

  beforeEach(async () => {
    await phone.signIn(cashierId);
    saleId = await shop.sellOffline();
    shop.closeSessions(cashierId);
  });

  async function reconnectPhone() {
    phone.setConnected(true);
    await waitForSessionEnd();
  }

  test('stays ended after an offline restart', async () => {
    await reconnectPhone();
    phone.setConnected(false);

    await phone.restart();

    expect(getEnrolment().isSessionEnded).toBe(true);
  });

  test('uploads its queued sale after a new sign-in', async () => {
    await reconnectPhone();

    await phone.signIn(cashierId);

    expect(store.getDocument('sales', saleId)).toBeDefined();
    expect(getEnrolment().isSessionEnded).toBe(false);
  });

  test('ends on a phone that cannot store it', async () => {
    phone.storage.simulateFullDisk();

    await reconnectPhone();

    expect(getSyncStatus(phone).queuedCount).toBe(2);
  });

  test('fetches its reason after a failed request for it', async () => {
    shop.setStatus(cashierId, 'blocked');
    const getAccountStatus = jest
      .spyOn(shop.server.callables, 'getAccountStatus')
      .mockRejectedValue(new AppError('server_unreachable'));
    await reconnectPhone();
    await flushPromises();

    getAccountStatus.mockRestore();

    expect(await waitUntil(() => !getEnrolment().active)).toBe(true);
  });
});

describe('a session does not end', () => {
  beforeEach(async () => {
    await phone.signIn(cashierId);
    await shop.sellOffline();
    phone.deliverUpload = () => Promise.reject(new AppError('session_expired'));
  });

  async function attemptUpload(refreshIdentity) {
    phone.setConnected(true);
    await waitUntil(() => refreshIdentity.mock.calls.length > 0);
    await flushPromises();
  }

  test('when only its ID token is refused', async () => {
    await attemptUpload(jest.spyOn(phone.services.auth, 'refreshIdentity'));

    expect(getEnrolment().isSessionEnded).toBe(false);
  });

  test.each(['offline', 'timeout', 'server_unreachable', 'rate_limited', 'storage_failed'])(
    'when the refresh of its token fails with %s',
    async (code) => {
      await attemptUpload(
        jest.spyOn(phone.services.auth, 'refreshIdentity').mockRejectedValue(new AppError(code)),
      );

      expect(getEnrolment().isSessionEnded).toBe(false);
    },
  );
});

describe('on a shared phone', () => {
  beforeEach(() => shop.sharePhone());

  test("the owner's changed password ends only the owner's session", async () => {
    phone.refuseTokens(store.ownerId);

    await getState().activateMember(store.ownerId);

    await waitForSessionEnd(store.ownerId);
    expect(getEnrolment(cashierId).isSessionEnded).toBe(false);
  });

  test("the cashier's sale uploads while the owner's ended session is active", async () => {
    const saleId = await shop.sellOffline();
    phone.refuseTokens(store.ownerId);
    await getState().activateMember(store.ownerId);

    phone.setConnected(true);
    await waitForSessionEnd(store.ownerId);
    await phone.sync();

    expect(store.getDocument('sales', saleId)).toBeDefined();
    expect(getSyncStatus(phone).queuedCount).toBe(0);
  });

  test('sessions that the owner closes stay closed after an offline switch', async () => {
    await getState().activateMember(store.ownerId);
    await phone.sync();
    shop.closeSessions(cashierId);
    await flushPromises();
    phone.setConnected(false);

    await getState().activateMember(cashierId);

    expect(getEnrolment().isSessionEnded).toBe(true);
  });
});
