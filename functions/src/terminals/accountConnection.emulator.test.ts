import { authorizeAccount } from '@dev/providers/mercadoPago/connectTestTerminal';
import { TERMINAL_IDS } from '@dev/providers/mercadoPago/settings';
import { readServerDocument } from '@test/emulatorPhone';
import { setProviderMode } from '@test/mercadoPagoControl';
import { callFunction, createCharge, openStore, phone, store } from '@test/terminalStore';

beforeEach(openStore);

const readTerminal = async () => (await readServerDocument(store, 'profile', 'current')).terminal;

describe('account', () => {
  const startConnection = async () =>
    (await callFunction('startTerminalConnection')).authorizationUrl;

  test('the owner connects it and selects a terminal that must restart', async () => {
    await authorizeAccount(await startConnection());
    const { terminalIds } = await callFunction('listTerminals');

    expect(await callFunction('selectTerminal', { terminalId: terminalIds[1] })).toEqual({
      needsRestart: true,
    });
    expect(await readTerminal()).toEqual({ terminalId: TERMINAL_IDS[1] });
  });

  test('its token is stored encrypted where the owner cannot read it', async () => {
    await authorizeAccount(await startConnection());

    expect(await readServerDocument(store, 'credentials', 'mercadoPago')).toEqual({
      ciphertext: expect.not.stringContaining('APP_USR'),
    });
    await expect(phone.backend.getDocument('credentials', 'mercadoPago')).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  test('a token near its expiry is renewed once', async () => {
    async function callAndReadCredentials() {
      await callFunction('listTerminals');
      return readServerDocument(store, 'credentials', 'mercadoPago');
    }
    await setProviderMode(store, 'expiring');
    await authorizeAccount(await startConnection());
    const expiringCredentials = await readServerDocument(store, 'credentials', 'mercadoPago');
    await setProviderMode(store, 'stall');
    const renewedCredentials = await callAndReadCredentials();

    expect(renewedCredentials).not.toEqual(expiringCredentials);
    expect(await callAndReadCredentials()).toEqual(renewedCredentials);
  });

  test('a used authorization link connects nothing', async () => {
    const authorizationUrl = await startConnection();
    await authorizeAccount(authorizationUrl);
    await callFunction('disconnectTerminalAccount');
    await authorizeAccount(authorizationUrl);

    expect(await readTerminal()).toBeNull();
  });

  test('a charge needs one', async () => {
    await expect(createCharge()).rejects.toMatchObject({ code: 'terminal_account_missing' });
  });
});
