import { createAccountShop } from '@test/accountShop';

let shop, phone, saleId;

const getState = () => phone.sessionStore.getState();

beforeEach(async () => {
  shop = createAccountShop();
  ({ phone } = shop);
  await shop.sharePhone();
  saleId = await shop.sellOffline();
  jest.spyOn(phone.storage, 'getAllKeys').mockRejectedValueOnce(new Error('The disk is busy'));
  await expect(getState().activateMember(shop.store.ownerId)).rejects.toThrow('The disk is busy');
});
afterEach(() => phone.close());

test('a workspace that fails to load leaves no closed one behind', () => {
  expect(phone.workspace).toBeUndefined();
});

test('restoring the session then uploads the queue', async () => {
  phone.setConnected(true);

  await getState().restoreSession();
  await phone.sync();

  expect(shop.store.getDocument('sales', saleId)).toBeDefined();
});
