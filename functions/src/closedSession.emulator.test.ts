import { MemoryStore } from '@dev/memory/MemoryStore';
import { CALLABLES } from '@marchante/domain';
import { publishTestStore } from '@test/emulatorPhone';

// Loaded after emulatorPhone, which points the Admin SDK at the emulators.
const functions = require('./index');
const { firestore } = require('./shared/firebase');

const NAMES_WITH_TOKEN = Object.keys(CALLABLES).filter(
  (name) => CALLABLES[name].access !== 'anyone',
);

const store = new MemoryStore();
const cashierId = store.addMember('cashier', { claimsVersion: 2, minClaimsVersion: 2 });

async function getErrorCode(name, claimsVersion) {
  const auth = { uid: cashierId, token: { storeId: store.storeId, claimsVersion } };
  return (await functions[name].run({ data: null, auth }).catch((error) => error)).details.code;
}

beforeAll(() => publishTestStore(store));
afterAll(() => firestore.terminate());

describe.each(NAMES_WITH_TOKEN)('%s', (name) => {
  test('refuses the token of a closed session', async () => {
    expect(await getErrorCode(name, 1)).toBe('session_expired');
  });

  test('does not take the token of the next session as closed', async () => {
    expect(await getErrorCode(name, 2)).not.toBe('session_expired');
  });
});
