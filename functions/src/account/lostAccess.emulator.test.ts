import { createEmulatorPhone, readServerDocument } from '@test/emulatorPhone';
import { submitSale } from '@test/phoneActions';
import { openStoreWithCashier } from '@test/teamStore';
import { waitUntil } from '@test/waitUntil';

let shop, phone;

beforeEach(async () => {
  shop = await openStoreWithCashier();
  phone = await createEmulatorPhone({ listenedCollections: ['members'] }).signIn(shop.cashierId);
});

const getSession = () => phone.sessionStore.getState().session;
const getEnrolment = () => getSession().enrolments[0];
const closeSessions = () => shop.callAsOwner('revokeMemberSessions', { memberId: shop.cashierId });

test("closing a member's sessions ends the session on their open phone", async () => {
  await closeSessions();

  await waitUntil(() => getEnrolment().isSessionEnded);
  expect(getEnrolment().active).toBe(true);
});

test('a deactivated member whose sessions were closed uploads after a new sign-in', async () => {
  phone.setConnected(false);
  const saleId = await submitSale(phone, { lines: [{ product: shop.product }] });
  await closeSessions();
  await shop.callAsOwner('setMemberStatus', { memberId: shop.cashierId, status: 'uploadOnly' });
  phone.setConnected(true);
  await waitUntil(() => getEnrolment().isSessionEnded && !getEnrolment().active);

  await phone.signIn(shop.cashierId);

  expect(await readServerDocument(shop.store, 'sales', saleId)).toBeDefined();
});

test('deleting the store ends the session on an open phone, with that reason', async () => {
  await shop.callAsOwner('deleteStore', { storeId: shop.store.storeId });

  await waitUntil(() => getSession().isStoreDeleted);
  expect(getEnrolment().isSessionEnded).toBe(true);
});
