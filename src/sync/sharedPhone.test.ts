import { AppError } from '@marchante/domain';

import { getDisplayedStock, getOrOpenShiftId, getSyncStatus } from '@test/phoneActions';
import { openPhone, product, reconnect, sellPieces, store } from '@test/syncFixture';

describe('a shared phone', () => {
  let phone, cashierId;

  beforeEach(async () => {
    cashierId = store.addMember('cashier');
    phone = await openPhone();
    await phone.signIn(cashierId);
    phone.setConnected(false);
  });

  const switchMember = async (memberId) => {
    await phone.sessionStore.getState().activateMember(memberId);
    await phone.sync();
  };

  test("hides the owner's queued sale from the cashier but deducts its stock", async () => {
    await switchMember(store.ownerId);
    await sellPieces(phone);
    await switchMember(cashierId);

    expect([
      phone.workspace.documents.getDocuments('sales'),
      getDisplayedStock(phone, product),
    ]).toEqual([[], 47_000]);
  });

  test('restores the stock of a sale that the owner made and voided offline', async () => {
    await switchMember(store.ownerId);
    const saleId = await sellPieces(phone);
    await phone.workspace.submit('saleVoid.create', saleId, {
      shiftId: await getOrOpenShiftId(phone),
    });
    await switchMember(cashierId);

    expect(getDisplayedStock(phone, product)).toBe(48_000);
  });

  test("keeps the cashier's shift totals when their sales upload under the owner", async () => {
    await sellPieces(phone);
    await switchMember(store.ownerId);
    await reconnect(phone);
    phone.setConnected(false);
    await switchMember(cashierId);

    expect(getSyncStatus(phone).queuedCount).toBe(0);
    expect(phone.workspace.documents.getDocuments('shifts')).toMatchObject([
      { totals: { sales: { cash: 600 } } },
    ]);
  });

  test("uploads more than one batch of the owner's sales while the cashier is active", async () => {
    await switchMember(store.ownerId);
    for (let index = 0; index < 120; index++) await sellPieces(phone);
    await switchMember(cashierId);
    await reconnect(phone);

    expect(store.getDocuments('sales')).toHaveLength(120);
    expect(getSyncStatus(phone)).toMatchObject({ queuedCount: 0, uploadError: null });
  });

  test("uploads the owner's close of a cashier's shift while the cashier's token is refused", async () => {
    const shiftId = await getOrOpenShiftId(phone);
    await switchMember(store.ownerId);
    await reconnect(phone);
    phone.setConnected(false);
    await phone.workspace.submit('forcedClose.create', shiftId, { countedCashCents: 0 });
    await switchMember(cashierId);
    await phone.services.auth.signOut(phone.workspace.member.connectionId);
    await reconnect(phone);

    expect(getSyncStatus(phone).queuedCount).toBe(0);
  });

  test("uploads the owner's sale while the cashier's session is expired", async () => {
    await sellPieces(phone);
    await switchMember(store.ownerId);
    await sellPieces(phone);
    const { deliverUpload } = phone;
    phone.deliverUpload = (uploadId, upload) =>
      upload.authorId === cashierId
        ? Promise.reject(new AppError('session_expired'))
        : deliverUpload(uploadId, upload);
    await reconnect(phone);

    expect(store.getDocuments('sales')).toMatchObject([{ memberId: store.ownerId }]);
    expect(getSyncStatus(phone)).toMatchObject({ queuedCount: 2, uploadError: 'session_expired' });
  });
});
